import type { BookPosition, SectionContent } from '../model/book.types';
import { FixedView } from '../view/fixed-view';
import type { SectionView } from '../view/section-view';
import type { ViewPool } from '../view/view-pool';
import type { PositionTarget, Renderer, Step, VisibleSpan } from './renderer.types';
import { listSpreads } from './spreads';

const PRELOAD_PAGE_COUNT = 3;
/** Lets the turned page paint before the next section's layout occupies the thread. */
const PRELOAD_DELAY_MS = 120;
const SETTLE_DURATION_MS = 200;
/** How long a turn waits for a section's remaining images, which may add pages. */
const PAGE_TURN_TIMEOUT_MS = 300;
const SECTION_CHANGE_TIMEOUT_MS = 5000;

/** One reflowable section, or the one or two fixed pages of a spread. */
type Spread = [SectionView, ...SectionView[]];

function findPageIndex(view: SectionView, offset: number): number {
  return Math.min(view.pageCount - 1, Math.floor(view.measureOffset(offset) / view.pageLength));
}

export class PaginatedRenderer implements Renderer {
  private readonly pool: ViewPool;
  private readonly landscapeSpreads: number[][];
  private views: SectionView[] = [];
  private pageIndex = 0;
  /** A text offset on the current page. It finds the page again after a late image has moved the breaks. */
  private anchorOffset = 0;
  /** The sideways displacement of the page during and after a swipe. */
  private shift = 0;
  private isDragging = false;
  private animationFrameId = 0;
  private preloadTimerId = 0;

  constructor(pool: ViewPool) {
    this.pool = pool;
    this.landscapeSpreads = listSpreads(pool.book.sections, pool.book.isRightToLeft);
  }

  async showPosition({ sectionIndex, resolveOffset }: PositionTarget): Promise<BookPosition> {
    const spread = await this.loadSpread(sectionIndex, resolveOffset);
    const view = spread.find(({ content }) => content.index === sectionIndex) ?? spread[0];
    const offset = resolveOffset(view.content);
    this.anchorOffset = offset;
    this.setPage(spread, findPageIndex(view, offset), 0);
    return { content: view.content, offset };
  }

  async turnPage(step: Step): Promise<BookPosition | null> {
    let spread = this.views as Spread;
    const timeoutMs =
      this.countPagesLeft(step) <= 1 ? SECTION_CHANGE_TIMEOUT_MS : PAGE_TURN_TIMEOUT_MS;
    if (await this.pool.completeView(spread[0], timeoutMs))
      this.pageIndex = findPageIndex(spread[0], this.anchorOffset);
    let pageIndex = this.pageIndex + step;
    if (this.countPagesLeft(step) === 0) {
      const adjacentSpread = await this.loadAdjacentSpread(step);
      if (!adjacentSpread) return null;
      spread = adjacentSpread;
      if (step < 0) await this.pool.completeView(spread[0], SECTION_CHANGE_TIMEOUT_MS);
      pageIndex = step > 0 ? 0 : spread[0].pageCount - 1;
    }
    this.setPage(
      spread,
      pageIndex,
      this.isDragging ? this.shift + this.getPageDisplacement(step) : 0,
    );
    this.anchorOffset = this.listVisibleSpans()[0]?.start ?? 0;
    return { content: spread[0].content, offset: this.anchorOffset };
  }

  listVisibleSpans(): VisibleSpan[] {
    return this.views.map((view) => ({
      content: view.content,
      ...view.findSpan(this.pageIndex * view.pageLength, (this.pageIndex + 1) * view.pageLength),
    }));
  }

  isAtEnd(): boolean {
    return this.countPagesLeft(1) === 0 && this.findAdjacentIndex(1) === null;
  }

  isFixedLayout(): boolean {
    return this.views[0] instanceof FixedView;
  }

  /** Makes the page follow a finger. A `turnPage` before `releasePage` continues the movement. */
  dragPage(shift: number): void {
    cancelAnimationFrame(this.animationFrameId);
    this.isDragging = true;
    const step = this.getSwipeStep(shift);
    const isAtLimit = this.countPagesLeft(step) === 0 && this.findAdjacentIndex(step) === null;
    this.renderShift(isAtLimit ? shift / 4 : shift);
  }

