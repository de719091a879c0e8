import type { ItemFormat } from '@endleaf/contracts/item';
import { findMatchingItems, type MatchingItem } from '../../../database/queries/import.queries';
import { getFormatByFileName, getSizeLimit } from '../../../domain/import/file-format';
import { ImportError } from '../../../domain/import/import-job';
import { getItemFilePath } from '../../../domain/storage-paths';
import { runWithItemFileLock } from '../../items/item-file-lock';
import { ORIGIN_PROVIDERS } from '../origins/origin-providers';
import { addItem, type CopiedFile } from './add-item';
import { getImportErrorCode } from './import-errors';
import type { JobContext } from './job-context';
import { removeUnusedTargets } from './job-files';
import { readSourceMetadata } from './read-sidecars';

/** Returns the size of the copy. */
async function copyFile(job: JobContext, format: ItemFormat): Promise<number> {
  const { services, paths, signal, onProgress } = job;
  const { origin } = job.request;
  const { maxBytes, errorCode } = getSizeLimit(format);
  try {
    await ORIGIN_PROVIDERS[origin.type].fetchFile(services, {
      origin,
      targetPath: paths.file,
      maxBytes,
      signal,
      onProgress,
    });
  } catch (error) {
    if (getImportErrorCode(error) !== 'fileTooLarge') throw error;
    throw new ImportError(errorCode, `File too large: format=${format}, maxBytes=${maxBytes}`);
  }
  const sizeBytes = await services.adapters.fileStorage.getFileSize({ path: paths.file });
  if (!sizeBytes) throw new ImportError('emptyFile', `Copy is empty: jobId=${job.id}`);
  return sizeBytes;
}

/** True for an item that came from another device and has not been downloaded. */
async function isItemFileMissing({ services }: JobContext, item: MatchingItem): Promise<boolean> {
  const path = getItemFilePath(item);
  return !item.deleted && (await services.adapters.fileStorage.getFileSize({ path })) === null;
}

/** Keeps the copy when it is the missing file of `item`. */
async function discardDuplicateCopy(
  job: JobContext,
  file: CopiedFile,
  item: MatchingItem,
): Promise<void> {
  const { fileStorage } = job.services.adapters;
  const sourcePath = job.paths.file;
  if (item.fileHash === file.fileHash && (await isItemFileMissing(job, item)))
    await fileStorage.moveFile({ sourcePath, targetPath: getItemFilePath(item) });
  else await fileStorage.removePath({ path: sourcePath });
}

/** Whether an origin key identifies an item that needs no file. */
async function canSkipCopy(job: JobContext, originKeys: string[]): Promise<boolean> {
  if (originKeys.length === 0) return false;
  const identity = { fileHash: null, originKeys };
  const [item] = await findMatchingItems(job.services.database.db, [identity]);
  return item !== undefined && !(await isItemFileMissing(job, item));
}

/** Of two jobs that share a hash or an origin key, the second sees the first one's item. */
function runWithLocks(
  [key, ...otherKeys]: string[],
  operation: () => Promise<void>,
): Promise<void> {
  return key === undefined
    ? operation()
    : runWithItemFileLock(key, () => runWithLocks(otherKeys, operation));
}

async function runStages(job: JobContext): Promise<void> {
  const format = getFormatByFileName(job.request.fileName);
  if (!format) throw new ImportError('unsupportedFormat', `Unsupported extension: jobId=${job.id}`);
  const metadata = await readSourceMetadata(job, format);
  const { originKeys } = metadata;
  const check = { jobId: job.id, originKeys, isRescan: job.request.isRescan ?? false };
  if (
    (await canSkipCopy(job, originKeys)) &&
    (await job.writer.resolveExistingItem({ ...check, fileHash: null }))
  )
    return;

  const sizeBytes = await copyFile(job, format);
  const fileHash = await job.services.adapters.fileStorage.computeFileHash({
    path: job.paths.file,
  });
  job.onCopied();
  const file = { ...metadata, format, fileHash, sizeBytes };
  await runWithLocks([fileHash, ...new Set(originKeys)].sort(), async () => {
    const item = await job.writer.resolveExistingItem({ ...check, fileHash });
    await (item ? discardDuplicateCopy(job, file, item) : addItem(job, file));
  });
}

/** Runs a claimed job to `done` or `duplicate`. When it rejects, none of the job's files remain. */
export async function importFile(job: JobContext): Promise<void> {
  try {
    await runStages(job);
  } catch (error) {
    const { fileStorage } = job.services.adapters;
    await Promise.all(Object.values(job.paths).map((path) => fileStorage.removePath({ path })));
    if (job.targets)
      await removeUnusedTargets(job.services, { jobId: job.id, targets: job.targets });
    throw error;
  }
}
