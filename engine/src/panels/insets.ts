import { type Box, computeContainedFraction, getArea, getHeight, getWidth } from './box';
import { findComponents, listRuns, type PixelSet } from './pixel-set';
import { computeHullArea, createRegion } from './region';
import type { Segmentation } from './segmentation';

const MIN_HOST_AREA = 0.25;
/** More than the height of a caption box. */
const MIN_INSET_SIDE = 0.15;
const MAX_HOST_FRACTION = 0.4;
const MIN_CONTAINED_FRACTION = 0.9;
/** An ellipse fills 0.79 of its box, and a square skewed by 3 degrees 0.9. */
const MIN_BOX_COVERAGE = 0.88;
const MIN_HULL_COVERAGE = 0.97;
/** Artwork touches its frame. The lettering of a rectangular balloon does not. */
const MIN_INK_FRACTION = 0.15;

/** Returns the area between the first and the last pixel of each row. */
function computeEnclosedArea({ runs }: PixelSet): number {
  return runs.reduce((sum, { y, left, right }, index) => {
    const previous = runs[index - 1];
    return sum + right - (previous?.y === y ? previous.right : left);
  }, 0);
}

function isFramedPicture(component: PixelSet): boolean {
  const hullArea = computeHullArea(createRegion(component.runs));
  return (
    hullArea >= getArea(component.box) * MIN_BOX_COVERAGE &&
    computeEnclosedArea(component) >= hullArea * MIN_HULL_COVERAGE &&
    component.pixelCount >= hullArea * MIN_INK_FRACTION
  );
}

/** Returns the closed rectangular frames inside `host` that paper separates from its artwork. */
export function findInsets({ paperMask, width, unit }: Segmentation, host: Box): Box[] {
  if (getArea(host) < unit ** 2 * MIN_HOST_AREA) return [];
  const inkRuns = listRuns(paperMask.subarray(0, Math.ceil(host.bottom) * width), width, 0, {
    firstRow: Math.floor(host.top),
  });
  const components = findComponents(inkRuns, 8).filter(
    ({ box }) => Math.min(getWidth(box), getHeight(box)) >= unit * MIN_INSET_SIDE,
  );
  const isNested = (box: Box, container: Box): boolean =>
    getArea(box) <= getArea(container) * MAX_HOST_FRACTION &&
    computeContainedFraction(box, container) >= MIN_CONTAINED_FRACTION;
  const frames = components
    .filter((component) => isNested(component.box, host) && isFramedPicture(component))
    .map(({ box }) => box);
  return frames.filter((box) =>
    frames.every((other) => other === box || computeContainedFraction(box, other) < 1),
  );
}
