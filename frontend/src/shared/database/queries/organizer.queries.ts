import { sql } from 'kysely';
import type { QueryBuilder } from '../database.types';

export async function hasOrganizerWork(
  db: QueryBuilder,
  { isOrganizingEnabled }: { isOrganizingEnabled: boolean },
): Promise<boolean> {
  const { rows } = await sql`SELECT 1 FROM organizerQueue
    UNION ALL SELECT 1 FROM deferredItems WHERE ${Number(isOrganizingEnabled)} LIMIT 1`.execute(db);
  return rows.length > 0;
}
