import type {
  PdfAppearance,
  PdfContract,
  PdfStructure,
  PdfViewportChange,
} from '@endleaf/contracts/engine/pdf';
import { formatPdfPosition, parsePdfLocator } from '@endleaf/contracts/engine/pdf-locator';
import type { HighlightMark } from '@endleaf/contracts/engine/reader';
import type { Point, Rect } from '@endleaf/contracts/geometry';
import type { DocumentHost } from '../../host/connect-document';
import { uniteRects } from '../geometry';
import { readPdfStructure, resolveDestination } from '../pdf-structure';
import { DocumentSearch } from '../text/document-search';
import { findOuterColumn, findPageColumn } from '../text/text-column';
import { readPageText } from '../text/text-runs';
import { compileQuery } from '../text/text-search';
import { DocumentViewport, type ViewportState } from './document-viewport';
import { recognizeGestures } from './gesture-recognizer';
import { estimateGeometry } from './page-geometry';
import type { SearchMarks, TapTarget } from './page-overlay';
import { PagePool } from './page-pool';
import type { PageContext } from './page-view';
import { createGestureListeners } from './reader-gestures';
import { ScrollArea } from './scroll-area';
import { observeSelection } from './text-selection';

const SCROLL_REPORT_INTERVAL_MS = 150;
/** A link's destination is a corner outside its text. This far in, in fractions of the page, is the text. */
const DESTINATION_INSET = { x: 0.1, y: 0.035 };

export function applyDocumentColors({ backgroundColor, pageTheme }: PdfAppearance): void {
  const { style, classList } = document.documentElement;
  style.background = backgroundColor;
  style.setProperty('--paper', pageTheme?.paper ?? 'white');
  style.setProperty('--ink', pageTheme?.ink ?? 'black');
  classList.toggle('is-dark', pageTheme?.isDark ?? false);
}

/** Connects an open PDF, its pages on screen and the user's gestures to the app. */
export class PdfReader {
  private readonly host: DocumentHost<PdfContract>;
  private readonly context: PageContext;
  private readonly viewport: DocumentViewport;
  private readonly pool: PagePool;
  private readonly search: DocumentSearch;
  private readonly refreshSelection: () => void;
  private searchController = new AbortController();
  private requestedAppearance: PdfAppearance;
  private jumpCount = 0;
  private reportCount = 0;
  private reportedAt = 0;

  constructor(
    host: DocumentHost<PdfContract>,
    resources: Pick<PageContext, 'source' | 'labels' | 'appearance'>,
    state: ViewportState,
  ) {
    const area = new ScrollArea({
      onUserScroll: () => {
        this.viewport.measureTarget();
        const isReportDue = performance.now() - this.reportedAt > SCROLL_REPORT_INTERVAL_MS;
        this.updateScreen(isReportDue ? 'scroll' : null);
      },
      onSettle: () => this.updateScreen('scroll'),
      onResize: () => {
        this.viewport.showTarget();
        this.updateScreen('layout');
      },
    });
    this.host = host;
    this.requestedAppearance = resources.appearance;
    this.context = {
      ...resources,
      area,
      searchMarks: { pattern: null, currentLocator: null },
      onMeasure: (pageIndex, geometry) => this.viewport.setGeometry(pageIndex, geometry),
    };
    this.viewport = new DocumentViewport(area, state);
    this.pool = new PagePool(this.viewport, this.context);
    this.search = new DocumentSearch(resources.source, state.pageCount);
    this.refreshSelection = observeSelection(
      () => this.pool.pages,
      (selection) => void host.emitEvent('selectionChanged', selection),
    );
    const listeners = createGestureListeners(this.viewport, this.pool, {
      activateTarget: (target) => void this.activateTarget(target),
      turnPage: (step, dragOffset) => this.turnPage(step, dragOffset),
      reportEnd: () => void host.emitEvent('endReached', null),
      reportZoom: () => {
        this.updateScreen('scroll');
        void host.emitEvent('zoomChanged', this.viewport.getState().zoom);
      },
    });
    recognizeGestures(area.element, listeners);
    this.updateScreen('layout');
  }

  /** Waits for the first screen, because a long outline keeps the parser busy. */
  async readStructure(): Promise<PdfStructure> {
    await this.pool.waitForScreen();
    return this.context.source.readDocument(readPdfStructure);
  }

  async checkLiveness(): Promise<void> {
    await this.context.source.readDocument((pdf) => pdf.getPageMode());
  }

  async setAppearance(appearance: PdfAppearance): Promise<void> {
    if (JSON.stringify(appearance) === JSON.stringify(this.requestedAppearance)) return;
    this.requestedAppearance = appearance;
    const { pageIndex } = this.viewport.getState().target;
    const estimatedGeometry = await estimateGeometry(this.context.source, pageIndex, appearance);
    if (this.requestedAppearance !== appearance) return;
    const hasCropChanged = appearance.cropsMargins !== this.context.appearance.cropsMargins;
    this.context.appearance = appearance;
    applyDocumentColors(appearance);
    this.pool.pages.forEach((page) => page.invalidate({ hasCropChanged }));
    const isSinglePage = appearance.layout === 'singlePage';
    const previousZoom = this.viewport.getState().zoom;
    this.viewport.resetLayout({ isSinglePage, estimatedGeometry });
    this.updateScreen('layout');
    const { zoom } = this.viewport.getState();
    if (zoom !== previousZoom) void this.host.emitEvent('zoomChanged', zoom);
  }

