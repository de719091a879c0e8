import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { exposeWorkerFunctions } from '../worker-rpc';
import { createWasmDatabaseDriver } from './wasm-database-driver';

async function openPersistentDatabase(): Promise<Database> {
  const [sqlite] = await Promise.all([
    initializeSqlite(),
    // After a reload, the previous page's worker may still hold the files. Its lock ends with it.
    new Promise(
      (resolve) =>
        void navigator.locks.request(
          'endleaf-database',
          () => new Promise(() => resolve(undefined)),
        ),
    ),
  ]);
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: 'database' });
  const database = new pool.OpfsSAHPoolDb('/library.db');
  // This VFS has no shared memory, so write-ahead logging requires exclusive locking.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return database;
}

exposeWorkerFunctions(createWasmDatabaseDriver(openPersistentDatabase()));
