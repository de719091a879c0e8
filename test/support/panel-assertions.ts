import type { Panel } from '@endleaf/contracts/engine/panel-jobs';
import { type Box, computeContainedFraction } from '../../engine/src/panels/box';
import { detectPanels } from '../../engine/src/panels/detect-panels';
import { createBox, type DrawnPage } from './drawn-page';

export function detectBoxes(page: DrawnPage, isRightToLeft = false) {
  const convertToPixels = ({ x, y, width, height }: Panel) =>
    createBox(
      Math.round(x * page.width),
      Math.round(y * page.height),
      Math.round((x + width) * page.width),
      Math.round((y + height) * page.height),
    );
  const { panels, viewRegions } = detectPanels(page, { isRightToLeft });
  return { panels: panels.map(convertToPixels), viewRegions: viewRegions.map(convertToPixels) };
}

/** `tolerance` is in pixels. A cut through a balloon may lie anywhere in the gutter. */
export function expectPanels(
  page: DrawnPage,
  expectedBoxes: Box[],
  isRightToLeft = false,
  tolerance = 4,
) {
  const precision = -Math.log10(2 * tolerance + 1);
  expect(detectBoxes(page, isRightToLeft).panels).toEqual(
    expectedBoxes.map((box) =>
      Object.fromEntries(
        Object.entries(box).map(([side, value]) => [side, expect.closeTo(value, precision)]),
      ),
    ),
  );
}

export function expectShownWhole(page: DrawnPage, box: Box) {
  expect(
    detectBoxes(page).viewRegions.map((region) => computeContainedFraction(box, region)),
  ).toContain(1);
}
