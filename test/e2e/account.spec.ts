import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { DEFAULT_BACKEND_CONTROLS } from '../../dev/backend/backend-controls';
import { CATALOG_BOOKS } from '../../dev/backend/sample-catalog';
import { buildCbz } from '../../dev/file-builders/build-cbz';
import { buildEpub } from '../../dev/file-builders/build-epub';
import sharp from 'sharp';
import {
  completeSignIn,
  getSyncToggle,
  setBackendControls,
  setBillingControls,
  signIn,
  subscribeToPro,
} from '../support/account-actions';
import { importFiles } from '../support/import-files';
import { getItemCell } from '../support/library-actions';
import { expect, openTab, querySql, setDeviceControls, test } from '../support/preview-test';
import { decodeRelayHeader, RELAY_REQUEST_HEADER } from '../../dev/adapters/http/relay-protocol';

const TEXT_FILE = { name: 'Field Notes.txt', buffer: Buffer.from('Rain before noon.') };

function recordBackendRequests(page) {
  const urls: string[] = [];
  page.on('request', (request) => {
    const header = request.headers()[RELAY_REQUEST_HEADER];
    if (header) urls.push(decodeRelayHeader(header).url);
  });
  return urls;
}

test.afterEach(({ page }) => setBackendControls(page, DEFAULT_BACKEND_CONTROLS));

