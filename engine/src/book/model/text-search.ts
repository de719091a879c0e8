import type { TextSpan } from './section-text';

/** Soft hyphens, joiners, combining accents, and Hebrew and Arabic vowel marks. */
const IGNORED_CHARACTERS = '[\\u0300-\\u036F\\u0591-\\u05BD\\u064B-\\u065F\\p{Cf}\\u0640]';
const foldedCharacters = new Map(Object.entries({ '‘': "'", '’': "'", '“': '"', '”': '"' }));

function foldCharacter(character: string): string {
  const folded = foldedCharacters.get(character) ?? character.normalize('NFD').charAt(0);
  foldedCharacters.set(character, folded);
  return folded;
}

/** Removes Latin and Greek accents and straightens quotation marks, without changing offsets. */
function foldText(text: string): string {
  return text.replace(/[\u00C0-\u024F\u0386-\u03CE\u1E00-\u1FFF‘’“”]/g, foldCharacter);
}

export type TextMatcher = (text: string, maxCount: number) => TextSpan[];

/** Matches `query` literally, except for letter case, accents, quotation marks and spacing. */
export function createTextMatcher(query: string): TextMatcher {
  const words = foldText(query).replace(new RegExp(IGNORED_CHARACTERS, 'gu'), '').match(/\S+/g);
  if (!words) return () => [];
  const createWordPattern = (word: string): string =>
    Array.from(
      word,
      (character) => `\\u{${character.codePointAt(0)?.toString(16)}}${IGNORED_CHARACTERS}*`,
    ).join('');
  const pattern = new RegExp(words.map(createWordPattern).join('\\s+'), 'giu');
  return (text, maxCount) => {
    const spans: TextSpan[] = [];
    for (const match of foldText(text).matchAll(pattern)) {
      if (spans.length >= maxCount) break;
      spans.push({ start: match.index, end: match.index + match[0].length });
    }
    return spans;
  };
}
