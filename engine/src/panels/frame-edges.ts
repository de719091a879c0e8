import { type Axis, getPixelIndex, listAxes } from './axis';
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
const TRACE_STEPS = [0, -1, 1];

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

/** Follows a boundary from (start, startAcross), clears its `flag` and returns its across values. */
function traceBoundary(
  flags: Uint8Array,
  flag: number,
  axis: Axis,
  start: number,
  startAcross: number,
): number[] {
  const values: number[] = [];
  let across = startAcross;
  for (let along = start; along < axis.alongCount && values.length === along - start; along += 1) {
    for (const step of TRACE_STEPS) {
      const index = getPixelIndex(axis, along, across + step);
      if (across + step < 0 || across + step >= axis.acrossCount || !(flags[index]! & flag))
        continue;
      flags[index]! &= ~flag;
      across += step;
      values.push(across);
      break;
    }
  }
  return values;
}

/** Sets bits 0 to 3 of a background pixel that has content below, above, right or left of it. */
function markBoundaries({ backgroundMask, contentRuns, width, height }: Segmentation): Uint8Array {
  const flags = new Uint8Array(backgroundMask.length);
  for (const { y, left, right } of contentRuns) {
    const rowStart = y * width;
    for (let index = rowStart + left; index < rowStart + right; index += 1) {
      if (y > 0 && backgroundMask[index - width]) flags[index - width]! |= 1;
      if (y < height - 1 && backgroundMask[index + width]) flags[index + width]! |= 2;
    }
    if (left > 0) flags[rowStart + left - 1]! |= 4;
    if (right < width) flags[rowStart + right]! |= 8;
  }
  return flags;
}

export function findFrameEdges(page: Segmentation): FrameEdge[] {
  const flags = markBoundaries(page);
  const axes = listAxes(page);
  const minLength = Math.max(2, page.unit * MIN_EDGE_LENGTH);
  const edges: FrameEdge[] = [];

  function addEdges(bit: number, start: number, startAcross: number): void {
    const axis = axes[bit >> 1]!;
    const values = traceBoundary(flags, 1 << bit, axis, start, startAcross);
    for (const [first, last] of findStraightRanges(values, 0, values.length - 1, minLength)) {
      const fit = new LineFit();
      for (let index = first; index <= last; index += 1)
        fit.addPoint(start + index, values[index]!);
      edges.push({
        line: fit.getLine(axis),
        contentSide: bit % 2 ? -1 : 1,
        start: start + first,
        end: start + last,
        isEnclosed: false,
      });
    }
  }

  axes.forEach(({ alongCount, acrossCount, alongStride, acrossStride }, axisIndex) => {
    const firstBit = axisIndex * 2;
    for (let along = 0; along < alongCount; along += 1) {
      for (
        let across = 0, index = along * alongStride;
        across < acrossCount;
        across += 1, index += acrossStride
      ) {
        const axisFlags = flags[index]! >> firstBit;
        if (axisFlags & 1) addEdges(firstBit, along, across);
        if (axisFlags & 2) addEdges(firstBit + 1, along, across);
      }
    }
  });
  return edges;
}
