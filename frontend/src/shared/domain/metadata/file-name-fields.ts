import type { ItemFormat } from '@endleaf/contracts/item';
import type { MetadataValues } from '@endleaf/contracts/metadata';
import { hasNameForm, isEvidentName, parseAuthors } from './author-names';
import { createAuthorGroupKey, createTextKey } from './facet-keys';
import {
  cleanBookName,
  cleanComicName,
  getFileStem,
  isIdentifier,
  restoreSpaces,
} from './file-name-cleanup';
import { matchNameTemplate } from './file-name-templates';
import { normalizeIsbn } from './isbn';
import { parseBookSeries, parseLeadingNumber } from './series/book-series';
import { findBracketedYear, formatComicTitle, parseComicSeries } from './series/comic-series';
import { PART_SEPARATOR, type SeriesMatch } from './series/series-match';

export interface FileNameFields {
  values: Partial<MetadataValues> & { title: string };
  /** Whether `values.title` should yield to a title from any other source. */
  isPlaceholder: boolean;
}

/** One reading of a name that may hold an author and a title. */
export interface AuthorSplit {
  authors: string[];
  title: string;
}

/** Directories that sort files by type, state, subject or device, and so name no series. */
const GENERIC_DIRECTORY =
  /^(?:(?:my|all|new|old|calibre|google|icloud) )?(?:e?-?books?|comics?|mangas?|manhwa|bd|graphic novels|novels|(?:non-?|science )?fiction|fantasy|series|magazines|papers|documents?|docs|downloads?|desktop|library|files|scans?|pdfs?|epubs?|cb[zr]s?|inbox|imports?|misc|other|stuff|unsorted|to read|read|reading|unread|te?mp|media|storage|sdcard|drive|dropbox|onedrive|shared|backups?|folder|\p{Lu})$/iu;

/** Returns the readings of `A - B`, `B by A` and `B (A)` in which one part names the authors. */
export function listAuthorSplits(name: string): AuthorSplit[] {
  const parts = name.split(PART_SEPARATOR);
  const [, title, byline, enclosed] = /^(.+?)(?:,| -)? (?:by (.+)|\(([^()]+)\))$/i.exec(name) ?? [];
  const readings = [
    [parts[0], parts.slice(1).join(' - ')],
    [parts.at(-1), parts.slice(0, -1).join(' - ')],
    [parts.at(-1)?.startsWith('by ') ? undefined : (byline ?? enclosed), title],
  ];
  return readings.flatMap(([authorText, remainder]) => {
    const authors =
      authorText && remainder && !/\d/.test(authorText) ? parseAuthors([authorText]) : [];
    return authors.length > 0 && remainder ? [{ authors, title: remainder }] : [];
  });
}

/** Settles the author part from the file itself. The organiser settles the rest from the library. */
function findAuthorSplit(name: string, knownAuthors: readonly string[]): AuthorSplit | undefined {
  const splits = listAuthorSplits(name);
  const knownKeys = splits.length > 0 ? knownAuthors.map(createAuthorGroupKey) : [];
  const parts = name.split(PART_SEPARATOR);
  const evidentNames = parseAuthors(parts.filter((part) => isEvidentName(part)));
  const hasSeriesAndTitle = (text: string): boolean => {
    const match = parseBookSeries(text, { allowsShortVolume: true });
    return Boolean(match?.series && match.ownTitle && !PART_SEPARATOR.test(match.series));
  };
  const criteria: ((split: AuthorSplit) => boolean)[] = [
    ({ authors }) => authors.some((author) => knownKeys.includes(createAuthorGroupKey(author))),
    ({ authors }) => authors.every((author) => evidentNames.includes(author)),
    ({ authors, title }) => authors.every(hasNameForm) && hasSeriesAndTitle(title),
    // `Family, Given - Series 13 - Title`, whose unpadded number still needs a sibling
    ({ authors, title }) =>
      /^\S+, \S+ - \D+ \d{1,3} - /.test(name) && name.endsWith(title) && authors.every(hasNameForm),
  ];
  return criteria
    .map((criterion) => splits.filter(criterion))
    .find((matches) => matches.length === 1)?.[0];
}

/** Returns the series that the innermost directory names, skipping directories such as `Volume 2`. */
function findDirectorySeries(directoryNames: readonly string[]): SeriesMatch | null {
  for (const directoryName of [...directoryNames].reverse()) {
    const name = restoreSpaces(getFileStem(directoryName));
    const series =
      parseBookSeries(cleanComicName(name), { allowsShortVolume: true })?.series ??
      cleanComicName(name);
    if (series === '') continue;
    return GENERIC_DIRECTORY.test(series) || isIdentifier(series)
      ? null
      : { series, seriesYear: findBracketedYear(name) };
  }
  return null;
}

