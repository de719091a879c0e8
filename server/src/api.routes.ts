import { API_ERROR_STATUSES } from '@endleaf/contracts/api/errors';
import type { FastifyError, FastifyInstance } from 'fastify';
import { ZodError } from 'zod';
import { registerAccountRoutes } from './account/account.routes';
import { ApiError } from './api-error';
import { registerSessionRoutes, registerSignInRoutes } from './auth/auth.routes';
import { authenticateRequest, requireSubscription } from './auth/session.service';
import { registerLookupRoutes } from './catalog/lookup.routes';
import { registerFileRoutes } from './files/file.routes';
import { scheduleMaintenance } from './maintenance';
import type { ServerContext, ServerDependencies } from './server-context';
import { registerSyncRoutes } from './sync/sync.routes';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Returns null for an error that is the server's own fault. */
function convertClientError(error: FastifyError): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) {
    const issues = error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    return new ApiError(
      'invalidRequest',
      issues.map(({ path, message }) => `${path.join('.') || 'request'}: ${message}`).join('; '),
    );
  }
  if (error.statusCode === undefined || error.statusCode >= 500) return null;
  return new ApiError(
    error.statusCode === 413 ? 'payloadTooLarge' : 'invalidRequest',
    error.message,
  );
}

function registerHealthRoute(server: FastifyInstance, context: ServerContext): void {
  server.get('/health', async () => {
    await context.dataStore.checkHealth().catch((error: unknown) => {
      context.logError(error, 'Health check failed');
      throw new ApiError('unavailable', 'The database is unreachable');
    });
    return { status: 'ok' };
  });
}

/** The whole API as one Fastify plugin. Each nested scope adds a requirement to its parent's. */
export async function registerApiRoutes(
  server: FastifyInstance,
  { dependencies }: { dependencies: ServerDependencies },
): Promise<void> {
  const context: ServerContext = {
    ...dependencies,
    logError: (error, message) => server.log.error({ err: error }, message),
  };

  server.setErrorHandler((error: FastifyError, request, reply) => {
    const clientError = convertClientError(error);
    if (!clientError && !request.raw.readableAborted) context.logError(error, 'Request failed');
    const { code, message, headers } =
      clientError ?? new ApiError('internal', 'Internal server error');
    return reply.code(API_ERROR_STATUSES[code]).headers(headers).send({ code, message });
  });
  server.addHook('onRequest', async (_request, reply) => {
    void reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });
  scheduleMaintenance(server, context);

  registerHealthRoute(server, context);
  registerLookupRoutes(server, context);
  registerSignInRoutes(server, context);
  await server.register(async (sessionScope) => {
    sessionScope.decorateRequest('session');
    sessionScope.addHook('onRequest', async (request) => {
      request.session = await authenticateRequest(context, request);
    });
    registerSessionRoutes(sessionScope, context);
    registerAccountRoutes(sessionScope, context);
    await sessionScope.register(async (subscriberScope) => {
      subscriberScope.addHook('onRequest', requireSubscription);
      registerSyncRoutes(subscriberScope, context);
      await subscriberScope.register(async (fileScope) => registerFileRoutes(fileScope, context));
    });
  });
}
