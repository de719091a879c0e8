import { buildCbr } from '../../dev/file-builders/build-cbr';
import { buildCbz } from '../../dev/file-builders/build-cbz';
import { buildPdf } from '../../dev/file-builders/build-pdf';
import { dropPaths } from '../../dev/scripts/drop-paths';
import { chooseFiles, getImportJob, getImportSheet, importFiles } from '../support/import-files';
import {
  buildBookFile,
  buildPlainJpeg,
  countStoredFiles,
  writeDirectoryTree,
} from '../support/import-fixtures';
import { getItemCell, getItemCells } from '../support/library-actions';
import { expect, querySql, test } from '../support/preview-test';

function createEncryptionEntry(algorithm: string, uri: string) {
  return {
    'META-INF/encryption.xml': `<encryption xmlns:e="http://www.w3.org/2001/04/xmlenc#"><e:EncryptedData><e:EncryptionMethod Algorithm="${algorithm}"/><e:CipherData><e:CipherReference URI="${uri}"/></e:CipherData></e:EncryptedData></encryption>`,
  };
}

/** Edits the central directory record of a ZIP's last entry. */
function editLastEntry(archive: Uint8Array, editRecord: (record: Buffer) => void) {
  const buffer = Buffer.from(archive);
  editRecord(buffer.subarray(buffer.lastIndexOf('PK\x01\x02')));
  return buffer;
}

test('acceptance 01: an imported EPUB shows in the Library with its title and cover', async ({
  page,
}) => {
  const { buffer } = buildBookFile('The Salt Road', { coverJpeg: await buildPlainJpeg() });
  await page.getByRole('button', { name: 'Import files' }).tap();
  await chooseFiles(page, [{ name: 'download (3).epub', buffer }]);
  await expect(getImportJob(page, 'download (3).epub')).toContainText('Done');
  await page.getByRole('button', { name: 'Go to library' }).tap();

  await expect(getImportSheet(page)).toBeHidden();
  await expect(getItemCells(page)).toHaveCount(1);
  await expect(getItemCell(page, 'The Salt Road').locator('img')).toHaveJSProperty(
    'naturalWidth',
    240,
  );
  expect(await querySql(page, 'SELECT kind FROM items')).toEqual([{ kind: 'book' }]);
});

test('acceptance 02: the same file again is a duplicate that links to the item', async ({
  page,
}) => {
  const book = buildBookFile('The Salt Road');
  await importFiles(page, [book]);
  await page.getByRole('button', { name: 'Import', exact: true }).tap();
  await chooseFiles(page, [book]);

  await expect(getImportJob(page, book.name)).toContainText('Duplicate');
  await expect(page.getByTestId('item-cell')).toHaveCount(1);
  await expect.poll(() => countStoredFiles(page)).toEqual({ files: 1, covers: 0, temporary: 0 });
  await getImportJob(page, book.name).tap();
  await expect(page.getByText('Refresh metadata')).toBeVisible();
});

test('each kind of invalid file fails with its own reason and leaves no item or file', async ({
  page,
}) => {
  const comic = buildCbz({ pages: [await buildPlainJpeg()] });
  const pdf = await buildPdf({ pages: [{ heading: 'Tide tables' }] });
  const protectedBook = buildBookFile('Locked', {
    extraEntries: createEncryptionEntry(
      'http://www.w3.org/2001/04/xmlenc#aes128-cbc',
      'EPUB/chapter-1.xhtml',
    ),
  });
  const cases = [
    { name: 'letter.docx', buffer: comic, error: 'Unsupported format' },
    { name: 'empty.pdf', buffer: Buffer.alloc(0), error: 'empty' },
    { name: 'half.cbz', buffer: comic.subarray(0, 500), error: 'incomplete' },
    { name: 'half.pdf', buffer: pdf.subarray(0, 200), error: 'incomplete' },
    { name: 'error page.epub', buffer: Buffer.from('<html>Not found</html>'), error: 'damaged' },
    {
      name: 'locked.cbz',
      buffer: editLastEntry(comic, (record) => record.writeUInt16LE(1, 8)),
      error: 'password',
    },
    { ...protectedBook, error: 'copy-protected' },
    { name: 'photo.txt', buffer: await buildPlainJpeg(), error: 'isn’t text' },
    {
      name: 'blank.cbz',
      buffer: buildCbz({ pages: [], comicInfo: { Title: 'Blank' } }),
      error: 'no pages',
    },
  ];
  await importFiles(page, [...cases, { name: 'good.cbz', buffer: comic }]);

  expect(await page.evaluate(() => window.endleaf.importing.readReport())).toMatchObject([
    ...cases.map(({ name, error }) => ({
      fileName: name,
      state: 'failed',
      error: expect.stringContaining(error),
    })),
    { fileName: 'good.cbz', state: 'done' },
  ]);
  expect(await countStoredFiles(page)).toEqual({ files: 1, covers: 1, temporary: 0 });
  await page.getByRole('button', { name: 'Import', exact: true }).tap();
  await expect(page.getByTestId('import-status')).toContainText('1 added · 9 failed');
  await expect(getImportJob(page, 'letter.docx')).toContainText('Unsupported format');
});

