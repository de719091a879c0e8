import { LIMITS } from '@endleaf/contracts/limits';
import { createFakeNetwork, createStatusResponse } from '../../../../../../test/fakes/fake-network';
import { createSourceTransport } from './source-transport';

const ORIGIN = 'https://nas.example';
const BASIC_CHALLENGE = { 'www-authenticate': 'Basic realm="Books"' };

function createFixture(handleRequest: Parameters<typeof createFakeNetwork>[0], origin = ORIGIN) {
  const { adapters, requests } = createFakeNetwork(handleRequest);
  const credentials = { username: 'reader', password: 'secret', urlKeys: ['KEY'], tokenKey: 'key' };
  const transport = createSourceTransport(adapters, { trustedUrl: origin, credentials });
  const { signal } = new AbortController();
  return {
    files: adapters.fileStorage.files,
    requests,
    requestDocument: (url: string) => transport.requestDocument({ url }),
    downloadFile: (url: string) =>
      transport.downloadFile({ url, targetPath: 'file', maxBytes: LIMITS.feedBytes, signal }),
  };
}

/** Sends one byte after each delay. */
function createSlowResponse(delaysMs: number[]) {
  return new Response(
    new ReadableStream({
      async pull(controller) {
        if (delaysMs.length === 0) return controller.close();
        await new Promise((resolve) => setTimeout(resolve, delaysMs.shift()));
        controller.enqueue(new Uint8Array([65]));
      },
    }),
  );
}

afterEach(() => jest.useRealTimers());

describe.each(['requestDocument', 'downloadFile'] as const)('%s', (methodName) => {
  it.each(['https://cdn.example', 'https://nas.example:9443', 'http://nas.example'])(
    'sends no password or key after a redirect or link to %s',
    async (otherOrigin) => {
      const origin = `${ORIGIN}:8443`;
      const fixture = createFixture(
        ({ url, authorization }) =>
          authorization && url.startsWith(origin)
            ? createStatusResponse(302, { location: `${otherOrigin}/KEY/book` })
            : createStatusResponse(401, BASIC_CHALLENGE),
        origin,
      );
      for (const url of [`${origin}/(hidden-key-1)/book`, `${otherOrigin}/(hidden-key-1)/book`])
        await expect(fixture[methodName](url)).rejects.toMatchObject({
          failure: 'untrustedOrigin',
        });

      expect(fixture.requests.map(({ url, authorization }) => [url, authorization])).toEqual([
        [`${origin}/KEY/book`, null],
        [`${origin}/KEY/book`, `Basic ${btoa('reader:secret')}`],
        [`${otherOrigin}/(hidden-key-1)/book`, null],
        [`${otherOrigin}/(hidden-key-1)/book`, null],
      ]);
    },
  );

  it('sends a signed link unchanged to another origin, without the password', async () => {
    const location = 'https://cdn.example/book?X-Amz-Signature=a%2Fb&expires=5';
    const fixture = createFixture(({ url }) =>
      url.startsWith(ORIGIN) ? createStatusResponse(302, { location }) : new Response('content'),
    );
    await fixture[methodName](`${ORIGIN}/book`);
    expect(fixture.requests.at(-1)).toMatchObject({ url: location, authorization: null });
  });

  it('recomputes Digest after a redirect and a stale nonce, and stays on HTTPS', async () => {
    const responses = [
      createStatusResponse(401, { 'www-authenticate': 'Digest nonce="1", qop="auth"' }),
      createStatusResponse(301, { location: 'http://nas.example/books/' }),
      createStatusResponse(401, { 'www-authenticate': 'Digest nonce="2", qop="auth", stale=true' }),
      new Response('content'),
    ];
    const fixture = createFixture(() => responses.shift()!);
    await fixture[methodName](`${ORIGIN}/books`);
    expect(fixture.requests[3]).toMatchObject({
      url: `${ORIGIN}/books/`,
      authorization: expect.stringContaining('nonce="2", uri="/books/"'),
    });
  });

  it.each([
    [[14_000, 14_000, 14_000], 'completed'],
    [[1000, 16_000], 'timeout'],
  ])('measures inactivity: chunks after %j ms give %s', async (delaysMs, expectedOutcome) => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    const fixture = createFixture(() => createSlowResponse([...delaysMs]));
    const outcome = fixture[methodName](`${ORIGIN}/`).then(
      () => 'completed',
      ({ failure }) => failure,
    );
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await outcome).toBe(expectedOutcome);
  });

  it('stops a redirect loop and an endless body', async () => {
    const pull = (controller) => controller.enqueue(new Uint8Array(4_000_000));
    const fixture = createFixture(({ url }) =>
      url.endsWith('loop')
        ? createStatusResponse(302, { location: '/loop' })
        : new Response(new ReadableStream({ pull })),
    );
    await expect(fixture[methodName](`${ORIGIN}/loop`)).rejects.toThrow('redirectLoop');
    await expect(fixture[methodName](`${ORIGIN}/endless`)).rejects.toThrow('tooLarge');
  });

  it.each([
    // iOS
    [
      'The certificate for this server is invalid. You might be connecting to a server that is pretending to be “nas.example”.',
      'certificate',
    ],
    [
      'An SSL error has occurred and a secure connection to the server cannot be made.',
      'tlsHandshake',
    ],
    ['A TLS error caused the secure connection to fail.', 'tlsHandshake'],
    [
      'The resource could not be loaded because the App Transport Security policy requires the use of a secure connection.',
      'cleartextBlocked',
    ],
    ['Could not connect to the server.', 'connectionFailed'],
    // Android
    [
      'javax.net.ssl.SSLHandshakeException: java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
      'certificate',
    ],
    ['javax.net.ssl.SSLHandshakeException: Chain validation failed', 'certificate'],
    ['javax.net.ssl.SSLPeerUnverifiedException: Hostname nas.example not verified:', 'certificate'],
    ['javax.net.ssl.SSLException: Unable to parse TLS packet header', 'tlsHandshake'],
    [
      'java.net.UnknownHostException: Unable to resolve host "certificate.example"',
      'connectionFailed',
    ],
    // The preview's relay
    ['DEPTH_ZERO_SELF_SIGNED_CERT: self-signed certificate', 'certificate'],
    ['CERT_HAS_EXPIRED: certificate has expired', 'certificate'],
    ['UNABLE_TO_VERIFY_LEAF_SIGNATURE: unable to verify the first certificate; if', 'certificate'],
    ['ECONNREFUSED: connect ECONNREFUSED', 'connectionFailed'],
  ])('classifies "%s"', async (message, failure) => {
    const fixture = createFixture(() => Promise.reject(new TypeError(`fetch failed: ${message}`)));
    await expect(fixture[methodName](`${ORIGIN}/`)).rejects.toMatchObject({ failure });
  });
});

it('accepts a book that a script serves as text/html', async () => {
  const headers = { 'content-type': 'text/html' };
  const fixture = createFixture(() => new Response('%PDF-1.7', { headers }));
  await fixture.downloadFile(`${ORIGIN}/fetch.php`);
  expect(String(fixture.files.get('file'))).toBe('%PDF-1.7');
});
