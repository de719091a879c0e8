import type { DatabaseDriver } from '@endleaf/frontend/src/shared/bridge/database-driver';
import type { FileStorage } from '@endleaf/frontend/src/shared/bridge/file-storage';
import { connectWorker } from '../worker-rpc';
import { STORAGE_URL_PREFIX } from './opfs';
import type { StorageFunctions } from './storage.worker';

export const storageWorker = connectWorker<StorageFunctions>('storage');

export function createBrowserFileStorage(): FileStorage {
  return {
    getUri: ({ path }) =>
      `${location.origin}${STORAGE_URL_PREFIX}${path.split('/').map(encodeURIComponent).join('/')}`,
    getFileSize: storageWorker.getFileSize,
    computeFileHash: storageWorker.computeFileHash,
    readRange: storageWorker.readRange,
    writeFile: storageWorker.writeFile,
    moveFile: storageWorker.moveFile,
    removePath: storageWorker.removePath,
    listDirectory: storageWorker.listDirectory,
    getFreeBytes: storageWorker.getFreeBytes,
  };
}

export function createBrowserDatabaseDriver(): DatabaseDriver {
  return { executeStatement: connectWorker<DatabaseDriver>('database').executeStatement };
}
