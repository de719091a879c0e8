import type { PdfViewportChange } from '@endleaf/contracts/engine/pdf';
import {
  formatPdfPosition,
  getPageProgress,
  MAX_PDF_ZOOM,
  type PdfLocator,
  type PdfPosition,
  snapPdfZoom,
} from '@endleaf/contracts/engine/pdf-locator';
import { clampValue, denormalizeRect, type Point, type Rect } from '@endleaf/contracts/geometry';
import { getUncroppedRect, normalizeRect } from '../geometry';
import { getHeightRatio, type PageGeometry } from './page-geometry';
import { createContinuousLayout, createSinglePageLayout, type PageLayout } from './page-layout';
import type { ContentTransform, ScrollArea } from './scroll-area';

/** The line on screen, as a fraction of its height, that selects the page and shows a match. */
const READING_LINE = 0.35;

interface ViewportTarget extends PdfLocator {
  /** The text column around the target, in fractions of the page. It is centred if it fits. */
  column?: Rect;
}

export interface ViewportState {
  pageCount: number;
  target: ViewportTarget;
  zoom: number;
  isSinglePage: boolean;
  /** Assumed for every page until that page is measured. */
  estimatedGeometry: PageGeometry;
}

/** Decides which part of the document is on screen, and keeps it there when the layout changes. */
export class DocumentViewport {
  readonly area: ScrollArea;
  private state: ViewportState;
  private layout: PageLayout;
  private readonly geometries = new Map<number, PageGeometry>();
  /** False while the target is a requested position, which a new layout must show again. */
  private isTargetMeasured = false;

  constructor(area: ScrollArea, state: ViewportState) {
    this.area = area;
    this.state = { ...state, zoom: clampValue(state.zoom, 1, MAX_PDF_ZOOM) };
    this.layout = this.createLayout();
    this.showTarget();
  }

  getState(): Readonly<ViewportState> {
    return this.state;
  }

  getPageRect(pageIndex: number): Rect {
    const rect = this.layout.getPageRect(pageIndex);
    // A neighbour slides in with its top on screen, however far the current page is scrolled.
    const isNeighbor = this.state.isSinglePage && pageIndex !== this.state.target.pageIndex;
    return isNeighbor ? { ...rect, y: rect.y + this.area.viewport.y } : rect;
  }

  /** Lists the pages within one screen of the viewport, and the neighbours of the current page. */
  listNearbyPages(): number[] {
    const { y, height } = this.area.viewport;
    const { target, pageCount } = this.state;
    const first = Math.min(this.layout.findPageIndex(y - height / 2), target.pageIndex - 1);
    const last = Math.max(this.layout.findPageIndex(y + 2 * height), target.pageIndex + 1);
    return Array.from({ length: last - first + 1 }, (_, offset) => first + offset).filter(
      (pageIndex) => pageIndex >= 0 && pageIndex < pageCount,
    );
  }

  /** Forgets the measured pages, because the appearance that they depend on has changed. */
  resetLayout(changes: Pick<ViewportState, 'isSinglePage' | 'estimatedGeometry'>): void {
    const { zoom, target } = this.state;
    const previousWidth = this.getSheetRect(target.pageIndex).width;
    this.state = { ...this.state, ...changes };
    this.geometries.clear();
    this.layout = this.createLayout();
    // A zoomed-in page keeps its size, so that a fitted column still fits.
    const growth = this.getSheetRect(target.pageIndex).width / previousWidth;
    if (zoom > 1) this.state.zoom = snapPdfZoom(zoom / growth);
    this.showTarget();
  }

  setGeometry(pageIndex: number, geometry: PageGeometry): void {
    const hasSameHeight = getHeightRatio(geometry) === getHeightRatio(this.getGeometry(pageIndex));
    this.geometries.set(pageIndex, geometry);
    if (hasSameHeight) return;
    if (!this.isTargetMeasured) return this.showTarget();
    const anchorIndex = this.state.target.pageIndex;
    const previousTop = this.layout.getPageRect(anchorIndex).y;
    this.layout = this.createLayout();
    const growth = this.layout.getPageRect(anchorIndex).y - previousTop;
    this.area.compensateGrowth(this.layout.contentSize, growth);
    this.measureTarget();
  }

  showTarget(target = this.state.target): void {
    const pageIndex = clampValue(target.pageIndex, 0, this.state.pageCount - 1);
    this.state.target = { ...target, pageIndex };
    this.isTargetMeasured = false;
    this.layout = this.createLayout();
    const { x, y } = this.locateTarget(this.state.target);
    const column = target.column && denormalizeRect(target.column, this.getSheetRect(pageIndex));
    const columnMargin = (this.area.viewport.width - (column?.width ?? 0)) / 2;
    this.area.scrollTo(this.layout.contentSize, {
      x: column && columnMargin >= 0 ? column.x - columnMargin : x,
      y,
    });
  }

  /** Does nothing once the user has moved the content. */
  showColumn(column: Rect): void {
    if (!this.isTargetMeasured) this.showTarget({ ...this.state.target, column });
  }

