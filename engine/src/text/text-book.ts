import { findFirstElementIndex } from '../book/model/binary-search';
import type { Book, SectionContent } from '../book/model/book.types';
import { SectionText, type TextSegment, type TextSpan } from '../book/model/section-text';
import type { RangeReader } from '../host/range-reader';
import { detectWrapWidth, listBlocks } from './text-blocks';
import { createTextDocument, type TextDocument } from './text-document';
import { detectHeadings } from './text-headings';
import { listLines } from './text-lines';
import { splitSections, type TextSection } from './text-sections';

const CHUNK_BYTES = 1024 * 1024;
const READ_AHEAD_CHUNK_COUNT = 3;
const SCRIPT_SAMPLE_LENGTH = 4000;
/** Han characters take different glyphs in each of these languages. */
const SCRIPT_LANGUAGES: [string, RegExp][] = [
  ['ja', /[\u3040-\u30FF]/g],
  ['ko', /[\uAC00-\uD7AF]/g],
  ['zh', /[\u4E00-\u9FFF]/g],
];

async function readText(file: RangeReader, encoding: string | undefined): Promise<string> {
  const decoder = new TextDecoder(encoding);
  const parts: string[] = [];
  const pendingChunks: Promise<Uint8Array>[] = [];
  let offset = 0;
  while (offset < file.sizeBytes || pendingChunks.length > 0) {
    for (
      ;
      offset < file.sizeBytes && pendingChunks.length < READ_AHEAD_CHUNK_COUNT;
      offset += CHUNK_BYTES
    )
      pendingChunks.push(file.readBytes(offset, CHUNK_BYTES));
    parts.push(decoder.decode(await pendingChunks.shift(), { stream: true }));
  }
  return [...parts, decoder.decode()].join('');
}

/** `text:<offset>` is a position and `text:<start>-<end>` a range, in the decoded file. */
function parseLocator(locator: string): TextSpan | null {
  const match = /^text:(\d+)(?:-(\d+))?$/.exec(locator);
  return match && { start: Number(match[1]), end: Number(match[2] ?? match[1]) };
}

function createSectionContent(
  index: number,
  section: TextSection,
  { root, body, sourceOffsets }: TextDocument,
): SectionContent {
  const text = new SectionText(body);
  const getSourceStart = (node: Node): number => sourceOffsets.get(node) ?? section.start;
  const getSourceEnd = ({ node, start, end }: TextSegment): number =>
    getSourceStart(node) + end - start;

  function getTextOffset(sourceOffset: number, edge: keyof TextSpan): number {
    const minSourceEnd = edge === 'start' ? sourceOffset + 1 : sourceOffset;
    const segment =
      text.segments[
        findFirstElementIndex(text.segments, (candidate) => getSourceEnd(candidate) >= minSourceEnd)
      ];
    return segment
      ? segment.start + Math.max(0, sourceOffset - getSourceStart(segment.node))
      : text.value.length;
  }

  return {
    index,
    root,
    body,
    text,
    isDamaged: false,
    createLocator(span) {
      const range = text.createRange(span);
      if (!range) return `text:${section.start}`;
      const start = getSourceStart(range.startContainer) + range.startOffset;
      return range.collapsed
        ? `text:${start}`
        : `text:${start}-${getSourceStart(range.endContainer) + range.endOffset}`;
    },
    resolveLocator(locator) {
      const span = parseLocator(locator);
      if (!span) return null;
      const start = getTextOffset(span.start, 'start');
      return { start, end: Math.max(start, getTextOffset(span.end, 'end')) };
    },
  };
}

export async function openTextBook(
  file: RangeReader,
  options: { encoding?: string; language?: string },
): Promise<Book> {
  const source = await readText(file, options.encoding);
  const wrapWidth = detectWrapWidth(source);
  const sections = splitSections(source, detectHeadings(source));
  const sample = source.slice(source.length / 3, source.length / 3 + SCRIPT_SAMPLE_LENGTH);
  const getScriptShare = (pattern: RegExp): number =>
    (sample.match(pattern)?.length ?? 0) / sample.length;
  const isRightToLeft = getScriptShare(/[\u0590-\u06FF]/g) > 0.4;

  return {
    sections: sections.map(({ start, end }) => ({ weight: end - start, isFixedLayout: false })),
    contents: sections.flatMap(({ heading }, sectionIndex) =>
      heading
        ? {
            label: heading.label,
            depth: heading.depth,
            locator: `text:${heading.start}`,
            sectionIndex,
          }
        : [],
    ),
    language:
      options.language ??
      SCRIPT_LANGUAGES.find(([, pattern]) => getScriptShare(pattern) > 0.1)?.[0],
    isRightToLeft,
    findSectionIndex(locator) {
      const span = parseLocator(locator);
      return span && findFirstElementIndex(sections, ({ start }) => start > span.start) - 1;
    },
    async loadSection(index) {
      const section = sections[index] as TextSection;
      const blocks = listBlocks(listLines(source, section), {
        wrapWidth,
        headingStart: section.heading?.start,
      });
      const textDocument = createTextDocument(blocks);
      if (isRightToLeft) textDocument.root.dir = 'rtl';
      return createSectionContent(index, section, textDocument);
    },
    loadResource: async () => null,
  };
}
