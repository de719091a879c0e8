import type { Facet } from '@endleaf/contracts/collection';
import type { ItemFormat } from '@endleaf/contracts/item';
import type { ItemKind } from '@endleaf/contracts/metadata';
import type { Generated } from 'kysely';
import type { SyncState } from '../../domain/item';
import type { SqlBoolean } from '../column-types';

export interface ItemTables {
  /** `record` and `inferredValues` are the state. The sortable columns are projections of them. */
  items: {
    rowId: Generated<number>;
    id: string;
    deleted: SqlBoolean;
    kind: ItemKind;
    format: ItemFormat;
    title: string;
    titleSortKey: string;
    /** JSON `string[]`. */
    authors: string;
    authorSortKey: string;
    series: string | null;
    seriesKey: string | null;
    seriesSortKey: string;
    seriesIndex: number | null;
    coverUri: string | null;
    fileHash: string;
    sizeBytes: number;
    addedAt: number;
    lastOpenedAt: number | null;
    syncState: Generated<SyncState>;
    sourceId: string | null;
    /** JSON `Partial<MetadataValues>`. */
    inferredValues: string;
    /** JSON `ItemRecord`. */
    record: string;
  };
  /** One row per author, series, genre and tag of each item that is not deleted. */
  itemFacets: {
    itemId: string;
    facet: Facet;
    key: string;
    label: string;
    foldedLabel: string;
    sortKey: string;
  };
  itemOrigins: { originKey: string; itemId: string };
  /** FTS5 index. `rowid` equals `items.rowId`. */
  itemSearch: { rowid: number; text: string };
  /** Deleted items whose files, cache and password are still to be removed. */
  itemCleanups: { itemId: string };
}

export const ITEM_SCHEMA_V1: readonly string[] = [
  `CREATE TABLE items (
    rowId INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    deleted INTEGER NOT NULL,
    kind TEXT NOT NULL,
    format TEXT NOT NULL,
    title TEXT NOT NULL,
    titleSortKey TEXT NOT NULL,
    authors TEXT NOT NULL,
    authorSortKey TEXT NOT NULL,
    series TEXT,
    seriesKey TEXT,
    seriesSortKey TEXT NOT NULL,
    seriesIndex REAL,
    coverUri TEXT,
    fileHash TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    addedAt INTEGER NOT NULL,
    lastOpenedAt INTEGER,
    syncState TEXT NOT NULL DEFAULT 'local',
    sourceId TEXT,
    inferredValues TEXT NOT NULL,
    record TEXT NOT NULL
  )`,
  'CREATE INDEX itemsByKind ON items (deleted, kind)',
  // The trailing columns make each index cover the library's filters, because table rows are large.
  'CREATE INDEX itemsByTitle ON items (deleted, titleSortKey, id, kind)',
  'CREATE INDEX itemsByAddedAt ON items (deleted, addedAt, id, kind)',
  `CREATE INDEX itemsByActivity
    ON items (deleted, coalesce(lastOpenedAt, addedAt), id, kind, lastOpenedAt, addedAt)`,
  `CREATE INDEX itemsByAuthor ON items (
    deleted, authorSortKey, seriesSortKey, seriesIndex, titleSortKey,
    id, kind, seriesKey, lastOpenedAt, addedAt
  )`,
  `CREATE INDEX itemsBySeries
    ON items (seriesKey, seriesIndex, titleSortKey, id, series, seriesSortKey, lastOpenedAt, addedAt)
    WHERE seriesKey IS NOT NULL`,
  'CREATE INDEX itemsByCover ON items (coverUri) WHERE coverUri IS NOT NULL',
  `CREATE TABLE itemFacets (
    itemId TEXT NOT NULL,
    facet TEXT NOT NULL,
    key TEXT NOT NULL,
    label TEXT NOT NULL,
    foldedLabel TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    PRIMARY KEY (itemId, facet, key)
  ) WITHOUT ROWID`,
  'CREATE INDEX itemFacetsByKey ON itemFacets (facet, key, label, foldedLabel, sortKey)',
  `CREATE TABLE itemOrigins (
    originKey TEXT NOT NULL,
    itemId TEXT NOT NULL,
    PRIMARY KEY (originKey, itemId)
  ) WITHOUT ROWID`,
  // createSearchText has already folded and split the text, so the tokenizer only splits at spaces.
  "CREATE VIRTUAL TABLE itemSearch USING fts5(text, tokenize = 'ascii', prefix = '1')",
  'CREATE TABLE itemCleanups (itemId TEXT PRIMARY KEY) WITHOUT ROWID',
];
