import { findSeriesMarkers, type SeriesMarker } from './series-markers';
import { isYear, PART_SEPARATOR, type SeriesMatch, trimSeparators } from './series-match';

const MONTH =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';
/** A number after such a word continues the phrase, as in `The #1 Rule` or `Minutes of March 03`. */
const INCOMPLETE_NAME = new RegExp(
  String.raw`(?:^|[ (])(?:the|an?|of|to|in|at|on|for|and|or|by|under|your|my|our|filing|top|version|rev|revision|edition|draft|page|${MONTH})$|\p{L}['’]s$`,
  'iu',
);
/** Names under which unrelated files get numbers. */
const GENERIC_NAME =
  /^(?:e?book|item|doc|document|file|scan|image|page|untitled|copy|download|attachment|test|sample|chapter|part|volume)$|\b(?:invoice|order|receipt|ticket|form|policy|account|ebook|etext)$/i;
const BARE_NUMBER =
  /^(.*?[^\d\s.,:/-])(?:,? | - |-(?=0))(\d{1,4}(?:\.\d)?)(?:$|(?::|\.| [-–—]) (.+)$|(?<= 0\d+) (\p{L}.+)$)/u;
const SUBTITLE_START = /^(?:$|[:,.)\]]| [-–—([])/;
const DATE_CONTINUATION = new RegExp(String.raw`^(?:${MONTH}|[ap]m)\b`, 'i');

function isSeriesName(name: string): boolean {
  return /\p{L}/u.test(name) && !INCOMPLETE_NAME.test(name) && !GENERIC_NAME.test(name);
}

/** `v3` is a version, except in ebooks, where publishers write `v03`. `Part 2` and `No. 5` need a sibling. */
function isDecisiveMarker(marker: SeriesMarker, text: string, allowsShortVolume: boolean): boolean {
  if (marker.type === 'shortChapter' || isYear(marker.value)) return false;
  if (marker.type === 'part') return marker.isPadded;
  if (marker.type === 'shortVolume') {
    return allowsShortVolume && /^(?:v\d\d|[VTt]0\d)$/.test(text.slice(marker.start, marker.end));
  }
  return (
    marker.type === 'volume' ||
    marker.isPadded ||
    SUBTITLE_START.test(text.slice(marker.end)) ||
    (marker.type === 'issue' && marker.value !== 1 && marker.start > 0) ||
    (marker.type === 'book' && /^ (?:of|in) /.test(text.slice(marker.end)))
  );
}

function splitAtMarker(text: string, { type, start, end, value }: SeriesMarker): SeriesMatch {
  const before = text.slice(0, start);
  const after = text.slice(end).replace(/^ of \d+\b/, '');
  // `Title: Book Three of the Series`
  const trailingSeries = /^ (?:of|in) ([^()[\]]+)/.exec(after)?.[1];
  if (trailingSeries) {
    const series = trimSeparators(trailingSeries).replace(/^the /, 'The ');
    return { series, seriesIndex: value, ownTitle: trimSeparators(before) };
  }
  // `Title (Series, #3)`, `[Series #3] Title` and `Title: Series, Book 3`
  const enclosed = /^(.*)[([]([^()[\]]*\p{L}[^()[\]]*)$/u.exec(before);
  const [, title, series] =
    enclosed ?? (type === 'book' && !after ? /^(.+): (\S.+)$/.exec(before) : null) ?? [];
  if (series) {
    return {
      series: trimSeparators(series),
      seriesIndex: value,
      ownTitle: trimSeparators(title || after),
    };
  }
  const subtitle = /^(?::| [-–—]) (.+)/.exec(after)?.[1];
  return { series: trimSeparators(before), seriesIndex: value, ownTitle: subtitle };
}

function matchBareNumber(text: string): (SeriesMatch & { numeral: string }) | null {
  const unwrapped = text
    .replace(/^[([]([^()[\]]+ \d+)[)\]] (?:- )?/, '$1 - ')
    .replace(/^(.+) [([]([^()[\]]+ \d{1,3})[)\]]$/, '$2 - $1');
  const [, name = '', numeral = '', subtitle, continuation] = BARE_NUMBER.exec(unwrapped) ?? [];
  const series = trimSeparators(name);
  if (!isSeriesName(series) || DATE_CONTINUATION.test(continuation ?? subtitle ?? '')) return null;
  return { series, seriesIndex: Number(numeral), ownTitle: subtitle ?? continuation, numeral };
}

/** Detects a series that the title or file name of a book or document states beyond doubt. */
export function parseBookSeries(
  text: string,
  { allowsShortVolume }: { allowsShortVolume: boolean },
): SeriesMatch | null {
  for (const marker of findSeriesMarkers(text)) {
    if (!isDecisiveMarker(marker, text, allowsShortVolume)) continue;
    const match = splitAtMarker(text, marker);
    if (match.series === '' || isSeriesName(match.series)) return match;
  }
  const match = matchBareNumber(text);
  if (match && text.includes(`[${match.series} ${match.numeral}]`)) return match;
  // Zero and `007` are far more often part of a name than a volume.
  return match?.seriesIndex && /^0(?!07)\d{1,2}(?!\d)/.test(match.numeral) ? match : null;
}

/** Detects a number that names a volume only if a sibling confirms it, as in `Fahrenheit 451`. */
export function parseTentativeSeries(text: string): SeriesMatch | null {
  const marker = findSeriesMarkers(text).find(
    ({ type, start }) => start > 0 && !type.startsWith('short'),
  );
  const match = marker ? splitAtMarker(text, marker) : matchBareNumber(text);
  // A decimal without a marker is a version: `Python 3.9`.
  return match && isSeriesName(match.series) && (marker || Number.isInteger(match.seriesIndex))
    ? match
    : null;
}

/** Splits `03 - Title` and `03`, whose series only a directory can name. */
export function parseLeadingNumber(text: string): SeriesMatch | null {
  const [head = '', ...rest] = text
    .replace(/^(\d{1,3})\. |^(0\d{1,2}) (?=\p{L})/u, '$1$2 - ')
    .split(PART_SEPARATOR);
  return /^(?:0\d{3}|\d{1,3})(?:\.\d)?$/.test(head)
    ? { series: '', seriesIndex: Number(head), ownTitle: rest.join(' - ') }
    : null;
}
