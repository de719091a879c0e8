import {
  PDFDocument,
  PDFHexString,
  PDFName,
  type PDFPage,
  PDFString,
  StandardFonts,
} from 'pdf-lib';
import { generateSentence } from './generate-prose';
import { createSeededRandom, type SeededRandom } from './seeded-random';

export interface ManualOptions {
  title: string;
  pageCount: number;
  columnCount?: 1 | 2;
  pagesPerChapter?: number;
  /** The number of first pages that are labelled with Roman numerals. */
  frontMatterPageCount?: number;
  /** Returns a JPEG for the lower half of a page. */
  getFigure?: (pageIndex: number) => Uint8Array | undefined;
  seed?: number;
}

const MANUAL_LAYOUT = { width: 595, height: 842, margin: 72, gutter: 24 };
export const MANUAL_LINK_URL = 'https://example.org/manual';

const FONT_SIZE = 10;
const LINE_HEIGHT = 13;
const TEXT_TOP = 720;
const FIGURE_HEIGHT = 300;

function generateLines(
  random: SeededRandom,
  lineCount: number,
  getWidthFraction: (word: string) => number,
): string[] {
  const lines: string[][] = [[]];
  let usedFraction = 0;
  while (lines.length <= lineCount) {
    for (const word of generateSentence(random).split(' ')) {
      usedFraction += getWidthFraction(word);
      if (usedFraction > 1) {
        lines.push([]);
        usedFraction = getWidthFraction(word);
      }
      lines.at(-1)?.push(word);
    }
  }
  return lines.slice(0, lineCount).map((words) => words.join(' '));
}

function addOutline(pdf: PDFDocument, chapterPages: PDFPage[]): void {
  const { context } = pdf;
  const references = chapterPages.map(() => context.nextRef());
  const root = context.register(context.obj({ First: references[0], Last: references.at(-1) }));
  references.forEach((reference, index) => {
    const entry = context.obj({
      Title: PDFHexString.fromText(`Chapter ${index + 1}`),
      Parent: root,
      Prev: references[index - 1],
      Next: references[index + 1],
      Dest: [chapterPages[index]?.ref, 'Fit'],
    });
    context.assign(reference, entry);
  });
  pdf.catalog.set(PDFName.of('Outlines'), root);
}

/** Puts a link to the middle of the middle page, and one to a website, in the first page's footer. */
function addLinks(pdf: PDFDocument): void {
  const page = pdf.getPage(0);
  const middlePage = pdf.getPage(pdf.getPageCount() >> 1);
  const links = [
    { x: 120, text: 'See the middle', Dest: [middlePage.ref, 'FitH', MANUAL_LAYOUT.height / 2] },
    { x: 380, text: 'Visit the website', A: { S: 'URI', URI: PDFString.of(MANUAL_LINK_URL) } },
  ];
  for (const { x, text, ...target } of links) {
    page.drawText(text, { x, y: 48 });
    const link = pdf.context.obj({ Subtype: 'Link', Rect: [x, 44, x + 70, 58], ...target });
    page.node.addAnnot(pdf.context.register(link));
  }
}

/** Builds a document with running text, an outline, page labels and links. */
export async function buildManualPdf(options: ManualOptions): Promise<Uint8Array> {
  const { columnCount = 1, pagesPerChapter = 5, frontMatterPageCount = 0 } = options;
  const { width, height, margin, gutter } = MANUAL_LAYOUT;
  const random = createSeededRandom(options.seed ?? 1);
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(options.title);
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  const columnWidth = (width - 2 * margin + gutter) / columnCount - gutter;
  const getWidthFraction = (word: string): number =>
    font.widthOfTextAtSize(`${word} `, FONT_SIZE) / columnWidth;

  for (let pageIndex = 0; pageIndex < options.pageCount; pageIndex += 1) {
    const page = pdf.addPage([width, height]);
    page.setFont(font);
    page.setFontSize(FONT_SIZE);
    page.setLineHeight(LINE_HEIGHT);
    page.drawText(`Topic ${pageIndex + 1} in brief`, { x: margin, y: TEXT_TOP + 30, size: 18 });
    const figure = options.getFigure?.(pageIndex);
    if (figure) {
      const bounds = { x: margin, y: margin, width: width - 2 * margin, height: FIGURE_HEIGHT };
      page.drawImage(await pdf.embedJpg(new Uint8Array(figure)), bounds);
    }
    const lineCount = Math.floor((TEXT_TOP - margin - (figure ? FIGURE_HEIGHT : 0)) / LINE_HEIGHT);
    for (let column = 0; column < columnCount; column += 1) {
      const text = generateLines(random, lineCount, getWidthFraction).join('\n');
      page.drawText(text, { x: margin + column * (columnWidth + gutter), y: TEXT_TOP });
    }
  }

  addOutline(
    pdf,
    pdf.getPages().filter((_, pageIndex) => pageIndex % pagesPerChapter === 0),
  );
  addLinks(pdf);
  if (frontMatterPageCount > 0) {
    const labelRanges = [0, { S: 'r' }, frontMatterPageCount, { S: 'D' }];
    pdf.catalog.set(PDFName.of('PageLabels'), pdf.context.obj({ Nums: labelRanges }));
  }
  return pdf.save();
}
