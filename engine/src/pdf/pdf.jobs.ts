import type { pdfJobs } from '@endleaf/contracts/engine/pdf-jobs';
import { LRUCache } from 'lru-cache';
import { encodeBase64 } from '../host/base64';
import type { JobContext, JobHandlers } from '../jobs/job.types';
import type { PdfSource } from './pdf-source';
import { readPdfStructure } from './pdf-structure';

const PAGE_JPEG_QUALITY = 0.88;

/** Thumbnails and comic pages arrive as one job each, so the last document stays open. */
const openSources = new LRUCache<string, PdfSource>({
  max: 1,
  ttl: 60_000,
  ttlAutopurge: true,
  updateAgeOnGet: true,
  dispose: (source) => source.release(),
});

async function getSource(context: JobContext, password: string | undefined): Promise<PdfSource> {
  const { createWorkerSource } = await import('./offscreen-rendering');
  const cacheKey = JSON.stringify([context.file.handle, password]);
  const source = openSources.get(cacheKey) ?? createWorkerSource(context, password);
  openSources.set(cacheKey, source);
  return source;
}

export const pdfJobHandlers: JobHandlers<typeof pdfJobs> = {
  readPdfStructure: async ({ password }, context) =>
    (await getSource(context, password)).readDocument(readPdfStructure),
  async renderPdfPage({ pageIndex, maxDimension, password }, context) {
    const { renderOffscreenPage } = await import('./offscreen-rendering');
    const source = await getSource(context, password);
    const canvas = await source.readPage(pageIndex, (page) =>
      renderOffscreenPage(page, { maxWidth: maxDimension, maxHeight: maxDimension }),
    );
    const image = await canvas.convertToBlob({ type: 'image/jpeg', quality: PAGE_JPEG_QUALITY });
    return { base64: await encodeBase64(image), width: canvas.width, height: canvas.height };
  },
};
