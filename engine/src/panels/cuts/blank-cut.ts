import { listAxes } from '../axis';
import type { Region } from '../region';
import type { Segmentation } from '../segmentation';
import type { Cut } from './cut';

const MIN_BLANK_GAP = 0.005;

/** Finds the widest band of empty rows or columns, which separates borderless panels. */
export function findBlankCut(page: Segmentation, { runs }: Region): Cut | null {
  for (const axis of listAxes(page)) {
    const occupancy = new Uint8Array(axis.acrossCount);
    for (const { y, left, right } of runs) {
      if (axis.isHorizontal) occupancy[y] = 1;
      else occupancy.fill(1, left, right);
    }
    let widestGap = Math.max(1, page.unit * MIN_BLANK_GAP);
    let intercept = -1;
    let previous = occupancy.indexOf(1);
    for (let across = previous + 1; across < occupancy.length; across += 1) {
      if (!occupancy[across]) continue;
      if (across - previous > widestGap) {
        widestGap = across - previous;
        intercept = (across + previous) / 2;
      }
      previous = across;
    }
    if (intercept >= 0)
      return { line: { axis, intercept, slope: 0 }, blockedIndices: [], isRuled: false };
  }
  return null;
}
