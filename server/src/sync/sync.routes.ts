import { pullRequestSchema, pushRequestSchema, SYNC_LIMITS } from '@endleaf/contracts/api/sync';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../server-context';
import { pullChanges } from './pull.service';
import { pushRecords } from './push.service';

export function registerSyncRoutes(server: FastifyInstance, context: ServerContext): void {
  server.post('/sync/push', { bodyLimit: SYNC_LIMITS.requestBytes }, async ({ session, body }) =>
    pushRecords(context, { ...pushRequestSchema.parse(body), account: session.account }),
  );
  server.post('/sync/pull', async ({ session, body }) =>
    pullChanges(context, { ...pullRequestSchema.parse(body), account: session.account }),
  );
}
