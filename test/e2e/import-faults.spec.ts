import type { Page } from '@playwright/test';
import { unzipSync, zipSync } from 'fflate';
import { buildCbr } from '../../dev/file-builders/build-cbr';
import { buildCbz } from '../../dev/file-builders/build-cbz';
import { ARCHIVE_ENTRY_TIME } from '../../dev/file-builders/build-epub';
import { buildPdf } from '../../dev/file-builders/build-pdf';
import { generateParagraphs } from '../../dev/file-builders/generate-prose';
import { createSeededRandom, type SeededRandom } from '../../dev/file-builders/seeded-random';
import { chooseFiles, importFiles } from '../support/import-files';
import {
  buildBookFile,
  buildPlainJpeg,
  countStoredFiles,
  setProviderControls,
} from '../support/import-fixtures';
import { expect, querySql, restartApp, test } from '../support/preview-test';

const MUTATION_COUNT = 500;

function mutateBytes(random: SeededRandom, bytes: Uint8Array) {
  const start = random.generateInteger(0, bytes.length - 1);
  const length = random.generateInteger(1, 32);
  const [head, tail] = [bytes.subarray(0, start), bytes.subarray(start + length)];
  return Buffer.concat(
    random.pickElement([
      [head],
      [head, tail],
      [head, random.generateBytes(length), tail],
      [head, Buffer.alloc(length, random.pickElement([0, 0xff])), tail],
      [head, random.generateBytes(length), bytes.subarray(start)],
    ]),
  );
}

/** Keeps the ZIP valid, so that the damage reaches the XML and image parsers. */
function mutateZipEntry(random: SeededRandom, archive: Uint8Array) {
  const entries = unzipSync(archive);
  const name = random.pickElement(Object.keys(entries));
  return Buffer.from(
    zipSync(
      { ...entries, [name]: mutateBytes(random, entries[name]) },
      { mtime: ARCHIVE_ENTRY_TIME },
    ),
  );
}

/** Makes a storage method complete its work and never return, and marks the page when it has. */
function suspendAfterCall(page: Page, methodName: 'computeFileHash' | 'readRange' | 'moveFile') {
  return page.evaluate((name) => {
    const { fileStorage } = window.endleaf.services.adapters;
    const callMethod = fileStorage[name] as (options: unknown) => Promise<unknown>;
    fileStorage[name] = async (options) => {
      await callMethod(options);
      document.documentElement.dataset.suspendedMethod = name;
      return new Promise<never>(() => undefined);
    };
  }, methodName);
}

test('an import that is killed after copying, in analysis or before its commit resumes', async ({
  page,
}) => {
  const stages = [
    ['computeFileHash', 'red'],
    ['readRange', 'green'],
    ['moveFile', 'blue'],
  ] as const;
  for (const [methodName, coverColor] of stages) {
    await suspendAfterCall(page, methodName);
    await page.evaluate(() => window.endleaf.importing.openSheet());
    await chooseFiles(page, [
      buildBookFile(`The ${coverColor} book`, { coverJpeg: await buildPlainJpeg(coverColor) }),
    ]);
    await expect(page.locator('html')).toHaveAttribute('data-suspended-method', methodName);
    await restartApp(page);
    await expect
      .poll(() => querySql(page, 'SELECT state FROM importJobs'))
      .toEqual([{ state: 'done' }]);
  }
  expect(await querySql(page, 'SELECT id FROM items')).toHaveLength(3);
  expect(await countStoredFiles(page)).toEqual({ files: 3, covers: 3, temporary: 0 });
});

test(`${MUTATION_COUNT} seeded mutations each end as done or failed`, async ({ page }) => {
  const random = createSeededRandom(process.env.PROPERTY_SEED ?? 1);
  const jpeg = await buildPlainJpeg('teal', 20, 30);
  const comic = { pages: [jpeg, jpeg], comicInfo: { Series: 'Harbour', Number: 1 } };
  const paragraphs = generateParagraphs(random, 3);
  const fixtures = Object.entries({
    epub: buildBookFile('Harbour', { coverJpeg: jpeg }).buffer,
    pdf: await buildPdf({ title: 'Harbour', pages: [{ paragraphs }, { jpeg }] }),
    cbz: buildCbz(comic),
    cbr: buildCbr(comic),
    txt: Buffer.from(paragraphs.join('\n')),
  });
  const filesByContent = new Map<string, { name: string; buffer: Buffer }>();
  while (filesByContent.size < MUTATION_COUNT) {
    const [format, bytes] = random.pickElement(fixtures);
    const isEntryMutation = ['epub', 'cbz'].includes(format) && random.generateInteger(0, 1) === 1;
    const buffer = (isEntryMutation ? mutateZipEntry : mutateBytes)(random, bytes);
    filesByContent.set(buffer.toString('latin1'), {
      name: `mutation-${filesByContent.size}.${format}`,
      buffer,
    });
  }
  await setProviderControls(page, { isAccessPersistent: false });
  await importFiles(page, [...filesByContent.values()]);

  const jobs = await querySql<{ state: string; error: string }>(
    page,
    'SELECT fileName, state, error FROM importJobs',
  );
  expect(jobs).toHaveLength(MUTATION_COUNT);
  expect(new Set(jobs.map(({ state }) => state))).toEqual(new Set(['done', 'failed']));
  expect(jobs.filter(({ error }) => ['internal', 'timeout', 'terminated'].includes(error))).toEqual(
    [],
  );
  const addedCount = jobs.filter(({ state }) => state === 'done').length;
  expect(await querySql(page, 'SELECT id FROM items')).toHaveLength(addedCount);
  expect(await countStoredFiles(page)).toMatchObject({ files: addedCount, temporary: 0 });
});
