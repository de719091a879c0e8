import { findCutBalloons } from './balloons';
import {
  type Box,
  computeContainedFraction,
  expandBox,
  findNearestIndex,
  intersectBoxes,
  uniteBoxes,
} from './box';
import { hasDetail } from './detail';
import { getInteriorBox, getPageBox, type PageImage } from './page-image';
import type { PageLayout } from './page-layout';
import type { Segmentation } from './segmentation';

const VIEW_PADDING = 0.01;
const MIN_SHARED_BALLOON_FRACTION = 0.3;
const DETAIL_CELL_PIXELS = 12;

/** Finds drawing outside the regions by contrast alone, in case the paper colour was misjudged. */
function findUncoveredDetail(image: PageImage, regions: Box[]): Box[] {
  const interior = getInteriorBox(image);
  const cells: Box[] = [];
  for (
    let top = interior.top;
    top + DETAIL_CELL_PIXELS <= interior.bottom;
    top += DETAIL_CELL_PIXELS
  ) {
    for (
      let left = interior.left;
      left + DETAIL_CELL_PIXELS <= interior.right;
      left += DETAIL_CELL_PIXELS
    ) {
      const x = left + DETAIL_CELL_PIXELS / 2;
      const y = top + DETAIL_CELL_PIXELS / 2;
      if (regions.some((box) => x >= box.left && x <= box.right && y >= box.top && y <= box.bottom))
        continue;
      const cell = {
        left,
        top,
        right: left + DETAIL_CELL_PIXELS,
        bottom: top + DETAIL_CELL_PIXELS,
      };
      if (hasDetail(image, cell)) cells.push(cell);
    }
  }
  return cells;
}

export function padViewBox(page: Segmentation, box: Box): Box {
  return intersectBoxes(expandBox(box, page.unit * VIEW_PADDING), getPageBox(page));
}

/** Extends the panels so that they cover all ink, and each balloon is whole in at least one of them. */
export function computeViewRegions(page: Segmentation, layout: PageLayout, panels: Box[]): Box[] {
  const regions = panels.map((box) => padViewBox(page, box));
  function coverBox(box: Box, index = findNearestIndex(box, panels)): void {
    regions[index] = uniteBoxes(regions[index]!, padViewBox(page, box));
  }

  for (const { box } of layout.blocks) coverBox(box);
  for (const balloon of findCutBalloons(page.image, page.backgroundMask, layout.crossings)) {
    coverBox(balloon);
    panels.forEach((panel, index) => {
      if (computeContainedFraction(balloon, panel) >= MIN_SHARED_BALLOON_FRACTION)
        coverBox(balloon, index);
    });
  }
  for (const cell of findUncoveredDetail(page.image, regions)) coverBox(cell);
  return regions;
}
