import type { PdfContract } from '@endleaf/contracts/engine/pdf';
import { connectDocument } from '../host/connect-document';
import type { PdfReader } from '../pdf/view/pdf-reader';

connectDocument<PdfContract>((host) => {
  // Commands that arrive while the file is opening wait for it.
  const { promise: reader, resolve: resolveReader } = Promise.withResolvers<PdfReader>();
  return {
    async openDocument(parameters) {
      // The worker starts first, so that both halves of pdf.js are evaluated in parallel.
      const workerUrl = await host.loadWorkerUrl('pdf');
      const firstWorker = new Worker(workerUrl);
      // A worker loads its script through the main thread, which the import below would block.
      await new Promise((resolve) =>
        ['message', 'error'].forEach((type) =>
          firstWorker.addEventListener(type, resolve, { once: true }),
        ),
      );
      const startedWorkers = [firstWorker];
      const createWorker = (): Worker => startedWorkers.pop() ?? new Worker(workerUrl);
      const { openPdfReader } = await import('../pdf/view/open-pdf-reader');
      resolveReader(await openPdfReader(host, createWorker, parameters));
    },
    readStructure: async () => (await reader).readStructure(),
    setAppearance: async (appearance) => (await reader).setAppearance(appearance),
    setHighlights: async (highlights) => (await reader).setHighlights(highlights),
    goTo: async ({ locator }) => (await reader).goTo(locator, 'jump'),
    turnPage: async ({ step }) => (await reader).turnPage(step),
    clearSelection: () => document.getSelection()?.removeAllRanges(),
    searchText: async (request) => (await reader).searchText(request),
    checkLiveness: async () => (await reader).checkLiveness(),
  };
});
