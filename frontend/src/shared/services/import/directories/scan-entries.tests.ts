import fc from 'fast-check';
import { createMemoryDocumentPicker } from '../../../../../../test/fakes/memory-document-picker';
import { getDirectoryTags, scanEntry } from './scan-entries';

function createPicker(paths: string[]) {
  return createMemoryDocumentPicker(
    Object.fromEntries(paths.map((path) => [`Root/${path}`, 'content'])),
  );
}

async function scanRoot({ describeEntry, listDirectory }: ReturnType<typeof createPicker>) {
  const files = await scanEntry(describeEntry('Root'), {
    originBase: { type: 'document' },
    listDirectory,
  });
  return files.map(({ job }) => job);
}

test('every visible file of any tree gets exactly one job', () => {
  const pathArbitrary = fc
    .tuple(
      fc.array(fc.constantFrom('a', 'b c', '.git', '__MACOSX'), { maxLength: 4 }),
      fc.constantFrom('x.epub', 'y.PDF', 'z.doc', '._x.epub', 'Thumbs.db'),
    )
    .map(([directories, name]) => [...directories, name].join('/'));
  return fc.assert(
    fc.asyncProperty(fc.uniqueArray(pathArbitrary), async (paths) => {
      const expectedUris = paths
        .filter((path) => !/\.git|__MACOSX|\._|Thumbs/.test(path))
        .map((path) => `Root/${path}`);
      expect((await scanRoot(createPicker(paths))).map(({ origin }) => origin.uri).sort()).toEqual(
        expectedUris.sort(),
      );
    }),
  );
});

test('an unreadable, too deep or unpacked directory is one failed job', async () => {
  const picker = createPicker([
    `${'d/'.repeat(64)}last.txt`,
    `${'d/'.repeat(65)}lost.txt`,
    'locked/a.txt',
    'Salt.epub/META-INF/container.xml',
  ]);
  picker.errorCodesByUri.set('Root/locked', 'accessDenied');
  expect((await scanRoot(picker)).map(({ fileName, error }) => [fileName, error])).toEqual([
    ['Salt.epub', 'unpackedBook'],
    ['last.txt', undefined],
    ['d', 'directoryTooDeep'],
    ['locked', 'directoryUnreadable'],
  ]);
});

test('a directory that contains itself is listed once', async () => {
  const picker = createPicker(['a.txt']);
  expect(
    await scanRoot({
      ...picker,
      listDirectory: async () => ['Root', 'Root/a.txt'].map(picker.describeEntry),
    }),
  ).toHaveLength(1);
});

test('Calibre’s files become sidecars of each format, and its directories give no tags', async () => {
  const bookFiles = ['Salt.epub', 'Salt.pdf', 'metadata.opf', 'cover.jpg', 'data/notes.txt'];
  const jobs = await scanRoot(
    createPicker([
      'metadata.db',
      '.caltrash/Old.epub',
      ...bookFiles.map((name) => `Quill/Salt (3)/${name}`),
    ]),
  );
  const sidecars = {
    sidecarOrigin: { uri: 'Root/Quill/Salt (3)/metadata.opf' },
    coverOrigin: { uri: 'Root/Quill/Salt (3)/cover.jpg' },
  };
  expect(jobs).toMatchObject([
    { fileName: 'Salt.epub', ...sidecars },
    { fileName: 'Salt.pdf', ...sidecars },
  ]);
  expect(jobs.flatMap(getDirectoryTags)).toEqual([]);
});

test('a metadata.opf among different books describes none of them', async () => {
  const jobs = await scanRoot(createPicker(['Salt.epub', 'Tide.epub', 'metadata.opf']));
  expect(jobs.map(({ sidecarOrigin }) => sidecarOrigin)).toEqual([undefined, undefined, undefined]);
});
