import { lookupQuerySchema, type LookupResponse } from '@endleaf/contracts/api/lookup';
import type { FastifyInstance } from 'fastify';
import { enforceRateLimit, getClientNetwork } from '../rate-limits';
import type { ServerContext } from '../server-context';
import { findCatalogMatch } from './lookup.service';

export function registerLookupRoutes(server: FastifyInstance, context: ServerContext): void {
  server.get('/lookup', async (request): Promise<LookupResponse> => {
    const query = lookupQuerySchema.parse(request.query);
    await enforceRateLimit(context, 'lookupsByAddress', getClientNetwork(request.ip));
    return { match: await findCatalogMatch(context, query) };
  });
}
