import { denormalizeRect, type Rect } from '@endleaf/contracts/geometry';
import type { AppServices } from '../../../../../shared/services/app-services';
import type { ComicSession } from '../../../../../shared/services/comic/comic-session';
import { listNearbyPages, PageWindow } from '../../../../../shared/services/comic/page-window';
import type { Layout } from '../adapters/view-adapter';
import { type Camera, intersectsViewport, projectRect } from '../stage/camera';
import { CAMERA_ANIMATION_MS, type StageTile } from '../stage/stage';
import {
  disposePageImage,
  loadPageImage,
  type PageFailure,
  type PageImage,
} from './load-page-image';
import { TileDecoder, type TileRequest } from './tile-decoder';

const PREFETCH_RANGE = { aheadCount: 4, behindCount: 2 };
/** Tiles within this many viewport heights above and below the screen stay decoded. */
const DECODE_MARGIN = 1.25;
/** Lets the frame with the visible tiles appear before a tile above or below them is uploaded. */
const SCROLL_UPLOAD_DELAY_MS = 40;

/** A page that has nothing to draw: it is loading, or it has failed. */
export interface PagePlaceholder {
  pageIndex: number;
  rect: Rect;
  failure: PageFailure | undefined;
}

export interface Scene {
  tiles: StageTile[];
  placeholders: PagePlaceholder[];
  /** The pages on screen that are waiting for an image. */
  loadingIndices: number[];
  requests: TileRequest[];
}

/** Turns a layout into decoded tiles, and loads the pages around it. */
export class SceneBuilder {
  private readonly pageCount: number;
  private readonly pageImages: PageWindow<PageImage>;
  private readonly decoder: TileDecoder;

  constructor({
    services,
    session,
    onChange,
  }: {
    services: AppServices;
    session: ComicSession;
    onChange: () => void;
  }) {
    this.pageCount = session.pageCount;
    this.decoder = new TileDecoder(services.adapters.imageDecoder, onChange);
    this.pageImages = new PageWindow({
      loadValue: (request) => loadPageImage({ services, session, request }),
      disposeValue: disposePageImage,
      onLoad: onChange,
    });
  }

  buildScene({ pages, limits: { viewport } }: Layout, camera: Camera): Scene {
    const scene: Scene = { tiles: [], placeholders: [], loadingIndices: [], requests: [] };
    const isNearViewport = (rect: Rect): boolean => {
      const { y, height } = projectRect(rect, camera);
      return (
        y < viewport.height * (1 + DECODE_MARGIN) && y + height > -viewport.height * DECODE_MARGIN
      );
    };
    const getUploadDelay = (rect: Rect): number => {
      const projected = projectRect(rect, camera);
      if (intersectsViewport(projected, viewport)) return 0;
      return intersectsViewport({ ...projected, y: 0 }, viewport)
        ? SCROLL_UPLOAD_DELAY_MS
        : CAMERA_ANIMATION_MS;
    };

    for (const page of pages.filter(({ rect }) => isNearViewport(rect))) {
      const pageImage = this.pageImages.getValue(page.pageIndex);
      const previousTileCount = scene.tiles.length;
      let failure = pageImage?.failure;
      let isLoading = !pageImage && getUploadDelay(page.rect) === 0;
      for (const tile of pageImage?.tiles ?? []) {
        const rect = denormalizeRect(tile.area, page.rect);
        if (!isNearViewport(rect)) continue;
        const delayMs = getUploadDelay(rect);
        const image = this.decoder.getImage({ tile, delayMs });
        scene.requests.push({ tile, delayMs });
        if (image) scene.tiles.push({ image, rect });
        else if (image === null) failure = 'undecodable';
        else isLoading ||= delayMs === 0;
      }
      if (isLoading) scene.loadingIndices.push(page.pageIndex);
      // Every turn leaves an off-screen page waiting for the decoder, which needs no spinner.
      const needsPlaceholder = isLoading || !pageImage || failure !== undefined;
      if (needsPlaceholder && scene.tiles.length === previousTileCount)
        scene.placeholders.push({ ...page, failure });
    }
    return scene;
  }

  /** Loads what `scene` lacks and frees the rest. Call after the stage has received its tiles. */
  commitScene({ requests, loadingIndices }: Scene, { pages }: Layout): void {
    const layoutIndices = pages.map(({ pageIndex }) => pageIndex);
    const nearbyIndices = listNearbyPages({
      pageIndex: layoutIndices[0] ?? 0,
      pageCount: this.pageCount,
      ...PREFETCH_RANGE,
    });
    const pageIndices = [...new Set([...layoutIndices, ...nearbyIndices])];
    this.decoder.setRequests(requests);
    // Prefetching would compete with the pages that the user is waiting for.
    this.pageImages.setPages(pageIndices, loadingIndices.length > 0 ? loadingIndices : pageIndices);
  }

  dispose(): void {
    this.decoder.setRequests([]);
    this.pageImages.setPages([]);
  }
}
