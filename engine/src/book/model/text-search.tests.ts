import fc from 'fast-check';
import { createTextMatcher } from './text-search';

const listMatches = (query: string, text: string) =>
  createTextMatcher(query)(text, 10).map(({ start, end }) => text.slice(start, end));

test.each([
  ['cafe', 'Un CAFÉ, un cafe\u0301', ['CAFÉ', 'cafe\u0301']],
  ["keeper's key", 'the keeper’s \n key', ['keeper’s \n key']],
  ['harbour', 'har\u00ADbour', ['har\u00ADbour']],
  ['a.*(b', 'axb a.*(b', ['a.*(b']],
  ['港の', '小さな港の灯り', ['港の']],
  [' ', 'a b', []],
])('finds %j in %j', (query, text, expectedMatches) => {
  expect(listMatches(query, text)).toEqual(expectedMatches);
});

test('treats any query as text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      (query) => listMatches(`x${query}x`, `-x${query}x-`).length === 1,
    ),
  );
});
