import { PDFDocument, StandardFonts } from 'pdf-lib';

export interface PdfPageOptions {
  heading?: string;
  paragraphs?: string[];
  /** Drawn over the whole page. */
  jpeg?: Uint8Array;
}

const PAGE_WIDTH = 595;
const PAGE_HEIGHT = 842;
const MARGIN = 72;

/** Builds an A4 document. Without `title` and `author`, it has no metadata. */
export async function buildPdf({
  title,
  author,
  pages,
}: {
  title?: string;
  author?: string;
  pages: PdfPageOptions[];
}): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  if (title !== undefined) pdf.setTitle(title);
  if (author !== undefined) pdf.setAuthor(author);
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  for (const { heading, paragraphs, jpeg } of pages) {
    const page = pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    const textOptions = { font, x: MARGIN, maxWidth: PAGE_WIDTH - 2 * MARGIN };
    // pdf-lib ignores byteOffset, so a pooled Buffer must be copied.
    if (jpeg)
      page.drawImage(await pdf.embedJpg(new Uint8Array(jpeg)), {
        width: PAGE_WIDTH,
        height: PAGE_HEIGHT,
      });
    if (heading) page.drawText(heading, { ...textOptions, y: PAGE_HEIGHT - 96, size: 22 });
    if (paragraphs)
      page.drawText(paragraphs.join('\n'), {
        ...textOptions,
        y: PAGE_HEIGHT - 140,
        size: 12,
        lineHeight: 17,
      });
  }
  return pdf.save();
}
