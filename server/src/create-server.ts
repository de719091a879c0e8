import createFastify, { type FastifyError, type FastifyInstance, LogController } from 'fastify';
import { registerApiRoutes } from './api.routes';
import { MINUTE_MS } from './durations';
import type { ServerDependencies } from './server-context';

const SOCKET_INACTIVITY_TIMEOUT_MS = 2 * MINUTE_MS;

interface ServerOptions {
  dependencies: ServerDependencies;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string;
  logLevel: string;
  logStream?: { write(line: string): void };
}

/** Keeps the type, code and frames. The message can quote an address, a query or a note. */
function redactError(error: FastifyError): {
  type: string;
  code: string;
  message: string;
  stack: string;
} {
  const frames = (error.stack ?? '').replace(error.message, '').match(/^ +at .*$/gm) ?? [];
  return { type: error.name, code: error.code, message: '[redacted]', stack: frames.join('\n') };
}

export async function createServer({
  dependencies,
  trustedProxies,
  logLevel,
  logStream,
}: ServerOptions): Promise<FastifyInstance> {
  const server = createFastify({
    trustProxy: trustedProxies,
    connectionTimeout: SOCKET_INACTIVITY_TIMEOUT_MS,
    // Fastify's own request log holds the client address and the URL, with its query or file hash.
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level: logLevel,
      stream: logStream,
      serializers: { err: redactError, req: ({ method }) => ({ method }) },
    },
  });
  server.addHook('onResponse', async (request, reply) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
    // A kept-alive connection that was busy when shutdown began would otherwise delay it.
    if (!server.server.listening) server.server.closeIdleConnections();
  });
  server.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ code: 'notFound', message: 'Route not found' }),
  );
  await server.register(registerApiRoutes, { dependencies });
  return server;
}
