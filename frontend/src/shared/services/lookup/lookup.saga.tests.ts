import { configureStore } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import { createFakeAdapters } from '../../../../../test/fakes/fake-adapters';
import { createFakeMetadataProvider } from '../../../../../test/fakes/fake-metadata-provider';
import { createOrganizedLibrary } from '../../../../../test/support/organizer-library';
import { setMetadataLock } from '../../database/repositories/item.repository';
import { networkChanged } from '../../store/network.slice';
import { rootReducer } from '../../store/root-reducer';
import { MIN_RETRY_DELAY_MS, runLookupSaga } from './lookup.saga';

const match = {
  title: 'Catalogue Title',
  authors: ['Marsh, Ada'],
  subjects: ['Sea stories'],
  description: 'From the catalogue',
  coverBase64: 'AAAA',
};

async function startLookups(provider) {
  const library = await createOrganizedLibrary();
  jest.useFakeTimers();
  const sagaMiddleware = createSagaMiddleware();
  const store = configureStore({ reducer: rootReducer, middleware: () => [sagaMiddleware] });
  sagaMiddleware.run(
    runLookupSaga,
    { database: library.database, adapters: createFakeAdapters() },
    provider,
  );
  return {
    ...library,
    async connectNetwork() {
      store.dispatch(networkChanged({ isOnline: true, isMetered: false }));
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

afterEach(() => jest.useRealTimers());

test('a lookup waits while offline, and then fills only empty fields', async () => {
  const provider = createFakeMetadataProvider({ match });
  const library = await startLookups(provider);
  const itemId = await library.importFile('Tides.epub');
  await library.editItem(itemId, { description: null });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(provider.requests).toEqual([]);

  await library.connectNetwork();
  expect(provider.requests).toEqual([{ title: 'Tides' }]);
  expect(await library.getItem(itemId)).toMatchObject({
    title: 'Tides',
    authors: ['Ada Marsh'],
    genres: ['Adventure'],
    description: null,
    coverUri: expect.any(String),
  });
});

test('an identifier is never sent as a title, and a locked item is skipped', async () => {
  const provider = createFakeMetadataProvider({ match });
  const library = await startLookups(provider);
  await library.importFile('scan0001.pdf');
  const lockedId = await library.importFile('Tides.epub');
  await library.write((context) => setMetadataLock(context, { itemId: lockedId, isLocked: true }));
  const itemId = await library.importFile('9780306406157.pdf');
  await library.connectNetwork();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(provider.requests).toEqual([{ isbn: '9780306406157' }]);
  expect((await library.getItem(itemId)).title).toBe('Catalogue Title');
});

test('the retry delay doubles after each failure', async () => {
  const provider = createFakeMetadataProvider({ match, failureCount: 2 });
  const library = await startLookups(provider);
  const itemId = await library.importFile('Tides.epub');
  await library.connectNetwork();
  const requestCounts = [];
  for (let step = 0; step < 4; step++) {
    requestCounts.push(provider.requests.length);
    await jest.advanceTimersByTimeAsync(MIN_RETRY_DELAY_MS);
  }
  expect(requestCounts).toEqual([1, 2, 2, 3]);
  expect((await library.getItem(itemId)).authors).toEqual(['Ada Marsh']);
});

test('a response is discarded when the title changed during the request', async () => {
  const library = await startLookups({
    async findMatch({ title }) {
      if (title !== 'Tides') return null;
      await library.editItem(itemId, { title: 'Embers' });
      return match;
    },
  });
  const itemId = await library.importFile('Tides.epub');
  await library.connectNetwork();
  expect(await library.getItem(itemId)).toMatchObject({ title: 'Embers', authors: [] });
});
