import { clampValue } from '@endleaf/contracts/geometry';
import type { ReadingPosition, ReadStatus, ReadStatusRecord } from '@endleaf/contracts/reading';
import { getNextTimestamp } from '../../domain/timestamps';
import type { WriteContext } from '../database.types';
import { getReadingPosition, getReadStatusRecord } from '../queries/progress.queries';
import { markForSync } from './sync-outbox.repository';

/** Stores a record as given, without marking it for sync. */
export async function storeReadingPosition(
  context: WriteContext,
  position: ReadingPosition,
): Promise<void> {
  await context.db.replaceInto('readingPositions').values(position).execute();
  context.reportChange('progress');
}

/** Stores a record as given, without marking it for sync. */
export async function storeReadStatus(
  context: WriteContext,
  record: ReadStatusRecord,
): Promise<void> {
  await context.db.replaceInto('readStatuses').values(record).execute();
  context.reportChange('progress');
}

async function writePosition(
  context: WriteContext,
  position: Omit<ReadingPosition, 'updatedAt'>,
): Promise<void> {
  const previous = await getReadingPosition(context.db, position);
  await storeReadingPosition(context, {
    ...position,
    updatedAt: getNextTimestamp(context.now, previous?.updatedAt),
  });
  await markForSync(context, { entity: 'position', keys: [position.itemId] });
}

export async function setReadStatus(
  context: WriteContext,
  { itemId, status }: { itemId: string; status: ReadStatus },
): Promise<void> {
  const previous = await getReadStatusRecord(context.db, { itemId });
  if ((previous?.status ?? 'unread') === status) return;
  await storeReadStatus(context, {
    itemId,
    status,
    updatedAt: getNextTimestamp(context.now, previous?.updatedAt),
  });
  await markForSync(context, { entity: 'readStatus', keys: [itemId] });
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
