import type { ItemRecord } from '@endleaf/contracts/item';
import { sql } from 'kysely';
import { getCoverPath } from '../../domain/storage-paths';
import type { QueryBuilder } from '../database.types';
import { listItemStates } from './item.queries';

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
