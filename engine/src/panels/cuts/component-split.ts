import { computeContainedFraction, findNearestIndex, getHeight, getWidth } from '../box';
import { findComponents, type PixelSet, type Run } from '../pixel-set';
import { computeHullArea, createRegion, type Region } from '../region';
import { MIN_WEAK_CUT_DEPTH } from './cut';

const MIN_SOLIDITY = 0.88;
const MAX_BOX_OVERLAP = 0.6;

function isSolidPanel(component: PixelSet, unit: number): boolean {
  return (
    Math.min(getWidth(component.box), getHeight(component.box)) >= unit * MIN_WEAK_CUT_DEPTH &&
    component.pixelCount >= computeHullArea(createRegion(component.runs)) * MIN_SOLIDITY
  );
}

/** Separates panels whose gutters are stepped, curved or interlocked. Returns null if there are none. */
export function splitIntoComponents(region: Region, unit: number): Region[] | null {
  const components = findComponents(region.runs, 8);
  const anchors = components
    .filter((component) => isSolidPanel(component, unit))
    .map(({ box }) => box);
  const isNested = anchors.some((box) =>
    anchors.some(
      (other) => other !== box && computeContainedFraction(box, other) > MAX_BOX_OVERLAP,
    ),
  );
  if (anchors.length < 2 || isNested) return null;
  const groups = anchors.map((): Run[][] => []);
  for (const { box, runs } of components) groups[findNearestIndex(box, anchors)]!.push(runs);
  return groups.map((group) =>
    createRegion(
      group.flat().sort((first, second) => first.y - second.y || first.left - second.left),
    ),
  );
}