  setHighlights(highlights: readonly HighlightMark[]): void {
    this.pool.setHighlights(highlights);
  }

  goTo(locator: string, cause: 'jump' | 'link' | 'turn', column?: Rect): void {
    document.getSelection()?.removeAllRanges();
    this.context.area.stopScrolling();
    this.viewport.showTarget({ ...parsePdfLocator(locator), column });
    this.updateScreen(cause);
    this.showMatches({ ...this.context.searchMarks, currentLocator: locator });
    this.jumpCount += 1;
    const { pageIndex, x, y, regions } = this.viewport.getState().target;
    const passageRect = regions?.[0]?.rects[0];
    if (passageRect)
      void this.alignColumn(pageIndex, { x: passageRect.x + passageRect.width / 2, y });
    else if (cause === 'link' && x !== undefined)
      void this.alignColumn(pageIndex, { x: x + DESTINATION_INSET.x, y: y + DESTINATION_INSET.y });
  }

  turnPage(step: 1 | -1, dragOffset = 0): void {
    const { area } = this.context;
    const { target, pageCount, isSinglePage, zoom } = this.viewport.getState();
    const pageIndex = target.pageIndex + step;
    const hasPage = pageIndex >= 0 && pageIndex < pageCount;
    // A zoomed page enters with the edge that was next to the previous page.
    const x = isSinglePage && zoom > 1 ? Number(step < 0) : undefined;
    const column = x === undefined ? undefined : this.findEntryColumn(step);
    const getScreenX = (): number => this.viewport.getPageRect(pageIndex).x - area.viewport.x;
    const previousScreenX = getScreenX();
    if (hasPage) this.goTo(formatPdfPosition({ pageIndex, y: 0, x }), 'turn', column);
    else if (step > 0) void this.host.emitEvent('endReached', null);
    const turnDistance = previousScreenX - getScreenX();
    if (isSinglePage) area.animateFrom(area.createTranslation(dragOffset + turnDistance));
  }

  async searchText({ searchId, query }: { searchId: number; query: string }): Promise<void> {
    this.searchController.abort();
    this.searchController = new AbortController();
    const pattern = compileQuery(query);
    this.showMatches({ pattern, currentLocator: null });
    if (!pattern) return;
    await this.search.findMatches(pattern, this.searchController.signal, (matches) =>
      this.host.emitEvent('matchesFound', { searchId, matches }),
    );
  }

  /** Returns the nearest column of the adjacent page, if it fits the screen and its text is loaded. */
  private findEntryColumn(step: 1 | -1): Rect | undefined {
    const pageIndex = this.viewport.getState().target.pageIndex + step;
    const text = this.pool.findPage(pageIndex)?.overlay.textLayer?.text;
    if (!text) return undefined;
    const maxWidth = this.context.area.viewport.width / this.viewport.getSheetRect(pageIndex).width;
    return findOuterColumn(text, step > 0 ? 'left' : 'right', maxWidth) ?? undefined;
  }

  /** Shows whole lines of the column at `point`, which a zoomed-in jump would otherwise cut off. */
  private async alignColumn(pageIndex: number, point: Point): Promise<void> {
    if (this.viewport.getState().zoom === 1) return;
    const { jumpCount } = this;
    const text = await this.context.source.readPage(pageIndex, readPageText).catch(() => null);
    const column = text && findPageColumn(text, point);
    if (!column || jumpCount !== this.jumpCount) return;
    this.viewport.showColumn(column);
    this.updateScreen('layout');
  }

  private showMatches(searchMarks: SearchMarks): void {
    this.context.searchMarks = searchMarks;
    this.pool.pages.forEach((page) => page.overlay.showMatches(searchMarks));
  }

  private async activateTarget(target: TapTarget | null): Promise<void> {
    if (!target) return this.host.emitEvent('tapped', null);
    if ('url' in target) return this.host.emitEvent('externalLinkPressed', target.url);
    if ('annotationId' in target) {
      const rect = target.rects.reduce(uniteRects);
      return this.host.emitEvent('highlightPressed', { annotationId: target.annotationId, rect });
    }
    const position = await this.context.source.readDocument((pdf) =>
      resolveDestination(pdf, target.destination),
    );
    if (position) this.goTo(formatPdfPosition(position), 'link');
  }

  /** A null `cause` reports nothing to the app. */
  private updateScreen(cause: PdfViewportChange['cause'] | null): void {
    this.pool.updatePages();
    this.refreshSelection();
    if (!cause || this.reportViewport(cause).excerpt !== undefined) return;
    // The excerpt needs the page's text, so the report is repeated once that has loaded.
    const { reportCount } = this;
    void this.pool.waitForScreen().then(() => {
      if (reportCount === this.reportCount && !this.context.area.isScrolling)
        this.reportViewport('layout');
    });
  }

  private reportViewport(cause: PdfViewportChange['cause']): PdfViewportChange {
    const description = this.viewport.describeViewport();
    const textLayer = this.pool.findPage(Math.floor(description.progress))?.overlay.textLayer;
    const excerpt = textLayer?.readExcerpt(description.progress % 1);
    const change = { ...description, cause, excerpt };
    this.reportCount += 1;
    this.reportedAt = performance.now();
    void this.host.emitEvent('viewportChanged', change);
    return change;
  }
}
