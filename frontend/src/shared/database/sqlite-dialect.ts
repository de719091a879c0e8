import { Mutex } from 'async-mutex';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type { DatabaseDriver, SqlValue } from '../bridge/database-driver';

/** Adapts a `DatabaseDriver` to Kysely. */
export function createSqliteDialect(driver: DatabaseDriver): Dialect {
  // There is one connection: without the mutex, a rollback would discard a concurrent write.
  const mutex = new Mutex();
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      return {
        rows: (await driver.executeStatement({
          sql,
          parameters: parameters as SqlValue[],
        })) as Row[],
      };
    },
    streamQuery() {
      throw new Error('DatabaseDriver does not support streamQuery');
    },
  };

  async function executeSql(sql: string): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw(sql));
  }

  return {
    createAdapter: () => new SqliteAdapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createDriver: () => ({
      async init() {
        await executeSql('PRAGMA journal_mode = WAL');
        await executeSql('PRAGMA synchronous = NORMAL');
        // Overwrites deleted note text instead of leaving it in free pages.
        await executeSql('PRAGMA secure_delete = ON');
      },
      async acquireConnection() {
        await mutex.acquire();
        return connection;
      },
      releaseConnection: async () => mutex.release(),
      beginTransaction: () => executeSql('BEGIN IMMEDIATE'),
      commitTransaction: () => executeSql('COMMIT'),
      // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back. The error of a second
      // rollback would replace the original one.
      rollbackTransaction: () => executeSql('ROLLBACK').catch(() => undefined),
      destroy: () => mutex.waitForUnlock(),
    }),
  };
}
