import { expect, openTab, test } from '../support/preview-test';

test('each tab opens its screen', async ({ page }) => {
  for (const name of ['Collections', 'Radar', 'Settings', 'Library'] as const) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
});
