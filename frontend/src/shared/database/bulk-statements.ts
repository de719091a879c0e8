import { type Insertable, type RawBuilder, sql } from 'kysely';
import type { QueryBuilder, Tables } from './database.types';

/** Returns the right operand of `in`. One JSON parameter avoids SQLite's parameter limit. */
export function createValueList<Value extends string | number>(
  values: Iterable<Value>,
): RawBuilder<Value> {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify([...values])}))`;
}

/** Replaces any number of `rows`, which all have the same columns, in one statement. */
export async function replaceRows<Table extends keyof Tables>(
  db: QueryBuilder,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  if (columns.length === 0) return;
  const extractions = columns.map((column) => `value ->> '${column}'`);
  await sql`REPLACE INTO ${sql.table(table)} (${sql.raw(columns.join())})
    SELECT ${sql.raw(extractions.join())} FROM json_each(${JSON.stringify(rows)})`.execute(db);
}
