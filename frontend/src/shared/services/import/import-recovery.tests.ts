import { createImportDevice, startImportRuntime } from '../../../../../test/support/import-runtime';
import { queuePaused, queueResumed } from './import.slice';

const DOCUMENTS = {
  'Shelf/a.epub': 'first',
  'Shelf/a copy.epub': 'first',
  'Shelf/b.epub': 'second',
};

type Device = ReturnType<typeof createImportDevice>;

/** After `process.remainingCallCount` calls, no further call reaches the device. */
function limitCalls<Adapter extends object>(
  adapter: Adapter,
  process: { remainingCallCount: number },
) {
  return new Proxy(adapter, {
    get:
      (target, name) =>
      (...parameters: unknown[]) =>
        process.remainingCallCount-- > 0
          ? target[name](...parameters)
          : Promise.reject(new Error('Process killed')),
  });
}

/** Returns null when the import needed no more than `callCount` calls. */
async function killImportAfter(callCount: number): Promise<Device | null> {
  const device = createImportDevice(DOCUMENTS);
  const process = { remainingCallCount: Infinity };
  const runtime = await startImportRuntime({
    ...device,
    crashReporter: { reportError: () => undefined },
    databaseDriver: limitCalls(device.databaseDriver, process),
    documentPicker: limitCalls(device.documentPicker, process),
    engine: limitCalls(device.engine, process),
    fileStorage: limitCalls(device.fileStorage, process),
  });
  await runtime.dispatchAction(queuePaused('user'));
  await runtime.importDirectory('Shelf');
  process.remainingCallCount = callCount;
  await runtime.dispatchAction(queueResumed());
  // SQLite discards the open transaction of a process that has ended.
  await device.querySql('SAVEPOINT killed');
  await device.querySql('ROLLBACK');
  return process.remainingCallCount < 0 ? device : null;
}

async function expectNoOrphanOrMissingFile(device: Device) {
  const items = await device.querySql('SELECT fileHash, coverUri FROM items');
  const expectedPaths = items.flatMap(({ fileHash, coverUri }) => [
    `files/${fileHash}.epub`,
    coverUri,
  ]);
  expect([...device.fileStorage.files.keys()].sort()).toEqual(expectedPaths.sort());
  expect(Object.fromEntries(device.documentPicker.documents)).toEqual(DOCUMENTS);
  expect(device.crashReporter.reportedErrors).toEqual([]);
}

async function forEachKillPoint(verifyRestart: (device: Device) => Promise<void>) {
  let callCount = 0;
  for (let device; (device = await killImportAfter(callCount)); callCount += 1) {
    await verifyRestart(device);
    await expectNoOrphanOrMissingFile(device);
  }
  expect(callCount).toBeGreaterThan(30);
}

test('after a kill at any file operation or SQL statement, each file is imported exactly once', () =>
  forEachKillPoint(async (device) => {
    await startImportRuntime(device);
    const jobs = await device.querySql('SELECT state FROM importJobs ORDER BY state');
    expect(jobs.map(({ state }) => state)).toEqual(['done', 'done', 'duplicate']);
    expect(await device.querySql('SELECT id FROM items')).toHaveLength(2);
  }));

test('a killed job that cannot resume leaves no file behind', () =>
  forEachKillPoint(async (device) => {
    const { documents, errorCodesByUri } = device.documentPicker;
    for (const uri of documents.keys()) errorCodesByUri.set(uri, 'accessDenied');
    await startImportRuntime(device);
    expect(await device.querySql("SELECT id FROM importJobs WHERE groupName = 'pending'")).toEqual(
      [],
    );
  }));
