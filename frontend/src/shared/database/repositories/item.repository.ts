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
import { getItemState, type ItemState } from '../queries/item.queries';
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

async function storeLocalChange(
  context: WriteContext,
  state: ItemState,
  previous: ItemState | null,
): Promise<void> {
  const record = {
    ...state.record,
    updatedAt: getNextTimestamp(context.now, state.record.updatedAt),
  };
  const itemIds = [record.id];
  const isMetadataUnchanged =
    previous?.deleted === state.deleted &&
    previous.record.metadata === record.metadata &&
    previous.record.metadataLock === record.metadataLock &&
    previous.record.originKeys === record.originKeys;
  if (isMetadataUnchanged) {
    await storeItemRows(context, [{ ...state, record }]);
  } else {
    await storeItemProjections(context, [{ ...state, record }], { areNew: previous === null });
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

/** Adds an item, or restores a deleted one. Changes nothing when the library has the file already. */
export async function insertItem(
  context: WriteContext,
  { patches, originKeys = [], sourceId, ...file }: NewItem,
): Promise<{ itemId: string; isDuplicate: boolean }> {
  const { now } = context;
  const itemId = computeItemId(file.fileHash);
  const previous = await getItemState(context.db, { itemId });
  if (previous && !previous.deleted) return { itemId, isDuplicate: true };

  const metadataLock = previous?.record.metadataLock ?? { isLocked: false, updatedAt: 0 };
  const record: ItemRecord = {
    ...file,
    id: itemId,
    metadata: createImportedMetadata(
      patches.filter((patch) => !patch.isDeferred),
      { previous: previous?.record, now },
    ),
    metadataLock,
    originKeys: [...new Set([...(previous?.record.originKeys ?? []), ...originKeys])],
    importIds: [...(previous?.record.importIds ?? []), context.generateUuid()],
    deletedImportIds: previous?.record.deletedImportIds ?? [],
    addedAt: now,
    lastOpenedAt: null,
    updatedAt: previous?.record.updatedAt ?? 0,
  };
  await storeLocalChange(context, { record, inferredValues: {}, deleted: false }, previous);
  const deferredPatches = patches.filter((patch) => patch.isDeferred);
  if (deferredPatches.length > 0) {
    await deferOrganizing(context, { itemIds: [itemId], patches: deferredPatches });
  }
  if (previous || sourceId) {
    await context.db
      .updateTable('items')
      .set({ sourceId: sourceId ?? null, syncState: 'local' })
      .where('id', '=', itemId)
      .execute();
  }
  return { itemId, isDuplicate: false };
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
  await storeLocalChange(context, { record, inferredValues, deleted: false }, state);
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
  await storeLocalChange(context, { record, inferredValues: {}, deleted: true }, state);
}

export async function completeItemCleanup(
  { db }: WriteContext,
  { itemId }: { itemId: string },
): Promise<void> {
  await db.deleteFrom('itemCleanups').where('itemId', '=', itemId).execute();
}
