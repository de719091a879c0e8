import { foldText } from './fold-text';

/** Returns a key whose binary order is the natural order of titles without leading articles. */
export function createTitleSortKey(title: string): string {
  return foldText(title)
    .replace(/^[^\p{L}\p{N}]+/u, '')
    .replace(/^(the|an?)\s+(?=\S)/, '')
    .replace(/\d+/g, (digits) => digits.padStart(10, '0'));
}

/** Returns a key that orders by the first author's family name. Items without authors sort last. */
export function createAuthorSortKey(authors: readonly string[]): string {
  const words = foldText(authors[0] ?? '\uffff').split(/\s+/);
  return [words.pop(), ...words].join(' ');
}
