import { completeFileName, getFormatByFileName } from './file-format';

test.each([
  ['Salt.EPUB', null, 'epub'],
  ['Salt.kepub.epub', null, 'epub'],
  ['Salt.cbr', 'application/zip', 'cbr'],
  ['Salt', 'application/epub+zip', 'epub'],
  ['2301.00001v2', 'application/pdf', 'pdf'],
  ['Letter to Mr.Quill', 'application/pdf', 'pdf'],
  ['Notes', 'text/plain; charset=utf-8', 'txt'],
  ['server.log', 'text/plain', undefined],
  ['gradle.properties', 'text/plain', undefined],
  ['Salt.epub.part', null, undefined],
  ['Salt', 'application/octet-stream', undefined],
  ['epub', null, undefined],
])('%s with media type %s has format %s', (name, mimeType, expectedFormat) => {
  expect(getFormatByFileName(completeFileName({ name, mimeType }))).toBe(expectedFormat);
});
