import type { BookMarks } from '@endleaf/contracts/engine/book';
import type { ViewRect } from '@endleaf/contracts/engine/reader';
import type { Point } from '@endleaf/contracts/geometry';
import type { Book } from '../model/book.types';
import { MAX_MATCH_COUNT } from '../model/search-book';
import type { TextSpan } from '../model/section-text';
import type { TextMatcher } from '../model/text-search';
import type { VisibleSpan } from '../renderers/renderer.types';
import type { SectionView } from '../view/section-view';
import { getVisibleBounds, listTextRects } from './span-rects';

const SEARCH_STYLE = 'background-color: #FF9F43; color: #000';
const NOTE_STYLE = 'text-decoration: underline dotted';
/** Covers the gap between the lines of a highlight. */
const HIT_TOLERANCE = 5;

type Highlight = BookMarks['highlights'][number];

/** Draws highlights and search matches with the CSS Custom Highlight API, which follows every reflow. */
export class PageMarks {
  marks: BookMarks;
  findMatches: TextMatcher | null = null;
  private readonly book: Book;
  private readonly styleElements = new WeakMap<SectionView, HTMLStyleElement>();

  constructor(book: Book, marks: BookMarks) {
    this.book = book;
    this.marks = marks;
  }

  drawMarks(view: SectionView, isDark: boolean): void {
    const { text } = view.content;
    const frameWindow = view.document.defaultView;
    if (!frameWindow) return;
    const registry = frameWindow.CSS.highlights;
    let css = '';
    function addRange(name: string, style: string, span: TextSpan): void {
      const range = text.createRange(span);
      if (!range || !frameWindow) return;
      if (!registry.has(name)) {
        registry.set(name, new frameWindow.Highlight());
        css += `::highlight(${name}) { ${style} }`;
      }
      registry.get(name)?.add(range);
    }

    // WebKit repaints when a highlight is emptied, but not when it leaves the registry.
    registry.forEach((highlight) => highlight.clear());
    registry.clear();
    for (const { color, hasNote, span } of this.resolveHighlights(view)) {
      addRange(
        `highlight-${color.slice(1)}`,
        `background-color: ${color}${isDark ? '59' : '8C'}`,
        span,
      );
      if (hasNote) addRange('note', NOTE_STYLE, span);
    }
    for (const span of this.findMatches?.(text.value, MAX_MATCH_COUNT) ?? [])
      addRange('search', SEARCH_STYLE, span);

    const style = this.styleElements.get(view) ?? view.document.createElement('style');
    this.styleElements.set(view, style);
    if (style.textContent !== css) view.document.head.appendChild(style).textContent = css;
  }

  /** `point` is in the view's coordinates. Of overlapping highlights, the shortest is found. */
  findHighlight(
    view: SectionView,
    { x, y }: Point,
  ): { annotationId: string; rect: ViewRect } | null {
    const containsPoint = ({ left, right, top, bottom }: DOMRect): boolean =>
      Math.max(left - x, x - right, top - y, y - bottom) <= HIT_TOLERANCE;
    const highlight = this.resolveHighlights(view)
      .sort(
        (first, second) =>
          first.span.end - first.span.start - (second.span.end - second.span.start),
      )
      .find(({ span }) => listTextRects(view, span).some(containsPoint));
    return highlight
      ? { annotationId: highlight.id, rect: getVisibleBounds(view, highlight.span) }
      : null;
  }

  listVisibleBookmarks(spans: VisibleSpan[], currentLocator: string): string[] {
    return this.marks.bookmarkLocators.filter((locator) => {
      const sectionIndex = this.book.findSectionIndex(locator);
      const span = spans.find(({ content }) => content.index === sectionIndex);
      const offset = span?.content.resolveLocator(locator)?.start ?? -1;
      return (
        locator === currentLocator ||
        (span !== undefined && offset >= span.start && offset < span.end)
      );
    });
  }

  private resolveHighlights({ content }: SectionView): (Highlight & { span: TextSpan })[] {
    return this.marks.highlights.flatMap((highlight) => {
      const span =
        this.book.findSectionIndex(highlight.locator) === content.index
          ? content.resolveLocator(highlight.locator)
          : null;
      return span ? { ...highlight, span } : [];
    });
  }
}
