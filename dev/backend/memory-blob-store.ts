import { Readable } from 'node:stream';
import type { BlobStore } from '@endleaf/server/src/storage/blob-store';

export function createMemoryBlobStore(): BlobStore & { listStorageKeys(): string[] } {
  const blobs = new Map<string, Uint8Array[]>();
  return {
    listStorageKeys: () => [...blobs.keys()],
    async writeBlob({ storageKey, content }) {
      blobs.set(storageKey, await Readable.from(content).toArray());
    },
    async openBlob({ storageKey }) {
      const chunks = blobs.get(storageKey);
      return chunks ? Readable.from(chunks, { objectMode: false }) : null;
    },
    async removeBlobs({ storageKey }) {
      for (const key of blobs.keys()) if (`${key}/`.startsWith(`${storageKey}/`)) blobs.delete(key);
    },
  };
}
