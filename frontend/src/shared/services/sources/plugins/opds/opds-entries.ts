import { getFormatByMimeType } from '../../../../domain/import/file-format';
import { parseAuthors } from '../../../../domain/metadata/author-names';
import {
  createDirectoryEntry,
  type SourceEntry,
  type SourceFile,
} from '../../../../domain/sources/source-entry';
import { createCatalogFile } from '../catalog-file';
import { hasRelation, type OpdsEntry, type OpdsLink } from './opds-feed';

const ACQUISITION_PATTERN =
  /^(?:https?:\/\/opds-spec\.org\/acquisition|(?:acquisition|download|buy|borrow|subscribe|preview)$)/;
/** Unlike buying, borrowing and sampling, these relations lead straight to the whole file. */
const DOWNLOAD_PATTERN =
  /^(?:https?:\/\/opds-spec\.org\/acquisition(?:\/open-access)?|acquisition|download)$/;
const COVER_PATTERN = /opds-spec\.org\/(?:image|cover)$/;
const THUMBNAIL_PATTERN = /opds-spec\.org\/(?:image\/)?thumbnail$/;
const FEED_MEDIA_TYPE_PATTERN = /atom\+xml|opds\+json/;
/** These name a container at most, so the URL's extension decides. */
const GENERIC_MEDIA_TYPE_PATTERN = /^$|octet-stream|[/.-](?:zip|rar|cb[zr])\b/;
/**
 * The download paths of Calibre and Calibre-Web, whose entry ids are the books' UUIDs. It captures
 * the format.
 */
const CALIBRE_DOWNLOAD_PATTERN = /\/(?:get(?=\/\w+\/\d)|opds\/download\/\d+)\/(\w+)/;
const URL_EXTENSION_PATTERN = /\.([a-z][a-z\d]{2,3})(?:\?|$)/i;
/** Kavita and Komga stream the pages of a comic, which may be a plain ZIP or RAR file. */
const PAGE_STREAM_PATTERN = /opds-pse\/stream$/;
const COMIC_EXTENSIONS_BY_ARCHIVE = new Map([
  ['zip', 'cbz'],
  ['rar', 'cbr'],
]);
const EXTENSIONS_BY_SUBTYPE = new Map([
  ['x-mobipocket-ebook', 'mobi'],
  ['x-mobi8-ebook', 'azw3'],
  ['vnd.amazon.ebook', 'azw'],
  ['vnd.adobe.adept+xml', 'acsm'],
  ['vnd.readium.lcp.license.v1.0+json', 'lcpl'],
]);

function getLinkExtension({ href, mediaType }: OpdsLink): string {
  const format = getFormatByMimeType(mediaType);
  if (format) return format;
  const urlExtension = GENERIC_MEDIA_TYPE_PATTERN.test(mediaType)
    ? (URL_EXTENSION_PATTERN.exec(href) ?? CALIBRE_DOWNLOAD_PATTERN.exec(href))?.[1]
    : undefined;
  const subtype = /\/([^;\s]+)/.exec(mediaType)?.[1] ?? '';
  const shortSubtype = /^(?:x-|vnd\.)?(\w{2,5})(?:\+|$)/.exec(subtype)?.[1];
  return (urlExtension ?? EXTENSIONS_BY_SUBTYPE.get(subtype) ?? shortSubtype ?? '').toLowerCase();
}

function listFiles({ id, fields: { title = '' }, links }: OpdsEntry): SourceFile[] {
  const uuid = /^urn:uuid:(.+)/.exec(id)?.[1];
  const isComic = links.some((link) => hasRelation(link, PAGE_STREAM_PATTERN));
  const getFileExtension = (link: OpdsLink): string => {
    const extension = getLinkExtension(link);
    return isComic ? (COMIC_EXTENSIONS_BY_ARCHIVE.get(extension) ?? extension) : extension;
  };
  return links
    .filter((link) => hasRelation(link, DOWNLOAD_PATTERN))
    .map((link) =>
      createCatalogFile({
        url: link.href,
        title,
        extension: getFileExtension(link),
        variantLabel: link.title,
        sizeBytes: link.sizeBytes ?? null,
        calibreUuid: CALIBRE_DOWNLOAD_PATTERN.test(link.href) ? uuid : undefined,
      }),
    );
}

/** Takes an entry with resolved links. Returns undefined for one that leads nowhere. */
export function convertOpdsEntry(entry: OpdsEntry): SourceEntry | undefined {
  const { fields, tags, links } = entry;
  const { title = '' } = fields;
  const findUrl = (pattern: RegExp): string | undefined =>
    links.find((link) => hasRelation(link, pattern))?.href;
  const acquisitionUrl = findUrl(ACQUISITION_PATTERN);
  if (acquisitionUrl === undefined) {
    const feedUrl =
      findUrl(/^subsection$/) ??
      links.find(({ mediaType }) => FEED_MEDIA_TYPE_PATTERN.test(mediaType))?.href;
    return feedUrl
      ? { ...createDirectoryEntry(title, feedUrl), summary: fields.description }
      : undefined;
  }
  const files = listFiles(entry);
  const coverUrl = findUrl(COVER_PATTERN);
  return {
    id: files[0]?.url ?? `${acquisitionUrl} ${title}`,
    title,
    files,
    fields: {
      ...fields,
      authors: parseAuthors(fields.authors ?? []),
      // Other identifiers can be URLs that contain a key.
      identifiers: fields.identifiers?.filter((identifier) => /^(?:urn:)?isbn:/i.test(identifier)),
    },
    tags,
    coverUrl,
    thumbnailUrl: findUrl(THUMBNAIL_PATTERN) ?? coverUrl,
  };
}
