import { expect, type Page } from '@playwright/test';
import { type ImportedFile, importFiles } from './import-files';
import { getItemCells } from './library-actions';
import {
  getStoredPosition,
  scrubToFraction,
  openReaderSheet,
  waitForReader,
  waitForSheetToClose,
} from './reader-actions';

const BOOK_FRAME_SELECTOR = 'iframe[title="Book page"]';

/** Imports one file into an empty library and opens it. */
export async function importAndOpenBook(page: Page, file: ImportedFile) {
  await importFiles(page, [file]);
  await getItemCells(page).first().tap();
  await waitForReader(page);
}

export function getBookFrame(page: Page) {
  return page.frameLocator(BOOK_FRAME_SELECTOR);
}

export function getSectionFrame(page: Page, sectionIndex: number) {
  return getBookFrame(page).frameLocator(`iframe[data-section-index="${sectionIndex}"]`);
}

/** Measures what is on screen from the browser's layout, independently of the engine's own geometry. */
export function readScreen(page: Page) {
  return getBookFrame(page)
    .locator('main')
    .evaluate((stage) => {
      const bounds = stage.getBoundingClientRect();
      const screen = { text: '', imageCount: 0, sectionIndices: [] as number[] };
      for (const frame of stage.querySelectorAll('iframe')) {
        const frameRect = frame.getBoundingClientRect();
        if (
          frame.style.visibility !== 'visible' ||
          frameRect.bottom <= bounds.top ||
          frameRect.top >= bounds.bottom
        )
          continue;
        const scale = frameRect.width / frame.offsetWidth;
        const isOnScreen = (target: Range | Element) =>
          [...target.getClientRects()].some(
            ({ left, right, top, bottom }) =>
              right > 0 &&
              left < frame.offsetWidth &&
              frameRect.top + bottom * scale > Math.max(bounds.top, frameRect.top) &&
              frameRect.top + top * scale < Math.min(bounds.bottom, frameRect.bottom),
          );
        const section = frame.contentDocument!;
        const range = section.createRange();
        const walker = section.createTreeWalker(section.body, NodeFilter.SHOW_TEXT);
        screen.sectionIndices.push(Number(frame.dataset.sectionIndex));
        screen.imageCount += [...section.querySelectorAll<HTMLImageElement>('img, svg')].filter(
          (image) => image.naturalWidth !== 0 && isOnScreen(image),
        ).length;
        for (let node = walker.nextNode(); node; node = walker.nextNode()) {
          range.selectNodeContents(node);
          if (node.parentElement!.closest('rt') || !isOnScreen(range)) continue;
          if (!node.previousSibling && node.parentElement!.matches('p, h1, h2, li'))
            screen.text += ' ';
          for (const { 0: word, index } of node.nodeValue!.matchAll(
            /[\u3000-\u9FFF]|\s+|[^\s\u3000-\u9FFF]+/g,
          )) {
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            if (word.trim() === '' || isOnScreen(range)) screen.text += word;
          }
        }
      }
      return {
        ...screen,
        text: screen.text
          .replace(/[\u00AD\u2060]/g, '')
          .replace(/\s+/g, ' ')
          .trim(),
      };
    });
}

export async function getVisibleText(page: Page) {
  return (await readScreen(page)).text;
}

export function expectVisibleText(page: Page, expectedText: string) {
  return expect
    .poll(() => getVisibleText(page), { intervals: [30, 100, 250] })
    .toContain(expectedText);
}

export function tapPageEdge(page: Page, side: 'left' | 'right') {
  const { width, height } = page.viewportSize()!;
  return page.touchscreen.tap(side === 'left' ? 1 : width - 1, height / 2);
}

/** The slider's thumb has a width, so the first drag can be a little off. Later drags correct it. */
export async function scrubToPercent(page: Page, expectedPercent: number) {
  let fraction = expectedPercent / 100;
  await expect(async () => {
    const previousPosition = await getStoredPosition(page);
    await scrubToFraction(page, fraction);
    await expect.poll(() => getStoredPosition(page)).not.toEqual(previousPosition);
    const { percent } = (await getStoredPosition(page))!;
    fraction += (expectedPercent - percent) / 100;
    expect(Math.round(percent)).toBe(expectedPercent);
  }).toPass({ intervals: [0], timeout: 30_000 });
}

/** Searches the book, and jumps to the first match. */
export async function goToText(page: Page, text: string) {
  const sheet = await openReaderSheet(page, 'Search');
  await sheet.getByRole('searchbox').fill(text);
  await sheet.getByRole('button').filter({ hasText: text }).first().tap();
  await waitForSheetToClose(page);
}

/** Returns the centre of the first occurrence of `text` in a text node, and optionally selects it. */
function locateText(page: Page, text: string, { shouldSelect = false } = {}) {
  return getBookFrame(page)
    .locator('main')
    .evaluate(
      (stage, options) => {
        for (const frame of stage.querySelectorAll('iframe')) {
          const section = frame.contentDocument!;
          const walker = section.createTreeWalker(section.body, NodeFilter.SHOW_TEXT);
          for (let node = walker.nextNode(); node; node = walker.nextNode()) {
            const index = node.nodeValue!.indexOf(options.text);
            if (index < 0) continue;
            const range = section.createRange();
            range.setStart(node, index);
            range.setEnd(node, index + options.text.length);
            if (options.shouldSelect)
              section.getSelection()!.setBaseAndExtent(node, index, node, range.endOffset);
            const [origin, rect] = [frame.getBoundingClientRect(), range.getClientRects()[0]!];
            return {
              x: origin.x + rect.x + rect.width / 2,
              y: origin.y + rect.y + rect.height / 2,
            };
          }
        }
        throw new Error(`Text not found in the loaded sections: text=${options.text}`);
      },
      { text, shouldSelect },
    );
}

export async function selectText(page: Page, text: string) {
  await locateText(page, text, { shouldSelect: true });
  await page.getByRole('toolbar', { name: 'Selection' }).waitFor();
}

export async function tapText(page: Page, text: string) {
  const { x, y } = await locateText(page, text);
  await page.touchscreen.tap(x, y);
}

/** Returns the text under each drawn mark whose name starts with `kind`. */
export function listMarkedTexts(page: Page, kind: 'highlight' | 'search' = 'highlight') {
  return getBookFrame(page)
    .locator('main')
    .evaluate(
      (stage, prefix) =>
        [...stage.querySelectorAll('iframe')].flatMap((frame) =>
          [...frame.contentDocument!.defaultView!.CSS.highlights].flatMap(([name, ranges]) =>
            name.startsWith(prefix) ? Array.from(ranges, String) : [],
          ),
        ),
      kind,
    );
}
