import { importDumpLines } from '@endleaf/server/src/catalog/catalog-import.service';
import { getCoverStorageKey } from '@endleaf/server/src/catalog/catalog-entry';
import type { ServerDependencies } from '@endleaf/server/src/server-context';
import { encode } from 'html-entities';

export interface CatalogBook {
  title: string;
  author: string;
  isbn: string;
  subjects: string[];
  description: string;
}

/** The sample library's files without an author. They get their other fields by lookup. */
export const CATALOG_BOOKS = [
  {
    title: 'Harbour Verses',
    author: 'Tidewater Tales',
    isbn: '9780000000019',
    subjects: ['Poetry'],
    description: 'Short poems about a working harbour.',
  },
  {
    title: 'Tales for a Short Crossing',
    author: 'Tidewater Tales',
    isbn: '9780000000026',
    subjects: ['Short stories'],
    description: 'Stories that end before the ferry docks.',
  },
  {
    title: 'Night Sky Companion',
    author: 'Field Essays',
    isbn: '9780000000033',
    subjects: ['Science'],
    description: 'What to look for on a clear night, season by season.',
  },
] as const satisfies readonly CatalogBook[];

/** Formats a record as a line of an Open Library dump. */
export function formatDumpLine(
  type: string,
  record: { key: string } & Record<string, unknown>,
): string {
  return [`/type/${type}`, record.key, 1, '2026-01-01T00:00:00', JSON.stringify(record)].join('\t');
}

function listDumpLines(
  { title, author, isbn, subjects, description }: CatalogBook,
  id: number,
): string[] {
  const [authorKey, workKey] = [`/authors/OL${id}A`, `/works/OL${id}W`];
  return [
    formatDumpLine('author', { key: authorKey, name: author }),
    formatDumpLine('work', {
      key: workKey,
      title,
      subjects,
      description,
      authors: [{ author: { key: authorKey } }],
      covers: [id],
    }),
    formatDumpLine('edition', {
      key: `/books/OL${id}M`,
      title,
      isbn_13: [isbn],
      works: [{ key: workKey }],
    }),
  ];
}

function drawCover({ title, author }: CatalogBook, id: number): string {
  const hue = (id * 97 + 280) % 360;
  const titleLines = (title.match(/\S.{0,13}(?=\s|$)/g) ?? []).map(
    (line, index) => `<text x="200" y="${110 + index * 54}" font-size="42">${encode(line)}</text>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="600">
    <rect width="400" height="600" fill="hsl(${hue},45%,24%)"/>
    <circle cx="200" cy="400" r="90" fill="hsl(${hue + 40},70%,68%)"/>
    <path d="M0 430Q110 380 210 430T400 420V600H0Z" fill="hsl(${hue},45%,14%)"/>
    <g fill="white" font-family="serif" text-anchor="middle">
      ${titleLines.join('')}<text x="200" y="550" font-size="26">${encode(author)}</text>
    </g></svg>`;
}

export async function loadSampleCatalog({
  dataStore,
  blobStore,
}: ServerDependencies): Promise<void> {
  const { default: sharp } = await import('sharp');
  for (const [index, book] of CATALOG_BOOKS.entries()) {
    const id = index + 1;
    await importDumpLines(dataStore.catalog, listDumpLines(book, id));
    await blobStore.writeBlob({
      storageKey: getCoverStorageKey(id),
      content: sharp(Buffer.from(drawCover(book, id))).jpeg(),
    });
  }
}
