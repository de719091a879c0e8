import { type RawBuilder, sql } from 'kysely';
import type { QueryBuilder } from '../database.types';

/** Counts the rows of `source`, a FROM clause. */
export async function countRows(db: QueryBuilder, source: RawBuilder<unknown>): Promise<number> {
  const { rows } = await sql<{ rowCount: number }>`SELECT count(*) AS rowCount ${source}`.execute(
    db,
  );
  return rows[0]?.rowCount ?? 0;
}
