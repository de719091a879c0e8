import type { analysisJobs } from '@endleaf/contracts/engine/analysis-jobs';
import type { JobHandlers } from '../jobs/job.types';

export const analysisJobHandlers = {} as JobHandlers<typeof analysisJobs>;
