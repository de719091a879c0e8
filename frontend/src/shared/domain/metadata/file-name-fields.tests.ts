import fc from 'fast-check';
import { parseFileName } from './file-name-fields';

function parsePath(filePath: string) {
  const directoryNames = filePath.split('/');
  const fileName = directoryNames.pop();
  return parseFileName({ fileName, directoryNames, format: fileName.split('.').pop() });
}

test.each([
  ['Tides #3.pdf', 'Tides', 3],
  ['Tides Vol. 3.txt', 'Tides', 3],
  ['Tides 03.pdf', 'Tides', 3],
  ['Tides_v03.cbz', 'Tides', 3],
  ['Tides v03 [Press].epub', 'Tides', 3],
  ['Tides Book Three.epub', 'Tides', 3],
  ['Les Marées Tome III.epub', 'Les Marées', 3],
  ['[作者] 潮の歌 ３巻.cbz', '潮の歌', 3],
  ['潮汐 第十二卷.txt', '潮汐', 12],
  ['밀물 3권.cbz', '밀물', 3],
  ['Tides 07.5 - Slack Water.epub', 'Tides', 7.5],
  ['Tides Vol.11 Ch.97 - Ebb.cbz', 'Tides', 97],
  ['Slack Water (The Tides, #2).epub', 'The Tides', 2],
  ['Marsh, Ada - [Tides 14] - Ebb (v5.0).epub', 'Tides', 14],
  ['Ebb_ Book Three of the Tides.epub', 'The Tides', 3],
  ['Kaiju No. 8 036 (2021) (Digital).cbz', 'Kaiju No. 8', 36],
  ['Kaiju No. 8.cbz', 'Kaiju No. 8', undefined],
  ['Tides 2099 012 (1993).cbz', 'Tides 2099', 12],
  ['X-Tides-V1-067.cbr', 'X-Tides', 67],
  ['Tides (1 of 3).cbz', 'Tides', 1],
  ['Manga/Tides/Vol. 2/Chapter 11.cbz', 'Tides', 11],
  ['Books/Tides/03 - Ebb.epub', 'Tides', 3],
  ['Downloads/03 - Ebb.epub', undefined, undefined],
  ['report_v03.pdf', undefined, undefined],
  ['Tides prog 2250 (2021).cbz', 'Tides', 2250],
  ['Tides (1987) TPB.cbz', 'Tides', undefined],
])('%s has series=%s, seriesIndex=%s', (filePath, expectedSeries, expectedIndex) => {
  const { series, seriesIndex } = parsePath(filePath).values;
  expect([series, seriesIndex]).toEqual([expectedSeries, expectedIndex]);
});

test.each([
  ['book_final_v3.pdf', 'book'],
  ['Thesis FINAL (2).pdf', 'Thesis'],
  ['The Cup Final.pdf', 'The Cup Final'],
  ['Carbon Copy.epub', 'Carbon Copy'],
  ['Slack%20Water.epub', 'Slack Water'],
  ['Slack.Water.2nd.Edition.pdf', 'Slack Water 2nd Edition'],
  ['TheSlackWater.epub', 'The Slack Water'],
  ['Harbour, The - Marsh, A. K..epub', 'The Harbour'],
  ['Ada Marsh - Tides 02 - Slack Water.epub', 'Slack Water'],
  ['Catch-22.epub', 'Catch-22'],
  ['Tin_Tides_v02_(digital).cbz', 'Tin Tides Vol. 2'],
  ['Tides 2099 001 (1993).cbz', 'Tides 2099 #1'],
  ['Tides_v01c010.cbz', 'Tides Vol. 1 Ch. 10'],
  ['Tides/012.cbz', 'Tides #12'],
  ['Slack.Water.1978.RETAIL.EPUB.eBook-GROUP.epub', 'Slack Water'],
  ['Tides.T03.Ebb.FRENCH.CBZ-Group.cbz', 'Tides T03 Ebb'],
  ['Slack_Water_P1.0.pdf', 'Slack Water'],
  ['Marsh_Deep_Tide_Models_CVPR_2016_paper.pdf', 'Deep Tide Models'],
  ['NIPS-2012-deep-tide-models-Paper.pdf', 'deep tide models'],
  ['Taxes - 2021 - Receipts.pdf', 'Taxes - 2021 - Receipts'],
  ['Ada Marsh - Harbour-Five (1969).pdf', 'Ada Marsh - Harbour-Five'],
])('%s has title=%s', (filePath, title) => {
  expect(parsePath(filePath)).toMatchObject({ values: { title }, isPlaceholder: false });
});

