import type { Facet } from '@endleaf/contracts/collection';
import type { MetadataValues } from '@endleaf/contracts/metadata';
import { CompiledQuery, type Insertable } from 'kysely';
import { createFacetKey, createSeriesKey } from '../../domain/metadata/facet-keys';
import { resolveMetadataValues } from '../../domain/metadata/metadata-patch';
import { getCoverPath } from '../../domain/storage-paths';
import { createSearchText } from '../../domain/text/search-text';
import { createFacetTextColumns, createSortColumns } from '../../domain/text/sort-keys';
import { createValueList, replaceRows } from '../bulk-statements';
import { encodeBoolean } from '../column-types';
import type { Tables, WriteContext } from '../database.types';
import type { ItemState } from '../queries/item.queries';
import { queueForOrganizing } from './organizer-queue.repository';

function createItemRow({
  record,
  inferredValues,
  deleted,
}: ItemState): Insertable<Tables['items']> {
  const values = resolveMetadataValues(record.metadata, inferredValues);
  return {
    id: record.id,
    fileHash: record.fileHash,
    sizeBytes: record.sizeBytes,
    deleted: encodeBoolean(deleted),
    kind: values.kind,
    format: record.format,
    title: values.title,
    authors: JSON.stringify(values.authors),
    ...createSortColumns(values),
    series: values.series,
    seriesKey: deleted ? null : createSeriesKey(values),
    seriesIndex: values.seriesIndex,
    coverUri: deleted || values.coverHash === null ? null : getCoverPath(values.coverHash),
    addedAt: record.addedAt,
    lastOpenedAt: record.lastOpenedAt,
    inferredValues: JSON.stringify(inferredValues),
    record: JSON.stringify(record),
  };
}

function listFacetRows(itemId: string, values: MetadataValues): Insertable<Tables['itemFacets']>[] {
  const labelsByFacet: [Facet, string[]][] = [
    ['author', values.authors],
    ['series', values.series === null ? [] : [values.series]],
    ['genre', values.genres],
    ['tag', values.tags],
  ];
  return labelsByFacet.flatMap(([facet, labels]) =>
    labels.map((label) => ({
      itemId,
      facet,
      label,
      key: createFacetKey({ facet, label }),
      ...createFacetTextColumns({ facet, label }),
    })),
  );
}

/**
 * Writes only the `items` rows, which suffices when no displayed value changed. Returns `rowId` by
 * item id. The SQL is raw because building it with Kysely takes longer than running it.
 */
export async function storeItemRows(
  context: WriteContext,
  states: readonly ItemState[],
): Promise<Map<string, number>> {
  const itemRows = states.map(createItemRow);
  const columns = Object.keys(itemRows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join()})`;
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  const { rows } = await context.db.executeQuery<{ id: string; storedRowId: number }>(
    CompiledQuery.raw(
      `INSERT INTO items (${columns.join()}) VALUES ${itemRows.map(() => placeholders).join()}
      ON CONFLICT (id) DO UPDATE SET ${assignments.join()} RETURNING id, rowId AS storedRowId`,
      itemRows.flatMap((row) => Object.values(row)),
    ),
  );
  context.reportChange('items');
  return new Map(rows.map(({ id, storedRowId }) => [id, storedRowId]));
}

/** Writes up to 1,000 states and everything derived from them: columns, facets and search text. */
export async function storeItemProjections(
  context: WriteContext,
  states: readonly ItemState[],
  { areNew = false }: { areNew?: boolean } = {},
): Promise<void> {
  if (states.length === 0) return;
  const { db } = context;
  const rowIds = await storeItemRows(context, states);
  const facetRows: Insertable<Tables['itemFacets']>[] = [];
  const searchRows: Tables['itemSearch'][] = [];
  const originRows: Tables['itemOrigins'][] = [];
  const cleanupRows: Tables['itemCleanups'][] = [];
  const deletedRowIds: number[] = [];
  for (const { record, inferredValues, deleted } of states) {
    const itemId = record.id;
    const rowid = rowIds.get(itemId) as number;
    originRows.push(...record.originKeys.map((originKey) => ({ originKey, itemId })));
    if (deleted) {
      cleanupRows.push({ itemId });
      deletedRowIds.push(rowid);
      continue;
    }
    const values = resolveMetadataValues(record.metadata, inferredValues);
    const terms = [values.title, ...values.authors, values.series ?? '', ...values.tags];
    facetRows.push(...listFacetRows(itemId, values));
    searchRows.push({ rowid, text: createSearchText(terms.join(' ')) });
  }

  if (!areNew) {
    await db
      .deleteFrom('itemFacets')
      .where('itemId', 'in', createValueList(rowIds.keys()))
      .execute();
  }
  if (deletedRowIds.length > 0) {
    await db.deleteFrom('itemSearch').where('rowid', 'in', deletedRowIds).execute();
  }
  await replaceRows(db, 'itemFacets', facetRows);
  await replaceRows(db, 'itemOrigins', originRows);
  await replaceRows(db, 'itemCleanups', cleanupRows);
  await replaceRows(db, 'itemSearch', searchRows);
}

/**
 * Stores up to 1,000 records pulled from the server and queues them for the organiser. It marks
 * nothing for sync, and queues no lookup: the device that imported an item looks it up.
 */
export async function storeItemStates(
  context: WriteContext,
  states: readonly ItemState[],
): Promise<void> {
  await storeItemProjections(context, states);
  const itemIds = states.map(({ record }) => record.id);
  await queueForOrganizing(context, { itemIds, needsLookup: false });
}
