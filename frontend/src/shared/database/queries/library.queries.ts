import { type NotNull, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/sqlite';
import {
  createLibraryEntry,
  type ItemFilter,
  type LibraryEntry,
  type LibraryQuery,
} from '../../domain/library/library-query';
import type { IndexSection, ListPage, PageRange } from '../../domain/library/list-page';
import {
  createMatchExcerpt,
  createMatchExpression,
  type MatchExcerpt,
} from '../../domain/text/search-text';
import { createValueList } from '../bulk-statements';
import type { QueryBuilder } from '../database.types';
import { countRows } from './count-rows';
import { listIndexSections } from './index-sections';
import { type AtTime, compileItemFilter, compileNoteSearch } from './item-conditions';
import { compileEntrySource, compileItemOrder } from './item-order';
import {
  type ItemSummaryRow,
  parseItemSummary,
  PERCENT_EXPRESSION,
  READ_STATUS_EXPRESSION,
  selectItemSummaries,
} from './item.queries';

const MAX_NOTE_MATCH_COUNT = 12;

export interface LibraryPage extends ListPage<LibraryEntry> {
  /** Exceeds `totalCount` when volumes are stacked. */
  itemCount: number;
  noteMatches: NoteMatch[];
  query: LibraryQuery;
}

export interface NoteMatch {
  id: string;
  itemId: string;
  itemTitle: string;
  locator: string;
  excerpt: MatchExcerpt;
}

type StackRow = Pick<
  LibraryEntry,
  'id' | 'seriesKey' | 'title' | 'volumeCount' | 'percent' | 'readStatus' | 'syncState'
>;

/** Aggregates the volumes of each of `seriesKeys` that satisfy the query's filter. */
async function listStacks(
  db: QueryBuilder,
  query: AtTime<LibraryQuery>,
  seriesKeys: readonly string[],
): Promise<StackRow[]> {
  if (seriesKeys.length === 0) return [];
  const { rows } = await sql<StackRow>`
    SELECT json_group_array(id ORDER BY ${compileItemOrder({ filter: {}, sort: 'volume' })}) ->> 0 AS id,
      seriesKey, min(series) AS title, count(*) AS volumeCount, avg(percent) AS percent,
      iif(count(DISTINCT readStatus) = 1, readStatus, 'reading') AS readStatus,
      CASE WHEN max(syncState = 'error') THEN 'error' WHEN max(syncState = 'uploading') THEN 'uploading'
        WHEN min(syncState = 'synced') THEN 'synced' ELSE 'local' END AS syncState
    FROM (
      SELECT *, ${PERCENT_EXPRESSION} AS percent, ${READ_STATUS_EXPRESSION} AS readStatus
      FROM items INDEXED BY itemsBySeries
      WHERE seriesKey IS NOT NULL AND seriesKey IN (${sql.join(seriesKeys)}) AND ${compileItemFilter(query)}
    ) GROUP BY seriesKey`.execute(db);
  return rows;
}

/** Drivers return one JSON value much faster than the same values as rows. */
async function listSummaryRows(db: QueryBuilder, itemIds: string[]): Promise<ItemSummaryRow[]> {
  const rows = selectItemSummaries(db).clearWhere().where('id', 'in', createValueList(itemIds));
  const { json } = await db
    .selectNoFrom(jsonArrayFrom(rows).$castTo<string>().as('json'))
    .executeTakeFirstOrThrow();
  return JSON.parse(json) as ItemSummaryRow[];
}

/** Orders narrow index rows first, and then reads only the table rows that the range contains. */
export async function listLibraryEntries(
  db: QueryBuilder,
  query: AtTime<LibraryQuery & PageRange>,
): Promise<LibraryEntry[]> {
  const { rows } = await sql<{ id: string; stackKey: string | null }>`
    SELECT id, ${query.isGroupedBySeries ? sql`iif(volumeCount > 1, seriesKey, NULL)` : null} AS stackKey
    ${compileEntrySource(query)}
    ORDER BY ${compileItemOrder(query)} LIMIT ${query.limit} OFFSET ${query.offset}`.execute(db);
  if (rows.length === 0) return [];
  const stackRows = await listStacks(
    db,
    query,
    rows.flatMap(({ stackKey }) => stackKey ?? []),
  );
  const stacks = new Map(stackRows.map((stack) => [stack.seriesKey, stack]));
  const partialEntries = rows.map(({ id, stackKey }) => stacks.get(stackKey) ?? { id });
  const summaryRows = await listSummaryRows(
    db,
    partialEntries.map(({ id }) => id),
  );
  const summaries = new Map(summaryRows.map((row) => [row.id, row]));
  return partialEntries.flatMap((partialEntry) => {
    const summary = summaries.get(partialEntry.id);
    return summary ? [{ ...createLibraryEntry(parseItemSummary(summary)), ...partialEntry }] : [];
  });
}

export function countItems(
  db: QueryBuilder,
  query: AtTime<{ filter: ItemFilter }>,
): Promise<number> {
  return countRows(db, sql`FROM items WHERE ${compileItemFilter(query)}`);
}

export async function getLibraryPage(
  db: QueryBuilder,
  query: AtTime<LibraryQuery & PageRange>,
): Promise<LibraryPage> {
  const { filter, sort, isGroupedBySeries, offset, limit } = query;
  const entries = await listLibraryEntries(db, query);
  const isComplete = offset === 0 && entries.length < limit;
  const itemCount = isComplete && !isGroupedBySeries ? entries.length : await countItems(db, query);
  const stackSource = sql`FROM (SELECT DISTINCT coalesce(seriesKey, rowId) FROM items WHERE ${compileItemFilter(query)})`;
  return {
    query: { filter, sort, isGroupedBySeries },
    totalCount: isGroupedBySeries ? await countRows(db, stackSource) : itemCount,
    offset,
    entries,
    itemCount,
    noteMatches: await listNoteMatches(db, query),
  };
}

/** `query` must satisfy `isAlphabetical`. */
export function listLibrarySections(
  db: QueryBuilder,
  query: AtTime<LibraryQuery>,
): Promise<IndexSection[]> {
  return listIndexSections(db, {
    source: compileEntrySource(query),
    sortColumn: `${query.sort}SortKey`,
  });
}

/** Returns the id of every matching item, in order, without stacking volumes. */
export async function listItemIds(
  db: QueryBuilder,
  query: AtTime<LibraryQuery>,
): Promise<string[]> {
  const rows = await db
    .selectFrom('items')
    .select('id')
    .where(compileItemFilter(query))
    .orderBy(compileItemOrder(query))
    .execute();
  return rows.map(({ id }) => id);
}

/** Returns the newest notes that match `filter.searchText`, on items that satisfy the rest of it. */
async function listNoteMatches(
  db: QueryBuilder,
  { filter: { searchText = '', ...filter }, now }: AtTime<{ filter: ItemFilter }>,
): Promise<NoteMatch[]> {
  const matchExpression = createMatchExpression(searchText);
  if (matchExpression === null) return [];
  // A cross join fixes the order of the loops: matching notes first, then their items.
  const rows = await db
    .selectFrom('annotations')
    .crossJoin('items')
    .select(['annotations.id', 'itemId', 'title as itemTitle', 'locator', 'noteText'])
    .whereRef('items.id', '=', 'itemId')
    .where(compileNoteSearch(matchExpression))
    .where(compileItemFilter({ filter, now }))
    .orderBy('updatedAt', 'desc')
    .limit(MAX_NOTE_MATCH_COUNT)
    .$narrowType<{ noteText: NotNull }>()
    .execute();
  return rows.map(({ noteText, ...row }) => ({
    ...row,
    excerpt: createMatchExcerpt(noteText, searchText),
  }));
}
