import { getItemFile } from '../../../../domain/item';
import { type ArchiveOptions, type ComicArchive, getPagePath } from '../../comic-archive';
import { getPageEntry, loadComicIndex } from '../../comic-index.service';

export async function openRarComicArchive({
  services,
  item,
}: ArchiveOptions): Promise<ComicArchive> {
  const index = await loadComicIndex({ services, item, parser: 'cbr' });
  const layout = index.rarLayout;
  if (!layout) throw new Error(`Comic index has no RAR layout: itemId=${item.id}`);

  return {
    pageCount: index.pages.length,
    isSequential: layout.isSolid,
    extractPages: ({ pageIndices, outputDirectory, signal }) =>
      services.engine.runJob({
        name: 'extractRarEntries',
        parameters: {
          layout,
          entryIndices: pageIndices.map((pageIndex) => getPageEntry(index, pageIndex).entryIndex),
        },
        file: getItemFile(item),
        lane: 'interactive',
        signal,
        onOutput(output) {
          const pageIndex = index.pages.findIndex(({ entryIndex }) => entryIndex === output.index);
          return services.adapters.fileStorage.writeFile({
            path: getPagePath(outputDirectory, pageIndex),
            content: output.base64,
            encoding: 'base64',
          });
        },
      }),
  };
}
