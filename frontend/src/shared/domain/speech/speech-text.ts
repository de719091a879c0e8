const ALPHABETIC_CHARACTERS_PER_SECOND = 15;
const CJK_CHARACTERS_PER_SECOND = 5;

const SCRIPT_LANGUAGES: [RegExp, string][] = [
  [/[\u3041-\u30ff]/g, 'ja'],
  [/[\uac00-\ud7af]/g, 'ko'],
  [/[\u4e00-\u9fff]/g, 'zh'],
  [/[\u0410-\u044f]/g, 'ru'],
  [/[\u0621-\u064a]/g, 'ar'],
  [/[\u05d0-\u05ea]/g, 'he'],
  [/[\u0391-\u03c9]/g, 'el'],
];

/** Returns the duration at normal speed. */
export function estimateSpeechSeconds(text: string): number {
  const alphabeticCount = text.replace(/[\u3041-\u9fff\uac00-\ud7af]/g, '').length;
  return (
    alphabeticCount / ALPHABETIC_CHARACTERS_PER_SECOND +
    (text.length - alphabeticCount) / CJK_CHARACTERS_PER_SECOND
  );
}

/** Returns the most common language of the text's script, or undefined for the Latin script. */
export function inferScriptLanguage(text: string): string | undefined {
  return SCRIPT_LANGUAGES.find(
    ([letters]) => (text.match(letters)?.length ?? 0) > text.length / 5,
  )?.[1];
}

export function findWordStart(text: string, charIndex: number): number {
  return text.lastIndexOf(' ', charIndex - 1) + 1;
}
