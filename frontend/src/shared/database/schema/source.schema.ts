export type SourceTables = object;

export const SOURCE_SCHEMA_V1: readonly string[] = [];
