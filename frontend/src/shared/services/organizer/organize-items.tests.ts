import { createOrganizedLibrary } from '../../../../../test/support/organizer-library';
import { getItemState } from '../../database/queries/item.queries';
import {
  renameFacet,
  setFacetHidden,
  storeFacetOverride,
} from '../../database/repositories/facet-override.repository';
import { storeItemStates } from '../../database/repositories/item-projection';
import { deleteItem, markItemOpened } from '../../database/repositories/item.repository';

let library: Awaited<ReturnType<typeof createOrganizedLibrary>>;
beforeEach(async () => {
  library = await createOrganizedLibrary();
});

const listTable = (table) => library.database.db.selectFrom(table).selectAll().execute();
const renameLabel = (facet, key, label) =>
  library.write((context) => renameFacet(context, { facet, key, label }));

async function importAll(files) {
  const itemIds = [];
  for (const file of files) itemIds.push(await library.importFile(...[file].flat()));
  return Promise.all(itemIds.map(library.getItem));
}

async function listSeriesKeys(files) {
  return (await importAll(files)).map((item) => item.seriesKey);
}

test('a second volume upgrades the first, until it is deleted, and nothing of it syncs', async () => {
  const firstId = await library.importFile('Harbour Lights 1 - Low Tide.epub');
  expect(await library.getItem(firstId)).toMatchObject({ series: null });
  const { record } = await getItemState(library.database.db, { itemId: firstId });

  const itemId = await library.importFile('Harbour Lights 2.epub');
  expect(await library.getItem(firstId)).toMatchObject({
    title: 'Low Tide',
    series: 'Harbour Lights',
    seriesIndex: 1,
  });
  expect((await getItemState(library.database.db, { itemId: firstId })).record).toEqual(record);

  await library.write((context) => deleteItem(context, { itemId }));
  expect(await library.getItem(firstId)).toMatchObject({ series: null, seriesKey: null });
});

test('an unnumbered book by the same author becomes the first volume', async () => {
  const [first, other] = await importAll([
    ['a.epub', { title: 'Dune', authors: ['Frank Herbert'] }],
    ['b.epub', { title: 'Dune', authors: ['Ada Marsh'] }],
    ['c.epub', { title: 'Dune Messiah (Dune #2)', authors: ['Herbert, Frank'] }],
  ]);
  expect(first).toMatchObject({ series: 'Dune', seriesIndex: 1 });
  expect(other.series).toBeNull();
});

test('distant numbers, equal numbers and unrelated authors are no siblings', async () => {
  const keys = await listSeriesKeys([
    'Fahrenheit 451.epub',
    'Fahrenheit 451.pdf',
    'Fahrenheit 911.pdf',
    ['Apollo 8.epub', { authors: ['Ada Marsh'] }],
    ['Apollo 13.epub', { authors: ['Ben Stone'] }],
  ]);
  expect(new Set(keys)).toEqual(new Set([null]));
});

test('spelling variants of a series merge under the best spelling', async () => {
  const items = await importAll([
    'amazing_spiderman_001.cbz',
    'The Amazing Spider-Man 002.cbz',
    ['x.cbz', { series: 'The Amazing Spider-Man', seriesIndex: 3 }],
  ]);
  expect(new Set(items.map((item) => `${item.series}|${item.seriesKey}`))).toEqual(
    new Set(['The Amazing Spider-Man|amazingspiderman']),
  );
});

test('runs with different years stay apart, and cover years alone do not split a run', async () => {
  expect(
    await listSeriesKeys([
      'Batman (2011) 001.cbz',
      'Batman 020 (2013).cbz',
      'Batman 001 (2016).cbz',
      'Batman 030 (2017).cbz',
      'Saga 001 (2012).cbz',
      'Saga 020 (2014).cbz',
    ]),
  ).toEqual(['batman~2011', 'batman~2011', 'batman~2016', 'batman~2016', 'saga', 'saga']);
});

test('unrelated authors split a book series, but a new writer does not split a comic', async () => {
  const keys = await listSeriesKeys([
    ['Legacy #1.epub', { authors: ['Ada Marsh'] }],
    ['Legacy #2.epub', { authors: ['Ben Stone'] }],
    ['Spawn #1.cbz', { authors: ['Ada Marsh'] }],
    ['Spawn #2.cbz', { authors: ['Ben Stone'] }],
  ]);
  expect(keys).toEqual(['legacy~adamarsh', 'legacy~benstone', 'spawn', 'spawn']);
});

test('author variants unify, and disambiguate file names in either order', async () => {
  const items = await importAll([
    'Ursula Le Guin - The Dispossessed.pdf',
    'Rocannon’s World - Ursula Le Guin.txt',
    ['a.epub', { title: 'Tehanu', authors: ['Le Guin, Ursula K.'] }],
    ['b.epub', { title: 'Lavinia', authors: ['URSULA LE GUIN'] }],
  ]);
  expect(items.map((item) => item.title)).toEqual([
    'The Dispossessed',
    'Rocannon’s World',
    'Tehanu',
    'Lavinia',
  ]);
  expect(items.flatMap((item) => item.authors)).toEqual(Array(4).fill('Ursula K. Le Guin'));
});

