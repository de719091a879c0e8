import { computeItemId, type ItemRecord } from '@endleaf/contracts/item';
import { applyMetadataPatches, type MetadataPatch } from '../../domain/metadata/metadata-patch';
import { getNextTimestamp } from '../../domain/timestamps';
import type { WriteContext } from '../database.types';
import { getItemState, type ItemState } from '../queries/item.queries';
import { deleteAnnotations } from './annotation.repository';
import { deleteBookmarks } from './bookmark.repository';
import { storeItemState } from './item-projection';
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

async function storeLocalChange(context: WriteContext, state: ItemState): Promise<void> {
  const updatedAt = getNextTimestamp(context.now, state.record.updatedAt);
  await storeItemState(context, { ...state, record: { ...state.record, updatedAt } });
  await markForSync(context, { entity: 'item', keys: [state.record.id] });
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

  // A restored item keeps its edited fields, because other devices would merge them back in.
  const metadataLock = previous?.record.metadataLock ?? { isLocked: false, updatedAt: 0 };
  const record: ItemRecord = {
    ...file,
    id: itemId,
    metadata: applyMetadataPatches({
      metadata: previous?.record.metadata ?? {},
      patches,
      isLocked: metadataLock.isLocked,
      now,
    }),
    metadataLock,
    originKeys: [...new Set([...(previous?.record.originKeys ?? []), ...originKeys])],
    importIds: [...(previous?.record.importIds ?? []), context.generateUuid()],
    deletedImportIds: previous?.record.deletedImportIds ?? [],
    addedAt: now,
    lastOpenedAt: null,
    updatedAt: previous?.record.updatedAt ?? 0,
  };
  await storeLocalChange(context, { record, inferredValues: {}, deleted: false });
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
  }: { itemId: string; getChanges: (record: ItemRecord) => Partial<ItemRecord> },
): Promise<void> {
  const state = await getItemState(context.db, { itemId });
  if (!state || state.deleted) return;
  const record = { ...state.record, ...getChanges(state.record) };
  if (JSON.stringify(record) === JSON.stringify(state.record)) return;
  await storeLocalChange(context, { ...state, record });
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

export function setMetadataLock(
  context: WriteContext,
  { itemId, isLocked }: { itemId: string; isLocked: boolean },
): Promise<void> {
  return updateItemRecord(context, {
    itemId,
    getChanges: ({ metadataLock }) => ({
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
  await storeLocalChange(context, { record, inferredValues: {}, deleted: true });
}
