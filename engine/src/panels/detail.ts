import type { Box } from './box';
import { computePixelDifference, type PageImage } from './page-image';

const MIN_DETAIL_DIFFERENCE = 48;
const MIN_DETAIL_PIXEL_COUNT = 10;

/** Returns whether anything is drawn in `box`, judged by local contrast alone. */
export function hasDetail({ data, width }: PageImage, box: Box): boolean {
  let count = 0;
  for (let y = box.top; y < box.bottom - 2 && count < MIN_DETAIL_PIXEL_COUNT; y += 1) {
    for (let index = y * width + box.left; index < y * width + box.right - 2; index += 1) {
      const difference = Math.max(
        computePixelDifference(data, index, index + 2),
        computePixelDifference(data, index, index + 2 * width),
      );
      if (difference >= MIN_DETAIL_DIFFERENCE) count += 1;
    }
  }
  return count >= MIN_DETAIL_PIXEL_COUNT;
}
