import { type RawBuilder, sql } from 'kysely';
import type { ItemSort, LibraryQuery } from '../../domain/library/library-query';
import { createTitleSortKey } from '../../domain/text/sort-keys';
import { type AtTime, compileItemFilter } from './item-conditions';

// Each order ends in a unique column, so that pages neither overlap nor omit an entry.
const ORDER_TERMS: Record<Exclude<ItemSort, 'manual'>, string> = {
  recent: 'coalesce(lastOpenedAt, addedAt) DESC, id DESC',
  added: 'addedAt DESC, id DESC',
  title: 'titleSortKey, id',
  author: 'authorSortKey, seriesSortKey, seriesIndex, titleSortKey, id',
  series: 'seriesSortKey, seriesKey, seriesIndex NULLS LAST, titleSortKey, id',
  volume: 'seriesIndex NULLS LAST, titleSortKey, id',
};

/** Returns the terms of an ORDER BY clause. Titles that start with the search text come first. */
export function compileItemOrder({ filter, sort }: LibraryQuery): RawBuilder<unknown> {
  const terms =
    sort === 'manual'
      ? sql`(SELECT sortOrder FROM collectionMemberships
          WHERE collectionId = ${filter.manualCollectionId} AND itemId = items.id), id`
      : sql.raw(ORDER_TERMS[sort]);
  if (!filter.searchText) return terms;
  return sql`instr(titleSortKey, ${createTitleSortKey(filter.searchText)}) != 1, ${terms}`;
}

/** Returns FROM and WHERE clauses that yield one row named `items` per list entry. */
export function compileEntrySource(query: AtTime<LibraryQuery>): RawBuilder<unknown> {
  const itemSource = sql`FROM items WHERE ${compileItemFilter(query)}`;
  if (!query.isGroupedBySeries) return itemSource;
  return sql`FROM (
    SELECT min(id) AS id, seriesKey, count(*) AS volumeCount, min(seriesIndex) AS seriesIndex,
      iif(count(*) > 1, min(seriesSortKey), min(titleSortKey)) AS titleSortKey,
      min(seriesSortKey) AS seriesSortKey, min(authorSortKey) AS authorSortKey,
      max(addedAt) AS addedAt, max(coalesce(lastOpenedAt, addedAt)) AS lastOpenedAt
    ${itemSource}
    GROUP BY coalesce(seriesKey, rowId)
  ) AS items`;
}
