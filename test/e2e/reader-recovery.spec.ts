import type { Page } from '@playwright/test';
import {
  expectVisibleText,
  getBookFrame,
  goToText,
  importAndOpenBook,
  listMarkedTexts,
  selectText,
  tapPageEdge,
  tapText,
} from '../support/book-actions';
import { BOOK_TITLE, createEpubFile } from '../support/book-fixtures';
import { openItem } from '../support/library-actions';
import { expect, querySql, restartApp, setForeground, test } from '../support/preview-test';
import {
  closeReader,
  closeSheet,
  getStoredPosition,
  highlightSelection,
  openReaderSheet,
  showReaderBars,
  waitForReader,
  waitForSheetToClose,
} from '../support/reader-actions';

const getReturnButton = (page: Page) => page.getByRole('button', { name: /^Back to \d+%/ });

/** Changes the note text as a sync does, without the reader's involvement. */
function storeNoteText(page: Page, text: string) {
  return page.evaluate(
    (noteText) =>
      window.endleaf.services.database.write(async (context) => {
        await context.db.updateTable('annotations').set({ noteText }).execute();
        context.reportChange('annotations');
      }),
    text,
  );
}

test('the position that a jump replaced is offered after a restart, until it is used', async ({
  page,
}) => {
  await importAndOpenBook(page, createEpubFile());
  await goToText(page, 'Entry5x9:');
  await page.getByRole('button', { name: 'Stay here' }).tap();
  await goToText(page, 'Entry2x4:');
  await expect.poll(async () => (await getStoredPosition(page))?.percent).toBeLessThan(40);

  await restartApp(page);
  await openItem(page, BOOK_TITLE);
  await expectVisibleText(page, 'Entry2x4:');
  await getReturnButton(page).tap();
  await expectVisibleText(page, 'Entry5x9:');
  await closeReader(page);
  await openItem(page, BOOK_TITLE);
  await waitForReader(page);
  await expect(getReturnButton(page)).toHaveCount(0);
});

test('the return point of a jump expires after further scrolling', async ({ page }) => {
  await importAndOpenBook(page, createEpubFile());
  await (await openReaderSheet(page, 'Appearance')).getByRole('radio', { name: 'Scroll' }).tap();
  await closeSheet(page);
  await goToText(page, 'Entry2x4:');
  await expect(getReturnButton(page)).toBeVisible();
  const scrollAndFlush = async () => {
    await getBookFrame(page)
      .locator('main')
      .evaluate((stage) => stage.scrollBy({ top: 100 }));
    await setForeground(page, false);
    await setForeground(page, true);
    return getReturnButton(page).count();
  };
  await expect.poll(scrollAndFlush, { intervals: [150] }).toBe(0);
});

test('the position that listening stored survives an engine restart when the reader regains focus', async ({
  page,
}) => {
  await importAndOpenBook(page, createEpubFile());
  await goToText(page, 'Entry5x9:');
  await expect.poll(() => getStoredPosition(page)).toBeDefined();
  const { locator } = (await getStoredPosition(page))!;
  await goToText(page, 'Entry2x4:');
  await showReaderBars(page);
  await page.getByRole('button', { name: 'Listen', exact: true }).tap();
  await page.getByRole('button', { name: 'Pause', exact: true }).tap();
  await page.getByRole('button', { name: 'Play', exact: true }).waitFor();
  await page.evaluate(
    (value) =>
      window.endleaf.services.database.write(({ db }) =>
        db.updateTable('readingPositions').set({ locator: value }).execute(),
      ),
    locator,
  );
  // A terminated process sends nothing, and iOS reports it only once its view is visible again.
  await getBookFrame(page)
    .locator('main')
    .evaluate(() => Reflect.set(window, 'ReactNativeWebView', { postMessage: () => undefined }));
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await waitForReader(page);
  const engineFrame = await page.getByTitle('Book page').elementHandle();
  await page.evaluate(() => window.endleaf.terminateEngineViews());
  await engineFrame!.waitForElementState('hidden');
  await expectVisibleText(page, 'Entry5x9:');
});

test('a note that arrives while its menu or editor is open is not overwritten', async ({
  page,
}) => {
  const listAnnotations = () => querySql(page, 'SELECT colour, noteText FROM annotations');
  await importAndOpenBook(page, createEpubFile());
  await selectText(page, 'Entry1x2:');
  await highlightSelection(page, 'yellow');
  await expect.poll(() => listMarkedTexts(page)).toEqual(['Entry1x2:']);
  await tapText(page, 'Entry1x2:');
  await page.getByRole('toolbar', { name: 'Selection' }).waitFor();
  await storeNoteText(page, 'First draft');
  await page.getByText('First draft').waitFor();
  await highlightSelection(page, 'pink');
  await expect.poll(listAnnotations).toEqual([{ colour: 'pink', noteText: 'First draft' }]);

  await tapText(page, 'Entry1x2:');
  await page.getByText('First draft').tap();
  await page.getByLabel('Your note').waitFor();
  await storeNoteText(page, 'Second draft');
  await page.getByRole('button', { name: 'Save' }).tap();
  await waitForSheetToClose(page);
  expect(await listAnnotations()).toEqual([{ colour: 'pink', noteText: 'Second draft' }]);
});

test('reading a linked appendix to its last page does not finish the book', async ({ page }) => {
  const chapters = [
    { title: 'One', body: '<p>See <a href="chapter-3.xhtml">the appendix</a>.</p>' },
    { title: 'Two', body: '<p>Unread</p>' },
    { title: 'Appendix', body: '<p>High water</p><p style="break-before: column">Low water</p>' },
  ];
  await importAndOpenBook(page, createEpubFile({ chapters }));
  await tapText(page, 'the appendix');
  await expectVisibleText(page, 'High water');
  await tapPageEdge(page, 'right');
  await expect.poll(async () => (await getStoredPosition(page))?.percent).toBe(100);
  await getReturnButton(page).tap();
  await expectVisibleText(page, 'See the appendix');
  expect(await querySql(page, 'SELECT status FROM readStatuses')).toEqual([{ status: 'reading' }]);
});
