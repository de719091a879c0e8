import type { ComicIndex } from '@endleaf/contracts/engine/comic-jobs';
import type { LibraryDatabase, WriteContext } from '../../../database/database.types';
import {
  type FileIdentity,
  findMatchingItems,
  type MatchingItem,
} from '../../../database/queries/import.queries';
import { storeComicIndex } from '../../../database/repositories/comic.repository';
import {
  deleteImportJob,
  type JobUpdate,
  updateImportJobs,
} from '../../../database/repositories/import-job.repository';
import {
  insertItems,
  type NewItem,
  updateItemRecord,
} from '../../../database/repositories/item.repository';
import { createBatchedWrite } from './batched-write';

const COMMIT_INTERVAL_MS = 200;

interface DuplicateCheck extends FileIdentity {
  jobId: string;
  isRescan: boolean;
}

interface JobCompletion {
  jobId: string;
  item: NewItem;
  comicIndex: ComicIndex | undefined;
}

/** The database writes of running jobs. Concurrent jobs share transactions. */
export interface JobWriter {
  updateJob(update: JobUpdate): Promise<unknown>;
  /**
   * Ends the job if the library has the file, or if a rescan found a file whose item was deleted,
   * and returns that item. Otherwise a job whose `fileHash` is known moves to `analysing`.
   */
  resolveExistingItem(check: DuplicateCheck): Promise<MatchingItem | undefined>;
  /** Inserts the item and ends the job atomically. */
  completeJob(completion: JobCompletion): Promise<unknown>;
}

async function resolveExistingItems(
  context: WriteContext,
  checks: DuplicateCheck[],
): Promise<(MatchingItem | undefined)[]> {
  const matches = await findMatchingItems(context.db, checks);
  // An explicit import restores a deleted item.
  const items = matches.map((item, index) =>
    item?.deleted && !checks[index]?.isRescan ? undefined : item,
  );
  const updates: JobUpdate[] = [];
  for (const [index, { jobId, fileHash, originKeys }] of checks.entries()) {
    const item = items[index];
    if (item && !item.deleted) {
      updates.push({ jobId, state: 'duplicate', itemId: item.id });
      if (originKeys.length === 0) continue;
      await updateItemRecord(context, {
        itemId: item.id,
        getChanges: (record) => ({
          originKeys: [...new Set([...record.originKeys, ...originKeys])],
        }),
      });
    } else if (item) {
      await deleteImportJob(context, { jobId });
    } else if (fileHash !== null) {
      updates.push({ jobId, state: 'analysing' });
    }
  }
  await updateImportJobs(context, updates);
  return items;
}

async function completeJobs(context: WriteContext, completions: JobCompletion[]): Promise<void> {
  const results = await insertItems(
    context,
    completions.map(({ item }) => item),
  );
  const updates: JobUpdate[] = [];
  for (const [index, { itemId, isDuplicate }] of results.entries()) {
    const { jobId, comicIndex } = completions[index] as JobCompletion;
    if (comicIndex) await storeComicIndex(context, { itemId, index: comicIndex });
    updates.push({ jobId, state: isDuplicate ? 'duplicate' : 'done', itemId });
  }
  await updateImportJobs(context, updates);
}

/** While `isEngineSaturated`, a later commit delays no other job, so more jobs share each one. */
export function createJobWriter(
  database: LibraryDatabase,
  isEngineSaturated: () => boolean,
): JobWriter {
  const getMinIntervalMs = (): number => (isEngineSaturated() ? COMMIT_INTERVAL_MS : 0);
  return {
    updateJob: createBatchedWrite(database, updateImportJobs, getMinIntervalMs),
    resolveExistingItem: createBatchedWrite(database, resolveExistingItems),
    completeJob: createBatchedWrite(database, completeJobs, getMinIntervalMs),
  };
}
