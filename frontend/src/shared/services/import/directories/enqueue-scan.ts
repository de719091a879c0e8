import type { DocumentEntry } from '../../../bridge/document-picker';
import type { WriteContext } from '../../../database/database.types';
import {
  enqueueImportJobs,
  type NewImportJob,
} from '../../../database/repositories/import-job.repository';
import {
  recordDirectoryScan,
  storeWatchedDirectory,
} from '../../../database/repositories/watched-directory.repository';
import { getFormatByFileName } from '../../../domain/import/file-format';
import type { ImportOrigin } from '../../../domain/import/import-job';
import type { WatchedDirectory } from '../../../domain/import/watched-directory';
import type { DirectoryOptions } from '../import.actions';
import { getDirectoryTags, type ScannedFile } from './scan-entries';

/** A selected file or directory, with the files that it contains. */
export interface ScannedEntry {
  entry: DocumentEntry;
  files: ScannedFile[];
}

export function isSupportedFile({ job }: ScannedFile): boolean {
  return job.error === undefined && getFormatByFileName(job.fileName) !== undefined;
}

function createJob({ job }: ScannedFile, hasDirectoryTags: boolean): NewImportJob {
  return hasDirectoryTags ? { ...job, tags: getDirectoryTags(job) } : job;
}

function recordFiles(
  context: WriteContext,
  directoryId: string,
  files: ScannedFile[],
): Promise<Set<string>> {
  return recordDirectoryScan(context, {
    directoryId,
    fileCount: files.filter(isSupportedFile).length,
    // Files of other formats are not recorded, so a rescan never reports them.
    signatures: files
      .filter((file) => file.job.error ?? isSupportedFile(file))
      .map(({ job, signature }) => [job.origin.uri, signature]),
  });
}

/** Queues every file of an explicit selection, and returns the job ids. */
export async function enqueueSelection(
  context: WriteContext,
  {
    scannedEntries,
    originBase,
    hasDirectoryTags,
    isWatched,
  }: DirectoryOptions & { scannedEntries: ScannedEntry[]; originBase: Omit<ImportOrigin, 'uri'> },
): Promise<string[]> {
  for (const { entry, files } of scannedEntries) {
    if (!isWatched || !entry.isDirectory) continue;
    const origin = { ...originBase, uri: entry.uri };
    await recordFiles(
      context,
      await storeWatchedDirectory(context, { name: entry.name, origin, hasDirectoryTags }),
      files,
    );
  }
  const requests = scannedEntries.flatMap(({ files }) =>
    files.map((file) => createJob(file, hasDirectoryTags)),
  );
  return enqueueImportJobs(context, { requests });
}

/** Queues the files of a watched directory that are new or changed since its last scan. */
export async function enqueueChanges(
  context: WriteContext,
  { directory, files }: { directory: WatchedDirectory; files: ScannedFile[] },
): Promise<void> {
  const changedUris = await recordFiles(context, directory.id, files);
  const requests = files
    .filter(({ job }) => changedUris.has(job.origin.uri))
    .map((file) => ({ ...createJob(file, directory.hasDirectoryTags), isRescan: true }));
  await enqueueImportJobs(context, { requests });
}
