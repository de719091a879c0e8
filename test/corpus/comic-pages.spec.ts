import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expectComicView } from '../support/comic-actions';
import { readCorpusManifest, resolveCorpusPath } from '../support/corpus';
import { importFiles } from '../support/import-files';
import { getItemCells } from '../support/library-actions';
import { expect, test } from '../support/preview-test';

const manifest: { file: string; expected: { state?: string; pageCount?: number } }[] =
  readCorpusManifest('files.json');

async function expectArtwork(page: Page, pageNumber: number) {
  await expectComicView(page, `Page ${pageNumber}`);
  await expect(page.getByText(`Page ${pageNumber} can’t be shown`)).toHaveCount(0);
  await expect
    .poll(async () => {
      const { channels } = await sharp(
        await page.screenshot({ clip: { x: 60, y: 280, width: 270, height: 260 } }),
      ).stats();
      return Math.max(...channels.map(({ stdev }) => stdev));
    })
    .toBeGreaterThan(5);
}

for (const { file, expected } of manifest) {
  if (!/\.cb[rz]$/i.test(file) || expected.state !== 'done') continue;
  test(`${file} shows pages that are not blank`, async ({ page }) => {
    await importFiles(page, [resolveCorpusPath('files', file)]);
    await getItemCells(page).tap();
    await expectArtwork(page, 1);
    if (expected.pageCount === 1) return;
    await page.getByRole('button', { name: 'Show controls' }).tap();
    await page.getByRole('button', { name: 'Next page' }).tap();
    await expectArtwork(page, 2);
  });
}
