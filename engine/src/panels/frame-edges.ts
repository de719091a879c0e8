import { listAxes } from './axis';
import { type Line, LineFit } from './line';
import type { Segmentation } from './segmentation';

/** A straight boundary of the background. Its line runs through the last background pixels. */
export interface FrameEdge {
  line: Line;
  /** The direction across the line in which the content lies. */
  contentSide: 1 | -1;
  start: number;
  end: number;
  /** Whether the paper beside the edge is disconnected from the margin. */
  isEnclosed: boolean;
}

const MIN_EDGE_LENGTH = 0.05;
const MAX_DEVIATION_PIXELS = 2;

/** Returns the index ranges in which `values` is straight (Douglas-Peucker). */
function findStraightRanges(
  values: number[],
  first: number,
  last: number,
  minLength: number,
): [number, number][] {
  if (last - first < minLength) return [];
  const slope = (values[last]! - values[first]!) / (last - first);
  let maxDeviation = MAX_DEVIATION_PIXELS;
  let splitIndex = -1;
  for (let index = first + 1; index < last; index += 1) {
    const deviation = Math.abs(values[index]! - values[first]! - slope * (index - first));
    if (deviation > maxDeviation) {
      maxDeviation = deviation;
      splitIndex = index;
    }
  }
  if (splitIndex < 0) return [[first, last]];
  return [
    ...findStraightRanges(values, first, splitIndex, minLength),
    ...findStraightRanges(values, splitIndex, last, minLength),
  ];
}

/** Follows a boundary from the pixel `startKey`, clears it in `flags` and returns its across values. */
function traceBoundary(flags: Uint8Array, acrossCount: number, startKey: number): number[] {
  const values: number[] = [];
  let key = startKey;
  while (key < flags.length && flags[key]) {
    const across = key % acrossCount;
    values.push(across);
    flags[key] = 0;
    key += acrossCount;
    if (key >= flags.length || flags[key]) continue;
    if (across > 0 && flags[key - 1]) key -= 1;
    else if (across < acrossCount - 1) key += 1;
  }
  return values;
}

/**
 * Returns the background pixels that have content below, above, right and left of them. Each pixel
 * is encoded as `along * acrossCount + across`, so that numeric order is the order of tracing.
 */
function listBoundaryPixels({
  backgroundMask,
  contentRuns,
  width,
  height,
}: Segmentation): number[][] {
  const below: number[] = [];
  const above: number[] = [];
  const rightward: number[] = [];
  const leftward: number[] = [];
  for (const { y, left, right } of contentRuns) {
    for (let x = left; x < right; x += 1) {
      if (y > 0 && backgroundMask[(y - 1) * width + x]) below.push(x * height + y - 1);
      if (y < height - 1 && backgroundMask[(y + 1) * width + x]) above.push(x * height + y + 1);
    }
    if (left > 0) rightward.push(y * width + left - 1);
    if (right < width) leftward.push(y * width + right);
  }
  return [below, above, rightward, leftward];
}

/** Returns the longest edges first. */
export function findFrameEdges(page: Segmentation): FrameEdge[] {
  const flags = new Uint8Array(page.backgroundMask.length);
  const axes = listAxes(page);
  const minLength = Math.max(2, page.unit * MIN_EDGE_LENGTH);
  const edges: FrameEdge[] = [];
  listBoundaryPixels(page).forEach((keys, sideIndex) => {
    const axis = axes[sideIndex >> 1]!;
    const contentSide = sideIndex % 2 ? -1 : 1;
    for (const key of keys) flags[key] = 1;
    for (const key of new Int32Array(keys).sort()) {
      if (!flags[key]) continue;
      const start = Math.floor(key / axis.acrossCount);
      const values = traceBoundary(flags, axis.acrossCount, key);
      for (const [first, last] of findStraightRanges(values, 0, values.length - 1, minLength)) {
        const fit = new LineFit();
        for (let index = first; index <= last; index += 1)
          fit.addPoint(start + index, values[index]!);
        edges.push({
          line: fit.getLine(axis),
          contentSide,
          start: start + first,
          end: start + last,
          isEnclosed: false,
        });
      }
    }
  });
  return edges.sort((first, second) => second.end - second.start - (first.end - first.start));
}
