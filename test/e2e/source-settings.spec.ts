import type { Page } from '@playwright/test';
import { buildPlainJpeg } from '../support/import-fixtures';
import { tapButton } from '../support/library-actions';
import { expect, querySql, restartApp } from '../support/preview-test';
import {
  addServer,
  downloadAllEntries,
  fillServerForm,
  getFormField,
  getSourceCard,
  getSourceEntry,
  openServer,
  openSourceEntries,
  openSources,
} from '../support/source-actions';
import { createServedBook, test } from '../support/source-server';

/** Returns every table, the settings, the Redux state and the screen as text. */
function dumpAppState(page: Page) {
  return page.evaluate(async () => {
    const { querySql, store } = window.endleaf;
    const tables = await querySql<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    const sources = await querySql<{ credentialRef: string }>('SELECT credentialRef FROM sources');
    return JSON.stringify([
      await Promise.all(tables.map(({ name }) => querySql(`SELECT * FROM "${name}"`))),
      // The preview keeps its keystore beside its settings.
      Object.entries(localStorage).filter(
        ([key]) => !sources.some(({ credentialRef }) => key.endsWith(credentialRef)),
      ),
      store.getState(),
      document.documentElement.outerHTML,
      [...document.querySelectorAll('input')].map(({ value }) => value),
    ]);
  });
}

function readSecret(page: Page, key: string) {
  return page.evaluate(
    (key) => window.endleaf.services.adapters.secureStorage.getValue({ key }),
    key,
  );
}

test('acceptance 10: a wrong WebDAV password shows auth_failed, and never the password', async ({
  server,
  page,
}) => {
  const password = 'not-the-password';
  await openSources(page);
  await fillServerForm(page, { ...server.webDav, password });
  await tapButton(page, 'Test connection');

  await expect(page.getByRole('alert')).toHaveText(/didn’t accept .*auth_failed$/);
  await expect(getFormField(page, 'Password')).toHaveAttribute('type', 'password');
  await expect(page.locator('body')).not.toContainText(password);

  await tapButton(page, 'Save anyway');
  await expect(getSourceCard(page)).toContainText('auth_failed');
  expect(await querySql(page, 'SELECT status FROM sources')).toEqual([{ status: 'auth_failed' }]);
  await expect.poll(() => dumpAppState(page)).not.toContain(password);
});

test('a source recovers from a changed password, keeps it through a rename, and is removed', async ({
  server,
  page,
}) => {
  const getCredentialRef = async () =>
    (await querySql<{ key: string }>(page, 'SELECT credentialRef AS key FROM sources'))[0].key;
  server.files.push(createServedBook('Harbour'));
  await addServer(page, server.webDav);
  await getSourceEntry(page, 'Books').waitFor();
  const firstCredentialRef = await getCredentialRef();

  server.login.password = ' pässword: 2 ';
  await openSourceEntries(page, 'Books');
  await expect(page.getByRole('alert')).toContainText('auth_failed');
  await tapButton(page, 'Edit server');
  await getFormField(page, 'Password').fill(server.login.password);
  await tapButton(page, 'Save');
  await expect(getSourceEntry(page, 'Harbour.epub')).toBeVisible();
  expect(await readSecret(page, firstCredentialRef)).toBeNull();

  await restartApp(page);
  await openSources(page);
  await tapButton(page, 'Edit Home');
  await getFormField(page, 'Name').fill('Attic');
  await tapButton(page, 'Save');
  await tapButton(page, 'Test Attic');
  await expect(page.getByText('Connected to Attic')).toBeVisible();

  const lastCredentialRef = await getCredentialRef();
  await tapButton(page, 'Edit Attic');
  await tapButton(page, 'Remove server');
  await tapButton(page, 'Remove');
  await expect.poll(() => querySql(page, 'SELECT 1 FROM sources')).toEqual([]);
  expect(await readSecret(page, lastCredentialRef)).toBeNull();
});

test('no password or key reaches the database, settings, Redux, logs or the screen', async ({
  server,
  page,
}) => {
  const { username, password } = server.login;
  const dumps: string[] = [];
  page.on('console', (message) => dumps.push(message.text()));
  const coverJpeg = await buildPlainJpeg();
  server.files.push(createServedBook('Harbour', { coverJpeg }), createServedBook('Broken'));
  server.interceptRequest = ({ url }, reply) => url.includes('Broken') && reply.code(500).send(url);
  const address = server.webDav.address.replace('//', `//${username}:${password}@`);

  for (const input of [server.opds, { type: 'WebDAV', address } as const]) {
    await addServer(page, { ...input, name: input.type });
    await openSourceEntries(page, 'Books');
    await downloadAllEntries(page, 2);
    dumps.push(await dumpAppState(page));
  }
  await openSources(page);
  await tapButton(page, 'Edit OPDS');
  await expect(getFormField(page, 'Address')).toHaveValue(/api\/opds\/\(hidden-key-1\)$/);
  dumps.push(await dumpAppState(page));

  expect(dumps.join()).toContain('/api/opds/(hidden-key-1)/files/Harbour.epub/cover');
  for (const secret of [password, server.urlKey, btoa(`${username}:${password}`)])
    expect(dumps.join()).not.toContain(secret);
  await tapButton(page, 'Save');
  await openServer(page, 'OPDS');
  await expect(getSourceEntry(page, 'Books')).toBeVisible();
});

test('a token in a download link is stored encrypted, and works after a restart', async ({
  server,
  page,
}) => {
  const token = 'link-token-value';
  const book = createServedBook('Harbour');
  const feed = `<feed><entry><title>Harbour</title><link rel="http://opds-spec.org/acquisition"
    type="application/epub+zip" href="/get?id=1&amp;token=${token}"/></entry></feed>`;
  let downloadStatus = 502;
  server.interceptRequest = ({ url }, reply) =>
    url === `/get?id=1&token=${token}`
      ? reply.code(downloadStatus).send(book.content)
      : reply.send(feed);
  await addServer(page, server.opds);
  await tapButton(page, 'Download Harbour');
  await expect(getSourceEntry(page, 'Harbour')).toContainText('Check the connection');
  const dump = await dumpAppState(page);
  expect(dump).toContain('/get?id=1&token=(encrypted-');
  expect(dump).not.toContain(token);

  await restartApp(page);
  downloadStatus = 200;
  await openSources(page);
  await tapButton(page, 'Edit Home');
  await tapButton(page, 'Save');
  await expect
    .poll(() => querySql(page, 'SELECT title FROM items'))
    .toEqual([{ title: 'Harbour' }]);
  expect(await dumpAppState(page)).not.toContain(token);
});
