import type { Generated, GeneratedAlways } from 'kysely';
import type { ImportErrorCode, ImportGroup, ImportJobState } from '../../domain/import/import-job';
import type { WatchedDirectory } from '../../domain/import/watched-directory';
import type { StoredRow } from '../column-types';

export interface ImportTables {
  importJobs: {
    rowId: Generated<number>;
    id: string;
    /** Jobs of a later batch run first, so that one opened file does not wait for a large import. */
    batchIndex: number;
    fileName: string;
    sizeBytes: number | null;
    state: ImportJobState;
    error: ImportErrorCode | null;
    groupName: GeneratedAlways<ImportGroup>;
    /** JSON `ImportRequest`. */
    request: string;
    originUri: GeneratedAlways<string>;
    /** JSON `JobTargets`: the library files that an unfinished job may have written. */
    targets: string | null;
    itemId: string | null;
  };
  /** `origin` is JSON. */
  watchedDirectories: StoredRow<Omit<WatchedDirectory, 'origin'>> & { origin: string };
  /** The files that a scan has queued. `signature` changes with a file's size or timestamp. */
  watchedFiles: { directoryId: string; uri: string; signature: string };
}

export const IMPORT_SCHEMA_V1: readonly string[] = [
  `CREATE TABLE importJobs (
    rowId INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    batchIndex INTEGER NOT NULL,
    fileName TEXT NOT NULL,
    sizeBytes INTEGER,
    state TEXT NOT NULL,
    error TEXT,
    groupName TEXT AS (CASE
      WHEN state = 'done' THEN 'added'
      WHEN state = 'duplicate' THEN 'duplicate'
      WHEN state <> 'failed' THEN 'pending'
      WHEN error = 'unsupportedInDirectory' THEN 'unsupported'
      WHEN error = 'cancelled' THEN 'cancelled'
      ELSE 'failed' END) STORED,
    itemId TEXT,
    targets TEXT,
    request TEXT NOT NULL,
    originUri TEXT AS (request ->> '$.origin.uri')
  )`,
  'CREATE INDEX importJobsByOrder ON importJobs (batchIndex DESC, rowId)',
  "CREATE INDEX importJobsRunnable ON importJobs (batchIndex DESC, rowId) WHERE state = 'queued' AND error IS NULL",
  'CREATE INDEX importJobsByGroup ON importJobs (groupName, error, sizeBytes)',
  'CREATE INDEX importJobsByOrigin ON importJobs (originUri)',
  `CREATE TABLE watchedDirectories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    origin TEXT NOT NULL UNIQUE,
    hasDirectoryTags INTEGER NOT NULL,
    status TEXT NOT NULL,
    fileCount INTEGER NOT NULL,
    lastScannedAt INTEGER NOT NULL
  )`,
  `CREATE TABLE watchedFiles (
    directoryId TEXT NOT NULL,
    uri TEXT NOT NULL,
    signature TEXT NOT NULL,
    PRIMARY KEY (uri, directoryId)
  ) WITHOUT ROWID`,
];
