import { describeLocation, listSections } from './pdf-location';

const sections = listSections(
  [
    ['Index', '9'],
    ['Part I', '3'],
    ['Methods', '3'],
    ['Results', '3@0.5'],
  ].map(([label, locator]) => ({ label: label!, locator: locator!, depth: 0 })),
);

function describeProgress(progress: number, bookmarkLocators: string[] = []) {
  const change = { cause: 'scroll', locator: '', pageCount: 10, progress, isAtEnd: false } as const;
  return describeLocation(change, sections, bookmarkLocators);
}

test.each([
  [0, '', undefined],
  [2, 'Methods', 2],
  [2.499, 'Results', 3],
  [9.5, 'Index', 0],
])('progress %d is in the section "%s"', (progress, sectionLabel, contentsIndex) => {
  expect(describeProgress(progress)).toMatchObject({ sectionLabel, contentsIndex });
});

test('a bookmark from either reading mode is visible on its page', () => {
  expect(describeProgress(2.5, ['2@0.9', '3@-0.1', '3:2', '30'])).toMatchObject({
    percent: 25,
    pageIndex: 2,
    visibleBookmarkLocators: ['3@-0.1', '3:2'],
  });
});
