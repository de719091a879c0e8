import type { ComicIndex } from '@endleaf/contracts/engine/comic-jobs';
import { type Panel, PANEL_DETECTOR_VERSION } from '@endleaf/contracts/engine/panel-jobs';
import type { Size } from '@endleaf/contracts/geometry';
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
    .where('detectorVersion', '=', PANEL_DETECTOR_VERSION)
    .executeTakeFirst();
  return row ? (JSON.parse(row.regions) as Panel[]) : null;
}

/** Returns the known sizes by page index. */
export async function listPageSizes(
  db: QueryBuilder,
  { itemId }: { itemId: string },
): Promise<Map<number, Size>> {
  const rows = await db
    .selectFrom('comicPageSizes')
    .select(['pageIndex', 'width', 'height'])
    .where('itemId', '=', itemId)
    .execute();
  return new Map(rows.map(({ pageIndex, ...size }) => [pageIndex, size]));
}
