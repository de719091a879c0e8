import type { Point } from '@endleaf/contracts/geometry';
import { getAcross, type Line } from './line';
import { createPixelSet, type PixelSet, type Run } from './pixel-set';

/** A part of the page's content, with its convex hull. */
export interface Region extends PixelSet {
  hull: Point[];
}

/** The part of a line that lies inside a region's hull. */
export interface Chord {
  start: number;
  end: number;
  /** How far the hull reaches from the line, on the side where it reaches less. */
  minDepth: number;
}

function extendHullSide(points: Point[], x: number, y: number, turnSign: number): void {
  while (points.length >= 2) {
    const first = points[points.length - 2]!;
    const second = points[points.length - 1]!;
    const turn = (second.x - first.x) * (y - first.y) - (second.y - first.y) * (x - first.x);
    if (turn * turnSign > 0) break;
    points.pop();
  }
  points.push({ x, y });
}

export function createRegion(runs: Run[]): Region {
  const leftSide: Point[] = [];
  const rightSide: Point[] = [];
  runs.forEach(({ y, left, right }, index) => {
    if (index === 0 || runs[index - 1]!.y !== y) extendHullSide(leftSide, left, y, -1);
    if (index === runs.length - 1 || runs[index + 1]!.y !== y)
      extendHullSide(rightSide, right - 1, y, 1);
  });
  return { ...createPixelSet(runs), hull: [...leftSide, ...rightSide.reverse()] };
}

export function computeHullArea({ hull }: Region): number {
  const doubleArea = hull.reduce((sum, point, index) => {
    const next = hull[(index + 1) % hull.length]!;
    return sum + point.x * next.y - next.x * point.y;
  }, 0);
  return Math.abs(doubleArea) / 2;
}

/** Returns a negative value above a horizontal line and left of a vertical one. */
function getOffset(line: Line, x: number, y: number): number {
  return line.axis.isHorizontal ? y - getAcross(line, x) : x - getAcross(line, y);
}

export function findChord({ hull }: Region, line: Line): Chord | null {
  const offsets = hull.map(({ x, y }) => getOffset(line, x, y));
  const coordinate = line.axis.isHorizontal ? 'x' : 'y';
  const intersections: number[] = [];
  offsets.forEach((offset, index) => {
    const nextIndex = (index + 1) % hull.length;
    const nextOffset = offsets[nextIndex]!;
    if (offset < 0 === nextOffset < 0) return;
    const along = hull[index]![coordinate];
    intersections.push(
      along + ((hull[nextIndex]![coordinate] - along) * offset) / (offset - nextOffset),
    );
  });
  if (intersections.length === 0) return null;
  return {
    start: Math.round(Math.min(...intersections)),
    end: Math.round(Math.max(...intersections)),
    minDepth: Math.min(-Math.min(...offsets), Math.max(...offsets)),
  };
}

/** Returns the parts above and below a horizontal line, or left and right of a vertical one. */
export function splitRegion({ runs }: Region, line: Line): [Region, Region] {
  const before: Run[] = [];
  const after: Run[] = [];
  for (const run of runs) {
    const { y, left, right } = run;
    const leftOffset = getOffset(line, left, y);
    const rightOffset = getOffset(line, right - 1, y);
    const leftTarget = leftOffset < 0 ? before : after;
    const rightTarget = rightOffset < 0 ? before : after;
    if (leftTarget === rightTarget) {
      leftTarget.push(run);
      continue;
    }
    const leftLength = Math.ceil(((right - 1 - left) * leftOffset) / (leftOffset - rightOffset));
    const middle = Math.min(right - 1, left + Math.max(1, leftLength));
    leftTarget.push({ y, left, right: middle });
    rightTarget.push({ y, left: middle, right });
  }
  return [createRegion(before), createRegion(after)];
}
