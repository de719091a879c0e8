import fc from 'fast-check';
import { splitSentences } from './split-sentences';

const listSentences = (text: string) =>
  splitSentences(text).map(({ start, end }) => text.slice(start, end));

test.each([
  [
    'Mr. Wren met Dr. J. Finch. So did I. They left.',
    ['Mr. Wren met Dr. J. Finch. ', 'So did I. ', 'They left.'],
  ],
  ['Chapter One\nIt began', ['Chapter One\n', 'It began']],
  ['山路を登る。こう考えた。', ['山路を登る。', 'こう考えた。']],
])('splits %j', (text, expectedSentences) => {
  expect(listSentences(text)).toEqual(expectedSentences);
});

test('the spans cover the text, stay short and split no surrogate pair', () => {
  const token = fc.constantFrom(
    'word ',
    'End. ',
    'Mr. ',
    ', ',
    '\n',
    '語'.repeat(170),
    '😀'.repeat(90),
  );
  fc.assert(
    fc.property(fc.array(token, { maxLength: 40, size: 'max' }), (tokens) => {
      const sentences = listSentences(tokens.join(''));
      expect(sentences.join('')).toBe(tokens.join(''));
      expect(sentences.every((sentence) => sentence.length <= 300 && sentence.isWellFormed())).toBe(
        true,
      );
    }),
  );
});
