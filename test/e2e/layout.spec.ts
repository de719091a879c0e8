import { getItemCells, seedItems, tapButton } from '../support/library-actions';
import { expect, querySql, test } from '../support/preview-test';
import { closeSheet } from '../support/reader-actions';

test('an open sheet follows the window and its insets, and a tablet has columns', async ({
  page,
}) => {
  await seedItems(page, [{ title: 'Dust' }, { title: 'Juniper' }]);
  await tapButton(page, 'Show as list');
  await tapButton(page, 'Sort and filter');

  const insets = { left: 59, right: 59 };
  const session = await page.context().newCDPSession(page);
  await page.setViewportSize({ width: 667, height: 375 });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  const heading = page.getByRole('heading', { name: 'Sort and filter' });
  await expect.poll(async () => (await heading.boundingBox())!.x).toBeGreaterThan(insets.left);

  await page.setViewportSize({ width: 1180, height: 820 });
  await closeSheet(page);
  const [firstTop, secondTop] = await getItemCells(page).evaluateAll((cells) =>
    cells.map((cell) => cell.getBoundingClientRect().top),
  );
  expect(secondTop).toBe(firstTop);
});

test.describe('a failed save', () => {
  test.use({ expectedConsoleError: /SQLITE_READONLY/ });

  test('is reported above the open sheet, which keeps its input', async ({ page }) => {
    await seedItems(page, [{ title: 'Dust' }]);
    for (const name of ['Select', 'Select all', 'Add to collection']) await tapButton(page, name);
    const nameField = page.getByRole('textbox', { name: 'New collection' });
    await nameField.fill('Holiday');
    await querySql(page, 'PRAGMA query_only = 1');
    await tapButton(page, 'Create and add');
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('couldn’t be saved');
    await expect(nameField).toHaveValue('Holiday');
  });
});
