export type ComicTables = object;

export const COMIC_SCHEMA_V1: readonly string[] = [];