/** Completes a name that has a number but no series, such as `Vol. 3` or `03 - Title`. */
function completeFromDirectory(
  name: string,
  match: SeriesMatch,
  directoryNames: readonly string[],
): FileNameFields | null {
  const directory = findDirectorySeries(directoryNames);
  if (!directory) return null;
  const title =
    match.ownTitle || formatComicTitle(`${directory.series} ${name}`, { ...match, ...directory });
  return { values: { ...directory, seriesIndex: match.seriesIndex, title }, isPlaceholder: false };
}

function parseComicName(stem: string, directoryNames: readonly string[]): FileNameFields {
  const name = restoreSpaces(stem);
  const title = cleanComicName(name) || name;
  const match = parseComicSeries(name);
  const leadingNumber = match.seriesIndex === undefined ? parseLeadingNumber(title) : null;
  const unnamed =
    leadingNumber ?? (match.series === '' && match.seriesIndex !== undefined ? match : null);
  const completed = unnamed && completeFromDirectory(title, unnamed, directoryNames);
  if (completed) return completed;
  // A short number can be a comic's name, as in `300`, and `Saga0012` is a name with an issue.
  const isName =
    /^[1-9]\d{0,3}(?: [#v]?\d{1,3})?$/.test(title) ||
    (match.seriesIndex !== undefined &&
      /^\p{L}[\p{L} ]{2,}$/u.test(match.series) &&
      !isIdentifier(match.series));
  if (match.series === '' || (isIdentifier(stem) && !isName))
    return { values: { title }, isPlaceholder: true };

  const directory = findDirectorySeries(directoryNames);
  const isSeriesDirectory =
    directory && createTextKey(directory.series) === createTextKey(match.series);
  const values = leadingNumber?.ownTitle
    ? { series: leadingNumber.ownTitle, seriesIndex: leadingNumber.seriesIndex }
    : {
        ...match,
        seriesYear: match.seriesYear ?? (isSeriesDirectory ? directory.seriesYear : undefined),
      };
  return { values: { ...values, title: formatComicTitle(title, match) }, isPlaceholder: false };
}

function parseBookName(
  stem: string,
  { directoryNames, format, knownAuthors = [], isArticle = false }: FileNameEvidence,
): FileNameFields {
  const isbn = normalizeIsbn(/(?<![\d.])97[89](?:-?\d){10}(?!\d)/.exec(stem)?.[0] ?? '');
  const allowsShortVolume = format === 'epub';
  const template = matchNameTemplate(stem, { isArticle });
  const cleanName =
    cleanBookName(template?.title ?? stem, { keepsVolume: allowsShortVolume }) || stem;
  if (!template && (isIdentifier(stem) || isIdentifier(cleanName))) {
    return {
      values: { title: isIdentifier(stem) ? stem.replaceAll('_', ' ').trim() : cleanName, isbn },
      isPlaceholder: true,
    };
  }
  // Calibre stores a book as `Author/Title (id)/Title - Author.epub`.
  const directoryAuthors = /\(\d+\)$/.test(directoryNames.at(-1) ?? '')
    ? directoryNames.slice(-2, -1)
    : [];
  const split = template?.authors.length
    ? { authors: template.authors, title: cleanName }
    : findAuthorSplit(cleanName, [...knownAuthors, ...directoryAuthors]);
  const name = (split?.title ?? cleanName).replace(/^(.+), (The|An?)$/, '$2 $1');
  const values = { title: name, authors: split?.authors, isbn };
  const match = parseBookSeries(name, { allowsShortVolume }) ?? parseLeadingNumber(name);
  if (match?.series) {
    const { series, seriesIndex, ownTitle } = match;
    const title = ownTitle && /\p{L}{2}/u.test(ownTitle) ? ownTitle : name;
    return { values: { ...values, series, seriesIndex, title }, isPlaceholder: false };
  }
  const completed = match && completeFromDirectory(name, match, directoryNames);
  return { values: { ...values, ...completed?.values }, isPlaceholder: false };
}

export interface FileNameEvidence {
  fileName: string;
  /** Directories between the imported root and the file, outermost first, root included. */
  directoryNames: readonly string[];
  format: ItemFormat;
  /** Authors that the file itself states. */
  knownAuthors?: readonly string[];
  /** True for a PDF that is classified as a comic. */
  isScannedComic?: boolean;
  /** True for a file whose first page has a DOI or an abstract. */
  isArticle?: boolean;
}

/** Derives a title, authors and a series from a file's name and its directories. */
export function parseFileName(evidence: FileNameEvidence): FileNameFields {
  const { fileName, directoryNames, format, isScannedComic } = evidence;
  const stem = getFileStem(fileName);
  // Most scanned PDFs are not comics, so only comic numbering selects the comic rules for one.
  const hasComicName =
    format === 'cbz' ||
    format === 'cbr' ||
    (isScannedComic && /[ _][vct]\d{2,3}(?![\d.])/i.test(stem));
  const fields = hasComicName
    ? parseComicName(stem, directoryNames)
    : parseBookName(stem, evidence);
  return fields.values.title ? fields : { values: { title: fileName }, isPlaceholder: true };
}
