import { createNativeDisplayController } from './display-controller.adapter';
import { createNativeLifecycleMonitor, createNativeNetworkMonitor } from './monitors.adapter';
import { createNativeShareSheet } from './share-sheet.adapter';

test('the lifecycle monitor reports each transition once, and inactive as the background', () => {
  const appState = { addEventListener: jest.fn() };
  const listener = jest.fn();
  createNativeLifecycleMonitor(appState).subscribe(listener);
  ['inactive', 'background', 'active', 'active'].forEach(
    appState.addEventListener.mock.calls[0][1],
  );
  expect(listener.mock.calls).toEqual([[{ isForeground: false }], [{ isForeground: true }]]);
});

test.each([
  [
    {
      type: 'wifi',
      isConnected: true,
      isInternetReachable: false,
      details: { isConnectionExpensive: false },
    },
    true,
    false,
  ],
  [{ type: 'wifi', isConnected: true, details: { isConnectionExpensive: true } }, true, true],
  [{ type: 'cellular', isConnected: true, details: {} }, true, true],
  [{ type: 'none', isConnected: false, details: null }, false, false],
])('the network monitor converts %j', async (state, isOnline, isMetered) => {
  const netInfo = { configure: jest.fn(), fetch: async () => state };
  expect(await createNativeNetworkMonitor(netInfo).getState()).toEqual({ isOnline, isMetered });
  expect(netInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('releasing one wake lock leaves an overlapping lock active', async () => {
  const activeTags = new Set();
  const keepAwake = {
    activateKeepAwakeAsync: async (tag) => activeTags.add(tag),
    deactivateKeepAwake: async (tag) => activeTags.delete(tag),
  };
  const controller = createNativeDisplayController({
    keepAwake,
    statusBar: {},
    navigationBar: null,
  });
  const releaseFirstLock = controller.acquireWakeLock();
  controller.acquireWakeLock();
  releaseFirstLock();
  await new Promise(setImmediate);
  expect(activeTags.size).toBe(1);
});

test('sharing passes a file URI and tolerates cancellation', async () => {
  const share = { open: jest.fn() };
  const fileStorage = { getUri: ({ path }) => `file:///caches/${path}` };
  await createNativeShareSheet({ share, fileStorage }).shareFile({
    path: 'cache/notes.md',
    mimeType: 'text/markdown',
  });
  expect(share.open).toHaveBeenCalledWith({
    url: 'file:///caches/cache/notes.md',
    type: 'text/markdown',
    failOnCancel: false,
  });
});
