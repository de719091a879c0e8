import type { SqlBoolean } from '../column-types';

/** These tables hold results derived from the file. They never sync. */
export interface ComicTables {
  /** `content` is a JSON `ComicIndex`. */
  comicIndexes: { itemId: string; content: string };
  /** Spreads pair up from the last wide page, which may be far behind the reading position. */
  comicPageSizes: { itemId: string; pageIndex: number; width: number; height: number };
  /** `regions` is a JSON `Panel[]` in reading order. */
  comicPanels: {
    itemId: string;
    isRightToLeft: SqlBoolean;
    pageIndex: number;
    detectorVersion: number;
    regions: string;
  };
}

export const COMIC_SCHEMA_V1: readonly string[] = [
  'CREATE TABLE comicIndexes (itemId TEXT PRIMARY KEY, content TEXT NOT NULL)',
  `CREATE TABLE comicPageSizes (
    itemId TEXT NOT NULL,
    pageIndex INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    PRIMARY KEY (itemId, pageIndex)
  ) WITHOUT ROWID`,
  `CREATE TABLE comicPanels (
    itemId TEXT NOT NULL,
    isRightToLeft INTEGER NOT NULL,
    pageIndex INTEGER NOT NULL,
    detectorVersion INTEGER NOT NULL,
    regions TEXT NOT NULL,
    PRIMARY KEY (itemId, isRightToLeft, pageIndex)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER deleteComicData AFTER UPDATE OF deleted ON items WHEN new.deleted = 1 BEGIN
    DELETE FROM comicIndexes WHERE itemId = new.id;
    DELETE FROM comicPageSizes WHERE itemId = new.id;
    DELETE FROM comicPanels WHERE itemId = new.id;
  END`,
];
