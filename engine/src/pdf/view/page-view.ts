import type { PdfAppearance, PdfLabels } from '@endleaf/contracts/engine/pdf';
import type { Rect } from '@endleaf/contracts/geometry';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { intersectRects, normalizeRect } from '../geometry';
import type { PdfSource } from '../pdf-source';
import { createBox, positionElement } from './dom';
import { PageCanvases } from './page-canvases';
import { measurePage, type PageGeometry } from './page-geometry';
import { PageOverlay, type SearchMarks } from './page-overlay';
import type { ScrollArea } from './scroll-area';

/** The state that all pages share. */
export interface PageContext {
  source: PdfSource;
  area: ScrollArea;
  labels: PdfLabels;
  appearance: PdfAppearance;
  searchMarks: SearchMarks;
  onMeasure(pageIndex: number, geometry: PageGeometry): void;
}

/** A lower value runs first. */
export const TASK_PRIORITIES = {
  currentPixels: 0,
  visiblePixels: 1,
  visibleText: 2,
  nearbyPixels: 3,
  nearbyText: 4,
  idle: 5,
};

interface PageTask {
  priority: number;
  run(page: PDFPageProxy, signal: AbortSignal): Promise<void>;
}

/** One mounted page. It runs one task at a time: measuring, drawing a tile or loading its text. */
export class PageView {
  readonly pageIndex: number;
  readonly overlay = new PageOverlay();
  private readonly canvases = new PageCanvases();
  readonly element = createBox('page', this.canvases.element, this.overlay.element);
  private readonly context: PageContext;
  private geometry: PageGeometry | undefined;
  private page: PDFPageProxy | undefined;
  private nextTask: PageTask | null = null;
  private runningTask: AbortController | null = null;
  private hasContent = false;
  private hasFailed = false;

  constructor(pageIndex: number, context: PageContext) {
    this.pageIndex = pageIndex;
    this.context = context;
    this.element.dataset.pageNumber = String(pageIndex + 1);
  }

  get priority(): number {
    return this.nextTask?.priority ?? TASK_PRIORITIES.idle;
  }

  /** Moves the page to `rect` in the content, and determines its next task. */
  updateLayout(rect: Rect, isCurrent: boolean): void {
    positionElement(this.element, { ...rect, y: rect.y - this.context.area.windowTop }, 'pixels');
    if (this.geometry) this.overlay.fitToPage(rect, this.geometry);
    this.nextTask = this.hasFailed ? null : this.planTask(rect, isCurrent);
    this.element.ariaBusy = String(this.priority <= TASK_PRIORITIES.visiblePixels);
  }

  /** Does nothing while a task is running. */
  startTask(onEnd: () => void): void {
    const task = this.nextTask;
    if (!task || this.runningTask) return;
    this.runningTask = new AbortController();
    const { signal } = this.runningTask;
    void this.context.source
      .readPage(this.pageIndex, (page) => {
        signal.throwIfAborted();
        this.page = page;
        return task.run(page, signal);
      })
      .catch(() => signal.aborted || this.showFailure())
      .then(() => {
        this.runningTask = null;
        onEnd();
      });
  }

  /** Measures and draws the page again. The old pixels stay meanwhile unless the crop changed. */
  invalidate({ hasCropChanged }: { hasCropChanged: boolean }): void {
    this.runningTask?.abort();
    this.geometry = undefined;
    if (hasCropChanged) this.canvases.releaseCanvases();
    else this.canvases.markOutdated();
  }

  /** Frees the page's pixels and stops its tasks, until the next `updateLayout`. */
  releaseResources(): void {
    this.runningTask?.abort();
    this.nextTask = null;
    this.canvases.releaseCanvases();
    this.page?.cleanup();
  }

  private planTask(rect: Rect, isCurrent: boolean): PageTask | null {
    const { geometry } = this;
    const { area, appearance } = this.context;
    const isVisible = intersectRects(rect, area.viewport) !== null;
    const getPixelPriority = (isOnScreen: boolean): number => {
      if (!isOnScreen) return TASK_PRIORITIES.nearbyPixels;
      return isCurrent ? TASK_PRIORITIES.currentPixels : TASK_PRIORITIES.visiblePixels;
    };
    if (!geometry) return { priority: getPixelPriority(isVisible), run: this.loadGeometry };

    const pixelSize = {
      width: Math.round(rect.width * devicePixelRatio),
      height: Math.round(rect.height * devicePixelRatio),
    };
    const request = this.canvases.reconcileTiles(pixelSize, normalizeRect(area.viewport, rect));
    const drawTask: PageTask | null = request && {
      priority: getPixelPriority(request.isOnScreen),
      run: (page, signal) =>
        this.canvases.drawTile(page, request, { geometry, theme: appearance.pageTheme, signal }),
    };
    // Laying out a text layer takes several frames, so it waits for the scroll to end.
    if (this.hasContent || area.isScrolling) return drawTask;
    const priority = isVisible ? TASK_PRIORITIES.visibleText : TASK_PRIORITIES.nearbyText;
    return drawTask && drawTask.priority < priority
      ? drawTask
      : { priority, run: this.loadContent };
  }

  private readonly loadGeometry: PageTask['run'] = async (page, signal) => {
    const geometry = await measurePage(page, this.context.appearance);
    signal.throwIfAborted();
    this.geometry = geometry;
    this.context.onMeasure(this.pageIndex, geometry);
  };

  private readonly loadContent: PageTask['run'] = async (page) => {
    await this.overlay.loadContent(page, this.context.labels.internalLink);
    this.hasContent = true;
    this.overlay.showMatches(this.context.searchMarks);
  };

  private showFailure(): void {
    this.hasFailed = true;
    this.element.append(createBox('failure', new Text(this.context.labels.pageFailed)));
  }
}
