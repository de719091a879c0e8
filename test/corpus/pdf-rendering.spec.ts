import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { importFiles } from '../support/import-files';
import { getItemCells } from '../support/library-actions';
import { getPdfPage, clickScrubber } from '../support/pdf-actions';
import { expect, test } from '../support/preview-test';
import { getStoredPosition } from '../support/reader-actions';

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

const corpusDirectory = process.env.CORPUS_DIRECTORY;
const manifest: CorpusRow[] = corpusDirectory
  ? JSON.parse(readFileSync(path.join(corpusDirectory, 'files.json'), 'utf8'))
  : [];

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

test.use({ deviceScaleFactor: 2 });

for (const { file, expected } of manifest) {
  if (expected.format !== 'pdf' || expected.state === 'failed') continue;

  test(`${file} renders its first, middle and last page like pdftoppm`, async ({ page }) => {
    const filePath = path.resolve(corpusDirectory!, 'files', file);
    const { pageCount, password } = expected;
    await importFiles(page, [filePath]);
    await getItemCells(page).first().tap();
    if (password) {
      await page.getByLabel('Password', { exact: true }).fill(password);
      await page.getByRole('button', { name: 'Unlock' }).tap();
    }

    const readPageNumber = async () => parseInt((await getStoredPosition(page))?.locator ?? '1');
    let pageNumber = 0;
    for (const fraction of [0, 1, 0.5].slice(0, pageCount)) {
      if (fraction > 0) await clickScrubber(page, fraction);
      await expect.poll(readPageNumber).not.toBe(pageNumber);
      pageNumber = await readPageNumber();
      if (fraction === 1) expect(pageNumber).toBe(pageCount);

      const dataUrl = await getPdfPage(page, pageNumber)
        .locator('canvas')
        .evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
      const image = Buffer.from(dataUrl.split(',')[1]!, 'base64');
      const reference = execFileSync(
        'pdftoppm',
        [
          ...`-q -png -cropbox -scale-to 1100 -f ${pageNumber} -l ${pageNumber}`.split(' '),
          ...(password ? ['-upw', password] : []),
          filePath,
        ],
        { maxBuffer: 2 ** 26 },
      );
      writeFileSync(test.info().outputPath(`${pageNumber}-endleaf.png`), image);
      writeFileSync(test.info().outputPath(`${pageNumber}-pdftoppm.png`), reference);

      const [cells, expectedCells] = await Promise.all([sampleGrid(image), sampleGrid(reference)]);
      const differences = [...cells].map((value, index) => Math.abs(value - expectedCells[index]!));
      const darkness = Math.max(0.1, 255 - computeMean([...expectedCells]));
      const relativeDifference = computeMean(differences) / darkness;
      const outliers = differences.filter((difference) => difference > MAX_CELL_DIFFERENCE);
      const message = `pageNumber=${pageNumber}`;
      expect
        .soft(await readAspectRatio(image), message)
        .toBeCloseTo(await readAspectRatio(reference), 1);
      expect.soft(relativeDifference, message).toBeLessThan(MAX_RELATIVE_DIFFERENCE);
      expect.soft(outliers.length / cells.length, message).toBeLessThan(MAX_OUTLIER_FRACTION);
    }
  });
}
