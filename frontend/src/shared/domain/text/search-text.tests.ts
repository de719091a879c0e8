import { createMatchExcerpt } from './search-text';

test.each([
  ['The keeper’s\n café, closed', 'CAFE', ['The keeper’s ', 'café,', ' closed']],
  ['この巨大な巨人は強い', '巨人', ['この巨大な', '巨人', 'は強い']],
  [`${'word '.repeat(30)}lantern`, 'lant', [`…${'word '.repeat(6)}`, 'lantern', '']],
  ['No such word', 'lantern', ['', '', 'No such word']],
])('the excerpt of %j for %j', (text, query, [prefix, match, suffix]) => {
  expect(createMatchExcerpt(text, query)).toEqual({ prefix, match, suffix });
});
