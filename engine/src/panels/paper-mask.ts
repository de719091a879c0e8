import { getPageUnit, type PageImage } from './page-image';
import { computeRangeDistance, type PaperColor } from './paper-color';

const PAPER_TOLERANCE = 20;
const MAX_BLURRED_DISTANCE = 90;
const STAINED_MARGIN_WIDTH = 0.06;
const MAX_STAIN_TOLERANCE = 60;
const BLUR_RATIO = 0.35;

/** Grainy or stained paper has a wide colour range, and also more outliers beyond that range. */
function computeTolerance(color: PaperColor, rangeWeight: number): number {
  const range = Math.max(...color.map(({ low, high }) => high - low));
  return Math.min(MAX_STAIN_TOLERANCE, PAPER_TOLERANCE + Math.round(range * rangeWeight));
}

function computeDistances({ data, width, height }: PageImage, color: PaperColor): Uint8Array {
  const [red, green, blue] = color.map((range) =>
    Uint8Array.from({ length: 256 }, (_, value) => computeRangeDistance(range, value)),
  ) as [Uint8Array, Uint8Array, Uint8Array];
  const distances = new Uint8Array(width * height);
  for (let index = 0, offset = 0; index < distances.length; index += 1, offset += 4) {
    distances[index] = Math.max(
      red[data[offset]!]!,
      green[data[offset + 1]!]!,
      blue[data[offset + 2]!]!,
    );
  }
  return distances;
}

/** Returns the distance from the paper colour that both sides of a pixel reach along `stride`. */
function getSurroundingDistance(distances: Uint8Array, index: number, stride: number): number {
  return Math.min(
    Math.max(
      distances[index - stride]!,
      distances[index - 2 * stride]!,
      distances[index - 3 * stride]!,
    ),
    Math.max(
      distances[index + stride]!,
      distances[index + 2 * stride]!,
      distances[index + 3 * stride]!,
    ),
  );
}

/** Paper ages most at its edges, so the tolerance there is wider. */
function markStainedMargin(
  mask: Uint8Array,
  distances: Uint8Array,
  image: PageImage,
  color: PaperColor,
): void {
  const { width, height } = image;
  const margin = Math.floor(getPageUnit(image) * STAINED_MARGIN_WIDTH);
  const tolerance = computeTolerance(color, 1);
  for (let y = 0; y < height; y += 1) {
    const isMarginRow = y < margin || y >= height - margin;
    for (let x = 0; x < width; x += 1) {
      if (!isMarginRow && x === margin) x = width - margin;
      if (distances[y * width + x]! <= tolerance) mask[y * width + x] = 1;
    }
  }
}

/** Returns 1 for each pixel of the paper colour and 0 for ink. */
export function createPaperMask(image: PageImage, color: PaperColor): Uint8Array {
  const { width } = image;
  const distances = computeDistances(image, color);
  const tolerance = computeTolerance(color, 0.2);
  const mask = new Uint8Array(distances.length);
  for (let index = 0; index < mask.length; index += 1) {
    const distance = distances[index]!;
    if (distance <= tolerance) {
      mask[index] = 1;
    } else if (
      distance < MAX_BLURRED_DISTANCE &&
      index >= 3 * width &&
      index < mask.length - 3 * width
    ) {
      // Scaling blends a narrow gutter with the frames on both sides of it.
      const surroundingDistance = Math.max(
        getSurroundingDistance(distances, index, 1),
        getSurroundingDistance(distances, index, width),
      );
      if (distance < surroundingDistance * BLUR_RATIO) mask[index] = 1;
    }
  }
  markStainedMargin(mask, distances, image, color);
  return mask;
}
