import type { Size } from '@endleaf/contracts/geometry';
import { type Box, getHeight, getWidth } from './box';

type GetInterval = (box: Box) => [start: number, end: number];

interface Partition {
  groups: Box[][];
  /** The largest overlap across the two groups, as a fraction of the shorter box of the pair. */
  overlap: number;
}

/** The boxes of slanted panels overlap although the panels do not. */
const MAX_ROW_OVERLAP = 0.4;
const MIN_SPINE_GAP = 0.03;

function findPartition(boxes: Box[], getInterval: GetInterval): Partition {
  const getCenter = (box: Box): number => (getInterval(box)[0] + getInterval(box)[1]) / 2;
  const sortedBoxes = [...boxes].sort((first, second) => getCenter(first) - getCenter(second));
  const intervals = sortedBoxes.map(getInterval);
  let best: Partition = { groups: [], overlap: Infinity };
  for (let index = 1; index < boxes.length && best.overlap > 0; index += 1) {
    let overlap = 0;
    for (const [firstStart, firstEnd] of intervals.slice(0, index)) {
      for (const [start, end] of intervals.slice(index)) {
        overlap = Math.max(
          overlap,
          (firstEnd - start) / Math.min(firstEnd - firstStart, end - start),
        );
      }
    }
    if (overlap < best.overlap)
      best = { groups: [sortedBoxes.slice(0, index), sortedBoxes.slice(index)], overlap };
  }
  return best;
}

/** Orders rows from the top, and the columns inside a row in the reading direction. */
function sortPageBoxes(boxes: Box[], isRightToLeft: boolean): Box[] {
  if (boxes.length <= 1) return boxes;
  const rows = findPartition(boxes, (box) => [box.top, box.bottom]);
  const columns = findPartition(boxes, (box) =>
    isRightToLeft ? [-box.right, -box.left] : [box.left, box.right],
  );
  const { groups } = rows.overlap <= Math.max(MAX_ROW_OVERLAP, columns.overlap) ? rows : columns;
  return groups.flatMap((group) => sortPageBoxes(group, isRightToLeft));
}

/** Returns the boxes of each page, from the left. The inner margins of a spread are wider than a gutter. */
function splitSpread(boxes: Box[], { width, height }: Size): Box[][] {
  const leftBoxes = boxes.filter((box) => box.right <= width / 2);
  const rightBoxes = boxes.filter((box) => box.left >= width / 2);
  const gap =
    Math.min(...rightBoxes.map((box) => box.left)) - Math.max(...leftBoxes.map((box) => box.right));
  const isSpread =
    width > height &&
    leftBoxes.length + rightBoxes.length === boxes.length &&
    gap >= width * MIN_SPINE_GAP;
  return isSpread ? [leftBoxes, rightBoxes] : [boxes];
}

export function sortInReadingOrder(boxes: Box[], size: Size, isRightToLeft: boolean): Box[] {
  const pages = splitSpread(boxes, size);
  return (isRightToLeft ? pages.reverse() : pages).flatMap((pageBoxes) =>
    sortPageBoxes(pageBoxes, isRightToLeft),
  );
}

/** An inset in the half of `host` where reading starts comes before it, and any other after it. */
export function sortWithInsets(host: Box, insets: Box[], isRightToLeft: boolean): Box[] {
  const isLeading = ({ left, top, right, bottom }: Box): boolean => {
    const offsetX = (left + right - host.left - host.right) / getWidth(host);
    const offsetY = (top + bottom - host.top - host.bottom) / getHeight(host);
    return offsetY + (isRightToLeft ? -offsetX : offsetX) < 0;
  };
  const sortedInsets = sortPageBoxes(insets, isRightToLeft);
  return [
    ...sortedInsets.filter(isLeading),
    host,
    ...sortedInsets.filter((box) => !isLeading(box)),
  ];
}
