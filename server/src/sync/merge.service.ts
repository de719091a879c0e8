import {
  getLiveCoverHash,
  isItemDeleted,
  retainAnnotatedItem,
} from '@endleaf/contracts/sync/merge-item';
import { mergeRecords } from '@endleaf/contracts/sync/merge-record';
import { getRecordKey, listValues, type SyncRecord } from '@endleaf/contracts/sync/sync-record';
import type { AccountTransaction } from '../storage/data-store';
import {
  decodeRecord,
  encodeRecord,
  getItemRowId,
  getReference,
  getRowId,
  type RecordContent,
} from './record-rows';

/** The records that a push affects, by row id, as they will be after it. */
type MergedRecords = Map<string, SyncRecord>;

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
  for (const item of deletedItems) {
    // Moves the item behind its annotations' tombstones. A device that pulled it on an earlier
    // page than those would retain it for annotations that are already deleted.
    merged.delete(getItemRowId(item.id));
    merged.set(getItemRowId(item.id), {
      entity: 'item',
      value: retainAnnotatedItem(item, annotationIds.get(item.id) ?? []),
    });
  }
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

/**
 * Returns the rows that a push affects, before and after it. It writes nothing. A record that the
 * merge leaves as it is keeps its row from `pushedRows` or from the store, and is not encoded again.
 */
export async function mergeWithStoredRecords(
  transaction: AccountTransaction,
  records: SyncRecord[],
  pushedRows: ReadonlyMap<SyncRecord, RecordContent>,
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
  const storedRows = new Map(previousRecords.map((record, index) => [record, previousRows[index]]));
  for (const record of records) {
    const rowId = getRowId(record);
    const current = merged.get(rowId);
    merged.set(rowId, current ? mergeRecords(current, record) : record);
  }
  await retainAnnotatedItems(transaction, merged);
  return {
    rows: [...merged.values()].map(
      (record) => pushedRows.get(record) ?? storedRows.get(record) ?? encodeRecord(record),
    ),
    previousRows,
    unreferencedHashes: await listUnreferencedHashes(transaction, merged, previousRecords),
  };
}
