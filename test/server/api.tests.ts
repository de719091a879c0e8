import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TIER_QUOTA_BYTES } from '@endleaf/contracts/api/account';
import { createFakeDependencies } from '../../dev/backend/fake-dependencies';
import { createFakeReceipt } from '../../dev/backend/fake-receipt';
import { createServer } from '../../server/src/create-server';
import { RATE_LIMITS } from '../../server/src/rate-limits';
import { createDirectoryBlobStore } from '../../server/src/storage/plugins/directory/directory-blob-store';
import { openPostgresDataStore } from '../../server/src/storage/plugins/postgres/postgres-data-store';
import { createApiClient, signInClient } from '../support/api-client';
import { startPostgres } from '../support/postgres';
import { createFakeClock } from '../support/test-database';
import { describeAuthContract } from './auth.contract';
import { describeFileContract } from './files.contract';
import { describeLookupContract } from './lookup.contract';
import { describeSubscriptionContract } from './subscription.contract';
import { describeSyncContract } from './sync.contract';

async function openMemoryStorage() {
  const { dataStore, blobStore } = createFakeDependencies();
  return {
    instances: [0, 1].map(() => ({ dataStore, blobStore })),
    listStorageKeys: blobStore.listStorageKeys,
    close: () => undefined,
  };
}

async function openPostgresStorage() {
  const postgres = await startPostgres();
  const blobDirectory = mkdtempSync(path.join(tmpdir(), 'endleaf-blobs-'));
  const instances = await Promise.all(
    [0, 1].map(async () => ({
      dataStore: await openPostgresDataStore(postgres.databaseUrl),
      blobStore: createDirectoryBlobStore(blobDirectory),
    })),
  );
  return {
    instances,
    listStorageKeys: () => readdirSync(blobDirectory, { recursive: true }),
    async close() {
      await Promise.all(instances.map(({ dataStore }) => dataStore.close()));
      await postgres.stop();
      rmSync(blobDirectory, { recursive: true });
    },
  };
}

describe.each([
  ['memory', openMemoryStorage],
  ['PostgreSQL', openPostgresStorage],
])('two server instances on %s', (_name, openStorage) => {
  const clock = createFakeClock();
  const dependencies = { ...createFakeDependencies(clock.getTime), rateLimits: RATE_LIMITS };
  const { mailbox } = dependencies;
  const urls = [];
  const logLines = [];
  const servers = [];
  let storage;

  const backend = {
    clock,
    dependencies,
    urls,
    logLines,
    anonymousClient: createApiClient(urls),
    signIn: (email) => signInClient({ urls, mailbox, email }),
    async createSubscriber(tier = 'pro') {
      const client = await backend.signIn();
      const receipt = createFakeReceipt({ tier, purchaseId: randomUUID() });
      const { userId } = await client.requestJson('POST', '/account/receipt', receipt);
      const countBlobs = () =>
        storage.listStorageKeys().filter((key) => key.startsWith(`accounts/${userId}/`)).length;
      return { ...client, receipt, userId, countBlobs };
    },
  };

  beforeAll(async () => {
    storage = await openStorage();
    for (const instance of storage.instances) {
      const server = await createServer({
        dependencies: Object.assign(dependencies, instance),
        trustedProxies: 'loopback',
        logLevel: 'info',
        logStream: { write: (line) => logLines.push(line) },
      });
      servers.push(server);
      urls.push(await server.listen({ host: '127.0.0.1', port: 0 }));
    }
  });
  beforeEach(() => {
    jest.restoreAllMocks();
    Object.assign(dependencies.quotaBytesByTier, TIER_QUOTA_BYTES);
    clock.advanceTime(RATE_LIMITS.codeRequestsByAddress.windowMs);
  });
  afterAll(async () => {
    await Promise.all(
      servers.map((server) => (server.server.closeAllConnections(), server.close())),
    );
    await storage?.close();
  });

  describe('accounts', () => describeAuthContract(backend));
  describe('subscriptions', () => describeSubscriptionContract(backend));
  describe('sync', () => describeSyncContract(backend));
  describe('files', () => describeFileContract(backend));
  describe('lookup', () => describeLookupContract(backend));
});
