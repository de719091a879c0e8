import type { Page } from '@playwright/test';
import { PDFDocument, PDFNumber, PDFString } from 'pdf-lib';
import sharp from 'sharp';
import { buildManualPdf } from '../../dev/file-builders/build-manual-pdf';
import { buildPdf } from '../../dev/file-builders/build-pdf';
import { encryptPdf } from '../../dev/file-builders/encrypt-pdf';
import { expectComicView } from '../support/comic-actions';
import { importFiles } from '../support/import-files';
import { getItemCell, openItem, openItemDetails, tapButton } from '../support/library-actions';
import {
  changePdfAppearance,
  getPdfFrame,
  getPdfPage,
  getTextLines,
  openPdf,
  scrollPdf,
} from '../support/pdf-actions';
import { expect, querySql, test } from '../support/preview-test';
import { closeReader, getReaderProgress, showReaderBars } from '../support/reader-actions';

function createRedJpeg() {
  const create = { width: 64, height: 64, channels: 3, background: '#c02020' } as const;
  return sharp({ create }).jpeg().toBuffer();
}

/** Reads the first page's colour in the horizontal middle, at `top` as a fraction of its height. */
function expectColorAt(page: Page, top: number, expectedColor: number[]) {
  const readColor = () =>
    getPdfPage(page, 1)
      .locator('canvas')
      .evaluate((canvas: HTMLCanvasElement, y) => {
        const context = canvas.getContext('2d')!;
        return [
          ...context.getImageData(canvas.width / 2, canvas.height * y, 1, 1).data.slice(0, 3),
        ];
      }, top);
  return expect.poll(readColor).toEqual(expectedColor.map((value) => expect.closeTo(value, -1)));
}

test('a locked PDF imports, asks for its password, remembers it and is then analysed', async ({
  page,
}) => {
  const pdf = await buildPdf({ title: 'Annual Accounts', pages: [{ heading: 'Balance sheet' }] });
  await importFiles(page, [{ name: 'Statement.pdf', buffer: await encryptPdf(pdf, 'sésame 7') }]);
  await openItem(page, 'Statement');
  await page.getByRole('button', { name: 'Cancel' }).tap();
  await page.getByTestId('reader').waitFor({ state: 'detached' });

  await openItem(page, 'Statement');
  await page.getByLabel('Password').fill('sesame');
  await page.getByRole('button', { name: 'Unlock' }).tap();
  await expect(page.getByText('That password isn’t right')).toBeVisible();
  await page.getByLabel('Password').fill('sésame 7');
  await page.getByRole('switch', { name: 'Remember on this device' }).tap();
  await page.getByRole('button', { name: 'Unlock' }).tap();
  await expect(getTextLines(page, 1)).toHaveText(['Balance sheet']);

  await closeReader(page);
  await getItemCell(page, 'Annual Accounts').first().tap();
  await expect(getTextLines(page, 1)).toHaveText(['Balance sheet']);
  expect(
    await querySql(page, `SELECT record ->> '$.contentInfo.pageCount' AS pageCount FROM items`),
  ).toEqual([{ pageCount: 1 }]);
  const keysWithPassword = await page.evaluate(() =>
    Object.keys(localStorage).filter((key) => localStorage.getItem(key)?.includes('sésame')),
  );
  expect(keysWithPassword).toEqual([expect.stringMatching(/^keystore\//)]);
});

test('a password that is not remembered lasts until the reader closes', async ({ page }) => {
  const pdf = await buildPdf({ pages: [{ jpeg: await createRedJpeg() }] });
  await importFiles(page, [{ name: 'Scan.pdf', buffer: await encryptPdf(pdf, 'sesame') }]);
  await openItemDetails(page, 'Scan');
  await tapButton(page, 'Edit details');
  await page.getByRole('radio', { name: 'Comic' }).tap();
  for (const name of ['Save', 'Read']) await tapButton(page, name);
  await page.getByLabel('Password').fill('sesame');
  await tapButton(page, 'Unlock');
  await changePdfAppearance(page, 'Read as comic');
  await expectComicView(page, 'Page 1');

  await closeReader(page);
  await page.getByRole('button', { name: /^(Read|Continue)/ }).tap();
  await expect(page.getByLabel('Password')).toBeVisible();
});

test('a broken page leaves the others readable, and no script runs', async ({ page }) => {
  const pages = ['First', 'Second', 'Third', 'Fourth'].map((heading) => ({ heading }));
  const pdf = await PDFDocument.load(await buildPdf({ pages }));
  const script = PDFString.of('app.alert("script"); this.pageNum = 3;');
  pdf.catalog.set(pdf.context.obj('OpenAction'), pdf.context.obj({ S: 'JavaScript', JS: script }));
  pdf.context.assign(pdf.getPage(1).ref, PDFNumber.of(0));
  let dialogCount = 0;
  page.on('dialog', (dialog) => void dialog.dismiss().then(() => (dialogCount += 1)));

  await openPdf(page, await pdf.save());
  await expect(getTextLines(page, 1)).toHaveText(['First']);
  await expect(getPdfFrame(page).getByText('This page is damaged')).toHaveCount(1);
  await expect(getReaderProgress(page)).toHaveText('1 of 4');
  await scrollPdf(page, 1200);
  await expect(getTextLines(page, 3)).toHaveText(['Third']);
  expect(dialogCount).toBe(0);
});

test('the dark theme inverts the paper and leaves a photograph as it is', async ({ page }) => {
  const jpeg = await createRedJpeg();
  await openPdf(
    page,
    await buildManualPdf({ title: 'Atlas', pageCount: 2, getFigure: () => jpeg }),
  );
  await changePdfAppearance(page, 'Dark');
  await expectColorAt(page, 0.02, [0x13, 0x12, 0x17]);
  await expectColorAt(page, 0.75, [0xc0, 0x20, 0x20]);
  await changePdfAppearance(page, 'Sepia');
  await expectColorAt(page, 0.02, [0xf3, 0xe8, 0xd2]);
});

test('a scan opens in the native view until a setting needs the engine', async ({ page }) => {
  const jpeg = await createRedJpeg();
  await openPdf(page, await buildPdf({ pages: Array.from({ length: 5 }, () => ({ jpeg })) }));
  await expect(page.getByTestId('pdf-view-native')).toBeVisible();
  await showReaderBars(page);
  await expect(page.getByRole('button', { name: /^Listen/ })).toBeDisabled();
  await page.getByRole('button', { name: 'Next page' }).tap();
  await expect(getReaderProgress(page)).toHaveText('2 of 5');

  await changePdfAppearance(page, 'Crop margins');
  await expect(page.getByTestId('pdf-view-engine')).toBeVisible();
  await expect(getPdfPage(page, 2)).toBeInViewport({ ratio: 1 });
  await expect(getReaderProgress(page)).toHaveText('2 of 5');
});
