import { createFakeNetwork, createStatusResponse } from '../../../../../test/fakes/fake-network';
import type { Source, SourceType } from '../../domain/sources/source';
import { parseSourceAddress } from '../../domain/sources/source-address';
import { testConnection } from './connection-test';
import { canReuseSecrets } from './sources.service';

const BODIES = {
  opds: '<feed><title>Books</title></feed>',
  webdav: '<multistatus><response><href>/</href></response></multistatus>',
  calibre: '{"library_map": {"a": "A", "b": "B"}}',
  loginPage: '<!DOCTYPE html><html><input type="password"></html>',
};
const CREDENTIALS = { username: 'a@b', password: 'secret', urlKeys: [], tokenKey: 'key' };

async function runTest(
  type: SourceType,
  baseUrl: string,
  handleRequest: Parameters<typeof createFakeNetwork>[0],
) {
  const { adapters, requests } = createFakeNetwork(handleRequest);
  const result = testConnection(adapters, { type, baseUrl, credentials: CREDENTIALS });
  await jest.advanceTimersByTimeAsync(15_000);
  return { ...(await result), requests };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe('testConnection', () => {
  it.each([
    ['opds', '/', '/opds', 'opds'],
    ['opds', '/komga/libraries/1', '/komga/opds/v1.2/catalog', 'opds'],
    ['calibre', '/books/mobile', '/books/ajax/library-info', 'calibre'],
    ['calibre', '/login?next=%2F', '/opds', 'opds'],
    ['webdav', '/', '/remote.php/dav/files/a%40b/', 'webdav'],
    ['webdav', '/cloud/index.php/apps/files/?dir=/', '/cloud/remote.php/webdav/', 'webdav'],
  ] as const)('finds the %s root from %s', async (type, typedPath, rootPath, bodyName) => {
    const rootUrl = `https://nas.example${rootPath}`;
    const result = await runTest(
      type,
      `nas.example${typedPath}`,
      ({ url }) => new Response(url === rootUrl ? BODIES[bodyName] : BODIES.loginPage),
    );
    expect(result).toMatchObject({ rootUrl, failure: null });
  });

  it('avoids the empty directory that Nextcloud lists for a login that is not the user id', async () => {
    const result = await runTest('webdav', 'https://nas.example/', ({ url }) =>
      url.includes('/remote.php/') ? new Response(BODIES.webdav) : createStatusResponse(405),
    );
    expect(result.rootUrl).toBe('https://nas.example/remote.php/webdav/');
  });

  it('follows the catalogue link of a home page', async () => {
    const homePage = `<html><link type="application/atom+xml;profile=opds-catalog" href='feed.php'>`;
    const result = await runTest('opds', 'https://nas.example/', ({ url }) =>
      url.endsWith('/feed.php') ? new Response(BODIES.opds) : new Response(homePage),
    );
    expect(result.failure).toBeNull();
  });

  it.each([
    ['timeout', () => new Promise<Response>(() => undefined)],
    ['wrongType', () => new Response('<html>Welcome</html>')],
    ['wrongType', () => new Response('<feed><entry><link href="/post"/></entry></feed>')],
    ['loginPage', () => new Response(BODIES.loginPage)],
    ['wrongType', ({ url }) => createStatusResponse(url.endsWith('/') ? 403 : 404)],
    ['forbidden', () => createStatusResponse(403)],
    ['serverError', () => createStatusResponse(502)],
  ])('reports %s', async (failure, handleRequest) => {
    expect(await runTest('opds', 'nas.example/', handleRequest)).toMatchObject({ failure });
  });

  it('sends a rejected password once', async () => {
    const result = await runTest('webdav', 'nas.example/', () => createStatusResponse(401));
    expect(result.failure).toBe('credentialsRejected');
    expect(result.requests.filter(({ authorization }) => authorization)).toHaveLength(1);
  });

  it.each([
    ['nas.local/', null],
    ['nas.example/', 'unencrypted'],
    ['http://nas.example/', null],
  ])('uses HTTP for %s only on a local network or on request', async (baseUrl, failure) => {
    const result = await runTest('opds', baseUrl, ({ url, authorization }) => {
      if (url.startsWith('https:')) return new Promise(() => undefined);
      return authorization ? new Response(BODIES.opds) : createStatusResponse(401);
    });
    expect(result.failure).toBe(failure);
    expect(result.requests.some(({ authorization }) => authorization)).toBe(failure === null);
  });

  it('does not fall back to HTTP after a certificate error', async () => {
    const result = await runTest('opds', 'nas.local/', ({ url }) =>
      url.startsWith('https:')
        ? Promise.reject(new Error('CERT_HAS_EXPIRED'))
        : new Response(BODIES.opds),
    );
    expect(result.failure).toBe('certificate');
  });
});

it.each([
  ['https://nas.example:8443/other', true],
  ['https://other.example/', false],
  ['http://nas.example/', false],
  ['nas.example', false],
])('an edit of the address to %s keeps the password: %s', (text, expected) => {
  const source = { baseUrl: 'https://nas.example/', rootUrl: 'https://nas.example/opds' } as Source;
  expect(canReuseSecrets(source, parseSourceAddress(text)!)).toBe(expected);
});
