import type { EmbeddedFields } from '@endleaf/contracts/engine/embedded-fields';
import { formatIdentifier, parseSeriesIndex } from './field-values';
import { findElements, findText, parseOptionalXml, type XmlElement } from './xml';

/** An XMP property is an RDF container, a simple element, or an attribute of `rdf:Description`. */
function listPropertyValues(descriptions: XmlElement[], name: string): string[] {
  return descriptions
    .flatMap(({ attributes, children }) => [
      attributes[name] ?? '',
      ...children
        .filter((child) => child.name === name)
        .flatMap((property) =>
          property.children.length > 0 ? findElements(property, 'li') : [property],
        )
        .map((entry) => findText(entry, 'value') ?? entry.text),
    ])
    .filter(Boolean);
}

function listInfoValues(info: unknown, name: string): string[] {
  const { Custom: custom, ...standard } = (info ?? {}) as Record<string, unknown>;
  const customEntries: [unknown, unknown][] =
    custom instanceof Map ? [...custom] : Object.entries(custom ?? {});
  return [...Object.entries(standard), ...customEntries].flatMap(([key, value]) =>
    String(key).toLowerCase() === name && typeof value === 'string' && value.trim()
      ? [value.trim()]
      : [],
  );
}

/** Merges pdf.js's Info dictionary with the raw XMP packet. */
export function readPdfFields({
  info,
  xmp,
}: {
  info: unknown;
  xmp: string | null;
}): EmbeddedFields {
  const document = parseOptionalXml(xmp ?? '');
  const descriptions = findElements(document, 'rdf').flatMap((rdf) => rdf.children);
  const listValues = (name: string): string[] => [
    ...listPropertyValues(descriptions, name),
    ...listInfoValues(info, name),
  ];
  // Editors that know only the Info dictionary leave a stale XMP title behind.
  const [title, ...alternateTitles] = [...listInfoValues(info, 'title'), ...listValues('title')];
  const creators = listPropertyValues(descriptions, 'creator');
  const infoAuthors = listInfoValues(info, 'author');
  const [series] = findElements(document, 'series');
  return {
    title,
    alternateTitle: alternateTitles.find((alternate) => alternate !== title),
    authors: creators.length > 1 || infoAuthors.length === 0 ? creators : infoAuthors,
    series: series && findText(series, 'value'),
    seriesIndex: series && parseSeriesIndex(findText(series, 'series_index')),
    subjects: [...listPropertyValues(descriptions, 'subject'), ...listValues('keywords')],
    identifiers: [
      ...listValues('isbn').map((value) => formatIdentifier(value, 'isbn')),
      ...listValues('doi').map((value) => formatIdentifier(value, 'doi')),
      ...listValues('identifier').map((value) => formatIdentifier(value)),
    ],
    language: listValues('language')[0],
    description: listValues('description')[0] ?? listInfoValues(info, 'subject')[0],
  };
}
