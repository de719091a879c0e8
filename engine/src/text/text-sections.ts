import type { TextSpan } from '../book/model/section-text';
import type { TextHeading } from './text-headings';

export interface TextSection extends TextSpan {
  heading?: TextHeading;
}

export const MAX_SECTION_LENGTH = 16_000;
const BREAK_SEARCH_LENGTH = 4000;
/** From best to worst: a blank line, a line that ends a sentence, a line, a sentence, a word. */
const BREAK_PATTERNS = [
  /^[^]*(?:\n[ \t\r]*\n|\r\r(?!\n))/,
  /^[^]*[.!?。！？”」]\r?\n/,
  /^[^]*(?:\n|\r(?=[^\r\n]))/,
  /^[^]*(?:[.!?] |[。！？])/,
  /^[^]*\s/,
];

function findBreakOffset(source: string, maxOffset: number): number {
  const searchStart = maxOffset - BREAK_SEARCH_LENGTH;
  const candidateText = source.slice(searchStart, maxOffset);
  for (const pattern of BREAK_PATTERNS) {
    const match = pattern.exec(candidateText);
    if (match) return searchStart + match[0].length;
  }
  return /[\uDC00-\uDFFF]/.test(source.charAt(maxOffset)) ? maxOffset - 1 : maxOffset;
}

/** Returns contiguous sections that cover `source`. Each heading starts one. */
export function splitSections(source: string, headings: readonly TextHeading[]): TextSection[] {
  const firstTextOffset = source.search(/\S/);
  const chapters: Omit<TextSection, 'end'>[] = headings.map((heading) => ({
    start:
      heading.start === firstTextOffset && heading.start < BREAK_SEARCH_LENGTH ? 0 : heading.start,
    heading,
  }));
  if (chapters[0]?.start !== 0) chapters.unshift({ start: 0 });
  const sections: TextSection[] = [];
  chapters.forEach(({ start, heading }, index) => {
    const chapterEnd = chapters[index + 1]?.start ?? source.length;
    do {
      // Parts of equal length avoid a last section of only a few lines.
      const partCount = Math.ceil((chapterEnd - start) / MAX_SECTION_LENGTH);
      const end =
        partCount > 1
          ? findBreakOffset(source, start + Math.ceil((chapterEnd - start) / partCount))
          : chapterEnd;
      sections.push({ start, end, heading });
      [start, heading] = [end, undefined];
    } while (start < chapterEnd);
  });
  return sections;
}
