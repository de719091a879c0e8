import { z } from 'zod';
import { parseAuthors } from '../../../../domain/metadata/author-names';
import { cleanDescription } from '../../../../domain/metadata/clean-text';
import type { SourceEntry } from '../../../../domain/sources/source-entry';
import type { SourceTransport } from '../../http/source-transport';
import { createCatalogFile } from '../catalog-file';
import { parseJsonDocument } from '../parse-document';

const bookSchema = z.object({
  uuid: z.string().nullish(),
  title: z.string(),
  authors: z.array(z.string()).catch([]),
  series: z.string().nullish(),
  series_index: z.number().nullish(),
  tags: z.array(z.string()).catch([]),
  languages: z.array(z.string()).catch([]),
  comments: z.string().nullish(),
  identifiers: z.object({ isbn: z.string().optional() }).catch({}),
  formats: z.array(z.string()).catch([]),
  format_metadata: z.record(z.string(), z.object({ size: z.number().optional() })).catch({}),
});
/** A book that was deleted, or that the user may not see, is null. */
const booksSchema = z.record(z.string(), bookSchema.nullable());

export interface CalibreLibrary {
  /** The server's URL with its prefix, without a trailing slash. */
  serverUrl: string;
  /** Percent-encoded. */
  libraryId: string;
}

function convertBook(
  { serverUrl, libraryId }: CalibreLibrary,
  bookId: number,
  book: z.infer<typeof bookSchema>,
): SourceEntry {
  const { title, tags } = book;
  const getContentUrl = (name: string): string =>
    `${serverUrl}/get/${encodeURIComponent(name)}/${bookId}/${libraryId}`;
  return {
    id: String(bookId),
    title,
    tags,
    files: book.formats.map((extension) =>
      createCatalogFile({
        url: getContentUrl(extension),
        title,
        extension,
        sizeBytes: book.format_metadata[extension]?.size ?? null,
        calibreUuid: book.uuid ?? undefined,
      }),
    ),
    fields: {
      title,
      authors: parseAuthors(book.authors),
      series: book.series ?? undefined,
      seriesIndex: book.series_index ?? undefined,
      subjects: tags,
      identifiers: book.identifiers.isbn ? [`isbn:${book.identifiers.isbn}`] : [],
      language: book.languages[0],
      description: cleanDescription(book.comments ?? ''),
    },
    coverUrl: `${getContentUrl('thumb')}?sz=600x900`,
    thumbnailUrl: `${getContentUrl('thumb')}?sz=300x450`,
  };
}

/** Returns the books in the order of `bookIds`. */
export async function fetchBooks(
  transport: SourceTransport,
  { bookIds, signal, ...library }: CalibreLibrary & { bookIds: number[]; signal?: AbortSignal },
): Promise<SourceEntry[]> {
  // Without ids, the server would return every book.
  if (bookIds.length === 0) return [];
  const { text } = await transport.requestDocument({
    url: `${library.serverUrl}/ajax/books/${library.libraryId}?category_urls=false&ids=${bookIds.join('%2C')}`,
    signal,
  });
  const books = parseJsonDocument(text, booksSchema);
  return bookIds.flatMap((bookId) => {
    const book = books[bookId];
    return book ? convertBook(library, bookId, book) : [];
  });
}
