import fc from 'fast-check';
import { generateParagraphs } from '../../../dev/file-builders/generate-prose';
import { createSeededRandom } from '../../../dev/file-builders/seeded-random';
import { detectWrapWidth, listBlocks } from './text-blocks';
import { detectHeadings } from './text-headings';
import { listLines } from './text-lines';
import { MAX_SECTION_LENGTH, splitSections } from './text-sections';

const PARAGRAPHS = generateParagraphs(createSeededRandom(1), 12);
const BODY = `\n\n${PARAGRAPHS[0]}\n\n`;
const wrapLines = (text: string, width: number) =>
  text.replace(new RegExp(`(.{1,${width}})(?: |$)`, 'g'), '$1\n').trimEnd();
const WRAPPED_PROSE = PARAGRAPHS.map((paragraph) => wrapLines(paragraph, 72)).join('\n\n');

function parseBlocks(source: string) {
  return listBlocks(listLines(source, { start: 0, end: source.length }), {
    wrapWidth: detectWrapWidth(source),
  });
}
const listTexts = (source: string) =>
  parseBlocks(source).map(({ lines }) => lines.map((line) => line.text).join(' '));
const listLabels = (source: string) => detectHeadings(source).map((heading) => heading.label);

describe('reflow', () => {
  test('restores paragraphs at any wrap width, line end and paragraph style', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 40, max: 100 }),
        fc.constantFrom('\n', '\r\n', '\r'),
        fc.boolean(),
        (width, lineEnd, isIndented) => {
          const source = PARAGRAPHS.map((paragraph) =>
            wrapLines(isIndented ? `    ${paragraph}` : paragraph, width),
          ).join(isIndented ? '\n' : '\n\n');
          expect(listTexts(source.replaceAll('\n', lineEnd))).toEqual(PARAGRAPHS);
        },
      ),
    );
  });

  test('keeps one paragraph per line in a file that is not wrapped', () => {
    expect(listTexts(PARAGRAPHS.join('\n'))).toEqual(PARAGRAPHS);
  });

  test.each([
    [
      'verse',
      [
        'The lamps are lit along the quay,',
        'and every boat is home;',
        'The keeper turns his iron key',
      ],
    ],
    [
      'long verse',
      Array.from(
        { length: 4 },
        () => 'Over the harbour the lanterns were swinging and calling the boats home',
      ),
    ],
    [
      'a list',
      ['- rope, tar and a long list of other supplies for the coming winter', '- ink', '1. keys'],
    ],
  ])('keeps the lines of %s among wrapped prose', (_name, lines) => {
    expect(listTexts(`${WRAPPED_PROSE}\n\n${lines.join('\n')}`).slice(PARAGRAPHS.length)).toEqual(
      lines,
    );
  });

  test.each(['if (tide) {\n  sail();\n}', 'Rope    4\nInk     12'])(
    'keeps the spacing of %j',
    (source) => {
      expect(parseBlocks(source).map((block) => block.kind)).toEqual(['code']);
    },
  );
});

describe('headings', () => {
  test.each([
    [['CHAPTER I. The Quay', 'Chapter Twenty-One', 'Epilogue']],
    [['CHAPITRE PREMIER', '2. Kapitel', 'Глава 3']],
    [['第一章 出港', '第１２回 帰港', '始计第一']],
    [['I', 'II.', 'THE NORTH STAIR']],
  ])('finds %j', (labels) => {
    expect(listLabels(labels.join(`${BODY}\n`) + BODY)).toEqual(labels);
  });

  test('ignores sentences that start like a heading', () => {
    expect(
      listLabels(
        ['Chapter 3 explains the tides.', 'Part of it, at least', '第一回合他就输了。'].join(BODY),
      ),
    ).toEqual([]);
  });

  test('skips a printed table of contents and nests chapters in parts', () => {
    const source = `Chapter 1 Rope\nChapter 2 Ink\n\nChapter 3 Keys\n\nPART ONE\n\n${['Chapter 1\n\nRope', 'Chapter 2', 'Chapter 3'].join(BODY)}${BODY}`;
    expect(detectHeadings(source).map(({ label, depth }) => [label, depth])).toEqual([
      ['PART ONE', 0],
      ['Chapter 1 Rope', 1],
      ['Chapter 2', 1],
      ['Chapter 3', 1],
    ]);
  });
});

test('sections are bounded and keep every character at its offset', () => {
  const fragment = fc.constantFrom(
    'word ',
    '\n',
    '\r\n',
    '\n\nChapter 2\n\n',
    '港。',
    '😀',
    '    ',
    'x',
    WRAPPED_PROSE.slice(0, 150),
  );
  const text = fc
    .array(fc.tuple(fragment, fc.constantFrom(1, 2, 9000)), { maxLength: 8 })
    .map((runs) =>
      runs.map(([value, count]) => value.repeat(value.length > 5 ? count % 97 : count)).join(''),
    );
  fc.assert(
    fc.property(text, (source) => {
      const sections = splitSections(source, detectHeadings(source));
      expect(Math.max(...sections.map(({ start, end }) => end - start))).toBeLessThanOrEqual(
        MAX_SECTION_LENGTH,
      );
      expect(sections.every(({ start, end }) => source.slice(start, end).isWellFormed())).toBe(
        true,
      );
      const lines = sections.flatMap((section) =>
        listBlocks(listLines(source, section), {
          wrapWidth: 72,
          headingStart: section.heading?.start,
        }).flatMap((block) => block.lines),
      );
      expect(lines.every((line) => source.slice(line.start, line.end) === line.text)).toBe(true);
      expect(
        lines
          .map((line) => line.text)
          .join('')
          .replace(/\s/g, '') === source.replace(/\s/g, ''),
      ).toBe(true);
    }),
    { numRuns: 60 },
  );
});
