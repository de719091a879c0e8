import { listAxes } from '../axis';
import type { FrameEdge } from '../frame-edges';
import { getAcross } from '../line';
import { findChord, type Region } from '../region';
import type { Segmentation } from '../segmentation';
import { createSegmentCut, type Cut, MAX_SKEW, MIN_WEAK_CUT_DEPTH } from './cut';

const MIN_SIDE_LENGTH = 0.25;
const MAX_END_OFFSET_PIXELS = 6;
const MIN_STEP = 0.03;
const MIN_CHORD_COVERAGE = 0.6;

function findCutBetween(
  page: Segmentation,
  region: Region,
  first: FrameEdge,
  second: FrameEdge,
  terminal: 'start' | 'end',
): Cut | null {
  const from = {
    along: Math.round(getAcross(first.line, first[terminal])),
    across: first[terminal],
  };
  const to = {
    along: Math.round(getAcross(second.line, second[terminal])),
    across: second[terminal],
  };
  const length = to.along - from.along;
  const endOffset = to.across - from.across + first.line.slope * length;
  if (length < page.unit * MIN_SIDE_LENGTH || Math.abs(endOffset) > MAX_END_OFFSET_PIXELS)
    return null;
  const axis = listAxes(page).find(
    ({ isHorizontal }) => isHorizontal !== first.line.axis.isHorizontal,
  )!;
  const cut = createSegmentCut(page, axis, from, to);
  const chord = findChord(region, cut.line);
  const isInterior =
    chord &&
    chord.minDepth >= page.unit * MIN_WEAK_CUT_DEPTH &&
    Math.min(from.along - chord.start, chord.end - to.along) >= page.unit * MIN_STEP;
  return isInterior && length >= (chord.end - chord.start) * MIN_CHORD_COVERAGE ? cut : null;
}

/** Finds where two opposite sides of a frame both end against a larger panel that touches it. */
export function findJunctionCut(
  page: Segmentation,
  edges: FrameEdge[],
  region: Region,
): Cut | null {
  const sides = edges.filter(
    ({ line, start, end, isEnclosed }) =>
      !isEnclosed && end - start >= page.unit * MIN_SIDE_LENGTH && Math.abs(line.slope) <= MAX_SKEW,
  );
  for (const first of sides.filter((side) => side.contentSide > 0)) {
    for (const second of sides.filter(
      (side) => side.contentSide < 0 && side.line.axis === first.line.axis,
    )) {
      const cut =
        findCutBetween(page, region, first, second, 'start') ??
        findCutBetween(page, region, first, second, 'end');
      if (cut) return cut;
    }
  }
  return null;
}
