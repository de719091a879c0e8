import type { SyncEntity } from '@endleaf/contracts/sync-entity';
import { sql } from 'kysely';
import { createValueList } from '../bulk-statements';
import type { WriteContext } from '../database.types';

/** Queues records for the next push, in the transaction that changed them. */
export async function markForSync(
  context: WriteContext,
  { entity, keys }: { entity: SyncEntity; keys: readonly string[] },
): Promise<void> {
  if (keys.length === 0) return;
  await sql`REPLACE INTO syncOutbox (entity, key)
    SELECT ${entity}, value FROM json_each(${JSON.stringify(keys)})`.execute(context.db);
  context.reportChange('sync');
}

/** A record that changed again meanwhile has a new sequence number, and so stays queued. */
export async function removeOutboxEntries(
  { db }: WriteContext,
  sequences: readonly number[],
): Promise<void> {
  if (sequences.length === 0) return;
  await sql`DELETE FROM syncOutbox WHERE sequence IN ${createValueList(sequences)}`.execute(db);
}
