import { sql } from 'kysely';
import type { QueryBuilder } from './database.types';
import { COLLECTION_SCHEMA_V1 } from './schema/collection.schema';
import { COMIC_SCHEMA_V1 } from './schema/comic.schema';
import { IMPORT_SCHEMA_V1 } from './schema/import.schema';
import { ITEM_SCHEMA_V1 } from './schema/item.schema';
import { ORGANIZER_SCHEMA_V1 } from './schema/organizer.schema';
import { RADAR_SCHEMA_V1 } from './schema/radar.schema';
import { READING_SCHEMA_V1 } from './schema/reading.schema';
import { SOURCE_SCHEMA_V1 } from './schema/source.schema';
import { SPEECH_SCHEMA_V1 } from './schema/speech.schema';
import { SYNC_SCHEMA_V1 } from './schema/sync.schema';

/** Element N holds the statements that upgrade version N to N + 1. Released elements never change. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    ...ITEM_SCHEMA_V1,
    ...READING_SCHEMA_V1,
    ...COLLECTION_SCHEMA_V1,
    ...ORGANIZER_SCHEMA_V1,
    ...IMPORT_SCHEMA_V1,
    ...SOURCE_SCHEMA_V1,
    ...COMIC_SCHEMA_V1,
    ...RADAR_SCHEMA_V1,
    ...SPEECH_SCHEMA_V1,
    ...SYNC_SCHEMA_V1,
  ],
];

/**
 * Applies each pending migration in its own transaction. Kysely's `Migrator` uses no transaction
 * on SQLite, so a process killed during a migration would leave a partial schema.
 */
export async function migrateDatabase(db: QueryBuilder): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(db);
  const storedVersion = rows[0]?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database is newer than the app: storedVersion=${storedVersion}, supportedVersion=${MIGRATIONS.length}`,
    );
  }
  for (const [version, statements] of MIGRATIONS.entries()) {
    if (version < storedVersion) continue;
    await db.transaction().execute(async (transaction) => {
      for (const statement of [...statements, `PRAGMA user_version = ${version + 1}`]) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}
