import type { PdfPageTheme } from '@endleaf/contracts/engine/pdf';
import { denormalizeRect, type Rect, type Size } from '@endleaf/contracts/geometry';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { getUncroppedRect, inflateRect, intersectRects } from '../geometry';
import { applyPageTheme } from '../pixels/page-theme';
import { getTileFractions, planBaseTile, planDetailTiles, type Tile } from '../pixels/tile-plan';
import { createBox, createCanvas, getCanvasContext, positionElement, releaseCanvas } from './dom';
import type { PageGeometry } from './page-geometry';

export interface TileRequest {
  tile: Tile;
  isBase: boolean;
  isOnScreen: boolean;
}

interface DrawOptions {
  geometry: PageGeometry;
  theme: PdfPageTheme | null;
  signal: AbortSignal;
}

/** Detail tiles are drawn ahead by these fractions of the screen. */
const PREFETCH_MARGIN = { x: 0.1, y: 0.4 };

function recolorCanvas(canvas: HTMLCanvasElement, theme: PdfPageTheme, exceptions: Rect[]): void {
  const context = getCanvasContext(canvas);
  const originals = exceptions.map((rect) => {
    const [x, y] = [Math.ceil(rect.x), Math.ceil(rect.y)];
    const width = Math.max(1, Math.floor(rect.x + rect.width) - x);
    const height = Math.max(1, Math.floor(rect.y + rect.height) - y);
    return { x, y, pixels: context.getImageData(x, y, width, height) };
  });
  const pixels = context.getImageData(0, 0, canvas.width, canvas.height);
  applyPageTheme(pixels.data, theme);
  context.putImageData(pixels, 0, 0);
  for (const original of originals) context.putImageData(original.pixels, original.x, original.y);
}

async function renderTile(
  page: PDFPageProxy,
  { pageSize, area }: Tile,
  { geometry, theme, signal }: DrawOptions,
): Promise<HTMLCanvasElement> {
  const canvas = createCanvas(area);
  const sheet = getUncroppedRect({ x: -area.x, y: -area.y, ...pageSize }, geometry.crop);
  const viewport = page.getViewport({ scale: sheet.width / geometry.size.width });
  const transform = [1, 0, 0, sheet.height / viewport.height, sheet.x, sheet.y];
  const task = page.render({ canvas, viewport, transform });
  signal.addEventListener('abort', () => task.cancel());
  try {
    await task.promise;
    signal.throwIfAborted();
  } catch (error) {
    releaseCanvas(canvas);
    throw error;
  }
  const photographs = geometry.photographs.flatMap(
    (rect) => intersectRects(denormalizeRect(rect, sheet), { ...area, x: 0, y: 0 }) ?? [],
  );
  if (theme) recolorCanvas(canvas, theme, photographs);
  return canvas;
}

/** The pixels of one page: a base canvas, and detail tiles over it when the page is zoomed in. */
export class PageCanvases {
  readonly element = createBox('canvases');
  private base: { canvas: HTMLCanvasElement; isOutdated: boolean } | undefined;
  private readonly detailCanvases = new Map<string, { tile: Tile; canvas: HTMLCanvasElement }>();

  /**
   * Releases the tiles that are no longer needed, and returns the most urgent missing one.
   * `pageSize` is in device pixels, and `viewport` in fractions of the page.
   */
  reconcileTiles(pageSize: Size, viewport: Rect): TileRequest | null {
    const isOnScreen = (tile: Tile): boolean =>
      intersectRects(getTileFractions(tile), viewport) !== null;
    const { x: marginX, y: marginY } = PREFETCH_MARGIN;
    const region = inflateRect(viewport, viewport.width * marginX, viewport.height * marginY);
    const tiles = planDetailTiles(pageSize, region);
    const missingTiles = tiles.filter((tile) => !this.detailCanvases.has(JSON.stringify(tile)));
    const baseTile = planBaseTile(pageSize);
    const isBase = this.needsBase(baseTile, pageSize);
    const tile = isBase ? baseTile : (missingTiles.find(isOnScreen) ?? missingTiles[0]);
    const request = tile ? { tile, isBase, isOnScreen: isOnScreen(tile) } : null;

    const neededKeys = new Set(tiles.map((neededTile) => JSON.stringify(neededTile)));
    for (const [key, detail] of this.detailCanvases) {
      // A tile of the previous zoom stays until its replacements are drawn.
      if (neededKeys.has(key) || (request?.isOnScreen && isOnScreen(detail.tile))) continue;
      releaseCanvas(detail.canvas);
      this.detailCanvases.delete(key);
    }
    return request;
  }

  async drawTile(page: PDFPageProxy, request: TileRequest, options: DrawOptions): Promise<void> {
    const { tile, isBase } = request;
    const canvas = await renderTile(page, tile, options);
    if (isBase) {
      this.releaseCanvases();
      this.base = { canvas, isOutdated: false };
    } else {
      this.detailCanvases.set(JSON.stringify(tile), { tile, canvas });
    }
    this.element.append(positionElement(canvas, getTileFractions(tile), 'fractions'));
  }

  /** Keeps the pixels on screen until new ones are drawn. */
  markOutdated(): void {
    if (this.base) this.base.isOutdated = true;
  }

  releaseCanvases(): void {
    this.element.querySelectorAll('canvas').forEach(releaseCanvas);
    this.detailCanvases.clear();
    this.base = undefined;
  }

  private needsBase({ area }: Tile, pageSize: Size): boolean {
    if (!this.base || this.base.isOutdated) return true;
    const isPreview = area.width !== pageSize.width;
    return !isPreview && this.base.canvas.width !== area.width;
  }
}
