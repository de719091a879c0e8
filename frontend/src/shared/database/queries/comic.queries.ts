import type { ComicIndex } from '@endleaf/contracts/engine/comic-jobs';
import type { Panel } from '@endleaf/contracts/engine/panel-jobs';
import { encodeBoolean } from '../column-types';
import type { QueryBuilder } from '../database.types';

export interface PagePanelsKey {
  itemId: string;
  isRightToLeft: boolean;
  pageIndex: number;
}

export async function findComicIndex(
  db: QueryBuilder,
  { itemId }: { itemId: string },
): Promise<ComicIndex | null> {
  const row = await db
    .selectFrom('comicIndexes')
    .select('content')
    .where('itemId', '=', itemId)
    .executeTakeFirst();
  return row ? (JSON.parse(row.content) as ComicIndex) : null;
}

export async function findPagePanels(
  db: QueryBuilder,
  { itemId, isRightToLeft, pageIndex }: PagePanelsKey,
): Promise<Panel[] | null> {
  const row = await db
    .selectFrom('comicPanels')
    .select('regions')
    .where('itemId', '=', itemId)
    .where('isRightToLeft', '=', encodeBoolean(isRightToLeft))
    .where('pageIndex', '=', pageIndex)
    .executeTakeFirst();
  return row ? (JSON.parse(row.regions) as Panel[]) : null;
}
