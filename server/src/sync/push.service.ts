import { type PushRequest, SYNC_LIMITS, type SyncResponse } from '@endleaf/contracts/api/sync';
import { computeItemId } from '@endleaf/contracts/item';
import { clampTimestamps, hasFutureTimestamp } from '@endleaf/contracts/sync/clamp-timestamps';
import { serializeValue, type SyncRecord } from '@endleaf/contracts/sync/sync-record';
import { serializeAccount } from '../account/account.service';
import { ApiError } from '../api-error';
import { computeKeyedDigest } from '../digests';
import { DAY_MS } from '../durations';
import { encodeBlob, getStoredBlobs, removeBlobs } from '../files/blob-records';
import type { ServerContext } from '../server-context';
import type { AccountRow, AccountTransaction } from '../storage/data-store';
import { mergeWithStoredRecords } from './merge.service';
import {
  commitRows,
  decodeRecord,
  encodeRecord,
  LockRequiredError,
  type RecordContent,
} from './record-rows';

const CLAMP_RETENTION_MS = 30 * DAY_MS;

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

function indexJsonById(rows: RecordContent[]): Map<string, string> {
  return new Map(rows.map((row) => [row.id, row.json]));
}

interface PushResult extends Omit<SyncResponse, 'serverTime' | 'account'> {
  account: AccountRow;
  releasedStorageKeys: string[];
}

async function applyPush(
  transaction: AccountTransaction,
  {
    cursor,
    records,
    clampedRecords,
    now,
    isLocked,
  }: PushRequest & { clampedRecords: SyncRecord[]; now: number; isLocked: boolean },
): Promise<PushResult> {
  const pushedRows = new Map(records.map((record) => [record, encodeRecord(record)]));
  const { rows, previousRows, unreferencedHashes } = await mergeWithStoredRecords(
    transaction,
    clampedRecords,
    pushedRows,
  );
  const releasedBlobs = await getStoredBlobs(transaction, {
    accountId: transaction.account.id,
    hashes: unreferencedHashes,
  });
  const releasedStorageKeys = releasedBlobs.map((blob) => blob.storageKey);
  if (releasedBlobs.length > 0 && !isLocked)
    throw new LockRequiredError('Releasing blobs takes more than one statement');
  await transaction.blobRemovals.scheduleRemovals({ storageKeys: releasedStorageKeys, dueAt: now });

  const previousJson = indexJsonById(previousRows);
  const account = await commitRows(transaction, {
    rows: [
      ...rows.filter((row) => row.json !== previousJson.get(row.id)),
      ...releasedBlobs.map(({ hash }) => encodeBlob({ hash, sizeBytes: 0, storageKey: null })),
    ],
    previousRows: [...previousRows, ...releasedBlobs.map(encodeBlob)],
    now,
  });
  const pushedJson = indexJsonById([...pushedRows.values()]);
  return {
    account,
    releasedStorageKeys,
    records: rows
      .filter((row) => row.json !== (pushedJson.get(row.id) ?? previousJson.get(row.id)))
      .map(decodeRecord),
    blobs: releasedBlobs.map(({ hash }) => ({ hash, isStored: false })),
    // A device that was up to date need not pull its own changes back.
    cursor: cursor === transaction.account.sequence ? account.sequence : cursor,
  };
}

/**
 * Merges records into the account. A record that changes nothing gets no new sequence number. The
 * first attempt is optimistic, which halves the round trips to the database.
 */
export async function pushRecords(
  context: ServerContext,
  { account, ...request }: PushRequest & { account: AccountRow },
): Promise<SyncResponse> {
  const { dataStore } = context;
  request.records.forEach(assertValidRecord);
  const clampedRecords = await clampRecords(context, account.id, request.records);
  const push = { ...request, clampedRecords, now: context.getTime() };
  const { releasedStorageKeys, ...result } = await applyPush(
    { ...dataStore, account },
    { ...push, isLocked: false },
  ).catch((error: unknown) => {
    if (!(error instanceof LockRequiredError)) throw error;
    return dataStore.runAccountTransaction(account.id, (transaction) =>
      applyPush(transaction, { ...push, isLocked: true }),
    );
  });
  await removeBlobs(context, releasedStorageKeys);
  return {
    ...result,
    account: serializeAccount(context, result.account),
    serverTime: context.getTime(),
  };
}
