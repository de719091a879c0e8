import type { FileStorage, StoredEntry } from '@endleaf/frontend/src/shared/bridge/file-storage';
import { createSHA256 } from 'hash-wasm';
import { LRUCache } from 'lru-cache';
import { exposeWorkerFunctions } from '../worker-rpc';
import {
  accessEntry,
  getDirectoryHandle,
  getFileHandle,
  getStoredFile,
  ignoreNotFound,
} from './opfs';

export interface StorageFunctions extends Omit<FileStorage, 'getUri'> {
  /** Replaces the file, or with `offset` keeps the bytes before that offset. */
  writeBlob(options: { path: string; blob: Blob; offset?: number }): Promise<void>;
}

const CHUNK_BYTES = 4 * 1024 * 1024;
const WRITE_CACHE_BYTES = 4 * CHUNK_BYTES;

/**
 * The content of small files between their write and their move. Each OPFS read costs several
 * round trips to the browser process, where a phone reads from the kernel's page cache.
 */
const writeCache = new LRUCache<string, Uint8Array<ArrayBuffer>>({
  maxSize: WRITE_CACHE_BYTES,
  sizeCalculation: (bytes) => bytes.length + 1,
});

/** Chromium never settles `createSyncAccessHandle` if the file handle is collected meanwhile. */
const retainedHandles = new Set<FileSystemFileHandle>();

/** Uses slices, because Chromium can collect a blob's stream during a read, which then never settles. */
async function forEachChunk(
  blob: Blob,
  consumeChunk: (chunk: Uint8Array, offset: number) => void,
): Promise<void> {
  for (let offset = 0; offset < blob.size; offset += CHUNK_BYTES) {
    const buffer = await blob.slice(offset, offset + CHUNK_BYTES).arrayBuffer();
    consumeChunk(new Uint8Array(buffer), offset);
    // Frees the memory without waiting for the garbage collector.
    buffer.transfer(0);
  }
}

async function writeFromOffset(
  { path, offset }: { path: string; offset: number },
  writeContent: (handle: FileSystemSyncAccessHandle) => unknown,
): Promise<void> {
  writeCache.delete(path);
  const fileHandle = await getFileHandle(path, { create: true });
  retainedHandles.add(fileHandle);
  const accessHandle = await fileHandle
    .createSyncAccessHandle()
    .finally(() => retainedHandles.delete(fileHandle));
  try {
    if (accessHandle.getSize() > offset) accessHandle.truncate(offset);
    await writeContent(accessHandle);
  } finally {
    accessHandle.close();
  }
}

async function writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  await writeFromOffset({ path, offset: 0 }, (handle) => handle.write(bytes, { at: 0 }));
  writeCache.set(path, bytes);
}

const functions: StorageFunctions = {
  async writeBlob({ path, blob, offset = 0 }) {
    if (offset === 0 && blob.size <= CHUNK_BYTES)
      return writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
    await writeFromOffset({ path, offset }, (handle) =>
      forEachChunk(blob, (chunk, chunkOffset) => handle.write(chunk, { at: offset + chunkOffset })),
    );
  },
  writeFile: ({ path, content, encoding }) =>
    writeBytes(
      path,
      encoding === 'base64' ? Uint8Array.fromBase64(content) : new TextEncoder().encode(content),
    ),
  getFileSize: async ({ path }) =>
    writeCache.get(path)?.length ?? (await ignoreNotFound(getStoredFile(path)))?.size ?? null,
  async computeFileHash({ path }) {
    // Web Crypto is several times faster, but has no incremental interface.
    const bytes = writeCache.get(path);
    if (bytes) return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).toHex();
    const hasher = await createSHA256();
    await forEachChunk(await getStoredFile(path), (chunk) => hasher.update(chunk));
    return hasher.digest('hex');
  },
  async readRange({ path, offset, length }) {
    const bytes =
      writeCache.get(path)?.subarray(offset, offset + length) ??
      new Uint8Array(
        await (await getStoredFile(path)).slice(offset, offset + length).arrayBuffer(),
      );
    return bytes.toBase64();
  },
  async moveFile({ sourcePath, targetPath }) {
    writeCache.delete(sourcePath);
    writeCache.delete(targetPath);
    const source = await getFileHandle(sourcePath);
    // OPFS locks the target during a move and rejects a concurrent move to it.
    await navigator.locks.request(`move/${targetPath}`, () =>
      accessEntry(targetPath, (directory, name) => source.move(directory, name), { create: true }),
    );
  },
  async removePath({ path }) {
    for (const key of [...writeCache.keys()])
      if (`${key}/`.startsWith(`${path}/`)) writeCache.delete(key);
    await ignoreNotFound(
      accessEntry(path, (directory, name) => directory.removeEntry(name, { recursive: true })),
    );
  },
  async listDirectory({ path }) {
    const directory = await ignoreNotFound(getDirectoryHandle(path.split('/')));
    const entries: StoredEntry[] = [];
    for await (const handle of directory?.values() ?? []) {
      const file = handle.kind === 'file' ? await ignoreNotFound(handle.getFile()) : null;
      entries.push({
        name: handle.name,
        isDirectory: handle.kind === 'directory',
        sizeBytes: file?.size ?? 0,
        modifiedAt: file?.lastModified ?? 0,
      });
    }
    return entries;
  },
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};

exposeWorkerFunctions(functions);
