import {
  chooseDirectory,
  chooseFiles,
  closeImportSheet,
  getImportJob,
  getImportSheet,
} from '../support/import-files';
import {
  buildBookFile,
  buildPlainJpeg,
  countStoredFiles,
  setProviderControls,
  writeDirectoryTree,
} from '../support/import-fixtures';
import { getItemCell } from '../support/library-actions';
import {
  expect,
  querySql,
  restartApp,
  setDeviceControls,
  setForeground,
  test,
} from '../support/preview-test';

test.beforeEach(({ page }) => page.getByRole('button', { name: 'Import files' }).tap());

test('a directory is confirmed, tagged, watched and rescanned', async ({ page }, testInfo) => {
  const directory = writeDirectoryTree(testInfo.outputPath('Shelf'), {
    'Travel/Salt.epub': buildBookFile('Salt').buffer,
    'Travel/photo.jpg': 'photo',
    'Travel/.DS_Store': 'system',
    '.trash/Old.txt': 'hidden',
    'broken.epub': 'broken',
  });
  await chooseDirectory(page, directory);
  await expect(getImportSheet(page)).toContainText(/To import2 filesSize\d+ KBFree space\d/);
  await page.getByRole('switch', { name: 'Use subfolder names as tags' }).tap();
  await page.getByRole('button', { name: 'Import 2 files' }).tap();

  await expect(page.getByTestId('import-status')).toContainText('1 added · 1 failed · 1 skipped');
  await expect(getImportJob(page, 'photo.jpg')).toBeHidden();
  await page.getByRole('button', { name: 'Unsupported format' }).tap();
  await expect(getImportJob(page, 'photo.jpg')).toContainText('Unsupported format');
  expect(await querySql(page, "SELECT label FROM itemFacets WHERE facet = 'tag'")).toEqual([
    { label: 'Travel' },
  ]);

  await restartApp(page);
  await page.evaluate(() =>
    window.endleaf.importing.putDocuments([
      ['Shelf/Packing list.txt', new File(['Rope and ink'], '')],
    ]),
  );
  await setForeground(page, true);
  await expect(getItemCell(page, 'Packing list')).toBeVisible();
  await page.getByTestId('import-indicator').tap();
  await page.getByRole('button', { name: 'Sources' }).tap();
  const card = page.getByTestId('source-card').filter({ hasText: 'Shelf' });
  await expect(card).toContainText('3 files');

  await page.evaluate(() => window.endleaf.importing.removeDocument('Shelf'));
  await page.getByRole('button', { name: 'Check for new files' }).tap();
  await expect(card).toContainText('Not available');
  await page.getByRole('button', { name: 'Stop watching Shelf' }).tap();
  await page.getByRole('button', { name: 'Stop watching', exact: true }).tap();
  await expect(card).toBeHidden();
  expect(await querySql(page, 'SELECT id FROM items WHERE deleted = 0')).toHaveLength(2);
});

test('a Calibre library uses each book’s metadata.opf and cover.jpg', async ({
  page,
}, testInfo) => {
  const directory = writeDirectoryTree(testInfo.outputPath('Calibre Library'), {
    'metadata.db': 'database',
    'Mara Quill/Ete (7)/Ete - Mara Quill.epub': buildBookFile('Old title').buffer,
    'Mara Quill/Ete (7)/cover.jpg': await buildPlainJpeg(),
    'Mara Quill/Ete (7)/metadata.opf': `<package xmlns="http://www.idpf.org/2007/opf" version="2.0">
      <metadata xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:opf="http://www.idpf.org/2007/opf">
        <dc:identifier opf:scheme="uuid">0b1f6c52-52b7-4c0e-9d53-7d0c3f6f2a11</dc:identifier>
        <dc:title>Été</dc:title><dc:creator opf:role="aut">Mara Quill</dc:creator>
        <meta name="calibre:series" content="Seasons"/><meta name="calibre:series_index" content="2"/>
      </metadata></package>`,
  });
  await chooseDirectory(page, directory);
  await page.getByRole('button', { name: 'Import 1 file' }).tap();
  await expect(page.getByTestId('import-status')).toContainText('1 added');

  expect(await page.evaluate(() => window.endleaf.importing.readReport())).toMatchObject([
    { title: 'Été', authors: ['Mara Quill'], series: 'Seasons', seriesIndex: 2, hasCover: true },
  ]);
  expect(await querySql(page, 'SELECT originKey FROM itemOrigins')).toEqual([
    { originKey: 'calibre:0b1f6c52-52b7-4c0e-9d53-7d0c3f6f2a11:epub' },
  ]);
  expect(await countStoredFiles(page)).toEqual({ files: 1, covers: 1, temporary: 0 });
});

test('denied directory access offers single files, which wait for a cloud drive’s connection', async ({
  page,
}) => {
  await setProviderControls(page, { behaviour: 'revoked' });
  await page.getByRole('button', { name: 'Choose a folder' }).tap();
  await expect(getImportSheet(page)).toContainText('Access was denied');

  await setProviderControls(page, { behaviour: 'cloud' });
  await setDeviceControls(page, { isOffline: true });
  await chooseFiles(page, [{ ...buildBookFile('Salt'), mimeType: 'application/epub+zip' }]);
  await expect(getImportJob(page, 'Salt.epub')).toContainText('Waiting for a connection');
  await setDeviceControls(page, { isOffline: false });
  await expect(getImportJob(page, 'Salt.epub')).toContainText('Done');
});

test('the queue pauses, cancels and retries, and survives a lost connection and a full disk', async ({
  page,
}) => {
  const job = getImportJob(page, 'Salt.epub');
  await setProviderControls(page, { behaviour: 'failing' });
  await chooseFiles(page, [buildBookFile('Salt')]);
  await expect(job).toContainText('The copy was interrupted');

  await setProviderControls(page, { behaviour: 'stalled' });
  await page.getByRole('button', { name: 'Retry Salt.epub' }).tap();
  await expect(job).toContainText('Copying');
  await expect(page.locator('html')).toHaveAttribute('data-wake-lock-count', '1');
  await page.getByRole('button', { name: 'Pause' }).tap();
  await expect(job).toContainText('Queued');
  await expect(page.locator('html')).toHaveAttribute('data-wake-lock-count', '0');
  await closeImportSheet(page);
  await page.getByTestId('import-indicator').filter({ hasText: 'Import paused' }).tap();
  await page.getByRole('button', { name: 'Cancel import' }).tap();
  await expect(job).toContainText('Cancelled');

  await setProviderControls(page, { behaviour: 'local', isStorageFull: true });
  await page.getByRole('button', { name: 'Retry 1 file' }).tap();
  await expect(page.getByTestId('import-status')).toContainText('this device is full');
  await setProviderControls(page, { isStorageFull: false });
  await page.getByRole('button', { name: 'Resume' }).tap();
  await expect(job).toContainText('Done');
  expect(await countStoredFiles(page)).toEqual({ files: 1, covers: 0, temporary: 0 });
});
