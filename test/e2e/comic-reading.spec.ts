import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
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
import { performDrag, performPinch, performSwipe } from '../support/gestures';
import { getItemCells } from '../support/library-actions';
import { expect, test } from '../support/preview-test';
import {
  closeReader,
  getStoredPosition,
  openReaderSheet,
  showReaderBars,
} from '../support/reader-actions';

// The specs of guided mode cover animated steps.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function buildZip64(entries: Record<string, Uint8Array>) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { zip64: true, useWebWorkers: false });
  for (const [name, bytes] of Object.entries(entries))
    await writer.add(name, new Uint8ArrayReader(new Uint8Array(bytes)));
  return writer.close();
}

test('page mode turns by tap and swipe, zooms, pans and jumps by thumbnail', async ({ page }) => {
  const topLeft = { x: 100, y: 260 };
  await openComic(
    page,
    'Tides.cbz',
    buildCbz({ pages: await encodePages([1, 2, 3, 4].map(drawPanelPage)) }),
  );
  await page.touchscreen.tap(370, 400);
  await expectCellAt(page, topLeft, '2/1');
  await performSwipe(page, 'left');
  await expectCellAt(page, topLeft, '3/1');

  await performDoubleTap(page, topLeft);
  await expectCellAt(page, { x: 290, y: 590 }, '3/1');
  await performDrag(page, { x: 380, y: 300 }, { x: 10, y: 300 });
  await expectCellAt(page, STAGE_CENTER, '3/2');
  await performPinch(page, STAGE_CENTER, 0.05);
  await expectCellAt(page, { x: 100, y: 560 }, '3/3');

  const thumbnail = (await openReaderSheet(page, 'Pages')).getByRole('button', { name: 'Page 1' });
  await expect(thumbnail.locator('img')).toHaveJSProperty('naturalWidth', 400);
  await thumbnail.tap();
  await expectCellAt(page, topLeft, '1/1');

  await closeReader(page);
  await expect
    .poll(() =>
      page.evaluate(() =>
        window.endleaf.services.adapters.fileStorage.listDirectory({ path: 'cache/comics' }),
      ),
    )
    .toEqual([]);
});

test('landscape pairs pages from the right in manga, and shows covers and wide pages alone', async ({
  page,
}) => {
  const pages = await encodePages(
    [1, 2, 3, 4, 5, 6].map((number) => drawPlainPage(number, { width: number === 4 ? 1200 : 600 })),
  );
  await openComic(
    page,
    'Tides.cbz',
    buildCbz({ pages, comicInfo: { Manga: 'YesAndRightToLeft' } }),
  );
  await page.setViewportSize({ width: 844, height: 390 });
  await expectCellAt(page, { x: 520, y: 100 }, '1/1');
  await expectCellAt(page, { x: 250, y: 100 }, 'dark');
  for (const [label, leftNumber, rightNumber] of [
    ['Pages 2 and 3', 3, 2],
    ['Page 4', 4, 4],
    ['Pages 5 and 6', 6, 5],
  ] as const) {
    await page.touchscreen.tap(40, 100);
    await expectComicView(page, label);
    await expectCellAt(page, { x: 250, y: 100 }, `${leftNumber}/1`);
    await expectCellAt(page, { x: 600, y: 100 }, `${rightNumber}/1`);
  }
});

test('a strip taller than a texture scrolls to its end and resumes within a page', async ({
  page,
}) => {
  const pages = await encodePages([
    drawPlainPage(1, { width: 840, height: 8400, bandCount: 5 }),
    drawPlainPage(2),
  ]);
  await openComic(page, 'Tower.cbz', buildCbz({ pages }));
  await changeComicSettings(page, 'Vertical strip');
  await showReaderBars(page);
  for (let stepCount = 0; stepCount < 3; stepCount += 1)
    await page.getByRole('button', { name: 'Next page' }).tap();
  await expectCellAt(page, STAGE_CENTER, '1/4');
  await expect.poll(async () => (await getStoredPosition(page))?.locator).toMatch(/^1@0\.50/);

  await closeReader(page);
  await getItemCells(page).tap();
  await expectCellAt(page, STAGE_CENTER, '1/4');
  const endSheet = page.getByRole('dialog', { name: 'The end' });
  await expect(async () => {
    if (!(await endSheet.isVisible())) await performSwipe(page, 'up');
    expect(await endSheet.isVisible()).toBe(true);
  }).toPass({ intervals: [0] });
  await expect.poll(() => getStoredPosition(page)).toMatchObject({ percent: 100 });
});

test('a ZIP64 archive shows every image format in natural order, and a message for an undecodable page', async ({
  page,
}) => {
  const entries = {
    'art/10.gif': await drawPlainPage(5).gif().toBuffer(),
    'art/2.5.webp': await drawPlainPage(3).webp().toBuffer(),
    'art/2.avif': await drawPlainPage(2).avif({ effort: 0 }).toBuffer(),
    '../../art/1.png': await drawPlainPage(1).png().toBuffer(),
    'art/3.jpg': Buffer.from('not an image'),
    'art/11.jpg': await drawPlainPage(6).linear(0, 160).toColourspace('b-w').jpeg().toBuffer(),
    '__MACOSX/art/._1.png': Buffer.from('resource fork'),
  };
  await openComic(page, 'Formats.cbr', await buildZip64(entries));
  async function turnToPage(pageNumber: number, expectedCell?: string) {
    await page.touchscreen.tap(370, 400);
    await expectComicView(page, `Page ${pageNumber}`);
    if (expectedCell) await expectCellAt(page, STAGE_CENTER, expectedCell);
  }
  await expectCellAt(page, STAGE_CENTER, '1/1');
  await turnToPage(2, '2/1');
  await turnToPage(3, '3/1');

  await test.step('with reduced motion, the message arrives without intermediate positions', async () => {
    const message = page.getByText('Page 4 can’t be shown');
    const positions = await message.evaluateHandle((element) => {
      const values = new Set<number>();
      const recordPosition = () => values.add(Math.round(element.getBoundingClientRect().x));
      const observer = new MutationObserver(recordPosition);
      const startRecording = () => {
        recordPosition();
        observer.observe(element.parentElement!, { attributes: true });
      };
      window.addEventListener('pointerdown', startRecording, { capture: true, once: true });
      return values;
    });
    await expect(message).not.toBeInViewport();
    await turnToPage(4);
    await expect(message).toBeInViewport({ ratio: 1 });
    expect(await positions.evaluate((values) => [...values])).toHaveLength(2);
  });

  await turnToPage(5, '5/1');
  await turnToPage(6, '4/4');
});
