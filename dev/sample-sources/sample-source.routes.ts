import type { FastifyInstance } from 'fastify';
import { loadSampleFiles } from '../sample-library/load-sample-files';
import { registerOpdsRoutes } from './opds.routes';
import { SAMPLE_SOURCE_LOGIN, SAMPLE_SOURCE_PATH } from './sample-source-settings';
import { registerWebDavRoutes } from './webdav.routes';

/** Serves the sample library as an open OPDS catalogue, and over WebDAV with Basic authentication. */
export async function registerSampleSourceRoutes(server: FastifyInstance): Promise<void> {
  await server.register(registerOpdsRoutes, {
    prefix: `${SAMPLE_SOURCE_PATH}/opds`,
    loadFiles: loadSampleFiles,
  });
  await server.register(registerWebDavRoutes, {
    prefix: `${SAMPLE_SOURCE_PATH}/webdav`,
    loadFiles: loadSampleFiles,
    login: SAMPLE_SOURCE_LOGIN,
  });
}
