import type { BookLabels } from '@endleaf/contracts/engine/book';
import type { Book, SectionContent } from '../model/book.types';
import { BookResources } from './book-resources';
import { FixedView } from './fixed-view';
import type { PageLayout } from './page-layout';
import type { ReaderFonts } from './reader-fonts';
import { ReflowableView } from './reflowable-view';
import { SectionResources } from './section-resources';
import type { SectionView } from './section-view';

/** A section is shown after this time even if some of its images are still loading. */
const MEDIA_TIMEOUT_MS = 400;
/** Lets the first page paint before the images on later pages load. */
const REMAINING_MEDIA_DELAY_MS = 150;

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

export interface ViewPoolOptions {
  book: Book;
  stage: HTMLElement;
  fonts: ReaderFonts;
  labels: BookLabels;
  onViewLoad: (view: SectionView) => void;
  /** A late image or font changed the view's content. The receiver must call `refreshView`. */
  onViewResize: (view: SectionView) => void;
}

/** Owns the loaded sections. Both renderers share it, so a change of flow reloads nothing. */
export class ViewPool {
  layout: PageLayout;
  readonly book: Book;
  readonly stage: HTMLElement;
  private readonly options: ViewPoolOptions;
  private readonly bookResources: BookResources;
  private readonly pendingViews = new Map<number, Promise<SectionView>>();
  private readonly entries = new Map<
    number,
    { view: SectionView; resources: SectionResources; loadAllMedia: () => Promise<void> }
  >();
  /** Views whose content changed after their last layout. */
  private readonly staleViews = new WeakSet<SectionView>();

  constructor(options: ViewPoolOptions, layout: PageLayout) {
    this.options = options;
    this.book = options.book;
    this.bookResources = new BookResources(options.book);
    this.stage = options.stage;
    this.layout = layout;
    this.resizeStage();
  }

  listViews(): SectionView[] {
    return Array.from(this.entries.values(), ({ view }) => view);
  }

  findView(sectionIndex: number): SectionView | undefined {
    return this.entries.get(sectionIndex)?.view;
  }

  /** Resolves to a hidden view that is laid out. Images near `getPriorityOffset` load first. */
  async loadView(
    sectionIndex: number,
    getPriorityOffset: (content: SectionContent) => number = () => 0,
  ): Promise<SectionView> {
    const loadedView = this.findView(sectionIndex);
    if (loadedView) return loadedView;
    const pendingView =
      this.pendingViews.get(sectionIndex) ??
      this.createView(sectionIndex, getPriorityOffset).finally(() =>
        this.pendingViews.delete(sectionIndex),
      );
    this.pendingViews.set(sectionIndex, pendingView);
    return pendingView;
  }

  /** Destroys the views outside a range of section indices, both ends included. */
  retainViews(firstIndex: number, lastIndex: number): void {
    for (const [index, { view, resources }] of this.entries) {
      if (index >= firstIndex && index <= lastIndex) continue;
      this.entries.delete(index);
      view.frame.remove();
      resources.dispose();
    }
  }

  /** Call before `applyLayout`, which is synchronous so that no frame is painted half updated. */
  async installFonts(layout: PageLayout): Promise<void> {
    await Promise.all(this.listViews().map((view) => this.installFont(view, layout)));
  }

  applyLayout(layout: PageLayout): void {
    this.layout = layout;
    this.resizeStage();
    for (const view of this.listViews()) view.applyLayout(layout);
  }

  /** Waits for the view's remaining images, and resolves to whether its layout changed. */
  async completeView(view: SectionView, timeoutMs: number): Promise<boolean> {
    await Promise.race([
      this.entries.get(view.content.index)?.loadAllMedia(),
      waitForDelay(timeoutMs),
    ]);
    return this.refreshView(view);
  }

  refreshView(view: SectionView): boolean {
    const isStale = this.staleViews.delete(view) && view.frame.isConnected;
    if (isStale) view.applyLayout(this.layout);
    return isStale;
  }

  private scheduleResize(content: SectionContent): void {
    const view = this.findView(content.index);
    if (view?.content !== content || this.staleViews.has(view)) return;
    this.staleViews.add(view);
    // The page must return to its anchor before the displaced text is painted.
    requestAnimationFrame(() => this.options.onViewResize(view));
  }

  private resizeStage(): void {
    const { stageWidth, stageHeight, appearance } = this.layout;
    const { top, left } = appearance.insets;
    Object.assign(this.stage.style, {
      top: `${top}px`,
      left: `${left}px`,
      width: `${stageWidth}px`,
      height: `${stageHeight}px`,
    });
  }

  private async installFont(view: SectionView, { appearance }: PageLayout): Promise<void> {
    if (view instanceof ReflowableView)
      await this.options.fonts.installFont(view.document, appearance.font, view.content.text);
  }

  private async createView(
    index: number,
    getPriorityOffset: (content: SectionContent) => number,
  ): Promise<SectionView> {
    const { book, stage, fonts, labels, onViewLoad } = this.options;
    const content = await book.loadSection(index);
    const isFixedLayout = Boolean(book.sections[index]?.isFixedLayout) && !content.isDamaged;
    const scheduleResize = (): void => this.scheduleResize(content);
    const resources = new SectionResources(this.bookResources, content, scheduleResize);
    if (content.isDamaged) content.body.textContent = labels.damagedSection;
    if (book.language && !content.root.hasAttribute('xml:lang'))
      content.root.lang ||= book.language;
    const styles = resources.loadStyles(isFixedLayout);
    const media = resources.loadPageMedia(getPriorityOffset(content));
    const timeout = waitForDelay(MEDIA_TIMEOUT_MS);

    const view = new (isFixedLayout ? FixedView : ReflowableView)(content, stage, labels.section);

    await Promise.all([styles, fonts.loadFaces(this.layout.appearance.font, content.text.value)]);
    // A frame painted during the wait would lay the whole section out with the wrong styles.
    content.root.hidden = true;
    view.mountContent();
    await Promise.race([media, timeout]);
    content.root.hidden = false;
    await this.installFont(view, this.layout);
    view.applyLayout(this.layout);
    // The first layout starts the load of the publisher's fonts that the text uses.
    const loadingFaces = [...view.document.fonts].filter((face) => face.status === 'loading');
    if (loadingFaces.length > 0) {
      await Promise.race([
        Promise.allSettled(loadingFaces.map((face) => face.loaded)).then(scheduleResize),
        timeout,
      ]);
      view.applyLayout(this.layout);
    }
    view.document.addEventListener('toggle', scheduleResize, { capture: true });
    let allMedia: Promise<void> | undefined;
    const loadAllMedia = (): Promise<void> =>
      (allMedia ??= media.then(() => resources.loadRemainingMedia()));
    setTimeout(loadAllMedia, REMAINING_MEDIA_DELAY_MS);
    this.entries.set(index, { view, resources, loadAllMedia });
    onViewLoad(view);
    return view;
  }
}
