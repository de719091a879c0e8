import { mkdirSync } from 'node:fs';
import { test as nodeTest, type Page } from '@playwright/test';
import { createExpoDatabaseDriver } from '../../frontend/src/native/database/database-driver.adapter';
import { createNativeFileStorage } from '../../frontend/src/native/files/file-storage.adapter';
import { createNativeFileTransfer } from '../../frontend/src/native/http/file-transfer.adapter';
import { createFetchHttpAdapter } from '../../frontend/src/native/http/http.adapter';
import {
  createAsyncSettingsStorage,
  createKeychainStorage,
} from '../../frontend/src/native/key-value/key-value.adapter';
import type { PlatformAdapters } from '../../frontend/src/shared/bridge/platform-adapters';
import { createFakeReactNativeFs, FakeExpoFile } from '../fakes/fake-react-native-fs';
import { test as browserTest } from './preview-test';

function createFakeKeychain() {
  const passwords = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'ThisDeviceOnly' },
    getGenericPassword: async ({ service }) =>
      passwords.has(service) && { password: passwords.get(service) },
    async setGenericPassword(_username, password, { service, accessible }) {
      if (password === '' || accessible !== 'ThisDeviceOnly')
        throw new Error(`Invalid keychain entry: accessible=${accessible}`);
      return passwords.set(service, password);
    },
    resetGenericPassword: async ({ service }) => passwords.delete(service),
    getAllGenericPasswordServices: async () => [...passwords.keys()],
  };
}

function createFakeAsyncStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

async function openFakeExpoDatabase() {
  const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
  const database = new (await initializeSqlite()).oo1.DB(':memory:');
  return {
    getAllAsync: async (sql, parameters) =>
      database.selectObjects(sql, parameters.length > 0 ? parameters : undefined),
  };
}

function createPhoneAdapters(rootDirectory: string) {
  mkdirSync(rootDirectory, { recursive: true });
  const fileStorage = createNativeFileStorage(createFakeReactNativeFs(rootDirectory));
  return {
    fileStorage,
    databaseDriver: createExpoDatabaseDriver({ openDatabaseAsync: openFakeExpoDatabase }),
    fileTransfer: createNativeFileTransfer({
      File: FakeExpoFile,
      fetchFunction: fetch,
      fileStorage,
    }),
    httpAdapter: createFetchHttpAdapter(fetch),
    secureStorage: createKeychainStorage(createFakeKeychain()),
    settingsStorage: createAsyncSettingsStorage(createFakeAsyncStorage()),
  };
}

/** Runs a function that captures no variables against one set of adapters. */
type ScenarioRunner = <Result>(
  scenario: (adapters: PlatformAdapters, argument) => Promise<Result>,
  argument?: unknown,
) => Promise<Result>;

function createBrowserRunner(page: Page): ScenarioRunner {
  return (scenario, argument) =>
    page.evaluate(`(${scenario})(window.endleaf.services.adapters, ${JSON.stringify(argument)})`);
}

/** Declares one test for the phone adapters, over fakes of their libraries, and one for the browser's. */
export function testBothAdapters(
  title: string,
  runTest: (runScenario: ScenarioRunner) => Promise<void>,
) {
  nodeTest(`phone: ${title}`, () => {
    const adapters = createPhoneAdapters(nodeTest.info().outputPath());
    return runTest((scenario, argument) => scenario(adapters, argument));
  });
  browserTest(`browser: ${title}`, ({ page }) => runTest(createBrowserRunner(page)));
}
