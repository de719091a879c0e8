import { createEmail } from '../../../../../test/support/api-client';
import { createAnnotationRecord } from '../../../../../test/support/sync-records';
import { waitUntil } from '../../../../../test/support/wait-until';
import { backend, startDevice, startSyncedDevice } from '../../../../../test/sync/synced-devices';
import { listItemAnnotations } from '../../database/queries/annotation.queries';
import {
  saveAnnotation,
  storeAnnotations,
} from '../../database/repositories/annotation.repository';
import { saveReadingPosition } from '../../database/repositories/progress.repository';
import { markForSync } from '../../database/repositories/sync-outbox.repository';
import { queueStopped } from '../import/import.slice';
import { syncPreferences } from './sync.preferences';
import { syncRequested } from './sync.slice';

it('calls no sync or file route while signed out or on the free tier', async () => {
  const device = await startDevice();
  for (const changeState of [() => device.importBook('Book'), () => device.signIn(createEmail())]) {
    await changeState();
    device.store.dispatch(syncRequested());
    device.adapters.lifecycleMonitor.setState({ isForeground: true });
    await jest.advanceTimersByTimeAsync(120_000);
  }
  await waitUntil(() => device.countRequests(/account$/) > 0);
  expect(device.countRequests(/sync|files/)).toBe(0);
});

it('shows covers at once on another device, and opens a file at the newest position', async () => {
  const { device, email, itemId } = await startSyncedDevice();
  const other = await startDevice();
  await other.signIn(email);
  await waitUntil(async () => (await other.getItem(itemId))?.coverUri);
  const { coverUri, fileUri } = await other.getItem(itemId);
  expect([...other.adapters.fileStorage.files.keys()]).toEqual([coverUri]);

  await device.services.database.write((context) =>
    saveReadingPosition(context, { itemId, locator: '40', percent: 40, deviceId: 'first' }),
  );
  await device.syncRecords();
  expect(await other.prepareItem(itemId)).toBeNull();
  expect([
    (await other.getItem(itemId)).percent,
    String(other.adapters.fileStorage.files.get(fileUri)),
  ]).toEqual([40, 'Book']);
});

it('opens an item without waiting for a pull while an account switch is unconfirmed', async () => {
  const { device, itemId } = await startSyncedDevice();
  await device.signIn(await backend.createSubscriber());
  await waitUntil(() => device.getActivity().phase === 'awaitingConfirmation');
  const onPrepared = jest.fn();
  void device.prepareItem(itemId).then(onPrepared);
  await jest.advanceTimersByTimeAsync(1);
  expect(onPrepared).toHaveBeenCalledWith(null);
});

it('uploads a file that an import supplies for an item from another device', async () => {
  const { device, email } = await startSyncedDevice();
  device.adapters.networkMonitor.setState({ isMetered: true });
  const itemId = await device.importBook('Large');
  await device.syncRecords();
  await waitUntil(() => device.getActivity().uploadBlocker === 'meteredNetwork');
  const other = await startDevice();
  await other.signIn(email);
  await waitUntil(async () => (await other.getItem(itemId))?.coverUri);
  await jest.advanceTimersByTimeAsync(1000);

  other.adapters.fileStorage.files.set((await other.getItem(itemId)).fileUri, Buffer.from('Large'));
  other.store.dispatch(queueStopped());
  await other.waitForSyncState(itemId, 'synced');
  expect(other.sendRequest).toHaveBeenCalledWith(expect.objectContaining({ method: 'PUT' }));
});

it('reports the remaining files while their covers upload', async () => {
  const device = await startDevice();
  const remainingCounts = [];
  device.sendRequest.mockImplementation((request) => {
    if (request.method === 'PUT') remainingCounts.push(device.getActivity().remainingUploadCount);
    return backend.sendRequest(request);
  });
  const itemId = await device.importBook('Book');
  await device.signIn(await backend.createSubscriber());
  await device.waitForSyncState(itemId, 'synced');
  expect(remainingCounts).toEqual([1, 1]);
});

it('keeps no download whose hash differs', async () => {
  const { device, itemId } = await startSyncedDevice();
  device.adapters.fileStorage.files.clear();
  device.sendRequest.mockImplementation((request) =>
    request.url.includes('/files/')
      ? { statusCode: 200, rawPayload: Buffer.from('Captive portal') }
      : backend.sendRequest(request),
  );
  expect(await device.prepareItem(itemId)).toBe('failed');
  expect(device.adapters.fileStorage.files.size).toBe(0);
});

it('queues changes offline, across a restart, and sends them on reconnecting', async () => {
  const { device } = await startSyncedDevice();
  device.adapters.networkMonitor.setState({ isOnline: false });
  device.sendRequest.mockClear();
  const itemId = await device.importBook('Offline');
  await device.restartApp();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(device.sendRequest).not.toHaveBeenCalled();
  device.adapters.networkMonitor.setState({ isOnline: true });
  await device.waitForSyncState(itemId, 'synced');
});

