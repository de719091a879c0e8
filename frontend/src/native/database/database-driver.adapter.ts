import type * as SQLite from 'expo-sqlite';
import type { DatabaseDriver } from '../../shared/bridge/database-driver';

export function createExpoDatabaseDriver(
  sqlite: Pick<typeof SQLite, 'openDatabaseAsync'>,
): DatabaseDriver {
  let database: SQLite.SQLiteDatabase | undefined;
  return {
    async executeStatement({ sql, parameters }) {
      // FTS5 finalises its own statements on close. Finalising them first is a double free.
      database ??= await sqlite.openDatabaseAsync('library.db', {
        finalizeUnusedStatementsBeforeClosing: false,
      });
      return database.getAllAsync(sql, [...parameters]);
    },
  };
}
