import type { ClaimedJob, JobTargets } from '../../../database/repositories/import-job.repository';
import type { AppServices } from '../../app-services';
import type { JobPaths } from './job-files';

/** The state of one attempt at a job. */
export interface JobContext extends ClaimedJob {
  services: AppServices;
  paths: JobPaths;
  signal: AbortSignal;
  onProgress: (copiedBytes: number) => void;
  isOrganizingEnabled: boolean;
  /** Set before the first file moves into the library. */
  targets?: JobTargets;
}
