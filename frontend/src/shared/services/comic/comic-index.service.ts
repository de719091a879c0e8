import type { ComicIndex } from '@endleaf/contracts/engine/comic-jobs';
import { findComicIndex } from '../../database/queries/comic.queries';
import { storeComicIndex } from '../../database/repositories/comic.repository';
import { getItemFile } from '../../domain/item';
import type { ArchiveOptions } from './comic-archive';

/** Import stores the index. An item that arrived through sync is indexed when it first opens. */
export async function loadComicIndex({
  services,
  item,
  parser,
}: ArchiveOptions & { parser: 'cbz' | 'cbr' }): Promise<ComicIndex> {
  const { adapters, database, engine } = services;
  const storedIndex = await findComicIndex(database.db, { itemId: item.id });
  if (storedIndex) return storedIndex;
  const index = await engine.runJob({
    name: 'indexComic',
    parameters: { parser },
    file: getItemFile(item),
    lane: 'interactive',
  });
  database
    .write((context) => storeComicIndex(context, { itemId: item.id, index }))
    .catch(adapters.crashReporter.reportError);
  return index;
}

export function getPageEntry(
  { pages }: ComicIndex,
  pageIndex: number,
): ComicIndex['pages'][number] {
  const entry = pages[pageIndex];
  if (!entry)
    throw new RangeError(
      `pageIndex out of range: pageIndex=${pageIndex}, pageCount=${pages.length}`,
    );
  return entry;
}
