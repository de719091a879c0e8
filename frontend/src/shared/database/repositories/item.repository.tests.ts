import { randomUUID } from 'node:crypto';
import { createTestDatabase, insertTestItem } from '../../../../../test/support/test-database';
import { getAnnotation, listItemAnnotations } from '../queries/annotation.queries';
import { getItem } from '../queries/item.queries';
import { saveAnnotation } from './annotation.repository';
import { deleteItem, patchItemMetadata } from './item.repository';
import { saveReadingPosition } from './progress.repository';

async function createAnnotatedItem() {
  const database = await createTestDatabase();
  const itemId = await insertTestItem(database, { title: 'Tides' });
  const annotationId = randomUUID();
  await database.write(async (context) => {
    await saveReadingPosition(context, { itemId, locator: 'a', percent: 40, deviceId: 'device' });
    await saveAnnotation(context, {
      id: annotationId,
      itemId,
      locator: 'a',
      percent: 40,
      sectionLabel: 'One',
      quote: 'quoted',
      noteText: 'private',
      colour: 'blue',
    });
  });
  return { database, itemId, annotationId };
}

test('deleteItem leaves tombstones without note text or quotes', async () => {
  const { database, itemId, annotationId } = await createAnnotatedItem();
  await database.write((context) => deleteItem(context, { itemId }));

  expect(await getItem(database.db, { itemId })).toBeNull();
  expect(await getAnnotation(database.db, { annotationId })).toMatchObject({
    deleted: true,
    quote: '',
    noteText: null,
  });
  expect(await database.db.selectFrom('annotationSearch').selectAll().execute()).toEqual([]);
});

test('insertItem restores a deleted item without its annotations or progress', async () => {
  const { database, itemId } = await createAnnotatedItem();
  await database.write((context) => deleteItem(context, { itemId }));

  expect(await insertTestItem(database, { title: 'Tides' })).toBe(itemId);
  expect(await getItem(database.db, { itemId })).toMatchObject({
    readStatus: 'unread',
    percent: 0,
  });
  expect(await listItemAnnotations(database.db, { itemId })).toEqual([]);
});

test('each write marks its record for sync', async () => {
  const { database } = await createAnnotatedItem();
  const rows = await database.db
    .selectFrom('syncOutbox')
    .select('entity')
    .orderBy('sequence')
    .execute();
  expect(rows.map((row) => row.entity)).toEqual(['item', 'position', 'readStatus', 'annotation']);
});

test('a rollback does not discard a concurrent write', async () => {
  const { database, itemId } = await createAnnotatedItem();
  const patchFields = (context, values) =>
    patchItemMetadata(context, { itemId, patches: [{ provenance: 'user', values }] });
  await Promise.allSettled([
    database.write(async (context) => {
      await patchFields(context, { title: 'Rolled back' });
      throw new Error('Injected failure');
    }),
    database.write((context) => patchFields(context, { tags: ['committed'] })),
  ]);
  expect(await getItem(database.db, { itemId })).toMatchObject({
    title: 'Tides',
    tags: ['committed'],
  });
});
