import { BRACKET_GROUP } from '../file-name-cleanup';
import { findSeriesMarkers, type SeriesMarker } from './series-markers';
import { isYear, type SeriesMatch, trimSeparators } from './series-match';

type NumberToken = Pick<SeriesMarker, 'start' | 'end' | 'value' | 'isPadded'>;

const BARE_NUMBER =
  /(?<=^| |\p{L}-(?=0)|\p{L}{3}(?=0\d))(\d{1,4}(?:\.\d{1,2})?)(?:-\d{1,4})?(?:[a-c]|\.[A-Z]+)?(?=[ :]|$)/gu;
/** After an unpadded number: the end, a subtitle, an issue count, a year or a release group. */
const NUMBER_TERMINATOR = /^(?: *$| {2}|:| [-–—]| of \d| (?:19|20)\d\d\b| [A-Z]{2,4}(?: |$))/;
/** A special, a collected edition, or an issue whose designation is a date or letters. */
const UNNUMBERED_ISSUE =
  / (?:SP\d+|TPB$|#[A-Z]+(?:-?\d+)?|Vol\.[a-z]+|(?:19|20)\d\d-\d\d(?:-\d\d)?)(?: .*)?$/;

/** Finds an issue number that has no marker word. A padded one wins, because names rarely have one. */
function findBareNumber(text: string, markers: SeriesMarker[]): NumberToken | undefined {
  const tokens = [...text.matchAll(BARE_NUMBER)]
    .map((match) => ({
      start: match.index,
      end: match.index + match[0].length,
      value: Number(match[1]),
      isPadded: /^0\d/.test(match[0]),
    }))
    .filter(({ start, value }) => /\S/.test(text.slice(0, start)) && !isYear(value))
    .filter(({ start }) => !markers.some((marker) => marker.start <= start && start < marker.end))
    .filter(({ start }) => !/\d of $/.test(text.slice(0, start)));
  const isTerminated = ({ end }: NumberToken): boolean => NUMBER_TERMINATOR.test(text.slice(end));
  const candidates = tokens.filter(
    (token, index) =>
      !tokens[index + 1] ||
      !/^[ -]+$/.test(text.slice(token.end, tokens[index + 1]?.start)) ||
      !isTerminated(tokens[index + 1] ?? token),
  );
  return candidates.find((token) => token.isPadded) ?? candidates.find(isTerminated);
}

/** Returns the token at which the series name ends, and the token that orders the item. */
function selectNumberTokens(text: string): {
  first?: NumberToken;
  index?: NumberToken;
  year?: number;
} {
  const markers = findSeriesMarkers(text);
  const bareNumber = findBareNumber(text, markers);
  // `Kaiju No. 8 v01`, `Part 5 - Golden Wind v01` and `Monster #8 Ch. 1` have a marker in the name.
  const significant = markers.filter((marker, index) => {
    const next = markers[index + 1];
    if (marker.type === 'issue') return next?.type !== 'chapter' || next.start > marker.end + 1;
    if (marker.type !== 'part' && marker.type !== 'book') return true;
    if (
      bareNumber &&
      bareNumber.start > marker.start &&
      (bareNumber.isPadded || bareNumber.start === marker.end + 1)
    )
      return false;
    if (next && next.type !== 'part') return false;
    return marker.isPadded || marker.value >= 100 || !/^n/i.test(text.slice(marker.start));
  });
  const [marker] = significant;
  if (!marker) return { first: bareNumber, index: bareNumber };
  const isMarkerInSubtitle =
    bareNumber &&
    bareNumber.start < marker.start &&
    ['part', 'book'].includes(marker.type) &&
    (bareNumber.isPadded || / [-–—] \S/.test(text.slice(bareNumber.end, marker.start)));
  if (isMarkerInSubtitle) return { first: bareNumber, index: bareNumber };

  const isVolume = ({ type }: SeriesMarker): boolean => type === 'volume' || type === 'shortVolume';
  if (!isVolume(marker)) return { first: marker, index: marker };
  const gap =
    bareNumber && bareNumber.start > marker.start ? text.slice(marker.end, bareNumber.start) : '';
  const isIssueOfVolume =
    /^ +$/.test(gap) || (/^[ -]+$/.test(gap) && !/^ \p{L}/u.test(text.slice(bareNumber?.end)));
  const issue =
    significant.find(
      (other) => !isVolume(other) && other.type !== 'part' && other.type !== 'book',
    ) ?? (isIssueOfVolume ? bareNumber : undefined);
  return isYear(marker.value)
    ? { first: marker, index: issue, year: marker.value }
    : { first: marker, index: issue ?? marker };
}

/** Returns the first year in parentheses, as in `(2016)`, `(2016-2019)` or `(March 2016)`. */
export function findBracketedYear(text: string): number | undefined {
  const match = /[([](?:[\p{L}\d.,/-]+[ _])?((?:19|20)\d\d)(?:-[\d-]*)?[)\]]/u.exec(text);
  return match ? Number(match[1]) : undefined;
}

/** Parses a comic's name. A comic without a number is a series of one, named after itself. */
export function parseComicSeries(name: string): SeriesMatch {
  // Blanking release tags, instead of removing them, keeps the offsets valid in `name`.
  const text = name.replace(BRACKET_GROUP, (group) => ' '.repeat(group.length));
  const { first, index, year } = selectNumberTokens(text);
  const series = trimSeparators(
    trimSeparators(text.slice(0, first?.start)).replace(UNNUMBERED_ISSUE, ''),
  );
  if (first) {
    return {
      // A padded number before the name is a position in a reading order.
      series: series.replace(/^0\d{1,2}\.? (?:- )?(?=\p{L})/u, ''),
      seriesIndex: index?.value,
      seriesYear: year ?? findBracketedYear(name.slice(0, first.start)),
    };
  }
  const bracketedNumber =
    findSeriesMarkers(name).find(
      ({ start, type }) => /[([]/.test(name[start - 1] ?? '') && type !== 'shortChapter',
    )?.value ?? /\((\d{1,3}) of \d+\)/.exec(name)?.[1];
  return {
    series,
    seriesIndex: bracketedNumber === undefined ? undefined : Number(bracketedNumber),
  };
}

/** Spells out a release's short numbering: `v02 c010` becomes `Vol. 2 Ch. 10`, and `001` `#1`. */
export function formatComicTitle(name: string, { series, seriesIndex }: SeriesMatch): string {
  if (seriesIndex === undefined || !name.startsWith(series)) return name;
  const numbering = (name.slice(series.length) || ` #${seriesIndex}`)
    .replace(/^(?: -)? v0*(?=\d)/i, ' Vol. ')
    .replace(/^( Vol\. \d+)?(?: -)? ?ch?0*(?=\d)/i, '$1 Ch. ')
    .replace(/^( Vol\. \d+)?(?: -)? (?:#0*|0+|(?=\d{3}\b))(?=\d)/, '$1 #');
  return series + numbering;
}
