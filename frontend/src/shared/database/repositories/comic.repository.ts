import type { ComicIndex } from '@endleaf/contracts/engine/comic-jobs';
import { type Panel, PANEL_DETECTOR_VERSION } from '@endleaf/contracts/engine/panel-jobs';
import { encodeBoolean } from '../column-types';
import type { Tables, WriteContext } from '../database.types';
import type { PagePanelsKey } from '../queries/comic.queries';

export async function storeComicIndex(
  { db }: WriteContext,
  { itemId, index }: { itemId: string; index: ComicIndex },
): Promise<void> {
  await db
    .replaceInto('comicIndexes')
    .values({ itemId, content: JSON.stringify(index) })
    .execute();
}

export async function storePagePanels(
  { db }: WriteContext,
  { itemId, isRightToLeft, pageIndex, regions }: PagePanelsKey & { regions: Panel[] },
): Promise<void> {
  await db
    .replaceInto('comicPanels')
    .values({
      itemId,
      isRightToLeft: encodeBoolean(isRightToLeft),
      pageIndex,
      detectorVersion: PANEL_DETECTOR_VERSION,
      regions: JSON.stringify(regions),
    })
    .execute();
}

export async function storePageSize(
  { db }: WriteContext,
  row: Tables['comicPageSizes'],
): Promise<void> {
  await db.replaceInto('comicPageSizes').values(row).execute();
}
