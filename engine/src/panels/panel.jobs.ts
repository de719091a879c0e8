import type { panelJobs } from '@endleaf/contracts/engine/panel-jobs';
import { decodeImage } from '../images/decode-image';
import { createWhiteCanvasContext } from '../images/white-canvas';
import type { JobHandlers } from '../jobs/job.types';
import { detectPanels } from './detect-panels';
import { getAnalysisSize, type PageImage } from './page-image';

async function decodePage(bytes: Uint8Array<ArrayBuffer>): Promise<PageImage> {
  const bitmap = await decodeImage(bytes);
  try {
    const { width, height } = getAnalysisSize(bitmap);
    const context = createWhiteCanvasContext({ width, height });
    context.drawImage(bitmap, 0, 0, width, height);
    return { width, height, data: context.getImageData(0, 0, width, height).data };
  } finally {
    bitmap.close();
  }
}

export const panelJobHandlers: JobHandlers<typeof panelJobs> = {
  async detectPanels(parameters, { file }) {
    const bytes = await file.readBytes(0, file.sizeBytes);
    const decodeStart = performance.now();
    const image = await decodePage(bytes);
    const detectionStart = performance.now();
    return {
      ...detectPanels(image, parameters),
      decodeDurationMs: detectionStart - decodeStart,
      detectionDurationMs: performance.now() - detectionStart,
    };
  },
};
