import type { SpineSection } from 'foliate-js/epub.js';
import {
  type CfiPath,
  fromRange,
  isCFI,
  joinIndir,
  parse,
  type ParsedCfi,
  toRange,
} from 'foliate-js/epubcfi.js';
import { getPathKey } from '../../archive/epub-paths';
import type { Book } from '../model/book.types';
import type { SectionText, TextSpan } from '../model/section-text';

function getCommonPath(cfi: ParsedCfi): CfiPath {
  return 'parent' in cfi ? cfi.parent : cfi;
}

/** Returns the step that selects the `itemref`, as in `epubcfi(/6/<step>!...)`. */
function getSpineStep(cfi: string): string | undefined {
  return /^epubcfi\(\/\d+(?:\[.*?\])?\/(\d+)/.exec(cfi)?.[1];
}

/** A locator is a CFI, or an archive path with an optional fragment. */
export function createSectionFinder(sections: SpineSection[]): Book['findSectionIndex'] {
  const indicesByStep = new Map(sections.map(({ cfi }, index) => [getSpineStep(cfi), index]));
  const indicesByPath = new Map(
    sections.map(({ id }, index) => [getPathKey(id), index] as const).reverse(),
  );
  return (locator) =>
    (isCFI.test(locator)
      ? indicesByStep.get(getSpineStep(locator))
      : indicesByPath.get(getPathKey(locator.replace(/#[^#]*$/, '')))) ?? null;
}

export function createCfi(sectionCfi: string, range: Range | null): string {
  return range ? joinIndir(sectionCfi, fromRange(range)) : sectionCfi;
}

export function findFragmentElement(locator: string, root: Element): Element | null {
  const fragment = /#([^#]+)$/.exec(locator)?.[1];
  if (fragment === undefined) return null;
  return (
    root.ownerDocument.getElementById(fragment) ??
    root.querySelector(`a[name="${CSS.escape(fragment)}"]`)
  );
}

export function resolveEpubLocator(
  locator: string,
  root: Element,
  text: SectionText,
): TextSpan | null {
  if (!isCFI.test(locator)) {
    const element = findFragmentElement(locator, root);
    const start = element ? text.getOffset(element, 0, 'start') : 0;
    return { start, end: start };
  }
  try {
    const cfi = parse(locator);
    const path = getCommonPath(cfi);
    path.shift();
    return path.length === 0
      ? { start: 0, end: 0 }
      : text.getSpan(toRange(root.ownerDocument, cfi));
  } catch {
    // foliate-js throws when a step or an offset does not exist in the document.
    return null;
  }
}
