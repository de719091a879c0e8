import type {
  BookAppearance,
  BookContract,
  BookLabels,
  BookMarks,
} from '@endleaf/contracts/engine/book';
import type { LocationChange, ReaderLocation } from '@endleaf/contracts/engine/reader';
import { isExternalUrl } from '../../archive/epub-paths';
import { createExcerpt, EXCERPT_LENGTH } from '../../text/excerpts';
import type { DocumentHost } from '../../host/connect-document';
import { extractFootnote, isNoteReference } from '../epub/footnotes';
import { LINK_ATTRIBUTE } from '../epub/sanitize-section';
import { ImageViewer } from '../input/image-viewer';
import { PageInput } from '../input/page-input';
import { BookProgress } from '../model/book-progress';
import type { Book, BookPosition } from '../model/book.types';
import { searchBook } from '../model/search-book';
import { createTextMatcher } from '../model/text-search';
import type { ReaderFonts } from '../view/reader-fonts';
import { ViewPool } from '../view/view-pool';
import { BookNavigator, computeWindowLayout } from './book-navigator';
import { PageMarks } from './page-marks';
import { SelectionTracker } from './selection-tracker';

export interface SessionOptions {
  host: DocumentHost<BookContract>;
  book: Book;
  fonts: ReaderFonts;
  appearance: BookAppearance;
  marks: BookMarks;
  labels: BookLabels;
}

/** Connects an open book to the screen and reports what the user does to the app. */
export class BookSession {
  readonly navigator: BookNavigator;
  readonly selection: SelectionTracker;
  readonly imageViewer: ImageViewer;
  private readonly host: DocumentHost<BookContract>;
  private readonly book: Book;
  private readonly progress: BookProgress;
  private readonly pageMarks: PageMarks;
  private readonly pool: ViewPool;
  private readonly input: PageInput;
  private isDark: boolean;
  private activeSearchId: number | null = null;

  constructor({ host, book, fonts, appearance, marks, labels }: SessionOptions) {
    const stage = document.body.appendChild(document.createElement('main'));
    this.host = host;
    this.book = book;
    this.isDark = appearance.theme === 'dark';
    this.progress = new BookProgress(book);
    this.pageMarks = new PageMarks(book, marks);
    this.imageViewer = new ImageViewer(
      labels,
      (isOpen) => void host.emitEvent('imageViewerChange', { isOpen }),
    );
    this.pool = new ViewPool(
      {
        book,
        stage,
        fonts,
        labels,
        onViewLoad: (view) => {
          this.input.attachListeners(view);
          this.selection.attachListeners(view);
          this.pageMarks.drawMarks(view, this.isDark);
        },
        onViewResize: (view) => void this.navigator.updateView(view),
      },
      computeWindowLayout(this.restrictFlow(appearance)),
    );
    this.navigator = new BookNavigator({
      pool: this.pool,
      progress: this.progress,
      onMove: (anchor, cause) => this.handleMove(anchor, cause),
      onEndReached: () => void host.emitEvent('endReached', {}),
    });
    this.selection = new SelectionTracker({
      navigator: this.navigator,
      progress: this.progress,
      onChange: (selection) => void host.emitEvent('selectionChange', selection),
    });
    this.input = new PageInput({
      stage,
      navigator: this.navigator,
      imageViewer: this.imageViewer,
      hasSelection: () => this.selection.hasSelection(),
      clearSelection: () => this.selection.clearSelection(),
      pressHighlight: (view, point) => {
        const press = this.pageMarks.findHighlight(view, point);
        if (press) void host.emitEvent('annotationPress', press);
        return press !== null;
      },
      onLinkPress: (link) => void this.followLink(link),
      onToggleBars: () => void host.emitEvent('toggleBars', {}),
    });
    addEventListener('resize', () => void this.navigator.updateLayout());
  }

  describeLocation(anchor: BookPosition): ReaderLocation {
    const { content, offset } = anchor;
    const { renderer } = this.navigator;
    const isAtEnd = renderer.isAtEnd();
    const locator = content.createLocator({ start: offset, end: offset });
    const contentsIndex = this.progress.findContentsIndex(anchor);
    const spans = renderer.listVisibleSpans();
    const start = spans.find((span) => span.content === content)?.start ?? offset;
    const visibleText = content.text
      .getQuote({ start, end: start + 3 * EXCERPT_LENGTH })
      .replaceAll('\n', ' ');
    return {
      locator,
      percent: isAtEnd ? 100 : this.progress.getPercent(anchor),
      sectionLabel: this.book.contents[contentsIndex ?? -1]?.label ?? '',
      contentsIndex,
      excerpt: createExcerpt(visibleText),
      ...(!this.book.sections[content.index]?.isFixedLayout &&
        this.progress.estimateMinutesLeft(anchor)),
      visibleBookmarkLocators: this.pageMarks.listVisibleBookmarks(spans, locator),
      isAtEnd,
    };
  }

  async setAppearance(appearance: BookAppearance): Promise<void> {
    this.isDark = appearance.theme === 'dark';
    this.drawMarks();
    await this.navigator.updateLayout(this.restrictFlow(appearance));
  }

  async setMarks(marks: BookMarks): Promise<void> {
    this.pageMarks.marks = marks;
    this.drawMarks();
    await this.navigator.reportLocation();
  }

  async searchText(searchId: number, query: string): Promise<void> {
    this.activeSearchId = searchId;
    this.pageMarks.findMatches = createTextMatcher(query);
    this.drawMarks();
    await searchBook({
      book: this.book,
      progress: this.progress,
      findMatches: this.pageMarks.findMatches,
      isCancelled: () => this.activeSearchId !== searchId,
      onMatches: (matches) => this.host.emitEvent('searchMatches', { searchId, matches }),
    });
  }

  endSearch(searchId: number): void {
    if (searchId !== this.activeSearchId) return;
    this.activeSearchId = this.pageMarks.findMatches = null;
    this.drawMarks();
  }

  /** A book of mostly fixed pages is paginated, because only that flow has spreads and zoom. */
  private restrictFlow(appearance: BookAppearance): BookAppearance {
    const { sections } = this.book;
    return sections.filter((section) => section.isFixedLayout).length > sections.length / 2
      ? { ...appearance, flow: 'paginated' }
      : appearance;
  }

  private drawMarks(): void {
    for (const view of this.pool.listViews()) this.pageMarks.drawMarks(view, this.isDark);
  }

  private handleMove(anchor: BookPosition, cause: LocationChange['cause']): void {
    if (cause === 'layout' || cause === 'scroll') this.selection.scheduleReport();
    else this.selection.clearSelection();
    this.input.resetZoom();
    void this.host.emitEvent('locationChange', { location: this.describeLocation(anchor), cause });
  }

  private async followLink(link: Element): Promise<void> {
    const target = link.getAttribute(LINK_ATTRIBUTE) ?? '';
    if (isExternalUrl(target)) {
      if (/^(https?|mailto):/i.test(target))
        await this.host.emitEvent('externalLink', { url: target });
      return;
    }
    const sectionIndex = this.book.findSectionIndex(target);
    if (sectionIndex !== null && isNoteReference(link)) {
      const content =
        this.pool.findView(sectionIndex)?.content ?? (await this.book.loadSection(sectionIndex));
      const footnote = extractFootnote(content, target);
      if (footnote) return this.host.emitEvent('footnote', footnote);
    }
    await this.navigator.goTo({ locator: target }, 'link');
  }
}
