import type { FileRange } from '@endleaf/contracts/engine/book';
import type { FileStorage } from '../../../../shared/bridge/file-storage';
import type { Item } from '../../../../shared/domain/item';

const RANGE_BYTES = 128 * 1024;

/**
 * Reads both ends of an EPUB, which hold its ZIP directory and usually its package files, so that
 * this time overlaps the WebView's start. After a failure the engine's own read reports the error.
 */
export function readOpeningRanges(
  fileStorage: FileStorage,
  { fileUri, sizeBytes, contentInfo }: Item,
): Promise<FileRange[]> {
  const length = Math.min(RANGE_BYTES, sizeBytes);
  const offsets = contentInfo.parser === 'epub' ? [...new Set([0, sizeBytes - length])] : [];
  return Promise.all(
    offsets.map(async (offset) => ({
      offset,
      base64: await fileStorage.readRange({ path: fileUri, offset, length }),
    })),
  ).catch(() => []);
}
