import { buildEpub } from '../../dev/file-builders/build-epub';
import { importAndOpenBook, selectText } from '../support/book-actions';
import { chooseFiles, closeImportSheet } from '../support/import-files';
import { expect, openTab, restartApp, setDeviceControls, test } from '../support/preview-test';
import { addNoteToSelection, closeReader } from '../support/reader-actions';

function readStorageState(page) {
  return page.evaluate(async () => {
    const { querySql, services } = window.endleaf;
    async function listFiles(path) {
      const entries = await services.adapters.fileStorage.listDirectory({ path });
      return (
        await Promise.all(
          entries.map(({ name, isDirectory }) =>
            isDirectory ? listFiles(`${path}/${name}`) : `${path}/${name}`,
          ),
        )
      ).flat();
    }
    const root = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('storage', { create: true });
    const tables = await querySql(
      "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
    );
    return {
      rows: await Promise.all(
        tables.map(async ({ name }) => [name, await querySql(`SELECT count(*) FROM ${name}`)]),
      ),
      filePaths: (await Array.fromAsync(root.keys(), listFiles)).flat(),
      keys: Object.keys(localStorage)
        .filter((key) => !key.startsWith('controls/'))
        .sort(),
    };
  });
}

test('"Delete all data" during an import leaves the storage of a fresh install', async ({
  page,
}) => {
  const freshState = await readStorageState(page);
  const chapters = [{ title: 'One', body: '<p>A secret passage.</p>' }];
  await importAndOpenBook(page, {
    name: 'diary.epub',
    buffer: buildEpub({ title: 'Diary', chapters }),
  });
  await selectText(page, 'secret');
  await addNoteToSelection(page, 'Private');
  await closeReader(page);
  await page.evaluate(() =>
    window.endleaf.services.adapters.secureStorage.setValue({ key: 'password', value: 'secret' }),
  );
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Light' }).tap();
  await expect(page.getByText(/^1 file · /)).toBeVisible();
  await page.evaluate(() => window.endleaf.importing.openSheet());
  await chooseFiles(
    page,
    Array.from({ length: 40 }, (_, index) => ({
      name: `${index}.epub`,
      buffer: buildEpub({ title: `Book ${index}`, chapters }),
    })),
  );
  await closeImportSheet(page);

  await page.getByRole('button', { name: 'Delete all data' }).tap();
  await page.getByRole('button', { name: 'Delete everything' }).tap();
  await expect(page.getByText('Your library is empty')).toBeVisible();
  expect(await readStorageState(page)).toEqual(freshState);
});

test('the theme applies at once and survives a restart', async ({ page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Light' }).tap();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(32, 28, 41)',
  );
  await restartApp(page);
  await expect(page.getByRole('heading', { name: 'Library', exact: true })).toHaveCSS(
    'color',
    'rgb(32, 28, 41)',
  );
});

test('the licences include the UnRAR notice', async ({ page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Open-source licences' }).tap();
  await page.getByRole('button', { name: /^UnRAR/ }).tap();
  await expect(page.getByText(/UnRAR source code may be used/)).toBeAttached();
});

test('an outdated WebView is reported at launch, and the app stays usable', async ({ page }) => {
  await setDeviceControls(page, { isWebViewOutdated: true });
  await page.reload();
  const dialog = page.getByRole('dialog', { name: 'Update Android System WebView' });
  await expect(dialog).toContainText('version 125 or later. This device has version 124');
  await dialog.getByRole('button', { name: 'Not now' }).tap();
  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Privacy policy' })).toBeVisible();
});
