import type { FileStorage } from '@endleaf/frontend/src/shared/bridge/file-storage';
import type { ShareSheet } from '@endleaf/frontend/src/shared/bridge/share-sheet';

/** Sharing a file downloads it. */
export function createBrowserShareSheet(fileStorage: FileStorage): ShareSheet {
  return {
    async shareFile({ path }) {
      const response = await fetch(fileStorage.getUri({ path }));
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await response.blob());
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    },
    copyText: ({ text }) => navigator.clipboard.writeText(text),
    openUrl: async ({ url }) => void window.open(url, '_blank', 'noopener'),
  };
}
