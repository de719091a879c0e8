import { clampValue, denormalizeRect, type Rect } from '@endleaf/contracts/geometry';
import { inflateRect, UNIT_RECT } from '../geometry';
import { computeLuminance } from './page-theme';

/** RGBA pixels in rows. */
export type Pixels = Pick<ImageData, 'data' | 'width' | 'height'>;

/** The difference in luminance from the paper at which a pixel is content. */
const MIN_CONTRAST = 40;
/** Scanners leave shadows along the edges, so this fraction of each side is not inspected. */
const EDGE_FRACTION = 0.015;
const CROP_PADDING = 0.02;
/** A sparse page is cropped less, so that its text keeps about the size of the other pages' text. */
const MIN_CROP = { width: 0.62, height: 0.25 };
const PAPER_LUMINANCE = 185;

function getLuminance({ data, width }: Pixels, x: number, y: number): number {
  const offset = (y * width + x) * 4;
  return computeLuminance(data[offset] ?? 0, data[offset + 1] ?? 0, data[offset + 2] ?? 0);
}

/** Widens a span to `minLength`, towards the middle of the page. Returns its start and length. */
function expandSpan(start: number, length: number, minLength: number): [number, number] {
  const clippedStart = Math.max(0, start);
  const end = Math.min(1, start + length);
  const newLength = Math.max(end - clippedStart, minLength);
  return [clampValue((1 - newLength) / 2, end - newLength, clippedStart), newLength];
}

/** Returns the part of a rendered page that is not blank margin, in fractions of the page. */
export function findCropRect(pixels: Pixels): Rect {
  const insetX = Math.floor(pixels.width * EDGE_FRACTION);
  const insetY = Math.floor(pixels.height * EDGE_FRACTION);
  const sideLuminances: number[] = [];
  for (let y = insetY; y < pixels.height - insetY; y += 1)
    for (const x of [insetX, pixels.width - 1 - insetX])
      sideLuminances.push(getLuminance(pixels, x, y));
  const paper = sideLuminances.sort((a, b) => a - b)[sideLuminances.length >> 1] ?? 255;

  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (let y = insetY; y < pixels.height - insetY; y += 1) {
    for (let x = insetX; x < pixels.width - insetX; x += 1) {
      if (Math.abs(getLuminance(pixels, x, y) - paper) < MIN_CONTRAST) continue;
      left = Math.min(left, x / pixels.width);
      right = Math.max(right, (x + 1) / pixels.width);
      top = Math.min(top, y / pixels.height);
      bottom = (y + 1) / pixels.height;
    }
  }
  if (left === Infinity) return UNIT_RECT;
  const content = { x: left, y: top, width: right - left, height: bottom - top };
  const padded = inflateRect(content, CROP_PADDING, CROP_PADDING);
  const [x, width] = expandSpan(padded.x, padded.width, MIN_CROP.width);
  const [y, height] = expandSpan(padded.y, padded.height, MIN_CROP.height);
  return { x, y, width, height };
}

/** Tells a photograph from a scanned text or a diagram, which are mostly paper. */
export function isPhotograph(pixels: Pixels, imageRect: Rect): boolean {
  const area = denormalizeRect(imageRect, {
    x: 0,
    y: 0,
    width: pixels.width,
    height: pixels.height,
  });
  let paperCount = 0;
  let pixelCount = 0;
  for (let y = Math.ceil(area.y); y < Math.floor(area.y + area.height); y += 1) {
    for (let x = Math.ceil(area.x); x < Math.floor(area.x + area.width); x += 1) {
      pixelCount += 1;
      if (getLuminance(pixels, x, y) > PAPER_LUMINANCE) paperCount += 1;
    }
  }
  return pixelCount > 400 && paperCount < pixelCount * 0.55;
}
