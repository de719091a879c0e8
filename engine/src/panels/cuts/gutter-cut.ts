import type { FrameEdge } from '../frame-edges';
import { type Chord, findChord, type Region } from '../region';
import type { Segmentation } from '../segmentation';
import { type Cut, MAX_SKEW, MIN_WEAK_CUT_DEPTH } from './cut';
import { type GutterProfile, measureGutter } from './gutter-profile';

const MIN_CUT_DEPTH = 0.02;
const MIN_CUT_LENGTH = 0.08;
const MAX_INNER_OBSTACLE_LENGTH = 0.45;
const MAX_OUTER_OBSTACLE_LENGTH = 0.28;
const CONCLUSIVE_SCORE = 5.9;
const MAX_PROTRUSION_DEPTH = 0.08;
const MAX_UNCONFIRMED_SLOPE = 0.08;
const MIN_DEPTH_PER_BLOCKED_END = 0.12;
const MIN_DARK_GUTTER_WIDTH = 0.008;

/** Returns a positive score for a gutter, and 0 for a straight line inside artwork. */
function scoreGutter(page: Segmentation, profile: GutterProfile, chord: Chord): number {
  const { length, blockedEndCount, gutterWidth } = profile;
  const framed = profile.framedLength / length;
  const paired = profile.pairedLength / length;
  const solid = profile.solidLength / length;
  const stroke = profile.strokeLength / length;
  const blocked = profile.blockedIndices.length / length;
  // On black paper every line of the drawing has the paper colour.
  if (
    page.isPaperDark &&
    paired > framed / 2 &&
    gutterWidth < page.unit * MIN_DARK_GUTTER_WIDTH &&
    blocked > 0
  )
    return 0;
  // An obstacle longer than a balloon is another panel, above all where it reaches an end.
  const maxBlockedLength =
    blockedEndCount > 0 ? MAX_OUTER_OBSTACLE_LENGTH : MAX_INNER_OBSTACLE_LENGTH;
  if (profile.blockedIndices.length > page.unit * maxBlockedLength) return 0;
  // Speed lines and perspective also make straight diagonal edges.
  if (Math.abs(profile.line.slope) > MAX_UNCONFIRMED_SLOPE && paired < 0.6 && solid < 0.85)
    return 0;
  const isClear = blocked + stroke === 0 && framed >= 0.3;
  // A double line that ends at a frame, close to the side of a panel, outlines a caption or an object.
  const isOutline = chord.minDepth < page.unit * MIN_DEPTH_PER_BLOCKED_END * blockedEndCount;
  const isPaired = !isOutline && paired >= 0.25 + 0.2 * blockedEndCount && blocked <= 0.7;
  const isAxisAligned = Math.abs(profile.line.slope) <= MAX_SKEW;
  const isOneSided =
    blockedEndCount <= Number(isAxisAligned) &&
    solid + stroke >= 0.5 + 0.25 * blockedEndCount &&
    blocked <= 0.35;
  const isSharedFrame =
    framed + stroke >= 0.7 && blocked <= 0.08 && chord.minDepth >= page.unit * MIN_WEAK_CUT_DEPTH;
  const isOuterFrame =
    isAxisAligned &&
    blockedEndCount === 0 &&
    solid >= 0.35 &&
    profile.blockedIndices.length <= page.unit * MAX_OUTER_OBSTACLE_LENGTH &&
    chord.minDepth < page.unit * MAX_PROTRUSION_DEPTH;
  if (!isClear && !isOuterFrame && !isPaired && !isOneSided && !isSharedFrame) return 0;
  return 4 + framed + paired - 4 * blocked - 0.3 * blockedEndCount;
}

/** Extends each frame edge across the region and returns the one that is most like a gutter. */
export function findGutterCut(page: Segmentation, edges: FrameEdge[], region: Region): Cut | null {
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
    // A strip of paper that ends at a frame is a part of the drawing, such as a door post.
    if (edge.isEnclosed && profile.blockedEndCount > 0) continue;
    const score = scoreGutter(page, profile, chord);
    if (score >= CONCLUSIVE_SCORE) return profile;
    if (score > bestScore) {
      bestScore = score;
      bestCut = profile;
    }
  }
  return bestCut;
}
