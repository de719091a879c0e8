import { foldText } from './fold-text';

/** Thai, kana, Han and Hangul: scripts whose words are not reliably separated by spaces. */
const UNSPACED_CHARACTER = /[\u0e00-\u0e7f]|[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;

/** Returns the text that the full-text index stores: folded tokens separated by single spaces. */
export function createSearchText(text: string): string {
  return foldText(text)
    .replace(UNSPACED_CHARACTER, ' $& ')
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();
}

/**
 * Converts typed text to an FTS5 query in which every word is a quoted prefix, so that quotes and
 * operators have no effect. Returns null when the text contains no letter or digit.
 */
export function createMatchExpression(query: string): string | null {
  const phrases = query.split(/\s+/).map(createSearchText).filter(Boolean);
  return phrases.length > 0 ? phrases.map((phrase) => `"${phrase}"*`).join(' ') : null;
}
