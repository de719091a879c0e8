import type { LookupRequest } from '@endleaf/contracts/api/lookup';
import { sql } from 'kysely';
import type { MetadataPatch } from '../../domain/metadata/metadata-patch';
import { createValueList } from '../bulk-statements';
import type { WriteContext } from '../database.types';
import { patchItemMetadata } from './item.repository';
import { queueForOrganizing } from './organizer-queue.repository';

/** Queues each request that differs from the item's last one. A null request removes it. */
export async function updateLookups(
  context: WriteContext,
  entries: readonly { itemId: string; request: LookupRequest | null }[],
): Promise<void> {
  const cancelledIds = entries.filter(({ request }) => !request).map(({ itemId }) => itemId);
  if (cancelledIds.length > 0) {
    await context.db
      .deleteFrom('lookups')
      .where('itemId', 'in', createValueList(cancelledIds))
      .execute();
  }
  const rows = entries.flatMap(({ itemId, request }) =>
    request ? [[itemId, JSON.stringify(request)]] : [],
  );
  if (rows.length > 0) {
    await sql`INSERT INTO lookups (itemId, query, state, attemptCount)
      SELECT value ->> 0, value ->> 1, 'queued', 0 FROM json_each(${JSON.stringify(rows)}) WHERE true
      ON CONFLICT DO UPDATE SET query = excluded.query, state = 'queued', attemptCount = 0
      WHERE query <> excluded.query`.execute(context.db);
  }
  if (entries.length > 0) context.reportChange('lookups');
}

/** Discards the result of an item's last lookup, so that the organiser queues a new one. */
export async function resetLookup(
  context: WriteContext,
  { itemId }: { itemId: string },
): Promise<void> {
  await context.db.deleteFrom('lookups').where('itemId', '=', itemId).execute();
  await queueForOrganizing(context, { itemIds: [itemId], needsLookup: true });
  context.reportChange('items', 'lookups');
}

/** Applies a response, unless the item changed after `query` was sent. A null `patch` is no match. */
export async function completeLookup(
  context: WriteContext,
  { itemId, query, patch }: { itemId: string; query: string; patch: MetadataPatch | null },
): Promise<void> {
  const { db } = context;
  const completed = await db
    .updateTable('lookups')
    .set({ state: patch ? 'matched' : 'unmatched' })
    .where('itemId', '=', itemId)
    .where('query', '=', query)
    .where('itemId', 'not in', db.selectFrom('organizerQueue').select('itemId'))
    .returning('itemId')
    .executeTakeFirst();
  if (completed && patch) await patchItemMetadata(context, { itemId, patches: [patch] });
  context.reportChange('lookups');
}

/** Moves a lookup behind those with fewer attempts, so that it cannot block the queue. */
export async function recordLookupFailure(
  context: WriteContext,
  { itemId }: { itemId: string },
): Promise<void> {
  await context.db
    .updateTable('lookups')
    .set({ attemptCount: sql<number>`attemptCount + 1` })
    .where('itemId', '=', itemId)
    .execute();
}
