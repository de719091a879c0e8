import type { Panel } from '@endleaf/contracts/engine/panel-jobs';
import type { Size } from '@endleaf/contracts/geometry';
import type { WriteContext } from '../../database/database.types';
import { findPagePanels, listPageSizes } from '../../database/queries/comic.queries';
import { storePagePanels, storePageSize } from '../../database/repositories/comic.repository';
import type { ArchiveOptions, ComicArchive } from './comic-archive';
import { PageCache, type PageRequest } from './page-cache';
import { openPdfComicArchive } from './plugins/pdf/pdf-comic-archive';
import { openRarComicArchive } from './plugins/rar/rar-comic-archive';
import { openZipComicArchive } from './plugins/zip/zip-comic-archive';
import { reserveSessionDirectory } from './session-directory';

const PAGE_CACHE_BYTES = 128_000_000;
/** Below every page that the reader requests. */
const THUMBNAIL_PRIORITY = -1000;

/** One open comic: its pages, and the data derived from them. */
export interface ComicSession {
  pageCount: number;
  pageCache: PageCache;
  /** Known for the pages that this or an earlier session has loaded. */
  getPageSize(pageIndex: number): Size | undefined;
  recordPageSize(pageIndex: number, size: Size): void;
  /** Returns the regions that guided mode shows, in reading order. */
  loadRegions(request: PageRequest & { isRightToLeft: boolean }): Promise<Panel[]>;
  loadThumbnail(options: { pageIndex: number; signal: AbortSignal }): Promise<string>;
  close(): Promise<void>;
}

function openComicArchive(options: ArchiveOptions): Promise<ComicArchive> {
  const { parser } = options.item.contentInfo;
  if (parser === 'pdf') return openPdfComicArchive(options);
  return parser === 'cbr' ? openRarComicArchive(options) : openZipComicArchive(options);
}

export async function openComicSession(options: ArchiveOptions): Promise<ComicSession> {
  const { adapters, database, engine } = options.services;
  const { fileStorage } = adapters;
  const itemId = options.item.id;
  const [archive, pageSizes] = await Promise.all([
    openComicArchive(options),
    listPageSizes(database.db, { itemId }),
  ]);
  const directory = reserveSessionDirectory(adapters);
  const pageCache = new PageCache({
    archive,
    fileStorage,
    directory: directory.path,
    maxBytes: PAGE_CACHE_BYTES,
  });

  /** Reading goes on when derived data cannot be stored. */
  function storeDerivedData(operation: (context: WriteContext) => Promise<void>): void {
    database.write(operation).catch(adapters.crashReporter.reportError);
  }

  async function renderThumbnail(request: Omit<PageRequest, 'priority'>): Promise<string> {
    if (archive.renderThumbnail) return archive.renderThumbnail(request);
    const { coverBase64 } = await pageCache.readPage(
      { ...request, priority: THUMBNAIL_PRIORITY },
      (file) =>
        engine.runJob({
          name: 'createCover',
          parameters: {},
          file,
          lane: 'background',
          priority: 1,
          signal: request.signal,
        }),
    );
    return coverBase64;
  }

  return {
    pageCount: archive.pageCount,
    pageCache,
    getPageSize: (pageIndex) => pageSizes.get(pageIndex),
    recordPageSize(pageIndex, size) {
      if (pageSizes.has(pageIndex)) return;
      pageSizes.set(pageIndex, size);
      storeDerivedData((context) => storePageSize(context, { itemId, pageIndex, ...size }));
    },
    async loadRegions({ isRightToLeft, ...request }) {
      const key = { itemId, isRightToLeft, pageIndex: request.pageIndex };
      const storedRegions = await findPagePanels(database.db, key);
      if (storedRegions) return storedRegions;
      const { viewRegions } = await pageCache.readPage(request, (file) =>
        engine.runJob({
          name: 'detectPanels',
          parameters: { isRightToLeft },
          file,
          lane: 'prefetch',
          priority: request.priority,
          signal: request.signal,
        }),
      );
      storeDerivedData((context) => storePagePanels(context, { ...key, regions: viewRegions }));
      return viewRegions;
    },
    async loadThumbnail(request) {
      const path = `${directory.path}/thumbnails/${request.pageIndex}.jpg`;
      if ((await fileStorage.getFileSize({ path })) === null) {
        await fileStorage.writeFile({
          path,
          content: await renderThumbnail(request),
          encoding: 'base64',
        });
      }
      return fileStorage.getUri({ path });
    },
    close: () => pageCache.close().then(directory.release),
  };
}
