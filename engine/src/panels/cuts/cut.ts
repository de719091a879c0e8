import { type Axis, getPixelIndex } from '../axis';
import { getAcross, type Line } from '../line';
import type { Segmentation } from '../segmentation';

export interface Cut {
  line: Line;
  /** Pixel indices of the content that the cut passes through. */
  blockedIndices: number[];
  /** The length in pixels over which frames on both sides confirm the cut. */
  pairedLength: number;
}

/** A cut with weak evidence must leave this much of the page unit on both of its sides. */
export const MIN_WEAK_CUT_DEPTH = 0.15;

/** The slope up to which a line counts as horizontal or vertical on a skewed scan. */
export const MAX_SKEW = 0.04;

interface AxisPoint {
  along: number;
  across: number;
}

export function createSegmentCut(
  page: Segmentation,
  axis: Axis,
  from: AxisPoint,
  to: AxisPoint,
): Cut {
  const length = to.along - from.along;
  const slope = (to.across - from.across) / length;
  const line = { axis, intercept: from.across - slope * from.along, slope };
  const blockedIndices = Array.from({ length }, (_, index) =>
    getPixelIndex(axis, from.along + index, Math.round(getAcross(line, from.along + index))),
  ).filter((pixelIndex) => page.backgroundMask[pixelIndex] === 0);
  return { line, blockedIndices, pairedLength: 0 };
}
