import { findFirstIndex } from '../model/binary-search';
import type { SectionContent } from '../model/book.types';
import { getEnclosingElement, isElement } from '../model/section-text';
import { OVERFLOW_ATTRIBUTE } from './reflowable-styles';

const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{M}]/gu;

/** Maps a rectangle, relative to the section's root, to a distance along the reading direction. */
export type FlowProjection = (rect: DOMRect) => number;

/** Relates text offsets to distances from the start of a laid-out section. */
export class TextGeometry {
  private readonly content: SectionContent;
  private readonly projectRect: FlowProjection;
  private readonly range: Range;

  constructor(content: SectionContent, projectRect: FlowProjection) {
    this.content = content;
    this.projectRect = projectRect;
    this.range = content.root.ownerDocument.createRange();
  }

  measureRect({ x, y, width, height }: DOMRect): number {
    const origin = this.content.root.getBoundingClientRect();
    return this.projectRect(new DOMRect(x - origin.x, y - origin.y, width, height));
  }

  /** Returns the first rendered character or object at or after `minOffset`, or null if none follows. */
  measureOffset(minOffset: number): { offset: number; distance: number } | null {
    const { text } = this.content;
    let index = text.findSegmentIndex(minOffset);
    for (let segment = text.segments[index]; segment; segment = text.segments[++index]) {
      const { node, start } = segment;
      let offset = start;
      if (!isElement(node)) {
        VISIBLE_CHARACTER.lastIndex = Math.max(0, minOffset - start);
        const match = VISIBLE_CHARACTER.exec(node.data);
        if (!match) continue;
        this.range.setStart(node, match.index);
        this.range.setEnd(node, match.index + match[0].length);
        offset += match.index;
      }
      const scrollArea = getEnclosingElement(node).closest(`[${OVERFLOW_ATTRIBUTE}]`);
      const rects = [...(scrollArea ?? (isElement(node) ? node : this.range)).getClientRects()];
      // At the start of a line, browsers add a rectangle for the end of the previous line.
      const rect = rects.findLast(({ width, height }) => width > 0 && height > 0) ?? rects[0];
      const distance = rect ? this.measureRect(rect) : -Infinity;
      // Publishers hide headings by moving them far off the page.
      if (rect && distance > -rect.height) return { offset, distance: Math.max(0, distance) };
    }
    return null;
  }

  /** Returns the offset of the first content at or beyond `distance`, or the length of the text. */
  findOffset(distance: number): number {
    return (
      this.measureOffset(this.findBoundary(distance))?.offset ?? this.content.text.value.length
    );
  }

  /** Returns the distance of the last rendered content. */
  measureEnd(): number {
    const lastText = this.measureOffset(Math.max(0, this.findBoundary(Infinity) - 1));
    // A float or a table cell can end after the last character does.
    return Array.from(this.content.body.querySelectorAll('img, table')).reduce(
      (distance, element) => {
        const rect = element.closest(`[${OVERFLOW_ATTRIBUTE}]`)
          ? undefined
          : [...element.getClientRects()].at(-1);
        return rect ? Math.max(distance, this.measureRect(rect)) : distance;
      },
      lastText?.distance ?? 0,
    );
  }

  private findBoundary(distance: number): number {
    return findFirstIndex(
      this.content.text.value.length,
      (offset) => (this.measureOffset(offset)?.distance ?? Infinity) >= distance,
    );
  }
}
