import type { EmbeddedFields } from '@endleaf/contracts/engine/embedded-fields';
import type { MetadataValues } from '@endleaf/contracts/metadata';
import { parseAuthors } from './author-names';
import { cleanDescription, cleanLabel, MAX_LABEL_LENGTH, truncateText } from './clean-text';
import { isIdentifier } from './file-name-cleanup';
import { mapSubjectsToGenres } from './genres';
import { normalizeIsbn } from './isbn';

const JUNK_TITLE_PATTERNS = [
  /^Microsoft (?:Office )?(?:Word|PowerPoint|Excel) - /i,
  /\.(?:docx?|pptx?|xlsx?|od[tp]|rtf|txt|pdf|dvi|e?ps|tex|indd|qx[dp]|pmd|p65|fm|cdr|psd|x?html?|xml|epub|mobi|cb[zr]|jpe?g|png|tiff?|wpd|pages)$/i,
  /^(?:[a-z]:[\\/]|\\\\|~?\/\S+\/|(?:file|https?):\/\/)/i,
  /^[([]?(?:(?:untitled|unknown|no|document|book)[ -](?:title|document|presentation|book)|untitled|title|none|null|n\/a|unbenannt|unbekannt|sans titre|sin t[ií]tulo|senza titolo|без названия|无标题|無題|(?:powerpoint )?presentation|slide|layout|cover|front ?matter|about:blank|no job name)[)\]]?[ -]?\d*$/i,
  // A typesetter's job name with its page range, and a file name without its extension
  /\d\.\.\d+$|^[^\s_]+(?:_[^\s_]*)+$/,
];

/** Returns the title without a distributor's prefix, or undefined for a junk value. */
export function cleanTitle(text: string | undefined): string | undefined {
  const title = truncateText(cleanLabel(text ?? ''), MAX_LABEL_LENGTH)
    .replace(/<\/?(?:i|b|em|su[bp])>/gi, '')
    .replace(
      /^(?:The )?Project Gutenberg e(?:Book|text)(?: #\d+:| of|,) (.+?)(?:, by .+|\.)?$/i,
      '$1',
    );
  // `1984`, `11/22/63`, `1Q84` and `S3` have the form of identifiers, but are titles.
  const isShortCode =
    title.length <= 9 && /^(?:[1-9]\d{0,3}(?:[/–-]\d{1,4}){0,2}|[A-Z]+\d{1,2})$/.test(title);
  const isJunk =
    (isIdentifier(title) && !isShortCode) ||
    JUNK_TITLE_PATTERNS.some((pattern) => pattern.test(title));
  return isJunk ? undefined : title;
}

/** Whether `title` is `fullTitle` cut off by a length limit. */
export function isTruncatedTitle(
  title: string,
  fullTitle: string | undefined,
): fullTitle is string {
  const prefix = title.replace(/(?:\.{3}|…)$/, '');
  if (prefix.length < 30 || !fullTitle?.startsWith(prefix)) return false;
  return (prefix === title ? /^ ?\p{Ll}/u : /./).test(fullTitle.slice(prefix.length));
}

function selectTitle(fields: EmbeddedFields): string | undefined {
  const title = cleanTitle(fields.title);
  const alternateTitle = cleanTitle(fields.alternateTitle);
  return title === undefined || isTruncatedTitle(title, alternateTitle) ? alternateTitle : title;
}

/** Converts the fields that a file, sidecar or server states to values. Junk values are absent. */
export function cleanEmbeddedFields(
  fields: EmbeddedFields,
  { allowsInversion = true }: { allowsInversion?: boolean } = {},
): Partial<MetadataValues> {
  const series = truncateText(cleanLabel(fields.series ?? ''), MAX_LABEL_LENGTH);
  const language = cleanLabel(fields.language ?? '').replace('_', '-');
  const description = cleanDescription(fields.description ?? '');
  return {
    title: selectTitle(fields),
    authors: parseAuthors(fields.authors ?? [], { allowsInversion }),
    ...(!/^(?:unknown|none|n\/a|-|)$/i.test(series) && {
      series,
      seriesIndex: fields.seriesIndex,
      seriesYear: fields.seriesYear,
    }),
    genres: mapSubjectsToGenres(fields.subjects ?? []),
    isbn: fields.identifiers
      ?.map((identifier) => normalizeIsbn(/^(?:urn:)?isbn:(.+)/i.exec(identifier)?.[1] ?? ''))
      .find(Boolean),
    language: /^(?!und\b)[a-z]{2,3}(?:-[a-z\d]{2,8}){0,3}$/i.test(language) ? language : undefined,
    description,
  };
}