test('the signature selects the parser, and the content gives covers and encodings', async ({
  page,
}) => {
  const jpeg = await buildPlainJpeg();
  const buildIllustratedBook = (title: string, content: Buffer) =>
    buildBookFile(title, {
      chapters: [{ title, body: '<img alt="" src="images/../Images/caf%C3%A9%20sign.JPG"/>' }],
      extraEntries: { 'EPUB/images/café sign.jpg': content },
    });
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 20 30"><circle r="9"/></svg>';
  const cases = [
    {
      name: 'zip.CBR',
      buffer: buildCbz({ pages: [jpeg] }),
      expected: { format: 'cbr', parser: 'cbz', hasCover: 1 },
    },
    {
      name: 'rar.cbz',
      buffer: buildCbr({ pages: [jpeg] }),
      expected: { format: 'cbz', parser: 'cbr', hasCover: 1 },
    },
    { ...buildIllustratedBook('Frontispiece', jpeg), expected: { hasCover: 1 } },
    {
      ...buildIllustratedBook('Ornament', await buildPlainJpeg('teal', 300, 40)),
      expected: { hasCover: 0 },
    },
    {
      ...buildBookFile('Vector', {
        resources: [{ href: 'art.svg', mediaType: 'image/svg+xml', content: Buffer.from(svg) }],
        extraMetadata: '<meta name="cover" content="r0"/>',
      }),
      expected: { hasCover: 1 },
    },
    {
      ...buildBookFile('Damaged cover', { coverJpeg: jpeg.subarray(0, 30) }),
      expected: { hasCover: 0 },
    },
    {
      ...buildBookFile('Obfuscated font', {
        resources: [{ href: 'font.otf', mediaType: 'font/otf', content: jpeg }],
        extraEntries: createEncryptionEntry('http://www.idpf.org/2008/embedding', 'EPUB/font.otf'),
      }),
      expected: { parser: 'epub' },
    },
    {
      name: 'late accents.txt',
      buffer: Buffer.from(`${'Plain line.\n'.repeat(20_000)}Déjà vu à Noël`),
      expected: { encoding: 'utf-8' },
    },
    {
      name: 'notepad.txt',
      buffer: Buffer.from('\ufeffDéjà vu\r\n', 'utf16le'),
      expected: { encoding: 'utf-16le' },
    },
    {
      name: 'legacy.txt',
      buffer: Buffer.from(
        'Le gardien du phare a passé tout l’été près de la fenêtre. '
          .replace('’', '\x92')
          .repeat(5),
        'latin1',
      ),
      expected: { encoding: 'windows-1252' },
    },
  ];
  await importFiles(page, cases);

  const rows = await querySql(
    page,
    `SELECT fileName, state, format, coverUri IS NOT NULL AS hasCover,
       record ->> '$.contentInfo.parser' AS parser, record ->> '$.contentInfo.encoding' AS encoding
     FROM importJobs LEFT JOIN items ON items.id = itemId ORDER BY importJobs.rowId`,
  );
  expect(rows).toMatchObject(
    cases.map(({ name, expected }) => ({ fileName: name, state: 'done', ...expected })),
  );
});

test('a file from another app is imported and opened', async ({ page }, testInfo) => {
  const { name, buffer } = buildBookFile('The Salt Road');
  await dropPaths(page, [
    `${writeDirectoryTree(testInfo.outputPath('drop'), { [name]: buffer })}/${name}`,
  ]);
  await expect
    .poll(() => querySql(page, 'SELECT title FROM items WHERE lastOpenedAt IS NOT NULL'))
    .toEqual([{ title: 'The Salt Road' }]);
  await expect(getImportSheet(page)).toBeHidden();
});
