import fc from 'fast-check';
import { findOuterColumn, findTextColumn } from './text-column';
import { buildTextLines } from './text-lines';
import type { TextRun } from './text-runs';
import { compileQuery, findPageMatches, unwrapLines } from './text-search';

function createRun(text: string, changes: Partial<TextRun> = {}): TextRun {
  return { text, x: 50, y: 100, length: 200, fontSize: 10, angle: 0, isLineEnd: true, ...changes };
}

function searchLines(lines: string[], query: string) {
  const runs = lines.map((line, index) => createRun(line, { y: 100 + 12 * index }));
  const pattern = compileQuery(query);
  const size = { width: 600, height: 800 };
  return pattern ? findPageMatches({ pageIndex: 4, size, runs }, pattern) : [];
}

describe('search', () => {
  test.each([
    [['The Café opens'], 'cafe', 'Café'],
    [['a citation', 'graph of'], 'Citation  Graph', 'citation graph'],
    [['textual represen-', 'tations'], 'representations', 'representations'],
    [['a well-', 'Known fact'], 'well-known', 'well-Known'],
    [['it’s “so”'], `it's "so"`, 'it’s “so”'],
    [['the ¨Ubung f¨ur'], 'für', 'f¨ur'],
    [['日本', '語の本'], '日本語', '日本語'],
    [['İstanbul ΟΔΟΣ'], 'οδος', 'ΟΔΟΣ'],
    [['f(x) = [a+b]*'], '(x) = [a+b]*', '(x) = [a+b]*'],
    [['an office'], 'oﬃce', 'office'],
  ])('finds in %j the query %s', (lines, query, expectedText) => {
    expect(searchLines(lines, query).map(({ match }) => match.matchedText)).toEqual([expectedText]);
  });

  test.each([
    [['abc'], 'a.c'],
    [['はし'], 'ばし'],
    [['the rapist'], 'therapist'],
    [['abc'], '  '],
  ])('does not find in %j the query %s', (lines, query) => {
    expect(searchLines(lines, query)).toEqual([]);
  });

  test('a match across lines has one slice and one rectangle per line', () => {
    const [result] = searchLines(['0123 first', 'second 789'], 'first second');
    expect(result!.slices).toEqual([
      { runIndex: 0, start: 5, end: 10 },
      { runIndex: 1, start: 0, end: 6 },
    ]);
    expect(result!.match.locator).toBe('5~2500,1150,1667,125;833,1300,2000,125');
  });

  test('any printable text is found at its offset, after text in any script', () => {
    const query = fc.string().map((text) => `§${text}§`);
    const prefix = fc.string({ unit: 'grapheme' }).filter((text) => !text.includes('§'));
    fc.assert(
      fc.property(prefix, query, (textBefore, text) => {
        const [result] = searchLines([textBefore + text], text);
        const start = textBefore.length;
        expect(result!.slices).toEqual([{ runIndex: 0, start, end: start + text.length }]);
      }),
    );
  });
});

test('unwrapLines removes hyphenation and keeps other hyphens', () => {
  expect(unwrapLines('ingre-\ndient of\nCOVID-\n19 -\nsee')).toBe('ingredient of COVID-19 - see');
});

test.each([
  ['state-of-\nthe-art', '', 'state-of-the-art'],
  ['end-\nto-end', '', 'end-to-end'],
  ['fine-\ntuning', 'Fine-tuning helps', 'fine-tuning'],
  ['ex-\ntra-\nordinary', '', 'extraordinary'],
  ['well-estab\u00ad\nlished', '', 'well-established'],
])('unwrapLines tells a compound from hyphenation in %j', (text, pageText, expectedText) => {
  expect(unwrapLines(text, pageText)).toBe(expectedText);
});

test('buildTextLines ignores the size of a drop cap and of a margin stamp', () => {
  const runs = [
    createRun('arXiv:2004.07180', { fontSize: 20, y: 420, angle: -Math.PI / 2 }),
    createRun(' '),
    createRun('O', { fontSize: 40, isLineEnd: false }),
    createRun('nce  upon a time', { y: 90 }),
  ];
  expect(buildTextLines(runs, 800)).toEqual([
    { text: 'arXiv:2004.07180', fontSize: 0, top: 0.5 },
    { text: 'Once upon a time', fontSize: 10, top: 0.1 },
  ]);
});

describe('columns', () => {
  const createColumn = (x: number) =>
    Array.from({ length: 20 }, (_, index) =>
      createRun('line', { x, y: 100 + 12 * index, length: index === 1 ? 90 : 230 }),
    );
  const title = createRun('title', { y: 80, length: 480 });
  const runs = [title, ...createColumn(50), ...createColumn(300)];

  test('returns one column, also from a short line just below a full-width title', () => {
    expect(findTextColumn(runs, { x: 320, y: 110 })).toMatchObject({ x: 300, width: 230 });
  });

  test.each([
    ['left', 0.25, 0.05],
    ['right', 0.25, 0.3],
    ['left', 0.2, undefined],
    ['left', 0.4, undefined],
  ] as const)('finds the %s column for maxWidth=%d at x=%s', (side, maxWidth, expectedX) => {
    const text = { pageIndex: 0, size: { width: 1000, height: 800 }, runs };
    expect(findOuterColumn(text, side, maxWidth)?.x).toBe(expectedX);
  });

  test('returns null far from any text', () => {
    expect(findTextColumn(runs, { x: 320, y: 700 })).toBeNull();
  });
});
