import type { Point } from '@endleaf/contracts/geometry';
import type { Locator, Page } from '@playwright/test';
import { importFiles } from './import-files';
import { getItemCells } from './library-actions';
import { closeSheet, openReaderSheet, showReaderBars, waitForReader } from './reader-actions';

export const PDF_FRAME_SELECTOR = 'iframe[title="PDF pages"]';

export function getPdfFrame(page: Page) {
  return page.frameLocator(PDF_FRAME_SELECTOR);
}

/** Matches a page once the part of it that is on screen is drawn at full resolution. */
export function getDrawnPageSelector(pageNumber: number) {
  return `.page[data-page-number="${pageNumber}"][aria-busy="false"]:has(canvas)`;
}

export function getPdfPage(page: Page, pageNumber: number) {
  return getPdfFrame(page).locator(getDrawnPageSelector(pageNumber));
}

/** The spans of a page's text layer. A generated PDF has one per line. */
export function getTextLines(page: Page, pageNumber: number) {
  return getPdfPage(page, pageNumber).locator('.text-layer span').filter({ hasText: /\S/ });
}

export async function openOnlyItem(page: Page) {
  await getItemCells(page).first().tap();
  await waitForReader(page);
}

export async function openPdf(page: Page, buffer: Uint8Array) {
  await importFiles(page, [{ name: 'manual.pdf', buffer }]);
  await openOnlyItem(page);
}

export async function getBox(target: Locator) {
  await target.waitFor();
  return (await target.boundingBox())!;
}

export async function getCenter(target: Locator): Promise<Point> {
  const { x, y, width, height } = await getBox(target);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps where `target` is, whichever transparent layer lies over it. */
export async function tapCenter(target: Locator) {
  const { x, y } = await getCenter(target);
  await target.page().touchscreen.tap(x, y);
}

export function waitForAnimations(page: Page) {
  return getPdfFrame(page)
    .locator('.surface')
    .evaluate(async (surface) => {
      await Promise.allSettled(surface.getAnimations().map(({ finished }) => finished));
    });
}

/** Dispatches both taps in one task, so that a slow machine cannot split them. */
export async function doubleTapPdf(page: Page, { x, y }: Point) {
  const frameBox = await getBox(page.locator(PDF_FRAME_SELECTOR));
  await getPdfFrame(page)
    .locator('.scroller')
    .evaluate(
      (scroller, position) => {
        for (const type of ['pointerdown', 'click', 'pointerdown', 'click'])
          scroller.dispatchEvent(new PointerEvent(type, position));
      },
      { clientX: x - frameBox.x, clientY: y - frameBox.y },
    );
  await waitForAnimations(page);
}

export function scrollPdf(page: Page, distance: number) {
  return getPdfFrame(page)
    .locator('.scroller')
    .evaluate((scroller, top) => scroller.scrollBy({ top }), distance);
}

/** Taps the named radio buttons and switches of the appearance sheet. */
export async function changePdfAppearance(page: Page, ...names: string[]) {
  const sheet = await openReaderSheet(page, 'Appearance');
  for (const name of names)
    await sheet.getByRole('radio', { name }).or(sheet.getByRole('switch', { name })).tap();
  await closeSheet(page);
}

/** Uses the mouse, because Chromium moves a touch near either end onto the adjacent button. */
export async function clickScrubber(page: Page, fraction: number) {
  await showReaderBars(page);
  const slider = page.getByRole('slider', { name: 'Position' });
  const { width, height } = await getBox(slider);
  await slider.click({ position: { x: 4 + (width - 8) * fraction, y: height / 2 } });
}
