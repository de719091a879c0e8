import type { pdfJobs } from '@endleaf/contracts/engine/pdf-jobs';
import type { JobHandlers } from '../jobs/job.types';

export const pdfJobHandlers = {} as JobHandlers<typeof pdfJobs>;
