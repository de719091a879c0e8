import fc from 'fast-check';
import { encode } from 'html-entities';
import { parseMultistatus } from './multistatus';

const DIRECTORY_URL = 'https://nas.example/dav/My%20Books/';

const NAME_ENCODERS = [
  encodeURIComponent,
  (name: string) => encodeURIComponent(name).replace(/%../g, (text) => text.toLowerCase()),
  (name: string) => name.replace(/[% ]/g, encodeURIComponent),
];

function renderMultistatus(hrefs: string[], prefix = '') {
  const renderResponse = (href: string) =>
    `<response><href>${encode(href, { level: 'xml' })}</href>
      <propstat><prop><getcontentlength/></prop><status>HTTP/1.1 404 Not Found</status></propstat>
      <propstat><prop><getcontentlength>12</getcontentlength>
      <resourcetype>${/\.\w+$/.test(href) ? '' : '<collection/>'}</resourcetype></prop></propstat>
    </response>`;
  return `<multistatus>${hrefs.map(renderResponse).join('')}</multistatus>`.replace(
    /<\/?/g,
    `$&${prefix}`,
  );
}

function parseHrefs(hrefs: string[], prefix?: string) {
  return parseMultistatus({ url: DIRECTORY_URL, text: renderMultistatus(hrefs, prefix) });
}

describe('parseMultistatus', () => {
  it('gives the same entries for every server’s spelling of a listing', () => {
    const unit = fc.constantFrom(...'aZ9 #%+?&<[];é本😀', '%20');
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.string({ unit }).map((text) => `A${text}.epub`)),
        fc.constantFrom(...NAME_ENCODERS),
        fc.constantFrom('/dav/My%20Books/', 'http://backend:8080/My%20Books/', './'),
        fc.constantFrom('', 'D:', 'lp1:'),
        (names, encodeName, baseHref, prefix) => {
          const hrefs = [...names.map((name) => baseHref + encodeName(name)), baseHref];
          const files = parseHrefs(hrefs, prefix).map(({ files: [file] }) => file);
          expect(files.map(({ fileName }) => fileName).sort()).toEqual([...names].sort());
          for (const { fileName, url, sizeBytes } of files)
            expect([url, sizeBytes]).toEqual([DIRECTORY_URL + encodeURIComponent(fileName), 12]);
        },
      ),
    );
  });

  it('orders directories first and numbers by value, and hides system files', () => {
    const entries = parseHrefs(['Vol%2010.cbz', 'Vol%202.cbz', '._Vol%202.cbz', 'Zines', '@eaDir']);
    expect(entries.map(({ title }) => title)).toEqual(['Zines', 'Vol 2.cbz', 'Vol 10.cbz']);
    expect(entries[0].directoryUrl).toBe(`${DIRECTORY_URL}Zines/`);
  });

  it('keeps the bytes of a name that is not UTF-8, and attaches a sidecar', () => {
    expect(parseHrefs(['./', 'Caf%E9.epub', 'metadata.opf'])[0]).toMatchObject({
      id: `${DIRECTORY_URL}Caf%E9.epub`,
      sidecarUrl: `${DIRECTORY_URL}metadata.opf`,
    });
  });
});
