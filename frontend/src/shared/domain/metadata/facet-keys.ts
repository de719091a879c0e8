import type { Facet } from '@endleaf/contracts/collection';
import { foldText } from '../text/fold-text';
import { orderAuthorName } from './author-names';

const RUN_SEPARATOR = '~';

/** Returns `text` without case, accents, spacing and punctuation. `C++` and `C#` stay distinct. */
export function createTextKey(text: string): string {
  return foldText(text)
    .replace(/&/g, 'and')
    .replace(
      /\b([a-z])(?:(\+\+)|#)/g,
      (_match, letter: string, pluses?: string) => `${letter}${pluses ? 'plusplus' : 'sharp'}`,
    )
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, '');
}

function reduceLabel(facet: Facet, label: string): string {
  if (facet === 'author') return orderAuthorName(label);
  if (facet !== 'series') return label;
  return label.replace(/^the\s|,\s?the$/i, '').replace(/\s(?:series|trilogy|novels)$/i, '');
}

/** Returns the key under which spelling variants of one label compare equal. */
export function createFacetKey({ facet, label }: { facet: Facet; label: string }): string {
  return createTextKey(reduceLabel(facet, label.trim())) || label.replaceAll(RUN_SEPARATOR, '-');
}

/** `seriesRun` distinguishes the runs of a library that has several series with one name. */
export function joinSeriesKey(nameKey: string, seriesRun: string | undefined): string {
  return seriesRun ? `${nameKey}${RUN_SEPARATOR}${seriesRun}` : nameKey;
}

/** Inverts `joinSeriesKey`. Any other facet key is returned whole, as `nameKey`. */
export function splitSeriesKey(key: string): { nameKey: string; seriesRun: string | undefined } {
  const [nameKey = '', seriesRun] = key.split(RUN_SEPARATOR);
  return { nameKey, seriesRun };
}

/** Returns the key that is equal for all items of one series run. */
export function createSeriesKey({
  series,
  seriesRun,
}: {
  series: string | null;
  seriesRun?: string;
}): string | null {
  if (series === null) return null;
  return joinSeriesKey(createFacetKey({ facet: 'series', label: series }), seriesRun);
}

/** Returns a key that also ignores middle initials, under which names may denote one person. */
export function createAuthorGroupKey(name: string): string {
  const [first = '', ...rest] = orderAuthorName(name)
    .split(/[\s.]+/)
    .filter(Boolean);
  const isMiddleInitial = (word: string, index: number): boolean =>
    first.length > 1 && index < rest.length - 1 && /^\p{Lu}$/iu.test(word);
  return createTextKey(
    [first, ...rest.filter((word, index) => !isMiddleInitial(word, index))].join(' '),
  );
}
