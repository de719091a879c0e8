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
])('%s has title=%s', (filePath, title) => {
  expect(parsePath(filePath)).toMatchObject({ values: { title }, isPlaceholder: false });
});

test.each([
  '11-0.txt',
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
