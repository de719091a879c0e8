import fc from 'fast-check';
import { createOrganizedLibrary } from '../../../../../test/support/organizer-library';
import {
  deleteItem,
  patchItemMetadata,
  setMetadataLock,
} from '../../database/repositories/item.repository';
import { queueForOrganizing } from '../../database/repositories/organizer-queue.repository';

const RUN_OPTIONS = { numRuns: 12 };

const fileArbitrary = fc
  .record({
    name: fc.constantFrom(
      'Tides',
      'the tides',
      'TIDES (2011)',
      'Tides (2016)',
      'Ada Marsh - Tides',
      'Embers',
    ),
    marker: fc.constantFrom(' ', ' 0', ' #', ' Vol. ', null),
    index: fc.integer({ min: 1, max: 3 }),
    extension: fc.constantFrom('epub', 'cbz', 'pdf'),
    authors: fc.subarray(['Ada Marsh', 'Marsh, Ada K.', 'ada marsh', 'Ada J. Marsh', 'Ben Stone'], {
      maxLength: 2,
    }),
  })
  .map(({ name, marker, index, extension, authors }) => ({
    fileName: `${name}${marker ? marker + index : ''}.${extension}`,
    embedded: { authors },
  }));
const filesArbitrary = fc.uniqueArray(fileArbitrary, {
  minLength: 4,
  maxLength: 9,
  selector: (file) => JSON.stringify(file),
});

async function createLibraryWith(files) {
  const library = await createOrganizedLibrary();
  const itemIds = [];
  for (const { fileName, embedded } of files)
    itemIds.push(await library.importFile(fileName, embedded));
  return { ...library, itemIds };
}

test('import order does not change the result', async () => {
  const orders = filesArbitrary.chain((files) =>
    fc.tuple(fc.constant(files), fc.shuffledSubarray(files, { minLength: files.length })),
  );
  await fc.assert(
    fc.asyncProperty(orders, async (fileLists) => {
      const [first, second] = await Promise.all(fileLists.map(createLibraryWith));
      expect(await second.listRows()).toEqual(await first.listRows());
    }),
    RUN_OPTIONS,
  );
});

test('deleting an item equals never importing it', async () => {
  await fc.assert(
    fc.asyncProperty(filesArbitrary, async (files) => {
      const library = await createLibraryWith(files);
      await library.write((context) => deleteItem(context, { itemId: library.itemIds[0] }));
      expect(await library.listRows()).toEqual(
        await (await createLibraryWith(files.slice(1))).listRows(),
      );
    }),
    RUN_OPTIONS,
  );
});

test('organising twice, incrementally or from scratch, changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(filesArbitrary, fc.boolean(), async (files, isFromScratch) => {
      const { itemIds, write, listRows } = await createLibraryWith(files);
      const expectedRows = await listRows();
      await write(async (context) => {
        if (isFromScratch) await context.db.deleteFrom('siblingLinks').execute();
        await queueForOrganizing(context, { itemIds, needsLookup: true });
      });
      expect(await listRows()).toEqual(expectedRows);
    }),
    RUN_OPTIONS,
  );
});

test('edits and locks survive imports, deletions and automatic patches', async () => {
  const editArbitrary = fc.record(
    {
      title: fc.constantFrom('Tides 2', 'Ada Marsh - Notes'),
      authors: fc.constantFrom([], ['ada marsh'], ['Marsh, Ada']),
      series: fc.constantFrom(null, 'TIDES'),
      seriesIndex: fc.constantFrom(null, 7),
    },
    { requiredKeys: [], noNullPrototype: true },
  );
  await fc.assert(
    fc.asyncProperty(
      filesArbitrary,
      filesArbitrary,
      editArbitrary,
      async (files, laterFiles, edits) => {
        const library = await createLibraryWith(files);
        const [editedId, lockedId, deletedId] = library.itemIds;
        const { title, authors, series, seriesIndex } = await library.getItem(lockedId);
        await library.write((context) =>
          setMetadataLock(context, { itemId: lockedId, isLocked: true }),
        );
        await library.editItem(editedId, edits);

        for (const { fileName, embedded } of laterFiles)
          await library.importFile(fileName, embedded);
        await library.write(async (context) => {
          await deleteItem(context, { itemId: deletedId });
          const patches = [
            {
              provenance: 'source',
              values: { title: 'Other', authors: ['Cy Other'], series: 'Tides', seriesIndex: 9 },
            },
          ];
          for (const itemId of [editedId, lockedId])
            await patchItemMetadata(context, { itemId, patches });
        });
        expect(await library.getItem(editedId)).toMatchObject(edits);
        expect(await library.getItem(lockedId)).toMatchObject({
          title,
          authors,
          series,
          seriesIndex,
        });
      },
    ),
    RUN_OPTIONS,
  );
});
