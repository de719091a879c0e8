import type { ViewRect } from '@endleaf/contracts/engine/reader';
import { clampValue } from '@endleaf/contracts/geometry';

const GAP_ABOVE = 14;
/** Leaves room for the system's selection handles, which hang below the text. */
const GAP_BELOW = 32;

/** Positions a menu above `anchor`, else below it, else over its middle, always inside `bounds`. */
export function computeMenuPosition({
  anchor,
  bounds,
  width,
  height,
}: {
  anchor: ViewRect;
  bounds: ViewRect;
  width: number;
  height: number;
}): { left: number; top: number } {
  const maxTop = bounds.y + bounds.height - height;
  const candidateTops = [anchor.y - GAP_ABOVE - height, anchor.y + anchor.height + GAP_BELOW];
  const top = candidateTops.find((candidate) => candidate >= bounds.y && candidate <= maxTop);
  return {
    left: clampValue(
      anchor.x + (anchor.width - width) / 2,
      bounds.x,
      bounds.x + bounds.width - width,
    ),
    top: top ?? clampValue(anchor.y + (anchor.height - height) / 2, bounds.y, maxTop),
  };
}
