import type { ReadingPosition } from '@endleaf/contracts/reading';
import type { Item } from '../../domain/item';
import { getResumePosition } from '../../domain/resume-position';
import type { QueryBuilder } from '../database.types';
import { getItem } from './item.queries';
import { getReadingPosition } from './progress.queries';

export interface ReaderStart {
  item: Item;
  storedPosition: ReadingPosition | null;
}

export async function getReaderStart(
  db: QueryBuilder,
  options: { itemId: string },
): Promise<ReaderStart | null> {
  const [item, position] = await Promise.all([
    getItem(db, options),
    getReadingPosition(db, options),
  ]);
  return item && { item, storedPosition: getResumePosition(item, position) };
}
