import { sql } from 'kysely';
import type { QueryBuilder, Tables } from '../database.types';
import type { LookupState } from '../schema/organizer.schema';

/** Returns the newest lookup among those with the fewest failed attempts. */
export function getNextLookup(db: QueryBuilder): Promise<Tables['lookups'] | undefined> {
  return db
    .selectFrom('lookups')
    .selectAll()
    .where('state', '=', 'queued')
    .where('itemId', 'not in', db.selectFrom('organizerQueue').select('itemId'))
    .orderBy('attemptCount')
    .orderBy(sql`rowid`, 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function getLookupState(
  db: QueryBuilder,
  { itemId }: { itemId: string },
): Promise<LookupState | null> {
  const row = await db
    .selectFrom('lookups')
    .select('state')
    .where('itemId', '=', itemId)
    .executeTakeFirst();
  return row?.state ?? null;
}
