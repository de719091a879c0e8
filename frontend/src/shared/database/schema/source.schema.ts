import type { Source } from '../../domain/sources/source';

export interface SourceTables {
  sources: Source;
}

export const SOURCE_SCHEMA_V1: readonly string[] = [
  `CREATE TABLE sources (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    name TEXT NOT NULL,
    baseUrl TEXT NOT NULL,
    rootUrl TEXT,
    username TEXT,
    credentialRef TEXT NOT NULL,
    lastCheckedAt INTEGER,
    status TEXT NOT NULL,
    failure TEXT
  )`,
];
