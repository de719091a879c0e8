import { createEntryFinder, resolveReference } from './epub-paths';

test.each([
  ['EPUB/text/one.xhtml', '../images/Caf%C3%A9.png#top', 'EPUB/images/cafe\u0301.PNG'],
  ['EPUB/text/one.xhtml', '..\\images\\a b.png', 'EPUB/images/a%20b.png'],
  ['EPUB\\text\\one.xhtml', '../images/a.png', 'EPUB\\images\\a.png'],
  ['/EPUB/one.xhtml', 'a.png', '/EPUB/a.png'],
  ['./EPUB/one.xhtml', '100%.png', './EPUB/100%.png'],
  ['EPUB #1/one.xhtml', 'a%23.png', 'EPUB #1/a#.png'],
])('in %s, the reference %s finds the entry %s', (basePath, reference, filename) => {
  const findEntry = createEntryFinder([{ filename: basePath }, { filename }]);
  expect(findEntry(resolveReference(reference, basePath).path)).toEqual({ filename });
});

test('an exact name takes precedence over one that differs in letter case', () => {
  const entries = [{ filename: 'a.png' }, { filename: 'A.png' }];
  expect(['a.png', 'A.png'].map(createEntryFinder(entries))).toEqual(entries);
});
