import type { ReadingPosition, ReadStatusRecord } from '@endleaf/contracts/reading';
import type { QueryBuilder } from '../database.types';

export async function getReadingPosition(
  db: QueryBuilder,
  { itemId }: { itemId: string },
): Promise<ReadingPosition | null> {
  return (
    (await db
      .selectFrom('readingPositions')
      .selectAll()
      .where('itemId', '=', itemId)
      .executeTakeFirst()) ?? null
  );
}

export async function getReadStatusRecord(
  db: QueryBuilder,
  { itemId }: { itemId: string },
): Promise<ReadStatusRecord | null> {
  return (
    (await db
      .selectFrom('readStatuses')
      .selectAll()
      .where('itemId', '=', itemId)
      .executeTakeFirst()) ?? null
  );
}
