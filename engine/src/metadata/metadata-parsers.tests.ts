import fc from 'fast-check';
import { encode } from 'html-entities';
import { parseComicBookInfo, parseComicInfo } from './comic-fields';
import { parseOpfFields } from './opf-fields';
import { readPdfFields } from './pdf-fields';

const parseMetadata = (xml) =>
  parseOpfFields(Buffer.from(`<package><metadata>${xml}</metadata></package>`));

test('an EPUB 3 package yields its main title, authors and series, but no set', () => {
  const fields = parseMetadata(`
    <dc:title id="s">A Tale</dc:title><meta refines="#s" property="title-type">subtitle</meta>
    <dc:title>Tides</dc:title>
    <dc:creator>Ada Marsh</dc:creator><dc:creator opf:role="ill">Cy Reed</dc:creator>
    <dc:creator id="t">Ben Stone</dc:creator><meta refines="#t" property="role">trl</meta>
    <meta id="a" property="belongs-to-collection">Best 100</meta>
    <meta refines="#a" property="collection-type">set</meta><meta refines="#a" property="group-position">9</meta>
    <meta id="b" property="belongs-to-collection">Harbour</meta>
    <meta refines="#b" property="collection-type">series</meta><meta refines="#b" property="group-position">2</meta>
    <dc:subject>Sea stories</dc:subject><meta property="schema:genre">Fantasy</meta>
    <dc:identifier>urn:isbn:9780306406157</dc:identifier>`);
  expect(fields).toMatchObject({
    title: 'Tides',
    authors: ['Ada Marsh'],
    series: 'Harbour',
    seriesIndex: 2,
    subjects: ['Fantasy', 'Sea stories'],
    identifiers: ['isbn:9780306406157'],
  });
});

test('any escaped title and Calibre series survive parsing', () => {
  fc.assert(
    fc.property(
      fc.string({ minLength: 1 }).filter((text) => text === text.trim()),
      (text) => {
        const escaped = encode(text, { level: 'xml' });
        expect(
          parseMetadata(
            `<dc:title>${escaped}</dc:title><meta name="calibre:series" content="${escaped}"/>`,
          ),
        ).toMatchObject({ title: text, series: text });
      },
    ),
  );
});

test.each([
  ['utf8', '\ufeff'],
  ['utf16le', '\ufeff'],
  ['utf8', '<?xml version="1.0" encoding="utf-16"?>'],
  ['latin1', '<?xml version="1.0" encoding="ISO-8859-1"?>'],
])('ComicInfo.xml in %s with the prefix %j is read', (encoding, prefix) => {
  const xml = `${prefix}<ComicInfo><Series>Marées</Series><Number>1,5</Number><Volume>2016</Volume></ComicInfo>`;
  expect(parseComicInfo(Buffer.from(xml, encoding))).toMatchObject({
    series: 'Marées',
    seriesIndex: 1.5,
    seriesYear: 2016,
  });
});

test('ComicBookInfo yields writers only', () => {
  const credits = [
    { person: 'Ada Marsh', role: 'Writer' },
    { person: 'Cy Reed', role: 'Inker' },
    null,
  ];
  expect(
    parseComicBookInfo(
      JSON.stringify({ 'ComicBookInfo/1.0': { series: 'Tides', issue: 3, credits } }),
    ),
  ).toMatchObject({ series: 'Tides', seriesIndex: 3, authors: ['Ada Marsh'] });
});

test('damaged metadata yields no fields', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(parseComicInfo(Buffer.from(`<${text}`))).toEqual({});
      expect(parseComicBookInfo(text)).toEqual({});
    }),
  );
});

test('XMP completes the Info dictionary of a PDF', () => {
  const xmp = `<x:xmpmeta><rdf:RDF><rdf:Description prism:isbn="0306406152">
    <dc:title><rdf:Alt><rdf:li>Tides</rdf:li></rdf:Alt></dc:title>
    <dc:creator><rdf:Seq><rdf:li>Ada Marsh</rdf:li><rdf:li>Ben Stone</rdf:li></rdf:Seq></dc:creator>
    </rdf:Description></rdf:RDF></x:xmpmeta>`;
  expect(
    readPdfFields({ info: { Title: 'Untitled', Author: 'Ada Marsh', Creator: 'Writer' }, xmp }),
  ).toMatchObject({
    title: 'Untitled',
    alternateTitle: 'Tides',
    authors: ['Ada Marsh', 'Ben Stone'],
    identifiers: ['isbn:0306406152'],
  });
});
