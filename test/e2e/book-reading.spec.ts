import type { Page } from '@playwright/test';
import {
  expectVisibleText,
  getBookFrame,
  getSectionFrame,
  getVisibleText,
  goToText,
  importAndOpenBook,
  listMarkedTexts,
  readScreen,
  scrubToPercent,
  selectText,
  tapPageEdge,
  tapText,
} from '../support/book-actions';
import {
  BOOK_TITLE,
  createEpubFile,
  generateChapterParagraphs,
  generateChapters,
} from '../support/book-fixtures';
import { performSwipe } from '../support/gestures';
import { openItem, openItemDetails, searchLibrary } from '../support/library-actions';
import { expect, restartApp, test } from '../support/preview-test';
import {
  addNoteToSelection,
  closeReader,
  closeSheet,
  getReaderPercent,
  getReaderProgress,
  getStoredPosition,
  hideReaderBars,
  highlightSelection,
  openReaderSheet,
  scrubToFraction,
  showReaderBars,
  waitForReader,
  waitForSheetToClose,
} from '../support/reader-actions';

async function chooseOption(page: Page, name: string) {
  const sheet = await openReaderSheet(page, 'Appearance');
  await sheet.getByRole('radio', { name, exact: true }).tap();
  await closeSheet(page);
}

/** Runs `navigate`, and returns the text on screen once the new position is stored. */
async function readAfter(page: Page, navigate: () => Promise<unknown>) {
  const previousLocator = (await getStoredPosition(page))?.locator;
  await navigate();
  await expect
    .poll(async () => (await getStoredPosition(page))?.locator, { intervals: [20, 50] })
    .not.toBe(previousLocator);
  return getVisibleText(page);
}

test('acceptance 05 resumes an EPUB at the same location and shows 40%', async ({ page }) => {
  await importAndOpenBook(page, createEpubFile({ chapters: generateChapters(12, 60) }));
  expect(await getStoredPosition(page)).toBeUndefined();
  const expectedText = await readAfter(page, () => scrubToPercent(page, 40));
  expect(expectedText).toContain('Entry5x');

  await restartApp(page);
  await openItem(page, BOOK_TITLE);
  await expect(getReaderPercent(page)).toHaveText('40%');
  await expect(getReaderProgress(page)).toHaveText(/\d+ min left in chapter/);
  expect(await getVisibleText(page)).toBe(expectedText);
});

