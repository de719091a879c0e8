import type { panelJobs } from '@endleaf/contracts/engine/panel-jobs';
import type { JobHandlers } from '../jobs/job.types';

export const panelJobHandlers = {} as JobHandlers<typeof panelJobs>;
