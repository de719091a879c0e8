export type ImportTables = object;

export const IMPORT_SCHEMA_V1: readonly string[] = [];
