import type { BookPosition } from '../model/book.types';
import type { SectionView } from '../view/section-view';
import type { ViewPool } from '../view/view-pool';
import type { PositionTarget, Renderer, Step, VisibleSpan } from './renderer.types';

/** Sections are loaded within this many screens of the viewport, and unloaded beyond twice as many. */
const BUFFER_SCREEN_COUNT = 4;
const REPORT_INTERVAL_MS = 120;
const IDLE_DELAY_MS = 150;
/** Space above the line that a jump leads to. It is less than a line, so no earlier line fits. */
const TOP_CLEARANCE = 8;

/** Stacks a contiguous run of sections in one scroll area, and moves that run along with the reader. */
export class ScrolledRenderer implements Renderer {
  /** Whether the user has scrolled since the last jump. */
  hasScrolled = false;
  private readonly pool: ViewPool;
  private readonly stage: HTMLElement;
  private readonly onScroll: (position: BookPosition) => void;
  private views: SectionView[] = [];
  /** The scroll position that this renderer last set or reported. Any other comes from user input. */
  private knownScrollTop = 0;
  /** Changes when the run of sections is replaced, which cancels the loads for the previous run. */
  private generation = 0;
  private isPositioning = false;
  private reportTimerId = 0;
  private idleTimerId = 0;

  constructor(pool: ViewPool, onScroll: (position: BookPosition) => void) {
    this.pool = pool;
    this.stage = pool.stage;
    this.onScroll = onScroll;
    this.stage.classList.add('scrolled');
    this.stage.onscroll = () => this.handleScroll();
  }

  async showPosition({ sectionIndex, resolveOffset }: PositionTarget): Promise<BookPosition> {
    this.cancelPendingWork();
    this.isPositioning = true;
    this.hasScrolled = false;
    try {
      const view = await this.pool.loadView(sectionIndex, resolveOffset);
      const offset = resolveOffset(view.content);
      const scrollTop = Math.max(0, view.measureOffset(offset) - TOP_CLEARANCE);
      const views = [view];
      const isScreenFull = (): boolean =>
        sumHeights(views) >= scrollTop + this.pool.layout.stageHeight;
      for (
        let index = sectionIndex + 1;
        this.pool.book.sections[index] && !isScreenFull();
        index += 1
      )
        views.push(await this.pool.loadView(index));
      for (let index = sectionIndex - 1; index >= 0 && !isScreenFull(); index -= 1)
        views.unshift(await this.pool.loadView(index));
      this.setViews(views, sumHeights(views.slice(0, views.indexOf(view))) + scrollTop);
      return { content: view.content, offset };
    } finally {
      this.isPositioning = false;
      this.scheduleIdleWork();
    }
  }

  async turnPage(step: Step): Promise<BookPosition | null> {
    await this.extendViews(step);
    const { stageHeight, appearance } = this.pool.layout;
    const previousScrollTop = this.stage.scrollTop;
    this.setScrollTop(
      previousScrollTop + step * (stageHeight - 2 * appearance.fontSize * appearance.lineHeight),
    );
    this.scheduleIdleWork();
    return this.knownScrollTop === previousScrollTop ? null : this.findFirstPosition();
  }

  listVisibleSpans(): VisibleSpan[] {
    let viewportTop = this.stage.scrollTop;
    return this.views.flatMap((view) => {
      const [start, end] = [viewportTop, viewportTop + this.pool.layout.stageHeight];
      viewportTop -= view.height;
      return start < view.height && end > 0
        ? { content: view.content, ...view.findSpan(start, end) }
        : [];
    });
  }

  isAtEnd(): boolean {
    return this.findAdjacentIndex(1) === null && this.measureBuffer(1) <= 1;
  }

  /** Whether the user's scrolling, or its momentum, moved the page a moment ago. */
  isScrolling(): boolean {
    return this.reportTimerId !== 0;
  }

  /** Restacks the sections around one whose height `applyLayout` changes, without a jump to the anchor. */
  resizeView(view: SectionView, applyLayout: () => void): void {
    const index = this.views.indexOf(view);
    const isAboveViewport =
      index >= 0 && sumHeights(this.views.slice(0, index + 1)) <= this.stage.scrollTop;
    const scrollTopWithoutView = this.stage.scrollTop - view.height;
    applyLayout();
    this.setViews(this.views, isAboveViewport ? scrollTopWithoutView + view.height : undefined);
  }

