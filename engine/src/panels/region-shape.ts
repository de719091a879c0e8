import type { Size } from '@endleaf/contracts/geometry';
import { getBoxRanges } from './axis';
import { type Box, getArea, getHeight, getWidth } from './box';
import type { FrameEdge } from './frame-edges';
import { getAcross, shiftLine } from './line';
import { getPageUnit } from './page-image';
import { computeHullArea, findChord, type Region } from './region';

const MIN_PANEL_SIDE = 0.08;
const MIN_PANEL_AREA = 0.016;
const MIN_TRIANGULAR_PANEL_AREA = 0.06;
const MAX_CAPTION_HEIGHT = 0.13;
const MAX_CAPTION_WIDTH = 0.6;
const MAX_LETTERING_RUN_LENGTH = 0.025;
const FRAME_INSET_PIXELS = 4;
const MAX_FRAME_DEPTH = 0.05;
const MIN_FRAME_EDGE_LENGTH = 0.1;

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

/** Returns the length in pixels of the straight edges along the outline of the region. */
export function measureFrame(region: Region, edges: FrameEdge[], unit: number): number {
  let frameLength = 0;
  for (const { line, contentSide, start, end } of edges) {
    if (end - start < unit * MIN_FRAME_EDGE_LENGTH) continue;
    const chord = findChord(region, shiftLine(line, contentSide * FRAME_INSET_PIXELS));
    if (!chord || chord.minDepth > unit * MAX_FRAME_DEPTH) continue;
    const { acrossStart, acrossEnd } = getBoxRanges(line.axis, region.box);
    const isFacingInwards =
      ((acrossStart + acrossEnd) / 2 - getAcross(line, (start + end) / 2)) * contentSide > 0;
    if (isFacingInwards)
      frameLength += Math.max(0, Math.min(end, chord.end) - Math.max(start, chord.start));
  }
  return frameLength;
}

/** A side that bleeds off the page has no frame. */
function measureInnerPerimeter(box: Box, { width, height }: Size): number {
  return (
    getWidth(box) * (Number(box.top > 0) + Number(box.bottom < height)) +
    getHeight(box) * (Number(box.left > 0) + Number(box.right < width))
  );
}

/** A sparse region is borderless and mostly background: loose figures or a title. */
export type RegionShape = 'framed' | 'borderless' | 'sparse' | 'lettering';

export function classifyRegion(region: Region, frameLength: number, size: Size): RegionShape {
  const unit = getPageUnit(size);
  const solidity = region.pixelCount / computeHullArea(region);
  if (solidity < 0.75 && getHeight(region.box) <= unit * MAX_CAPTION_HEIGHT) return 'lettering';
  const isRectangular = region.pixelCount >= getArea(region.box) * 0.88;
  if (isRectangular || frameLength > measureInnerPerimeter(region.box, size) * 0.45)
    return 'framed';
  const meanRunLength = region.pixelCount / region.runs.length;
  if (meanRunLength < unit * MAX_LETTERING_RUN_LENGTH) return 'lettering';
  return solidity < 0.7 ? 'sparse' : 'borderless';
}
