import { Kysely } from 'kysely';
import type { PlatformAdapters } from '../bridge/platform-adapters';
import type { ChangeTopic, LibraryDatabase, Tables } from './database.types';
import { migrateDatabase } from './migrate-database';
import { createSqliteDialect } from './sqlite-dialect';

export async function openDatabase({
  databaseDriver,
  clock,
  generateUuid,
}: Pick<PlatformAdapters, 'databaseDriver' | 'clock' | 'generateUuid'>): Promise<LibraryDatabase> {
  const db = new Kysely<Tables>({ dialect: createSqliteDialect(databaseDriver) });
  await migrateDatabase(db);
  const listeners = new Set<(topics: ChangeTopic[]) => void>();

  function publishChanges(topics: ChangeTopic[]): void {
    if (topics.length > 0) listeners.forEach((listener) => listener(topics));
  }

  return {
    db,
    publishChanges,
    async write(operation) {
      const changedTopics = new Set<ChangeTopic>();
      const result = await db.transaction().execute((transaction) =>
        operation({
          db: transaction,
          now: clock.getTime(),
          generateUuid,
          reportChange: (...topics) => topics.forEach((topic) => changedTopics.add(topic)),
        }),
      );
      publishChanges([...changedTopics]);
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
