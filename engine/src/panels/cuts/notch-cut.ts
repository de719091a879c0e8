import { type Axis, getBoxRanges, getPixelIndex, listAxes } from '../axis';

import type { Region } from '../region';
import type { Segmentation } from '../segmentation';
import { createSegmentCut, type Cut, MAX_SKEW, MIN_WEAK_CUT_DEPTH } from './cut';

const MIN_NOTCH_DEPTH = 0.005;
const MAX_NOTCH_WIDTH = 0.035;
const SHOULDER_WIDTH = 0.02;
const MAX_SHOULDER_DEPTH = 0.06;
const MAX_SHOULDER_STEP_PIXELS = 2;

/** Returns the across value of each narrow gap in one straight side of the region. */
function findNotches(page: Segmentation, region: Region, axis: Axis, direction: 1 | -1): number[] {
  const { unit, backgroundMask } = page;
  const { alongStart, alongEnd, acrossStart, acrossEnd } = getBoxRanges(axis, region.box);
  const side = direction > 0 ? alongStart : alongEnd - 1;
  const depths = new Int16Array(acrossEnd - acrossStart).map((_, index) => {
    let depth = 0;
    while (
      depth < alongEnd - alongStart &&
      backgroundMask[getPixelIndex(axis, side + direction * depth, acrossStart + index)]
    )
      depth += 1;
    return depth;
  });

  const margin = Math.ceil(unit * MIN_WEAK_CUT_DEPTH);
  const shoulderWidth = Math.ceil(unit * SHOULDER_WIDTH);
  const notches: number[] = [];
  for (let start = margin; start < depths.length - margin; start += 1) {
    const minDepth = depths[start - 2]! + unit * MIN_NOTCH_DEPTH;
    let end = start;
    while (end < depths.length && depths[end]! >= minDepth) end += 1;
    if (end - start < 2 || end - start > unit * MAX_NOTCH_WIDTH) continue;
    const shoulders = [start - shoulderWidth, start - 2, end + 1, end + shoulderWidth].map(
      (index) => depths[index] ?? Infinity,
    );
    const shoulderDepth = Math.max(...shoulders);
    if (
      shoulderDepth <= unit * MAX_SHOULDER_DEPTH &&
      shoulderDepth - Math.min(...shoulders) <= MAX_SHOULDER_STEP_PIXELS
    ) {
      notches.push(acrossStart + (start + end - 1) / 2);
    }
  }
  return notches;
}

/** Finds a gutter that balloons cover except for a notch at each end. */
export function findNotchCut(page: Segmentation, region: Region): Cut | null {
  // On black paper every stroke that touches a frame is a notch.
  if (page.isPaperDark) return null;
  for (const axis of listAxes(page)) {
    const { alongStart, alongEnd } = getBoxRanges(axis, region.box);
    const length = alongEnd - alongStart;
    for (const startNotch of findNotches(page, region, axis, 1)) {
      const endNotch = findNotches(page, region, axis, -1).find(
        (notch) => Math.abs(notch - startNotch) <= length * MAX_SKEW,
      );
      if (endNotch === undefined) continue;
      return createSegmentCut(
        page,
        axis,
        { along: alongStart, across: startNotch },
        { along: alongEnd, across: endNotch },
      );
    }
  }
  return null;
}
