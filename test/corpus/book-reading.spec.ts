import path from 'node:path';
import type { Page } from '@playwright/test';
import { getBookFrame, readScreen } from '../support/book-actions';
import { readCorpusManifest, resolveCorpusPath } from '../support/corpus';
import { importFiles } from '../support/import-files';
import { getItemCells } from '../support/library-actions';
import { expect, test } from '../support/preview-test';
import {
  closeReader,
  openReaderSheet,
  waitForReader,
  waitForSheetToClose,
} from '../support/reader-actions';

interface CorpusRow {
  file: string;
  expected: { state?: string; format?: string; textSample?: string };
}

/** Taps through every page. The locations are withheld from the app, which would store each one. */
function turnAllPages(page: Page) {
  return getBookFrame(page)
    .locator('main')
    .evaluate(async (stage) => {
      const channel = Reflect.get(window, 'ReactNativeWebView');
      const { postMessage } = channel;
      const getSectionIndex = () =>
        Number(stage.querySelector<HTMLElement>('iframe[style*="visible"]')!.dataset.sectionIndex);
      const turnPage = () =>
        new Promise<number | null>((resolve) => {
          channel.postMessage = (message: string) => {
            const [name, payload] = JSON.parse(message).a ?? [];
            if (name === 'endReached') resolve(null);
            else if (payload?.cause === 'turn') resolve(payload.location.percent);
            else postMessage(message);
          };
          stage.dispatchEvent(new KeyboardEvent('keydown', { key: 'PageDown', bubbles: true }));
        });
      const pages = [{ percent: 0, sectionIndex: getSectionIndex() }];
      for (let percent = await turnPage(); percent !== null; percent = await turnPage())
        pages.push({ percent, sectionIndex: getSectionIndex() });
      channel.postMessage = postMessage;
      return pages;
    });
}

async function expectTextSample(page: Page, textSample: string) {
  const sheet = await openReaderSheet(page, 'Search');
  await sheet.getByRole('searchbox').fill(textSample);
  await sheet.getByRole('button').filter({ hasText: textSample }).first().tap();
  await waitForSheetToClose(page);
  await expect(async () => {
    const { text } = await readScreen(page);
    const continuesOnNextPage = [...textSample].some((_, index) =>
      text.endsWith(textSample.slice(0, index + 1)),
    );
    expect(text.includes(textSample) || continuesOnNextPage, `text=${text}`).toBe(true);
  }).toPass({ timeout: 30_000 });
}

for (const format of ['epub', 'txt']) {
  test(`every corpus ${format} file reads from first to last page and shows its text`, async ({
    page,
  }, testInfo) => {
    test.setTimeout(600_000);
    const manifest = readCorpusManifest('files.json') as CorpusRow[];
    for (const { file, expected } of manifest) {
      if (expected.format !== format || expected.state !== 'done') continue;
      await test.step(file, async () => {
        await importFiles(page, [resolveCorpusPath('files', file)]);
        await getItemCells(page).first().tap();
        await waitForReader(page);

        const firstScreen = await readScreen(page);
        expect.soft(firstScreen.text.length + firstScreen.imageCount, file).toBeGreaterThan(0);
        const pages = await turnAllPages(page);
        const sectionIndices = [...new Set(pages.map(({ sectionIndex }) => sectionIndex))];
        expect.soft(sectionIndices, file).toEqual([...sectionIndices.keys()]);
        expect
          .soft(
            pages.filter(({ percent }, index) => percent < (pages[index - 1]?.percent ?? 0)),
            file,
          )
          .toEqual([]);
        expect.soft(pages.at(-1)!.percent, file).toBe(pages.length > 1 ? 100 : 0);

        if (expected.textSample) await expectTextSample(page, expected.textSample);
        await page.screenshot({ path: testInfo.outputPath(`${path.basename(file)}.png`) });
        await closeReader(page);
      });
    }
  });
}
