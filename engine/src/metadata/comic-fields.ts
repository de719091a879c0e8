import type { EmbeddedFields } from '@endleaf/contracts/engine/embedded-fields';
import { formatIdentifier, parseSeriesIndex } from './field-values';
import { findElements, findText, parseOptionalXml } from './xml';

const MIN_RUN_YEAR = 1800;

/** `volume` is the first year of the run in American comics, and the book's number in manga. */
function readNumbering(
  issue: string | undefined,
  volume: string | undefined,
): Pick<EmbeddedFields, 'seriesIndex' | 'seriesYear'> {
  const issueNumber = parseSeriesIndex(issue);
  const volumeNumber = parseSeriesIndex(volume) ?? 0;
  return volumeNumber >= MIN_RUN_YEAR
    ? { seriesIndex: issueNumber, seriesYear: Math.trunc(volumeNumber) }
    : { seriesIndex: issueNumber ?? (volumeNumber > 0 ? volumeNumber : undefined) };
}

function wrapInList(text: string | undefined): string[] {
  return text ? [text] : [];
}

/** Reads ComicInfo.xml. Returns no fields for a malformed file. */
export function parseComicInfo(bytes: Uint8Array): EmbeddedFields {
  const [root] = findElements(parseOptionalXml(bytes), 'comicinfo');
  if (!root) return {};
  const manga = findText(root, 'manga')?.toLowerCase();
  return {
    title: findText(root, 'title'),
    authors: wrapInList(findText(root, 'writer') ?? findText(root, 'penciller')),
    series: findText(root, 'series'),
    ...readNumbering(findText(root, 'number'), findText(root, 'volume')),
    subjects: wrapInList(findText(root, 'genre')),
    identifiers: wrapInList(findText(root, 'gtin')).map((gtin) => formatIdentifier(gtin)),
    language: findText(root, 'languageiso'),
    description: findText(root, 'summary'),
    isRightToLeft: manga === 'no' ? false : manga === 'yesandrighttoleft' || undefined,
  };
}

function getProperty(container: unknown, key: string): unknown {
  return (container as Record<string, unknown> | null | undefined)?.[key];
}

function getText(container: unknown, key: string): string | undefined {
  const value = getProperty(container, key);
  return typeof value === 'string' || typeof value === 'number' ? String(value) : undefined;
}

/** Reads ComicBookInfo JSON from an archive comment. Returns no fields for any other comment. */
export function parseComicBookInfo(commentText: string): EmbeddedFields {
  let info: unknown;
  try {
    info = getProperty(JSON.parse(commentText), 'ComicBookInfo/1.0');
  } catch {
    return {};
  }
  if (!info) return {};
  const credits = getProperty(info, 'credits');
  return {
    title: getText(info, 'title'),
    authors: (Array.isArray(credits) ? credits : [])
      .filter((credit) => /writer|author|script|plot/i.test(getText(credit, 'role') ?? ''))
      .flatMap((credit) => wrapInList(getText(credit, 'person'))),
    series: getText(info, 'series'),
    ...readNumbering(getText(info, 'issue'), getText(info, 'volume')),
    subjects: wrapInList(getText(info, 'genre')),
    language: getText(info, 'language'),
    description: getText(info, 'comments'),
  };
}
