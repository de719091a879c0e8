import { Semaphore } from 'async-mutex';
import { STORAGE_DIRECTORIES } from '../../domain/storage-paths';
import { hashText } from '../../domain/text/hash-text';
import type { AppServices } from '../app-services';
import { getSourceSession } from './source-session';

export const THUMBNAIL_ROOT_DIRECTORY = `${STORAGE_DIRECTORIES.cache}/sources`;
const MAX_THUMBNAIL_BYTES = 8_000_000;
/** Below the per-host connection limit of the phones, so that covers never delay a listing. */
const downloadSemaphore = new Semaphore(3);

export function getThumbnailDirectory(sourceId: string): string {
  return `${THUMBNAIL_ROOT_DIRECTORY}/${sourceId}`;
}

/**
 * Returns the URI of a cached copy, because an image view cannot answer a Digest challenge.
 * Returns null when `signal` aborts before the download starts.
 */
export async function loadThumbnail(
  services: AppServices,
  { sourceId, url, signal }: { sourceId: string; url: string; signal: AbortSignal },
): Promise<string | null> {
  const { fileStorage, generateUuid } = services.adapters;
  const directory = getThumbnailDirectory(sourceId);
  const path = `${directory}/${hashText(url)}.jpg`;
  if (await fileStorage.getFileSize({ path })) return fileStorage.getUri({ path });
  return downloadSemaphore.runExclusive(async () => {
    if (signal.aborted) return null;
    const { transport } = await getSourceSession(services, sourceId);
    const targetPath = `${directory}/${generateUuid()}`;
    await transport.downloadFile({ url, targetPath, maxBytes: MAX_THUMBNAIL_BYTES, signal });
    await fileStorage.moveFile({ sourcePath: targetPath, targetPath: path });
    return fileStorage.getUri({ path });
  });
}
