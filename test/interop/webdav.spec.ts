import { rmSync } from 'node:fs';
import path from 'node:path';
import { buildBookFile, writeDirectoryTree } from '../support/import-fixtures';
import { tapButton } from '../support/library-actions';
import { expect, querySql } from '../support/preview-test';
import {
  downloadAllEntries,
  downloadSourceEntry,
  fillServerForm,
  getFormField,
  getSourceEntries,
  openServer,
  openSourceEntries,
  openSources,
} from '../support/source-actions';
import { readSourceEntry, test } from './interop-test';
import {
  createLogin,
  createTemporaryDirectory,
  runCommand,
  startApache,
  startRclone,
} from './real-servers';

const DIRECTORY_NAME = 'Shelf #1 + 100% 本棚';
const FILE_NAMES = [
  'C# + C++ 100%.epub',
  'Café [draft] & it’s; more.epub',
  'Literal %20 and %2F?.epub',
  '吾輩は猫である.epub',
];

let stateDirectory: string;
let rootDirectory: string;

test.beforeEach(() => {
  stateDirectory = createTemporaryDirectory();
  rootDirectory = path.join(stateDirectory, 'root');
  writeDirectoryTree(path.join(rootDirectory, 'My Books'), {
    'Plain notes.txt': 'The ferry left at dawn.',
    ...Object.fromEntries(
      FILE_NAMES.map((name) => [`${DIRECTORY_NAME}/${name}`, buildBookFile(name).buffer]),
    ),
  });
});
test.afterEach(() => rmSync(stateDirectory, { recursive: true, force: true }));

for (const serverName of ['rclone with Basic', 'Apache with Digest']) {
  test(`${serverName}: browse, download and open`, async ({ runServer, page }) => {
    const login = createLogin();
    const host = await runServer(
      serverName.startsWith('rclone')
        ? startRclone(rootDirectory, login)
        : startApache(rootDirectory, login, stateDirectory),
    );
    await openSources(page);
    const address = ` ${host}/My Books `;
    await fillServerForm(page, { type: 'WebDAV', address, ...login, password: 'incorrect' });
    await tapButton(page, 'Test connection');
    await expect(page.getByRole('alert')).toContainText('auth_failed');

    await getFormField(page, 'Password').fill(login.password);
    await tapButton(page, 'Save');
    await openServer(page);
    await openSourceEntries(page, DIRECTORY_NAME);
    await expect(getSourceEntries(page)).toHaveCount(FILE_NAMES.length);
    await downloadSourceEntry(page, FILE_NAMES[0]);
    await readSourceEntry(page, FILE_NAMES[0], 'EPUB');

    await page.getByRole('navigation').getByRole('button', { name: 'Home' }).tap();
    await expect(getSourceEntries(page)).toHaveCount(2);
    await downloadAllEntries(page, 5);
    expect(await querySql(page, 'SELECT fileName, state FROM importJobs ORDER BY 1')).toEqual(
      [...FILE_NAMES, 'Plain notes.txt'].sort().map((fileName) => ({
        fileName,
        state: fileName === FILE_NAMES[0] ? 'duplicate' : 'done',
      })),
    );
  });
}

test('rclone: a self-signed certificate is reported as such', async ({ runServer, page }) => {
  const [keyPath, certificatePath] = ['key', 'cert'].map((name) => path.join(stateDirectory, name));
  await runCommand('openssl', [
    ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-subj', '/CN=localhost'],
    ...['-keyout', keyPath, '-out', certificatePath],
  ]);
  const login = createLogin();
  const address = await runServer(
    startRclone(rootDirectory, login, [`--key=${keyPath}`, `--cert=${certificatePath}`]),
  );
  await openSources(page);
  await fillServerForm(page, { type: 'WebDAV', address, ...login });
  await tapButton(page, 'Test connection');
  await expect(page.getByRole('alert')).toHaveText(/certificate isn’t trusted.*unreachable$/);
});
