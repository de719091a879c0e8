import type { Page } from '@playwright/test';
import { degrees, PDFDocument } from 'pdf-lib';
import { buildManualPdf } from '../../dev/file-builders/build-manual-pdf';
import { performPinch } from '../support/gestures';
import {
  changePdfAppearance,
  getBox,
  getPdfFrame,
  getPdfPage,
  getTextLines,
  openOnlyItem,
  openPdf,
  tapCenter,
} from '../support/pdf-actions';
import { expect, querySql, restartApp, test } from '../support/preview-test';
import {
  addNoteToSelection,
  getReaderProgress,
  highlightSelection,
  openReaderSheet,
} from '../support/reader-actions';

interface Passage {
  /** A page number, a line index and a character offset. */
  start: [number, number, number];
  end: [number, number, number];
}

async function createRange(page: Page, passage: Passage) {
  await getTextLines(page, passage.start[0]).first().waitFor();
  await getTextLines(page, passage.end[0]).first().waitFor();
  return getPdfFrame(page)
    .locator('body')
    .evaluateHandle((body, { start, end }) => {
      const findNode = ([pageNumber, lineIndex]: Passage['start']) =>
        [...body.querySelectorAll(`[data-page-number="${pageNumber}"] .text-layer span`)].at(
          lineIndex,
        )!.firstChild!;
      const range = new Range();
      range.setStart(findNode(start), start[2]);
      range.setEnd(findNode(end), end[2]);
      return range;
    }, passage);
}

async function selectPassage(page: Page, passage: Passage) {
  const range = await createRange(page, passage);
  await range.evaluate((selectedRange) => {
    getSelection()!.removeAllRanges();
    getSelection()!.addRange(selectedRange);
  });
}

/** Checks both lines of the highlight against the text's rectangles, and for ink under them. */
async function expectHighlightOn(page: Page, passage: Passage) {
  await expect(async () => {
    const range = await createRange(page, passage);
    const lines = await range.evaluate((textRange) => {
      const rangeRects = [...textRange.getClientRects()];
      const textRects = [rangeRects[0], rangeRects.at(-1)];
      return [...document.querySelectorAll('.highlight .line')].map((line, index) => {
        const rect = line.getBoundingClientRect();
        const sides = ['left', 'top', 'right', 'bottom'] as const;
        const canvas = line.closest('.page')!.querySelector('canvas')!;
        const frame = canvas.getBoundingClientRect();
        const scale = canvas.width / frame.width;
        const [x, y] = [(rect.x - frame.x) * scale, (rect.y - frame.y) * scale];
        const pixels = canvas
          .getContext('2d')!
          .getImageData(x, y, rect.width * scale, rect.height * scale).data;
        return {
          distance: Math.max(
            ...sides.map((side) => Math.abs(rect[side] - textRects[index]![side])),
          ),
          inkFraction: pixels.filter((value) => value < 200).length / pixels.length,
        };
      });
    });
    expect(lines).toHaveLength(2);
    for (const { distance, inkFraction } of lines) {
      expect(distance).toBeLessThan(1);
      expect(inkFraction).toBeGreaterThan(0.08);
    }
  }).toPass({ timeout: 20_000 });
}

test('a highlight across two lines stays on its words through zoom, rotation, crop and a reload', async ({
  page,
}) => {
  await openPdf(page, await buildManualPdf({ title: 'Manual', pageCount: 3 }));
  const passage: Passage = { start: [1, 20, 30], end: [1, 21, 25] };
  await selectPassage(page, passage);
  const lines = await getTextLines(page, 1).allTextContents();
  await highlightSelection(page, 'green');
  await expectHighlightOn(page, passage);
  expect(await querySql(page, 'SELECT quote, colour, sectionLabel FROM annotations')).toEqual([
    {
      quote: `${lines[20]!.slice(30)} ${lines[21]!.slice(0, 25)}`.trim(),
      colour: 'green',
      sectionLabel: 'Page 1 · Chapter 1',
    },
  ]);

  const getPageWidth = async () => (await getBox(getPdfPage(page, 1))).width;
  await performPinch(page, { x: 195, y: 250 }, 2);
  await expect.poll(getPageWidth).toBeCloseTo(780, -1);
  await expectHighlightOn(page, passage);

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(getPageWidth).toBeCloseTo(1688, -1);
  await expectHighlightOn(page, passage);

  await page.setViewportSize({ width: 390, height: 844 });
  await changePdfAppearance(page, 'Crop margins');
  await expect.poll(getPageWidth).toBeLessThan(760);
  await expectHighlightOn(page, passage);
  const croppedWidth = await getPageWidth();

  await restartApp(page);
  await openOnlyItem(page);
  await expect.poll(getPageWidth).toBeCloseTo(croppedWidth, -1);
  await expectHighlightOn(page, passage);
});

test('a highlight continues onto a rotated page, and a tap on it adds a note', async ({ page }) => {
  const pdf = await PDFDocument.load(await buildManualPdf({ title: 'Manual', pageCount: 3 }));
  pdf.getPage(1).setRotation(degrees(90));
  await openPdf(page, await pdf.save());
  const passage: Passage = { start: [1, -1, 6], end: [2, 0, 7] };
  await selectPassage(page, passage);
  await highlightSelection(page, 'pink');
  await expectHighlightOn(page, passage);

  await tapCenter(getPdfPage(page, 2).locator('.highlight .line'));
  await addNoteToSelection(page, 'Sideways');
  await expect(getPdfFrame(page).locator('.has-note')).toHaveCount(2);
  expect(await querySql(page, 'SELECT quote, noteText FROM annotations')).toEqual([
    { quote: 'the website Topic 2', noteText: 'Sideways' },
  ]);
});

test('search lists its matches and marks the chosen one on the page', async ({ page }) => {
  await openPdf(page, await buildManualPdf({ title: 'Manual', pageCount: 130 }));
  const sheet = await openReaderSheet(page, 'Search');
  await sheet.getByRole('searchbox').fill('TOPIC 13');
  await expect(sheet.getByText('2 matches')).toBeVisible();
  await sheet.getByTestId('search-match').filter({ hasText: 'Page 130 · Chapter 26' }).tap();

  await expect(getReaderProgress(page)).toHaveText('130 of 130');
  const mark = await getBox(getPdfPage(page, 130).locator('.match.is-current .line'));
  const heading = await getBox(getTextLines(page, 130).first());
  expect(Math.hypot(mark.x - heading.x, mark.y - heading.y)).toBeLessThan(3);
  expect(mark.width).toBeLessThan(heading.width * 0.6);
});
