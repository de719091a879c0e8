import type { SearchMatch } from '@endleaf/contracts/engine/reader';
import { markCutEnd, markCutStart } from '../../text/excerpts';
import type { BookProgress } from './book-progress';
import type { Book, SectionContent } from './book.types';
import { normalizeSpaces, type TextSpan } from './section-text';
import type { TextMatcher } from './text-search';

export const MAX_MATCH_COUNT = 1000;
const CONTEXT_BEFORE_LENGTH = 40;
const CONTEXT_AFTER_LENGTH = 80;
const TIME_SLICE_MS = 40;

function describeMatch(
  content: SectionContent,
  span: TextSpan,
  progress: BookProgress,
): SearchMatch {
  const { value } = content.text;
  const getText = (start: number, end: number): string =>
    normalizeSpaces(value.slice(start, end)).replace(/\s+/g, ' ').toWellFormed();
  const contextStart = Math.max(0, span.start - CONTEXT_BEFORE_LENGTH);
  const textBefore = getText(contextStart, span.start);
  const contextEnd = span.end + CONTEXT_AFTER_LENGTH;
  const textAfter = getText(span.end, contextEnd);
  return {
    locator: content.createLocator(span),
    sectionLabel: progress.getSectionLabel({ content, offset: span.start }),
    textBefore: contextStart > 0 ? markCutStart(textBefore) : textBefore.trimStart(),
    matchedText: getText(span.start, span.end),
    textAfter: contextEnd < value.length ? markCutEnd(textAfter) : textAfter,
  };
}

/** Searches in reading order, and yields to the event loop so that pages can turn meanwhile. */
export async function searchBook({
  book,
  progress,
  findMatches,
  isCancelled,
  onMatches,
}: {
  book: Book;
  progress: BookProgress;
  findMatches: TextMatcher;
  isCancelled: () => boolean;
  onMatches: (matches: SearchMatch[]) => Promise<void>;
}): Promise<void> {
  const pendingMatches: SearchMatch[] = [];
  let remainingCount = MAX_MATCH_COUNT;
  let sliceEndTime = 0;
  for (let index = 0; index < book.sections.length && remainingCount > 0; index += 1) {
    const content = await book.loadSection(index);
    if (isCancelled()) return;
    const spans = findMatches(content.text.value, remainingCount);
    remainingCount -= spans.length;
    pendingMatches.push(...spans.map((span) => describeMatch(content, span, progress)));
    if (performance.now() < sliceEndTime) continue;
    if (pendingMatches.length > 0) await onMatches(pendingMatches.splice(0));
    else await new Promise((resolve) => setTimeout(resolve));
    sliceEndTime = performance.now() + TIME_SLICE_MS;
  }
  if (pendingMatches.length > 0) await onMatches(pendingMatches);
}
