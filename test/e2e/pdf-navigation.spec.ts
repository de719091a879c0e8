import { PDFDocument } from 'pdf-lib';
import { buildManualPdf, MANUAL_LINK_URL } from '../../dev/file-builders/build-manual-pdf';
import { performPinch, performSwipe } from '../support/gestures';
import {
  changePdfAppearance,
  doubleTapPdf,
  getBox,
  getCenter,
  getPdfFrame,
  getPdfPage,
  getTextLines,
  openOnlyItem,
  openPdf,
  PDF_FRAME_SELECTOR,
  scrollPdf,
  tapCenter,
  waitForAnimations,
} from '../support/pdf-actions';
import { expect, restartApp, test } from '../support/preview-test';
import {
  getReaderProgress,
  getStoredPosition,
  goToPage,
  openReaderSheet,
  showReaderBars,
  waitForSheetToClose,
} from '../support/reader-actions';

test('the outline, printed labels, thumbnails and links all lead to their pages', async ({
  page,
}) => {
  await openPdf(
    page,
    await buildManualPdf({ title: 'Manual', pageCount: 24, frontMatterPageCount: 4 }),
  );
  await expect(getReaderProgress(page)).toHaveText('i (1 of 24)');
  expect(await getStoredPosition(page)).toBeUndefined();

  await tapCenter(getTextLines(page, 1).filter({ hasText: 'See the middle' }));
  await expect(getReaderProgress(page)).toHaveText('9 (13 of 24)');
  const linkedPage = await getBox(getPdfPage(page, 13));
  expect(-linkedPage.y / linkedPage.height).toBeCloseTo(0.48, 1);
  expect(await getPdfFrame(page).locator('.page').count()).toBeLessThan(7);
  await page.getByRole('button', { name: 'Back to page i' }).tap();
  await tapCenter(getTextLines(page, 1).filter({ hasText: 'Visit the website' }));
  await expect(page.getByRole('dialog')).toContainText(MANUAL_LINK_URL);
  await page.getByRole('button', { name: 'Cancel' }).tap();
  await waitForSheetToClose(page);

  const thumbnail = (await openReaderSheet(page, 'Pages')).getByLabel('Page iii');
  await expect(thumbnail.locator('img')).toHaveJSProperty('naturalHeight', 400);
  await thumbnail.tap();
  await expect(getReaderProgress(page)).toHaveText('iii (3 of 24)');
  await waitForSheetToClose(page);

  await goToPage(page, '2');
  await expect(getReaderProgress(page)).toHaveText('2 (6 of 24)');

  await (await openReaderSheet(page, 'Contents')).getByText('Chapter 4').tap();
  await expect(getReaderProgress(page)).toHaveText('12 (16 of 24)');
  await expect(getTextLines(page, 16).first()).toHaveText('Topic 16 in brief');
});

test('the page buttons of a document work, and a long outline is complete', async ({ page }) => {
  const manual = await buildManualPdf({ title: 'Manual', pageCount: 40, pagesPerChapter: 1 });
  const pdf = await PDFDocument.load(manual);
  for (const [pageIndex, action] of ['NextPage', 'LastPage'].entries()) {
    const link = { Subtype: 'Link', Rect: [250, 400, 350, 440], A: { S: 'Named', N: action } };
    pdf.getPage(pageIndex).node.addAnnot(pdf.context.register(pdf.context.obj(link)));
  }
  await openPdf(page, await pdf.save());
  await tapCenter(getPdfPage(page, 1).getByRole('link').last());
  await expect(getReaderProgress(page)).toHaveText('2 of 40');
  await tapCenter(getPdfPage(page, 2).getByRole('link'));
  await expect(getReaderProgress(page)).toHaveText('40 of 40');
  await expect((await openReaderSheet(page, 'Contents')).getByText('Chapter 40')).toBeVisible();
});

test('the offset within a page survives a restart of the app and crashes of the engine', async ({
  page,
}) => {
  await openPdf(page, await buildManualPdf({ title: 'Manual', pageCount: 12 }));
  await scrollPdf(page, 2400);
  const { y: expectedTop } = await getBox(getPdfPage(page, 5));
  await expect.poll(async () => (await getStoredPosition(page))?.locator).toMatch(/^5@0\.29/);
  const position = await getStoredPosition(page);

  await restartApp(page);
  await openOnlyItem(page);
  expect((await getBox(getPdfPage(page, 5))).y).toBeCloseTo(expectedTop, 0);

  for (const expectedView of ['engine', 'native']) {
    const frame = await page.locator(PDF_FRAME_SELECTOR).elementHandle();
    await page.evaluate(() => window.endleaf.terminateEngineViews());
    await frame!.waitForElementState('hidden');
    await expect(page.getByTestId(`pdf-view-${expectedView}`)).toBeVisible();
    expect((await getBox(getPdfPage(page, 5))).y).toBeCloseTo(expectedTop, 0);
  }
  expect(await getStoredPosition(page)).toEqual(position);
});

