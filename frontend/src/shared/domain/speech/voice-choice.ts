/** Returns a book's language as a BCP 47 tag, or undefined when `tag` names no single language. */
export function normalizeLanguageTag(tag = ''): string | undefined {
  const hyphenatedTag = tag.trim().replaceAll('_', '-');
  if (!/^(?!und|mul|zxx)[a-z]{2,3}(-|$)/i.test(hyphenatedTag)) return undefined;
  try {
    return Intl.getCanonicalLocales(hyphenatedTag)[0];
  } catch {
    return undefined;
  }
}

function splitTag(language: string): string[] {
  return language.toLowerCase().split(/[-_]/);
}

/** Returns 2 for the same tag, 1 for the same language in another region, and otherwise 0. */
export function scoreLanguageMatch(voiceLanguage: string, language: string): number {
  const [voiceTag, tag] = [splitTag(voiceLanguage), splitTag(language)];
  if (voiceTag[0] !== tag[0]) return 0;
  return voiceTag.at(-1) === tag.at(-1) ? 2 : 1;
}

/** Orders voices by the book's language, then by the device's. Equal voices keep their order. */
export function rankVoices<Voice extends { language: string }>(
  voices: readonly Voice[],
  { bookLanguage, deviceLanguage }: { bookLanguage: string; deviceLanguage: string },
): Voice[] {
  const getScore = ({ language }: Voice): number =>
    scoreLanguageMatch(language, bookLanguage) * 3 + scoreLanguageMatch(language, deviceLanguage);
  return [...voices].sort((left, right) => getScore(right) - getScore(left));
}
