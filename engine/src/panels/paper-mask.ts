import type { Size } from '@endleaf/contracts/geometry';
import { getPageUnit, type PageImage } from './page-image';
import { computeRangeDistance, type PaperColor } from './paper-color';

const PAPER_TOLERANCE = 20;
const MAX_TOLERANCE = 60;
const LEVEL_RATIO = 1.35;
const BLUR_LEVEL_COUNT = 4;
const STAINED_MARGIN_WIDTH = 0.06;

/** Grainy or stained paper has a wide colour range, and also more outliers beyond that range. */
function computeTolerance(color: PaperColor, rangeWeight: number): number {
  const range = Math.max(...color.map(({ low, high }) => high - low));
  return Math.min(MAX_TOLERANCE, PAPER_TOLERANCE + Math.round(range * rangeWeight));
}

/**
 * Encodes a distance from the paper colour in unary: one bit for each geometric level that it
 * exceeds. Bitwise OR and AND then give the maximum and minimum without a branch.
 */
function encodeDistance(distance: number, tolerance: number): number {
  let code = 0;
  for (let level = tolerance; distance > level && code < 255; level *= LEVEL_RATIO)
    code = code * 2 + 1;
  return code;
}

function encodePixels({ data }: PageImage, color: PaperColor, tolerance: number): Uint8Array {
  const [red, green, blue] = color.map((range) =>
    new Uint8Array(256).map((_, value) =>
      encodeDistance(computeRangeDistance(range, value), tolerance),
    ),
  ) as [Uint8Array, Uint8Array, Uint8Array];
  const codes = new Uint8Array(data.length / 4);
  for (let index = 0, offset = 0; index < codes.length; index += 1, offset += 4) {
    codes[index] = red[data[offset]!]! | green[data[offset + 1]!]! | blue[data[offset + 2]!]!;
  }
  return codes;
}

function thresholdCodes(codes: Uint8Array, width: number): Uint8Array {
  const mask = new Uint8Array(codes.length);
  const start = 3 * width;
  const end = codes.length - start;
  for (let index = 0; index < codes.length; index += 1) {
    const code = codes[index]!;
    if (code === 0) {
      mask[index] = 1;
    } else if (code <= 255 >> BLUR_LEVEL_COUNT && index >= start && index < end) {
      // Scaling blends a narrow gutter with the much darker frames on both sides of it.
      const horizontal =
        (codes[index - 2]! | codes[index - 3]!) & (codes[index + 2]! | codes[index + 3]!);
      const vertical =
        (codes[index - 2 * width]! | codes[index - 3 * width]!) &
        (codes[index + 2 * width]! | codes[index + 3 * width]!);
      if (code <= (horizontal | vertical) >> BLUR_LEVEL_COUNT) mask[index] = 1;
    }
  }
  return mask;
}

function markMargin(mask: Uint8Array, codes: Uint8Array, size: Size, maxCode: number): void {
  const { width, height } = size;
  const margin = Math.floor(getPageUnit(size) * STAINED_MARGIN_WIDTH);
  for (let y = 0; y < height; y += 1) {
    const isMarginRow = y < margin || y >= height - margin;
    for (let x = 0; x < width; x += 1) {
      if (!isMarginRow && x === margin) x = width - margin;
      if (codes[y * width + x]! <= maxCode) mask[y * width + x] = 1;
    }
  }
}

/** Returns 1 for each pixel of the paper colour and 0 for ink. */
export function createPaperMask(image: PageImage, color: PaperColor): Uint8Array {
  const tolerance = computeTolerance(color, 0.2);
  const codes = encodePixels(image, color, tolerance);
  const mask = thresholdCodes(codes, image.width);
  // Paper ages most at its edges, so the tolerance there is wider.
  const maxMarginCode = encodeDistance(computeTolerance(color, 1), tolerance) >> 1;
  if (maxMarginCode > 0) markMargin(mask, codes, image, maxMarginCode);
  return mask;
}
