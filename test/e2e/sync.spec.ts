import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import { buildEpub } from '../../dev/file-builders/build-epub';
import { waitForApp } from '../../dev/scripts/headless-preview';
import {
  setBillingControls,
  signIn,
  subscribeToPro,
  syncRecords,
} from '../support/account-actions';
import { createEmail } from '../support/api-client';
import {
  expectVisibleText,
  listMarkedTexts,
  selectText,
  tapPageEdge,
} from '../support/book-actions';
import { importFiles } from '../support/import-files';
import { getItemCell, getItemCells, openItem, openItemDetails } from '../support/library-actions';
import { expect, openTab, querySql, setDeviceControls, test } from '../support/preview-test';
import { type ProductionBackend, startProductionBackend } from '../support/production-backend';
import {
  addNoteToSelection,
  closeReader,
  getStoredPosition,
  highlightSelection,
  waitForReader,
} from '../support/reader-actions';

const CHAPTERS = [
  { title: 'One', body: '<p>The ferry left at dawn.</p>' },
  { title: 'Two', body: '<p>The lighthouse was empty.</p>' },
  { title: 'Three', body: '<p>A kettle was still warm.</p>' },
];

let backend: ProductionBackend;

test.beforeAll(async () => void (backend = await startProductionBackend()));
test.afterAll(() => backend.stop());

function listLocalFiles(page) {
  return page.evaluate(() =>
    window.endleaf.services.adapters.fileStorage.listDirectory({ path: 'files' }),
  );
}

function countServerBlobs() {
  return readdirSync(backend.environment.BLOB_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  }).filter((entry) => entry.isFile()).length;
}

async function editField(page, title, label, value) {
  await openItemDetails(page, title);
  await page.getByRole('button', { name: /^Edit/ }).first().tap();
  await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('button', { name: 'Save' }).waitFor({ state: 'detached' });
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
}

