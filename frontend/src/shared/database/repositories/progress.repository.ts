import { clampValue } from '@endleaf/contracts/geometry';
import type { ReadingPosition, ReadStatus, ReadStatusRecord } from '@endleaf/contracts/reading';
import { getNextTimestamp } from '../../domain/timestamps';
import { replaceRows } from '../bulk-statements';
import type { WriteContext } from '../database.types';
import { getReadingPosition, getReadStatusRecord } from '../queries/progress.queries';
import { markForSync } from './sync-outbox.repository';

/** Stores records as given, without marking them for sync. */
export async function storeReadingPositions(
  context: WriteContext,
  positions: readonly ReadingPosition[],
): Promise<void> {
  await replaceRows(context.db, 'readingPositions', positions);
  context.reportChange('progress');
}

/** Stores records as given, without marking them for sync. */
export async function storeReadStatuses(
  context: WriteContext,
  records: readonly ReadStatusRecord[],
): Promise<void> {
  await replaceRows(context.db, 'readStatuses', records);
  context.reportChange('progress');
}

async function writePosition(
  context: WriteContext,
  position: Omit<ReadingPosition, 'updatedAt'>,
): Promise<void> {
  const previous = await getReadingPosition(context.db, position);
  const updatedAt = getNextTimestamp(context.now, previous?.updatedAt);
  await storeReadingPositions(context, [{ ...position, updatedAt }]);
  await markForSync(context, { entity: 'position', keys: [position.itemId] });
}

export async function setReadStatus(
  context: WriteContext,
  { itemId, status }: { itemId: string; status: ReadStatus },
): Promise<void> {
  const previous = await getReadStatusRecord(context.db, { itemId });
  if ((previous?.status ?? 'unread') === status) return;
  const updatedAt = getNextTimestamp(context.now, previous?.updatedAt);
  await storeReadStatuses(context, [{ itemId, status, updatedAt }]);
  await markForSync(context, { entity: 'readStatus', keys: [itemId] });
  context.reportChange('listOrder');
}

/** Saves the result of the user's navigation. An unread item becomes `reading`. */
export async function saveReadingPosition(
  context: WriteContext,
  position: Omit<ReadingPosition, 'updatedAt'>,
): Promise<void> {
  const { itemId } = position;
  await writePosition(context, {
    ...position,
    percent: clampValue(position.percent, 0, 100),
  });
  const statusRecord = await getReadStatusRecord(context.db, { itemId });
  if ((statusRecord?.status ?? 'unread') === 'unread')
    await setReadStatus(context, { itemId, status: 'reading' });
}

/** Resets the position and status. An empty locator is the tombstone of a position. */
export async function clearProgress(
  context: WriteContext,
  { itemId }: { itemId: string },
): Promise<void> {
  const previous = await getReadingPosition(context.db, { itemId });
  if (previous) await writePosition(context, { ...previous, locator: '', percent: 0 });
  await setReadStatus(context, { itemId, status: 'unread' });
}
