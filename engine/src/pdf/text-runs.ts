import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

export type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;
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

/** Returns one run per text item, in the order of the content stream. */
export function convertTextRuns(page: PDFPageProxy, content: TextContent): TextRun[] {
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
