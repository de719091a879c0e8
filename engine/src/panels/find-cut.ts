import { listAxes } from './axis';
import type { FrameEdge } from './frame-edges';
import { type GutterProfile, measureGutter } from './gutter-profile';
import type { Line } from './line';
import { findChord, type Region } from './region';
import type { Segmentation } from './segmentation';

export interface Cut {
  line: Line;
  /** Pixel indices of the content that the cut passes through. */
  blockedIndices: number[];
  /** The length in pixels over which frames on both sides confirm the cut. */
  pairedLength: number;
}

const MIN_CUT_DEPTH = 0.02;
const MIN_CUT_LENGTH = 0.08;
const MIN_BLANK_GAP = 0.005;

/** Returns a positive score for a gutter, and 0 for a straight line inside artwork. */
function scoreGutter(profile: GutterProfile): number {
  const framed = profile.framedLength / profile.length;
  const paired = profile.pairedLength / profile.length;
  const solid = profile.solidLength / profile.length;
  const blocked = profile.blockedIndices.length / profile.length;
  const isClear = blocked === 0 && framed >= 0.4;
  const isPaired = paired >= 0.3 + 0.15 * profile.blockedEndCount && blocked <= 0.6;
  const isOneSided = profile.blockedEndCount === 0 && solid >= 0.5 && blocked <= 0.35;
  return isClear || isPaired || isOneSided
    ? 3 + framed + paired - 4 * blocked - 0.3 * profile.blockedEndCount
    : 0;
}

function findGutterCut(page: Segmentation, edges: FrameEdge[], region: Region): Cut | null {
  let bestCut: Cut | null = null;
  let bestScore = 0;
  for (const edge of edges) {
    const chord = findChord(region, edge.line);
    if (!chord || chord.minDepth < page.unit * MIN_CUT_DEPTH) continue;
    const middle = (edge.start + edge.end) / 2;
    if (
      middle < chord.start ||
      middle > chord.end ||
      chord.end - chord.start < page.unit * MIN_CUT_LENGTH
    )
      continue;
    const profile = measureGutter(page, edge, chord);
    const score = scoreGutter(profile);
    if (score > bestScore) {
      bestScore = score;
      bestCut = profile;
    }
  }
  return bestCut;
}

/** Finds the widest band of empty rows or columns, which separates borderless panels. */
function findBlankCut(page: Segmentation, { runs }: Region): Cut | null {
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
      return { line: { axis, intercept, slope: 0 }, blockedIndices: [], pairedLength: 0 };
  }
  return null;
}

export function findCut(page: Segmentation, edges: FrameEdge[], region: Region): Cut | null {
  return findGutterCut(page, edges, region) ?? findBlankCut(page, region);
}
