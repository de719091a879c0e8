import { type SelectQueryBuilder, sql } from 'kysely';
import type { BlobRemovalRepository, RecordRepository, RecordRow } from '../../data-store';
import { type Database, matchAny, type Tables } from './tables';

function selectRecords(
  db: Database,
  accountId: string,
): SelectQueryBuilder<Tables, 'records', RecordRow> {
  return db
    .selectFrom('records')
    .select(['id', 'sequence', 'sizeBytes', 'reference', 'json'])
    .where('accountId', '=', accountId);
}

export function createRecordRepository(db: Database): RecordRepository {
  return {
    getRecords: async ({ accountId, ids }) =>
      ids.length === 0
        ? []
        : selectRecords(db, accountId).where('id', '=', matchAny(ids)).execute(),
    listReferrers: async ({ accountId, references }) =>
      references.length === 0
        ? []
        : selectRecords(db, accountId).where('reference', '=', matchAny(references)).execute(),
    listChanges: ({ accountId, cursor, limit }) =>
      selectRecords(db, accountId)
        .where('sequence', '>', cursor)
        .orderBy('sequence')
        .limit(limit)
        .execute(),
    async saveRecords({ account, changes, rows }) {
      const getColumn = (name: keyof RecordRow): unknown[] => rows.map((row) => row[name]);
      const { numAffectedRows } = await sql`
        WITH account AS (
          UPDATE accounts SET sequence = ${changes.sequence}, used_bytes = ${changes.usedBytes},
            last_sync_at = ${changes.lastSyncAt}
          WHERE id = ${account.id} AND sequence = ${account.sequence}
          RETURNING id)
        INSERT INTO records (account_id, id, sequence, size_bytes, reference, json)
        SELECT * FROM account, unnest(
          ${getColumn('id')}::text[], ${getColumn('sequence')}::bigint[],
          ${getColumn('sizeBytes')}::bigint[], ${getColumn('reference')}::text[],
          ${getColumn('json')}::text[])
        ON CONFLICT (account_id, id) DO UPDATE SET
          sequence = excluded.sequence, size_bytes = excluded.size_bytes,
          reference = excluded.reference, json = excluded.json`.execute(db);
      return Boolean(numAffectedRows);
    },
  };
}

export function createBlobRemovalRepository(db: Database): BlobRemovalRepository {
  return {
    async scheduleRemovals({ storageKeys, dueAt }) {
      if (storageKeys.length === 0) return;
      await db
        .insertInto('blobRemovals')
        .values(storageKeys.map((storageKey) => ({ storageKey, dueAt })))
        .execute();
    },
    async cancelRemoval({ storageKey }) {
      await db.deleteFrom('blobRemovals').where('storageKey', '=', storageKey).execute();
    },
    async listDueRemovals({ now }) {
      const rows = await db
        .selectFrom('blobRemovals')
        .select('storageKey')
        .where('dueAt', '<=', now)
        .execute();
      return rows.map((row) => row.storageKey);
    },
  };
}