  /** Makes the position on screen the target, after the user has moved the content. */
  measureTarget(): void {
    this.state.target = this.measurePosition(this.findCurrentPage());
    this.isTargetMeasured = true;
  }

  /** Zooms so that the anchor of `start` ends at `screenPoint`, and animates from `start`. */
  zoomTo(requestedZoom: number, start: ContentTransform, screenPoint: Point): void {
    const { pageIndex, ...anchor } = this.findPagePoint(start.contentPoint);
    const previousZoom = this.state.zoom;
    this.state.zoom = clampValue(requestedZoom, 1, MAX_PDF_ZOOM);
    this.layout = this.createLayout();
    const { x, y } = denormalizeRect(
      { ...anchor, width: 0, height: 0 },
      this.getSheetRect(pageIndex),
    );
    this.area.scrollTo(this.layout.contentSize, { x: x - screenPoint.x, y: y - screenPoint.y });
    const scale = (start.scale * previousZoom) / this.state.zoom;
    this.area.animateFrom({ ...start, scale, contentPoint: { x, y } });
    this.measureTarget();
  }

  /** Converts a point of the content to fractions of the uncropped page under it. */
  findPagePoint(point: Point): Required<PdfPosition> {
    const pageIndex = this.layout.findPageIndex(point.y);
    const { x, y } = normalizeRect({ ...point, width: 0, height: 0 }, this.getSheetRect(pageIndex));
    return { pageIndex, x, y };
  }

  /** Returns the rectangle that the uncropped page would have in the content. */
  getSheetRect(pageIndex: number): Rect {
    return getUncroppedRect(this.layout.getPageRect(pageIndex), this.getGeometry(pageIndex).crop);
  }

  describeViewport(): Omit<PdfViewportChange, 'cause' | 'excerpt'> {
    const { pageCount } = this.state;
    // After a resize, a target that lies above its page can be on another page.
    const target: ViewportTarget =
      this.state.target.y < 0 ? this.measurePosition(this.findCurrentPage()) : this.state.target;
    const isExact = !target.regions && !target.column;
    return {
      locator: formatPdfPosition(isExact ? target : this.measurePosition(target.pageIndex)),
      pageCount,
      progress: getPageProgress(target),
      isAtEnd: target.pageIndex === pageCount - 1 && !this.area.canScroll('y', 1),
    };
  }

  private getGeometry(pageIndex: number): PageGeometry {
    return this.geometries.get(pageIndex) ?? this.state.estimatedGeometry;
  }

  private createLayout(): PageLayout {
    const { pageCount, zoom, isSinglePage, target } = this.state;
    const parameters = {
      heightRatios: Array.from({ length: pageCount }, (_, pageIndex) =>
        getHeightRatio(this.getGeometry(pageIndex)),
      ),
      viewportSize: this.area.viewport,
      zoom,
      pixelRatio: devicePixelRatio,
    };
    return isSinglePage
      ? createSinglePageLayout(parameters, target.pageIndex)
      : createContinuousLayout(parameters);
  }

  private locateTarget({ pageIndex, x, y, regions }: PdfLocator): Point {
    const { viewport } = this.area;
    const sheet = this.getSheetRect(pageIndex);
    const regionRect = regions?.[0]?.rects[0];
    if (regionRect) {
      const rect = denormalizeRect(regionRect, sheet);
      const isInView = rect.x >= viewport.x && rect.x + rect.width <= viewport.x + viewport.width;
      return {
        x: isInView ? viewport.x : rect.x - Math.max(0, viewport.width - rect.width) / 2,
        y: rect.y - viewport.height * READING_LINE,
      };
    }
    const page = this.layout.getPageRect(pageIndex);
    return {
      x: x === undefined ? viewport.x : sheet.x + x * sheet.width,
      y:
        y < 0
          ? page.y + y * sheet.height
          : clampValue(sheet.y + y * sheet.height, page.y, page.y + page.height),
    };
  }

  private measurePosition(pageIndex: number): PdfPosition {
    const { viewport } = this.area;
    const sheet = this.getSheetRect(pageIndex);
    const { x, y } = normalizeRect(viewport, sheet);
    const topDistance = viewport.y - this.layout.getPageRect(pageIndex).y;
    const leadingOffset = this.area.canScroll('y', -1) ? Math.min(0, topDistance) : 0;
    return {
      pageIndex,
      y: topDistance < 1 ? leadingOffset / sheet.height : y,
      x: this.state.zoom > 1 ? x : undefined,
    };
  }

  private findCurrentPage(): number {
    const { y, height } = this.area.viewport;
    if (this.area.canScroll('y', -1) && !this.area.canScroll('y', 1))
      return this.layout.findPageIndex(y + height);
    const topPage = this.layout.getPageRect(this.layout.findPageIndex(y));
    return this.layout.findPageIndex(y + Math.min(height * READING_LINE, topPage.height / 2));
  }
}
