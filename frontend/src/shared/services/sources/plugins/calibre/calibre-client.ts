import { z } from 'zod';
import {
  createDirectoryEntry,
  type SourceEntry,
  type SourcePage,
} from '../../../../domain/sources/source-entry';
import { listPathPrefixes } from '../../../../domain/sources/source-urls';
import type { SourceTransport } from '../../http/source-transport';
import type { PageRequest, SourceClient } from '../../source-client';
import { opdsClient } from '../opds/opds-client';
import { parseJsonDocument } from '../parse-document';
import { fetchBooks } from './calibre-books';

/** Captures the server's URL and the last path segment, which is the library's id. */
const API_URL_PATTERN =
  /^([^?]*)\/ajax\/(?:library-info|(?:categories|category|books_in|search)\b[^?]*\/([^/?]+))(?:\?|$)/;
// Calibre writes a category's name in a URL as hexadecimal UTF-8.
const ALL_BOOKS_PATH = '/ajax/category/616c6c626f6f6b73/';
const SERIES_BOOKS_PATH = '/ajax/books_in/736572696573/';

const categoriesSchema = z.array(
  z.object({ name: z.string(), url: z.string(), count: z.number().optional() }),
);
const rangeSchema = z.object({ total_num: z.number(), offset: z.number(), num: z.number() });
const responseSchema = z.union([
  z.object({ library_map: z.record(z.string(), z.string()) }),
  categoriesSchema,
  rangeSchema.extend({ book_ids: z.array(z.number()) }),
  rangeSchema.extend({ subcategories: categoriesSchema, items: categoriesSchema }),
]);

function setQueryParameter(url: string, name: string, value: string): string {
  const parsedUrl = new URL(url);
  parsedUrl.searchParams.set(name, value);
  return parsedUrl.href;
}

/** Quotes each word, because Calibre parses "or", "not" and brackets. `author:verne` still works. */
function createSearchExpression(query: string): string {
  return query.replace(/\S+/g, (word) =>
    /^#?\w+:[^"()]+$/.test(word) ? word : `"${word.replace(/["\\]/g, '\\$&')}"`,
  );
}

function convertCategories(
  serverUrl: string,
  categories: z.infer<typeof categoriesSchema>,
): SourceEntry[] {
  return categories.map(({ name, url, count }) => {
    // "All books" would have the order of "Newest". An empty search is ordered by title.
    const path = url.slice(url.lastIndexOf('/ajax/')).replace(ALL_BOOKS_PATH, '/ajax/search/');
    const query = path.startsWith(SERIES_BOOKS_PATH) ? '?sort=series' : '';
    return { ...createDirectoryEntry(name, serverUrl + path + query), publicationCount: count };
  });
}

async function listPage(transport: SourceTransport, request: PageRequest): Promise<SourcePage> {
  const [, serverUrl, libraryId = ''] = API_URL_PATTERN.exec(request.url) ?? [];
  if (serverUrl === undefined) return opdsClient.listPage(transport, request);
  const { signal } = request;
  const { url, text } = await transport.requestDocument(request);
  const response = parseJsonDocument(text, responseSchema);

  if ('library_map' in response) {
    const entries = Object.entries(response.library_map).map(([id, name]) =>
      createDirectoryEntry(name, `${serverUrl}/ajax/categories/${encodeURIComponent(id)}`),
    );
    const onlyLibraryUrl = entries.length === 1 && entries[0]?.directoryUrl;
    return onlyLibraryUrl ? listPage(transport, { url: onlyLibraryUrl, signal }) : { url, entries };
  }
  const searchUrl = `${serverUrl}/ajax/search/${libraryId}`;
  if (Array.isArray(response))
    return { url, searchUrl, entries: convertCategories(serverUrl, response) };
  const nextOffset = response.offset + response.num;
  return {
    url,
    searchUrl,
    nextUrl:
      nextOffset < response.total_num
        ? setQueryParameter(request.url, 'offset', String(nextOffset))
        : undefined,
    entries:
      'book_ids' in response
        ? await fetchBooks(transport, { serverUrl, libraryId, bookIds: response.book_ids, signal })
        : convertCategories(serverUrl, [...response.subcategories, ...response.items]),
  };
}

/** Uses the content server's JSON API, which has series and tags. Calibre-Web offers only OPDS. */
export const calibreClient: SourceClient = {
  isWatchable: false,
  listRootCandidates: (address) => [
    ...listPathPrefixes(address.url).map((prefix) => `${prefix}/ajax/library-info`),
    ...opdsClient.listRootCandidates(address),
  ],
  listPage,
  searchEntries: (transport, request) =>
    API_URL_PATTERN.test(request.url)
      ? listPage(transport, {
          url: setQueryParameter(request.url, 'query', createSearchExpression(request.query)),
          signal: request.signal,
        })
      : opdsClient.searchEntries(transport, request),
};
