import { EngineError } from '@endleaf/contracts/engine/engine-error';
import {
  type ArchiveOptions,
  type ComicArchive,
  getArchiveFile,
  getPagePath,
} from '../../comic-archive';

/** Keeps lettering sharp when one panel of a three-column page fills a phone's screen. */
const PAGE_DIMENSION = 2800;
const THUMBNAIL_DIMENSION = 480;

export async function openPdfComicArchive({
  services,
  item,
  password,
}: ArchiveOptions): Promise<ComicArchive> {
  if (!item.pageCount) throw new EngineError('noPages', `PDF has no page count: itemId=${item.id}`);

  async function renderPage(
    pageIndex: number,
    maxDimension: number,
    signal: AbortSignal,
  ): Promise<string> {
    const { base64 } = await services.engine.runJob({
      name: 'renderPdfPage',
      parameters: { pageIndex, maxDimension, password },
      file: getArchiveFile(item),
      lane: 'interactive',
      signal,
    });
    return base64;
  }

  return {
    pageCount: item.pageCount,
    isSequential: false,
    async extractPages({ pageIndices, outputDirectory, signal }) {
      for (const pageIndex of pageIndices) {
        await services.adapters.fileStorage.writeFile({
          path: getPagePath(outputDirectory, pageIndex),
          content: await renderPage(pageIndex, PAGE_DIMENSION, signal),
          encoding: 'base64',
        });
      }
    },
    renderThumbnail: ({ pageIndex, signal }) => renderPage(pageIndex, THUMBNAIL_DIMENSION, signal),
  };
}
