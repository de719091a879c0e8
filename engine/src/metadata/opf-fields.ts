import type { EmbeddedFields } from '@endleaf/contracts/engine/embedded-fields';
import { formatIdentifier, parseSeriesIndex } from './field-values';
import { findElements, findText, parseOptionalXml, type XmlElement } from './xml';

const GENRE_PROPERTIES = ['schema:genre', 'se:subject'];

/** Returns the values of an EPUB 3 `property` that refines `element`. */
function listRefinements(metas: XmlElement[], element: XmlElement, property: string): string[] {
  const { id } = element.attributes;
  return metas
    .filter(
      ({ attributes }) =>
        id !== undefined &&
        attributes.property === property &&
        attributes.refines?.replace(/^#/, '') === id,
    )
    .map((meta) => meta.text);
}

function findMetaValue(metas: XmlElement[], name: string): string | undefined {
  const meta = metas.find(({ attributes }) => (attributes.name ?? attributes.property) === name);
  return meta?.attributes.content || meta?.text || undefined;
}

function readTitle(metadata: XmlElement, metas: XmlElement[]): string | undefined {
  const titles = findElements(metadata, 'title').filter((title) => title.text);
  const findByType = (type: string | undefined): XmlElement | undefined =>
    titles.find((title) => listRefinements(metas, title, 'title-type')[0] === type);
  return (findByType('main') ?? findByType(undefined) ?? titles[0])?.text;
}

/** Editors count only for a book without authors. Translators and illustrators never count. */
function readAuthors(metadata: XmlElement, metas: XmlElement[]): string[] {
  const creators = findElements(metadata, 'creator')
    .filter((creator) => creator.text)
    .map((creator, index) => ({
      name: creator.text,
      roles: [creator.attributes.role ?? '', ...listRefinements(metas, creator, 'role')].join(' '),
      order: Number(listRefinements(metas, creator, 'display-seq')[0]) || 1000 + index,
    }))
    .sort((left, right) => left.order - right.order);
  const listNames = (rolePattern: RegExp): string[] =>
    creators.filter(({ roles }) => rolePattern.test(roles)).map(({ name }) => name);
  const authors = listNames(/^\s*$|\b(?:aut|author|cre)\b/i);
  return authors.length > 0 ? authors : listNames(/\b(?:edt|editor|com)\b/i);
}

/** A collection without a type is a series only when it states the book's position. */
function readSeries(metas: XmlElement[]): Pick<EmbeddedFields, 'series' | 'seriesIndex'> {
  for (const meta of metas) {
    const { property, refines } = meta.attributes;
    if (property !== 'belongs-to-collection' || refines || !meta.text) continue;
    const [type] = listRefinements(metas, meta, 'collection-type');
    const seriesIndex = parseSeriesIndex(listRefinements(metas, meta, 'group-position')[0]);
    if (type ? type === 'series' : seriesIndex !== undefined) {
      return { series: meta.text, seriesIndex };
    }
  }
  const series = findMetaValue(metas, 'calibre:series');
  return series
    ? { series, seriesIndex: parseSeriesIndex(findMetaValue(metas, 'calibre:series_index')) }
    : {};
}

/** Reads a parsed EPUB 2 or EPUB 3 package document. */
export function readOpfFields(document: XmlElement): EmbeddedFields {
  const [metadata] = findElements(document, 'metadata');
  if (!metadata) return {};
  const metas = findElements(metadata, 'meta');
  const genres = metas.filter(({ attributes }) =>
    GENRE_PROPERTIES.includes(attributes.property ?? ''),
  );
  const [spine] = findElements(document, 'spine');
  return {
    title: readTitle(metadata, metas),
    authors: readAuthors(metadata, metas),
    ...readSeries(metas),
    subjects: [...genres, ...findElements(metadata, 'subject')].map((subject) => subject.text),
    identifiers: findElements(metadata, 'identifier').map(({ text, attributes }) =>
      formatIdentifier(text, attributes.scheme),
    ),
    language: findText(metadata, 'language'),
    description: findText(metadata, 'description'),
    isRightToLeft: spine?.attributes['page-progression-direction'] === 'rtl' || undefined,
  };
}

export function parseOpfFields(bytes: Uint8Array): EmbeddedFields {
  return readOpfFields(parseOptionalXml(bytes));
}
