// The import registers pdf.js's parser on `globalThis`, so that it runs in the job worker itself.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { JobContext } from '../jobs/job.types';
import { PdfSource } from './pdf-source';

interface CanvasEntry {
  canvas: OffscreenCanvas;
  context: OffscreenCanvasRenderingContext2D | null;
}

class OffscreenCanvasFactory {
  create(width: number, height: number): CanvasEntry {
    const canvas = new OffscreenCanvas(width, height);
    return { canvas, context: canvas.getContext('2d', { willReadFrequently: true }) };
  }

  reset({ canvas }: CanvasEntry, width: number, height: number): void {
    canvas.width = width;
    canvas.height = height;
  }

  destroy(entry: CanvasEntry): void {
    this.reset(entry, 0, 0);
  }

  getNoAlphaContext(canvas: OffscreenCanvas): OffscreenCanvasRenderingContext2D | null {
    return canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  }
}

const omitFilter = (): string => 'none';

/** pdf.js builds its filters as SVG elements, which a worker cannot create. */
class EmptyFilterFactory {
  addFilter = omitFilter;
  addAlphaFilter = omitFilter;
  addKnockoutFilter = omitFilter;
  addLuminosityFilter = omitFilter;
  destroy = omitFilter;
}

export function createWorkerSource(context: JobContext, password: string | undefined): PdfSource {
  return new PdfSource({
    file: context.file,
    password,
    readBinaryAsset: (name) => context.readBinaryAsset(name),
    environment: {
      CanvasFactory: OffscreenCanvasFactory,
      FilterFactory: EmptyFilterFactory,
      // With both factories replaced, pdf.js uses only `fonts`, which a worker's scope has too.
      ownerDocument: self as unknown as Document,
    },
  });
}

/** Draws the whole page, scaled to fit `maxWidth` by `maxHeight` pixels. */
export async function renderOffscreenPage(
  page: PDFPageProxy,
  { maxWidth, maxHeight }: { maxWidth: number; maxHeight: number },
): Promise<OffscreenCanvas> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.min(maxWidth / width, maxHeight / height) });
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(viewport.width)),
    Math.max(1, Math.round(viewport.height)),
  );
  try {
    await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
    return canvas;
  } finally {
    page.cleanup();
  }
}
