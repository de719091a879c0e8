import { describeDuration, describePagePosition, findPageIndex } from './reader.labels';

const pages = { count: 5, labels: ['i', 'ii', '1', '2', 'A-1'] };

test.each([
  ['II', 1],
  [' 1 ', 2],
  ['a-1', 4],
  ['5', 4],
  ['４', 3],
  ['6', null],
  ['0', null],
  ['1.5', null],
  ['', null],
])('findPageIndex resolves %j to %j', (text, expectedIndex) => {
  expect(findPageIndex(text, pages)).toBe(expectedIndex);
});

test('describePagePosition adds a printed label only when it differs from the page number', () => {
  expect(describePagePosition(1, pages)).toBe('ii (2 of 5)');
  expect(describePagePosition(1, { count: 5 })).toBe('2 of 5');
});

test.each([
  [0.2, '1 min'],
  [59.6, '1 h 0 min'],
  [135, '2 h 15 min'],
])('describeDuration formats %d minutes as %s', (minutes, expectedText) => {
  expect(describeDuration(minutes)).toBe(expectedText);
});
