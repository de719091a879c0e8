import type { AppConfiguration, PlatformAdapters } from '../bridge/platform-adapters';
import type { LibraryDatabase } from '../database/database.types';
import { openDatabase } from '../database/open-database';
import { EngineJobRunner } from './engine/engine-job-runner';

/** The long-lived dependencies that sagas, queries and hooks share. */
export interface AppServices {
  adapters: PlatformAdapters;
  configuration: AppConfiguration;
  database: LibraryDatabase;
  deviceId: string;
  engine: EngineJobRunner;
}

const DEVICE_ID_KEY = 'deviceId';

async function loadDeviceId({
  secureStorage,
  settingsStorage,
  generateUuid,
}: PlatformAdapters): Promise<string> {
  const storedId = await settingsStorage.getValue({ key: DEVICE_ID_KEY });
  if (storedId !== null) return storedId;
  // This is a fresh install. The iOS keychain still holds the entries of any earlier one.
  await secureStorage.removeAllValues();
  const deviceId = generateUuid();
  await settingsStorage.setValue({ key: DEVICE_ID_KEY, value: deviceId });
  return deviceId;
}

export async function createAppServices({
  adapters,
  configuration,
}: Pick<AppServices, 'adapters' | 'configuration'>): Promise<AppServices> {
  const [database, deviceId] = await Promise.all([openDatabase(adapters), loadDeviceId(adapters)]);
  return { adapters, configuration, database, deviceId, engine: new EngineJobRunner() };
}
