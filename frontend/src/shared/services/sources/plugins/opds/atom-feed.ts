import { cleanDescription, cleanLabel } from '../../../../domain/metadata/clean-text';
import { SourceError } from '../../../../domain/sources/source';
import { classifyUnexpectedBody } from '../../http/request-failures';
import {
  decodeEntities,
  getRawText,
  getText,
  listChildren,
  parseXmlDocument,
  type XmlNode,
} from '../parse-document';
import type { OpdsEntry, OpdsFeed, OpdsLink } from './opds-feed';

/** These can contain XHTML, so the parser leaves their content as text. */
const TEXT_CONSTRUCTS = ['*.title', '*.summary', '*.content'];
/** Calibre and Calibre-Web state these fields only as lines of the description. */
const CALIBRE_FIELD_PATTERN = /^(RATING|TAGS|SERIES): (.*)\n*/gm;
/** Kavita puts the reading progress before a title. */
const PROGRESS_ICON_PATTERN = /^[⭘◔◑◕⬤] /;
/** Kavita's content is the file's media type. Its summary has the description. */
const MEDIA_TYPE_PATTERN = /^(?:application|image|text)\/[\w.+-]+$/;
/** Kavita and Komga put the file's type and size before a description. */
const FILE_DETAILS_PATTERN = /^(?:File Type: )?[\w.+-]+ - [\d.,]+ [KMGT]?i?B\b\s*(?:Summary: ?)?/;

function readMarkup(parent: XmlNode, name: string): { markup: string; type: string } {
  const type = getText(listChildren(parent, name)[0], '@_type');
  const markup = getRawText(parent, name)
    .split(/<!\[CDATA\[(.*?)\]\]>/s)
    .map((text, index) => (index % 2 === 1 || type === 'xhtml' ? text : decodeEntities(text)))
    .join('');
  return { markup, type };
}

function readTitle(entry: XmlNode): string {
  const { markup, type } = readMarkup(entry, 'title');
  const title = cleanLabel(type.endsWith('html') ? cleanDescription(markup) : markup);
  return title.replace(PROGRESS_ICON_PATTERN, '');
}

function readDescription(entry: XmlNode): string {
  const content = readMarkup(entry, 'content').markup.trim().replace(MEDIA_TYPE_PATTERN, '');
  const description = cleanDescription(content || readMarkup(entry, 'summary').markup);
  return description.replace(FILE_DETAILS_PATTERN, '');
}

function readLinks(parent: XmlNode | undefined): OpdsLink[] {
  return listChildren(parent, 'link').map((link) => ({
    href: getText(link, '@_href'),
    relations: getText(link, '@_rel').split(/\s+/),
    mediaType: getText(link, '@_type'),
    title: getText(link, '@_title') || undefined,
    sizeBytes: Number(getText(link, '@_length')) || undefined,
  }));
}

function readEntry(entry: XmlNode): OpdsEntry {
  const description = readDescription(entry);
  const calibreFields = new Map(
    [...description.matchAll(CALIBRE_FIELD_PATTERN)].map(([, name, value]) => [name, value]),
  );
  const calibreSeries = /^(.+) \[([\d.]+)\]$/.exec(calibreFields.get('SERIES') ?? '');
  const [schemaSeries] = listChildren(entry, 'Series');
  const seriesIndex = parseFloat(calibreSeries?.[2] ?? getText(schemaSeries, '@_position'));
  const tags = calibreFields.get('TAGS')?.split(', ');
  const categories = listChildren(entry, 'category').map(
    (category) => getText(category, '@_label') || getText(category, '@_term'),
  );
  return {
    id: getText(entry, 'id'),
    links: readLinks(entry),
    tags,
    fields: {
      title: readTitle(entry),
      authors: listChildren(entry, 'author').map((author) => getText(author, 'name')),
      series: calibreSeries?.[1] ?? getText(schemaSeries, '@_name'),
      seriesIndex: Number.isFinite(seriesIndex) ? seriesIndex : undefined,
      subjects: tags ?? categories,
      identifiers: listChildren(entry, 'identifier').map((node) => getText({ node }, 'node')),
      language: getText(entry, 'language'),
      description: description.replace(CALIBRE_FIELD_PATTERN, ''),
    },
  };
}

/** Parses an OPDS 1.2 feed, or the document of a single entry. */
export function parseAtomFeed(text: string): OpdsFeed {
  const root = parseXmlDocument(text, { stopNodes: TEXT_CONSTRUCTS });
  const [feed] = listChildren(root, 'feed');
  const entries = listChildren(feed ?? root, 'entry').map(readEntry);
  if (feed === undefined && entries.length === 0)
    throw new SourceError(classifyUnexpectedBody(text));
  return { baseHref: getText(feed, '@_base'), links: readLinks(feed), entries };
}
