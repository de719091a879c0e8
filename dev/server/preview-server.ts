import proxyPlugin from '@fastify/http-proxy';
import staticPlugin from '@fastify/static';
import createFastify from 'fastify';
import { registerBackendRoutes } from '../backend/backend.routes';
import { registerSampleLibraryRoutes } from '../sample-library/sample-library.routes';
import { registerSampleSourceRoutes } from '../sample-sources/sample-source.routes';
import { registerPreviewAssetRoutes } from './preview-assets.routes';
import { registerRelayRoutes } from './relay.routes';

const LOOPBACK_HOST_NAMES = ['localhost', '127.0.0.1'];

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Serves the app, from a running Metro or from an exported build, with its stand-in services. */
export async function startPreviewServer({
  port,
  app,
}: {
  port: number;
  app: { metroUrl: string } | { buildDirectory: string };
}): Promise<PreviewServer> {
  const server = createFastify({ forceCloseConnections: true, pluginTimeout: 0 });
  // Rejects DNS rebinding, which would make another site same-origin with the relay.
  server.addHook('onRequest', async (request, reply) => {
    if (!LOOPBACK_HOST_NAMES.includes(request.hostname))
      await reply.code(403).send('The preview serves only loopback host names');
  });
  await server.register(registerPreviewAssetRoutes);
  await server.register(registerRelayRoutes);
  await server.register(registerBackendRoutes);
  await server.register(registerSampleLibraryRoutes);
  await server.register(registerSampleSourceRoutes);
  if ('metroUrl' in app) {
    await server.register(proxyPlugin, {
      upstream: app.metroUrl,
      websocket: true,
      http: { requestOptions: { timeout: 600_000 } },
    });
  } else {
    await server.register(staticPlugin, { root: app.buildDirectory });
  }
  return { url: await server.listen({ host: '127.0.0.1', port }), close: () => server.close() };
}
