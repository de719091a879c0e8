import type { Rect, Size } from '@endleaf/contracts/geometry';
import { intersectRects, normalizeRect } from '../geometry';

/** The part `area` of a cropped page that is `pageSize` pixels large. */
export interface Tile {
  pageSize: Size;
  area: Rect;
}

/** WebKit refuses a canvas over 16.7 megapixels, and limits the total memory of all canvases. */
export const MAX_CANVAS_PIXELS = 4_200_000;
export const MAX_CANVAS_SIDE = 8192;
const PREVIEW_PIXELS = 1_000_000;
const MAX_TILE_SIDE = 1280;

function fitsOneCanvas({ width, height }: Size): boolean {
  return width * height <= MAX_CANVAS_PIXELS && Math.max(width, height) <= MAX_CANVAS_SIDE;
}

export function getTileFractions({ pageSize, area }: Tile): Rect {
  return normalizeRect(area, { x: 0, y: 0, ...pageSize });
}

/** Covers the whole page: at full resolution if that fits one canvas, and otherwise as a preview. */
export function planBaseTile({ width, height }: Size): Tile {
  const scale = fitsOneCanvas({ width, height })
    ? 1
    : Math.min(
        Math.sqrt(PREVIEW_PIXELS / (width * height)),
        MAX_CANVAS_SIDE / Math.max(width, height),
      );
  const pageSize = {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  };
  return { pageSize, area: { x: 0, y: 0, ...pageSize } };
}

function splitLength(length: number): [start: number, length: number][] {
  const count = Math.ceil(length / MAX_TILE_SIDE);
  const getBoundary = (index: number): number => Math.round((length * index) / count);
  return Array.from({ length: count }, (_, index) => [
    getBoundary(index),
    getBoundary(index + 1) - getBoundary(index),
  ]);
}

/** Covers `region`, in fractions of the page, at full resolution. Empty if the base tile does. */
export function planDetailTiles(pageSize: Size, region: Rect): Tile[] {
  if (fitsOneCanvas(pageSize)) return [];
  const columns = splitLength(pageSize.width);
  return splitLength(pageSize.height)
    .flatMap(([y, height]) =>
      columns.map(([x, width]) => ({ pageSize, area: { x, y, width, height } })),
    )
    .filter((tile) => intersectRects(getTileFractions(tile), region));
}
