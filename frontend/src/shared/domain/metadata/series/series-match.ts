export interface SeriesMatch {
  /** Empty when the text has only a number, as in `Vol. 3`. */
  series: string;
  seriesIndex?: number;
  seriesYear?: number;
  /** The item's own title, when the text has one besides the series and number. */
  ownTitle?: string;
}

/** A dash between spaces, which separates the parts of a file name. */
export const PART_SEPARATOR = / (?:--?|[–—]) /;

export function isYear(value: number): boolean {
  return Number.isInteger(value) && value >= 1900 && value <= 2099;
}

/** Removes repeated spaces, and the separators that remain at the ends after a text is cut. */
export function trimSeparators(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/ ([,:]) /g, '$1 ')
    .replace(/^(?:[\s,:;)\]|/–—-]|\.(?= |$))+|[\s,:;([|/–—-]+$/g, '');
}
