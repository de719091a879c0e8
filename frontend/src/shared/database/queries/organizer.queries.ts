import type { ItemRecord } from '@endleaf/contracts/item';
import { sql } from 'kysely';
import { getCoverPath } from '../../domain/storage-paths';
import type { QueryBuilder, Tables } from '../database.types';
import { createValueList } from '../repositories/bulk-statements';
import type { LookupState } from '../schema/organizer.schema';
import { type ItemState, parseItemState } from './item.queries';

/** Returns tombstones too. */
export async function listItemStates(
  db: QueryBuilder,
  { itemIds }: { itemIds: readonly string[] },
): Promise<ItemState[]> {
  if (itemIds.length === 0) return [];
  const rows = await db
    .selectFrom('items')
    .select(['record', 'inferredValues', 'deleted'])
    .where('id', 'in', createValueList(itemIds))
    .execute();
  return rows.map(parseItemState);
}

export async function hasOrganizerWork(
  db: QueryBuilder,
  { isOrganizingEnabled }: { isOrganizingEnabled: boolean },
): Promise<boolean> {
  const { rows } = await sql`SELECT 1 FROM organizerQueue
    UNION ALL SELECT 1 FROM deferredItems WHERE ${Number(isOrganizingEnabled)} LIMIT 1`.execute(db);
  return rows.length > 0;
}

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

/** Returns items that were deleted and whose files may still exist. */
export async function listCleanupRecords(
  db: QueryBuilder,
  { limit }: { limit: number },
): Promise<ItemRecord[]> {
  const rows = await db.selectFrom('itemCleanups').select('itemId').limit(limit).execute();
  const states = await listItemStates(db, { itemIds: rows.map(({ itemId }) => itemId) });
  return states.map(({ record }) => record);
}

/** Whether an item has the cover, or a running import is about to give it to one. */
export async function isCoverInUse(
  db: QueryBuilder,
  { coverHash }: { coverHash: string },
): Promise<boolean> {
  const { rows } = await sql`SELECT 1 FROM items WHERE coverUri = ${getCoverPath(coverHash)}
    UNION ALL SELECT 1 FROM importJobs WHERE groupName = 'pending' AND instr(targets, ${coverHash})
    LIMIT 1`.execute(db);
  return rows.length > 0;
}
