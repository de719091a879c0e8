import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { Pool, TypeOverrides, types as pgTypes } from 'pg';
import { createUnauthorizedError } from '../../../api-error';
import type { DataStore, Repositories } from '../../data-store';
import { createAccountRepository, createSubscriptionRepository } from './account.repository';
import {
  createCounterRepository,
  createSessionRepository,
  createSignInCodeRepository,
} from './auth.repository';
import { createCatalogRepository } from './catalog.repository';
import { migrateDatabase } from './migrations';
import { createBlobRemovalRepository, createRecordRepository } from './record.repository';
import type { Database, Tables } from './tables';

const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 10_000;

function createRepositories(db: Database): Repositories {
  return {
    accounts: createAccountRepository(db),
    blobRemovals: createBlobRemovalRepository(db),
    catalog: createCatalogRepository(db),
    counters: createCounterRepository(db),
    records: createRecordRepository(db),
    sessions: createSessionRepository(db),
    signInCodes: createSignInCodeRepository(db),
    subscriptions: createSubscriptionRepository(db),
  };
}

function createPool(databaseUrl: string): Pool {
  // Every bigint column holds a time, a byte count or a sequence number below 2^53.
  const types = new TypeOverrides();
  types.setTypeParser(pgTypes.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
  });
  // A lost connection rejects its query and leaves the pool. An unhandled event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

/** Connects and applies pending migrations. */
export async function openPostgresDataStore(databaseUrl: string): Promise<DataStore> {
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPool(databaseUrl) }),
    plugins: [new CamelCasePlugin()],
  });
  try {
    await migrateDatabase(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }

  return {
    ...createRepositories(db),
    runAccountTransaction: (accountId, operation) =>
      db.transaction().execute(async (transaction) => {
        const account = await transaction
          .selectFrom('accounts')
          .selectAll()
          .where('id', '=', accountId)
          .forNoKeyUpdate()
          .executeTakeFirstOrThrow(() => createUnauthorizedError());
        return operation({ ...createRepositories(transaction), account });
      }),
    async deleteExpiredRows({ now }) {
      for (const table of ['signInCodes', 'sessions', 'counters'] as const)
        await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
    },
    checkHealth: async () => void (await sql`SELECT 1`.execute(db)),
    close: () => db.destroy(),
  };
}
