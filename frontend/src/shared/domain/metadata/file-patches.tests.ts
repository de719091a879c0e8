import { parseAuthors } from './author-names';
import { createFilePatches } from './file-patches';
import { mapSubjectsToGenres } from './genres';
import { applyMetadataPatches, resolveMetadataValues } from './metadata-patch';

/** A line that starts with `# ` is a heading. */
function deriveValues(
  fileName,
  { embedded = {}, pages = [], contentInfo = {}, sourceFields = undefined } = {},
) {
  const format = fileName.split('.').pop();
  const firstPages = pages.map((lines) =>
    lines.map((line, index) => ({
      text: line.replace(/^# /, ''),
      fontSize: line.startsWith('# ') ? 20 : 10,
      top: 0.1 + index * 0.03,
    })),
  );
  const facts = {
    contentInfo: { parser: format, pageCount: 9, ...contentInfo },
    embedded,
    firstPages,
  };
  const patches = createFilePatches({
    fileName,
    directoryNames: [],
    format,
    facts,
    sourceFields,
    isOrganizingEnabled: true,
  });
  return resolveMetadataValues(
    applyMetadataPatches({ metadata: {}, patches, isLocked: false, now: 1 }),
  );
}

test.each([
  'Microsoft Word - x.doc',
  'C:\\work\\x',
  'Untitled',
  'untitled-1',
  '1611063 1..34',
  'ms_final_2',
])('the embedded title %s counts as absent', (title) => {
  expect(
    deriveValues('Tide_Tables.pdf', { embedded: { title, authors: ['Administrator'] } }),
  ).toMatchObject({ title: 'Tide Tables', authors: [] });
});

test('only an identifier yields to the title on page 1', () => {
  const pages = [
    [
      'Research article',
      '# Tides of the',
      '# North Sea',
      'Body text that is longer than the heading.',
    ],
  ];
  expect(deriveValues('scan0001.pdf', { pages }).title).toBe('Tides of the North Sea');
  expect(deriveValues('book_final_v3.pdf', { pages }).title).toBe('book');
});

test('a text header supplies the title, authors and language', () => {
  const pages = [['Title: Legends, Vol. 2', '', 'Author: Marsh, Ada', 'Language: Dutch']];
  expect(deriveValues('11-0.txt', { pages })).toMatchObject({
    title: 'Legends, Vol. 2',
    authors: ['Ada Marsh'],
    series: 'Legends',
    seriesIndex: 2,
    language: 'nl',
    kind: 'document',
  });
});

test.each([
  ['document', { pages: [['doi: 10.1000/abc'], ['© 2020', 'ISBN 978-0-306-40615-7']] }],
  ['document', { pages: [['A B S T R A C T']], embedded: { identifiers: ['isbn:0306406152'] } }],
  ['book', { pages: [['Abstract Algebra'], ['© 2020', 'ISBN-10: 0-306-40615-2']] }],
  ['document', { pages: [['© 2020', '[4] A. Marsh. Tides. ISBN 978-0-306-40615-7']] }],
  ['document', { pages: [['© 2020', 'ISBN 978-0-306-40615-8']] }],
  ['comic', { contentInfo: { hasTextLayer: false, pageCount: 21 } }],
  ['document', { contentInfo: { hasTextLayer: false, pageCount: 20 } }],
])('a PDF is a %s with %j', (expectedKind, evidence) => {
  expect(deriveValues('Tides.pdf', evidence).kind).toBe(expectedKind);
});

test('a series takes no number from a different series of lower precedence', () => {
  expect(deriveValues('Reading List 07.epub', { sourceFields: { series: 'Tides' } })).toMatchObject(
    { series: 'Tides', seriesIndex: null },
  );
  expect(deriveValues('tides 07.epub', { embedded: { series: 'Tides' } }).seriesIndex).toBe(7);
});

test('a comic without a story title is named after its series', () => {
  expect(
    deriveValues('archive.cbz', { embedded: { title: 'v01', series: 'Tides' } }),
  ).toMatchObject({ title: 'Tides #1', seriesIndex: 1 });
});

test('a description loses its markup and keeps its text', () => {
  const description = '<div><p>Salt &amp; <b>stone</b>.</p>\n<p>1 < 2 and <unknown></p></div>';
  expect(deriveValues('a.epub', { embedded: { description } }).description).toBe(
    'Salt & stone.\n\n1 < 2 and <unknown>',
  );
});

test.each([
  ['Le Guin, Ursula K.', ['Ursula K. Le Guin']],
  ['García Márquez, Gabriel, 1927-2014', ['Gabriel García Márquez']],
  ['King, Martin Luther, Jr.', ['Martin Luther King Jr.']],
  ['Ada Marsh, Ben Stone, and Cy Reed', ['Ada Marsh', 'Ben Stone', 'Cy Reed']],
  ['Marsh, A., Stone, B. & Reed, C.', ['A. Marsh', 'B. Stone', 'C. Reed']],
  ['Marsh A, Stone B', ['Marsh A', 'Stone B']],
  ['Ada Kr&auml;mer; Ben Stone (Translator)', ['Ada Krämer']],
  ['Department of Tides and Harbours', ['Department of Tides and Harbours']],
])('the author field %s is %j', (field, expectedAuthors) => {
  expect(parseAuthors([field])).toEqual(expectedAuthors);
});

test.each([
  ['FICTION / Science Fiction / Space Opera', ['Science Fiction']],
  ['FIC009020', ['Fantasy']],
  ['Private investigators--England--Fiction', ['Mystery']],
  ['France -- History -- Revolution, 1789-1799 -- Fiction', ['Historical Fiction']],
  ['BIOGRAPHY & AUTOBIOGRAPHY / Literary', ['Biography']],
  ['Superhero, Horror', ['Superhero', 'Horror']],
  ['Non-Fiction', []],
  ['control law design; action potential', []],
])('the subject %s maps to %j', (subject, expectedGenres) => {
  expect(mapSubjectsToGenres([subject])).toEqual(expectedGenres);
});

test('only an article takes its authors from the names below its title', () => {
  const heading = ['# Tides of the North Sea', 'Ada Marsh1,2* and Ben Stone3', ''];
  const body = 'We measure the tides of the North Sea over ten years.';
  expect(deriveValues('a.pdf', { pages: [[...heading, 'Abstract', body]] }).authors).toEqual([
    'Ada Marsh',
    'Ben Stone',
  ]);
  expect(deriveValues('a.pdf', { pages: [[...heading, body]] }).authors).toEqual([]);
});

test('affiliations in the font size of the names are not authors', () => {
  const page = [
    '# Tides of the North Sea',
    'Ada Marsh1,2*, Ben J Stone1',
    '1Harbour Institute,',
    'London, United Kingdom',
    'Abstract',
  ];
  expect(deriveValues('a.pdf', { pages: [page] }).authors).toEqual(['Ada Marsh', 'Ben J Stone']);
});
