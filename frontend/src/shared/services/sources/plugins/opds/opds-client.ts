import { SourceError } from '../../../../domain/sources/source';
import type { SourcePage } from '../../../../domain/sources/source-entry';
import { listPathPrefixes } from '../../../../domain/sources/source-urls';
import type { SourceDocument, SourceTransport } from '../../http/source-transport';
import type { PageRequest, SourceClient } from '../../source-client';
import { decodeEntities } from '../parse-document';
import { parseAtomFeed } from './atom-feed';
import { parseJsonFeed } from './json-feed';
import { convertOpdsEntry } from './opds-entries';
import { hasRelation, type OpdsLink } from './opds-feed';
import { expandSearchTemplate, QUERY_PLACEHOLDER, readSearchDescription } from './opds-search';

const FEED_HEADERS = { accept: 'application/atom+xml, application/opds+json;q=0.9, */*;q=0.5' };
/** Calibre, Calibre-Web and most others; then Komga's two versions. */
const FEED_PATHS = ['/opds', '/opds/v1.2/catalog', '/opds/v2/catalog'];
const DISCOVERY_LINK_PATTERN = /<link\s[^<>]*(?:opds-catalog|opds\+json)[^<>]*>/i;

function parseFeedPage({ url, text, resolveLink }: SourceDocument): SourcePage {
  const feed = /^\s*\{/.test(text) ? parseJsonFeed(text) : parseAtomFeed(text);
  const baseUrl = resolveLink(feed.baseHref);
  const resolveLinks = (links: OpdsLink[]): OpdsLink[] =>
    links.flatMap((link) => {
      const isTemplate = hasRelation(link, /^search$/);
      const href = resolveLink(isTemplate ? expandSearchTemplate(link.href) : link.href, baseUrl);
      return href ? { ...link, href } : [];
    });
  const listUrls = (pattern: RegExp): string[] =>
    resolveLinks(feed.links.filter((link) => hasRelation(link, pattern))).map(({ href }) => href);

  const entries = feed.entries.flatMap(
    (entry) => convertOpdsEntry({ ...entry, links: resolveLinks(entry.links) }) ?? [],
  );
  // A blog's Atom feed has entries, but they lead to neither feeds nor files.
  if (entries.length === 0 && feed.entries.length > 0 && !/opds/i.test(text))
    throw new SourceError('wrongType');
  // An entry that leads back up would extend the download of a feed to the whole catalogue.
  const ancestorUrls = [url, ...listUrls(/^(?:start|up)$/)];
  const searchUrls = listUrls(/^search$/);
  // Kavita repeats the current chapter first, as "Continue Reading from".
  const lastEntriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return {
    url,
    entries: entries
      .filter((entry) => lastEntriesById.get(entry.id) === entry)
      .filter(({ directoryUrl = '' }) => !ancestorUrls.includes(directoryUrl)),
    nextUrl: listUrls(/^next$/)[0],
    searchUrl: searchUrls.find((href) => href.includes(QUERY_PLACEHOLDER)) ?? searchUrls[0],
  };
}

/** Returns the catalogue that a web page advertises. */
function findAdvertisedFeed({ text, resolveLink }: SourceDocument): string | undefined {
  if (!/^\s*<(?:!doctype html|html)/i.test(text)) return undefined;
  const linkTag = DISCOVERY_LINK_PATTERN.exec(text)?.[0] ?? '';
  return resolveLink(decodeEntities(/\shref=["']?([^"'\s>]+)/i.exec(linkTag)?.[1] ?? ''));
}

async function listPage(transport: SourceTransport, request: PageRequest): Promise<SourcePage> {
  const requestFeed = (url: string): Promise<SourceDocument> =>
    transport.requestDocument({ url, headers: FEED_HEADERS, signal: request.signal });
  const response = await requestFeed(request.url);
  const advertisedUrl = findAdvertisedFeed(response);
  return parseFeedPage(advertisedUrl ? await requestFeed(advertisedUrl) : response);
}

export const opdsClient = {
  isWatchable: false,
  listRootCandidates: ({ url }) => [
    url,
    ...listPathPrefixes(url).flatMap((prefix) => FEED_PATHS.map((path) => prefix + path)),
  ],
  listPage,
  async searchEntries(transport, { query, ...request }) {
    const template = request.url.includes(QUERY_PLACEHOLDER)
      ? request.url
      : readSearchDescription(await transport.requestDocument(request));
    if (!template) throw new SourceError('wrongType');
    // URL parsers encode an apostrophe in a query, and a Digest response must cover that form.
    const encodedQuery = encodeURIComponent(query).replaceAll("'", '%27');
    const url = template.replaceAll(QUERY_PLACEHOLDER, encodedQuery);
    return listPage(transport, { ...request, url }).catch((error: unknown) => {
      // Calibre answers a search without results with status 404.
      if (error instanceof SourceError && error.failure === 'notFound') return { url, entries: [] };
      throw error;
    });
  },
} satisfies SourceClient;
