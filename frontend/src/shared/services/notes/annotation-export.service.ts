import { listAnnotatedItems } from '../../database/queries/note-list.queries';
import { renderAnnotationsMarkdown } from '../../domain/notes/annotations-markdown';
import { STORAGE_DIRECTORIES } from '../../domain/storage-paths';
import type { AppServices } from '../app-services';

const EXPORT_DIRECTORY = `${STORAGE_DIRECTORIES.cache}/exports`;
const MAX_FILE_STEM_LENGTH = 50;

/** Writes the annotations of one item, or of the library, to a file. Returns null when there are none. */
export async function writeAnnotationExport(
  { database, adapters: { fileStorage } }: AppServices,
  { itemId }: { itemId?: string },
): Promise<{ path: string } | null> {
  const items = await listAnnotatedItems(database.db, { itemId });
  if (!items[0]) return null;
  const words = (itemId === undefined ? null : items[0].title.match(/[\p{L}\p{M}\p{N}]+/gu)) ?? [
    'Endleaf',
  ];
  const path = `${EXPORT_DIRECTORY}/${[...words.join('-')].slice(0, MAX_FILE_STEM_LENGTH).join('')}-notes.md`;
  // The receiving app may read the file after the share sheet closes, so it stays until the next export.
  await fileStorage.removePath({ path: EXPORT_DIRECTORY });
  await fileStorage.writeFile({
    path,
    content: renderAnnotationsMarkdown(items),
    encoding: 'utf8',
  });
  return { path };
}
