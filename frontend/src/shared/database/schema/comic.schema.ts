import type { SqlBoolean } from '../column-types';

/** Both tables hold results derived from the file. They never sync. */
export interface ComicTables {
  /** `content` is a JSON `ComicIndex`. */
  comicIndexes: { itemId: string; content: string };
  /** `regions` is a JSON `Panel[]` in reading order. */
  comicPanels: { itemId: string; isRightToLeft: SqlBoolean; pageIndex: number; regions: string };
}

export const COMIC_SCHEMA_V1: readonly string[] = [
  'CREATE TABLE comicIndexes (itemId TEXT PRIMARY KEY, content TEXT NOT NULL)',
  `CREATE TABLE comicPanels (
    itemId TEXT NOT NULL,
    isRightToLeft INTEGER NOT NULL,
    pageIndex INTEGER NOT NULL,
    regions TEXT NOT NULL,
    PRIMARY KEY (itemId, isRightToLeft, pageIndex)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER deleteComicData AFTER UPDATE OF deleted ON items WHEN new.deleted = 1 BEGIN
    DELETE FROM comicIndexes WHERE itemId = new.id;
    DELETE FROM comicPanels WHERE itemId = new.id;
  END`,
];
