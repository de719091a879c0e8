import { type PushRequest, SYNC_LIMITS, type SyncResponse } from '@endleaf/contracts/api/sync';
import { computeItemId } from '@endleaf/contracts/item';
import { clampTimestamps, hasFutureTimestamp } from '@endleaf/contracts/sync/clamp-timestamps';
import {
  getLiveCoverHash,
  isItemDeleted,
  retainAnnotatedItem,
} from '@endleaf/contracts/sync/merge-item';
import { mergeRecords } from '@endleaf/contracts/sync/merge-record';
import {
  getRecordKey,
  listValues,
  serializeValue,
  type SyncRecord,
} from '@endleaf/contracts/sync/sync-record';
import { serializeAccount } from '../account/account.service';
import { ApiError } from '../api-error';
import { computeKeyedDigest } from '../digests';
import { DAY_MS } from '../durations';
import { encodeBlob, getStoredBlobs, removeBlobs } from '../files/blob-records';
import type { ServerContext } from '../server-context';
import type { AccountTransaction } from '../storage/data-store';
import {
  commitRows,
  decodeRecord,
  encodeRecord,
  getItemRowId,
  getReference,
  getRowId,
  type RecordContent,
} from './record-rows';

const CLAMP_RETENTION_MS = 30 * DAY_MS;

/** The records that a push affects, by row id, as they will be after it. */
type MergedRecords = Map<string, SyncRecord>;

/** Clamps to the time of the first delivery, so that a repeated push cannot win over a later edit. */
async function clampRecords(
  context: ServerContext,
  accountId: string,
  records: SyncRecord[],
): Promise<SyncRecord[]> {
  const now = context.getTime();
  if (!hasFutureTimestamp(records, now)) return records;
  const { expiresAt } = await context.dataStore.counters.incrementCounter({
    key: computeKeyedDigest(context, accountId, serializeValue(records)),
    now,
    windowMs: CLAMP_RETENTION_MS,
  });
  return clampTimestamps(records, expiresAt - CLAMP_RETENTION_MS);
}

/** Returns the keys of the records that refer to each of `references` once the push is applied. */
async function findReferrerKeys(
  { account, records }: AccountTransaction,
  merged: MergedRecords,
  references: string[],
): Promise<Map<string | null, string[]>> {
  const keysByReference = new Map<string | null, string[]>(
    references.map((reference) => [reference, []]),
  );
  const storedRows = await records.listReferrers({ accountId: account.id, references });
  const unaffectedRecords = storedRows.filter((row) => !merged.has(row.id)).map(decodeRecord);
  for (const record of [...unaffectedRecords, ...merged.values()])
    keysByReference.get(getReference(record))?.push(getRecordKey(record));
  return keysByReference;
}

async function retainAnnotatedItems(
  transaction: AccountTransaction,
  merged: MergedRecords,
): Promise<void> {
  const deletedItems = listValues(merged.values(), 'item').filter(isItemDeleted);
  const annotationIds = await findReferrerKeys(
    transaction,
    merged,
    deletedItems.map((item) => item.id),
  );
  for (const item of deletedItems)
    merged.set(getItemRowId(item.id), {
      entity: 'item',
      value: retainAnnotatedItem(item, annotationIds.get(item.id) ?? []),
    });
}

/** Returns the files of deleted items, and the replaced covers that no other item shows. */
async function listUnreferencedHashes(
  transaction: AccountTransaction,
  merged: MergedRecords,
  previousRecords: SyncRecord[],
): Promise<string[]> {
  const items = listValues(merged.values(), 'item');
  const retainedCovers = new Set(items.map(getLiveCoverHash));
  const replacedCovers = listValues(previousRecords, 'item')
    .flatMap((item) => getLiveCoverHash(item) ?? [])
    .filter((coverHash) => !retainedCovers.has(coverHash));
  const itemIds = await findReferrerKeys(transaction, merged, replacedCovers);
  return [
    ...items.filter(isItemDeleted).map((item) => item.fileHash),
    ...replacedCovers.filter((coverHash) => itemIds.get(coverHash)?.length === 0),
  ];
}

