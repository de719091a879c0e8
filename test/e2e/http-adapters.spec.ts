import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { testBothAdapters } from '../support/adapter-contract';
import { expect, test } from '../support/preview-test';

const server = createServer(async (request, response) => {
  const body = await readText(request);
  if (request.url === '/redirect') return response.writeHead(302, { Location: '/echo' }).end();
  if (request.url === '/truncated')
    return response
      .writeHead(200, { 'Content-Length': 100 })
      .write('partial', () => response.destroy());
  response
    .writeHead(200, { 'X-Method': request.method })
    .end(`${request.headers.authorization}:${body}`);
});
let serverUrl: string;

test.use({ expectedConsoleError: /ERR_INCOMPLETE_CHUNKED_ENCODING|ERR_EMPTY_RESPONSE/ });
test.beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  serverUrl = `http://127.0.0.1:${server.address().port}`;
});
test.afterAll(() => server.close().closeAllConnections());

testBothAdapters('HttpAdapter sends any method and returns redirects', async (runScenario) => {
  const result = await runScenario(async ({ httpAdapter }, url) => {
    const echo = await httpAdapter({
      url: `${url}/echo`,
      method: 'propfind',
      data: 'é',
      headers: { Authorization: 'token' },
    });
    const redirect = await httpAdapter({ url: `${url}/redirect`, method: 'get', headers: {} });
    return [echo.data, echo.headers['x-method'], redirect.status, redirect.headers.location];
  }, serverUrl);
  expect(result).toEqual(['token:é', 'PROPFIND', 302, '/echo']);
});

testBothAdapters(
  'FileTransfer leaves a file only after a complete 2xx response',
  async (runScenario) => {
    const result = await runScenario(async ({ fileTransfer, fileStorage }, url) => {
      const createRequest = (name) => ({
        url: `${url}/${name}`,
        path: `cache/transfers/${name}`,
        headers: { Authorization: 'token' },
        signal: new AbortController().signal,
        onProgress() {},
      });
      return {
        download: await fileTransfer.downloadFile(createRequest('echo')),
        upload: await fileTransfer.uploadFile(createRequest('echo')),
        redirect: await fileTransfer.downloadFile(createRequest('redirect')),
        truncated: await fileTransfer
          .downloadFile(createRequest('truncated'))
          .catch(() => 'rejected'),
        fileNames: (await fileStorage.listDirectory({ path: 'cache/transfers' })).map(
          ({ name }) => name,
        ),
      };
    }, serverUrl);
    expect(result).toMatchObject({
      download: { status: 200, headers: { 'x-method': 'GET' } },
      upload: { status: 200, headers: { 'x-method': 'PUT' }, body: 'token:token:' },
      redirect: { status: 302, headers: { location: '/echo' } },
      truncated: 'rejected',
      fileNames: ['echo'],
    });
  },
);
