import { EngineError } from '@endleaf/contracts/engine/engine-error';
import { getItemFile } from '../../../../domain/item';
import { type ArchiveOptions, type ComicArchive, getPagePath } from '../../comic-archive';

/** Keeps lettering sharp when one panel of a three-column page fills a phone's screen. */
const PAGE_DIMENSION = 2800;
const THUMBNAIL_DIMENSION = 480;

/** The item of a locked PDF has no page count in the session that first unlocks it. */
async function loadPageCount({ services, item, password }: ArchiveOptions): Promise<number> {
  if (item.pageCount) return item.pageCount;
  const { contentInfo } = await services.engine.runJob({
    name: 'analyzeFile',
    parameters: { format: item.format, password },
    file: getItemFile(item),
    lane: 'interactive',
  });
  if (contentInfo.pageCount) return contentInfo.pageCount;
  throw new EngineError('noPages', `PDF has no page count: itemId=${item.id}`);
}

export async function openPdfComicArchive(options: ArchiveOptions): Promise<ComicArchive> {
  const { services, item, password } = options;

  async function renderPage(
    pageIndex: number,
    maxDimension: number,
    signal: AbortSignal,
  ): Promise<string> {
    const { base64 } = await services.engine.runJob({
      name: 'renderPdfPage',
      parameters: { pageIndex, maxDimension, password },
      file: getItemFile(item),
      lane: 'interactive',
      signal,
    });
    return base64;
  }

  return {
    pageCount: await loadPageCount(options),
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
