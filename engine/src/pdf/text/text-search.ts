import type { PdfMatch } from '@endleaf/contracts/engine/pdf';
import { formatPdfRegions } from '@endleaf/contracts/engine/pdf-locator';
import { markCutEnd, markCutStart } from '../../text/excerpts';
import { normalizeRect } from '../geometry';
import { getRunRect, type PageText, type TextRun } from './text-runs';

/** The characters from `start` to `end` of one text run. */
export interface RunSlice {
  runIndex: number;
  start: number;
  end: number;
}

export interface PageMatch {
  match: PdfMatch;
  slices: RunSlice[];
}

const CONTEXT_LENGTH = 60;
/** Combining marks, the soft hyphen, and the spacing accents that TeX draws as separate glyphs. */
const IGNORED_CHARACTER = '[\\u0300-\\u036f\\u00a8\\u00ad\\u00b4\\u00b8\\u02c6-\\u02dd]';
const UNSPACED_CHARACTER = '[\\p{scx=Han}\\p{scx=Hiragana}\\p{scx=Katakana}\\p{scx=Thai}]';
const UNSPACED_PATTERN = new RegExp(UNSPACED_CHARACTER, 'u');
const UNSPACED_BREAK_PATTERN = new RegExp(
  `(${UNSPACED_CHARACTER})\\n(?=${UNSPACED_CHARACTER})`,
  'gu',
);
const HYPHENATED_BREAK_PATTERN = /[-‐]\n(?<=([-‐\p{L}]*\p{Ll}).\n)(?=(\p{Ll}(?:[-‐]?\p{L})*))/gu;

/** Removes case, accents and typographic variants without changing any character's offset. */
function foldCharacters(text: string): string {
  return text
    .replace(/[^\n -~]/g, (character) => {
      const base = character.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
      return base.length === 1 && base !== ' ' ? base : character;
    })
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[‐-―−]/g, '-');
}

/** Returns a pattern that also matches across line breaks and hyphenation, or null for a blank query. */
export function compileQuery(query: string): RegExp | null {
  const characters = [
    ...foldCharacters(query.normalize('NFKC'))
      .replace(new RegExp(IGNORED_CHARACTER, 'g'), '')
      .replace(/\s+/g, ' ')
      .trim(),
  ];
  if (characters.length === 0) return null;
  const parts = characters.map((character, index) => {
    const literal = character === ' ' ? '\\s+' : character.replace(/[$()*+./?[-^{-}]/, '\\$&');
    if (index === characters.length - 1) return literal;
    if (character === '-' || UNSPACED_PATTERN.test(character)) return `${literal}\\s?`;
    return `${literal}${IGNORED_CHARACTER}{0,2}(?:[-\\u00ad]\\n)?`;
  });
  return new RegExp(parts.join(''), 'gu');
}

export function joinRuns(runs: readonly Pick<TextRun, 'text' | 'isLineEnd'>[]): string {
  return runs.map((run) => (run.isLineEnd ? `${run.text}\n` : run.text)).join('');
}

/** Typesetters break a compound only at its own hyphens. */
function isCompoundWord(head: string, tail: string, pageText: string): boolean {
  return (
    /[-‐]/.test(head + tail) || pageText.toLowerCase().includes(`${head}-${tail}`.toLowerCase())
  );
}

/**
 * Turns printed lines into running text, and rejoins the words that a line break hyphenated. A word
 * keeps its hyphen if it has another one, or if `pageText` has it hyphenated within a line.
 */
export function unwrapLines(text: string, pageText = text): string {
  return text
    .replace(HYPHENATED_BREAK_PATTERN, (lineBreak, head: string, tail: string) =>
      isCompoundWord(head, tail, pageText) ? lineBreak : '',
    )
    .replaceAll('\u00ad\n', '')
    .replace(/(\S[-‐])\n/g, '$1')
    .replace(UNSPACED_BREAK_PATTERN, '$1')
    .replace(/[\s\p{Cc}]+/gu, ' ');
}

function sliceRuns(runs: readonly TextRun[], start: number, end: number): RunSlice[] {
  const slices: RunSlice[] = [];
  let offset = 0;
  for (const [runIndex, { text, isLineEnd }] of runs.entries()) {
    if (offset >= end) break;
    const slice = {
      runIndex,
      start: Math.max(0, start - offset),
      end: Math.min(text.length, end - offset),
    };
    if (slice.start < slice.end) slices.push(slice);
    offset += text.length + (isLineEnd ? 1 : 0);
  }
  return slices;
}

export function findPageMatches({ pageIndex, size, runs }: PageText, pattern: RegExp): PageMatch[] {
  const text = joinRuns(runs);
  return [...foldCharacters(text).matchAll(pattern)].map(({ 0: foldedMatch, index: start }) => {
    const end = start + foldedMatch.length;
    const slices = sliceRuns(runs, start, end);
    const rects = slices.map((slice) =>
      normalizeRect(getRunRect(runs[slice.runIndex] as TextRun, slice), { x: 0, y: 0, ...size }),
    );
    const contextStart = Math.max(0, start - CONTEXT_LENGTH);
    const textBefore = unwrapLines(text.slice(contextStart, start), text);
    const contextEnd = end + CONTEXT_LENGTH;
    const textAfter = unwrapLines(text.slice(end, contextEnd), text);
    return {
      slices,
      match: {
        locator: formatPdfRegions([{ pageIndex, rects }]),
        textBefore: contextStart > 0 ? markCutStart(textBefore) : textBefore,
        matchedText: unwrapLines(text.slice(start, end), text),
        textAfter: contextEnd < text.length ? markCutEnd(textAfter) : textAfter,
      },
    };
  });
}
