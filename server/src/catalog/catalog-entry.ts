/** An author, work or edition. An author's `name` is the person's, any other's is the title. */
export interface CatalogEntry {
  name: string;
  authorKeys: string[];
  workKey: string | null;
  subjects: string[];
  description: string | null;
  coverIds: number[];
}

const MAX_TITLE_KEY_LENGTH = 200;

export function splitFoldedWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(/\p{Diacritic}/gu, '')
      .toLowerCase()
      .replaceAll('&', ' and ')
      .match(/[\p{L}\p{M}\p{N}+#]+/gu) ?? []
  );
}

/** Ignores letter case, accents, punctuation and a leading English article. */
export function createTitleSearchKey(title: string): string | null {
  const key = splitFoldedWords(title)
    .join(' ')
    .replace(/^(the|an?) /, '')
    .replaceAll(' ', '');
  return key === '' ? null : `title:${key.slice(0, MAX_TITLE_KEY_LENGTH)}`;
}

/** The key omits the check digit, so it is the same for an ISBN-10 and its ISBN-13. */
export function createIsbnSearchKey(isbn: string): string | null {
  const digits = isbn.replace(/[^\dx]/gi, '');
  if (/^\d{9}[\dx]$/i.test(digits)) return `isbn:978${digits.slice(0, 9)}`;
  return /^97[89]\d{10}$/.test(digits) ? `isbn:${digits.slice(0, 12)}` : null;
}

export function getCoverStorageKey(coverId: number): string {
  return `catalog/${Math.floor(coverId / 10_000)}/${coverId}.jpg`;
}