it('backs off while the server fails, and then recovers', async () => {
  const { device } = await startSyncedDevice();
  device.sendRequest.mockClear().mockResolvedValue({ statusCode: 503, body: '' });
  const itemId = await device.importBook('Queued');
  await device.syncRecords();
  expect(device.getActivity().phase).toBe('failed');
  await jest.advanceTimersByTimeAsync(40_000);
  // Retries follow after 2, 6, 14, 30 and 62 seconds, each within 25%.
  expect(device.countRequests(/pull/)).toBe(5);
  device.sendRequest.mockImplementation(backend.sendRequest);
  await jest.advanceTimersByTimeAsync(40_000);
  await device.waitForSyncState(itemId, 'synced');
});

it('aborts an upload after 15 seconds without progress, and retries it', async () => {
  const { device } = await startSyncedDevice();
  const { uploadFile } = device.adapters.fileTransfer;
  let transfer;
  device.adapters.fileTransfer.uploadFile = (request) => {
    if (transfer || request.path.startsWith('covers')) return uploadFile(request);
    transfer = request;
    return new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject));
  };
  const itemId = await device.importBook('Slow');
  await device.syncRecords();
  await waitUntil(() => transfer);
  for (const transferredBytes of [1, 2, 3]) {
    transfer.onProgress({ transferredBytes });
    await jest.advanceTimersByTimeAsync(14_999);
  }
  expect([transfer.signal.aborted, (await device.getItem(itemId)).syncState]).toEqual([
    false,
    'uploading',
  ]);
  await jest.advanceTimersByTimeAsync(1);
  expect(transfer.signal.aborted).toBe(true);
  await jest.advanceTimersByTimeAsync(3000);
  await device.waitForSyncState(itemId, 'synced');
});

it('uploads files on a metered network only when the user allows it', async () => {
  const { device } = await startSyncedDevice();
  device.adapters.networkMonitor.setState({ isMetered: true });
  const itemId = await device.importBook('Large');
  await device.syncRecords();
  await waitUntil(() => device.getActivity().uploadBlocker === 'meteredNetwork');
  expect((await device.getItem(itemId)).syncState).toBe('local');
  device.store.dispatch(syncPreferences.createChangeAction({ allowsMeteredUploads: true }));
  await device.waitForSyncState(itemId, 'synced');
});

it('leaves an item local after a 413, and uploads it once there is space', async () => {
  const { device } = await startSyncedDevice();
  const { quotaBytesByTier } = backend.dependencies;
  device.sendRequest.mockImplementation((request) => {
    if (request.method === 'PUT') quotaBytesByTier.pro = 1;
    return backend.sendRequest(request);
  });
  const itemId = await device.importBook('Large');
  await device.syncRecords();
  await waitUntil(() => device.getActivity().uploadBlocker === 'storageFull');
  expect((await device.getItem(itemId)).syncState).toBe('local');
  device.sendRequest.mockImplementation(backend.sendRequest);
  quotaBytesByTier.pro = 1e6;
  await device.syncRecords();
  await device.waitForSyncState(itemId, 'synced');
});

it('lets neither a damaged file nor an over-long note block the rest', async () => {
  const { device, itemId } = await startSyncedDevice();
  await device.services.database.write((context) =>
    saveAnnotation(
      context,
      createAnnotationRecord({ itemId, noteText: 'x'.repeat(2_000_000) }).value,
    ),
  );
  const [damagedId, intactId] = [
    await device.importBook('Damaged'),
    await device.importBook('Intact book'),
  ];
  device.adapters.fileStorage.files.set(
    (await device.getItem(damagedId)).fileUri,
    Buffer.from('Changed'),
  );
  await device.syncRecords();
  await device.waitForSyncState(intactId, 'synced');
  await waitUntil(() => device.getActivity().uploadBlocker === 'fileRejected');
  expect([
    (await device.getItem(damagedId)).syncState,
    device.getActivity().rejectedRecordCount,
  ]).toEqual(['error', 1]);
});

it('pushes several batches whole when a response is lost and a note changes meanwhile', async () => {
  const { device, email, itemId } = await startSyncedDevice();
  const notes = Array.from({ length: 1100 }, () => createAnnotationRecord({ itemId }).value);
  await device.services.database.write(async (context) => {
    for (const index of [0, 500, 1000])
      await storeAnnotations(context, notes.slice(index, index + 500));
    await markForSync(context, { entity: 'annotation', keys: notes.map(({ id }) => id) });
  });
  device.sendRequest.mockClear().mockImplementation(async (request) => {
    const response = await backend.sendRequest(request);
    if (!request.url.endsWith('push') || device.countRequests(/push/) !== 2) return response;
    await device.services.database.write((context) =>
      saveAnnotation(context, { ...notes.at(-1), noteText: 'Edited during the push' }),
    );
    throw new Error('Connection reset');
  });
  await device.syncRecords();
  expect(device.getActivity().phase).toBe('failed');
  await device.syncRecords();

  const other = await startDevice();
  await other.signIn(email);
  await other.waitForSyncState(itemId, 'synced');
  const pulledNotes = await listItemAnnotations(other.services.database.db, { itemId });
  expect(pulledNotes).toHaveLength(notes.length);
  expect(pulledNotes.filter(({ noteText }) => noteText !== 'A note')).toMatchObject([
    { id: notes.at(-1).id, noteText: 'Edited during the push' },
  ]);
});
