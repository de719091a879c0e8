import { createAuthorization, selectChallenge } from './authorization';

/** The examples of RFC 7616, section 3.9.1. */
const REQUEST = {
  username: 'Mufasa',
  password: 'Circle of Life',
  method: 'GET',
  target: '/dir/index.html',
  clientNonce: 'f2/wE4q74E6zIJEtWaHKaf5wv/H5QzzpXusqGemxURZJ',
};
const createChallenge = (algorithm: string) =>
  `Digest realm="http-auth@example.org", qop="auth, auth-int", algorithm=${algorithm}, nonce="7ypf/xlj9XXwfDPEoM4URrv/xwf94BcCAzFZH4GiTo0v"`;

describe('authorization', () => {
  it.each([
    [['MD5'], '8ca523f5e9506fed4657c9700eebdbec'],
    [['MD5', 'SHA-256'], '753927fa0e85d155564e2e272a28d1802ca10daf4496794697cf8db5856cb6c1'],
  ])('answers the strongest of Basic and %j', (algorithms, expectedResponse) => {
    const header = ['Basic realm="Digest, please"', ...algorithms.map(createChallenge)].join(', ');
    const challenge = selectChallenge(header)!;
    expect(createAuthorization(challenge, REQUEST)).toContain(`response="${expectedResponse}"`);
    expect(createAuthorization(challenge, REQUEST)).toContain('nc=00000002');
  });

  it('encodes Basic credentials as UTF-8', () => {
    const challenge = selectChallenge('Negotiate, Basic realm="Books"')!;
    const request = { ...REQUEST, username: 'test', password: '123£' };
    expect(createAuthorization(challenge, request)).toBe('Basic dGVzdDoxMjPCow==');
  });

  it.each(['Bearer realm="Basic"', 'NTLM', 'Digest nonce="a", qop="auth-int"'])(
    'does not answer %s',
    (header) => expect(selectChallenge(header)).toBeUndefined(),
  );
});
