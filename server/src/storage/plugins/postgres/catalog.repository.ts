import { sql } from 'kysely';
import type { CatalogRepository } from '../../data-store';
import { type Database, matchAny } from './tables';

export function createCatalogRepository(db: Database): CatalogRepository {
  return {
    async saveEntries({ rows }) {
      if (rows.length === 0) return;
      await db
        .insertInto('catalogEntries')
        .values(rows)
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet((eb) => ({
            searchKeys: eb.ref('excluded.searchKeys'),
            json: eb.ref('excluded.json'),
          })),
        )
        .execute();
    },
    getEntries: async ({ keys }) =>
      keys.length === 0
        ? []
        : db.selectFrom('catalogEntries').selectAll().where('key', '=', matchAny(keys)).execute(),
    // With LIMIT in the same query, the planner can prefer a sequential scan to the GIN index.
    searchEntries: ({ searchKey, limit }) =>
      db
        .with(
          (createCte) => createCte('matches').materialized(),
          (query) =>
            query
              .selectFrom('catalogEntries')
              .selectAll()
              .where('searchKeys', '@>', sql<string[]>`ARRAY[${searchKey}]`),
        )
        .selectFrom('matches')
        .selectAll()
        .limit(limit)
        .execute(),
  };
}
