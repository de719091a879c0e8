import type { Rect, Size } from '@endleaf/contracts/geometry';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { getBoundingRect } from '../geometry';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;
type Matrix = [number, number, number, number, number, number];

/** Text on one baseline. Lengths are points from the top left of the page as it is displayed. */
export interface TextRun {
  text: string;
  /** The start of the baseline. */
  x: number;
  y: number;
  /** The extent along the baseline. */
  length: number;
  fontSize: number;
  /** The direction of the baseline, in radians clockwise from left-to-right. */
  angle: number;
  isLineEnd: boolean;
}

export interface PageText {
  pageIndex: number;
  size: Size;
  /** One per text item, in the order of the content stream. */
  runs: TextRun[];
}

function convertTextRuns(page: PDFPageProxy, content: TextContent): TextRun[] {
  const [a, b, c, d, e, f] = page.getViewport({ scale: 1 }).transform as Matrix;
  return content.items
    .filter((item) => 'str' in item)
    .map((item) => {
      const [advanceX, advanceY, ascentX, ascentY, originX, originY] = item.transform as Matrix;
      const isVertical = content.styles[item.fontName]?.vertical ?? false;
      const angle = Math.atan2(b * advanceX + d * advanceY, a * advanceX + c * advanceY);
      return {
        text: item.str,
        x: a * originX + c * originY + e,
        y: b * originX + d * originY + f,
        length: (isVertical ? item.height : item.width) * page.userUnit,
        fontSize: Math.hypot(ascentX, ascentY) * page.userUnit,
        angle: isVertical ? angle + Math.PI / 2 : angle,
        isLineEnd: item.hasEOL,
      };
    });
}

/** pdf.js misses the line end before a stamp or header that is drawn as a separate object. */
function markLineEnds(runs: readonly TextRun[]): void {
  let previous: TextRun | undefined;
  for (const run of runs) {
    if (run.text.trim() !== '') {
      if (previous) {
        const { x, y, angle, fontSize } = previous;
        const baselineDistance = (run.y - y) * Math.cos(angle) - (run.x - x) * Math.sin(angle);
        previous.isLineEnd = Math.abs(baselineDistance) > 0.7 * Math.max(run.fontSize, fontSize);
      }
      previous = run;
    }
    if (run.isLineEnd) previous = undefined;
  }
}

export function isSideways(run: TextRun): boolean {
  return Math.abs(Math.sin(run.angle)) > 0.2;
}

export function convertPageText(page: PDFPageProxy, content: TextContent): PageText {
  const { width, height } = page.getViewport({ scale: 1 });
  const runs = convertTextRuns(page, content);
  markLineEnds(runs);
  return { pageIndex: page.pageNumber - 1, size: { width, height }, runs };
}

export async function readPageText(page: PDFPageProxy): Promise<PageText> {
  return convertPageText(page, await page.getTextContent());
}

/** Estimates the bounds of some characters of `run`, as if all had the same width. */
export function getRunRect(run: TextRun, { start = 0, end = run.text.length } = {}): Rect {
  const [cosine, sine] = [Math.cos(run.angle), Math.sin(run.angle)];
  const corners = [start, end].flatMap((offset) => {
    const advance = (run.length * offset) / run.text.length;
    return [-0.2 * run.fontSize, 0.8 * run.fontSize].map((rise) => ({
      x: run.x + advance * cosine + rise * sine,
      y: run.y + advance * sine - rise * cosine,
    }));
  });
  return getBoundingRect(corners);
}
