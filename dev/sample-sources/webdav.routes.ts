import type { FastifyInstance } from 'fastify';
import { ARCHIVE_ENTRY_TIME } from '../file-builders/build-epub';
import type { SampleFile } from '../sample-library/sample-file';

interface WebDavOptions {
  loadFiles: () => Promise<SampleFile[]>;
  login: { username: string; password: string };
}

function getFilePath({ directoryName, fileName }: SampleFile): string {
  return `${directoryName}/${fileName}`;
}

/** A read-only WebDAV server with one level of directories. */
export async function registerWebDavRoutes(
  server: FastifyInstance,
  { loadFiles, login }: WebDavOptions,
): Promise<void> {
  function renderResource(path: string, file?: SampleFile): string {
    const href = `${server.prefix}/${path.split('/').map(encodeURIComponent).join('/')}`;
    const properties = file
      ? `<resourcetype/><getcontentlength>${file.content.length}</getcontentlength><getlastmodified>${ARCHIVE_ENTRY_TIME.toUTCString()}</getlastmodified>`
      : '<resourcetype><collection/></resourcetype>';
    return `<response><href>${href}</href><propstat><prop>${properties}</prop><status>HTTP/1.1 200 OK</status></propstat></response>`;
  }

  server.addHttpMethod('PROPFIND');
  server.addHook('onRequest', async (request, reply) => {
    const token = Buffer.from(`${login.username}:${login.password}`).toString('base64');
    if (request.headers.authorization !== `Basic ${token}`)
      await reply.code(401).header('www-authenticate', 'Basic realm="Sample library"').send();
  });
  server.get<{ Params: { '*': string } }>('/*', async ({ params }, reply) => {
    const file = (await loadFiles()).find((file) => getFilePath(file) === params['*']);
    return file ? Buffer.from(file.content) : reply.code(404).send();
  });
  server.route<{ Params: { '*': string } }>({
    method: 'PROPFIND',
    url: '/*',
    async handler({ params: { '*': path } }, reply) {
      const files = (await loadFiles()).filter(({ directoryName }) =>
        ['', `${directoryName}/`].includes(path),
      );
      if (path !== '' && files.length === 0) return reply.code(404).send();
      const members = files.map((file) =>
        path ? renderResource(getFilePath(file), file) : renderResource(`${file.directoryName}/`),
      );
      const resources = [renderResource(path), ...new Set(members)].join('\n');
      return reply
        .code(207)
        .type('application/xml')
        .send(`<multistatus xmlns="DAV:">${resources}</multistatus>`);
    },
  });
}
