import { sql } from 'kysely';
import type { MetadataPatch } from '../../domain/metadata/metadata-patch';
import { createValueList } from '../bulk-statements';
import { encodeBoolean } from '../column-types';
import type { Tables, WriteContext } from '../database.types';

/** Queues items for the organiser, in the transaction that changed them. */
export async function queueForOrganizing(
  context: WriteContext,
  { itemIds, needsLookup }: { itemIds: readonly string[]; needsLookup: boolean },
): Promise<void> {
  await sql`INSERT INTO organizerQueue (itemId, needsLookup)
    SELECT value, ${encodeBoolean(needsLookup)} FROM json_each(${JSON.stringify(itemIds)}) WHERE true
    ON CONFLICT DO UPDATE SET needsLookup = needsLookup OR excluded.needsLookup`.execute(
    context.db,
  );
}

/** Records what is left to do for items once automatic organisation is turned on. */
export async function deferOrganizing(
  context: WriteContext,
  { itemIds, patches = [] }: { itemIds: readonly string[]; patches?: readonly MetadataPatch[] },
): Promise<void> {
  await sql`INSERT INTO deferredItems (itemId, patches)
    SELECT value, ${JSON.stringify(patches)} FROM ${createValueList(itemIds)} WHERE true
    ON CONFLICT DO UPDATE SET patches = excluded.patches WHERE excluded.patches <> '[]'`.execute(
    context.db,
  );
}

/** Removes the newest entries from the queue, so that an edit does not wait for a large sync. */
export function takeQueuedItems(
  { db }: WriteContext,
  { limit }: { limit: number },
): Promise<Tables['organizerQueue'][]> {
  const newestIds = db
    .selectFrom('organizerQueue')
    .select('itemId')
    .orderBy(sql`rowid`, 'desc')
    .limit(limit);
  return db.deleteFrom('organizerQueue').where('itemId', 'in', newestIds).returningAll().execute();
}

export async function takeDeferredItems(
  { db }: WriteContext,
  { limit }: { limit: number },
): Promise<{ itemId: string; patches: MetadataPatch[] }[]> {
  const itemIds = db.selectFrom('deferredItems').select('itemId').limit(limit);
  const rows = await db
    .deleteFrom('deferredItems')
    .where('itemId', 'in', itemIds)
    .returningAll()
    .execute();
  return rows.map(({ itemId, patches }) => ({
    itemId,
    patches: JSON.parse(patches) as MetadataPatch[],
  }));
}
