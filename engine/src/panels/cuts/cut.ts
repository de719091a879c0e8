import { type Axis, getPixelIndex } from '../axis';
import { getAcross, type Line } from '../line';
import type { Segmentation } from '../segmentation';

export interface Cut {
  line: Line;
  /** Pixel indices of the content that the cut passes through. */
  blockedIndices: number[];
  /** Whether a frame runs along most of the cut. */
  isRuled: boolean;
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
  const blockedIndices: number[] = [];
  for (let along = from.along; along < to.along; along += 1) {
    const pixelIndex = getPixelIndex(axis, along, Math.round(getAcross(line, along)));
    if (page.backgroundMask[pixelIndex] === 0) blockedIndices.push(pixelIndex);
  }
  return { line, blockedIndices, isRuled: false };
}
