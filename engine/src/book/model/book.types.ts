import type { ContentsEntry } from '@endleaf/contracts/engine/reader';
import type { SectionText, TextSpan } from './section-text';

export interface BookSection {
  /** The section's share of the book: bytes of markup for EPUB, characters for TXT. */
  weight: number;
  isFixedLayout: boolean;
  spreadSide?: 'left' | 'right' | 'center';
}

/** A parsed section. Its nodes are inert until a view adopts them, and stay valid afterwards. */
export interface SectionContent {
  index: number;
  root: HTMLElement;
  body: HTMLElement;
  text: SectionText;
  /** Whether the section's file is missing or unreadable. The section is then empty. */
  isDamaged: boolean;
  /** Returns a position locator for an empty span, and a range locator for any other. */
  createLocator(span: TextSpan): string;
  /** Returns null when the locator addresses nothing in this section. */
  resolveLocator(locator: string): TextSpan | null;
}

export interface BookContentsEntry extends ContentsEntry {
  sectionIndex: number;
}

/** An open EPUB or TXT file. It renders nothing, so it also works in a hidden document. */
export interface Book {
  sections: readonly BookSection[];
  contents: readonly BookContentsEntry[];
  language: string | undefined;
  isRightToLeft: boolean;
  /** Parses the section again on each call. Equal calls give equal text and offsets. */
  loadSection(index: number): Promise<SectionContent>;
  /** Returns null when the locator does not belong to this book. */
  findSectionIndex(locator: string): number | null;
  /** Returns null for a missing or unreadable resource. `path` is relative to the archive root. */
  loadResource(path: string): Promise<BookResource | null>;
}

export interface BookResource {
  bytes: Uint8Array<ArrayBuffer>;
  mediaType: string;
}

export interface BookPosition {
  content: SectionContent;
  /** An offset in `content.text.value`. */
  offset: number;
}
