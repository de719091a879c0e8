import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { BlobStore } from '../../blob-store';

const PARTIAL_SUFFIX = '.partial';

/** Makes a rename durable before the database refers to its target. */
async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

export function createDirectoryBlobStore(rootDirectory: string): BlobStore {
  return {
    async writeBlob({ storageKey, content }) {
      const targetPath = path.join(rootDirectory, storageKey);
      // A sibling is on the same file system, where a rename is atomic.
      const partialPath = targetPath + PARTIAL_SUFFIX;
      await mkdir(path.dirname(targetPath), { recursive: true, mode: 0o700 });
      const handle = await open(partialPath, 'w', 0o600);
      try {
        await pipeline(content, createWriteStream(partialPath, { fd: handle, flush: true }));
        await rename(partialPath, targetPath);
      } catch (error) {
        await rm(partialPath, { force: true });
        throw error;
      }
      await syncDirectory(path.dirname(targetPath));
    },

    async openBlob({ storageKey }) {
      try {
        return (await open(path.join(rootDirectory, storageKey))).createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    async removeBlobs({ storageKey }) {
      const targetPath = path.join(rootDirectory, storageKey);
      await rm(targetPath + PARTIAL_SUFFIX, { force: true });
      await rm(targetPath, { recursive: true, force: true });
    },
  };
}
