import type { ZipArchive } from '@endleaf/frontend/src/shared/bridge/zip-archive';

export function createBrowserZipArchive(): ZipArchive {
  return {};
}