  releasePage(): void {
    this.isDragging = false;
    const [startShift, startTime] = [this.shift, performance.now()];
    const durationMs = matchMedia('(prefers-reduced-motion: reduce)').matches
      ? 1
      : SETTLE_DURATION_MS;
    const renderFrame = (): void => {
      const remainingFraction = Math.max(0, 1 - (performance.now() - startTime) / durationMs);
      this.renderShift(startShift * remainingFraction ** 3);
      if (this.shift !== 0) this.animationFrameId = requestAnimationFrame(renderFrame);
    };
    cancelAnimationFrame(this.animationFrameId);
    renderFrame();
  }

  /** Returns the page turn that a finger movement of `shift` pixels asks for. */
  getSwipeStep(shift: number): Step {
    return shift > 0 === this.pool.book.isRightToLeft ? 1 : -1;
  }

  destroy(): void {
    this.cancelPendingWork();
  }

  private cancelPendingWork(): void {
    cancelAnimationFrame(this.animationFrameId);
    clearTimeout(this.preloadTimerId);
  }

  private getPageDisplacement(step: Step): number {
    return step * (this.pool.book.isRightToLeft ? -1 : 1) * (this.views[0]?.width ?? 0);
  }

  private countPagesLeft(step: Step): number {
    return step < 0
      ? this.pageIndex
      : Math.max(0, (this.views[0]?.pageCount ?? 1) - 1 - this.pageIndex);
  }

  private findAdjacentIndex(step: Step): number | null {
    const index = (this.views.at(step > 0 ? -1 : 0)?.content.index ?? 0) + step;
    return this.pool.book.sections[index] ? index : null;
  }

  private listSpreadIndices(sectionIndex: number): number[] {
    const { stageWidth, stageHeight } = this.pool.layout;
    return (stageWidth > stageHeight && this.landscapeSpreads[sectionIndex]) || [sectionIndex];
  }

  private async loadSpread(
    sectionIndex: number,
    getPriorityOffset: (content: SectionContent) => number,
  ): Promise<Spread> {
    const views = await Promise.all(
      this.listSpreadIndices(sectionIndex).map((index) =>
        this.pool.loadView(index, getPriorityOffset),
      ),
    );
    views.forEach((view, index) => {
      const side = (index === 0) === this.pool.book.isRightToLeft ? 'right' : 'left';
      if (view instanceof FixedView) view.setSide(views.length === 1 ? 'center' : side);
    });
    return views as Spread;
  }

  private async loadAdjacentSpread(step: Step): Promise<Spread | null> {
    const index = this.findAdjacentIndex(step);
    return index === null
      ? null
      : this.loadSpread(index, ({ text }) => (step > 0 ? 0 : text.value.length));
  }

  private setPage(spread: Spread, pageIndex: number, shift: number): void {
    this.cancelPendingWork();
    [this.views, this.pageIndex] = [spread, pageIndex];
    const firstIndex = spread[0].content.index;
    this.pool.retainViews(
      Math.min(...this.listSpreadIndices(firstIndex - 1)),
      Math.max(...this.listSpreadIndices(firstIndex + spread.length)),
    );
    this.renderShift(shift);
    this.preloadTimerId = window.setTimeout(() => void this.preloadSpreads(), PRELOAD_DELAY_MS);
  }

  private async preloadSpreads(): Promise<void> {
    for (const step of [1, -1] as const) {
      if (this.countPagesLeft(step) < PRELOAD_PAGE_COUNT) await this.loadAdjacentSpread(step);
    }
  }

  private renderShift(shift: number): void {
    this.shift = shift;
    const step = this.getSwipeStep(shift);
    const adjacentIndex =
      shift !== 0 && this.countPagesLeft(step) === 0 ? this.findAdjacentIndex(step) : null;
    const adjacentIndices = adjacentIndex === null ? [] : this.listSpreadIndices(adjacentIndex);
    for (const view of this.pool.listViews()) {
      const [isCurrent, isAdjacent] = [
        this.views.includes(view),
        adjacentIndices.includes(view.content.index),
      ];
      view.setVisible(isCurrent || isAdjacent);
      if (isCurrent) view.showPage(this.pageIndex, shift);
      else if (isAdjacent)
        view.showPage(step > 0 ? 0 : view.pageCount - 1, shift + this.getPageDisplacement(step));
    }
  }
}
