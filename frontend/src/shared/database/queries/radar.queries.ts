import { sql } from 'kysely';
import type { ItemSummary } from '../../domain/item';
import {
  PARTLY_READ_PERCENT_RANGE,
  RADAR_IDLE_DURATION_MS,
  RADAR_ITEM_LIMIT,
} from '../../domain/radar';
import type { QueryBuilder } from '../database.types';
import {
  parseItemSummary,
  PERCENT_EXPRESSION,
  READ_STATUS_EXPRESSION,
  selectItemSummaries,
} from './item.queries';

const LAST_ACTIVITY = sql<number>`coalesce(lastOpenedAt, addedAt)`;
const RANK = sql<number>`CASE
  WHEN ${PERCENT_EXPRESSION} BETWEEN ${PARTLY_READ_PERCENT_RANGE.min} AND ${PARTLY_READ_PERCENT_RANGE.max} THEN 0
  WHEN lastOpenedAt IS NULL AND ${READ_STATUS_EXPRESSION} = 'unread' THEN 1
  ELSE 2 END`;

/** Returns idle items: partly read, then never opened, then the rest, each group oldest first. */
export async function listRadarItems(
  db: QueryBuilder,
  { now }: { now: number },
): Promise<ItemSummary[]> {
  const hiddenItemIds = db
    .selectFrom('radarStates')
    .select('itemId')
    .where((eb) => eb('dismissed', '=', 1).or('snoozedUntil', '>', now));
  const rows = await selectItemSummaries(db)
    .where(LAST_ACTIVITY, '<=', now - RADAR_IDLE_DURATION_MS)
    .where('items.id', 'not in', hiddenItemIds)
    .orderBy(RANK)
    .orderBy(LAST_ACTIVITY)
    .limit(RADAR_ITEM_LIMIT)
    .execute();
  return rows.map(parseItemSummary);
}
