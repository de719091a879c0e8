import { createUnauthorizedError } from '@endleaf/server/src/api-error';
import type { DataStore } from '@endleaf/server/src/storage/data-store';
import { Mutex } from 'async-mutex';
import { createMemoryRepositories, deleteRows, MemoryTables } from './memory-repositories';

/** Transactions are exclusive but have no rollback. The services refuse before their first write. */
export function createMemoryDataStore(): DataStore {
  const tables = new MemoryTables();
  const repositories = createMemoryRepositories(tables);
  const mutex = new Mutex();
  return {
    ...repositories,
    records: {
      ...repositories.records,
      saveRecords: (options) => mutex.runExclusive(() => repositories.records.saveRecords(options)),
    },
    runAccountTransaction: (accountId, operation) =>
      mutex.runExclusive(() => {
        const account = tables.accounts.get(accountId);
        if (!account) throw createUnauthorizedError();
        return operation({ ...repositories, account });
      }),
    deleteExpiredRows: async ({ now }) =>
      deleteRows<{ expiresAt: number }>(
        [tables.counters, tables.sessions, tables.signInCodes],
        (row) => row.expiresAt <= now,
      ),
    checkHealth: async () => undefined,
    close: async () => undefined,
  };
}
