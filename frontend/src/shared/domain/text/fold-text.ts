const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

/** Removes case, accents and width variants. Japanese voicing marks and Hangul syllables stay. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]/g, '')
    .replace(/[ßæœøłđðþıς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC');
}
