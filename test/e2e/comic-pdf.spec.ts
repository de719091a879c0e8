import { buildPdf } from '../../dev/file-builders/build-pdf';
import { encryptPdf } from '../../dev/file-builders/encrypt-pdf';
import {
  changeComicSettings,
  drawPanelPage,
  encodePages,
  expectCellAt,
  expectComicView,
  getComicPage,
  STAGE_CENTER,
} from '../support/comic-actions';
import { performSwipe } from '../support/gestures';
import { importFiles } from '../support/import-files';
import { getItemCells, openItemDetails, tapButton } from '../support/library-actions';
import { expect, test } from '../support/preview-test';
import { getReaderProgress, showReaderBars } from '../support/reader-actions';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function buildScannedPdf(pageCount: number) {
  const [jpeg] = await encodePages([drawPanelPage(1)]);
  return buildPdf({ pages: Array(pageCount).fill({ jpeg }) });
}

test('a scanned PDF can be read as a comic, and keeps its page in both modes', async ({ page }) => {
  await importFiles(page, [{ name: 'Tides.pdf', buffer: await buildScannedPdf(21) }]);
  await getItemCells(page).tap();
  await showReaderBars(page);
  await tapButton(page, 'Next page');
  await expect(getReaderProgress(page)).toHaveText('2 of 21');
  await changeComicSettings(page, 'Read as comic', 'Guided');
  await expectCellAt(page, STAGE_CENTER, '1/1');
  await performSwipe(page, 'left');
  await expectCellAt(page, STAGE_CENTER, '1/2');
  await expectComicView(page, 'Page 2, Panel 2 of 4');

  await changeComicSettings(page, 'Read as comic');
  await expect(getComicPage(page)).toHaveCount(0);
  await expect(getReaderProgress(page)).toHaveText('2 of 21');
});

test('a locked PDF can be read as a comic in the session that first unlocks it', async ({
  page,
}) => {
  const buffer = await encryptPdf(await buildScannedPdf(2), 'sesame');
  await importFiles(page, [{ name: 'Tides.pdf', buffer }]);
  await openItemDetails(page, 'Tides');
  await tapButton(page, 'Edit details');
  await page.getByRole('radio', { name: 'Comic' }).tap();
  await tapButton(page, 'Save');
  await tapButton(page, 'Read');
  await page.getByLabel('Password').fill('sesame');
  await page.getByRole('switch', { name: 'Remember on this device' }).tap();
  await tapButton(page, 'Unlock');
  await changeComicSettings(page, 'Read as comic');
  await expectComicView(page, 'Page 1');
  await expectCellAt(page, { x: 100, y: 260 }, '1/1');
  await expect(getReaderProgress(page)).toHaveText('1 of 2');
});
