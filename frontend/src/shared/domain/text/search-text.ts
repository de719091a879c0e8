import { foldText } from './fold-text';

/** Thai, kana, Han and Hangul: scripts whose words are not reliably separated by spaces. */
const UNSPACED_CHARACTER = /[\u0e00-\u0e7f]|[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;
const INNER_PUNCTUATION = /(\p{L})['’.-](?=\p{L})/gu;
const LEADING_ZEROS = /\b0+(?=\d)/g;

/** Returns folded tokens separated by single spaces. */
function tokenizeText(text: string): string {
  return foldText(text).replace(UNSPACED_CHARACTER, ' $& ').replace(SEPARATORS, ' ').trim();
}

/** Returns the other way in which people type a word: "Spiderman", "Enders", "7" for "007". */
function createCompactSpelling(word: string): string {
  return word.replace(INNER_PUNCTUATION, '$1').replace(LEADING_ZEROS, '');
}

/** Returns the text that the full-text index stores: the tokens, then their compact spellings. */
export function createSearchText(text: string): string {
  const compactWords = text.split(/\s+/).flatMap((word) => {
    const compactWord = createCompactSpelling(word);
    return compactWord === word ? [] : [compactWord];
  });
  return tokenizeText([text, ...compactWords].join(' '));
}

/** Returns, for each typed word, the token sequences that satisfy it. */
function listQueryPhrases(query: string): string[][] {
  return query
    .split(/\s+/)
    .map((word) => [...new Set([word, word.replace(INNER_PUNCTUATION, '$1')].map(tokenizeText))])
    .filter(([phrase]) => phrase !== '');
}

/**
 * Converts typed text to an FTS5 query in which every word is a quoted prefix, so that quotes and
 * operators have no effect. Returns null when the text contains no letter or digit.
 */
export function createMatchExpression(query: string): string | null {
  const terms = listQueryPhrases(query).map(
    (phrases) => `(${phrases.map((phrase) => `"${phrase}"*`).join(' OR ')})`,
  );
  return terms.length > 0 ? terms.join(' AND ') : null;
}

export interface MatchExcerpt {
  prefix: string;
  match: string;
  suffix: string;
}

const EXCERPT_PREFIX = /(?:^|\s)(.{0,32})$|.{0,16}$/u;

/** Splits `text` at its first word that `query` matches, and shortens the part before that word. */
export function createMatchExcerpt(text: string, query: string): MatchExcerpt {
  const phrases = listQueryPhrases(query).flat();
  const words = text
    .replace(/\s+/g, ' ')
    .replace(UNSPACED_CHARACTER, '\n$&\n')
    .split(/\n+|( )/)
    .filter(Boolean);
  for (const [index, word] of words.entries()) {
    const tokens = ` ${createSearchText(word)}`;
    for (const phrase of phrases) {
      const phraseTokens = phrase.split(' ');
      if (!tokens.includes(` ${phraseTokens[0]}`)) continue;
      const endIndex = index + (tokens.includes(` ${phrase}`) ? 1 : phraseTokens.length);
      const match = words.slice(index, endIndex).join('');
      if (!` ${createSearchText(match)}`.includes(` ${phrase}`)) continue;
      const fullPrefix = words.slice(0, index).join('');
      const prefix = EXCERPT_PREFIX.exec(fullPrefix)?.[0] ?? '';
      return {
        prefix: prefix === fullPrefix ? prefix : `…${prefix.trimStart()}`,
        match,
        suffix: words.slice(endIndex).join(''),
      };
    }
  }
  return { prefix: '', match: '', suffix: words.join('') };
}
