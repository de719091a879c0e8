import { EngineError } from '@endleaf/contracts/engine/engine-error';
import {
  createImportDevice,
  flushMicrotasks,
  startImportRuntime,
} from '../../../../../test/support/import-runtime';
import {
  getImportSummary,
  listImportJobs,
  listRequiredDocumentUris,
} from '../../database/queries/import.queries';
import {
  clearFinishedJobs,
  enqueueImportJobs,
} from '../../database/repositories/import-job.repository';
import { deleteItem } from '../../database/repositories/item.repository';
import type { ImportRequest } from '../../domain/import/import-job';
import { appBackgrounded, appForegrounded } from '../../store/app.actions';
import { rescanRequested } from './import.actions';
import { queuePaused, selectIsQueueRunning, selectPauseReason } from './import.slice';

async function createFixture(documents: Record<string, string>) {
  const device = createImportDevice(documents);
  const runtime = await startImportRuntime(device);
  const { database } = runtime.services;
  return {
    ...device,
    ...runtime,
    database,
    listTitles: async () =>
      (await device.querySql('SELECT title FROM items WHERE deleted = 0 ORDER BY title')).map(
        ({ title }) => title,
      ),
    listJobs: () => device.querySql('SELECT state, error FROM importJobs ORDER BY rowId'),
    async enqueueFiles(fileNames: string[], fields: Partial<ImportRequest> = {}) {
      const requests = fileNames.map((uri) => ({
        fileName: uri,
        sizeBytes: null,
        origin: { type: 'document' as const, uri },
        ...fields,
      }));
      await database.write((context) => enqueueImportJobs(context, { requests }));
      await flushMicrotasks();
    },
  };
}

test('a running import throttles its own library changes, but not those of the user', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  const app = await createFixture({
    'Slow.epub': 'slow',
    'Salt.epub': 'salt',
    'Tide.epub': 'tide',
  });
  const { runJob } = app.engine;
  let resumeAnalysis!: () => void;
  jest.spyOn(app.engine, 'runJob').mockImplementationOnce(async (job) => {
    await new Promise<void>((resolve) => (resumeAnalysis = resolve));
    return runJob(job);
  });
  let refreshCount = 0;
  app.database.subscribe((topics) => void (refreshCount += Number(topics.includes('items'))));

  for (const fileName of ['Slow.epub', 'Salt.epub', 'Tide.epub'])
    await app.enqueueFiles([fileName]);
  expect(await app.listTitles()).toEqual(['Salt', 'Tide']);
  expect(refreshCount).toBe(1);
  await app.database.write(async (context) => context.reportChange('items'));
  expect(refreshCount).toBe(2);
  resumeAnalysis();
  await flushMicrotasks();
  expect(refreshCount).toBe(3);
  jest.useRealTimers();
});

describe('a watched directory', () => {
  test('is rescanned without rereading unchanged files', async () => {
    const app = await createFixture({ 'Shelf/Salt.epub': 'salt' });
    await app.importDirectory('Shelf');
    app.documentPicker.documents.set('Shelf/New/Tide.epub', 'tide');
    await app.dispatchAction(appForegrounded());
    await app.dispatchAction(rescanRequested());
    expect(app.documentPicker.copiedUris).toEqual(['Shelf/Salt.epub', 'Shelf/New/Tide.epub']);
    expect(await app.listTitles()).toEqual(['Salt', 'Tide']);
  });

  test('does not restore a deleted item, even after a rename, but an explicit import does', async () => {
    const app = await createFixture({ 'Shelf/Salt.epub': 'salt' });
    await app.importDirectory('Shelf');
    const [{ id: itemId }] = await app.querySql('SELECT id FROM items');
    await app.database.write((context) => deleteItem(context, { itemId }));
    app.documentPicker.documents.set('Shelf/Moved/Salt.epub', 'salt');
    await app.dispatchAction(rescanRequested());
    expect(await app.listTitles()).toEqual([]);
    await app.importDirectory('Shelf');
    expect(await app.listTitles()).toEqual(['Salt']);
  });

  test.each(['accessDenied', 'unavailable'] as const)(
    'keeps its items while its status is %s',
    async (status) => {
      const app = await createFixture({ 'Shelf/Salt.epub': 'salt' });
      await app.importDirectory('Shelf');
      app.documentPicker.errorCodesByUri.set('Shelf', status);
      await app.dispatchAction(rescanRequested());
      expect(await app.querySql('SELECT status FROM watchedDirectories')).toEqual([{ status }]);
      expect(await app.listTitles()).toEqual(['Salt']);

      app.documentPicker.errorCodesByUri.clear();
      await app.dispatchAction(rescanRequested());
      expect(await app.querySql('SELECT status FROM watchedDirectories')).toEqual([
        { status: 'ok' },
      ]);
      expect(app.documentPicker.copiedUris).toHaveLength(1);
    },
  );

  test('queues a file again after its copy failed', async () => {
    const app = await createFixture({ 'Shelf/Salt.epub': 'salt' });
    app.documentPicker.errorCodesByUri.set('Shelf/Salt.epub', 'unavailable');
    await app.importDirectory('Shelf');
    expect(await listRequiredDocumentUris(app.database.db)).toEqual(['Shelf', 'Shelf/Salt.epub']);
    await app.database.write(clearFinishedJobs);
    app.documentPicker.errorCodesByUri.clear();
    await app.dispatchAction(rescanRequested());
    expect(await app.listTitles()).toEqual(['Salt']);
  });
});

