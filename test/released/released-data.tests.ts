import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { selectAccount } from '../../frontend/src/shared/services/account/account.slice';
import { signIn } from '../../frontend/src/shared/services/account/account.thunks';
import { prepareItem } from '../../frontend/src/shared/services/sync/prepare-item';
import { selectSyncLink } from '../../frontend/src/shared/services/sync/sync.slice';
import { version as currentVersion } from '../../package.json';
import { HOUR_MS } from '../../server/src/durations';
import { queryPostgres, startPostgres } from '../support/postgres';
import { computeHash } from '../support/sync-records';
import { waitUntil } from '../support/wait-until';
import { describeLocalData, describeSyncedData, listItems } from './describe-library';
import {
  FIXTURES_DIRECTORY,
  getFixturePaths,
  readJsonFile,
  startBackend,
  startDevice,
} from './release-fixture';

const versions = readdirSync(FIXTURES_DIRECTORY).filter((name) => !name.startsWith('.'));

it('has a fixture for the current version', () => {
  expect(versions).toContain(currentVersion);
});

describe.each(versions)('data written by version %s', (version) => {
  const paths = getFixturePaths(version);
  const expected = readJsonFile(paths.expected);
  const devices = [];
  let postgres;
  let backend;
  let blobDirectory;

  beforeAll(async () => {
    blobDirectory = mkdtempSync(path.join(tmpdir(), 'endleaf-blobs-'));
    cpSync(paths.serverBlobs, blobDirectory, { recursive: true });
    postgres = await startPostgres();
    await queryPostgres(postgres.databaseUrl, readFileSync(paths.serverDump, 'utf8'));
    backend = await startBackend(postgres.databaseUrl, blobDirectory);
    backend.clock.advanceTime(HOUR_MS);
  });
  afterEach(async () => {
    const stoppedDevices = devices.splice(0);
    await Promise.all(stoppedDevices.map((device) => device.stop()));
    for (const { adapters } of stoppedDevices)
      expect(adapters.crashReporter.reportedErrors).toEqual([]);
  });
  afterAll(async () => {
    await backend?.close();
    await postgres?.stop();
    rmSync(blobDirectory, { recursive: true });
  });

  async function addDevice(fixturePaths?: typeof paths) {
    devices.push(await startDevice(backend, fixturePaths));
    return devices.at(-1);
  }

  async function connectAndSync({ adapters, store }) {
    const connectedAt = backend.clock.getTime();
    adapters.networkMonitor.setState({ isOnline: true });
    await waitUntil(() => selectSyncLink(store.getState())?.lastSyncAt > connectedAt);
  }

  async function expectIntactFiles(device) {
    const { files } = device.adapters.fileStorage;
    for (const { fileUri, fileHash, coverUri, coverHash } of await listItems(device)) {
      expect(computeHash(files.get(fileUri))).toBe(fileHash);
      expect(coverUri && computeHash(files.get(coverUri))).toBe(coverHash);
    }
  }

  it('opens offline with every item, note, position, collection, source and setting', async () => {
    const device = await addDevice(paths);
    await waitUntil(() => selectAccount(device.store.getState()));
    expect(selectAccount(device.store.getState())).toMatchObject({
      email: expected.email,
      tier: 'pro',
    });
    expect(await describeSyncedData(device)).toMatchObject(expected.synced);
    expect(await describeLocalData(device)).toMatchObject(expected.local);
    await expectIntactFiles(device);
  });

  it('pushes its queued note with the stored session, and fills a new device from the server', async () => {
    await connectAndSync(await addDevice(paths));

    const device = await addDevice();
    const { services, store } = device;
    await store.dispatch(signIn(await backend.requestCode(expected.email)));
    await connectAndSync(device);
    await waitUntil(async () =>
      (await listItems(device)).every(({ coverHash, coverUri }) => !coverHash || coverUri),
    );
    expect(await describeSyncedData(device)).toMatchObject(expected.synced);
    const context = { services, signal: new AbortController().signal };
    for (const item of await listItems(device))
      expect(await prepareItem(context, { store, item, onProgress: () => undefined })).toBeNull();
    await expectIntactFiles(device);
  });
});
