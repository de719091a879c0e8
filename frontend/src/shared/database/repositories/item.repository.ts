import { computeItemId, type ItemRecord } from '@endleaf/contracts/item';
import type { MetadataRecord } from '@endleaf/contracts/metadata';
import {
  applyMetadataPatches,
  type MetadataPatch,
  overwriteValues,
  retainInferredValues,
} from '../../domain/metadata/metadata-patch';
import { getNextTimestamp } from '../../domain/timestamps';
import type { WriteContext } from '../database.types';
import { getItemState, type ItemState, listItemStates } from '../queries/item.queries';
import { deleteAnnotations } from './annotation.repository';
import { deleteBookmarks } from './bookmark.repository';
import { storeItemProjections, storeItemRows } from './item-projection';
import { deferOrganizing, queueForOrganizing } from './organizer-queue.repository';
import { clearProgress } from './progress.repository';
import { markForSync } from './sync-outbox.repository';

export interface NewItem extends Pick<
  ItemRecord,
  'format' | 'fileHash' | 'sizeBytes' | 'originalFileName' | 'contentInfo'
> {
  patches: readonly MetadataPatch[];
  originKeys?: string[];
  sourceId?: string | null;
}

interface LocalChange {
  state: ItemState;
  previous: ItemState | undefined;
}

export interface InsertResult {
  itemId: string;
  isDuplicate: boolean;
}

function isMetadataUnchanged({ state, previous }: LocalChange): boolean {
  return (
    previous?.deleted === state.deleted &&
    previous.record.metadata === state.record.metadata &&
    previous.record.metadataLock === state.record.metadataLock &&
    previous.record.originKeys === state.record.originKeys
  );
}

async function storeLocalChanges(context: WriteContext, changes: LocalChange[]): Promise<void> {
  if (changes.length === 0) return;
  const states = changes.map(({ state }) => ({
    ...state,
    record: { ...state.record, updatedAt: getNextTimestamp(context.now, state.record.updatedAt) },
  }));
  const itemIds = states.map(({ record }) => record.id);
  if (changes.every(isMetadataUnchanged)) {
    await storeItemRows(context, states);
  } else {
    await storeItemProjections(context, states, {
      areNew: changes.every(({ previous }) => !previous),
    });
    await queueForOrganizing(context, { itemIds, needsLookup: true });
  }
  await markForSync(context, { entity: 'item', keys: itemIds });
}

/**
 * A restored item keeps its edited fields, because other devices would merge them back in. Its
 * cover file was removed with it, so the imported cover replaces even an edited or locked one.
 */
function createImportedMetadata(
  patches: readonly MetadataPatch[],
  { previous, now }: { previous: ItemRecord | undefined; now: number },
): MetadataRecord {
  const imported = applyMetadataPatches({ metadata: {}, patches, isLocked: false, now });
  if (!previous) return imported;
  const { metadata, metadataLock } = previous;
  const restored = applyMetadataPatches({
    metadata,
    patches,
    isLocked: metadataLock.isLocked,
    now,
  });
  if (!metadata.coverHash) return restored;
  return overwriteValues(restored, {
    values: { coverHash: imported.coverHash?.value ?? null },
    now,
  });
}

function createImportedState(
  { now, generateUuid }: WriteContext,
  { patches, originKeys = [], sourceId, ...file }: NewItem & { id: string },
  previous: ItemRecord | undefined,
): ItemState {
  const record: ItemRecord = {
    ...file,
    metadata: createImportedMetadata(
      patches.filter((patch) => !patch.isDeferred),
      { previous, now },
    ),
    metadataLock: previous?.metadataLock ?? { isLocked: false, updatedAt: 0 },
    originKeys: [...new Set([...(previous?.originKeys ?? []), ...originKeys])],
    importIds: [...(previous?.importIds ?? []), generateUuid()],
    deletedImportIds: previous?.deletedImportIds ?? [],
    addedAt: now,
    lastOpenedAt: null,
    updatedAt: previous?.updatedAt ?? 0,
  };
  return { record, inferredValues: {}, deleted: false };
}

/**
 * Adds up to 1,000 items with distinct hashes, or restores deleted ones. Changes nothing for a file
 * that the library has already. The results have the order of `newItems`.
 */
