import { getBoxRanges } from './axis';
import { getHeight, getWidth } from './box';
import type { FrameEdge } from './frame-edges';
import { getAcross } from './line';
import { computeHullArea, type Region } from './region';

const MIN_PANEL_SIDE = 0.08;
const MIN_PANEL_AREA = 0.016;
const MIN_TRIANGULAR_PANEL_AREA = 0.06;
const MAX_CAPTION_HEIGHT = 0.13;
const MAX_CAPTION_WIDTH = 0.6;
const MAX_LETTERING_RUN_LENGTH = 0.025;
const SIDE_TOLERANCE = 0.02;

export function isPanelSized(region: Region, unit: number): boolean {
  const width = getWidth(region.box) / unit;
  const height = getHeight(region.box) / unit;
  const hullArea = computeHullArea(region) / unit ** 2;
  // A line of the drawing easily cuts a corner off a panel that bleeds.
  const isTriangular = hullArea < 0.6 * width * height;
  return (
    Math.min(width, height) >= MIN_PANEL_SIDE &&
    (height > MAX_CAPTION_HEIGHT || width < 2 * height || width > MAX_CAPTION_WIDTH) &&
    hullArea >= (isTriangular ? MIN_TRIANGULAR_PANEL_AREA : MIN_PANEL_AREA)
  );
}

/** Returns the length in pixels of the bounding box's perimeter that straight edges follow. */
export function measureFrame({ box }: Region, edges: FrameEdge[], unit: number): number {
  let framedLength = 0;
  for (const { line, contentSide, start, end } of edges) {
    const { alongStart, alongEnd, acrossStart, acrossEnd } = getBoxRanges(line.axis, box);
    const side = contentSide > 0 ? acrossStart : acrossEnd;
    if (Math.abs(getAcross(line, (start + end) / 2) - side) > unit * SIDE_TOLERANCE) continue;
    framedLength += Math.max(0, Math.min(end, alongEnd) - Math.max(start, alongStart));
  }
  return framedLength;
}

/** A sparse region is borderless and mostly background: loose figures or a title. */
export type RegionShape = 'framed' | 'borderless' | 'sparse' | 'lettering';

export function classifyRegion(region: Region, frameLength: number, unit: number): RegionShape {
  const solidity = region.pixelCount / computeHullArea(region);
  if (solidity < 0.75 && getHeight(region.box) <= unit * MAX_CAPTION_HEIGHT) return 'lettering';
  const perimeter = 2 * (getWidth(region.box) + getHeight(region.box));
  if (solidity >= 0.9 || frameLength >= perimeter * 0.4) return 'framed';
  const meanRunLength = region.pixelCount / region.runs.length;
  if (meanRunLength < unit * MAX_LETTERING_RUN_LENGTH) return 'lettering';
  return solidity < 0.7 ? 'sparse' : 'borderless';
}