function assertValidRecord(record: SyncRecord): void {
  const { entity, value } = record;
  if (entity === 'item' && value.id !== computeItemId(value.fileHash))
    throw new ApiError('invalidRequest', `Item id does not derive from fileHash: id=${value.id}`);
  const jsonLength = JSON.stringify(record).length;
  if (jsonLength > SYNC_LIMITS.recordJsonLength)
    throw new ApiError(
      'payloadTooLarge',
      `Record too long: jsonLength=${jsonLength}, limit=${SYNC_LIMITS.recordJsonLength}`,
    );
}

async function mergeWithStoredRecords(
  transaction: AccountTransaction,
  records: SyncRecord[],
): Promise<{ rows: RecordContent[]; previousRows: RecordContent[]; unreferencedHashes: string[] }> {
  const annotatedItemIds = listValues(records, 'annotation').map(({ itemId }) =>
    getItemRowId(itemId),
  );
  const previousRows = await transaction.records.getRecords({
    accountId: transaction.account.id,
    ids: [...new Set([...records.map(getRowId), ...annotatedItemIds])],
  });
  const merged: MergedRecords = new Map(previousRows.map((row) => [row.id, decodeRecord(row)]));
  const previousRecords = [...merged.values()];
  for (const record of records) {
    const rowId = getRowId(record);
    const current = merged.get(rowId);
    merged.set(rowId, current ? mergeRecords(current, record) : record);
  }
  await retainAnnotatedItems(transaction, merged);
  return {
    rows: [...merged.values()].map(encodeRecord),
    previousRows,
    unreferencedHashes: await listUnreferencedHashes(transaction, merged, previousRecords),
  };
}

function indexJsonById(rows: RecordContent[]): Map<string, string> {
  return new Map(rows.map((row) => [row.id, row.json]));
}

/** Merges records into the account. A record that changes nothing gets no new sequence number. */
export async function pushRecords(
  context: ServerContext,
  { accountId, cursor, records }: PushRequest & { accountId: string },
): Promise<SyncResponse> {
  records.forEach(assertValidRecord);
  const clampedRecords = await clampRecords(context, accountId, records);
  const pushedJson = indexJsonById(records.map(encodeRecord));
  const now = context.getTime();

  const { response, storageKeys } = await context.dataStore.runAccountTransaction(
    accountId,
    async (transaction) => {
      const { rows, previousRows, unreferencedHashes } = await mergeWithStoredRecords(
        transaction,
        clampedRecords,
      );
      const previousJson = indexJsonById(previousRows);
      const releasedBlobs = await getStoredBlobs(transaction, {
        accountId,
        hashes: unreferencedHashes,
      });
      const storageKeys = releasedBlobs.map((blob) => blob.storageKey);
      await transaction.blobRemovals.scheduleRemovals({ storageKeys, dueAt: now });
      const account = await commitRows(transaction, {
        rows: [
          ...rows.filter((row) => row.json !== previousJson.get(row.id)),
          ...releasedBlobs.map(({ hash }) => encodeBlob({ hash, sizeBytes: 0, storageKey: null })),
        ],
        previousRows: [...previousRows, ...releasedBlobs.map(encodeBlob)],
        now,
      });
      return {
        storageKeys,
        response: {
          records: rows
            .filter((row) => row.json !== (pushedJson.get(row.id) ?? previousJson.get(row.id)))
            .map(decodeRecord),
          blobs: releasedBlobs.map(({ hash }) => ({ hash, isStored: false })),
          // A device that was up to date need not pull its own changes back.
          cursor: cursor === transaction.account.sequence ? account.sequence : cursor,
          account: serializeAccount(context, account),
        },
      };
    },
  );
  await removeBlobs(context, storageKeys);
  return { ...response, serverTime: context.getTime() };
}
