import type { SyncEntity } from '@endleaf/contracts/sync-entity';
import type { Generated } from 'kysely';

/** The account that this library last synced with. It outlasts a sign-out. */
export interface SyncLink {
  userId: string;
  email: string;
  cursor: number;
  lastSyncAt: number | null;
}

export interface SyncTables {
  /** Records with local changes. Each change assigns a new `sequence`. */
  syncOutbox: { sequence: Generated<number>; entity: SyncEntity; key: string };
  /** At most one row. */
  syncLink: SyncLink;
  /** The files and covers that the server has. */
  remoteBlobs: { hash: string };
  /** Covers from other devices that are not downloaded yet. */
  pendingCovers: { itemId: string; coverHash: string };
  /** Covers whose files are removed unless another item shows them. */
  replacedCovers: { coverHash: string };
}

/**
 * Whenever an item's record is stored, keeps `coverUri` null while that cover is pending, so that no
 * view loads a missing file. A record with another cover, or with none, ends the wait.
 */
function createPendingCoverTrigger(name: string, event: string): string {
  const isPending = 'EXISTS (SELECT 1 FROM pendingCovers WHERE itemId = new.id)';
  return `CREATE TRIGGER ${name} AFTER ${event} ON items WHEN ${isPending} BEGIN
    DELETE FROM pendingCovers
      WHERE itemId = new.id AND instr(coalesce(new.coverUri, ''), coverHash) = 0;
    UPDATE items SET coverUri = NULL WHERE rowId = new.rowId AND ${isPending};
  END`;
}

export const SYNC_SCHEMA_V1: readonly string[] = [
  `CREATE TABLE syncOutbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    entity TEXT NOT NULL,
    key TEXT NOT NULL,
    UNIQUE (entity, key)
  )`,
  `CREATE TABLE syncLink (
    userId TEXT PRIMARY KEY,
    email TEXT NOT NULL,
    cursor INTEGER NOT NULL,
    lastSyncAt INTEGER
  )`,
  'CREATE TABLE remoteBlobs (hash TEXT PRIMARY KEY) WITHOUT ROWID',
  'CREATE TABLE pendingCovers (itemId TEXT PRIMARY KEY, coverHash TEXT NOT NULL) WITHOUT ROWID',
  'CREATE TABLE replacedCovers (coverHash TEXT PRIMARY KEY) WITHOUT ROWID',
  createPendingCoverTrigger('hidePendingCoverOnInsert', 'INSERT'),
  createPendingCoverTrigger('hidePendingCoverOnUpdate', 'UPDATE OF record'),
];
