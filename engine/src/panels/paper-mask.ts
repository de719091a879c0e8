import type { PageImage } from './page-image';
import type { PaperColor } from './paper-color';

const PAPER_TOLERANCE = 20;
const MAX_BLURRED_DISTANCE = 90;
const BLUR_RATIO = 0.35;

function computeDistances({ data, width, height }: PageImage, color: PaperColor): Uint8Array {
  const [red, green, blue] = color.map(({ low, high }) =>
    Uint8Array.from({ length: 256 }, (_, value) => Math.max(0, low - value, value - high)),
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

/** Returns 1 for each pixel of the paper colour and 0 for ink. */
export function createPaperMask(image: PageImage, color: PaperColor): Uint8Array {
  const { width } = image;
  const distances = computeDistances(image, color);
  const mask = new Uint8Array(distances.length);
  for (let index = 0; index < mask.length; index += 1) {
    const distance = distances[index]!;
    if (distance <= PAPER_TOLERANCE) {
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
  return mask;
}
