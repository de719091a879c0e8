import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { readCorpusManifest, resolveCorpusPath } from '../support/corpus';
import { importFiles } from '../support/import-files';
import { getItemCells } from '../support/library-actions';
import { clickScrubber, getPdfPage } from '../support/pdf-actions';
import { expect, test } from '../support/preview-test';
import {
  closeReader,
  getReaderProgress,
  getStoredPosition,
  waitForReader,
} from '../support/reader-actions';

interface CorpusRow {
  file: string;
  expected: { format?: string; state?: string; pageCount: number; password?: string };
}

/** The renderers hint and smooth text differently, so they are compared on a coarse grid. */
const GRID_SIZE = 24;
/** The mean difference, as a fraction of the page's mean darkness. A blank canvas has 1. */
const MAX_RELATIVE_DIFFERENCE = 0.35;
const MAX_CELL_DIFFERENCE = 48;
/** The renderers anchor a note's icon at different corners on a rotated page. */
const MAX_OUTLIER_FRACTION = 0.02;
/** The files of one test share a start of the app. */
const FILES_PER_TEST = 9;

const manifest: CorpusRow[] = readCorpusManifest('files.json');
const rows = manifest.filter(
  ({ expected }) => expected.format === 'pdf' && expected.state !== 'failed',
);

function getFilePath({ file }: CorpusRow) {
  return resolveCorpusPath('files', file);
}

function sampleGrid(image: Buffer) {
  return sharp(image).removeAlpha().resize(GRID_SIZE, GRID_SIZE, { fit: 'fill' }).raw().toBuffer();
}

function computeMean(values: number[]) {
  return values.reduce((sum, value) => sum + value) / values.length;
}

async function readAspectRatio(image: Buffer) {
  const { width, height } = await sharp(image).metadata();
  return width / height;
}

async function capturePage(page: Page, pageNumber: number) {
  const dataUrl = await getPdfPage(page, pageNumber)
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
  return Buffer.from(dataUrl.split(',')[1]!, 'base64');
}

async function renderReference(row: CorpusRow, pageNumber: number) {
  const { password } = row.expected;
  const { stdout } = await promisify(execFile)(
    'pdftoppm',
    [
      ...`-q -png -cropbox -scale-to 1100 -f ${pageNumber} -l ${pageNumber}`.split(' '),
      ...(password ? ['-upw', password] : []),
      getFilePath(row),
    ],
    { encoding: 'buffer', maxBuffer: 2 ** 26 },
  );
  return stdout;
}

async function expectSimilarRendering(page: Page, row: CorpusRow, pageNumber: number) {
  const [image, reference] = await Promise.all([
    capturePage(page, pageNumber),
    renderReference(row, pageNumber),
  ]);
  const outputName = `${path.parse(row.file).name}-${pageNumber}`;
  writeFileSync(test.info().outputPath(`${outputName}-endleaf.png`), image);
  writeFileSync(test.info().outputPath(`${outputName}-pdftoppm.png`), reference);

  const [cells, expectedCells] = await Promise.all([sampleGrid(image), sampleGrid(reference)]);
  const differences = [...cells].map((value, index) => Math.abs(value - expectedCells[index]!));
  const darkness = Math.max(0.1, 255 - computeMean([...expectedCells]));
  const relativeDifference = computeMean(differences) / darkness;
  const outliers = differences.filter((difference) => difference > MAX_CELL_DIFFERENCE);
  const message = `file=${row.file}, pageNumber=${pageNumber}`;
  expect
    .soft(await readAspectRatio(image), message)
    .toBeCloseTo(await readAspectRatio(reference), 1);
  expect.soft(relativeDifference, message).toBeLessThan(MAX_RELATIVE_DIFFERENCE);
  expect.soft(outliers.length / cells.length, message).toBeLessThan(MAX_OUTLIER_FRACTION);
}

async function checkFile(page: Page, row: CorpusRow) {
  const { pageCount, password } = row.expected;
  await importFiles(page, [getFilePath(row)]);
  await getItemCells(page).first().tap();
  if (password) {
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByRole('button', { name: 'Unlock' }).tap();
  }
  await waitForReader(page);

  const readPageNumber = async () =>
    Number(
      /([\d,]+) of /.exec(await getReaderProgress(page).innerText())?.[1]?.replaceAll(',', '') ?? 0,
    );
  let pageNumber = 0;
  for (const fraction of [0, 1, 0.5].slice(0, pageCount)) {
    if (fraction > 0) await clickScrubber(page, fraction);
    await expect.poll(readPageNumber, { intervals: [25] }).not.toBe(pageNumber);
    pageNumber = await readPageNumber();
    if (fraction === 1) expect(pageNumber).toBe(pageCount);
    await expectSimilarRendering(page, row, pageNumber);
  }
  await closeReader(page);
  if (pageCount > 1)
    await expect.poll(() => getStoredPosition(page)).toMatchObject({ locator: String(pageNumber) });
}

// Without a GPU, compositing dominates the run, so the screen is short and nothing is animated.
test.use({
  deviceScaleFactor: 2,
  viewport: { width: 390, height: 568 },
  contextOptions: { reducedMotion: 'reduce' },
});

for (let start = 0; start < rows.length; start += FILES_PER_TEST) {
  const batch = rows.slice(start, start + FILES_PER_TEST);
  test(`corpus PDFs ${start + 1} to ${start + batch.length} render their first, middle and last page like pdftoppm`, async ({
    page,
  }) => {
    for (const row of batch) await test.step(row.file, () => checkFile(page, row));
  });
}
