import type { PlatformAdapters } from '../../bridge/platform-adapters';
import { eraseDatabase } from '../../database/erase-database';
import { STORAGE_DIRECTORIES } from '../../domain/storage-paths';

const PENDING_ERASURE_KEY = 'isErasurePending';

/** Makes the next start of the runtime erase all data, when no job or sync can be running. */
export function requestErasure({ settingsStorage }: PlatformAdapters): Promise<void> {
  return settingsStorage.setValue({ key: PENDING_ERASURE_KEY, value: 'true' });
}

/** The request is removed last, so an interrupted erasure continues at the following start. */
export async function runPendingErasure({
  databaseDriver,
  documentPicker,
  fileStorage,
  secureStorage,
  settingsStorage,
}: PlatformAdapters): Promise<void> {
  if ((await settingsStorage.getValue({ key: PENDING_ERASURE_KEY })) === null) return;
  await secureStorage.removeAllValues();
  for (const path of Object.values(STORAGE_DIRECTORIES)) await fileStorage.removePath({ path });
  await documentPicker.releaseUnusedAccess({ retainedUris: [] });
  await eraseDatabase(databaseDriver);
  await settingsStorage.removeAllValues();
}
