import { sql } from 'kysely';
import type { MetadataPatch } from '../../domain/metadata/metadata-patch';
import { encodeBoolean } from '../column-types';
import type { WriteContext } from '../database.types';
import { createValueList } from './bulk-statements';

/** Queues items for the organiser, in the transaction that changed them. */
export async function queueForOrganizing(
  context: WriteContext,
  { itemIds, needsLookup }: { itemIds: readonly string[]; needsLookup: boolean },
): Promise<void> {
  await sql`INSERT INTO organizerQueue (itemId, needsLookup)
    SELECT value, ${encodeBoolean(needsLookup)} FROM ${createValueList(itemIds)} WHERE true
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
