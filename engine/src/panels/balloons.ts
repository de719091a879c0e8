import type { Size } from '@endleaf/contracts/geometry';
import {
  type Box,
  expandBox,
  getArea,
  getHeight,
  getWidth,
  intersectBoxes,
  scaleBox,
  uniteBoxes,
} from './box';
import { computePixelDifference, getPageBox, getPageUnit, type PageImage } from './page-image';
import { findComponents, listRuns } from './pixel-set';

const FILL_TOLERANCE = 32;
const MIN_BALLOON_SIDE = 0.025;
const MAX_BALLOON_AREA = 0.2;
const MIN_BALLOON_DENSITY = 0.4;
const OPEN_BALLOON_RADIUS = 0.1;
const WORD_GAP = 0.01;

/** Flood-fills the area that has the colour of `seedIndex`, and marks it in `visited`. */
function fillArea(
  { data, width, height }: PageImage,
  visited: Uint8Array,
  seedIndex: number,
): { box: Box; pixelCount: number } {
  const box = { left: width, top: height, right: 0, bottom: 0 };
  const stack: number[] = [];
  let pixelCount = 0;
  function visitPixel(index: number): void {
    if (visited[index] || computePixelDifference(data, index, seedIndex) > FILL_TOLERANCE) return;
    visited[index] = 1;
    pixelCount += 1;
    stack.push(index);
  }

  visitPixel(seedIndex);
  while (stack.length > 0) {
    const index = stack.pop()!;
    const y = Math.floor(index / width);
    const x = index - y * width;
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x + 1);
    box.bottom = Math.max(box.bottom, y + 1);
    if (x > 0) visitPixel(index - 1);
    if (x < width - 1) visitPixel(index + 1);
    if (y > 0) visitPixel(index - width);
    if (y < height - 1) visitPixel(index + width);
  }
  return { box, pixelCount };
}

function getPixelBox(index: number, width: number): Box {
  const top = Math.floor(index / width);
  return { left: index % width, top, right: (index % width) + 1, bottom: top + 1 };
}

function isFlat({ data, width }: PageImage, index: number): boolean {
  return [-1, 1, -width, width].every(
    (step) => computePixelDifference(data, index, index + step) <= FILL_TOLERANCE / 2,
  );
}

/** Returns the areas of one colour that cuts pass through: balloons and caption boxes. */
export function findCutBalloons(
  image: PageImage,
  backgroundMask: Uint8Array,
  crossings: number[][],
): Box[] {
  const unit = getPageUnit(image);
  const visited = backgroundMask.slice();
  const balloons: Box[] = [];
  for (const crossing of crossings) {
    // A seed on a blurred outline would fill only a part of the balloon.
    let seeds = crossing.filter((index) => !visited[index] && isFlat(image, index));
    while (seeds.length > 0) {
      const { box, pixelCount } = fillArea(image, visited, seeds[0]!);
      const seedBox = seeds
        .filter((index) => visited[index])
        .map((index) => getPixelBox(index, image.width))
        .reduce(uniteBoxes);
      seeds = seeds.filter((index) => !visited[index]);
      if (Math.min(getWidth(box), getHeight(box)) < unit * MIN_BALLOON_SIDE) continue;
      const isCompact =
        getArea(box) <= unit ** 2 * MAX_BALLOON_AREA &&
        pixelCount >= getArea(box) * MIN_BALLOON_DENSITY;
      // The fill leaks out of a balloon whose outline is open, so its extent is estimated.
      balloons.push(
        isCompact ? box : intersectBoxes(box, expandBox(seedBox, unit * OPEN_BALLOON_RADIUS)),
      );
    }
  }
  return balloons;
}

/** Joins adjacent words on the background, such as the text of a balloon without an outline. */
export function groupWords(words: Box[], size: Size): Box[] {
  const cellSize = Math.ceil(getPageUnit(size) * WORD_GAP);
  const grid = scaleBox(getPageBox(size), 1 / cellSize);
  const cells = new Uint8Array(getArea(grid));
  for (const word of words) {
    const { left, top, right, bottom } = intersectBoxes(
      grid,
      scaleBox(expandBox(word, cellSize / 3), 1 / cellSize),
    );
    for (let y = top; y < bottom; y += 1)
      cells.fill(1, y * grid.right + left, y * grid.right + right);
  }
  return findComponents(listRuns(cells, grid.right, 1), 4).map(({ box }) =>
    scaleBox(box, cellSize),
  );
}
