import { sql } from 'kysely';
import type { WriteContext } from '../database.types';
import { RECORD_TABLES } from '../queries/sync-record.queries';
import { getSyncLink } from '../queries/sync.queries';
import type { SyncLink } from '../schema/sync.schema';

/** Restarts sync with an account: everything is pulled, and the whole library is pushed. */
export async function linkLibrary(
  context: WriteContext,
  { userId, email }: Pick<SyncLink, 'userId' | 'email'>,
): Promise<SyncLink> {
  const { db } = context;
  // A deletion made without this account must not remove anything from it.
  if ((await getSyncLink(db))?.userId !== userId) await db.deleteFrom('syncOutbox').execute();
  for (const [entity, { name, keyExpression, liveCondition }] of Object.entries(RECORD_TABLES)) {
    await sql`REPLACE INTO syncOutbox (entity, key)
      SELECT ${entity}, ${sql.raw(keyExpression)} FROM ${sql.table(name)}
      WHERE ${sql.raw(liveCondition)}`.execute(db);
  }
  const link = { userId, email, cursor: 0, lastSyncAt: null };
  await db.deleteFrom('remoteBlobs').execute();
  await db.deleteFrom('syncLink').execute();
  await db.insertInto('syncLink').values(link).execute();
  return link;
}

/**
 * Restarts sync if the library is linked to `account`. A cursor is trusted for one session only,
 * because a server that was restored from a backup assigns the same sequence numbers again.
 */
export async function relinkLibrary(
  context: WriteContext,
  account: Pick<SyncLink, 'userId' | 'email'>,
): Promise<void> {
  if ((await getSyncLink(context.db))?.userId === account.userId)
    await linkLibrary(context, account);
}

export async function updateSyncLink(
  { db }: WriteContext,
  changes: Partial<SyncLink>,
): Promise<void> {
  await db.updateTable('syncLink').set(changes).execute();
}
