import type { ItemFormat } from '@endleaf/contracts/item';

/** Every top-level directory of `FileStorage`. */
export const STORAGE_DIRECTORIES = {
  files: 'files',
  covers: 'covers',
  /** Partial copies and downloads. */
  incoming: 'incoming',
  cache: 'cache',
} as const;

export function getItemFilePath({
  fileHash,
  format,
}: {
  fileHash: string;
  format: ItemFormat;
}): string {
  return `${STORAGE_DIRECTORIES.files}/${fileHash}.${format}`;
}

export function getCoverPath(coverHash: string): string {
  return `${STORAGE_DIRECTORIES.covers}/${coverHash}.jpg`;
}

/** The directory for all cached data of one item. Deleting the item removes it. */
export function getItemCacheDirectory(itemId: string): string {
  return `${STORAGE_DIRECTORIES.cache}/items/${itemId}`;
}

export interface StoredFile {
  /** A `FileStorage` path. */
  path: string;
  sizeBytes: number;
}
