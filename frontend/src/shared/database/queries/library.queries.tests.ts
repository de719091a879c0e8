import fc from 'fast-check';
import { createSeededLibrary } from '../../../../../test/support/seeded-library';
import { LIBRARY_SORTS } from '../../domain/library/library-query';
import { listLibrarySections } from './library.queries';

describe('search', () => {
  const pendingLibrary = createSeededLibrary([
    { title: 'L’Étranger', authors: ['Albert Camus'] },
    { title: 'Ender’s Game', series: 'Battle School', tags: ['Book Club'] },
    { title: 'Spider-Man 007', kind: 'comic' },
    { title: '進撃の巨人' },
    { title: '나 혼자만 레벨업' },
    { title: 'Война и мир' },
    { title: 'To Be or Not?', noteText: 'Compare with the Straße scene' },
    { title: 'Game Theory' },
  ]);

  test.each([
    ['ETRANG', ['L’Étranger']],
    ["l'étranger camus", ['L’Étranger']],
    ['enders', ['Ender’s Game']],
    ['school club', ['Ender’s Game']],
    ['spiderman 7', ['Spider-Man 007']],
    ['巨人', ['進撃の巨人']],
    ['人巨', []],
    ['레벨', ['나 혼자만 레벨업']],
    ['ВОЙН', ['Война и мир']],
    ['strasse', ['To Be or Not?']],
    ['OR NOT', ['To Be or Not?']],
    ['camus OR game', []],
    ['"albert', ['L’Étranger']],
    ['text:game', []],
    ['?', ['To Be or Not?']],
    ['*', []],
    ['game', ['Game Theory', 'Ender’s Game']],
  ])('%s finds %j', async (searchText, expectedTitles) => {
    const { listTitles } = await pendingLibrary;
    expect(await listTitles({ filter: { searchText } })).toEqual(expectedTitles);
  });

  test('any text is a valid query', async () => {
    const { getPage } = await pendingLibrary;
    const fragment = fc.oneof(
      fc.constantFrom(...'"\'*()^:-+{} \0', 'AND', 'NEAR(', 'game'),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(fragment), async (fragments) => {
        const page = await getPage({ filter: { searchText: fragments.join('') } });
        expect(page.entries).toHaveLength(page.totalCount);
      }),
    );
  });

  test('a matching note has its excerpt and locator', async () => {
    const { getPage } = await pendingLibrary;
    expect((await getPage({ filter: { searchText: 'stras' } })).noteMatches).toMatchObject([
      {
        itemTitle: 'To Be or Not?',
        locator: '1',
        excerpt: { prefix: 'Compare with the ', match: 'Straße', suffix: ' scene' },
      },
    ]);
    expect((await getPage({ filter: { searchText: 'stras', kind: 'comic' } })).noteMatches).toEqual(
      [],
    );
  });
});

test('titles sort naturally, without the leading article of their language', async () => {
  const expectedTitles = [
    '9 Lives',
    '1984',
    '20,000 Leagues',
    'The Abyss',
    'Die Hard',
    'Dust, Part 2',
    'Dust Part 10',
    'Émile',
    'Die Welle',
    'A Zebra',
  ];
  const { listTitles } = await createSeededLibrary(
    [...expectedTitles]
      .reverse()
      .map((title) => ({ title, language: title === 'Die Welle' ? 'de-DE' : 'en' })),
  );
  expect(await listTitles()).toEqual(expectedTitles);
});

test('authors sort by family name, and the index points at each initial', async () => {
  const authors = [
    'Ludwig van Beethoven',
    'Martin Luther King Jr.',
    'Ursula K. Le Guin',
    'Jack London',
    '',
  ];
  const { db, now, getPage } = await createSeededLibrary(
    authors.map((author) => ({ title: 'Dust', authors: author ? [author] : [] })),
  );
  expect((await getPage({ sort: 'author' })).entries.map(({ authorLine }) => authorLine)).toEqual(
    authors,
  );
  expect(await listLibrarySections(db, { filter: {}, sort: 'author', now })).toEqual([
    { label: 'B', entryIndex: 0 },
    { label: 'K', entryIndex: 1 },
    { label: 'L', entryIndex: 2 },
    { label: '#', entryIndex: 4 },
  ]);
});

test.each(LIBRARY_SORTS)('pages sorted by %s partition a list of equal items', async (sort) => {
  const { getPage, itemIds } = await createSeededLibrary(
    Array.from({ length: 10 }, () => ({ title: 'Dust' })),
  );
  const pages = await Promise.all([0, 4, 8].map((offset) => getPage({ sort, offset, limit: 4 })));
  expect(pages.flatMap(({ entries }) => entries.map(({ id }) => id)).sort()).toEqual(
    itemIds.sort(),
  );
});

test('a stack has the first volume’s id and the progress of its matching volumes', async () => {
  const { getPage, itemIds } = await createSeededLibrary([
    { title: 'Arrival', series: 'Tides', seriesIndex: 2, percent: 50 },
    { title: 'Voyage', series: 'Tides', seriesIndex: 1, percent: 100 },
    { title: 'Home', series: 'Tides', seriesIndex: 3 },
    { title: 'Dust', series: 'Wool', seriesIndex: 3 },
  ]);
  expect(await getPage({ isGroupedBySeries: true })).toMatchObject({
    itemCount: 4,
    totalCount: 2,
    entries: [
      { title: 'Dust', volumeCount: 1 },
      {
        title: 'Tides',
        id: itemIds[1],
        volumeCount: 3,
        percent: 50,
        readStatus: 'reading',
        syncState: 'local',
      },
    ],
  });
  expect(
    (await getPage({ isGroupedBySeries: true, filter: { readStatus: 'finished' } })).entries,
  ).toMatchObject([{ title: 'Voyage', volumeCount: 1 }]);
});
