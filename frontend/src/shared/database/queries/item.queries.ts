import type { ItemRecord } from '@endleaf/contracts/item';
import type { MetadataValues } from '@endleaf/contracts/metadata';
import type { ReadStatus } from '@endleaf/contracts/reading';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Item, ItemSummary } from '../../domain/item';
import { getMetadataSource, resolveMetadataValues } from '../../domain/metadata/metadata-patch';
import { getItemFilePath } from '../../domain/storage-paths';
import { createValueList } from '../bulk-statements';
import type { QueryBuilder, Tables } from '../database.types';

/** Everything from which an item's other columns are derived. */
export interface ItemState {
  record: ItemRecord;
  inferredValues: Partial<MetadataValues>;
  deleted: boolean;
}

export type ItemSummaryRow = Omit<ItemSummary, 'authors'> & { authors: string };

/** The read status of the current `items` row. */
export const READ_STATUS_EXPRESSION = sql<ReadStatus>`coalesce(
  (SELECT status FROM readStatuses WHERE itemId = items.id), 'unread')`;

/** The displayed progress of the current `items` row. */
export const PERCENT_EXPRESSION = sql<number>`CASE ${READ_STATUS_EXPRESSION}
  WHEN 'unread' THEN 0
  WHEN 'finished' THEN 100
  ELSE coalesce((SELECT percent FROM readingPositions WHERE itemId = items.id), 0) END`;

/** Starts a query over the items that are not deleted. Map its rows with `parseItemSummary`. */
export function selectItemSummaries(
  db: QueryBuilder,
): SelectQueryBuilder<Tables, 'items', ItemSummaryRow> {
  return db
    .selectFrom('items')
    .select([
      'items.id',
      'items.kind',
      'items.format',
      'items.title',
      'items.authors',
      'items.series',
      'items.seriesKey',
      'items.seriesIndex',
      'items.coverUri',
      'items.addedAt',
      'items.lastOpenedAt',
      'items.syncState',
      READ_STATUS_EXPRESSION.as('readStatus'),
      PERCENT_EXPRESSION.as('percent'),
    ])
    .where('items.deleted', '=', 0);
}

export function parseItemSummary(row: ItemSummaryRow): ItemSummary {
  return { ...row, authors: JSON.parse(row.authors) as string[] };
}

export function parseItemState(
  row: Pick<Tables['items'], 'record' | 'inferredValues' | 'deleted'>,
): ItemState {
  return {
    record: JSON.parse(row.record) as ItemRecord,
    inferredValues: JSON.parse(row.inferredValues) as Partial<MetadataValues>,
    deleted: row.deleted === 1,
  };
}

/** Returns tombstones too. */
export async function getItemState(
  db: QueryBuilder,
  { itemId }: { itemId: string },
): Promise<ItemState | null> {
  return (await listItemStates(db, { itemIds: [itemId] }))[0] ?? null;
}

export async function getItem(
  db: QueryBuilder,
  { itemId }: { itemId: string },
): Promise<Item | null> {
  const row = await selectItemSummaries(db)
    .select(['record', 'inferredValues', 'sourceId'])
    .where('id', '=', itemId)
    .executeTakeFirst();
  if (!row) return null;
  const { record: recordJson, inferredValues: inferredJson, sourceId, ...summaryRow } = row;
  const { record, inferredValues } = parseItemState({
    record: recordJson,
    inferredValues: inferredJson,
    deleted: 0,
  });
  return {
    ...resolveMetadataValues(record.metadata, inferredValues),
    ...parseItemSummary(summaryRow),
    fileUri: getItemFilePath(record),
    fileHash: record.fileHash,
    sizeBytes: record.sizeBytes,
    pageCount: record.contentInfo.pageCount,
    originalFileName: record.originalFileName,
    contentInfo: record.contentInfo,
    metadata: record.metadata,
    inferredValues,
    metadataLocked: record.metadataLock.isLocked,
    metadataSource: getMetadataSource(record.metadata),
    sourceId,
    updatedAt: record.updatedAt,
  };
}

/** Returns the item of the same series with the next higher index. */
export async function getNextInSeries(
  db: QueryBuilder,
  { seriesKey, seriesIndex }: Pick<ItemSummary, 'seriesKey' | 'seriesIndex'>,
): Promise<ItemSummary | null> {
  if (seriesKey === null || seriesIndex === null) return null;
  const row = await selectItemSummaries(db)
    .where('seriesKey', '=', seriesKey)
    .where('seriesIndex', '>', seriesIndex)
    .orderBy('seriesIndex')
    .orderBy('titleSortKey')
    .limit(1)
    .executeTakeFirst();
  return row ? parseItemSummary(row) : null;
}

/** Returns tombstones too. */
export async function listItemStates(
  db: QueryBuilder,
  { itemIds }: { itemIds: readonly string[] },
): Promise<ItemState[]> {
  if (itemIds.length === 0) return [];
  const rows = await db
    .selectFrom('items')
    .select(['record', 'inferredValues', 'deleted'])
    .where('id', 'in', createValueList(itemIds))
    .execute();
  return rows.map(parseItemState);
}
