import AxeBuilder from '@axe-core/playwright';
import { expect, openTab, test } from '../support/preview-test';
import { SCREEN_TOURS } from '../support/screen-tour';

const MIN_TARGET_SIZE = 44;

/** A sheet that is still fading in has a lower contrast than it will have. */
async function waitForStableScreen(page) {
  let previousMarkup;
  await expect
    .poll(
      async () => {
        const markup = await page.evaluate(() =>
          document.body.innerHTML.replace(/srcdoc="[^"]*"/g, ''),
        );
        const isStable = markup === previousMarkup;
        previousMarkup = markup;
        return isStable;
      },
      { intervals: [150] },
    )
    .toBe(true);
}

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  const smallControls = await page
    .getByRole('button')
    .or(page.getByRole('radio'))
    .or(page.getByRole('tab'))
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            (control) =>
              control.offsetHeight > 0 &&
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map((control) => `target size: ${control.ariaLabel ?? control.textContent}`),
      MIN_TARGET_SIZE,
    );
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(
        ({ id, nodes }) =>
          `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    ...smallControls,
  ];
}

test.use({ viewport: { width: 320, height: 568 } });

for (const [tourName, theme] of [
  ['library', 'Light'],
  ['reader', 'Dark'],
  ['settings', 'True black'],
]) {
  test(`the ${tourName} screens have no serious violation and no small control`, async ({
    page,
  }) => {
    await page.evaluate(() => window.endleaf.importSampleLibrary());
    await openTab(page, 'Settings');
    await page.getByRole('radio', { name: theme }).tap();
    await openTab(page, 'Library');
    const violations = [];
    await SCREEN_TOURS[tourName](page, async (screenName) => {
      await waitForStableScreen(page);
      violations.push(
        ...(await listViolations(page)).map((violation) => `${screenName}: ${violation}`),
      );
    });
    expect(violations).toEqual([]);
  });
}
