import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { createWasmDatabaseDriver } from '../../dev/adapters/storage/wasm-database-driver';
import { startRuntime } from '../../frontend/src/shared/store/start-runtime';
import { createDirectoryBlobStore } from '../../server/src/storage/plugins/directory/directory-blob-store';
import { openPostgresDataStore } from '../../server/src/storage/plugins/postgres/postgres-data-store';
import { createFakeAdapters } from '../fakes/fake-adapters';
import { createMemoryDocumentPicker } from '../fakes/memory-document-picker';
import {
  configuration,
  createInProcessBackend,
  createNetworkAdapters,
} from '../sync/in-process-backend';

export const FIXTURES_DIRECTORY = path.join(__dirname, '../fixtures/released');

export function getFixturePaths(version: string) {
  const directory = path.join(FIXTURES_DIRECTORY, version);
  return {
    directory,
    expected: path.join(directory, 'expected.json'),
    database: path.join(directory, 'device/library.sqlite.gz'),
    settingsStorage: path.join(directory, 'device/settings.json'),
    secureStorage: path.join(directory, 'device/keystore.json'),
    fileStorage: path.join(directory, 'device/storage'),
    serverDump: path.join(directory, 'server/database.sql'),
    serverBlobs: path.join(directory, 'server/blobs'),
  };
}

type FixturePaths = ReturnType<typeof getFixturePaths>;

const KEY_VALUE_STORAGES = ['settingsStorage', 'secureStorage'] as const;

export function writeFixtureFile(filePath: string, content: string | Uint8Array) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

export function writeJsonFile(filePath: string, value: unknown) {
  writeFixtureFile(filePath, `${JSON.stringify(value, null, 1)}\n`);
}

export function readJsonFile(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Runs the server's migrations, and serves its routes without sockets. */
export async function startBackend(databaseUrl: string, blobDirectory: string) {
  const dataStore = await openPostgresDataStore(databaseUrl);
  const backend = await createInProcessBackend({
    dataStore,
    blobStore: createDirectoryBlobStore(blobDirectory),
  });
  return { ...backend, close: () => backend.close().then(() => dataStore.close()) };
}

/** Starts the whole app offline, on a copy of a fixture's storage or as a fresh install. */
export async function startDevice(
  backend: Awaited<ReturnType<typeof startBackend>>,
  fixturePaths?: FixturePaths,
) {
  const { capi, oo1 } = await initializeSqlite();
  const databasePath = '/library.db';
  if (fixturePaths) {
    const content = new Uint8Array(gunzipSync(readFileSync(fixturePaths.database)));
    capi.sqlite3_js_posix_create_file(databasePath, content);
  }
  const database = new oo1.DB(databasePath);
  const adapters = createFakeAdapters({
    clock: backend.clock,
    databaseDriver: createWasmDatabaseDriver(Promise.resolve(database)),
    documentPicker: createMemoryDocumentPicker({}),
    billingClient: { currentEntitlement: async () => ({ tier: 'free' }) },
  });
  Object.assign(adapters, createNetworkAdapters(adapters.fileStorage, backend.sendRequest));
  adapters.networkMonitor.setState({ isOnline: false });
  const { files } = adapters.fileStorage;

  if (fixturePaths) {
    for (const name of KEY_VALUE_STORAGES) {
      for (const [key, value] of Object.entries<string>(readJsonFile(fixturePaths[name])))
        adapters[name].values.set(key, value);
    }
    for (const directoryName of readdirSync(fixturePaths.fileStorage)) {
      const directory = path.join(fixturePaths.fileStorage, directoryName);
      for (const fileName of readdirSync(directory))
        files.set(`${directoryName}/${fileName}`, readFileSync(path.join(directory, fileName)));
    }
  }

  return {
    ...(await startRuntime({ adapters, configuration })),
    adapters,
    exportStorage(paths: FixturePaths) {
      writeFixtureFile(paths.database, gzipSync(capi.sqlite3_js_db_export(database)));
      for (const name of KEY_VALUE_STORAGES)
        writeJsonFile(paths[name], Object.fromEntries(adapters[name].values));
      for (const [filePath, content] of files)
        writeFixtureFile(path.join(paths.fileStorage, filePath), content);
    },
  };
}

export type Device = Awaited<ReturnType<typeof startDevice>>;