test('two browser profiles sync through the real server, PostgreSQL and SMTP', async ({
  page: phone,
  browser,
  previewUrl,
}) => {
  test.slow();
  const { url } = await backend.startInstance();
  const { mailbox } = backend;
  const email = createEmail();
  const tablet = await (await browser.newContext()).newPage();
  const tabletErrors: string[] = [];
  tablet.on(
    'console',
    (message) => message.type() === 'error' && tabletErrors.push(message.text()),
  );
  await tablet.goto(previewUrl);
  await waitForApp(tablet);
  for (const page of [phone, tablet])
    await page.evaluate((backendUrl) => window.endleaf.backend.setBackendUrl(backendUrl), url);

  await test.step('an import appears on the second device with its cover', async () => {
    const coverJpeg = await sharp({
      create: { width: 200, height: 300, channels: 3, background: 'teal' },
    })
      .jpeg()
      .toBuffer();
    await importFiles(phone, [
      {
        name: 'ferry.epub',
        buffer: buildEpub({
          title: 'The Ferry',
          authors: ['Tidewater Tales'],
          chapters: CHAPTERS,
          coverJpeg,
        }),
      },
    ]);
    const purchaseId = randomUUID();
    backend.addPurchase(purchaseId);
    await setBillingControls(phone, { purchaseId });
    for (const page of [phone, tablet]) await openTab(page, 'Settings');
    await signIn(phone, { email, mailbox });
    await subscribeToPro(phone);
    await expect
      .poll(() => querySql(phone, 'SELECT syncState FROM items'))
      .toEqual([{ syncState: 'synced' }]);
    await signIn(tablet, { email, mailbox });
    for (const page of [phone, tablet]) await openTab(page, 'Library');
    await expect
      .poll(() =>
        getItemCell(tablet, 'The Ferry')
          .locator('img')
          .last()
          .evaluate((image: HTMLImageElement) => image.naturalWidth),
      )
      .toBeGreaterThan(0);
    expect([await listLocalFiles(tablet), countServerBlobs()]).toEqual([[], 2]);
  });

  await test.step('opening downloads the file and resumes at the newest position', async () => {
    await openItem(phone, 'The Ferry');
    await waitForReader(phone);
    await tapPageEdge(phone, 'right');
    await expectVisibleText(phone, 'The lighthouse');
    await selectText(phone, 'lighthouse');
    await addNoteToSelection(phone, 'Who kept it?');
    await closeReader(phone);
    await syncRecords(phone);
    await openItem(tablet, 'The Ferry');
    await waitForReader(tablet);
    await expectVisibleText(tablet, 'The lighthouse');
    await expect.poll(() => listMarkedTexts(tablet)).toContain('lighthouse');
    expect(await getStoredPosition(tablet)).toEqual(await getStoredPosition(phone));
  });

  await test.step('an open reader offers a newer position from the other device', async () => {
    await openItem(phone, 'The Ferry');
    await expectVisibleText(phone, 'The lighthouse');
    await tapPageEdge(phone, 'right');
    await expectVisibleText(phone, 'A kettle');
    await closeReader(phone);
    for (const page of [phone, tablet]) await syncRecords(page);
    await tablet.getByRole('button', { name: 'Go there' }).tap();
    await waitForReader(tablet);
    await expect(() => expectVisibleText(tablet, 'A kettle')).toPass();
  });

  await test.step('offline edits on both devices are all kept', async () => {
    for (const page of [phone, tablet]) await setDeviceControls(page, { isOffline: true });
    await selectText(tablet, 'kettle');
    await highlightSelection(tablet, 'green');
    await closeReader(tablet);
    await editField(tablet, 'The Ferry', 'Authors', 'Field Essays');
    await editField(phone, 'The Ferry', 'Title', 'The Last Ferry');
    for (const page of [phone, tablet]) await setDeviceControls(page, { isOffline: false });
    for (const page of [phone, tablet, phone]) await syncRecords(page);
    for (const page of [phone, tablet]) {
      await expect(getItemCell(page, 'The Last Ferry')).toContainText('Field Essays');
      expect(
        await querySql(page, 'SELECT quote, noteText FROM annotations ORDER BY quote'),
      ).toEqual([
        { quote: 'kettle', noteText: null },
        { quote: 'lighthouse', noteText: 'Who kept it?' },
      ]);
    }
  });

  await test.step('"Delete all data" leaves the cloud copy, and signing in restores it', async () => {
    await openTab(tablet, 'Settings');
    await tablet.getByRole('button', { name: 'Delete all data' }).tap();
    await tablet
      .getByRole('dialog')
      .getByRole('button', { name: /^Delete/ })
      .tap();
    await tablet.getByRole('button', { name: 'Import files' }).waitFor();
    await openTab(tablet, 'Settings');
    await signIn(tablet, { email, mailbox });
    await openTab(tablet, 'Library');
    await expect(getItemCell(tablet, 'The Last Ferry')).toBeVisible();
    expect(await querySql(tablet, 'SELECT id FROM annotations WHERE deleted = 0')).toHaveLength(2);
    expect(countServerBlobs()).toBe(2);
  });

  await test.step('a deletion reaches the other device and frees the cloud copy', async () => {
    await openItemDetails(tablet, 'The Last Ferry');
    await tablet.getByRole('button', { name: 'Delete from library' }).tap();
    await tablet.getByRole('dialog').getByRole('button', { name: 'Delete', exact: true }).tap();
    await expect.poll(countServerBlobs).toBe(0);
    await syncRecords(phone);
    await expect(getItemCells(phone)).toHaveCount(0);
    await expect.poll(() => listLocalFiles(phone)).toEqual([]);
    expect(await querySql(phone, 'SELECT id FROM annotations WHERE deleted = 0')).toEqual([]);
  });
  expect(tabletErrors).toEqual([]);
  await tablet.context().close();
});
