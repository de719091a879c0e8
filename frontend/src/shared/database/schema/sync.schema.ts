import type { SyncEntity } from '@endleaf/contracts/sync-entity';
import type { Generated } from 'kysely';

export interface SyncTables {
  /** Records with local changes. Each change assigns a new `sequence`. */
  syncOutbox: { sequence: Generated<number>; entity: SyncEntity; key: string };
}

export const SYNC_SCHEMA_V1: readonly string[] = [
  `CREATE TABLE syncOutbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    entity TEXT NOT NULL,
    key TEXT NOT NULL,
    UNIQUE (entity, key)
  )`,
];
