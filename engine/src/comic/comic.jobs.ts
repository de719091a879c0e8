import type { comicJobs } from '@endleaf/contracts/engine/comic-jobs';
import type { JobHandlers } from '../jobs/job.types';

export const comicJobHandlers = {} as JobHandlers<typeof comicJobs>;
