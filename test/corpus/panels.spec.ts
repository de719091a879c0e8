import { readFileSync } from 'node:fs';
import { runPanelJob } from '../../dev/inspect/run-panel-job';
import { getArea, intersectBoxes } from '../../engine/src/panels/box';
import { readCorpusManifest, resolveCorpusPath } from '../support/corpus';
import { PAGE_VARIANTS, type PanelBox } from '../support/page-variants';
import { expect, test } from '../support/preview-test';

const MIN_IOU = 0.8;

function isMatch(...panelBoxes: [PanelBox, PanelBox]) {
  const [first, second] = panelBoxes.map(([x, y, width, height]) => ({
    left: x,
    top: y,
    right: x + width,
    bottom: y + height,
  }));
  const sharedArea = getArea(intersectBoxes(first, second));
  return sharedArea / (getArea(first) + getArea(second) - sharedArea) >= MIN_IOU;
}

for (const [variantName, variant] of Object.entries(PAGE_VARIANTS)) {
  test(`detects the panels of the ${variantName} corpus pages`, async ({ page }) => {
    const manifest: { file: string; direction: string; panels: PanelBox[] }[] =
      readCorpusManifest('panels.json');
    const inexactFiles: string[] = [];
    let matchCount = 0;
    let boxCount = 0;
    for (const { file, direction, panels } of manifest) {
      const image = readFileSync(resolveCorpusPath(file));
      const expectedBoxes = (await variant.transformBoxes?.(panels, image)) ?? panels;
      const result = await runPanelJob(
        page,
        await variant.transformImage(image),
        direction === 'rtl',
      );
      const actualBoxes = result.panels.map(({ x, y, width, height }): PanelBox => [
        x,
        y,
        width,
        height,
      ]);
      expect(result.viewRegions).toHaveLength(actualBoxes.length);
      matchCount += expectedBoxes.filter((expected) =>
        actualBoxes.some((actual) => isMatch(expected, actual)),
      ).length;
      boxCount += expectedBoxes.length + actualBoxes.length;
      const isExact =
        actualBoxes.length === expectedBoxes.length &&
        expectedBoxes.every((expected, index) => isMatch(expected, actualBoxes[index]));
      if (!isExact) inexactFiles.push(file);
    }
    expect(
      1 - inexactFiles.length / manifest.length,
      inexactFiles.join('\n'),
    ).toBeGreaterThanOrEqual(variantName === 'original' ? 0.8 : 0.75);
    expect((2 * matchCount) / boxCount).toBeGreaterThanOrEqual(0.9);
  });
}