test.each([
  [
    `1984 -- Ada Marsh -- 2020 -- Quay Press -- ${'3f2a'.repeat(8)} -- Archive.epub`,
    '1984',
    ['Ada Marsh'],
  ],
  ['Ebb (Ada Marsh) (example.org).pdf', 'Ebb', ['Ada Marsh']],
  ['Step by Step by Ada Marsh (example.org).epub', 'Step by Step', ['Ada Marsh']],
  ['_example.com_Slack_Water_-_Ada_Marsh.epub', 'Slack Water', ['Ada Marsh']],
  ['[Tides 04] Marsh, Ada - Ebb (1992, Quay) - example.li.epub', 'Ebb', ['Ada Marsh']],
  [
    '(Texts 52) Ada Marsh_ Ivo Reed - Tide-Gauge Design-Quay Press (1977).pdf',
    'Tide-Gauge Design',
    ['Ada Marsh', 'Ivo Reed'],
  ],
  ['Marsh et al. - 2017 - Tides Are Periodic.pdf', 'Tides Are Periodic', ['Marsh']],
  ['Marsh, Ada - Tides 13 - Slack Water.epub', 'Tides 13 - Slack Water', ['Ada Marsh']],
])('%s has title=%s, authors=%j', (filePath, title, authors) => {
  expect(parsePath(filePath)).toMatchObject({ values: { title, authors }, isPlaceholder: false });
});

test.each([
  'Marsh and Reed - 1979 - On tides.pdf',
  'Marsh_1948_On tides.pdf',
  'Marsh (2019) On tides.pdf',
])('%s is a citation only for an article', (fileName) => {
  const { values } = parseFileName({
    fileName,
    directoryNames: [],
    format: 'pdf',
    isArticle: true,
  });
  expect([values.title, values.authors[0]]).toEqual(['On tides', 'Marsh']);
  expect(parsePath(fileName).values.authors).toBeUndefined();
});

test.each([
  '11-0.txt',
  'marsh1978tides.pdf',
  'scan0001.pdf',
  '10.1000+j.abc.2020.1.pdf',
  '1706.03762v7.pdf',
  'fabcd-11-01234.pdf',
  'd41d8cd98f00b204e9800998ecf8427e.pdf',
  'document (3).pdf',
  'scan0001.cbz',
])('%s is only an identifier', (filePath) => {
  expect(parsePath(filePath).isPlaceholder).toBe(true);
});

test('any name yields a title, and a finite index or none', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 4 }),
    fc.constantFrom(
      ' ',
      ' - ',
      '#',
      'Vol. ',
      'v',
      '03',
      '½',
      '(',
      ')',
      '[',
      ']',
      '第十',
      '巻',
      '_final',
      '%20',
      '%',
    ),
  );
  fc.assert(
    fc.property(fc.array(fragment), fc.constantFrom('epub', 'pdf', 'cbz'), (fragments, format) => {
      const { values } = parseFileName({
        fileName: `${fragments.join('')}.${format}`,
        directoryNames: ['Tides'],
        format,
      });
      return values.title.trim() !== '' && Number.isFinite(values.seriesIndex ?? 0);
    }),
    { numRuns: 1000 },
  );
});
