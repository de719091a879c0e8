import { once } from 'node:events';
import path from 'node:path';
import { PAID_TIERS, TIER_QUOTA_BYTES } from '@endleaf/contracts/api/account';
import { API_ERROR_STATUSES } from '@endleaf/contracts/api/errors';
import { registerApiRoutes } from '@endleaf/server/src/api.routes';
import { createDirectoryBlobStore } from '@endleaf/server/src/storage/plugins/directory/directory-blob-store';
import type { FastifyInstance } from 'fastify';
import {
  BACKEND_CONTROLS_PATH,
  type BackendControls,
  backendControlsSchema,
  DEFAULT_BACKEND_CONTROLS,
  usageSchema,
} from './backend-controls';
import { createFakeDependencies, type FakeDependencies } from './fake-dependencies';
import { loadSampleCatalog } from './sample-catalog';

const BACKEND_PREFIX = '/backend';
const BLOB_DIRECTORY = path.join(__dirname, '../.cache/blobs');
const LISTED_MESSAGE_COUNT = 3;

async function createDependencies(): Promise<FakeDependencies> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) return createFakeDependencies();
  const { openPostgresDataStore } =
    await import('../../server/src/storage/plugins/postgres/postgres-data-store');
  return {
    ...createFakeDependencies(),
    dataStore: await openPostgresDataStore(databaseUrl),
    blobStore: createDirectoryBlobStore(BLOB_DIRECTORY),
  };
}

function registerControlRoutes(
  server: FastifyInstance,
  { dataStore, mailbox, quotaBytesByTier }: FakeDependencies,
  controls: BackendControls,
): void {
  server.get(`${BACKEND_CONTROLS_PATH}/mailbox`, async () =>
    mailbox.slice(-LISTED_MESSAGE_COUNT).reverse(),
  );
  server.post(BACKEND_CONTROLS_PATH, async ({ body }) => {
    Object.assign(controls, backendControlsSchema.partial().parse(body));
    for (const tier of PAID_TIERS)
      quotaBytesByTier[tier] = Math.round(controls.quotaMegabytes * 1e6) || TIER_QUOTA_BYTES[tier];
    return controls;
  });
  server.post(`${BACKEND_CONTROLS_PATH}/usage`, async ({ body }) => {
    const { email, usedBytes } = usageSchema.parse(body);
    const account = await dataStore.accounts.findOrCreateAccount({ email });
    await dataStore.runAccountTransaction(account.id, ({ accounts }) =>
      accounts.updateAccount({ accountId: account.id, changes: { usedBytes } }),
    );
    return { usedBytes };
  });
}

/** Serves the server's own routes under /backend, and the routes of the control panel. */
export async function registerBackendRoutes(server: FastifyInstance): Promise<void> {
  const dependencies = await createDependencies();
  const controls = { ...DEFAULT_BACKEND_CONTROLS };
  let catalogLoad: Promise<void> | undefined;

  registerControlRoutes(server, dependencies, controls);
  server.addHook('onClose', () => dependencies.dataStore.close());
  await server.register(async (backendScope) => {
    backendScope.addHook('onRequest', async (request, reply) => {
      const { fault } = controls;
      if (fault === 'timeout') await once(reply.hijack().raw, 'close');
      else if (
        fault === 'unavailable' ||
        (fault === 'unauthorized' && request.headers.authorization)
      )
        await reply
          .code(API_ERROR_STATUSES[fault])
          .send({ code: fault, message: 'Simulated by the control panel' });
      else if (request.routeOptions.url === `${BACKEND_PREFIX}/lookup`)
        await (catalogLoad ??= loadSampleCatalog(dependencies));
    });
    await backendScope.register(registerApiRoutes, { prefix: BACKEND_PREFIX, dependencies });
  });
}
