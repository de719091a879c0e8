import type { ItemRecord } from '@endleaf/contracts/item';
import type { MetadataValues } from '@endleaf/contracts/metadata';
import type { QueryBuilder } from '../../database/database.types';
import { loadFacetOverrides } from '../../database/queries/facet-override.queries';
import { type ItemState, listItemStates } from '../../database/queries/item.queries';
import {
  loadSiblingLinks,
  replaceSiblingLinks,
} from '../../database/repositories/sibling-link.repository';
import type { FacetRenames } from '../../domain/metadata/facet-renames';
import {
  type AuthorEvidence,
  resolveAuthorGroup,
} from '../../domain/metadata/siblings/author-group';
import {
  createSeriesLink,
  type DisplayedValues,
  inferAuthors,
  inferSeries,
  listAuthorLinks,
  renameListValues,
  type SeriesLink,
} from '../../domain/metadata/siblings/item-inference';
import type { SeriesResolution } from '../../domain/metadata/siblings/series-evidence';
import { resolveSeriesGroup } from '../../domain/metadata/siblings/series-group';

interface AuthoredItem extends ItemState {
  values: MetadataValues;
  seriesLink: SeriesLink | null;
}

export interface InferredItem extends ItemState {
  values: DisplayedValues;
}

function listIds(items: readonly { record: ItemRecord }[]): string[] {
  return items.map(({ record }) => record.id);
}

function listOtherStates(
  db: QueryBuilder,
  itemIds: string[],
  loadedItems: readonly ItemState[],
): Promise<ItemState[]> {
  const loadedIds = new Set(listIds(loadedItems));
  return listItemStates(db, { itemIds: itemIds.filter((itemId) => !loadedIds.has(itemId)) });
}

async function applyAuthorResolutions(
  db: QueryBuilder,
  states: ItemState[],
  renames: FacetRenames,
): Promise<AuthoredItem[]> {
  if (states.length === 0) return [];
  const linkRows = await loadSiblingLinks(db, { facet: 'author', itemIds: listIds(states) });
  return states.map((state) => {
    const { record, deleted } = state;
    const displayedNames = new Map(
      linkRows
        .get(record.id)
        ?.map((row) => [
          (JSON.parse(row.evidence) as AuthorEvidence).name,
          JSON.parse(row.resolution) as string | null,
        ]),
    );
    const values = renameListValues(record, inferAuthors(record, displayedNames), renames);
    return { ...state, values, seriesLink: deleted ? null : createSeriesLink(record, values) };
  });
}

/**
 * Computes the displayed values of `changedStates` and of the siblings that they affect. Authors
 * come first, because they separate series. While organisation is off, links stay as they are:
 * earlier inferences and the user's renames apply, and nothing new is inferred.
 */
export async function inferItems(
  db: QueryBuilder,
  {
    changedStates,
    isOrganizingEnabled,
  }: { changedStates: ItemState[]; isOrganizingEnabled: boolean },
): Promise<InferredItem[]> {
  const renames = await loadFacetOverrides(db);
  let states = changedStates;
  if (isOrganizingEnabled) {
    const affectedIds = await replaceSiblingLinks(db, {
      facet: 'author',
      linksByItemId: new Map(
        states.map(({ record, deleted }) => [record.id, deleted ? [] : listAuthorLinks(record)]),
      ),
      resolveGroup: resolveAuthorGroup,
    });
    states = states.concat(await listOtherStates(db, affectedIds, states));
  }
  let items = await applyAuthorResolutions(db, states, renames);
  if (isOrganizingEnabled) {
    const affectedIds = await replaceSiblingLinks(db, {
      facet: 'series',
      linksByItemId: new Map(
        items.map(({ record, seriesLink }) => [record.id, seriesLink ? [seriesLink] : []]),
      ),
      resolveGroup: resolveSeriesGroup,
    });
    items = items.concat(
      await applyAuthorResolutions(db, await listOtherStates(db, affectedIds, items), renames),
    );
  }

  const linkRows = await loadSiblingLinks(db, { facet: 'series', itemIds: listIds(items) });
  return items.map(({ seriesLink: link, values, ...state }) => {
    const row = linkRows.get(state.record.id)?.find(({ key }) => key === link?.key);
    const resolution = JSON.parse(row?.resolution ?? 'null') as SeriesResolution | null;
    return { ...state, values: inferSeries(state.record, values, { link, resolution, renames }) };
  });
}
