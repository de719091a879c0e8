import { expect, type Page } from '@playwright/test';
import { performDrag } from './gestures';

/** Resolves once the reading mode has reported its first location. */
export function waitForReader(page: Page) {
  return getReaderPercent(page).waitFor();
}

/** The text such as "40%". It is visible with and without the bars. */
export function getReaderPercent(page: Page) {
  return page.getByTestId('reader-percent');
}

/** The text such as "3 of 12" or "4 min left in chapter". */
export function getReaderProgress(page: Page) {
  return page.getByTestId('reader-progress');
}

export async function showReaderBars(page: Page) {
  await waitForReader(page);
  const footer = page.getByTestId('reader-footer');
  // Chromium consumes a tap that ends the fling of a preceding swipe.
  await expect(async () => {
    if (!(await footer.isVisible()))
      await page.getByRole('button', { name: 'Show controls' }).tap({ timeout: 10_000 });
    await footer.waitFor({ timeout: 2000 });
  }).toPass({ timeout: 60_000 });
}

export async function hideReaderBars(page: Page) {
  const footer = page.getByTestId('reader-footer');
  const { width, height } = page.viewportSize()!;
  if (await footer.isVisible()) await page.touchscreen.tap(width / 2, height / 2);
  await footer.waitFor({ state: 'hidden' });
}

export async function openReaderSheet(
  page: Page,
  name: 'Contents' | 'Pages' | 'Appearance' | 'Search',
) {
  await showReaderBars(page);
  await page.getByRole('button', { name, exact: true }).tap();
  const sheet = page.getByRole('dialog', { name });
  await sheet.waitFor();
  return sheet;
}

export function waitForSheetToClose(page: Page) {
  return expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function closeSheet(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).tap();
  await waitForSheetToClose(page);
}

export async function closeReader(page: Page) {
  await showReaderBars(page);
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await page.getByTestId('reader').waitFor({ state: 'detached' });
}

export async function goToPage(page: Page, label: string | number) {
  const sheet = await openReaderSheet(page, 'Pages');
  await sheet.getByLabel('Go to page').fill(String(label));
  await sheet.getByRole('button', { name: 'Go', exact: true }).tap();
  await waitForSheetToClose(page);
}

/** Drags a slider's thumb to `fraction` of its track, measured from the left. */
export async function dragSlider(page: Page, name: string, fraction: number) {
  const slider = page.getByRole('slider', { name });
  await slider.tap({ trial: true });
  const { x, y, width, height } = (await slider.boundingBox())!;
  const getPoint = (value: number) => ({ x: x + width * value, y: y + height / 2 });
  await performDrag(page, getPoint(fraction > 0.5 ? 0.2 : 0.8), getPoint(fraction));
}

export async function scrubToFraction(page: Page, fraction: number) {
  await showReaderBars(page);
  await dragSlider(page, 'Position', fraction);
}

/** Requires an open selection menu. */
export function highlightSelection(page: Page, colour: 'yellow' | 'green' | 'blue' | 'pink') {
  return page.getByRole('radio', { name: `Highlight ${colour}` }).tap();
}

/** Requires an open selection menu. */
export async function addNoteToSelection(page: Page, noteText: string) {
  await page.getByRole('button', { name: 'Note', exact: true }).tap();
  await page.getByLabel('Your note').fill(noteText);
  await page.getByRole('button', { name: 'Save' }).tap();
  await waitForSheetToClose(page);
}

/** Returns the most recently stored position. */
export async function getStoredPosition(page: Page) {
  const [position] = await page.evaluate(() =>
    window.endleaf.querySql<{ locator: string; percent: number; updatedAt: number }>(
      'SELECT locator, percent, updatedAt FROM readingPositions ORDER BY updatedAt DESC',
    ),
  );
  return position;
}
