import type { DatabaseDriver } from '@endleaf/frontend/src/shared/bridge/database-driver';
import type { Database, PreparedStatement } from '@sqlite.org/sqlite-wasm';
import { LRUCache } from 'lru-cache';

/** `statement.get({})` would decode the column names again for each row. */
function readRows(statement: PreparedStatement): unknown[] {
  const rows: unknown[] = [];
  let columnNames: string[] | undefined;
  while (statement.step()) {
    columnNames ??= statement.getColumnNames();
    const row: Record<string, unknown> = {};
    columnNames.forEach((name, index) => (row[name] = statement.get(index)));
    rows.push(row);
  }
  return rows;
}

/** Runs statements on sqlite-wasm, in the preview's worker and in unit tests. */
export function createWasmDatabaseDriver(pendingDatabase: Promise<Database>): DatabaseDriver {
  const statements = new LRUCache<string, PreparedStatement>({
    max: 200,
    dispose: (statement) => statement.finalize(),
  });
  return {
    async executeStatement({ sql, parameters }) {
      const database = await pendingDatabase;
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      try {
        if (parameters.length > 0) statement.bind(parameters);
        const rows = readRows(statement);
        statement.reset(true);
        return rows;
      } catch (error) {
        statements.delete(sql);
        throw error;
      }
    },
  };
}
