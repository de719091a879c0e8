import { getItemFile } from '../../../../domain/item';
import { type ArchiveOptions, type ComicArchive, getPagePath } from '../../comic-archive';
import { getPageEntry, loadComicIndex } from '../../comic-index.service';

export async function openZipComicArchive({
  services,
  item,
}: ArchiveOptions): Promise<ComicArchive> {
  const { fileStorage, zipArchive } = services.adapters;
  const index = await loadComicIndex({ services, item, parser: 'cbz' });

  /** Resolves to false when the platform cannot extract the entry or create a file of its name. */
  async function extractByName({
    entryName,
    outputDirectory,
    targetPath,
  }: Record<'entryName' | 'outputDirectory' | 'targetPath', string>): Promise<boolean> {
    try {
      await zipArchive.extractEntry({ archivePath: item.fileUri, entryName, outputDirectory });
      await fileStorage.moveFile({ sourcePath: `${outputDirectory}/${entryName}`, targetPath });
      return true;
    } catch {
      await fileStorage.removePath({ path: outputDirectory });
      return false;
    }
  }

  return {
    pageCount: index.pages.length,
    isSequential: false,
    async extractPages({ pageIndices, outputDirectory, signal }) {
      for (const pageIndex of pageIndices) {
        const { entryIndex, safeName } = getPageEntry(index, pageIndex);
        const path = getPagePath(outputDirectory, pageIndex);
        const isExtracted =
          safeName !== undefined &&
          (await extractByName({
            entryName: safeName,
            outputDirectory: `${outputDirectory}/staging`,
            targetPath: path,
          }));
        if (isExtracted) continue;
        await services.engine.runJob({
          name: 'extractZipEntry',
          parameters: { entryIndex },
          file: getItemFile(item),
          lane: 'interactive',
          signal,
          onOutput: ({ base64 }) =>
            fileStorage.writeFile({ path, content: base64, encoding: 'base64' }),
        });
      }
    },
  };
}
