import { readFileSync } from 'node:fs';
import {
  expectVisibleText,
  goToText,
  importAndOpenBook,
  selectText,
  tapText,
} from '../support/book-actions';
import { expect, querySql, restartApp, setForeground, test } from '../support/preview-test';
import {
  addNoteToSelection,
  closeReader,
  getStoredPosition,
  highlightSelection,
} from '../support/reader-actions';

const textFile = {
  name: 'Tide Log.txt',
  buffer: Buffer.from(
    Array.from({ length: 200 }, (_, index) => `The tide reached mark${index}x on that day.`).join(
      '\n\n',
    ),
  ),
};

test('the notes list filters, exports in reading order and opens a passage', async ({ page }) => {
  await importAndOpenBook(page, textFile);
  await goToText(page, 'mark150x');
  await selectText(page, 'mark150x');
  await addNoteToSelection(page, '# <b>Spring</b> tide');
  await goToText(page, 'mark20x');
  await selectText(page, 'mark20x');
  await highlightSelection(page, 'green');
  await closeReader(page);
  const position = await getStoredPosition(page);

  await page.getByRole('button', { name: 'Notes', exact: true }).tap();
  const cards = page.getByTestId('annotation-card');
  await expect(cards).toHaveText([/mark20x/, /mark150x/]);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export as Markdown' }).tap(),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(
    /^# Tide Log\n[^]*> mark20x[^]*> mark150x\n\n\\# \\<b\\>Spring/,
  );

  await page.getByRole('radio', { name: 'Green' }).tap();
  await expect(cards).toHaveText([/mark20x/]);
  await page.getByRole('button', { name: 'All colours' }).tap();
  await page.getByRole('searchbox', { name: 'Search highlights and notes' }).fill('"sprin');
  await expect(cards).toHaveText([/mark150x/]);
  await cards.tap();
  await expectVisibleText(page, 'mark150x');
  expect(await getStoredPosition(page)).toEqual(position);
  await page.getByRole('button', { name: /^Back to \d+%/ }).tap();
  await expectVisibleText(page, 'mark20x');
});

test('an unfinished note survives the app ending in the background', async ({ page }) => {
  await importAndOpenBook(page, textFile);
  await selectText(page, 'mark3x');
  await page.getByRole('button', { name: 'Note', exact: true }).tap();
  await page.getByLabel('Your note').fill('Half a thou');
  await setForeground(page, false);
  expect(await querySql(page, 'SELECT noteText FROM annotations')).toEqual([
    { noteText: 'Half a thou' },
  ]);
  await restartApp(page);
  await page.getByRole('button', { name: 'Notes', exact: true }).tap();
  await expect(page.getByTestId('annotation-card')).toContainText('Half a thou');
});

test('deleting a note can be undone', async ({ page }) => {
  const listNotes = () => querySql(page, 'SELECT noteText FROM annotations WHERE deleted = 0');
  await importAndOpenBook(page, textFile);
  await selectText(page, 'mark3x');
  await addNoteToSelection(page, 'Keep this');
  await tapText(page, 'mark3x');
  await page.getByRole('button', { name: 'Delete highlight' }).tap();
  await expect.poll(listNotes).toEqual([]);
  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect.poll(listNotes).toEqual([{ noteText: 'Keep this' }]);
});
