import { getItem } from '../../frontend/src/shared/database/queries/item.queries';
import { selectAccount } from '../../frontend/src/shared/services/account/account.slice';
import { signIn } from '../../frontend/src/shared/services/account/account.thunks';
import { prepareItem } from '../../frontend/src/shared/services/sync/prepare-item';
import {
  selectIsPullPending,
  selectSyncActivity,
  syncRequested,
} from '../../frontend/src/shared/services/sync/sync.slice';
import { createFakeAdapters } from '../fakes/fake-adapters';
import { waitUntil } from '../support/wait-until';
import {
  configuration,
  createInProcessBackend,
  createNetworkAdapters,
  importTextFile,
} from './in-process-backend';
import { startSyncRuntime } from './sync-runtime';

// Importing this module gives each test a new backend and fake timers, and fails it on a reported error.
export let backend;
let runtimes;

beforeEach(async () => {
  backend = await createInProcessBackend();
  runtimes = [];
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});
afterEach(async () => {
  runtimes.forEach((runtime) => runtime.stop());
  jest.useRealTimers();
  await backend.close();
  expect(
    runtimes.flatMap(({ services }) => services.adapters.crashReporter.reportedErrors),
  ).toEqual([]);
});

export async function startDevice() {
  const sendRequest = jest.fn(backend.sendRequest);
  const adapters = createFakeAdapters({
    clock: backend.clock,
    billingClient: { currentEntitlement: async () => ({ tier: 'free' }) },
  });
  Object.assign(adapters, createNetworkAdapters(adapters.fileStorage, sendRequest));
  const device = {
    adapters,
    sendRequest,
    countRequests: (pattern) =>
      sendRequest.mock.calls.filter(([{ url }]) => pattern.test(url)).length,
    getActivity: () => selectSyncActivity(device.store.getState()),
    getAccount: () => selectAccount(device.store.getState()),
    getItem: (itemId) => getItem(device.services.database.db, { itemId }),
    importBook: async (title) => (await importTextFile(device.services, title)).itemId,
    signIn: async (email) => device.store.dispatch(signIn(await backend.requestCode(email))),
    waitForSyncState: (itemId, syncState) =>
      waitUntil(async () => (await device.getItem(itemId))?.syncState === syncState),
    prepareItem: async (itemId) =>
      prepareItem(
        { services: device.services, signal: new AbortController().signal },
        { store: device.store, item: await device.getItem(itemId), onProgress: () => undefined },
      ),
    async syncRecords() {
      device.store.dispatch(syncRequested());
      await waitUntil(
        () =>
          !selectIsPullPending(device.store.getState()) && device.getActivity().phase !== 'syncing',
      );
    },
    async restartApp() {
      device.stop?.();
      runtimes.push(await startSyncRuntime({ adapters, configuration }));
      return Object.assign(device, runtimes.at(-1));
    },
  };
  return device.restartApp();
}

export async function startSyncedDevice() {
  const [device, email] = [await startDevice(), await backend.createSubscriber()];
  const itemId = await device.importBook('Book');
  await device.signIn(email);
  await device.waitForSyncState(itemId, 'synced');
  return { device, email, itemId };
}
