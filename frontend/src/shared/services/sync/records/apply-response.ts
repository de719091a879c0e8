import type { SyncResponse } from '@endleaf/contracts/api/sync';
import { isItemDeleted, retainAnnotatedItem } from '@endleaf/contracts/sync/merge-item';
import { mergeRecords } from '@endleaf/contracts/sync/merge-record';
import {
  getRecordId,
  getRecordKey,
  listValues,
  type SyncRecord,
} from '@endleaf/contracts/sync/sync-record';
import type { WriteContext } from '../../../database/database.types';
import {
  filterQueuedReferences,
  getSyncRecords,
} from '../../../database/queries/sync-record.queries';
import { listQueuedAnnotationIds } from '../../../database/queries/sync.queries';
import { storeBlobChanges } from '../../../database/repositories/sync-blob.repository';
import { updateSyncLink } from '../../../database/repositories/sync-link.repository';
import { markForSync } from '../../../database/repositories/sync-outbox.repository';
import { storeSyncRecords } from '../../../database/repositories/sync-record.repository';

/** The server's version includes everything pushed, so only a queued local version is merged in. */
async function mergeQueuedChanges(
  { db }: WriteContext,
  records: SyncRecord[],
): Promise<SyncRecord[]> {
  const references = records.map((record) => ({
    entity: record.entity,
    key: getRecordKey(record),
  }));
  const queuedRecords = await getSyncRecords(db, await filterQueuedReferences(db, references));
  const queuedById = new Map(queuedRecords.map((record) => [getRecordId(record), record]));
  return records.map((record) => {
    const queuedRecord = queuedById.get(getRecordId(record));
    return queuedRecord ? mergeRecords(queuedRecord, record) : record;
  });
}

/** Keeps a deleted item, and so its file, while it has annotations that the server has not seen. */
async function retainAnnotatedItems(
  context: WriteContext,
  records: SyncRecord[],
): Promise<SyncRecord[]> {
  const itemRecords: SyncRecord[] = [];
  for (const item of listValues(records, 'item')) {
    const annotationIds = isItemDeleted(item)
      ? await listQueuedAnnotationIds(context.db, { itemId: item.id })
      : [];
    const value = retainAnnotatedItem(item, annotationIds);
    if (value !== item) await markForSync(context, { entity: 'item', keys: [item.id] });
    itemRecords.push({ entity: 'item', value });
  }
  return itemRecords;
}

/** Stores a response together with its cursor, so an interrupted sync resumes where it stopped. */
export async function applySyncResponse(
  context: WriteContext,
  { records, blobs, cursor }: SyncResponse,
): Promise<void> {
  const mergedRecords = await mergeQueuedChanges(context, records);
  await storeSyncRecords(
    context,
    mergedRecords.filter(({ entity }) => entity !== 'item'),
  );
  await storeSyncRecords(context, await retainAnnotatedItems(context, mergedRecords));
  await storeBlobChanges(context, blobs);
  await updateSyncLink(context, { cursor });
}
