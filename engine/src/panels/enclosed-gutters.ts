import { listAxes } from './axis';
import { getHeight, getWidth } from './box';
import type { FrameEdge } from './frame-edges';
import { LineFit } from './line';
import { findComponents } from './pixel-set';
import type { Segmentation } from './segmentation';

const MIN_WIDTH_PIXELS = 3;
const MAX_WIDTH = 0.025;
const MIN_LENGTH = 0.12;
const MAX_ASPECT_RATIO = 0.2;

/**
 * Returns the left edges of narrow vertical strips of paper that are not connected to the margin.
 * A balloon at each end of a gutter encloses it in this way.
 */
export function findEnclosedGutters(page: Segmentation): FrameEdge[] {
  const { unit, width, backgroundMask } = page;
  const axis = listAxes(page).find(({ isHorizontal }) => !isHorizontal)!;
  const narrowRuns = page.paperRuns.filter(
    ({ y, left, right }) =>
      right - left >= MIN_WIDTH_PIXELS &&
      right - left <= unit * MAX_WIDTH &&
      !backgroundMask[y * width + left],
  );
  return findComponents(narrowRuns, 4)
    .filter(
      ({ box }) =>
        getHeight(box) >= unit * MIN_LENGTH && getWidth(box) <= getHeight(box) * MAX_ASPECT_RATIO,
    )
    .map(({ runs, box }) => {
      const fit = new LineFit();
      for (const { y, left } of runs) fit.addPoint(y, left);
      return {
        line: fit.getLine(axis),
        contentSide: -1,
        start: box.top,
        end: box.bottom - 1,
        isEnclosed: true,
      };
    });
}
