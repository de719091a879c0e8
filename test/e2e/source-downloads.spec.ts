import { PassThrough } from 'node:stream';
import type { Page } from '@playwright/test';
import { performLongPress } from '../support/gestures';
import { closeImportSheet, waitForImport } from '../support/import-files';
import { buildPlainJpeg } from '../support/import-fixtures';
import { tapButton } from '../support/library-actions';
import { expect, querySql, setDeviceControls } from '../support/preview-test';
import {
  addServer,
  downloadAllEntries,
  downloadSourceEntry,
  getSourceCard,
  getSourceEntries,
  getSourceEntry,
  openSourceEntries,
  openSources,
  scrollToSourceEntry,
  searchSource,
} from '../support/source-actions';
import { createServedBook, test } from '../support/source-server';

async function listColumn(page: Page, sql: string) {
  return (await querySql(page, sql)).flatMap(Object.values);
}

test('a catalogue pages and searches, and its metadata overrides the file’s', async ({
  server,
  page,
}) => {
  server.files.push(
    createServedBook('Salt & <Light>', {
      series: { name: 'Tides', index: 2 },
      coverJpeg: await buildPlainJpeg(),
    }),
    ...Array.from({ length: 24 }, (_, index) => createServedBook(`Almanac ${1900 + index}`)),
  );
  await addServer(page, server.opds);
  await openSourceEntries(page, 'Books');
  await expect(getSourceEntry(page, 'Salt & <Light>').locator('img')).toHaveJSProperty(
    'naturalWidth',
    240,
  );
  await downloadSourceEntry(page, 'Salt & <Light>');
  expect(await querySql(page, 'SELECT title, series, seriesIndex FROM items')).toEqual([
    { title: 'Salt & <Light>', series: 'Tides', seriesIndex: 2 },
  ]);

  await scrollToSourceEntry(page, 'Almanac 1923');
  await searchSource(page, 'almanac 192');
  await expect(getSourceEntries(page)).toHaveCount(4);
  await performLongPress(getSourceEntry(page, 'Almanac 1920'));
  await getSourceEntry(page, 'Almanac 1922').tap();
  await waitForImport(page, () => tapButton(page, 'Download selected'));
  await closeImportSheet(page);
  await expect(getSourceEntries(page).filter({ hasText: 'In library' })).toHaveCount(2);
});

test('a whole catalogue downloads once per book, despite a cycle and a broken cover', async ({
  server,
  page,
}) => {
  const fields = { series: { name: 'Tides', index: 1 }, coverJpeg: await buildPlainJpeg() };
  server.files.push(
    createServedBook('.NET at Sea', fields),
    ...Array.from({ length: 11 }, (_, index) => createServedBook(`Almanac ${1900 + index}`)),
  );
  const renderEntry = (href: string) =>
    `<entry><title>More</title><link type="application/atom+xml" href="${href}"/></entry>`;
  const cyclicFeed = `<feed>${['series?a', 'series?b', 'files'].map(renderEntry).join('')}</feed>`;
  server.interceptRequest = ({ url }, reply) =>
    (url.includes('/series') && reply.send(cyclicFeed)) ||
    (url.endsWith('/cover') && reply.code(500).send());

  await addServer(page, server.opds);
  await downloadAllEntries(page, 12);

  expect(await listColumn(page, 'SELECT state FROM importJobs')).toEqual(Array(12).fill('done'));
  expect(await listColumn(page, 'SELECT id FROM watchedDirectories')).toEqual([]);
});

test('a watched WebDAV directory imports new and changed files', async ({ server, page }) => {
  server.files.push(
    createServedBook('Harbour'),
    createServedBook('Estuary'),
    createServedBook('Chart', { fileName: 'Chart.mobi' }),
  );
  await addServer(page, server.webDav);
  await openSourceEntries(page, 'Books');
  await expect(getSourceEntry(page, 'Chart.mobi')).toContainText('Unsupported format: MOBI');
  await downloadAllEntries(page, 2);

  server.files[0] = createServedBook('Harbour, Revised', { fileName: 'Harbour.epub' });
  server.files.push(createServedBook('Delta'));
  await openSources(page);
  await tapButton(page, 'Check for new files');

  await expect(getSourceCard(page, 'Books')).toContainText('3 files');
  await expect
    .poll(() => listColumn(page, 'SELECT title FROM items ORDER BY title'))
    .toEqual(['Delta', 'Estuary', 'Harbour', 'Harbour, Revised'].map((name) => `Embedded ${name}`));
});

test('a download refuses a login page, can be cancelled, and resumes on reconnect', async ({
  server,
  page,
}) => {
  server.files.push(createServedBook('Harbour'));
  const entry = getSourceEntry(page, 'Harbour.epub');
  await addServer(page, server.webDav);
  await getSourceEntry(page, 'Books').waitFor();
  await setDeviceControls(page, { isOffline: true });
  await openSourceEntries(page, 'Books');
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await setDeviceControls(page, { isOffline: false });
  await entry.waitFor();

  server.interceptRequest = (_request, reply) => reply.type('text/html').send('<form>Sign in');
  await tapButton(page, 'Download Harbour.epub');
  await expect(entry).toContainText('The server sent a sign-in page instead of this file');

  server.interceptRequest = (_request, reply) => {
    const endlessBody = new PassThrough();
    const timer = setInterval(() => endlessBody.write('PK'), 200);
    reply.raw.on('close', () => clearInterval(timer));
    return reply.send(endlessBody);
  };
  await tapButton(page, 'Download Harbour.epub');
  await expect(entry).toContainText(/Downloading · \d/);
  await page.getByRole('button', { name: /^Importing 1 of 1/ }).tap();
  await tapButton(page, 'Cancel import');
  await closeImportSheet(page);

  await tapButton(page, 'Download Harbour.epub');
  await expect(entry).toContainText(/Downloading · \d/);
  await setDeviceControls(page, { isOffline: true });
  await expect(entry).toContainText('Waiting for a connection');
  server.interceptRequest = () => false;
  await setDeviceControls(page, { isOffline: false });
  await expect(entry).toContainText('In library');
  expect(await listColumn(page, 'SELECT status FROM sources')).toEqual(['ok']);
});

test('a download that failed on another network is retried when the network changes', async ({
  server,
  page,
}) => {
  server.files.push(createServedBook('Harbour'));
  await setDeviceControls(page, { isMetered: true });
  await addServer(page, server.opds);
  await openSourceEntries(page, 'Books');
  server.interceptRequest = ({ url }, reply) => url.endsWith('/content') && reply.code(502).send();
  await tapButton(page, 'Download Harbour');
  await expect(getSourceEntry(page, 'Harbour')).toContainText('Check the connection');

  server.interceptRequest = () => false;
  await setDeviceControls(page, { isMetered: false });
  await expect(getSourceEntry(page, 'Harbour')).toContainText('In library');
});
