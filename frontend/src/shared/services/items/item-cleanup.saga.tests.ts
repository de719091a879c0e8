import { END, runSaga, stdChannel } from 'redux-saga';
import { createFakeAdapters } from '../../../../../test/fakes/fake-adapters';
import { createTestDatabase, insertTestItem } from '../../../../../test/support/test-database';
import { getItem } from '../../database/queries/item.queries';
import { deleteItem, patchItemMetadata } from '../../database/repositories/item.repository';
import { getItemPasswordKey } from '../../domain/secret-keys';
import { getItemCacheDirectory } from '../../domain/storage-paths';
import { preferenceScopeRemoved } from '../preferences/preferences.slice';
import { runItemCleanupSaga } from './item-cleanup.saga';
import { runWithItemFileLock } from './item-file-lock';

const coverHash = 'a'.repeat(64);

async function createDeletedItem() {
  const database = await createTestDatabase();
  const adapters = createFakeAdapters();
  const itemId = await insertTestItem(database, { title: 'Tides', coverHash });
  const item = await getItem(database.db, { itemId });
  const paths = [item.fileUri, item.coverUri, `${getItemCacheDirectory(itemId)}/0`];
  for (const path of paths)
    await adapters.fileStorage.writeFile({ path, content: 'x', encoding: 'utf8' });
  await adapters.secureStorage.setValue({ key: getItemPasswordKey(itemId), value: 'secret' });
  await database.write((context) => deleteItem(context, { itemId }));
  return {
    database,
    adapters,
    item,
    listFileSizes: () =>
      Promise.all(paths.map((path) => adapters.fileStorage.getFileSize({ path }))),
    async runCleanup() {
      const actions = [];
      const channel = stdChannel();
      const task = runSaga(
        { channel, dispatch: (action) => actions.push(action) },
        runItemCleanupSaga,
        { database, adapters },
      );
      channel.put(END);
      await task.toPromise();
      return actions;
    },
  };
}

test('cleanup removes the file, cover, cache, password and preferences', async () => {
  const { adapters, item, listFileSizes, runCleanup } = await createDeletedItem();
  expect(await runCleanup()).toEqual([preferenceScopeRemoved({ scope: item.id })]);
  expect(await listFileSizes()).toEqual([null, null, null]);
  expect(adapters.secureStorage.values.size).toBe(0);
});

test('cleanup keeps a cover that another item uses', async () => {
  const { database, listFileSizes, runCleanup } = await createDeletedItem();
  await insertTestItem(database, { title: 'Embers', coverHash });
  await runCleanup();
  expect(await listFileSizes()).toEqual([null, 1, null]);
});

test('cleanup removes nothing while the same file is imported again', async () => {
  const { database, item, listFileSizes, runCleanup } = await createDeletedItem();
  let cleanup;
  await runWithItemFileLock(item.fileHash, async () => {
    cleanup = runCleanup();
    await new Promise(setImmediate);
    await insertTestItem(database, { title: 'Tides', coverHash });
  });
  expect(await cleanup).toEqual([]);
  expect(await listFileSizes()).toEqual([1, 1, 1]);
});

test('a restored item has the imported cover instead of its removed custom one', async () => {
  const database = await createTestDatabase();
  const itemId = await insertTestItem(database, { title: 'Tides', coverHash });
  await database.write(async (context) => {
    await patchItemMetadata(context, {
      itemId,
      patches: [{ provenance: 'user', values: { coverHash: 'b'.repeat(64) } }],
    });
    await deleteItem(context, { itemId });
  });
  await insertTestItem(database, { title: 'Tides', coverHash });
  expect((await getItem(database.db, { itemId })).coverHash).toBe(coverHash);
});
