import { millisecondsInDay } from 'date-fns/constants';
import {
  createFakeClock,
  createTestDatabase,
  insertTestItem,
} from '../../../../../test/support/test-database';
import { deleteItem, markItemOpened } from '../repositories/item.repository';
import { saveReadingPosition } from '../repositories/progress.repository';
import { setRadarVisibility } from '../repositories/radar.repository';
import { listRadarItems } from './radar.queries';

async function createLibrary() {
  const clock = createFakeClock();
  const database = await createTestDatabase(clock);
  return {
    database,
    advanceDays: (dayCount) => clock.advanceTime(dayCount * millisecondsInDay),
    listTitles: async () =>
      (await listRadarItems(database.db, { now: clock.getTime() })).map(({ title }) => title),
    async addItem(title, percent = null) {
      const itemId = await insertTestItem(database, { title });
      if (percent === null) return itemId;
      await database.write((context) => markItemOpened(context, { itemId }));
      await database.write((context) =>
        saveReadingPosition(context, { itemId, locator: '1', percent, deviceId: 'device' }),
      );
      return itemId;
    },
  };
}

test('an item qualifies on its 60th idle day', async () => {
  const { addItem, advanceDays, listTitles } = await createLibrary();
  await addItem('A');
  advanceDays(59.99);
  expect(await listTitles()).toEqual([]);
  advanceDays(0.01);
  expect(await listTitles()).toEqual(['A']);
});

test('partly read items precede unopened ones, oldest first', async () => {
  const { addItem, advanceDays, listTitles } = await createLibrary();
  for (const [title, percent] of [
    ['4%', 4],
    ['unopened old'],
    ['96%', 96],
    ['95%', 95],
    ['unopened new'],
    ['5%', 5],
  ]) {
    await addItem(title, percent);
    advanceDays(1);
  }
  advanceDays(60);
  expect(await listTitles()).toEqual(['95%', '5%', 'unopened old', 'unopened new', '4%', '96%']);
});

test('the list has at most 10 items', async () => {
  const { addItem, advanceDays, listTitles } = await createLibrary();
  for (let index = 0; index < 12; index += 1) await addItem(`Item ${index}`);
  advanceDays(60);
  expect(await listTitles()).toHaveLength(10);
});

test('only a snoozed item returns, after 30 days', async () => {
  const { addItem, advanceDays, listTitles, database } = await createLibrary();
  const [snoozedId, dismissedId, deletedId] = [
    await addItem('Snoozed'),
    await addItem('Dismissed'),
    await addItem('Deleted'),
  ];
  advanceDays(61);
  await database.write(async (context) => {
    await setRadarVisibility(context, { itemId: snoozedId, visibility: 'snoozed' });
    await setRadarVisibility(context, { itemId: dismissedId, visibility: 'dismissed' });
    await deleteItem(context, { itemId: deletedId });
  });
  advanceDays(29);
  expect(await listTitles()).toEqual([]);
  advanceDays(1);
  expect(await listTitles()).toEqual(['Snoozed']);
});