test('acceptance 06 lists a highlight with its note, and search finds the note', async ({
  page,
}) => {
  const quote = generateChapterParagraphs(3, 30)[11]!.slice(0, 60).trim();
  await importAndOpenBook(page, createEpubFile());
  await goToText(page, 'Entry3x12:');
  await selectText(page, quote);
  await highlightSelection(page, 'yellow');
  await expect.poll(() => listMarkedTexts(page)).toEqual([quote]);
  await tapText(page, quote);
  await expect(page.getByRole('radio', { name: 'Highlight yellow' })).toBeChecked();
  await addNoteToSelection(page, 'Compare the tide tables');
  await readAfter(page, () => scrubToFraction(page, 0.9));
  await closeReader(page);

  await openItemDetails(page, BOOK_TITLE);
  await expect(page.getByText(quote)).toBeVisible();
  await expect(page.getByText('Compare the tide tables')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();

  await searchLibrary(page, 'tide tables');
  await page.getByText('Compare the tide tables').tap();
  await waitForReader(page);
  await expectVisibleText(page, 'Entry3x12:');
  await expect.poll(() => listMarkedTexts(page)).toEqual([quote]);
});

test('20 changes of font size, mode and orientation keep the sentence, position and highlight', async ({
  page,
}) => {
  const quote = generateChapterParagraphs(4, 30)[16]!.slice(0, 50).trim();
  await importAndOpenBook(page, createEpubFile());
  const initialText = await readAfter(page, () => goToText(page, 'Entry4x17:'));
  await selectText(page, quote);
  await highlightSelection(page, 'green');
  const expectedPosition = await getStoredPosition(page);

  const sheet = await openReaderSheet(page, 'Appearance');
  const root = getSectionFrame(page, 3).locator('html');
  let fontSize = 18;
  const changeSize = (delta: number) => async () => {
    for (let count = 0; count < Math.abs(delta); count += 1) {
      await sheet.getByRole('button', { name: delta > 0 ? 'Larger text' : 'Smaller text' }).tap();
      await expect(root).toHaveCSS('font-size', `${(fontSize += Math.sign(delta))}px`);
    }
  };
  const changeFlow = (name: string) => async () => {
    await sheet.getByRole('radio', { name, exact: true }).tap();
    await expect(getBookFrame(page).locator('main.scrolled')).toHaveCount(
      name === 'Scroll' ? 1 : 0,
    );
  };
  const rotateScreen = async () => {
    const { width, height } = page.viewportSize()!;
    await page.setViewportSize({ width: height, height: width });
    await expect
      .poll(() => root.evaluate((element) => element.clientWidth > 500))
      .toBe(height > 500);
  };
  const cycle = [
    changeSize(3),
    rotateScreen,
    changeFlow('Scroll'),
    changeSize(-1),
    rotateScreen,
    changeSize(-3),
    rotateScreen,
    changeFlow('Pages'),
    changeSize(1),
    rotateScreen,
  ];
  for (const applyChange of [...cycle, ...cycle]) {
    await applyChange();
    await expectVisibleText(page, 'Entry4x17:');
    expect(await listMarkedTexts(page)).toEqual([quote]);
  }
  await closeSheet(page);
  expect(await getVisibleText(page)).toBe(initialText);
  await closeReader(page);
  expect(await getStoredPosition(page)).toEqual(expectedPosition);
});

test('pages show every word once, and rapid taps and swipes drop no page', async ({ page }) => {
  const wrapperStyles = ['width: 900px', 'display: inline-block', 'overflow: auto'];
  const chapters = generateChapters(3, 8).map(({ title, body }, index) => ({
    title,
    body: `<div style="${wrapperStyles[index]}">${body}</div>`,
  }));
  await importAndOpenBook(page, createEpubFile({ chapters }));
  const pageTexts = [await getVisibleText(page)];
  while ((await getStoredPosition(page))?.percent !== 100)
    pageTexts.push(await readAfter(page, () => tapPageEdge(page, 'right')));
  const expectedText = [1, 2, 3]
    .flatMap((number) => [`Chapter ${number}`, ...generateChapterParagraphs(number, 8)])
    .join(' ');
  expect(pageTexts.join(' ')).toBe(expectedText);

  await getBookFrame(page)
    .locator('main')
    .evaluate((stage, tapCount) => {
      for (let index = 0; index < 2 * tapCount; index += 1)
        stage.dispatchEvent(
          new PointerEvent(index % 2 === 0 ? 'pointerdown' : 'pointerup', {
            bubbles: true,
            isPrimary: true,
            clientX: 5,
          }),
        );
    }, pageTexts.length - 2);
  await expectVisibleText(page, pageTexts[1]!);
  await performSwipe(page, 'left');
  await expect.poll(() => getVisibleText(page)).toBe(pageTexts[2]);
  await performSwipe(page, 'right');
  await expect.poll(() => getVisibleText(page)).toBe(pageTexts[1]);
  for (let index = 1; index < pageTexts.length; index += 1) await tapPageEdge(page, 'right');
  await expect(page.getByRole('heading', { name: 'The end' })).toBeVisible();
});

test('scrolling continues into the next and previous chapters with few sections loaded', async ({
  page,
}) => {
  await importAndOpenBook(page, createEpubFile({ chapters: generateChapters(14, 16) }));
  await chooseOption(page, 'Scroll');
  await goToText(page, 'Entry3x1:');
  const stage = getBookFrame(page).locator('main');
  const scrollUntil = (distance: number, sectionIndex: number) =>
    expect
      .poll(
        async () => {
          await stage.evaluate((element, top) => element.scrollBy({ top }), distance);
          return (await readScreen(page)).sectionIndices;
        },
        { intervals: [30] },
      )
      .toContain(sectionIndex);
  await scrollUntil(-700, 0);
  await scrollUntil(3000, 12);
  await expect(stage.locator('iframe[data-section-index="2"]')).toHaveCount(0);
  await expect.poll(async () => (await getStoredPosition(page))?.percent).toBeGreaterThan(80);
});

test('contents, search and bookmarks lead to their passages, also after an engine restart', async ({
  page,
}) => {
  await importAndOpenBook(page, createEpubFile());
  await (await openReaderSheet(page, 'Contents')).getByText('Chapter 5').tap();
  await waitForSheetToClose(page);
  await expectVisibleText(page, 'Chapter 5 Entry5x1:');
  await showReaderBars(page);
  await page.getByRole('button', { name: 'Add bookmark' }).tap();
  await expect(page.getByRole('button', { name: 'Remove bookmark' })).toBeVisible();
  await tapPageEdge(page, 'right');
  await showReaderBars(page);
  await expect(page.getByRole('button', { name: 'Add bookmark' })).toBeVisible();

  const expectedText = await readAfter(page, () => goToText(page, 'Entry2x20:'));
  expect(await listMarkedTexts(page, 'search')).toEqual(['Entry2x20:']);
  const engineFrame = await page.getByTitle('Book page').elementHandle();
  await page.evaluate(() => window.endleaf.terminateEngineViews());
  await engineFrame!.waitForElementState('hidden');
  await expectVisibleText(page, expectedText);

  const sheet = await openReaderSheet(page, 'Contents');
  await expect(sheet.getByTestId('current-contents-entry')).toHaveText('Chapter 2');
  await sheet.getByRole('radio', { name: 'Bookmarks' }).tap();
  await sheet.getByTestId('bookmark-row').tap();
  await expectVisibleText(page, 'Chapter 5 Entry5x1:');
});

test('a TXT file reflows, lists its chapters and stores offsets in the decoded text', async ({
  page,
}) => {
  const wrapLines = (paragraph: string) => paragraph.replace(/(.{1,70})(?: |$)/g, '$1\r\n');
  const chapters = [1, 2, 3].map(
    (number) =>
      `CHAPTER ${number}\r\n\r\n${generateChapterParagraphs(number, 60).map(wrapLines).join('\r\n')}`,
  );
  const source = `Café lights are low,\r\n  The ferries come and go.\r\n\r\n${chapters.join('\r\n\r\n')}`;
  await importAndOpenBook(page, {
    name: 'Ledger.txt',
    buffer: Buffer.from(`\uFEFF${source}`, 'utf16le'),
  });
  await expect(getSectionFrame(page, 0).locator('p')).toHaveText([
    'Café lights are low,',
    'The ferries come and go.',
  ]);

  const sheet = await openReaderSheet(page, 'Contents');
  const text = await readAfter(page, () => sheet.getByText('CHAPTER 3').tap());
  expect(text).toContain(generateChapterParagraphs(3, 1)[0]);
  expect((await getStoredPosition(page))?.locator).toBe(`text:${source.indexOf('CHAPTER 3')}`);
  await waitForSheetToClose(page);
  await hideReaderBars(page);
  await selectText(page, 'Entry3x2:');
  await highlightSelection(page, 'blue');
  await expect.poll(() => listMarkedTexts(page)).toEqual(['Entry3x2:']);
});

test('a highlight continues onto the next page, sentence by sentence', async ({ page }) => {
  const sentences = Array.from({ length: 200 }, (_, index) => `The ferry left at ${100 + index}.`);
  const body = `<p>${sentences.join(' ')}</p>`;
  await importAndOpenBook(page, createEpubFile({ chapters: [{ title: 'Timetable', body }] }));
  const pageText = await getVisibleText(page);
  const lastIndex = sentences.findLastIndex((sentence) => pageText.includes(sentence));
  await selectText(page, sentences[0]!);
  await expect(page.getByRole('button', { name: /next (page|sentence)$/ })).toHaveCount(0);

  await selectText(page, sentences[lastIndex]!);
  await page.getByRole('button', { name: 'Continue on the next page' }).tap();
  await page.getByRole('button', { name: 'Add the next sentence' }).tap();
  await page.getByRole('button', { name: 'Add the next sentence' }).waitFor();
  await highlightSelection(page, 'blue');
  await expect
    .poll(() => listMarkedTexts(page))
    .toEqual([sentences.slice(lastIndex, lastIndex + 3).join(' ')]);
  await expectVisibleText(page, sentences[lastIndex + 2]!);
});
