import type { MetadataValues } from '@endleaf/contracts/metadata';
import { createFacetKey } from '../../domain/metadata/facet-keys';
import type { WriteContext } from '../database.types';
import { getItem } from '../queries/item.queries';
import { patchItemMetadata } from './item.repository';

/** Records `values` as the user's own edit. */
export function editItemValues(
  context: WriteContext,
  { itemId, values }: { itemId: string; values: Partial<MetadataValues> },
): Promise<void> {
  return patchItemMetadata(context, { itemId, patches: [{ provenance: 'user', values }] });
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
