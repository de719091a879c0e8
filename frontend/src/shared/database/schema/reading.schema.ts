import type {
  Annotation,
  Bookmark,
  ReadingPosition,
  ReadStatusRecord,
} from '@endleaf/contracts/reading';
import type { Generated } from 'kysely';
import type { StoredRow } from '../column-types';

export interface ReadingTables {
  readingPositions: ReadingPosition;
  readStatuses: ReadStatusRecord;
  annotations: StoredRow<Annotation> & { rowId: Generated<number> };
  /** FTS5 index. `rowid` equals `annotations.rowId`. */
  annotationSearch: { rowid: number; noteText: string; quote: string };
  bookmarks: StoredRow<Bookmark>;
}

const ANCHORED_RECORD_COLUMNS = `
    itemId TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    percent REAL NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    locator TEXT NOT NULL,
    sectionLabel TEXT NOT NULL,
    quote TEXT NOT NULL`;

export const READING_SCHEMA_V1: readonly string[] = [
  `CREATE TABLE readingPositions (
    itemId TEXT PRIMARY KEY,
    locator TEXT NOT NULL,
    percent REAL NOT NULL,
    updatedAt INTEGER NOT NULL,
    deviceId TEXT NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE readStatuses (
    itemId TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE annotations (
    rowId INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    colour TEXT NOT NULL,${ANCHORED_RECORD_COLUMNS},
    colourUpdatedAt INTEGER NOT NULL DEFAULT 0,
    noteUpdatedAt INTEGER NOT NULL DEFAULT 0,
    noteText TEXT
  )`,
  'CREATE INDEX annotationsByItem ON annotations (itemId, deleted, percent)',
  "CREATE VIRTUAL TABLE annotationSearch USING fts5(noteText, quote, tokenize = 'ascii')",
  `CREATE TABLE bookmarks (id TEXT PRIMARY KEY,${ANCHORED_RECORD_COLUMNS})`,
  'CREATE INDEX bookmarksByItem ON bookmarks (itemId, deleted, percent)',
];
