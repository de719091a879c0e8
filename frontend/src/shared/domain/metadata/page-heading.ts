import type { TextLine } from '@endleaf/contracts/engine/analysis-jobs';
import { hasNameForm, parseAuthors } from './author-names';
import { cleanTitle } from './embedded-values';

const NON_TITLE_HEADING =
  /^(?:abstract|(?:table of )?contents|(?:\d\.? )?introduction|preface|(?:chapter|page) \w+|(?:original |research |review )+(?:article|paper|research)|articles?|letters?|open access|draft|confidential|arxiv:.*)$/i;

/** Returns the font size of the page's median character. */
function getBodyFontSize(lines: readonly TextLine[]): number {
  let remainingCount = lines.reduce((count, line) => count + line.text.length, 0) / 2;
  const ascending = [...lines].sort((left, right) => left.fontSize - right.fontSize);
  return ascending.find((line) => (remainingCount -= line.text.length) <= 0)?.fontSize ?? 0;
}

/** Joins consecutive lines that have one font size and no gap between them. */
function joinIntoBlocks(lines: readonly TextLine[]): TextLine[] {
  const blocks: (TextLine & { bottom: number })[] = [];
  for (const line of lines) {
    const block = blocks.at(-1);
    const isAdjacent = block && Math.abs(line.top - block.bottom) < line.fontSize / 300;
    if (isAdjacent && Math.abs(block.fontSize - line.fontSize) <= 0.04 * line.fontSize) {
      block.text += /\S-$/.test(block.text) ? line.text : ` ${line.text}`;
      block.bottom = line.top;
    } else blocks.push({ ...line, bottom: line.top });
  }
  return blocks;
}

/** Reads a list of names with affiliation marks. Returns none unless every entry is a name. */
function parseByline(block: string): string[] {
  // Affiliations in the same font size continue the block, starting with the mark `1`.
  const [text = ''] = block.split(/ 1(?=\p{Lu})/u);
  const unmarked = text.replace(/(?:(?<=\p{Ll})ID)?[\d*∗†‡§¶]+/gu, ',');
  const names = parseAuthors([unmarked], { allowsInversion: false });
  return !/\d{3}/.test(text) && names.every(hasNameForm) ? names : [];
}

/** Returns the most prominent text of the first page that has any, and the names below it. */
export function findPageHeading(pages: readonly (readonly TextLine[])[]): {
  title?: string;
  authors?: string[];
} {
  const lines = (pages.slice(0, 3).find((page) => page.length > 0) ?? []).filter((line) =>
    /[\p{L}\d]{2}/u.test(line.text),
  );
  const blocks = joinIntoBlocks(lines);
  // A title page has no body text to compare with.
  const minFontSize = Math.min(getBodyFontSize(lines) * 1.15, lines.length <= 12 ? 14 : Infinity);
  const [heading] = blocks
    // A journal's name precedes its address, and can be larger than the article's title.
    .filter((_block, index) => !/journal homepage/i.test(blocks[index + 1]?.text ?? ''))
    .filter(({ text, fontSize, top }) => fontSize >= minFontSize && top < 0.7 && text.length <= 300)
    .filter(({ text }) => /\p{L}{3}|\p{Lo}{2}/u.test(text) && !NON_TITLE_HEADING.test(text))
    .sort((left, right) => right.fontSize - left.fontSize || right.text.length - left.text.length);
  if (!heading) return {};
  return {
    title: cleanTitle(heading.text.replace(/ ?[*∗†‡☆]+$/, '')),
    authors: parseByline(blocks[blocks.indexOf(heading) + 1]?.text ?? ''),
  };
}
