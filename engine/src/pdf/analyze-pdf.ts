import type { FileFacts, TextLine } from '@endleaf/contracts/engine/analysis-jobs';
import type { EmbeddedFields } from '@endleaf/contracts/engine/embedded-fields';
import { EngineError, getEngineErrorCode } from '@endleaf/contracts/engine/engine-error';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { COVER_MAX_HEIGHT, COVER_MAX_WIDTH, encodeCoverThumbnail } from '../images/cover-thumbnail';
import type { JobContext } from '../jobs/job.types';
import { readPdfFields } from '../metadata/pdf-fields';
import { buildTextLines } from './text/text-lines';
import { readPageText } from './text/text-runs';

/** A copyright page can follow a cover, reviews, a half title, a title page and their versos. */
const MAX_FRONT_MATTER_PAGES = 8;
/** Two consecutive pages with this many characters are body text, so the front matter has ended. */
const BODY_PAGE_CHARACTER_COUNT = 2600;
const TEXT_SAMPLE_FRACTIONS = [0.33, 0.5, 0.75];

/** A page that fails to parse has no lines. */
async function readPageLines(document: PDFDocumentProxy, pageIndex: number): Promise<TextLine[]> {
  try {
    const { runs, size } = await readPageText(await document.getPage(pageIndex + 1));
    return buildTextLines(runs, size.height);
  } catch {
    return [];
  }
}

function isBodyPage(lines: TextLine[]): boolean {
  return lines.reduce((sum, line) => sum + line.text.length, 0) >= BODY_PAGE_CHARACTER_COUNT;
}

async function readFrontMatter(document: PDFDocumentProxy): Promise<TextLine[][]> {
  const pages: TextLine[][] = [];
  while (pages.length < Math.min(document.numPages, MAX_FRONT_MATTER_PAGES)) {
    pages.push(await readPageLines(document, pages.length));
    if (pages.length >= 2 && pages.slice(-2).every(isBodyPage)) break;
  }
  return pages;
}

async function detectTextLayer(
  document: PDFDocumentProxy,
  firstPages: TextLine[][],
): Promise<boolean> {
  if (firstPages.some((lines) => lines.length > 0)) return true;
  for (const fraction of TEXT_SAMPLE_FRACTIONS) {
    const pageIndex = Math.floor(document.numPages * fraction);
    if (pageIndex < firstPages.length) continue;
    if ((await readPageLines(document, pageIndex)).length > 0) return true;
  }
  return false;
}

async function readEmbeddedFields(document: PDFDocumentProxy): Promise<EmbeddedFields> {
  const { info, metadata } = await document.getMetadata();
  const xmp = (metadata as typeof metadata | null)?.getRaw() as string | undefined;
  return readPdfFields({ info: info as Record<string, unknown>, xmp: xmp ?? null });
}

/**
 * A file that needs a password, or is too large for memory, yields empty facts with
 * `isAnalysisPending`. Rejects with `incorrectPassword`, `noPages` or `corruptFile`.
 */
export async function analyzePdf(
  context: JobContext,
  { password }: { password?: string },
): Promise<FileFacts> {
  // Deferred, so that a worker that never sees a PDF does not evaluate pdf.js.
  const { createWorkerSource, renderOffscreenPage } = await import('./offscreen-rendering');
  const source = createWorkerSource(context, password);
  const coverSize = { maxWidth: COVER_MAX_WIDTH, maxHeight: COVER_MAX_HEIGHT };
  try {
    return await source.readDocument(async (document) => {
      if (document.numPages === 0) throw new EngineError('noPages', 'PDF has pageCount=0');
      const [firstPages, embedded, coverBase64] = await Promise.all([
        readFrontMatter(document),
        readEmbeddedFields(document).catch(() => ({})),
        document
          .getPage(1)
          .then((page) => renderOffscreenPage(page, coverSize))
          .then((image) => encodeCoverThumbnail(image, { isLetterboxed: true }))
          .catch(() => null),
      ]);
      const contentInfo: FileFacts['contentInfo'] = {
        parser: 'pdf',
        pageCount: document.numPages,
        hasTextLayer: await detectTextLayer(document, firstPages),
        isPasswordProtected: password !== undefined,
      };
      return { contentInfo, embedded, firstPages, coverBase64 };
    });
  } catch (error) {
    const code = getEngineErrorCode(error);
    if (code !== 'passwordRequired' && code !== 'entryTooLarge') throw error;
    return {
      contentInfo: {
        parser: 'pdf',
        pageCount: null,
        isPasswordProtected: code === 'passwordRequired',
        isAnalysisPending: true,
      },
      embedded: {},
      firstPages: [],
      coverBase64: null,
    };
  } finally {
    source.release();
  }
}
