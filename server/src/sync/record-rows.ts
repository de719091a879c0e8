import { getLiveCoverHash } from '@endleaf/contracts/sync/merge-item';
import {
  createRecordId,
  getRecordKey,
  serializeValue,
  type SyncRecord,
} from '@endleaf/contracts/sync/sync-record';
import { computeDigest } from '../digests';
import type { AccountRow, AccountTransaction, RecordRow } from '../storage/data-store';

export type RecordContent = Omit<RecordRow, 'sequence'>;

/** An attempt without the account lock wrote nothing, and must be repeated with it. */
export class LockRequiredError extends Error {}

export function getRowId(record: SyncRecord): string {
  const key = getRecordKey(record);
  // This key is user text, which can exceed the size of an index entry or contain NUL.
  return createRecordId({
    entity: record.entity,
    key: record.entity === 'facetOverride' ? computeDigest(key) : key,
  });
}

export function getItemRowId(itemId: string): string {
  return createRecordId({ entity: 'item', key: itemId });
}

export function getReference({ entity, value }: SyncRecord): string | null {
  if (entity === 'item') return getLiveCoverHash(value);
  return entity === 'annotation' && !value.deleted ? value.itemId : null;
}

export function encodeRecord(record: SyncRecord): RecordContent {
  const json = serializeValue(record);
  return {
    id: getRowId(record),
    json,
    sizeBytes: Buffer.byteLength(json),
    reference: getReference(record),
  };
}

export function decodeRecord({ json }: RecordContent): SyncRecord {
  return JSON.parse(json) as SyncRecord;
}

/**
 * Stores rows under the account's next sequence numbers, and adjusts its usage. The account lock
 * lasts until the commit, so sequence numbers become visible in order and a pull skips none.
 */
export async function commitRows(
  { account, records }: AccountTransaction,
  {
    rows,
    previousRows,
    now,
  }: { rows: RecordContent[]; previousRows: RecordContent[]; now: number },
): Promise<AccountRow> {
  if (rows.length === 0) return account;
  const previousSizes = new Map(previousRows.map((row) => [row.id, row.sizeBytes]));
  const changes = {
    sequence: account.sequence + rows.length,
    usedBytes: rows.reduce(
      (sum, row) => sum + row.sizeBytes - (previousSizes.get(row.id) ?? 0),
      account.usedBytes,
    ),
    lastSyncAt: now,
  };
  const isSaved = await records.saveRecords({
    account,
    changes,
    rows: rows.map((row, index) => ({ ...row, sequence: account.sequence + index + 1 })),
  });
  if (!isSaved)
    throw new LockRequiredError(
      `The account has changed since it was read: sequence=${account.sequence}`,
    );
  return { ...account, ...changes };
}
