import type { FileFacts } from '@endleaf/contracts/engine/analysis-jobs';
import type { EmbeddedFields } from '@endleaf/contracts/engine/embedded-fields';
import type { ItemKind, MetadataValues } from '@endleaf/contracts/metadata';
import { MAX_LABEL_LENGTH, truncateText } from './clean-text';
import { findCopyrightIsbn, isArticlePage, parseTextHeader } from './content-fields';
import { cleanEmbeddedFields, isTruncatedTitle } from './embedded-values';
import { createSeriesKey } from './facet-keys';
import { convertFullWidthForms } from './file-name-cleanup';
import { type FileNameEvidence, parseFileName } from './file-name-fields';
import type { MetadataPatch } from './metadata-patch';
import { findPageHeading } from './page-heading';
import { parseBookSeries } from './series/book-series';
import { parseComicSeries } from './series/comic-series';

const MAX_SCANNED_DOCUMENT_PAGE_COUNT = 20;

type Values = Partial<MetadataValues>;

export interface FileEvidence extends Pick<
  FileNameEvidence,
  'fileName' | 'directoryNames' | 'format'
> {
  facts: Omit<FileFacts, 'coverBase64'>;
  /** Fields from a source server or a sidecar file. */
  sourceFields?: EmbeddedFields;
  isOrganizingEnabled: boolean;
}

function classifyKind(
  { contentInfo, firstPages }: FileEvidence['facts'],
  hasIsbn: boolean,
): ItemKind {
  const { parser, hasTextLayer, pageCount } = contentInfo;
  if (parser === 'cbz' || parser === 'cbr') return 'comic';
  if (parser === 'epub') return 'book';
  if (parser === 'txt' || isArticlePage(firstPages[0] ?? [])) return 'document';
  if (hasTextLayer === false && (pageCount ?? 0) > MAX_SCANNED_DOCUMENT_PAGE_COUNT) return 'comic';
  return hasIsbn ? 'book' : 'document';
}

function readContentValues({ contentInfo, firstPages }: FileEvidence['facts']): Values {
  if (firstPages.length === 0) return {};
  const [firstPage = []] = firstPages;
  const header = cleanEmbeddedFields(parseTextHeader(firstPage));
  if (contentInfo.parser !== 'pdf') return header;
  const isbn = findCopyrightIsbn(firstPages);
  // In most PDFs, `Title:` labels a form field. It is a header only together with an author.
  if (header.title && header.authors?.length) return { ...header, isbn };
  const { title, authors } = findPageHeading(firstPages);
  // Only in an article are capitalised words below the title reliably names.
  return { title, authors: isArticlePage(firstPage) ? authors : undefined, isbn };
}

function isSameSeries(left: Values, right: Values): boolean {
  return (
    createSeriesKey({ series: left.series ?? null }) ===
    createSeriesKey({ series: right.series ?? null })
  );
}

/** A comic's `Title` names the story, and is often absent or only a number, such as `Chapter 5`. */
function completeComicTitle(embedded: Values, named: Values, statedTitle = ''): Values {
  const { title = truncateText(statedTitle, MAX_LABEL_LENGTH), series } = embedded;
  const numbering = parseComicSeries(title);
  const hasStoryTitle = numbering.series !== '' && !/^\d{1,3}$/.test(title) && title !== series;
  if (embedded.title && hasStoryTitle) return embedded;
  if (!series) return { ...embedded, title: undefined };
  const seriesIndex =
    embedded.seriesIndex ?? (numbering.series ? undefined : numbering.seriesIndex);
  const isNameComplete =
    isSameSeries(embedded, named) && (seriesIndex ?? named.seriesIndex) === named.seriesIndex;
  const composedTitle = seriesIndex == null ? series : `${series} #${seriesIndex}`;
  return { ...embedded, seriesIndex, title: isNameComplete ? undefined : composedTitle };
}

function detectTitleSeries(title: string | undefined, kind: ItemKind): Values {
  const match =
    title &&
    parseBookSeries(convertFullWidthForms(title), { allowsShortVolume: kind !== 'document' });
  return match && match.series ? { series: match.series, seriesIndex: match.seriesIndex } : {};
}

/** Removes the number and year of each series that a source of higher precedence contradicts. */
function discardContradictedSeries(patches: MetadataPatch[]): MetadataPatch[] {
  const effectiveValues = patches.filter(({ values }) => values.series).at(-1)?.values;
  return patches.map((patch) => {
    const { series, seriesIndex, seriesYear, ...values } = patch.values;
    return effectiveValues && series && !isSameSeries(effectiveValues, patch.values)
      ? { ...patch, values }
      : patch;
  });
}

/** Converts what is known about a file into patches for every field except the cover and tags. */
export function createFilePatches({
  facts,
  sourceFields,
  isOrganizingEnabled,
  ...file
}: FileEvidence): MetadataPatch[] {
  const isArchive = ['cbz', 'cbr'].includes(facts.contentInfo.parser);
  const source = sourceFields ? cleanEmbeddedFields(sourceFields) : {};
  const stated = cleanEmbeddedFields(facts.embedded, { allowsInversion: !isArchive });
  const { title: contentTitle, ...content } = readContentValues(facts);
  const { values: named, isPlaceholder } = parseFileName({
    ...file,
    knownAuthors: [source, stated, content].flatMap(({ authors = [] }) => authors),
    isScannedComic: classifyKind(facts, false) === 'comic',
    isArticle: isArticlePage(facts.firstPages[0] ?? []),
  });
  const kind = classifyKind(
    facts,
    [source, stated, content, named].some(({ isbn }) => isbn),
  );

  const embedded = isArchive ? completeComicTitle(stated, named, facts.embedded.title) : stated;
  const embeddedTitle =
    embedded.title && isTruncatedTitle(embedded.title, contentTitle)
      ? contentTitle
      : embedded.title;
  const { title: nameTitle, ...nameValues } = named;
  const pageTitle = isPlaceholder ? contentTitle : undefined;
  // A numbered story title, such as `Year One, Chapter 2`, does not name a comic's series.
  const titleSeries =
    isArchive && named.seriesIndex !== undefined
      ? {}
      : detectTitleSeries(source.title ?? embeddedTitle ?? pageTitle, kind);
  const isOneShot =
    isArchive && named.seriesIndex === undefined && (source.title ?? embeddedTitle) !== undefined;
  const isDeferred = !isOrganizingEnabled;
  return discardContradictedSeries([
    { provenance: isPlaceholder ? 'placeholder' : 'fileName', values: { title: nameTitle } },
    { provenance: 'fileName', values: isOneShot ? {} : nameValues, isDeferred },
    { provenance: 'content', values: { kind } },
    { provenance: 'content', values: { ...titleSeries, ...content, title: pageTitle }, isDeferred },
    { provenance: 'embedded', values: { ...embedded, title: embeddedTitle } },
    { provenance: 'source', values: source },
  ]);
}
