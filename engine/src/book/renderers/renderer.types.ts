import type { BookPosition, SectionContent } from '../model/book.types';
import type { TextSpan } from '../model/section-text';

export type Step = -1 | 1;

/** A position in a section that may not be loaded yet. */
export interface PositionTarget {
  sectionIndex: number;
  resolveOffset(content: SectionContent): number;
}

export interface VisibleSpan extends TextSpan {
  content: SectionContent;
}

/** Arranges section views on the stage. The caller runs one asynchronous operation at a time. */
export interface Renderer {
  showPosition(target: PositionTarget): Promise<BookPosition>;
  /** Resolves to the first position on the new page, or to null at the start or end of the book. */
  turnPage(step: Step): Promise<BookPosition | null>;
  listVisibleSpans(): VisibleSpan[];
  isAtEnd(): boolean;
  destroy(): void;
}
