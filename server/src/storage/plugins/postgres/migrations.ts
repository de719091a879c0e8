import { type Migration, Migrator, sql } from 'kysely';
import type { Database } from './tables';

/** Applied in the order of their names. Released entries never change. Times are epoch milliseconds. */
const MIGRATION_SCRIPTS: Record<string, string> = {
  '0001-initial-schema': `
    CREATE TABLE accounts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      tier text NOT NULL DEFAULT 'free',
      tier_check_at bigint,
      used_bytes bigint NOT NULL DEFAULT 0,
      sequence bigint NOT NULL DEFAULT 0,
      last_sync_at bigint
    );
    CREATE TABLE sign_in_codes (
      email_digest text PRIMARY KEY,
      code_digest text NOT NULL,
      remaining_attempt_count integer NOT NULL,
      expires_at bigint NOT NULL
    );
    CREATE TABLE sessions (
      id uuid PRIMARY KEY,
      account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      token_digest text NOT NULL UNIQUE,
      next_token_digest text UNIQUE,
      expires_at bigint NOT NULL
    );
    CREATE INDEX ON sessions (account_id);
    CREATE TABLE counters (key text PRIMARY KEY, count integer NOT NULL, expires_at bigint NOT NULL);
    CREATE TABLE subscriptions (
      store text NOT NULL,
      token text NOT NULL,
      account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      tier text NOT NULL,
      expires_at bigint NOT NULL,
      PRIMARY KEY (store, token)
    );
    CREATE INDEX ON subscriptions (account_id);
    CREATE TABLE records (
      account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      id text COLLATE "C" NOT NULL,
      sequence bigint NOT NULL,
      size_bytes bigint NOT NULL,
      reference text COLLATE "C",
      json text NOT NULL,
      PRIMARY KEY (account_id, id)
    );
    CREATE INDEX ON records (account_id, sequence);
    CREATE INDEX ON records (account_id, reference) WHERE reference IS NOT NULL;
    CREATE TABLE blob_removals (storage_key text PRIMARY KEY, due_at bigint NOT NULL);
    CREATE TABLE catalog_entries (
      key text COLLATE "C" PRIMARY KEY,
      search_keys text[] NOT NULL,
      json text NOT NULL
    );
    CREATE INDEX ON catalog_entries USING gin (search_keys);`,
};

function createMigration(script: string): Migration {
  return { up: async (db) => void (await sql.raw(script).execute(db)) };
}

/** The migrator holds an advisory lock, so several instances can start together. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATION_SCRIPTS).map(([name, script]) => [name, createMigration(script)]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
