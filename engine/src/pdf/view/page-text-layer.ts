import type { Rect } from '@endleaf/contracts/geometry';
import { type PDFPageProxy, TextLayer } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { createExcerpt, EXCERPT_LENGTH } from '../../text/excerpts';
import { mergeLineRects } from '../geometry';
import { convertPageText, isSideways, type PageText, type TextRun } from '../text/text-runs';
import { joinRuns, type RunSlice, unwrapLines } from '../text/text-search';
import { createBox } from './dom';

/** Overlays are laid out once at this width and scaled, so that zooming does not reflow them. */
export const SHEET_WIDTH = 1200;
/** In line heights. A mark continues over the wide spaces of justified text. */
const MAX_MARK_GAP = 2.5;

/** The transparent, selectable text over one page. Run indexes are also indexes of `spans`. */
export class PageTextLayer {
  readonly element: HTMLElement;
  readonly text: PageText;
  private readonly spans: HTMLElement[];

  private constructor(element: HTMLElement, text: PageText, spans: HTMLElement[]) {
    this.element = element;
    this.text = text;
    this.spans = spans;
  }

  static async loadLayer(page: PDFPageProxy): Promise<PageTextLayer> {
    const content = await page.getTextContent();
    const text = convertPageText(page, content);
    const viewport = page.getViewport({ scale: SHEET_WIDTH / text.size.width });
    const container = createBox('text-layer');
    container.style.setProperty('--total-scale-factor', String(viewport.scale * page.userUnit));
    const layer = new TextLayer({ textContentSource: content, container, viewport });
    await layer.render();
    return new PageTextLayer(container, text, layer.textDivs);
  }

  /** Returns the parts of this page's runs that `range` covers. */
  sliceRange(range: Range): RunSlice[] {
    return this.spans.flatMap(({ firstChild: node }, runIndex) => {
      if (!(node instanceof Text) || !range.intersectsNode(node)) return [];
      const start = node === range.startContainer ? range.startOffset : 0;
      const end = node === range.endContainer ? range.endOffset : node.length;
      return start < end ? { runIndex, start, end } : [];
    });
  }

  /** Returns the text from the first slice to the last, with its line breaks. */
  readSlices(slices: readonly RunSlice[]): string {
    const [first, last] = [slices[0], slices.at(-1)];
    if (!first || !last) return '';
    const { runs } = this.text;
    const lastText = runs[last.runIndex]?.text.slice(0, last.end) ?? '';
    return (joinRuns(runs.slice(first.runIndex, last.runIndex)) + lastText).slice(first.start);
  }

  /** Returns one rectangle per line, in screen coordinates. */
  measureSlices(slices: readonly RunSlice[]): Rect[] {
    const range = document.createRange();
    const rects = slices.flatMap(({ runIndex, start, end }) => {
      const node = this.spans[runIndex]?.firstChild;
      if (!node?.textContent?.slice(start, end).trim()) return [];
      range.setStart(node, start);
      range.setEnd(node, end);
      const { x, y, width, height } = range.getBoundingClientRect();
      return width > 0 && height > 0 ? { x, y, width, height } : [];
    });
    const isHorizontal = slices.every(
      ({ runIndex }) => !isSideways(this.text.runs[runIndex] as TextRun),
    );
    return isHorizontal ? mergeLineRects(rects, MAX_MARK_GAP) : rects;
  }

  /** Returns the first words below `top`, which is a fraction of the page height. */
  readExcerpt(top: number): string {
    const { runs, size } = this.text;
    const visibleRuns = runs.filter((run) => run.y - run.fontSize >= top * size.height);
    return createExcerpt(unwrapLines(joinRuns(visibleRuns.slice(0, EXCERPT_LENGTH))).trim());
  }
}
