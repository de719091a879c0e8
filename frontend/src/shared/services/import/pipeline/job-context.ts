import type { ClaimedJob, JobTargets } from '../../../database/repositories/import-job.repository';
import type { AppServices } from '../../app-services';
import type { JobPaths } from './job-files';
import type { JobWriter } from './job-writer';

/** The state of one attempt at a job. */
export interface JobContext extends ClaimedJob {
  services: AppServices;
  writer: JobWriter;
  paths: JobPaths;
  signal: AbortSignal;
  onProgress: (copiedBytes: number) => void;
  onCopied: () => void;
  isOrganizingEnabled: boolean;
  /** Set before the first file moves into the library. */
  targets?: JobTargets;
}
