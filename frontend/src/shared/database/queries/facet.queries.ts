import type { Facet } from '@endleaf/contracts/collection';
import { type RawBuilder, sql } from 'kysely';
import {
  type FacetCollection,
  MIN_ITEM_COUNTS,
  MOSAIC_COVER_COUNT,
} from '../../domain/library/collection';
import type { IndexSection, ListPage, PageRange } from '../../domain/library/list-page';
import { splitSeriesKey } from '../../domain/metadata/facet-keys';
import { resolveRename } from '../../domain/metadata/facet-renames';
import { foldText } from '../../domain/text/fold-text';
import { createValueList } from '../bulk-statements';
import type { SqlBoolean } from '../column-types';
import type { QueryBuilder } from '../database.types';
import { countRows } from './count-rows';
import { loadFacetOverrides } from './facet-override.queries';
import { listIndexSections } from './index-sections';
import { compileFacetSearch, compileLabelSearch } from './item-conditions';

export interface FacetQuery {
  facet: Facet;
  searchText?: string;
  /** Selects the hidden collections instead of the visible ones. */
  isHidden?: boolean;
  /** Selects one value, whatever its size and visibility. */
  key?: string;
  /** The default is the size at which a value becomes an automatic collection. */
  minItemCount?: number;
  /** Orders series by their latest activity, and other values by size, instead of by name. */
  isRanked?: boolean;
}

export interface FacetLabel {
  key: string;
  label: string;
  itemCount: number;
}

type FacetCollectionRow = Omit<FacetCollection, 'source' | 'rules' | 'covers' | 'isHidden'> & {
  covers: string;
  isHidden: SqlBoolean;
};

/** Returns a FROM clause that yields one row per value of a facet. */
function compileFacetSource({
  facet,
  searchText,
  isHidden = false,
  key,
  minItemCount = MIN_ITEM_COUNTS[facet],
}: FacetQuery): RawBuilder<unknown> {
  const values =
    facet === 'series'
      ? sql`SELECT seriesKey AS key, min(series) AS name, min(seriesSortKey) AS sortKey,
            count(*) AS itemCount, max(coalesce(lastOpenedAt, addedAt)) AS rank
          FROM items WHERE seriesKey IS NOT NULL AND ${searchText ? compileFacetSearch(facet, searchText) : sql`true`}
          GROUP BY seriesKey`
      : sql`SELECT key, min(label) AS name, sortKey, count(*) AS itemCount, count(*) AS rank
          FROM itemFacets WHERE facet = ${facet} AND ${searchText ? compileLabelSearch(searchText) : sql`true`}
          GROUP BY key`;
  const override = sql`SELECT isHidden FROM facetOverrides WHERE facet = ${facet} AND key`;
  // The key of a series run is `<name key>~<run>`. A run without an override has that of its name.
  return sql`FROM (
    SELECT *, coalesce(
      (${override} = facetValue.key),
      (${override} = substr(facetValue.key, 1, instr(facetValue.key, '~') - 1)),
      0) AS isHidden
    FROM (${values}) AS facetValue
  ) WHERE ${key === undefined ? sql`itemCount >= ${minItemCount} AND isHidden = ${Number(isHidden)}` : sql`key = ${key}`}`;
}

