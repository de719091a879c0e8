import type { Facet } from '@endleaf/contracts/collection';
import type { MetadataValues } from '@endleaf/contracts/metadata';
import { createFacetKey, createSeriesKey } from '../../domain/metadata/facet-keys';
import { resolveMetadataValues } from '../../domain/metadata/metadata-patch';
import { getCoverPath } from '../../domain/storage-paths';
import { createSearchText } from '../../domain/text/search-text';
import { createAuthorSortKey, createTitleSortKey } from '../../domain/text/sort-keys';
import { encodeBoolean } from '../column-types';
import type { Tables, WriteContext } from '../database.types';
import type { ItemState } from '../queries/item.queries';

function listFacetRows(itemId: string, values: MetadataValues): Tables['itemFacets'][] {
  const labelsByFacet: [Facet, string[]][] = [
    ['author', values.authors],
    ['series', values.series === null ? [] : [values.series]],
    ['genre', values.genres],
    ['tag', values.tags],
  ];
  return labelsByFacet.flatMap(([facet, labels]) =>
    labels.map((label) => ({ itemId, facet, label, key: createFacetKey({ facet, label }) })),
  );
}

/**
 * Writes an item's state and everything derived from it: sortable columns, facets and the search
 * index. It does not mark the item for sync, so it also stores records pulled from the server.
 */
export async function storeItemState(
  context: WriteContext,
  { record, inferredValues, deleted }: ItemState,
): Promise<void> {
  const { db } = context;
  const itemId = record.id;
  const values = resolveMetadataValues(record.metadata, inferredValues);
  const columns = {
    deleted: encodeBoolean(deleted),
    kind: values.kind,
    format: record.format,
    title: values.title,
    titleSortKey: createTitleSortKey(values.title),
    authors: JSON.stringify(values.authors),
    authorSortKey: createAuthorSortKey(values.authors),
    series: values.series,
    seriesKey: deleted ? null : createSeriesKey(values),
    seriesIndex: values.seriesIndex,
    coverUri: deleted || values.coverHash === null ? null : getCoverPath(values.coverHash),
    addedAt: record.addedAt,
    lastOpenedAt: record.lastOpenedAt,
    inferredValues: JSON.stringify(inferredValues),
    record: JSON.stringify(record),
  };
  const { rowId } = await db
    .insertInto('items')
    .values({ id: itemId, fileHash: record.fileHash, sizeBytes: record.sizeBytes, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .returning('rowId')
    .executeTakeFirstOrThrow();
  context.reportChange('items');

  await db.deleteFrom('itemFacets').where('itemId', '=', itemId).execute();
  if (record.originKeys.length > 0) {
    await db
      .replaceInto('itemOrigins')
      .values(record.originKeys.map((originKey) => ({ originKey, itemId })))
      .execute();
  }
  if (deleted) {
    await db.deleteFrom('itemSearch').where('rowid', '=', rowId).execute();
    await db.replaceInto('itemCleanups').values({ itemId }).execute();
    return;
  }
  const facetRows = listFacetRows(itemId, values);
  if (facetRows.length > 0) await db.replaceInto('itemFacets').values(facetRows).execute();
  const text = createSearchText(
    [values.title, ...values.authors, values.series ?? '', ...values.tags].join(' '),
  );
  await db.replaceInto('itemSearch').values({ rowid: rowId, text }).execute();
}
