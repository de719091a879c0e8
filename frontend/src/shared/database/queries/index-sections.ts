import { type RawBuilder, sql } from 'kysely';
import { createIndexSections, type IndexSection } from '../../domain/library/list-page';
import type { QueryBuilder } from '../database.types';

/** Returns the alphabet index of the rows of `source`, a FROM clause, ordered by `sortColumn`. */
export async function listIndexSections(
  db: QueryBuilder,
  { source, sortColumn }: { source: RawBuilder<unknown>; sortColumn: string },
): Promise<IndexSection[]> {
  const { rows } = await sql<{ initial: string; entryCount: number }>`
    SELECT substr(${sql.ref(sortColumn)}, 1, 1) AS initial, count(*) AS entryCount ${source}
    GROUP BY initial ORDER BY initial`.execute(db);
  return createIndexSections(rows);
}
