import fc from 'fast-check';
import { parseSourceAddress } from './source-address';
import { findUrlKeys, redactUrlKeys, restoreUrlKeys } from './url-keys';

describe('parseSourceAddress', () => {
  it.each([
    ['nas.local:8080', 'nas.local:8080/'],
    ['nas:8080/opds', 'nas:8080/opds'],
    [' 192.168. 1.20 : 8080 \n', '192.168.1.20:8080/'],
    ['HTTPS:// Books.Example.com/opds', 'https://books.example.com/opds'],
    ['http//nas/My Books/', 'http://nas/My%20Books/'],
    ['nas.example:443/dav', 'https://nas.example/dav'],
    ['davs://nas.example/100% [new]', 'https://nas.example/100%25%20%5Bnew%5D'],
    ['opds://books.example/opds', 'books.example/opds'],
    ['<http://[fd00::1]:8080/#library_id=Main>', 'http://[fd00::1]:8080/'],
  ])('reads %j', (text, expectedUrl) => {
    expect(parseSourceAddress(text)?.url).toBe(expectedUrl);
  });

  it.each(['', 'https://', 'ftp://nas/books', 'nas:port'])('rejects %j', (text) => {
    expect(parseSourceAddress(text)).toBeUndefined();
  });

  it('separates the login from the address', () => {
    expect(parseSourceAddress('https://a%40b.example:p@ss@nas.example/dav')).toEqual({
      url: 'https://nas.example/dav',
      username: 'a@b.example',
      password: 'p@ss',
    });
  });

  it('does not change its own output', () => {
    fc.assert(
      fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), (text) => {
        const { url } = parseSourceAddress(text)!;
        expect(parseSourceAddress(url)?.url).toBe(url);
      }),
    );
  });
});

describe('URL keys', () => {
  it('are hidden in every link, and restored exactly', () => {
    const urlKey = fc.base64String({ minLength: 12 }).map(encodeURIComponent);
    const prefix = fc.constantFrom('/api/opds/', '/feed?apiKey=', '/feed?a=1&access_token=');
    fc.assert(
      fc.property(urlKey, prefix, (key, prefix) => {
        const urlKeys = findUrlKeys(`https://nas.example${prefix}${key}`);
        const link = `https://nas.example/${key}/cover?id=4&k=${key}`;
        const redactedLink = redactUrlKeys(link, urlKeys);
        expect(redactedLink).toBe('https://nas.example/(hidden-key-1)/cover?id=4&k=(hidden-key-1)');
        expect(restoreUrlKeys(redactedLink, urlKeys)).toBe(link);
      }),
    );
  });

  it('are not found in an ordinary address', () => {
    expect(findUrlKeys('nas/remote.php/dav/files/reader/Science-Fiction-1950-1999?id=2')).toEqual(
      [],
    );
  });
});
