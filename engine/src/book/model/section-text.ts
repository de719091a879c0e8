import { clampValue } from '@endleaf/contracts/geometry';
import { findFirstElementIndex } from './binary-search';

/** UTF-16 offsets. `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

/** A text node, or an element such as an image or a formula that is addressed as a whole. */
export interface TextSegment extends TextSpan {
  node: Text | Element;
}

/** Stands for an image or other embedded object, so that a page without text has an offset. */
const OBJECT_CHARACTER = '\uFFFC';

const createNameSet = (names: string): Set<string> => new Set(names.split(' '));
const SKIPPED_ELEMENTS = createNameSet('script style template title rt rp case');
const ATOMIC_ELEMENTS = createNameSet('img svg math video audio');
const BLOCK_ELEMENTS = createNameSet(
  'address article aside blockquote body br caption center dd details div dl dt figcaption figure footer h1 h2 h3 h4 h5 h6 header hgroup hr li main nav ol p pre section summary table td th tr ul',
);

/** `instanceof` is unreliable here, because nodes move between frames. */
export function isElement(node: Node): node is Element {
  return node.nodeType === Node.ELEMENT_NODE;
}

export function isBlockElement(element: Element): boolean {
  return BLOCK_ELEMENTS.has(element.localName);
}

export function getEnclosingElement(node: Node): Element {
  return isElement(node) ? node : (node.parentElement as Element);
}

function getAtomicText(element: Element): string {
  const tokens = [...element.querySelectorAll('mi, mn, mo, mtext, text')];
  const text = tokens.map((token) => token.textContent).join(' ');
  return text.replace(/\s+/g, ' ').trim() || OBJECT_CHARACTER;
}

/** The readable text of a section, with the mapping between its offsets and DOM positions. */
export class SectionText {
  /** Blocks end with a line feed. Ruby annotations are omitted, and white space is not collapsed. */
  readonly value: string;
  readonly segments: readonly TextSegment[];

  constructor(container: Element) {
    const parts: string[] = [];
    const segments: TextSegment[] = [];
    let length = 0;
    let isAtBlockStart = true;

    function appendSegment(node: Text | Element, text: string): void {
      if (text === '' || (isAtBlockStart && !/\S/.test(text))) return;
      segments.push({ node, start: length, end: length + text.length });
      parts.push(text);
      length += text.length;
      isAtBlockStart = false;
    }

    function endBlock(): void {
      if (isAtBlockStart) return;
      parts.push('\n');
      length += 1;
      isAtBlockStart = true;
    }

    function visitChildren(parent: Element, isPreformatted: boolean): void {
      for (let node = parent.firstChild; node; node = node.nextSibling) {
        if (node.nodeType === Node.TEXT_NODE || node.nodeType === Node.CDATA_SECTION_NODE) {
          const { data } = node as Text;
          appendSegment(node as Text, isPreformatted ? data : data.replace(/[\t\n\r]/g, ' '));
        } else if (isElement(node) && ATOMIC_ELEMENTS.has(node.localName)) {
          appendSegment(node, getAtomicText(node));
        } else if (isElement(node) && !SKIPPED_ELEMENTS.has(node.localName)) {
          const isBlock = isBlockElement(node);
          if (isBlock) endBlock();
          visitChildren(node, isPreformatted || node.localName === 'pre');
          if (isBlock) endBlock();
        }
      }
    }

    visitChildren(container, false);
    this.value = parts.join('');
    this.segments = segments;
  }

  /** Returns the index of the segment that contains or follows `offset`, or the segment count. */
  findSegmentIndex(offset: number): number {
    return findFirstElementIndex(this.segments, (segment) => segment.end > offset);
  }

  /** Converts a DOM position. Inside an atomic element, `edge` selects the element's start or end. */
  getOffset(container: Node, containerOffset: number, edge: keyof TextSpan): number {
    const point = (container.ownerDocument as Document).createRange();
    point.setStart(container, containerOffset);
    const segment =
      this.segments[
        findFirstElementIndex(
          this.segments,
          ({ node }) => node.contains(container) || point.comparePoint(node, 0) >= 0,
        )
      ];
    if (!segment) return this.value.length;
    if (!segment.node.contains(container)) return segment.start;
    return isElement(segment.node) ? segment[edge] : segment.start + containerOffset;
  }

  getSpan(range: AbstractRange): TextSpan {
    const start = this.getOffset(range.startContainer, range.startOffset, 'start');
    return {
      start,
      end: range.collapsed ? start : this.getOffset(range.endContainer, range.endOffset, 'end'),
    };
  }

  /** Returns a range whose ends lie inside segments, or null when the section has no segment. */
  createRange({ start, end }: TextSpan): Range | null {
    const first = this.segments[this.findSegmentIndex(start)] ?? this.segments.at(-1);
    if (!first) return null;
    const range = first.node.ownerDocument.createRange();
    range.setStart(
      first.node,
      isElement(first.node) ? 0 : clampValue(start, first.start, first.end) - first.start,
    );
    range.collapse(true);
    const last =
      this.segments[findFirstElementIndex(this.segments, (segment) => segment.start >= end) - 1];
    if (last && end > start && last.start >= first.start) {
      range.setEnd(
        last.node,
        isElement(last.node) ? last.node.childNodes.length : Math.min(end, last.end) - last.start,
      );
    }
    return range;
  }

  /** Returns the words of a span as a reader would copy them, with one line per block. */
  getQuote({ start, end }: TextSpan): string {
    return normalizeSpaces(this.value.slice(start, end))
      .replace(/ ?\n\s*/g, '\n')
      .trim();
  }
}

/** Collapses spaces, and removes object placeholders and invisible line-breaking controls. */
export function normalizeSpaces(text: string): string {
  return text.replace(/[\uFFFC\u00AD\u200B\u2060\uFEFF]/g, '').replace(/ {2,}/g, ' ');
}
