import type { Point } from '@endleaf/contracts/geometry';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { importFiles } from './import-files';
import { getItemCells } from './library-actions';
import { closeSheet, hideReaderBars, openReaderSheet } from './reader-actions';

export const STAGE_CENTER = { x: 195, y: 410 };

const COLOR_STEP = 40;
const PANEL_BLUE = 200;

/** The red channel encodes the page number, and the green channel the cell number. */
function formatCellColor(pageNumber: number, cellNumber: number) {
  return `rgb(${pageNumber * COLOR_STEP},${cellNumber * COLOR_STEP},${PANEL_BLUE})`;
}

function drawSvg(width: number, height: number, shapes: string[]) {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes.join('')}</svg>`,
    ),
  ).flatten({ background: 'white' });
}

/** Four framed panels. Cells 1 and 2 are the top row from the left. `pageNumber` is 1 to 6. */
export function drawPanelPage(pageNumber: number) {
  return drawSvg(
    600,
    900,
    [0, 1, 2, 3].map(
      (index) =>
        `<rect x="${30 + (index % 2) * 280}" y="${30 + Math.floor(index / 2) * 430}" width="260" height="410" stroke="black" stroke-width="4" fill="${formatCellColor(pageNumber, index + 1)}"/>`,
    ),
  );
}

/** Full-width bands without gutters, numbered from the top. */
export function drawPlainPage(
  pageNumber: number,
  { width = 600, height = 900, bandCount = 1 } = {},
) {
  return drawSvg(
    width,
    height,
    Array.from(
      { length: bandCount },
      (_, index) =>
        `<rect y="${(index * height) / bandCount}" width="${width}" height="${height / bandCount}" fill="${formatCellColor(pageNumber, index + 1)}"/>`,
    ),
  );
}

export function encodePages(images: sharp.Sharp[]) {
  return Promise.all(images.map((image) => image.jpeg({ quality: 90 }).toBuffer()));
}

export function getComicPage(page: Page) {
  return page.getByTestId('comic-page');
}

/** Waits until the view has the accessible name `label` and its images have loaded. */
export async function expectComicView(page: Page, label: string) {
  await expect(getComicPage(page)).toHaveAccessibleName(label);
  await expect(getComicPage(page)).not.toHaveAttribute('aria-busy', 'true');
}

/** Waits until the pixel at `point` belongs to `expectedCell` ("page/cell"), or is "dark". */
export async function expectCellAt(page: Page, point: Point, expectedCell: string) {
  // `page.screenshot` also prepares every frame of the page, and compresses the image.
  const client = await page.context().newCDPSession(page);
  async function readCell() {
    const { data } = await client.send('Page.captureScreenshot', { optimizeForSpeed: true });
    const [red, green, blue] = await sharp(Buffer.from(data, 'base64'))
      .extract({ left: point.x, top: point.y, width: 1, height: 1 })
      .raw()
      .toBuffer();
    return blue < PANEL_BLUE / 3
      ? 'dark'
      : `${Math.round(red / COLOR_STEP)}/${Math.round(green / COLOR_STEP)}`;
  }
  await expect.poll(readCell, { intervals: [50] }).toBe(expectedCell);
  await client.detach();
}

export async function openComic(page: Page, name: string, buffer: Uint8Array) {
  await importFiles(page, [{ name, buffer }]);
  await getItemCells(page).tap();
  await expectComicView(page, 'Page 1');
}

/** Taps the options and switches called `names` in the Appearance sheet. */
export async function changeComicSettings(page: Page, ...names: string[]) {
  const sheet = await openReaderSheet(page, 'Appearance');
  for (const name of names) {
    const options = { name, exact: true };
    await sheet.getByRole('radio', options).or(sheet.getByRole('switch', options)).tap();
  }
  await closeSheet(page);
  await hideReaderBars(page);
}

/** Sends both taps at once, so that a busy machine cannot separate them. */
export async function performDoubleTap(page: Page, point: Point) {
  const client = await page.context().newCDPSession(page);
  await Promise.all(
    (['touchStart', 'touchEnd', 'touchStart', 'touchEnd'] as const).map((type) =>
      client.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: type === 'touchStart' ? [point] : [],
      }),
    ),
  );
  await client.detach();
}
