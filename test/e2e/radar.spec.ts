import { seedItems } from '../support/library-actions';
import { expect, openTab, setDeviceControls, test } from '../support/preview-test';

test('acceptance 08: a snoozed item leaves Radar and returns after 30 days', async ({ page }) => {
  await seedItems(page, [
    { title: 'Half Read', ageDays: 61, percent: 40 },
    { title: 'Recent', ageDays: 10 },
  ]);
  const cards = page.getByTestId('radar-card');
  async function openRadarAfterDays(clockOffsetDays: number) {
    await openTab(page, 'Library');
    await setDeviceControls(page, { clockOffsetDays });
    await openTab(page, 'Radar');
  }

  await openRadarAfterDays(0);
  await expect(cards).toContainText(['Started, 40% read, idle 2 months']);
  await page.getByRole('button', { name: 'Snooze 30 days' }).tap();
  await expect(cards).toHaveCount(0);
  await openRadarAfterDays(29);
  await expect(page.getByText('Nothing forgotten yet')).toBeVisible();
  await openRadarAfterDays(30);
  await expect(cards).toContainText(['Started, 40% read, idle 3 months']);
});

test('"Not interested" can be undone', async ({ page }) => {
  await seedItems(page, [{ title: 'Unopened', ageDays: 90 }]);
  await openTab(page, 'Radar');
  await page.getByRole('button', { name: 'Not interested' }).tap();
  await expect(page.getByTestId('radar-card')).toHaveCount(0);
  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(page.getByTestId('radar-card')).toContainText('Never opened');
});
