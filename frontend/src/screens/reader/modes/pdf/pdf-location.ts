import type { PdfViewportChange } from '@endleaf/contracts/engine/pdf';
import { getPageProgress, parsePdfLocator } from '@endleaf/contracts/engine/pdf-locator';
import type { ContentsEntry, ReaderLocation } from '@endleaf/contracts/engine/reader';

/** An outline entry with the number of pages before it. */
export interface Section {
  label: string;
  contentsIndex: number;
  progress: number;
}

/** Absorbs the rounding of locators and scroll offsets, in pages. */
const PROGRESS_TOLERANCE = 0.003;

export function getLocatorProgress(locator: string): number {
  return getPageProgress(parsePdfLocator(locator));
}

export function listSections(outline: readonly ContentsEntry[]): Section[] {
  return outline.map(({ label, locator }, contentsIndex) => ({
    label,
    contentsIndex,
    progress: getLocatorProgress(locator),
  }));
}

/** Returns the section that starts last at or before `progress`. An outline can be in any order. */
export function findSection(sections: readonly Section[], progress: number): Section | undefined {
  let current: Section | undefined;
  for (const section of sections) {
    const hasStarted = section.progress <= progress + PROGRESS_TOLERANCE;
    if (hasStarted && section.progress >= (current?.progress ?? 0)) current = section;
  }
  return current;
}

export function describeLocation(
  { locator, pageCount, progress, isAtEnd, excerpt }: PdfViewportChange,
  sections: readonly Section[],
  bookmarkLocators: readonly string[],
): ReaderLocation {
  const section = findSection(sections, progress);
  const pageIndex = Math.floor(progress);
  return {
    locator,
    pageIndex,
    percent: isAtEnd ? 100 : (progress / pageCount) * 100,
    sectionLabel: section?.label ?? '',
    contentsIndex: section?.contentsIndex,
    excerpt,
    isAtEnd,
    // Two pages can share the screen. A bookmark belongs to the one that the status line names.
    visibleBookmarkLocators: bookmarkLocators.filter(
      (bookmarkLocator) => parsePdfLocator(bookmarkLocator).pageIndex === pageIndex,
    ),
  };
}
