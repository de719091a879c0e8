import type { BookAppearance, BookTarget } from '@endleaf/contracts/engine/book';
import type { LocationChange } from '@endleaf/contracts/engine/reader';
import type { BookProgress } from '../model/book-progress';
import type { BookPosition } from '../model/book.types';
import { PaginatedRenderer } from '../renderers/paginated-renderer';
import type { PositionTarget, Renderer, Step } from '../renderers/renderer.types';
import { ScrolledRenderer } from '../renderers/scrolled-renderer';
import { computePageLayout, type PageLayout } from '../view/page-layout';
import type { SectionView } from '../view/section-view';
import type { ViewPool } from '../view/view-pool';

export interface NavigatorOptions {
  pool: ViewPool;
  progress: BookProgress;
  onMove: (anchor: BookPosition, cause: LocationChange['cause']) => void;
  onEndReached: () => void;
}

export function computeWindowLayout(appearance: BookAppearance): PageLayout {
  // On iOS, `innerWidth` follows the visual viewport and lags behind a rotation.
  const { clientWidth: width, clientHeight: height } = document.documentElement;
  return computePageLayout(appearance, { width, height });
}

/**
 * Runs page turns, jumps and layout changes one at a time, so that none is dropped. Only the user's
 * navigation moves the anchor. Each layout returns to it, so repeated changes cannot drift.
 */
export class BookNavigator {
  renderer: Renderer;
  private readonly options: NavigatorOptions;
  private anchor: BookPosition | undefined;
  private appearance: BookAppearance;
  private queue: Promise<unknown> = Promise.resolve();
  private isLayoutQueued = false;

  constructor(options: NavigatorOptions) {
    this.options = options;
    this.appearance = options.pool.layout.appearance;
    this.renderer = this.createRenderer(this.appearance);
  }

  /** Shows the first page. A locator that does not belong to the book leads to the start. */
  showInitialPosition(locator: string | null): Promise<BookPosition> {
    const target = (locator === null ? null : this.resolveTarget({ locator })) ?? {
      sectionIndex: 0,
      resolveOffset: () => 0,
    };
    return this.enqueueTask(async () => (this.anchor = await this.renderer.showPosition(target)));
  }

  async goTo(bookTarget: BookTarget, cause: 'jump' | 'link'): Promise<void> {
    const target = this.resolveTarget(bookTarget);
    if (!target) return;
    await this.enqueueTask(async () => {
      const position = await this.renderer.showPosition(target);
      // A percentage names no passage, so the position is the start of the page that it leads to.
      const firstSpan = 'percent' in bookTarget ? this.renderer.listVisibleSpans()[0] : undefined;
      this.moveAnchor(
        firstSpan ? { content: firstSpan.content, offset: firstSpan.start } : position,
        cause,
      );
    });
  }

  turnPage(step: Step): Promise<void> {
    return this.enqueueTask(async () => {
      const position = await this.renderer.turnPage(step);
      if (position) this.moveAnchor(position, 'turn');
      else if (step > 0) this.options.onEndReached();
    });
  }

  /** Lays the book out for the window's size. Calls made while one is waiting are merged into it. */
  async updateLayout(appearance = this.appearance): Promise<void> {
    this.appearance = appearance;
    if (this.isLayoutQueued) return;
    this.isLayoutQueued = true;
    await this.enqueueTask(async () => {
      // A timer lets the messages that queued up behind a slow layout arrive first.
      await new Promise((resolve) => setTimeout(resolve));
      this.isLayoutQueued = false;
      const { pool } = this.options;
      const layout = computeWindowLayout(this.appearance);
      if (layout.stageWidth <= 0 || layout.stageHeight <= 0) return;
      if (JSON.stringify(layout) !== JSON.stringify(pool.layout)) {
        await pool.installFonts(layout);
        this.renderer.destroy();
        this.renderer = this.createRenderer(layout.appearance);
        const sectionIndex = this.anchor?.content.index ?? 0;
        pool.retainViews(sectionIndex, sectionIndex);
        pool.applyLayout(layout);
      }
      await this.restoreAnchor();
    });
  }

  /** Lays out one view whose content changed. */
  updateView(view: SectionView): Promise<void> {
    return this.enqueueTask(async () => {
      const { renderer } = this;
      const refreshView = (): boolean => this.options.pool.refreshView(view);
      if (renderer instanceof ScrolledRenderer && renderer.hasScrolled)
        return renderer.resizeView(view, refreshView);
      refreshView();
      if (
        renderer instanceof ScrolledRenderer ||
        renderer.listVisibleSpans().some(({ content }) => content === view.content)
      )
        await this.restoreAnchor();
    });
  }

  /** Reports the location again, after the operations that are waiting. */
  reportLocation(): Promise<void> {
    return this.enqueueTask(async () => this.anchor && this.options.onMove(this.anchor, 'layout'));
  }

  private createRenderer({ flow }: BookAppearance): Renderer {
    const { pool } = this.options;
    const isScrolled = flow === 'scrolled';
    return isScrolled
      ? new ScrolledRenderer(pool, (position) => this.moveAnchor(position, 'scroll'))
      : new PaginatedRenderer(pool);
  }

  private async restoreAnchor(): Promise<void> {
    if (!this.anchor) return;
    const { content, offset } = this.anchor;
    this.moveAnchor(
      await this.renderer.showPosition({
        sectionIndex: content.index,
        resolveOffset: () => offset,
      }),
      'layout',
    );
  }

  private moveAnchor(position: BookPosition, cause: LocationChange['cause']): void {
    this.anchor = position;
    this.options.onMove(position, cause);
  }

  private resolveTarget(target: BookTarget): PositionTarget | null {
    if ('percent' in target) {
      const { sectionIndex, fraction } = this.options.progress.locatePercent(target.percent);
      return { sectionIndex, resolveOffset: ({ text }) => Math.ceil(fraction * text.value.length) };
    }
    const sectionIndex = this.options.pool.book.findSectionIndex(target.locator);
    return sectionIndex === null
      ? null
      : {
          sectionIndex,
          resolveOffset: (content) => content.resolveLocator(target.locator)?.start ?? 0,
        };
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(task);
    this.queue = result.catch(() => undefined);
    return result;
  }
}