test('a known origin key is a duplicate, and its file is not fetched', async () => {
  const app = await createFixture({
    'Calibre/Quill/Salt (1)/Salt.epub': 'stored',
    'Calibre/Quill/Salt (1)/metadata.opf': JSON.stringify({ identifiers: ['uuid:ABC'] }),
    'Salt.epub': 'rewritten',
  });
  await app.importDirectory('Calibre');
  await app.enqueueFiles(['Salt.epub'], { originKeys: ['calibre:abc:epub'] });
  expect(await app.listJobs()).toEqual([{ state: 'duplicate', error: null }]);
  expect(app.documentPicker.copiedUris).not.toContain('Salt.epub');
});

test('a duplicate supplies the file of an item that has not been downloaded', async () => {
  const app = await createFixture({ 'Salt.cbz': 'salt', 'Salt.cbr': 'salt' });
  await app.enqueueFiles(['Salt.cbz']);
  await app.fileStorage.removePath({ path: 'files' });
  await app.enqueueFiles(['Salt.cbr']);
  expect(await app.fileStorage.listDirectory({ path: 'files' })).toMatchObject([
    { name: expect.stringMatching(/\.cbz$/) },
  ]);
});

test('a known origin key is fetched when its item has not been downloaded', async () => {
  const app = await createFixture({ 'Salt.epub': 'salt' });
  const fields = { originKeys: ['calibre:abc:epub'] };
  await app.enqueueFiles(['Salt.epub'], fields);
  await app.fileStorage.removePath({ path: 'files' });
  await app.enqueueFiles(['Salt.epub'], fields);
  expect(await app.listJobs()).toEqual([{ state: 'duplicate', error: null }]);
  expect(await app.fileStorage.listDirectory({ path: 'files' })).toHaveLength(1);
});

test('a queue that fails to record a job result no longer counts as running', async () => {
  const app = await createFixture({ 'Salt.epub': 'salt' });
  const error = new Error('database or disk is full');
  jest.spyOn(app.engine, 'runJob').mockImplementationOnce(async () => {
    jest.spyOn(app.databaseDriver, 'executeStatement').mockRejectedValue(error);
    throw error;
  });
  await app.enqueueFiles(['Salt.epub']);
  expect(app.crashReporter.reportedErrors).toEqual([error]);
  expect(selectIsQueueRunning(app.store.getState())).toBe(false);
});

test('over-limit files fail by their reported size, or during the copy when it is unknown', async () => {
  const app = await createFixture({ 'Stream.txt': 'stream' });
  app.documentPicker.errorCodesByUri.set('Stream.txt', 'fileTooLarge');
  await app.enqueueFiles(['Atlas.pdf'], { sizeBytes: 2_000_000_001 });
  await app.enqueueFiles(['Log.txt'], { sizeBytes: 100_000_001 });
  await app.enqueueFiles(['Stream.txt']);
  expect((await app.listJobs()).map(({ error }) => error)).toEqual([
    'fileTooLarge',
    'textFileTooLarge',
    'textFileTooLarge',
  ]);
  expect(app.fileStorage.files.size).toBe(0);
});

test('low space pauses the queue before the copy, and a return to the app resumes it', async () => {
  const app = await createFixture({ 'Salt.epub': 'salt' });
  jest.spyOn(app.fileStorage, 'getFreeBytes').mockResolvedValueOnce(1_000_000);
  await app.enqueueFiles(['Salt.epub']);
  expect(selectPauseReason(app.store.getState())).toBe('storageFull');
  expect(app.documentPicker.copiedUris).toEqual([]);
  await app.dispatchAction(appForegrounded());
  expect(await app.listTitles()).toEqual(['Salt']);
});

test('when the engine is terminated, a PDF is imported by its name and another format fails', async () => {
  const app = await createFixture({ 'Atlas.pdf': 'atlas', 'Salt.epub': 'salt' });
  jest
    .spyOn(app.engine, 'runJob')
    .mockRejectedValue(new EngineError('terminated', 'Out of memory'));
  await app.enqueueFiles(['Atlas.pdf', 'Salt.epub']);
  expect(await app.listTitles()).toEqual(['Atlas']);
  expect(await app.listJobs()).toContainEqual({ state: 'failed', error: 'terminated' });
});

test('a job that times out while the app is suspended runs again', async () => {
  const app = await createFixture({ 'Salt.epub': 'salt' });
  jest.spyOn(app.engine, 'runJob').mockImplementationOnce(async () => {
    app.store.dispatch(appBackgrounded());
    throw new EngineError('timeout', 'Suspended');
  });
  await app.enqueueFiles(['Salt.epub']);
  expect(await app.listJobs()).toEqual([{ state: 'done', error: null }]);
});

test('a queue of 10,000 rows is counted and paged, with the newest batch first', async () => {
  const app = await createFixture({});
  await app.dispatchAction(queuePaused('user'));
  await app.enqueueFiles(
    Array.from({ length: 10_000 }, (_, index) => `${index}.epub`),
    { sizeBytes: 2 },
  );
  await app.enqueueFiles(['Opened.epub']);
  const listNames = async (offset: number) =>
    (await listImportJobs(app.database.db, { group: null, offset, limit: 2 })).map(
      ({ fileName }) => fileName,
    );
  expect(await getImportSummary(app.database.db)).toMatchObject({
    counts: { pending: 10_001 },
    pendingBytes: 20_000,
  });
  expect(await listNames(0)).toEqual(['Opened.epub', '0.epub']);
  expect(await listNames(10_000)).toEqual(['9999.epub']);
});
