import type { ItemRecord } from '@endleaf/contracts/item';
import { SYNC_ENTITIES, type SyncEntity } from '@endleaf/contracts/sync-entity';
import { getLiveCoverHash, isItemDeleted } from '@endleaf/contracts/sync/merge-item';
import { listValues, type SyncRecord, type SyncValues } from '@endleaf/contracts/sync/sync-record';
import { replaceRows } from '../bulk-statements';
import type { Tables, WriteContext } from '../database.types';
import { type ItemState, listItemStates } from '../queries/item.queries';
import { storeAnnotations } from './annotation.repository';
import { storeBookmark } from './bookmark.repository';
import { storeCollection, storeMembership } from './collection.repository';
import { storeFacetOverride } from './facet-override.repository';
import { storeItemStates } from './item-projection';
import { storeReadingPositions, storeReadStatuses } from './progress.repository';

type BatchWriter<Value> = (context: WriteContext, values: Value[]) => Promise<void>;

function createBatchWriter<Value>(
  storeValue: (context: WriteContext, value: Value) => Promise<void>,
): BatchWriter<Value> {
  return async (context, values) => {
    for (const value of values) await storeValue(context, value);
  };
}

async function storeItemRecords(context: WriteContext, records: ItemRecord[]): Promise<void> {
  const { db } = context;
  const storedStates = await listItemStates(db, { itemIds: records.map(({ id }) => id) });
  const previousStates = new Map(storedStates.map((state) => [state.record.id, state]));
  const pendingCovers: Tables['pendingCovers'][] = [];
  const replacedCovers: Tables['replacedCovers'][] = [];
  const states = records.map((record): ItemState => {
    const previous = previousStates.get(record.id);
    const coverHash = getLiveCoverHash(record);
    const previousCoverHash = previous ? getLiveCoverHash(previous.record) : null;
    if (coverHash !== previousCoverHash) {
      if (coverHash) pendingCovers.push({ itemId: record.id, coverHash });
      if (previousCoverHash) replacedCovers.push({ coverHash: previousCoverHash });
    }
    const deleted = isItemDeleted(record);
    return {
      // Two devices can import the same bytes as .cbr and .cbz, and `format` names the local file.
      record: { ...record, format: previous?.record.format ?? record.format },
      inferredValues: previous && !deleted ? previous.inferredValues : {},
      deleted,
    };
  });
  await replaceRows(db, 'pendingCovers', pendingCovers);
  await replaceRows(db, 'replacedCovers', replacedCovers);
  await storeItemStates(context, states);
}

const BATCH_WRITERS: { [Entity in SyncEntity]: BatchWriter<SyncValues[Entity]> } = {
  item: storeItemRecords,
  position: storeReadingPositions,
  readStatus: storeReadStatuses,
  annotation: storeAnnotations,
  bookmark: createBatchWriter(storeBookmark),
  collection: createBatchWriter(storeCollection),
  membership: createBatchWriter(storeMembership),
  facetOverride: createBatchWriter(storeFacetOverride),
};

async function storeEntityRecords<Entity extends SyncEntity>(
  context: WriteContext,
  records: readonly SyncRecord[],
  entity: Entity,
): Promise<void> {
  const values = listValues(records, entity);
  if (values.length > 0) await BATCH_WRITERS[entity](context, values);
}

/** Stores one batch of records as given, without marking them for sync. */
export async function storeSyncRecords(
  context: WriteContext,
  records: readonly SyncRecord[],
): Promise<void> {
  for (const entity of SYNC_ENTITIES) await storeEntityRecords(context, records, entity);
}
