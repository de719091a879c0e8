import { sql } from 'kysely';
import type { ItemSummary } from '../../domain/item';
import {
  PARTLY_READ_PERCENT_RANGE,
  RADAR_IDLE_DURATION_MS,
  RADAR_ITEM_LIMIT,
} from '../../domain/radar';
import type { QueryBuilder } from '../database.types';
import {
  type ItemSummaryRow,
  parseItemSummary,
  READ_STATUS_EXPRESSION,
  selectItemSummaries,
} from './item.queries';

const LAST_ACTIVITY = sql<number>`coalesce(lastOpenedAt, addedAt)`;
// The unary plus makes SQLite scan `itemsByActivity`, in which it can stop at the limit.
const IS_PARTLY_READ = sql<boolean>`+items.id IN (
  SELECT itemId FROM readStatuses JOIN readingPositions USING (itemId) WHERE status = 'reading'
    AND percent BETWEEN ${PARTLY_READ_PERCENT_RANGE.min} AND ${PARTLY_READ_PERCENT_RANGE.max})`;
const IS_NEVER_OPENED = sql<boolean>`(lastOpenedAt IS NULL AND ${READ_STATUS_EXPRESSION} = 'unread')`;
const GROUP_CONDITIONS = [
  IS_PARTLY_READ,
  IS_NEVER_OPENED,
  sql<boolean>`NOT (${IS_PARTLY_READ} OR ${IS_NEVER_OPENED})`,
];

/** Returns idle items: partly read, then never opened, then the rest, each group oldest first. */
export async function listRadarItems(
  db: QueryBuilder,
  { now }: { now: number },
): Promise<ItemSummary[]> {
  const hiddenItemIds = db
    .selectFrom('radarStates')
    .select('itemId')
    .where((eb) => eb('dismissed', '=', 1).or('snoozedUntil', '>', now));
  const idleItems = selectItemSummaries(db)
    .where(LAST_ACTIVITY, '<=', now - RADAR_IDLE_DURATION_MS)
    .where('items.id', 'not in', hiddenItemIds)
    .orderBy(LAST_ACTIVITY)
    .limit(RADAR_ITEM_LIMIT);
  const groups = GROUP_CONDITIONS.map(
    (condition) => sql`SELECT * FROM ${idleItems.where(condition)}`,
  );
  // SQLite evaluates the operands of UNION ALL from left to right, and skips those past the limit.
  const { rows } = await sql<ItemSummaryRow>`${sql.join(groups, sql` UNION ALL `)}
    LIMIT ${RADAR_ITEM_LIMIT}`.execute(db);
  return rows.map(parseItemSummary);
}
