import { CJK_CHARACTER, listLines, measureWidth, type SourceLine } from './text-lines';

export interface TextBlock {
  /** A `line` is one line of verse or of a list. `code` keeps its line breaks and spacing. */
  kind: 'heading' | 'paragraph' | 'line' | 'code';
  lines: SourceLine[];
  /** Whether a blank line precedes the block. */
  startsGroup: boolean;
  /** In columns, relative to the least indented line of the group. */
  indent: number;
}

const LIST_MARKER = /^([-*+•·‣◦]|\(?(\d{1,3}|[a-z])[.)])\s/;
const SENTENCE_END = /[.!?。！？…]["'’”»」』）)]*$/;
const CAPITALIZED_START = /^[^\p{L}\p{N}]*\p{Lu}/u;
const CODE_SYNTAX =
  /[{}]$|\w\(.*\)[;:]$|\w\(.*\)$|^(\/\/|#include|#!|\$ |>>> |<\/?\w+.*>$)|[\w\]] [-+:=]?= \S/;
const TABLE_SYNTAX = /[^\s.!?:"'’”*]( {3,}|\t)\S|[│┃║]|\|.*\||^[+|][-=+|]{3,}/;
const SAMPLE_COUNT = 8;
const SAMPLE_LENGTH = 16_000;
/** Lines of verse are rarely wider than this, and wrapped prose rarely narrower. */
const VERSE_WIDTH = 55;
const MAX_WRAP_WIDTH = 135;

/** Returns the column at which `line` would end if the first word of `nextLine` followed it. */
function getExtendedWidth(line: SourceLine, nextLine: SourceLine): number {
  const word = /^\S*/.exec(nextLine.text)?.[0] ?? '';
  return line.width + (CJK_CHARACTER.test(word) ? 4 : 1 + measureWidth(word));
}

/** Returns the column at which the file's paragraphs are hard-wrapped, or null when they are not. */
export function detectWrapWidth(source: string): number | null {
  const stride = Math.max(SAMPLE_LENGTH, Math.ceil(source.length / SAMPLE_COUNT));
  const lineBreaks: [SourceLine, SourceLine][] = [];
  for (let start = 0; start < source.length; start += stride) {
    listLines(source, { start, end: start + SAMPLE_LENGTH }).forEach((line, index, lines) => {
      const nextLine = lines[index + 1];
      if (line.text && nextLine?.text) lineBreaks.push([line, nextLine]);
    });
  }
  const widths = lineBreaks.map(([line]) => line.width).sort((left, right) => left - right);
  const width = widths[Math.floor(widths.length * 0.9)] ?? 0;
  if (width < 30 || width > MAX_WRAP_WIDTH) return null;
  const wrappedCount = lineBreaks.filter(
    ([line, nextLine]) =>
      getExtendedWidth(line, nextLine) > width * 0.95 &&
      !SENTENCE_END.test(line.text) &&
      !CAPITALIZED_START.test(nextLine.text) &&
      !LIST_MARKER.test(nextLine.text) &&
      /^\p{L}/u.test(nextLine.text),
  ).length;
  return wrappedCount / lineBreaks.length >= (width < VERSE_WIDTH ? 0.6 : 0.15) ? width : null;
}

function isCode(lines: SourceLine[]): boolean {
  const countMatches = (pattern: RegExp): number =>
    lines.filter((line) => line.width <= MAX_WRAP_WIDTH && pattern.test(line.text)).length;
  const minCount = Math.max(2, lines.length / 2);
  return countMatches(CODE_SYNTAX) >= minCount || countMatches(TABLE_SYNTAX) >= minCount;
}

/** In verse, a line starts with a capital even where no sentence does. */
function isCapitalizedVerse(lines: SourceLine[]): boolean {
  return (
    lines.length > (lines.every(({ indent }) => indent > 0) ? 1 : 2) &&
    lines.every(({ text }) => CAPITALIZED_START.test(text) && /\p{Ll}/u.test(text)) &&
    !(
      lines.some(({ indent }) => indent === 0) && lines.every(({ text }) => SENTENCE_END.test(text))
    )
  );
}

/** Groups the lines that a hard wrap separated. */
function joinWrappedLines(lines: SourceLine[], wrapWidth: number | null): SourceLine[][] {
  const isVerse = isCapitalizedVerse(lines);
  const runs: SourceLine[][] = [];
  for (const line of lines) {
    const run = runs.at(-1) ?? [];
    const previousLine = run.at(-1);
    const isContinuation =
      wrapWidth !== null &&
      previousLine !== undefined &&
      previousLine.width <= wrapWidth * 1.3 &&
      getExtendedWidth(previousLine, line) >
        wrapWidth * (isVerse ? 1 : CAPITALIZED_START.test(line.text) ? 0.9 : 0.75) &&
      !LIST_MARKER.test(line.text) &&
      // An indent after a full stop starts a paragraph. Any other indent is a hanging one.
      !(
        line.indent > previousLine.indent &&
        (run.length > 1 || SENTENCE_END.test(previousLine.text))
      );
    if (isContinuation) run.push(line);
    else runs.push([line]);
  }
  const keepsLines = isVerse && (runs.length > 1 || lines.length !== 3);
  return keepsLines ? lines.map((line) => [line]) : runs;
}

function convertGroup(lines: SourceLine[], wrapWidth: number | null): TextBlock[] {
  if (lines.length === 0) return [];
  if (isCode(lines)) return [{ kind: 'code', lines, startsGroup: true, indent: 0 }];
  const runs = joinWrappedLines(lines, wrapWidth);
  const minIndent = Math.min(...lines.map((line) => line.indent));
  const isProse = (run: SourceLine[]): boolean =>
    run.length > 1 || run.some((line) => line.width > 100);
  const isProseGroup = runs.length === 1 || runs.filter(isProse).length >= runs.length / 5;
  return runs.map((run, index) => ({
    kind: isProseGroup || isProse(run) ? 'paragraph' : 'line',
    lines: run,
    startsGroup: index === 0,
    indent: (run[0]?.indent ?? 0) - minIndent,
  }));
}

/** Every non-blank line belongs to exactly one block. `headingStart` is the offset of the heading line. */
export function listBlocks(
  lines: SourceLine[],
  { wrapWidth, headingStart }: { wrapWidth: number | null; headingStart?: number },
): TextBlock[] {
  const blocks: TextBlock[] = [];
  const group: SourceLine[] = [];
  for (const line of lines) {
    const isHeading = line.start === headingStart;
    if (line.text === '' || isHeading) blocks.push(...convertGroup(group.splice(0), wrapWidth));
    if (isHeading) blocks.push({ kind: 'heading', lines: [line], startsGroup: true, indent: 0 });
    else if (line.text !== '') group.push(line);
  }
  return [...blocks, ...convertGroup(group, wrapWidth)];
}
