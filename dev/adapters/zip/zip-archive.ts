import type { ZipArchive } from '@endleaf/frontend/src/shared/bridge/zip-archive';
import { connectWorker } from '../worker-rpc';

export function createBrowserZipArchive(): ZipArchive {
  return { extractEntry: connectWorker<ZipArchive>('zip').extractEntry };
}