export async function insertItems(
  context: WriteContext,
  newItems: readonly NewItem[],
): Promise<InsertResult[]> {
  const items = newItems.map((item) => ({ ...item, id: computeItemId(item.fileHash) }));
  const storedStates = await listItemStates(context.db, { itemIds: items.map(({ id }) => id) });
  const statesById = new Map(storedStates.map((state) => [state.record.id, state]));
  const isDuplicate = (itemId: string): boolean => statesById.get(itemId)?.deleted === false;
  const addedItems = items.filter(({ id }) => !isDuplicate(id));
  await storeLocalChanges(
    context,
    addedItems.map((item) => {
      const previous = statesById.get(item.id);
      return { state: createImportedState(context, item, previous?.record), previous };
    }),
  );
  for (const { id, patches, sourceId = null } of addedItems) {
    const deferredPatches = patches.filter((patch) => patch.isDeferred);
    if (deferredPatches.length > 0) {
      await deferOrganizing(context, { itemIds: [id], patches: deferredPatches });
    }
    if (statesById.has(id) || sourceId) {
      await context.db
        .updateTable('items')
        .set({ sourceId, syncState: 'local' })
        .where('id', '=', id)
        .execute();
    }
  }
  return items.map(({ id }) => ({ itemId: id, isDuplicate: isDuplicate(id) }));
}

/** Changes an item's synced record. Does nothing for a deleted item or an unchanged record. */
export async function updateItemRecord(
  context: WriteContext,
  {
    itemId,
    getChanges,
  }: { itemId: string; getChanges: (record: ItemRecord, state: ItemState) => Partial<ItemRecord> },
): Promise<void> {
  const state = await getItemState(context.db, { itemId });
  if (!state || state.deleted) return;
  const record = { ...state.record, ...getChanges(state.record, state) };
  if (JSON.stringify(record) === JSON.stringify(state.record)) return;
  const inferredValues = retainInferredValues(state.inferredValues, {
    previous: state.record.metadata,
    current: record.metadata,
  });
  await storeLocalChanges(context, [
    { state: { record, inferredValues, deleted: false }, previous: state },
  ]);
}

export function patchItemMetadata(
  context: WriteContext,
  { itemId, patches }: { itemId: string; patches: readonly MetadataPatch[] },
): Promise<void> {
  return updateItemRecord(context, {
    itemId,
    getChanges: ({ metadata, metadataLock }) => ({
      metadata: applyMetadataPatches({
        metadata,
        patches,
        isLocked: metadataLock.isLocked,
        now: context.now,
      }),
    }),
  });
}

/** Locking stores the displayed values, so that they no longer depend on other items. */
export function setMetadataLock(
  context: WriteContext,
  { itemId, isLocked }: { itemId: string; isLocked: boolean },
): Promise<void> {
  return updateItemRecord(context, {
    itemId,
    getChanges: ({ metadata, metadataLock }, { inferredValues }) => ({
      metadata: overwriteValues(metadata, {
        values: isLocked ? inferredValues : {},
        now: context.now,
      }),
      metadataLock: { isLocked, updatedAt: getNextTimestamp(context.now, metadataLock.updatedAt) },
    }),
  });
}

export function markItemOpened(
  context: WriteContext,
  { itemId }: { itemId: string },
): Promise<void> {
  context.reportChange('listOrder');
  return updateItemRecord(context, { itemId, getChanges: () => ({ lastOpenedAt: context.now }) });
}

/** Replaces an item and its reading data with tombstones. The cleanup saga then removes its files. */
export async function deleteItem(
  context: WriteContext,
  { itemId }: { itemId: string },
): Promise<void> {
  const state = await getItemState(context.db, { itemId });
  if (!state || state.deleted) return;
  await deleteAnnotations(context, { column: 'itemId', value: itemId });
  await deleteBookmarks(context, { column: 'itemId', value: itemId });
  await clearProgress(context, { itemId });
  const record = { ...state.record, deletedImportIds: state.record.importIds };
  await storeLocalChanges(context, [
    { state: { record, inferredValues: {}, deleted: true }, previous: state },
  ]);
}

export async function completeItemCleanup(
  { db }: WriteContext,
  { itemId }: { itemId: string },
): Promise<void> {
  await db.deleteFrom('itemCleanups').where('itemId', '=', itemId).execute();
}
