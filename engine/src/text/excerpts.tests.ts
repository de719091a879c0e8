import { createExcerpt, markCutEnd, markCutStart } from './excerpts';

test.each([
  ['ir of a showman exh', '…of a showman…'],
  ['\uDFB7山路を登る\uD842', '…山路を登る…'],
])('cut text has no partial word or character: %j', (text, expectedText) => {
  expect(markCutStart(markCutEnd(text))).toBe(expectedText);
});

test('only a long excerpt is cut', () => {
  expect(createExcerpt('High water')).toBe('High water');
  expect(createExcerpt('water '.repeat(30))).toBe(`${'water '.repeat(22)}water…`);
});
