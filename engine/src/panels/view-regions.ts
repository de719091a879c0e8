import { type Box, computeContainedFraction, computeGap, uniteBoxes } from './box';

/** Extends each panel over the fragments nearest to it. */
export function computeViewRegions(panels: Box[], fragments: Box[]): Box[] {
  const viewRegions = [...panels];
  for (const fragment of fragments) {
    const costs = panels.map(
      (panel) => computeGap(fragment, panel) - computeContainedFraction(fragment, panel),
    );
    const index = costs.indexOf(Math.min(...costs));
    viewRegions[index] = uniteBoxes(viewRegions[index]!, fragment);
  }
  return viewRegions;
}
