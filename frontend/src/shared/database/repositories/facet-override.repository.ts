import type { Facet, FacetOverride } from '@endleaf/contracts/collection';
import { createFacetKey, splitSeriesKey } from '../../domain/metadata/facet-keys';
import { getOverrideId, resolveRename } from '../../domain/metadata/facet-renames';
import { getNextTimestamp } from '../../domain/timestamps';
import { encodeBoolean } from '../column-types';
import type { QueryBuilder, WriteContext } from '../database.types';
import { loadFacetOverrides } from '../queries/facet-override.queries';
import { queueForOrganizing } from './organizer-queue.repository';
import { markForSync } from './sync-outbox.repository';

/** `key` is `items.seriesKey` for a series, and `itemFacets.key` otherwise. */
type FacetReference = Pick<FacetOverride, 'facet' | 'key'>;

async function listFacetItemIds(db: QueryBuilder, facet: Facet, keys: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('itemFacets')
    .select('itemId')
    .where('facet', '=', facet)
    .where(
      'key',
      'in',
      keys.map((key) => splitSeriesKey(key).nameKey),
    )
    .execute();
  return rows.map((row) => row.itemId);
}

/** Stores a record as given, without marking it for sync, and queues the items that it affects. */
export async function storeFacetOverride(
  context: WriteContext,
  override: FacetOverride,
): Promise<void> {
  const { db } = context;
  const { facet, key } = override;
  const displayedKey = resolveRename(await loadFacetOverrides(db), override)?.key ?? key;
  await db
    .replaceInto('facetOverrides')
    .values({ ...override, isHidden: encodeBoolean(override.isHidden) })
    .execute();
  const itemIds = await listFacetItemIds(db, facet, [key, displayedKey]);
  await queueForOrganizing(context, { itemIds, needsLookup: false });
  context.reportChange('collections');
}

async function changeFacetOverride(
  context: WriteContext,
  changes: FacetReference & Partial<FacetOverride>,
): Promise<FacetOverride> {
  const overrideId = getOverrideId(changes);
  const previous = (await loadFacetOverrides(context.db)).get(overrideId);
  const updatedAt = getNextTimestamp(context.now, previous?.updatedAt);
  const override = {
    replacementLabel: null,
    isHidden: false,
    ...previous,
    ...changes,
    updatedAt,
    labelUpdatedAt: 'replacementLabel' in changes ? updatedAt : (previous?.labelUpdatedAt ?? 0),
    hiddenUpdatedAt: 'isHidden' in changes ? updatedAt : (previous?.hiddenUpdatedAt ?? 0),
  };
  await storeFacetOverride(context, override);
  await markForSync(context, { entity: 'facetOverride', keys: [overrideId] });
  return override;
}

/** Replaces a label on every present and future item. The label of another facet value merges the two. */
export async function renameFacet(
  context: WriteContext,
  { facet, key, label }: FacetReference & { label: string },
): Promise<void> {
  const replacementLabel = label.trim();
  const { isHidden } = await changeFacetOverride(context, { facet, key, replacementLabel });
  const targetKey = createFacetKey({ facet, label });
  if (targetKey === splitSeriesKey(key).nameKey) return;
  // Renaming the target to itself fixes its spelling, and ends any earlier rename away from it.
  const isMerge = (await listFacetItemIds(context.db, facet, [targetKey])).length > 0;
  await changeFacetOverride(context, {
    facet,
    key: targetKey,
    replacementLabel,
    ...(!isMerge && { isHidden }),
  });
}

export async function setFacetHidden(
  context: WriteContext,
  { facet, key, isHidden }: FacetReference & { isHidden: boolean },
): Promise<void> {
  await changeFacetOverride(context, { facet, key, isHidden });
}
