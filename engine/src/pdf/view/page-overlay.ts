import type { HighlightMark } from '@endleaf/contracts/engine/reader';
import { denormalizeRect, type Rect, type Size } from '@endleaf/contracts/geometry';
import { AnnotationType, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { getBoundingRect, getUncroppedRect, normalizeRect } from '../geometry';
import { type Destination, isPageAction } from '../pdf-structure';
import { findPageMatches } from '../text/text-search';
import { createBox, positionElement } from './dom';
import type { PageGeometry } from './page-geometry';
import { PageTextLayer, SHEET_WIDTH } from './page-text-layer';

export type PageHighlight = HighlightMark & { rects: Rect[] };

/** Something on a page that reacts to a tap. */
export type TapTarget = { rects: Rect[] } & (
  { annotationId: string } | { url: string } | { destination: Destination }
);

export interface SearchMarks {
  pattern: RegExp | null;
  /** The locator of the match that the user went to. */
  currentLocator: string | null;
}

interface LinkAnnotation {
  annotationType: number;
  rect: [number, number, number, number];
  url?: string;
  dest?: Destination;
  action?: string;
}

async function readLinks(page: PDFPageProxy): Promise<TapTarget[]> {
  const viewport = page.getViewport({ scale: 1 });
  const annotations = (await page.getAnnotations()) as LinkAnnotation[];
  return annotations.flatMap(({ annotationType, rect, url, dest, action }): TapTarget | [] => {
    if (annotationType !== AnnotationType.LINK) return [];
    const corners = [rect.slice(0, 2), rect.slice(2)].map(([pdfX = 0, pdfY = 0]) => {
      const [x = 0, y = 0] = viewport.convertToViewportPoint(pdfX, pdfY);
      return { x: x / viewport.width, y: y / viewport.height };
    });
    const rects = [getBoundingRect(corners)];
    if (url) return { rects, url };
    if (action && isPageAction(action))
      return { rects, destination: { action, pageIndex: page.pageNumber - 1 } };
    return dest ? { rects, destination: dest } : [];
  });
}

function createMark(className: string, rects: readonly Rect[]): HTMLElement {
  const lines = rects.map((rect) => positionElement(createBox('line'), rect, 'fractions'));
  return createBox(className, ...lines);
}

/** Everything over a page's pixels. Rectangles are fractions of the uncropped page. */
export class PageOverlay {
  private readonly highlightLayer = createBox('marks');
  private readonly matchLayer = createBox('marks');
  readonly element = createBox('sheet', this.highlightLayer, this.matchLayer);
  textLayer: PageTextLayer | undefined;
  private links: TapTarget[] = [];
  private highlights: readonly PageHighlight[] = [];

  fitToPage(pageSize: Size, { size, crop }: PageGeometry): void {
    const { x, y, width, height } = getUncroppedRect({ ...pageSize, x: 0, y: 0 }, crop);
    const sheetHeight = (SHEET_WIDTH * size.height) / size.width;
    const { style } = this.element;
    style.width = `${SHEET_WIDTH}px`;
    style.height = `${sheetHeight}px`;
    style.transform = `matrix(${width / SHEET_WIDTH}, 0, 0, ${height / sheetHeight}, ${x}, ${y})`;
  }

  /** A page whose text or links fail to parse is still displayed without them. */
  async loadContent(page: PDFPageProxy, internalLinkLabel: string): Promise<void> {
    [this.textLayer, this.links] = await Promise.all([
      PageTextLayer.loadLayer(page).catch(() => undefined),
      readLinks(page).catch(() => []),
    ]);
    if (this.textLayer) this.element.append(this.textLayer.element);
    // Taps are matched by position. These elements serve assistive technology.
    for (const link of this.links) {
      const element = positionElement(createBox('link'), link.rects[0] as Rect, 'fractions');
      element.role = 'link';
      element.ariaLabel = 'url' in link ? link.url : internalLinkLabel;
      this.element.append(element);
    }
  }

  showHighlights(highlights: readonly PageHighlight[]): void {
    this.highlights = highlights;
    const marks = highlights.map(({ rects, color, hasNote }) => {
      const mark = createMark(hasNote ? 'highlight has-note' : 'highlight', rects);
      mark.style.color = color;
      return mark;
    });
    this.replaceMarks(this.highlightLayer, marks);
  }

  showMatches({ pattern, currentLocator }: SearchMarks): void {
    const { textLayer } = this;
    if (!textLayer) return;
    const marks = (pattern ? findPageMatches(textLayer.text, pattern) : []).map(
      ({ match, slices }) =>
        createMark(
          match.locator === currentLocator ? 'match is-current' : 'match',
          this.convertScreenRects(textLayer.measureSlices(slices)),
        ),
    );
    this.replaceMarks(this.matchLayer, marks);
  }

  convertScreenRects(screenRects: readonly Rect[]): Rect[] {
    const frame = this.element.getBoundingClientRect();
    return screenRects.map((rect) => normalizeRect(rect, frame));
  }

  /** Returns the targets in screen coordinates, links first and then the uppermost highlight. */
  listTapTargets(): TapTarget[] {
    const frame = this.element.getBoundingClientRect();
    const highlights = this.highlights.map(({ id, rects }) => ({ annotationId: id, rects }));
    return [...this.links, ...highlights.reverse()].map((target) => ({
      ...target,
      rects: target.rects.map((rect) => denormalizeRect(rect, frame)),
    }));
  }

  private replaceMarks(layer: HTMLElement, marks: HTMLElement[]): void {
    layer.replaceChildren(...marks);
    // Blending costs a compositing pass, so only a page with marks has it.
    const hasMarks = this.highlightLayer.hasChildNodes() || this.matchLayer.hasChildNodes();
    this.element.classList.toggle('has-marks', hasMarks);
  }
}