test.each([{ title: 'Flood' }, { authors: ['Ivo Reed'] }, { series: 'Currents' }])(
  'the edit %j keeps the other values that were inferred from the file name',
  async (values) => {
    const [item] = await importAll([
      'Ada Marsh - Tides 2 - Ebb.pdf',
      ['a.epub', { title: 'Tides 1', authors: ['Ada Marsh'] }],
    ]);
    const inferred = { title: 'Ebb', authors: ['Ada Marsh'], series: 'Tides', seriesIndex: 2 };
    expect(item.inferredValues).toMatchObject(inferred);
    await library.editItem(item.id, values);
    expect(await library.getItem(item.id)).toMatchObject({ ...inferred, ...values });
  },
);

test('names with different middle initials stay apart', async () => {
  const names = ['George W. Bush', 'George H. W. Bush', 'George Bush'];
  const items = await importAll(names.map((name) => ['a.epub', { authors: [name] }]));
  expect(items.flatMap((item) => item.authors)).toEqual(names);
});

test('renames apply to later imports, chain, and can be reversed', async () => {
  const firstId = await library.importFile('Saga 01.cbz', {
    authors: ['B. Vaughan'],
    subjects: ['Sci-Fi'],
  });
  await renameLabel('series', 'saga', 'Space Saga');
  await renameLabel('series', 'spacesaga', 'Star Saga');
  await renameLabel('author', 'bvaughan', 'Brian Vaughan');
  await renameLabel('genre', 'sciencefiction', 'SF');
  const secondId = await library.importFile('Saga 02.cbz', {
    authors: ['B. Vaughan'],
    subjects: ['Sci-Fi'],
  });
  expect(await library.getItem(secondId)).toMatchObject({
    series: 'Star Saga',
    seriesKey: 'starsaga',
    authors: ['Brian Vaughan'],
    genres: ['SF'],
  });
  await renameLabel('series', 'starsaga', 'Saga');
  expect(await library.getItem(firstId)).toMatchObject({ series: 'Saga', seriesKey: 'saga' });
});

test('of two opposite renames from different devices, the newer wins', async () => {
  await importAll(['Alpha 01.cbz', 'Beta 02.cbz']);
  await library.write(async (context) => {
    await storeFacetOverride(context, {
      facet: 'series',
      key: 'alpha',
      replacementLabel: 'Beta',
      isHidden: false,
      updatedAt: 2,
      labelUpdatedAt: 2,
      hiddenUpdatedAt: 0,
    });
    await storeFacetOverride(context, {
      facet: 'series',
      key: 'beta',
      replacementLabel: 'Alpha',
      isHidden: false,
      updatedAt: 1,
      labelUpdatedAt: 1,
      hiddenUpdatedAt: 0,
    });
  });
  expect((await library.listRows()).map((row) => row.series)).toEqual(['Beta', 'Beta']);
});

test('a hidden run keeps its key after the other run is deleted', async () => {
  const [older, newer] = await importAll(['Batman (2011) 001.cbz', 'Batman (2016) 001.cbz']);
  await library.write((context) =>
    setFacetHidden(context, { facet: 'series', key: older.seriesKey, isHidden: true }),
  );
  await library.write((context) => deleteItem(context, { itemId: newer.id }));
  expect((await library.getItem(older.id)).seriesKey).toBe(older.seriesKey);
});

test('with organisation off nothing is inferred or looked up, and turning it on processes the deferred items', async () => {
  library.options.isOrganizingEnabled = false;
  const items = await importAll([
    'Saga Vol. 1.cbz',
    'Saga 2.cbz',
    ['a.epub', { title: 'Emma', series: 'Classics' }],
  ]);
  expect(items.map((item) => item.series)).toEqual([null, null, 'Classics']);
  expect(await listTable('lookups')).toEqual([]);

  library.options.isOrganizingEnabled = true;
  await library.write(async () => undefined);
  expect(await library.getItem(items[0].id)).toMatchObject({ series: 'Saga', seriesIndex: 1 });
  expect(await listTable('lookups')).toHaveLength(3);
});

test('a pulled item is organised without a lookup, and opening an item queues nothing', async () => {
  const otherDevice = await createOrganizedLibrary();
  const pulledId = await otherDevice.importFile('Tides 2.epub');
  const state = await getItemState(otherDevice.database.db, { itemId: pulledId });
  const itemId = await library.importFile('Tides 1.epub');
  await library.write((context) => storeItemStates(context, [state]));
  expect((await library.getItem(itemId)).series).toBe('Tides');
  expect(await listTable('lookups')).toMatchObject([{ itemId }]);

  await library.database.write((context) => markItemOpened(context, { itemId }));
  expect(await listTable('organizerQueue')).toEqual([]);
});
