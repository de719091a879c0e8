import type { ViewRect } from '@endleaf/contracts/engine/reader';
import type { TextSpan } from '../model/section-text';
import type { SectionView } from '../view/section-view';

/** Returns the line boxes of a span in the view's coordinates, without the boxes of whole blocks. */
export function listTextRects({ content: { text } }: SectionView, span: TextSpan): DOMRect[] {
  return text.segments
    .slice(text.findSegmentIndex(span.start), text.findSegmentIndex(span.end) + 1)
    .flatMap((segment) => {
      const [start, end] = [Math.max(span.start, segment.start), Math.min(span.end, segment.end)];
      return start < end ? [...(text.createRange({ start, end })?.getClientRects() ?? [])] : [];
    });
}

/** Returns the bounds, in window coordinates, of the part of a span that is on screen. */
export function getVisibleBounds(view: SectionView, span: TextSpan): ViewRect {
  const rects = listTextRects(view, span)
    .map((rect) => view.getWindowRect(rect))
    .filter(
      ({ x, y, width, height }) =>
        x + width > 0 && x < innerWidth && y + height > 0 && y < innerHeight,
    );
  if (rects.length === 0) return { x: innerWidth / 2, y: innerHeight / 2, width: 0, height: 0 };
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  return {
    x,
    y,
    width: Math.max(...rects.map((rect) => rect.x + rect.width)) - x,
    height: Math.max(...rects.map((rect) => rect.y + rect.height)) - y,
  };
}
