import { randomUUID } from 'node:crypto';
import createFastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import type { SampleFile } from '../../dev/sample-library/sample-file';
import { registerOpdsRoutes } from '../../dev/sample-sources/opds.routes';
import { registerWebDavRoutes } from '../../dev/sample-sources/webdav.routes';
import { buildBookFile } from './import-fixtures';
import { test as previewTest } from './preview-test';

/** Answers a request by returning the reply, or lets it pass. */
type Interceptor = (request: FastifyRequest, reply: FastifyReply) => FastifyReply | false;

/** The file's embedded title differs from the one that the catalogue states. */
export function createServedBook(title: string, fields: Partial<SampleFile> = {}): SampleFile {
  return {
    directoryName: 'Books',
    fileName: `${title}.epub`,
    format: 'epub',
    title,
    authors: [],
    subjects: [],
    content: buildBookFile(`Embedded ${title}`).buffer,
    ...fields,
  };
}

/** Serves `files` over WebDAV with a password, and over OPDS behind a key in the URL. */
async function startSourceServer() {
  const server = createFastify({ forceCloseConnections: true });
  const state = {
    files: [] as SampleFile[],
    login: { username: 'reader', password: randomUUID() },
    urlKey: randomUUID(),
    interceptRequest: (() => false) as Interceptor,
  };
  const loadFiles = async () => state.files;
  const opdsPath = `/api/opds/${state.urlKey}`;
  server.addHook('onRequest', (request, reply, continueRequest) => {
    if (!state.interceptRequest(request, reply)) continueRequest();
  });
  await server.register(registerOpdsRoutes, { prefix: opdsPath, loadFiles });
  await server.register(registerWebDavRoutes, { prefix: '/dav', loadFiles, login: state.login });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return Object.assign(state, {
    opds: { type: 'OPDS', address: url + opdsPath } as const,
    webDav: { type: 'WebDAV', address: `${url}/dav`, ...state.login } as const,
    close: () => server.close(),
  });
}

export const test = previewTest.extend<{ server: Awaited<ReturnType<typeof startSourceServer>> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from the pattern.
  server: async ({}, provide) => {
    const server = await startSourceServer();
    await provide(server);
    await server.close();
  },
});
