import fc from 'fast-check';
import { createLinkTokenCipher, createUrlOriginKey } from './link-tokens';

const ORIGIN = 'https://nas.example';
const TOKEN = 'k3J9x0Qm7Zp2Lw8Rt5Vb1Nc4';
const cipher = createLinkTokenCipher('first key');
const otherCipher = createLinkTokenCipher('second key');

describe('createLinkTokenCipher', () => {
  it.each([
    [`/get/${TOKEN}/book.epub`, TOKEN],
    [`/get/${TOKEN}.epub`, TOKEN],
    [`/get?id=4&t=${TOKEN}`, TOKEN],
    ['/get?id=4&token=short', 'short'],
    ['/get?X-Amz-Signature=x%2Fz', 'x%2Fz'],
  ])('encrypts the token of %s deterministically', (path, token) => {
    const encryptedUrl = cipher.encryptTokens(ORIGIN + path);
    expect(encryptedUrl).not.toContain(token);
    expect(encryptedUrl.endsWith('.epub')).toBe(path.endsWith('.epub'));
    expect(cipher.encryptTokens(ORIGIN + path)).toBe(encryptedUrl);
    expect(cipher.encryptTokens(encryptedUrl)).toBe(encryptedUrl);
    expect(cipher.decryptTokens(encryptedUrl)).toBe(ORIGIN + path);
    expect(() => otherCipher.decryptTokens(encryptedUrl)).toThrow('notFound');
  });

  it('restores any URL exactly', () => {
    fc.assert(
      fc.property(fc.webUrl(), fc.string(), (baseUrl, token) => {
        const url = `${baseUrl}?token=${encodeURIComponent(token)}`;
        expect(cipher.decryptTokens(cipher.encryptTokens(url))).toBe(url);
      }),
    );
  });

  it('keeps placeholders and ordinary values', () => {
    const url = `${ORIGIN}/api/opds/(hidden-key-1)/series/4?key=(search-terms)&page=2`;
    expect(cipher.encryptTokens(url)).toBe(url);
  });
});

describe('createUrlOriginKey', () => {
  it('keeps only identifying parameters, as a hash', () => {
    const createKey = (query: string) => createUrlOriginKey(`${ORIGIN}/get?${query}`);
    expect(createKey('id=1&expires=5&signature=a')).toBe(createKey('id=1&apiKey=b'));
    expect(createKey('token=first')).not.toBe(createKey('token=second'));
    expect(createKey('token=first')).not.toContain('first');
  });

  it('is independent of the encryption key, and contains no token', () => {
    const url = `${ORIGIN}/get/${TOKEN}?file=${TOKEN}`;
    const originKey = createUrlOriginKey(cipher.encryptTokens(url));
    expect(originKey).toBe(createUrlOriginKey(otherCipher.encryptTokens(url)));
    expect(originKey).not.toContain(TOKEN);
  });
});