test('a double tap fits a column, and a pinch zooms sharply about its centre', async ({ page }) => {
  await openPdf(page, await buildManualPdf({ title: 'Paper', pageCount: 3, columnCount: 2 }));
  const rightColumnLine = getTextLines(page, 1).nth(75);
  await doubleTapPdf(page, await getCenter(rightColumnLine));
  const fittedLine = await getBox(rightColumnLine);
  expect(fittedLine.x).toBeCloseTo(10, -1);
  expect((await getBox(getPdfPage(page, 1))).width / 390).toBeCloseTo(2.68, 1);

  await doubleTapPdf(page, { x: 195, y: 300 });
  expect((await getBox(getPdfPage(page, 1))).width).toBe(390);

  const center = { x: 195, y: 300 };
  const findPagePoint = async () => {
    const { x, y, width, height } = await getBox(getPdfPage(page, 1));
    return { x: (center.x - x) / width, y: (center.y - y) / height };
  };
  const { x, y } = await findPagePoint();
  for (const scale of [3, 2]) {
    await performPinch(page, center, scale);
    await waitForAnimations(page);
  }
  await expect.poll(async () => (await getBox(getPdfPage(page, 1))).width).toBeCloseTo(2340, -1);
  expect(await findPagePoint()).toEqual({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) });
  const tile = getPdfPage(page, 1).locator('canvas').last();
  await expect
    .poll(() => tile.evaluate((canvas: HTMLCanvasElement) => canvas.width - canvas.offsetWidth))
    .toBe(0);
});

test('a link, a search match, margin crop and a page turn keep the whole column on a zoomed-in screen', async ({
  page,
}) => {
  const paper = await buildManualPdf({ title: 'Paper', pageCount: 4, columnCount: 2 });
  const pdf = await PDFDocument.load(paper);
  const destination = [pdf.getPage(2).ref, 'XYZ', 50, 770, null];
  const link = { Subtype: 'Link', Rect: [310, 300, 520, 500], Dest: destination };
  pdf.getPage(0).node.addAnnot(pdf.context.register(pdf.context.obj(link)));
  await openPdf(page, await pdf.save());
  const expectFittedColumn = (pageNumber: number) =>
    expect
      .poll(async () => (await getBox(getTextLines(page, pageNumber).first())).x)
      .toBeCloseTo(10, -1);

  await doubleTapPdf(page, await getCenter(getTextLines(page, 1).nth(75)));
  await tapCenter(getPdfPage(page, 1).getByRole('link').last());
  await expectFittedColumn(3);

  const sheet = await openReaderSheet(page, 'Search');
  await sheet.getByRole('searchbox').fill('2 in brief');
  await getPdfFrame(page)
    .locator('.scroller')
    .evaluate((scroller) => scroller.scrollBy({ left: 400 }));
  await sheet.getByTestId('search-match').tap();
  await expect(getReaderProgress(page)).toHaveText('2 of 4');
  await expectFittedColumn(2);

  const getLineWidth = async () => (await getBox(getTextLines(page, 2).nth(1))).width;
  const expectedWidth = await getLineWidth();
  await changePdfAppearance(page, 'Crop margins');
  await expect.poll(async () => (await getBox(getPdfPage(page, 2))).width).toBeLessThan(1000);
  expect(await getLineWidth()).toBeCloseTo(expectedWidth, -1);

  await changePdfAppearance(page, 'Crop margins', 'Single page');
  await getTextLines(page, 3).first().waitFor({ state: 'attached' });
  await showReaderBars(page);
  await page.getByRole('button', { name: 'Next page' }).tap();
  await expectFittedColumn(3);
});

test('the single-page layout turns by swipe and by tap, up to the end', async ({ page }) => {
  await openPdf(page, await buildManualPdf({ title: 'Manual', pageCount: 3 }));
  await changePdfAppearance(page, 'Single page');
  await expect.poll(async () => (await getBox(getPdfPage(page, 1))).y).toBeGreaterThan(100);

  await performSwipe(page, 'left');
  await expect(getReaderProgress(page)).toHaveText('2 of 3');
  await performSwipe(page, 'right');
  await expect(getReaderProgress(page)).toHaveText('1 of 3');
  for (const expectedProgress of ['2 of 3', '3 of 3']) {
    await page.touchscreen.tap(380, 300);
    await expect(getReaderProgress(page)).toHaveText(expectedProgress);
  }
  await expect.poll(() => getStoredPosition(page)).toMatchObject({ locator: '3', percent: 100 });
  await performSwipe(page, 'left');
  await expect(page.getByRole('dialog', { name: 'The end' })).toBeVisible();
});
