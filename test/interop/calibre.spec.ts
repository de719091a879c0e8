import { rmSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { chooseDirectory, waitForImport } from '../support/import-files';
import { buildBookFile, buildPlainJpeg, writeDirectoryTree } from '../support/import-fixtures';
import { tapButton } from '../support/library-actions';
import { expect, querySql } from '../support/preview-test';
import { closeReader } from '../support/reader-actions';
import {
  addServer,
  downloadAllEntries,
  downloadSourceEntry,
  fillServerForm,
  getFormField,
  getSourceEntries,
  getSourceEntry,
  openServer,
  openSourceEntries,
  openSources,
  searchSource,
} from '../support/source-actions';
import { readSourceEntry, test } from './interop-test';
import { createCalibre, createLogin, createTemporaryDirectory } from './real-servers';

const FIRST_TITLE = 'Salt #1 + 100% 吾輩は猫';
const SECOND_TITLE = 'Ebb & Flow';
const login = createLogin();

let stateDirectory: string;
let calibre: ReturnType<typeof createCalibre>;
let mainLibrary: string;
let otherLibrary: string;

// One worker runs these in order, because Calibre permits one process per user.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  stateDirectory = createTemporaryDirectory();
  calibre = createCalibre(stateDirectory);
  mainLibrary = path.join(stateDirectory, 'Novels');
  otherLibrary = path.join(stateDirectory, 'Second 書庫');
  const coverJpeg = await buildPlainJpeg();
  const buildVolume = (title: string, index: number) =>
    buildBookFile(title, { series: { name: 'Tides', index }, subjects: ['To read'], coverJpeg })
      .buffer;
  writeDirectoryTree(stateDirectory, {
    'main/first.epub': buildVolume(FIRST_TITLE, 1),
    'main/second.epub': buildVolume(SECOND_TITLE, 2.5),
    'main/second.txt': 'The ferry left at dawn.\n'.repeat(500),
    'other/third.epub': buildBookFile('Estuary', { coverJpeg }).buffer,
  });
  await calibre.addBooks(mainLibrary, path.join(stateDirectory, 'main'));
  await calibre.addBooks(otherLibrary, path.join(stateDirectory, 'other'));
  await calibre.addUser(login);
});
test.afterAll(() => rmSync(stateDirectory, { recursive: true, force: true }));

async function searchAndRead(page: Page) {
  await searchSource(page, 'to be or (not "');
  await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
  await searchSource(page, '100% + 吾輩');
  await expect(getSourceEntries(page)).toHaveCount(1);
  await expect
    .poll(() =>
      getSourceEntry(page, FIRST_TITLE)
        .locator('img')
        .evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
  await downloadSourceEntry(page, FIRST_TITLE);
  await readSourceEntry(page, FIRST_TITLE, 'EPUB');
}

test('open server: libraries, a whole series, and a choice of formats', async ({
  runServer,
  page,
}) => {
  const host = await runServer(calibre.startServer([mainLibrary, otherLibrary]));
  await addServer(page, { type: 'Calibre', address: `${host}/#library_id=Novels&panel=book_list` });
  await openSourceEntries(page, 'Second 書庫', 'All books');
  await downloadSourceEntry(page, 'Estuary');

  await page.getByRole('navigation').getByRole('button', { name: 'Home' }).tap();
  await openSourceEntries(page, 'Novels', 'Series', 'Tides');
  await expect(getSourceEntries(page)).toContainText([FIRST_TITLE, SECOND_TITLE]);
  await downloadAllEntries(page, 2);
  expect(
    await querySql(
      page,
      "SELECT title, seriesIndex, record ->> '$.metadata.tags.value' AS tags FROM items WHERE series = 'Tides' ORDER BY 2",
    ),
  ).toEqual([
    { title: FIRST_TITLE, seriesIndex: 1, tags: '["To read"]' },
    { title: SECOND_TITLE, seriesIndex: 2.5, tags: '["To read"]' },
  ]);

  await openSourceEntries(page, SECOND_TITLE);
  await page.getByRole('button', { name: /^Download TXT/ }).tap();
  await tapButton(page, 'Open TXT');
  await closeReader(page);
});

test('Digest: a wrong password or type, search, and duplicates from the directory', async ({
  runServer,
  page,
}) => {
  const address = await runServer(calibre.startServer(['--enable-auth', mainLibrary]));
  await openSources(page);
  await fillServerForm(page, { type: 'WebDAV', address, ...login, password: 'incorrect' });
  await tapButton(page, 'Test connection');
  await expect(page.getByRole('alert')).toContainText('not as a WebDAV server');
  await page.getByRole('radio', { name: 'Calibre' }).tap();
  await tapButton(page, 'Test connection');
  await expect(page.getByRole('alert')).toContainText('auth_failed');

  await getFormField(page, 'Password').fill(login.password);
  await tapButton(page, 'Save');
  await openServer(page);
  await searchAndRead(page);

  // The server rewrote the EPUB, so only the UUID in the sidecar identifies the stored file.
  await page.evaluate(() => window.endleaf.importing.openSheet());
  await waitForImport(page, () => chooseDirectory(page, mainLibrary));
  expect(await querySql(page, "SELECT state FROM importJobs WHERE fileName LIKE 'Salt%'")).toEqual([
    { state: 'duplicate' },
  ]);
});

test('Basic with a URL prefix: OPDS and the JSON API agree on a book', async ({
  runServer,
  page,
}) => {
  const host = await runServer(
    calibre.startServer(['--enable-auth', '--auth-mode=basic', '--url-prefix=/books', mainLibrary]),
  );
  await addServer(page, { type: 'OPDS', address: `http://${host}/books`, ...login, name: 'Feed' });
  await searchAndRead(page);

  await addServer(page, { type: 'Calibre', address: `${host}/books/opds`, ...login });
  await openSourceEntries(page, 'Newest');
  await expect(getSourceEntry(page, FIRST_TITLE)).toContainText('In library');
  await downloadSourceEntry(page, SECOND_TITLE);
});
