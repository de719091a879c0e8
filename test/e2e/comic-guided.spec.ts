import { buildCbr } from '../../dev/file-builders/build-cbr';
import { buildCbz } from '../../dev/file-builders/build-cbz';
import {
  changeComicSettings,
  drawPanelPage,
  drawPlainPage,
  encodePages,
  expectCellAt,
  expectComicView,
  openComic,
  performDoubleTap,
  STAGE_CENTER,
} from '../support/comic-actions';
import { performSwipe } from '../support/gestures';
import { importFiles } from '../support/import-files';
import { getItemCells } from '../support/library-actions';
import { expect, restartApp, test } from '../support/preview-test';
import { getStoredPosition, goToPage } from '../support/reader-actions';

for (const { title, fileName, buildArchive, isRightToLeft } of [
  {
    title: 'a CBZ, left to right',
    fileName: 'Tides.cbz',
    buildArchive: buildCbz,
    isRightToLeft: false,
  },
  {
    title: 'a CBZ, right to left',
    fileName: 'Tides.cbz',
    buildArchive: buildCbz,
    isRightToLeft: true,
  },
  { title: 'a CBR', fileName: 'Tides.cbr', buildArchive: buildCbr, isRightToLeft: false },
]) {
  test(`acceptance 04 guided mode advances one panel, or one page without panels: ${title}`, async ({
    page,
  }) => {
    const [forward, backward] = isRightToLeft
      ? (['right', 'left'] as const)
      : (['left', 'right'] as const);
    const expectedCells = isRightToLeft ? [2, 1, 4, 3] : [1, 2, 3, 4];
    const pages = await encodePages([drawPanelPage(1), drawPlainPage(2), drawPanelPage(3)]);
    await openComic(
      page,
      fileName,
      buildArchive({ pages, comicInfo: { Manga: isRightToLeft ? 'YesAndRightToLeft' : 'No' } }),
    );
    await changeComicSettings(page, 'Guided');

    for (const [panelIndex, cellNumber] of expectedCells.entries()) {
      await expectComicView(page, `Page 1, Panel ${panelIndex + 1} of 4`);
      await expectCellAt(page, STAGE_CENTER, `1/${cellNumber}`);
      await performSwipe(page, forward);
    }
    await expectComicView(page, 'Page 2');
    await expectCellAt(page, STAGE_CENTER, '2/1');
    await performSwipe(page, forward);
    await expectCellAt(page, STAGE_CENTER, `3/${expectedCells[0]}`);
    await expect.poll(() => getStoredPosition(page)).toMatchObject({ locator: '3:1' });

    await performSwipe(page, backward);
    await expectCellAt(page, STAGE_CENTER, '2/1');
    await performSwipe(page, backward);
    await expectComicView(page, 'Page 1, Panel 4 of 4');
  });
}

test('a double tap picks a panel, which survives a mode change and a restart, and the next issue keeps the settings', async ({
  page,
}) => {
  const pages = await encodePages([drawPanelPage(1), drawPlainPage(2)]);
  await importFiles(
    page,
    ['Ebb', 'Flow'].map((title, index) => ({
      name: `${title}.cbz`,
      buffer: buildCbz({ pages, comicInfo: { Title: title, Series: 'Tides', Number: index + 1 } }),
    })),
  );
  const firstIssue = getItemCells(page).filter({ hasText: 'Ebb' });
  await firstIssue.tap();
  await expectComicView(page, 'Page 1');
  await changeComicSettings(page, 'Guided');
  await expectCellAt(page, STAGE_CENTER, '1/1');
  await expectCellAt(page, { x: 195, y: 790 }, 'dark');
  expect(await getStoredPosition(page)).toBeUndefined();

  await performDoubleTap(page, STAGE_CENTER);
  await expectCellAt(page, { x: 215, y: 560 }, '1/4');
  await performDoubleTap(page, { x: 50, y: 560 });
  await expectCellAt(page, STAGE_CENTER, '1/3');
  await expect.poll(() => getStoredPosition(page)).toMatchObject({ locator: '1:3' });

  await changeComicSettings(page, 'Vertical strip');
  await expectComicView(page, 'Page 1');
  await restartApp(page);
  await firstIssue.tap();
  await changeComicSettings(page, 'Guided');
  await expectComicView(page, 'Page 1, Panel 3 of 4');

  await changeComicSettings(page, 'Right to left');
  await goToPage(page, 2);
  await expectCellAt(page, STAGE_CENTER, '2/1');
  await performSwipe(page, 'right');
  // A tap can be lost directly after a swipe, while the sheet is still sliding in.
  const readNextButton = page.getByRole('button', { name: 'Read next' });
  await readNextButton.waitFor();
  await expect(async () => {
    if (await readNextButton.isVisible()) await readNextButton.tap({ timeout: 5000 });
    await expect(readNextButton).toBeHidden({ timeout: 5000 });
  }).toPass();
  await expectCellAt(page, STAGE_CENTER, '1/2');
});
