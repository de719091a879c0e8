import type { ImportOrigin } from './import-job';

export type WatchedDirectoryStatus = 'ok' | 'accessDenied' | 'unavailable';

/** A directory whose new and changed files are imported on each rescan. */
export interface WatchedDirectory {
  id: string;
  name: string;
  origin: ImportOrigin;
  hasDirectoryTags: boolean;
  status: WatchedDirectoryStatus;
  /** Files of a supported format at the last successful scan. */
  fileCount: number;
  lastScannedAt: number;
}
