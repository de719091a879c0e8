import type { Facet, Rule } from '@endleaf/contracts/collection';
import type { ItemKind } from '@endleaf/contracts/metadata';
import type { ReadStatus } from '@endleaf/contracts/reading';
import type { ItemSummary } from '../item';

/** The orders that the Library tab offers. */
export const LIBRARY_SORTS = ['recent', 'title', 'author', 'added'] as const;

/** `manual` requires `ItemFilter.manualCollectionId`. */
export type ItemSort = (typeof LIBRARY_SORTS)[number] | 'series' | 'volume' | 'manual';

/** An item must satisfy every property that is present. */
export interface ItemFilter {
  kind?: ItemKind;
  readStatus?: ReadStatus;
  searchText?: string;
  rules?: readonly Rule[];
  manualCollectionId?: string;
  /** A manual collection whose members are left out. */
  excludedCollectionId?: string;
  /** For a series, `key` is `ItemSummary.seriesKey`, which identifies one run. */
  facetValue?: { facet: Facet; key: string };
}

export interface LibraryQuery {
  filter: ItemFilter;
  sort: ItemSort;
  isGroupedBySeries?: boolean;
}

export function isAlphabetical({ sort, filter }: LibraryQuery): boolean {
  return !filter.searchText && (sort === 'title' || sort === 'author' || sort === 'series');
}

/**
 * An item, or a stack of volumes. A stack has the id and cover of its first volume, the name of
 * its series as `title`, and the progress of all its volumes. Every property is a primitive, so
 * that a refetched entry does not render its cell again.
 */
export interface LibraryEntry extends Omit<ItemSummary, 'authors' | 'addedAt' | 'lastOpenedAt'> {
  firstAuthor: string;
  authorLine: string;
  /** 1 for an item. */
  volumeCount: number;
}

export function createLibraryEntry({
  authors,
  addedAt,
  lastOpenedAt,
  ...summary
}: ItemSummary): LibraryEntry {
  return {
    ...summary,
    firstAuthor: authors[0] ?? '',
    authorLine: authors.join(', '),
    volumeCount: 1,
  };
}
