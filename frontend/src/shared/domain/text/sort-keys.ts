import type { Facet } from '@endleaf/contracts/collection';
import type { MetadataValues } from '@endleaf/contracts/metadata';
import { foldText } from './fold-text';

const ENGLISH_ARTICLE = /^(the|an?)\s+(?=\S)/;

/** These apply only to titles in their language: "Die Hard" and "Los Angeles" have no article. */
const ARTICLES_BY_LANGUAGE: readonly [language: RegExp, article: RegExp][] = [
  [/^(de|deu|ger)\b/i, /^(der|die|das|eine?)\s+(?=\S)/],
  [/^(fr|fra|fre)\b/i, /^((les?|la|une?)\s+|l['’])(?=\S)/],
  [/^(es|spa)\b/i, /^(el|las?|los|una?)\s+(?=\S)/],
  [/^(it|ita)\b/i, /^((il?|l[aeo]|gli|un[ao]?)\s+|l['’])(?=\S)/],
  [/^(pt|por)\b/i, /^([ao]s?|uma?)\s+(?=\S)/],
  [/^(nl|nld|dut)\b/i, /^(de|het|een)\s+(?=\S)/],
];

const NAME_SUFFIX = /,?\s+(jr|sr|ii|iii|iv|ph\.?d)\.?$/i;

/** A capitalised particle starts the family name (Le Guin). A lower-case one does not (van Gogh). */
const FAMILY_NAME_PARTICLE = /^(Le|La|De|Del|Di|Du|Van|Von|St\.?)$/;

function createNaturalSortKey(foldedText: string): string {
  const words = foldedText
    .replace(/['’]|(?<=\d),(?=\d{3}\b)/g, '')
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();
  return words.replace(/\d+/g, (digits) => digits.padStart(10, '0'));
}

/** Returns a key whose binary order is the natural order of titles without leading articles. */
export function createTitleSortKey(title: string, language: string | null = null): string {
  const localArticle = ARTICLES_BY_LANGUAGE.find(([pattern]) => pattern.test(language ?? ''))?.[1];
  const foldedTitle = foldText(title).replace(/^[^\p{L}\p{N}]+/u, '');
  const article = localArticle?.test(foldedTitle) ? localArticle : ENGLISH_ARTICLE;
  return createNaturalSortKey(foldedTitle.replace(article, ''));
}

/** Returns a key that orders by the first author's family name. Items without authors sort last. */
function createAuthorSortKey([author]: readonly string[]): string {
  if (author === undefined) return '\uffff';
  const words = author.trim().replace(NAME_SUFFIX, '').split(/\s+/);
  // When there is no particle, the index of -1 selects the last word.
  const familyNameIndex = words.findIndex(
    (word, index) => index > 0 && FAMILY_NAME_PARTICLE.test(word),
  );
  return createNaturalSortKey(
    foldText([...words.slice(familyNameIndex), ...words.slice(0, familyNameIndex)].join(' ')),
  );
}

/** Returns the columns by which `items` rows are ordered. */
export function createSortColumns({
  title,
  authors,
  series,
  language,
}: MetadataValues): Record<'titleSortKey' | 'authorSortKey' | 'seriesSortKey', string> {
  return {
    titleSortKey: createTitleSortKey(title, language),
    authorSortKey: createAuthorSortKey(authors),
    seriesSortKey: createTitleSortKey(series ?? title, language),
  };
}

/** Returns the columns by which `itemFacets` rows are searched and ordered. */
export function createFacetTextColumns({
  facet,
  label,
}: {
  facet: Facet;
  label: string;
}): Record<'foldedLabel' | 'sortKey', string> {
  return {
    foldedLabel: foldText(label),
    sortKey: facet === 'author' ? createAuthorSortKey([label]) : createTitleSortKey(label),
  };
}