export async function listFacetCollections(
  db: QueryBuilder,
  query: FacetQuery & Partial<PageRange>,
): Promise<FacetCollection[]> {
  const { facet, isRanked, limit = -1, offset = 0 } = query;
  const isSeries = facet === 'series';
  const memberIds = isSeries
    ? sql`SELECT id FROM items WHERE seriesKey = page.key ORDER BY seriesIndex NULLS LAST, titleSortKey`
    : sql`SELECT itemId FROM itemFacets WHERE facet = ${facet} AND key = page.key`;
  const year = sql`(SELECT coalesce(inferredValues ->> 'seriesYear', record ->> '$.metadata.seriesYear.value')
    FROM items WHERE seriesKey = page.key)`;
  const order = sql.raw(isRanked ? 'rank DESC, sortKey, key' : 'sortKey, key');
  const { rows } = await sql<FacetCollectionRow>`
    SELECT key, name, itemCount, isHidden, ${isSeries ? year : null} AS year,
      (SELECT count(*) FROM readStatuses WHERE status = 'finished' AND itemId IN (${memberIds})) AS finishedCount,
      (SELECT json_group_array(
          json_object('id', id, 'title', title, 'authors', json(authors), 'coverUri', coverUri)
          ORDER BY seriesIndex NULLS LAST, titleSortKey)
        FROM items WHERE id IN (${memberIds} LIMIT ${MOSAIC_COVER_COUNT})) AS covers
    FROM (SELECT * ${compileFacetSource(query)} ORDER BY ${order} LIMIT ${limit} OFFSET ${offset}) AS page
    ORDER BY ${order}`.execute(db);
  return rows.map((row) => ({
    ...row,
    source: facet,
    rules: null,
    isHidden: row.isHidden === 1,
    covers: JSON.parse(row.covers) as FacetCollection['covers'],
  }));
}

export function countFacetCollections(db: QueryBuilder, query: FacetQuery): Promise<number> {
  return countRows(db, compileFacetSource(query));
}

export async function getFacetPage(
  db: QueryBuilder,
  query: FacetQuery & PageRange,
): Promise<ListPage<FacetCollection>> {
  return {
    query: { facet: query.facet, searchText: query.searchText },
    totalCount: await countFacetCollections(db, query),
    offset: query.offset,
    entries: await listFacetCollections(db, query),
  };
}

export function listFacetSections(db: QueryBuilder, query: FacetQuery): Promise<IndexSection[]> {
  return listIndexSections(db, { source: compileFacetSource(query), sortColumn: 'sortKey' });
}

/** Returns null when no item has the facet key. */
export async function getFacetLabel(
  db: QueryBuilder,
  facetValue: { facet: Facet; key: string },
): Promise<string | null> {
  const row = await db
    .selectFrom('itemFacets')
    .select('label')
    .where((eb) => eb.and(facetValue))
    .limit(1)
    .executeTakeFirst();
  return row?.label ?? null;
}

/** Returns the key that the items of `key` have after renames and changes of series runs. */
export async function resolveFacetKey(
  db: QueryBuilder,
  { facet, key }: { facet: Facet; key: string },
): Promise<string> {
  const renamedKey = resolveRename(await loadFacetOverrides(db), { facet, key })?.key ?? key;
  if (facet !== 'series') return renamedKey;
  const row = await db
    .selectFrom('itemFacets')
    .innerJoin('items', 'items.id', 'itemId')
    .select('seriesKey')
    .where((eb) => eb.and({ facet, key: splitSeriesKey(renamedKey).nameKey }))
    .orderBy(sql`seriesKey != ${renamedKey}, addedAt`)
    .limit(1)
    .executeTakeFirst();
  return row?.seriesKey ?? renamedKey;
}

/** Returns labels that contain `searchText`: an equal one, those with a word that starts with it, the rest. */
export function listFacetLabels(
  db: QueryBuilder,
  { facet, searchText, limit }: { facet: Facet; searchText: string; limit: number },
): Promise<FacetLabel[]> {
  const foldedText = foldText(searchText.trim());
  return db
    .selectFrom('itemFacets')
    .select(({ fn }) => ['key', fn.min('label').as('label'), fn.countAll<number>().as('itemCount')])
    .where('facet', '=', facet)
    .where(compileLabelSearch(searchText))
    .groupBy('key')
    .orderBy(
      sql`foldedLabel != ${foldedText}, instr(' ' || foldedLabel, ${` ${foldedText}`}) = 0, itemCount DESC, sortKey`,
    )
    .limit(limit)
    .execute();
}

/** Returns the tags that at least one of `itemIds` has. */
export async function listItemTags(
  db: QueryBuilder,
  { itemIds }: { itemIds: readonly string[] },
): Promise<string[]> {
  const rows = await db
    .selectFrom('itemFacets')
    .select('label')
    .where('facet', '=', 'tag')
    .where('itemId', 'in', createValueList(itemIds))
    .groupBy('key')
    .orderBy('sortKey')
    .execute();
  return rows.map(({ label }) => label);
}
