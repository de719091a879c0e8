import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { createSeededLibrary } from '../../../../../test/support/seeded-library';
import { findMissingVolumes } from '../../domain/library/missing-volumes';
import { organizeAllItems } from '../../services/organizer/organize-items';
import {
  addCollectionItems,
  moveCollectionItem,
  removeCollectionItems,
  saveCollection,
  storeMembership,
} from '../repositories/collection.repository';
import { renameFacet, setFacetHidden } from '../repositories/facet-override.repository';
import { deleteItem } from '../repositories/item.repository';
import {
  getCollectionDetails,
  getCollectionOverview,
  listItemCollections,
} from './collection.queries';
import { listItemIds } from './library.queries';

const collectionId = randomUUID();
const SEEDS = [
  { title: 'Voyage', series: 'Tides', seriesIndex: 1, percent: 100 },
  { title: 'Arrival', series: 'Tides', seriesIndex: 4 },
  { title: 'Dust', series: 'Wool', seriesIndex: 3 },
  { title: 'Juniper' },
  { title: 'Orchard' },
].map((seed) => ({ ...seed, genres: ['Fantasy'], authors: ['Mara Voss'] }));

test('automatic collections exist from 2 volumes and from 5 items of a genre', async () => {
  const { database, db, itemIds, now } = await createSeededLibrary(SEEDS);
  expect(await getCollectionOverview(db, { now })).toMatchObject({
    series: {
      totalCount: 1,
      entries: [
        { name: 'Tides', itemCount: 2, covers: [{ title: 'Voyage' }, { title: 'Arrival' }] },
      ],
    },
    genre: { entries: [{ name: 'Fantasy', itemCount: 5 }] },
    authorCount: 1,
  });
  expect(await listItemCollections(db, { itemId: itemIds[0]!, now })).toMatchObject([
    { name: 'Tides' },
    { name: 'Fantasy' },
  ]);
  expect(await listItemCollections(db, { itemId: itemIds[2]!, now })).toMatchObject([
    { name: 'Fantasy' },
  ]);

  await database.write((context) => deleteItem(context, { itemId: itemIds[0]! }));
  expect(await getCollectionOverview(db, { now })).toMatchObject({
    series: { entries: [] },
    genre: { entries: [] },
    genreCount: 1,
  });
});

test('a series has its progress, next volume and missing volumes', async () => {
  const { db, now } = await createSeededLibrary(SEEDS);
  expect(await getCollectionDetails(db, { source: 'series', key: 'tides', now })).toMatchObject({
    finishedCount: 1,
    nextEntry: { title: 'Arrival' },
    missingVolumes: [{ first: 2, last: 3 }],
  });
});

test.each([
  [[], []],
  [[0, 1, 1, 1.5, 2], []],
  [
    [3, 7],
    [
      [1, 2],
      [4, 6],
    ],
  ],
  [[1, 2.5], [[2, 2]]],
  [[2019, 2021], [[2020, 2020]]],
])('the volumes missing from %j are %j', (indexes, expectedRanges) => {
  expect(findMissingVolumes(indexes).map(({ first, last }) => [first, last])).toEqual(
    expectedRanges,
  );
});

test('rules, references and the hidden state follow a rename', async () => {
  const { database, db, now } = await createSeededLibrary(SEEDS);
  await database.write(async (context) => {
    const rules = [{ field: 'series', op: 'is', value: 'Tides' } as const];
    await saveCollection(context, {
      id: collectionId,
      name: 'Sea',
      smart: true,
      rules,
      deleted: false,
    });
    await setFacetHidden(context, { facet: 'series', key: 'tides', isHidden: true });
    await renameFacet(context, { facet: 'series', key: 'tides', label: 'Currents' });
  });
  await organizeAllItems(database);
  expect(await getCollectionOverview(db, { now })).toMatchObject({
    userCollections: [{ itemCount: 2, rules: [{ value: 'Currents' }] }],
    series: { entries: [] },
    hiddenCollections: [{ name: 'Currents' }],
  });
  expect(await getCollectionDetails(db, { source: 'series', key: 'tides', now })).toMatchObject({
    name: 'Currents',
    itemCount: 2,
  });
});

test('a manual collection behaves like an array under add, remove and move', async () => {
  const { database, db, itemIds, now } = await createSeededLibrary(SEEDS);
  const step = fc.record({
    name: fc.constantFrom('add', 'remove', 'move', 'move'),
    itemId: fc.constantFrom(...itemIds),
    targetIndex: fc.nat(4),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 5 }), async (steps) => {
      const id = randomUUID();
      // Appends on several devices leave equal sort orders.
      let expectedIds = itemIds.slice(0, 3).sort();
      await database.write(async (context) => {
        for (const itemId of expectedIds)
          await storeMembership(context, {
            collectionId: id,
            itemId,
            sortOrder: 1,
            updatedAt: 1,
            deleted: false,
          });
        for (const { name, itemId, targetIndex } of steps) {
          const selection = { collectionId: id, itemIds: [itemId] };
          const otherIds = expectedIds.filter((otherId) => otherId !== itemId);
          if (name === 'add') {
            await addCollectionItems(context, selection);
            expectedIds = [...new Set([...expectedIds, itemId])];
          } else if (name === 'remove') {
            await removeCollectionItems(context, selection);
            expectedIds = otherIds;
          } else if (expectedIds.includes(itemId)) {
            await moveCollectionItem(context, { collectionId: id, itemId, targetIndex });
            expectedIds = [
              ...otherIds.slice(0, targetIndex),
              itemId,
              ...otherIds.slice(targetIndex),
            ];
          }
        }
      });
      expect(
        await listItemIds(db, { filter: { manualCollectionId: id }, sort: 'manual', now }),
      ).toEqual(expectedIds);
    }),
    { numRuns: 40 },
  );
});

test('the user’s changes to a collection are queued for sync', async () => {
  const { database, db, itemIds } = await createSeededLibrary(SEEDS);
  await database.write(async (context) => {
    await saveCollection(context, {
      id: collectionId,
      name: 'Holiday',
      smart: false,
      rules: [],
      deleted: false,
    });
    await addCollectionItems(context, { collectionId, itemIds: [itemIds[0]!] });
  });
  expect(
    await db.selectFrom('syncOutbox').select(['entity', 'key']).orderBy('sequence').execute(),
  ).toEqual([
    { entity: 'collection', key: collectionId },
    { entity: 'membership', key: `${collectionId}/${itemIds[0]}` },
  ]);
});