  destroy(): void {
    this.cancelPendingWork();
    this.stage.onscroll = null;
    this.stage.scrollTop = 0;
    this.stage.classList.remove('scrolled');
  }

  private cancelPendingWork(): void {
    this.generation += 1;
    clearTimeout(this.reportTimerId);
    clearTimeout(this.idleTimerId);
    this.reportTimerId = 0;
  }

  private handleScroll(): void {
    // A hidden window has no height, and resets its scroll position.
    if (
      this.isPositioning ||
      innerHeight === 0 ||
      Math.abs(this.stage.scrollTop - this.knownScrollTop) < 1
    )
      return;
    this.hasScrolled = true;
    this.scheduleIdleWork();
    this.reportTimerId ||= window.setTimeout(() => {
      this.reportTimerId = 0;
      this.knownScrollTop = this.stage.scrollTop;
      const position = this.findFirstPosition();
      if (position) this.onScroll(position);
      void this.extendViews(1);
    }, REPORT_INTERVAL_MS);
  }

  /** Changes above the viewport need a new `scrollTop`, which would end a fling on iOS. */
  private scheduleIdleWork(): void {
    clearTimeout(this.idleTimerId);
    this.idleTimerId = window.setTimeout(() => {
      this.trimViews();
      void Promise.all([this.extendViews(1), this.extendViews(-1)]);
    }, IDLE_DELAY_MS);
  }

  private findFirstPosition(): BookPosition | null {
    const spans = this.listVisibleSpans();
    const span = spans.find(({ start, end }) => end > start) ?? spans.at(-1);
    return span ? { content: span.content, offset: span.start } : null;
  }

  private findAdjacentIndex(step: Step): number | null {
    const index = (this.views.at(step > 0 ? -1 : 0)?.content.index ?? 0) + step;
    return this.pool.book.sections[index] ? index : null;
  }

  /** Returns the height of the loaded content before or after the viewport. */
  private measureBuffer(step: Step): number {
    return step < 0
      ? this.stage.scrollTop
      : sumHeights(this.views) - this.stage.scrollTop - this.pool.layout.stageHeight;
  }

  private async extendViews(step: Step): Promise<void> {
    const { generation } = this;
    while (this.measureBuffer(step) < BUFFER_SCREEN_COUNT * this.pool.layout.stageHeight) {
      const index = this.findAdjacentIndex(step);
      if (index === null) return;
      const view = await this.pool.loadView(index, ({ text }) =>
        step > 0 ? 0 : text.value.length,
      );
      if (generation !== this.generation || (step < 0 && this.isScrolling())) return;
      if (index !== this.findAdjacentIndex(step) || this.pool.findView(index) !== view) continue;
      if (step > 0) this.setViews([...this.views, view]);
      else this.setViews([view, ...this.views], this.stage.scrollTop + view.height);
    }
  }

  private trimViews(): void {
    const maxBuffer = 2 * BUFFER_SCREEN_COUNT * this.pool.layout.stageHeight;
    const getEdgeHeight = (index: number): number => this.views.at(index)?.height ?? Infinity;
    while (this.measureBuffer(1) - getEdgeHeight(-1) > maxBuffer)
      this.setViews(this.views.slice(0, -1));
    while (this.measureBuffer(-1) - getEdgeHeight(0) > maxBuffer)
      this.setViews(this.views.slice(1), this.stage.scrollTop - getEdgeHeight(0));
  }

  private setViews(views: SectionView[], scrollTop?: number): void {
    this.views = views;
    const firstIndex = views[0]?.content.index ?? 0;
    this.pool.retainViews(firstIndex - 1, firstIndex + views.length);
    for (const view of this.pool.listViews()) {
      const index = views.indexOf(view);
      view.setVisible(index >= 0);
      // A hidden frame waits above the scroll area, where it adds no scrollable height.
      view.frame.style.top = `${index >= 0 ? sumHeights(views.slice(0, index)) : -view.height}px`;
    }
    this.stage.style.setProperty('--content-height', `${sumHeights(views)}px`);
    if (scrollTop !== undefined) this.setScrollTop(scrollTop);
  }

  private setScrollTop(scrollTop: number): void {
    this.stage.scrollTop = scrollTop;
    this.knownScrollTop = this.stage.scrollTop;
  }
}

function sumHeights(views: SectionView[]): number {
  return views.reduce((height, view) => height + view.height, 0);
}
