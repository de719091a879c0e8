import type { Page } from '@playwright/test';
import { buildEpub } from '../../dev/file-builders/build-epub';
import { importFiles } from '../support/import-files';
import { getItemCell, openItemDetails } from '../support/library-actions';
import { expect, test } from '../support/preview-test';

const buffer = buildEpub({
  title: 'Slack Water',
  authors: ['Marsh, Ada'],
  description: 'A harbour pilot waits for a tide that does not come. '.repeat(12),
  chapters: [{ title: 'One', body: '<p>Text.</p>' }],
});

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function listStoredFiles(page: Page, directoryPath: string) {
  return page.evaluate(
    (path) => window.endleaf.services.adapters.fileStorage.listDirectory({ path }),
    directoryPath,
  );
}

async function chooseCover(page: Page, image: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, /^Replace cover/).tap(),
  ]);
  await chooser.setFiles({ name: 'cover.png', mimeType: 'image/png', buffer: image });
}

test.beforeEach(async ({ page }) => {
  await importFiles(page, [{ name: 'Tides 02.epub', buffer }]);
  await openItemDetails(page, 'Slack Water');
});

test('edits are validated, guarded, saved, and survive a refresh', async ({ page }) => {
  await getButton(page, 'Show more').tap();
  await expect(getButton(page, 'Show less')).toBeVisible();
  await expect(getButton(page, 'Series From the file name Tides')).toBeVisible();

  await getButton(page, 'Edit details').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill(' ');
  await page.getByRole('textbox', { name: 'Number in series' }).fill('two');
  await getButton(page, 'Save').tap();
  await expect(page.getByText('Enter a title.')).toBeVisible();
  await expect(page.getByText('Enter a number, such as 3 or 2.5.')).toBeVisible();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Keep editing').tap();
  await expect(getButton(page, 'Keep editing')).toBeHidden();

  await page.getByRole('textbox', { name: 'Title' }).fill('Ebb');
  await page.getByRole('textbox', { name: 'Number in series' }).fill('2,5');
  await page.getByRole('textbox', { name: 'Tags' }).fill('holiday');
  await getButton(page, 'Save').tap();
  await getButton(page, /^Refresh metadata/).tap();
  await expect(page.getByText('Metadata refreshed.')).toBeVisible();
  for (const row of [
    'Title Edited by you Ebb',
    'Number in series Edited by you 2.5',
    'Tags Edited by you holiday',
    'Authors From the file’s metadata Ada Marsh',
  ]) {
    await expect(getButton(page, row)).toBeVisible();
  }
  await getButton(page, 'Back').tap();
  await expect(getItemCell(page, 'Ebb')).toBeVisible();
});

test('an item is marked, locked, given a cover, and deleted with its files', async ({ page }) => {
  await getButton(page, 'Mark as read').tap();
  await expect(getButton(page, 'Read again')).toBeVisible();
  await page.getByRole('switch', { name: 'Lock metadata' }).tap();
  await expect(getButton(page, /^Refresh metadata/)).toBeDisabled();

  await chooseCover(page, Buffer.from('not an image'));
  await expect(page.getByText('That picture can’t be used.')).toBeVisible();
  await chooseCover(page, await page.screenshot());
  await expect(getButton(page, 'Replace cover Edited by you')).toBeVisible();
  expect(await listStoredFiles(page, 'covers')).toHaveLength(1);

  await getButton(page, 'Delete from library').tap();
  await getButton(page, 'Delete').tap();
  await expect(getButton(page, 'Import files')).toBeVisible();
  await expect.poll(() => listStoredFiles(page, 'covers')).toEqual([]);
  expect(await listStoredFiles(page, 'files')).toEqual([]);
});