test('acceptance 11 a 200 MB file stays local when 4.9 GB of 5 GB are used', async ({
  page,
}, testInfo) => {
  const coverPage = await sharp({
    create: { width: 200, height: 300, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
  const filePath = testInfo.outputPath('Omnibus.cbz');
  mkdirSync(testInfo.outputDir, { recursive: true });
  writeFileSync(
    filePath,
    buildCbz({ pages: [coverPage], extraEntries: { 'padding.bin': new Uint8Array(200_000_000) } }),
  );
  await openTab(page, 'Settings');
  const email = await signIn(page);
  await page.evaluate((usage) => window.endleaf.backend.setUsedBytes(usage), {
    email,
    usedBytes: 4_900_000_000,
  });
  await subscribeToPro(page);

  await importFiles(page, [filePath]);
  rmSync(filePath);
  await expect(
    page.getByText(/^Storage full – upgrade or remove files\s+Last synced/),
  ).toBeVisible();
  await expect(page.getByText('4.9 GB of 5 GB')).toBeVisible();
  expect(
    await querySql(page, 'SELECT syncState, sizeBytes / 1000000 AS megabytes FROM items'),
  ).toEqual([{ syncState: 'local', megabytes: 200 }]);
});

test('acceptance 12 the sync toggle opens the plans when signed out, and nothing is uploaded', async ({
  page,
}) => {
  const urls = recordBackendRequests(page);
  await importFiles(page, [TEXT_FILE]);
  await openTab(page, 'Settings');
  await getSyncToggle(page).tap();
  await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
  for (const text of [
    '£1.99 a month',
    '25 GB of cloud storage',
    'renews automatically',
    'Restore purchases',
  ])
    await expect(page.getByText(text)).toBeVisible();
  const openedUrls: string[] = [];
  await page.exposeFunction('recordUrl', (url: string) => openedUrls.push(url));
  await page.evaluate('void (window.open = window.recordUrl)');
  for (const name of ['Terms of use', 'Privacy policy'])
    await page.getByRole('button', { name }).tap();
  await expect
    .poll(() => openedUrls)
    .toEqual(['https://example.com/terms', 'https://example.com/privacy']);

  await page.getByRole('button', { name: 'Choose Pro', exact: true }).tap();
  await completeSignIn(page);
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(getSyncToggle(page)).not.toBeChecked();
  expect(urls).toContainEqual(expect.stringContaining('/auth/verify-code'));
  expect(urls.filter((url) => /\/(sync|files)\//.test(url))).toEqual([]);
});

test('"Delete all data" during a sync deletes nothing from the cloud', async ({ page }) => {
  const listItems = () => querySql(page, 'SELECT title, syncState, deleted FROM items');
  const expectedItems = [{ title: 'Field Notes', syncState: 'synced', deleted: 0 }];
  await importFiles(page, [TEXT_FILE]);
  await openTab(page, 'Settings');
  const email = await signIn(page);
  await subscribeToPro(page);
  await expect.poll(listItems).toEqual(expectedItems);

  // The pull stays unanswered, so the erasure begins in the middle of an exchange.
  const urls = recordBackendRequests(page);
  await page.route('**', (route) => {
    const header = route.request().headers()[RELAY_REQUEST_HEADER];
    if (!header || !decodeRelayHeader(header).url.endsWith('/sync/pull')) void route.continue();
  });
  await page.getByRole('button', { name: 'Sync now' }).tap();
  await expect.poll(() => urls).toContainEqual(expect.stringContaining('/sync/pull'));
  await page.getByRole('button', { name: 'Delete all data' }).tap();
  await page.getByRole('button', { name: 'Delete everything' }).tap();
  await expect(page.getByText('Your library is empty')).toBeVisible();
  await expect.poll(() => urls).toContainEqual(expect.stringContaining('/auth/sign-out'));
  expect(urls.filter((url) => /\/(sync\/push|files)/.test(url))).toEqual([]);

  await page.unrouteAll();
  await openTab(page, 'Settings');
  await signIn(page, { email });
  await expect.poll(listItems).toEqual(expectedItems);
});

test('a lookup queued offline fills an author and a cover after reconnecting', async ({ page }) => {
  const [{ title, author }] = CATALOG_BOOKS;
  const urls = recordBackendRequests(page);
  await setDeviceControls(page, { isOffline: true });
  await importFiles(page, [
    {
      name: 'download.epub',
      buffer: buildEpub({ title, authors: [], chapters: [{ title: 'One', body: '<p>Text.</p>' }] }),
    },
  ]);
  await page.evaluate(() => window.endleaf.organizer.waitUntilIdle());
  expect(await querySql(page, 'SELECT authors, coverUri FROM items')).toEqual([
    { authors: '[]', coverUri: null },
  ]);

  await setDeviceControls(page, { isOffline: false });
  await expect(getItemCell(page, title)).toContainText(author);
  await expect
    .poll(() =>
      getItemCell(page, title)
        .locator('img')
        .last()
        .evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
  expect(urls.map((url) => Object.fromEntries(new URL(url).searchParams))).toEqual([{ title }]);
});

test('sign-in and the plans screen explain each refusal', async ({ page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Sign in/ }).tap();
  for (const [email, expectedText] of [
    ['reader', 'Enter an email address'],
    [`${Date.now()}@example.com`, 'Check your email'],
  ]) {
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByRole('button', { name: 'Send code' }).tap();
    await expect(page.getByText(expectedText)).toBeVisible();
  }
  const [{ text }] = await page.evaluate(() => window.endleaf.backend.fetchMailbox());
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(text.includes('000000') ? '000 001' : '000 000');
  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
  await page.getByRole('button', { name: 'Use a different email' }).tap();
  await completeSignIn(page);

  await getSyncToggle(page).tap();
  for (const [outcome, expectedText] of [
    ['failed', 'The store couldn’t finish that'],
    ['pending', 'waiting for approval'],
  ] as const) {
    await setBillingControls(page, { outcome });
    await page.getByRole('button', { name: 'Choose Pro Plus' }).tap();
    await expect(page.getByText(expectedText)).toBeVisible();
  }
  for (const [tier, expectedText] of [
    ['free', 'has no active plan'],
    ['proPlus', 'Your plan is active'],
  ] as const) {
    await setBillingControls(page, { tier });
    await page.getByRole('button', { name: 'Restore purchases' }).tap();
    await expect(page.getByText(expectedText)).toBeVisible();
  }
});

test('a 401 opens sign-in, and a different account asks before the library is uploaded', async ({
  page,
}) => {
  const listSyncStates = () => querySql(page, 'SELECT syncState, email FROM items, syncLink');
  await importFiles(page, [TEXT_FILE]);
  await openTab(page, 'Settings');
  const email = await signIn(page);
  await subscribeToPro(page);
  await expect.poll(listSyncStates).toEqual([{ syncState: 'synced', email }]);

  await setBackendControls(page, { fault: 'unauthorized' });
  await page.getByRole('button', { name: 'Sync now' }).tap();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
  await setBackendControls(page, { fault: 'none' });
  await completeSignIn(page, { email });

  await page.getByRole('button', { name: email }).tap();
  await page.getByRole('button', { name: 'Delete account' }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();
  await expect(page.getByText('Your account was deleted.')).toBeVisible();

  const otherEmail = await signIn(page);
  await page.getByRole('button', { name: 'Not now' }).tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await listSyncStates()).toMatchObject([{ email }]);
  await getSyncToggle(page).tap();
  await page.getByRole('button', { name: 'Upload', exact: true }).tap();
  await expect.poll(listSyncStates).toEqual([{ syncState: 'synced', email: otherEmail }]);
});
