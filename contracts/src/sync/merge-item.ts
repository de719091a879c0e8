import type { ItemRecord } from '../item';
import { type FieldState, METADATA_FIELDS, type MetadataRecord, PROVENANCES } from '../metadata';
import { selectByRank, selectNewest } from './register';

function computeUnion(left: readonly string[], right: readonly string[]): string[] {
  return [...new Set([...left, ...right])].sort();
}

function getFieldRank({ provenance, updatedAt }: FieldState<unknown>): number[] {
  return [PROVENANCES.indexOf(provenance), updatedAt];
}

function mergeMetadata(left: MetadataRecord, right: MetadataRecord): MetadataRecord {
  const result: Record<string, FieldState<unknown>> = { ...left, ...right };
  for (const field of METADATA_FIELDS) {
    const [leftState, rightState] = [left[field], right[field]];
    if (leftState && rightState) result[field] = selectByRank(leftState, rightState, getFieldRank);
  }
  return result;
}

export function mergeItems(left: ItemRecord, right: ItemRecord): ItemRecord {
  const selectEither = <Key extends keyof ItemRecord>(key: Key): ItemRecord[Key] =>
    selectByRank(left[key], right[key], () => []);
  return {
    id: left.id,
    fileHash: left.fileHash,
    format: selectEither('format'),
    sizeBytes: selectEither('sizeBytes'),
    originalFileName: selectEither('originalFileName'),
    contentInfo: selectByRank(left.contentInfo, right.contentInfo, (info) => [
      Number(!info.isAnalysisPending),
      info.pageCount ?? -1,
    ]),
    metadata: mergeMetadata(left.metadata, right.metadata),
    metadataLock: selectNewest(left.metadataLock, right.metadataLock),
    originKeys: computeUnion(left.originKeys, right.originKeys),
    importIds: computeUnion(left.importIds, right.importIds),
    deletedImportIds: computeUnion(left.deletedImportIds, right.deletedImportIds),
    addedAt: Math.min(left.addedAt, right.addedAt),
    lastOpenedAt: selectByRank(left.lastOpenedAt, right.lastOpenedAt, (time) => [time ?? -1]),
    updatedAt: Math.max(left.updatedAt, right.updatedAt),
  };
}

export function isItemDeleted({ importIds, deletedImportIds }: ItemRecord): boolean {
  return importIds.every((importId) => deletedImportIds.includes(importId));
}

/**
 * Undoes a deletion that did not cover `annotationIds`. Each of them counts as an import from then
 * on, so that deleting the annotation later does not delete the item.
 */
export function retainAnnotatedItem(
  item: ItemRecord,
  annotationIds: readonly string[],
): ItemRecord {
  if (annotationIds.length === 0 || !isItemDeleted(item)) return item;
  return { ...item, importIds: computeUnion(item.importIds, annotationIds) };
}

/** Returns null for a deleted item, which refers to no cover. */
export function getLiveCoverHash(item: ItemRecord): string | null {
  return isItemDeleted(item) ? null : (item.metadata.coverHash?.value ?? null);
}
