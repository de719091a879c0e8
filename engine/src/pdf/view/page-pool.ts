import { parsePdfLocator } from '@endleaf/contracts/engine/pdf-locator';
import type { HighlightMark } from '@endleaf/contracts/engine/reader';
import type { DocumentViewport } from './document-viewport';
import { getSelectedRange } from './dom';
import type { PageHighlight } from './page-overlay';
import { type PageContext, PageView, TASK_PRIORITIES } from './page-view';

/** Mounts the pages near the viewport, and runs their tasks in order of priority. */
export class PagePool {
  /** In document order, like their elements, so that a selection can span pages. */
  pages: PageView[] = [];
  private readonly viewport: DocumentViewport;
  private readonly context: PageContext;
  private highlightsByPage = new Map<number, PageHighlight[]>();
  private screenCompletion: PromiseWithResolvers<void> | null = null;

  constructor(viewport: DocumentViewport, context: PageContext) {
    this.viewport = viewport;
    this.context = context;
  }

  findPage(pageIndex: number): PageView | undefined {
    return this.pages.find((page) => page.pageIndex === pageIndex);
  }

  /** Resolves once every page on screen has its pixels and its text. */
  async waitForScreen(): Promise<void> {
    await this.screenCompletion?.promise;
  }

  updatePages(): void {
    const nearbyIndexes = this.viewport.listNearbyPages();
    this.unmountPages(nearbyIndexes);
    const currentIndex = this.viewport.getState().target.pageIndex;
    for (const pageIndex of nearbyIndexes) {
      const page = this.findPage(pageIndex) ?? this.mountPage(pageIndex);
      page.updateLayout(this.viewport.getPageRect(pageIndex), pageIndex === currentIndex);
    }

    const priority = Math.min(...this.pages.map((page) => page.priority));
    if (priority <= TASK_PRIORITIES.visibleText) {
      this.screenCompletion ??= Promise.withResolvers();
    } else {
      this.screenCompletion?.resolve();
      this.screenCompletion = null;
    }
    if (this.context.area.isFlinging) return;
    for (const page of this.pages)
      if (page.priority === priority) page.startTask(() => this.updatePages());
  }

  setHighlights(highlights: readonly HighlightMark[]): void {
    const pageHighlights = highlights.flatMap((highlight) =>
      (parsePdfLocator(highlight.locator).regions ?? [])
        .filter(({ rects }) => rects.length > 0)
        .map((region) => ({ ...highlight, ...region })),
    );
    this.highlightsByPage = Map.groupBy(pageHighlights, ({ pageIndex }) => pageIndex);
    this.pages.forEach((page) => this.showHighlights(page));
  }

  private showHighlights(page: PageView): void {
    page.overlay.showHighlights(this.highlightsByPage.get(page.pageIndex) ?? []);
  }

  private mountPage(pageIndex: number): PageView {
    const page = new PageView(pageIndex, this.context);
    this.showHighlights(page);
    const insertionIndex = this.pages.filter((other) => other.pageIndex < pageIndex).length;
    const successor = this.pages[insertionIndex]?.element ?? null;
    this.context.area.surface.insertBefore(page.element, successor);
    this.pages.splice(insertionIndex, 0, page);
    return page;
  }

  /** A distant page that holds part of the selection keeps its text, so that the selection lasts. */
  private unmountPages(nearbyIndexes: readonly number[]): void {
    // Reading the selection forces a layout, so it precedes the removals.
    const selectedRange = getSelectedRange();
    this.pages = this.pages.filter((page) => {
      const isDistant = !nearbyIndexes.includes(page.pageIndex);
      page.element.classList.toggle('is-distant', isDistant);
      if (!isDistant) return true;
      page.releaseResources();
      if (selectedRange?.intersectsNode(page.element)) return true;
      page.element.remove();
      return false;
    });
  }
}
