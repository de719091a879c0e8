import type { Facet, Rule } from '@endleaf/contracts/collection';
import type { ItemSummary } from '../item';
import { createFacetKey } from '../metadata/facet-keys';
import { type FacetRenames, resolveRename } from '../metadata/facet-renames';
import type { LibraryQuery } from './library-query';

/** The number of items from which a facet value is listed as a collection. */
export const MIN_ITEM_COUNTS: Record<Facet, number> = { series: 2, genre: 5, author: 1, tag: 1 };

/** Browsing omits series of one item, because nearly every comic has a series. */
export const MIN_BROWSED_ITEM_COUNTS: Record<Facet, number> = { ...MIN_ITEM_COUNTS, genre: 1 };

/** The facets whose values become automatic collections. */
export const AUTOMATIC_FACETS = ['series', 'genre'] as const;

export const MOSAIC_COVER_COUNT = 3;

/** `key` is the id of a user's collection, the `seriesKey` of a series, or else a facet key. */
export type CollectionReference = { source: 'user' | Facet; key: string };

export interface Collection extends CollectionReference {
  name: string;
  /** The rules of a user's smart collection. Null for every other collection. */
  rules: Rule[] | null;
}

export interface CollectionSummary extends Collection {
  itemCount: number;
  finishedCount: number;
  isHidden: boolean;
  /** The first year of a series run, where it is known. */
  year: number | null;
  covers: Pick<ItemSummary, 'id' | 'title' | 'authors' | 'coverUri'>[];
}

export interface FacetCollection extends CollectionSummary {
  source: Facet;
}

/** Returns the query for a collection's items, in the collection's order. */
export function createCollectionQuery({
  source,
  key,
  rules,
}: Omit<Collection, 'name'>): LibraryQuery {
  if (source !== 'user') {
    return {
      filter: { facetValue: { facet: source, key } },
      sort: source === 'series' ? 'volume' : 'series',
    };
  }
  return rules
    ? { filter: { rules }, sort: 'series' }
    : { filter: { manualCollectionId: key }, sort: 'manual' };
}

/** Replaces the labels in `rules` that the user renamed or merged after `editedAt`. */
export function applyRenamesToRules(
  { rules, editedAt }: { rules: readonly Rule[]; editedAt: number },
  renames: FacetRenames,
): Rule[] {
  function resolveLabel(facet: Facet, label: string): string {
    const key = createFacetKey({ facet, label });
    return resolveRename(renames, { facet, key, editedAt })?.label ?? label;
  }
  return rules.map((rule) => {
    if (
      rule.field === 'type' ||
      rule.field === 'unread' ||
      rule.field === 'added' ||
      rule.op === 'contains'
    )
      return rule;
    return rule.op === 'isAnyOf'
      ? { ...rule, value: rule.value.map((label) => resolveLabel(rule.field, label)) }
      : { ...rule, value: resolveLabel(rule.field, rule.value) };
  });
}
