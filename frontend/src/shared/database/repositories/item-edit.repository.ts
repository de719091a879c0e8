import type { MetadataValues } from '@endleaf/contracts/metadata';
import { createFacetKey } from '../../domain/metadata/facet-keys';
import { applyMetadataPatches, type MetadataPatch } from '../../domain/metadata/metadata-patch';
import type { WriteContext } from '../database.types';
import { getItem } from '../queries/item.queries';
import { updateItemRecord } from './item.repository';

/**
 * Records `values` as the user's own edit. The organiser splits one file name into a title, authors
 * and a series, and stops once any of them is edited, so such an edit stores the others.
 */
export function editItemValues(
  context: WriteContext,
  { itemId, values }: { itemId: string; values: Partial<MetadataValues> },
): Promise<void> {
  return updateItemRecord(context, {
    itemId,
    getChanges({ metadata, metadataLock: { isLocked } }, { inferredValues }) {
      const patches: MetadataPatch[] = [{ provenance: 'user', values }];
      if ('title' in values || 'authors' in values || 'series' in values) {
        const { title, authors, series, seriesIndex } = inferredValues;
        patches.unshift({
          provenance: 'fileName',
          values: { title, authors, series, seriesIndex },
        });
      }
      return { metadata: applyMetadataPatches({ metadata, patches, isLocked, now: context.now }) };
    },
  });
}

/** Adds and removes tags, and keeps the item's other tags. */
export async function changeItemTags(
  context: WriteContext,
  {
    itemId,
    addedTags,
    removedTags,
  }: { itemId: string; addedTags: readonly string[]; removedTags: readonly string[] },
): Promise<void> {
  const item = await getItem(context.db, { itemId });
  if (!item) return;
  const getKey = (label: string): string => createFacetKey({ facet: 'tag', label });
  const tagsByKey = new Map(item.tags.map((tag) => [getKey(tag), tag]));
  for (const tag of removedTags) tagsByKey.delete(getKey(tag));
  for (const tag of addedTags) tagsByKey.set(getKey(tag), tag);
  const tags = [...tagsByKey.values()];
  if (JSON.stringify(tags) !== JSON.stringify(item.tags))
    await editItemValues(context, { itemId, values: { tags } });
}
