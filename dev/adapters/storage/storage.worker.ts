import type { FileStorage, StoredEntry } from '@endleaf/frontend/src/shared/bridge/file-storage';
import { concatBytes } from '@noble/hashes/utils.js';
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
  /** Like `writeBlob`, without the two copies through the browser process that a new blob costs. */
  writeChunks(options: { path: string; chunks: Uint8Array[]; offset: number }): Promise<void>;
}

const CHUNK_BYTES = 4 * 1024 * 1024;
const COPY_BUFFER_BYTES = 1024 * 1024;
const WRITE_CACHE_BYTES = 8 * CHUNK_BYTES;

/**
 * The content of small files between their write and their move. Each OPFS read costs several
 * round trips to the browser process, where a phone reads from the kernel's page cache.
 */
const writeCache = new LRUCache<string, Uint8Array<ArrayBuffer>>({
  maxSize: WRITE_CACHE_BYTES,
  sizeCalculation: (bytes) => bytes.length + 1,
});

/** The handles of recently written files, which are usually moved next. */
const writtenHandles = new LRUCache<string, FileSystemFileHandle>({ max: 100 });

/** OPFS locks the target during a move and rejects a concurrent move to it. */
const movesByTargetPath = new Map<string, Promise<void>>();

/** Chromium never settles a call on a file handle or a blob's reader that is collected meanwhile. */
const retainedObjects = new Set<FileSystemFileHandle | ReadableStreamBYOBReader>();

async function accessFile(
  { path, mode }: { path: string; mode: 'readwrite' | 'read-only' },
  operation: (handle: FileSystemSyncAccessHandle) => unknown,
): Promise<void> {
  const fileHandle = await getFileHandle(path, { create: mode === 'readwrite' });
  if (mode === 'readwrite') writtenHandles.set(path, fileHandle);
  retainedObjects.add(fileHandle);
  const accessHandle = await fileHandle
    .createSyncAccessHandle({ mode })
    .finally(() => retainedObjects.delete(fileHandle));
  try {
    await operation(accessHandle);
  } finally {
    accessHandle.close();
  }
}

function writeFromOffset(
  { path, offset }: { path: string; offset: number },
  writeContent: (handle: FileSystemSyncAccessHandle) => unknown,
): Promise<void> {
  writeCache.delete(path);
  return accessFile({ path, mode: 'readwrite' }, (handle) => {
    if (handle.getSize() > offset) handle.truncate(offset);
    return writeContent(handle);
  });
}

/** Reuses one buffer, so that memory does not depend on when the garbage collector runs. */
async function computeStoredFileHash(path: string): Promise<string> {
  const hasher = await createSHA256();
  await accessFile({ path, mode: 'read-only' }, async (handle) => {
    const sizeBytes = handle.getSize();
    const buffer = new Uint8Array(Math.min(sizeBytes, CHUNK_BYTES));
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
      hasher.update(buffer.subarray(0, handle.read(buffer, { at: offset })));
      // Lets the worker serve a reader's ranges between chunks.
      await new Promise((resolve) => setTimeout(resolve));
    }
  });
  return hasher.digest('hex');
}

/** Reuses one buffer too. `Blob.arrayBuffer` keeps each chunk until a garbage collection. */
async function copyBlob(
  blob: Blob,
  handle: FileSystemSyncAccessHandle,
  startOffset: number,
): Promise<void> {
  const reader = blob.stream().getReader({ mode: 'byob' });
  retainedObjects.add(reader);
  try {
    let buffer = new ArrayBuffer(COPY_BUFFER_BYTES);
    for (let offset = startOffset; ;) {
      const { done, value } = await reader.read(new Uint8Array(buffer));
      if (done) return;
      offset += handle.write(value, { at: offset });
      buffer = value.buffer;
    }
  } finally {
    retainedObjects.delete(reader);
  }
}

async function writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  await writeFromOffset({ path, offset: 0 }, (handle) => handle.write(bytes, { at: 0 }));
  writeCache.set(path, bytes);
}

const functions: StorageFunctions = {
  writeChunks({ path, chunks, offset }) {
    const bytes = concatBytes(...chunks) as Uint8Array<ArrayBuffer>;
    return offset === 0
      ? writeBytes(path, bytes)
      : writeFromOffset({ path, offset }, (handle) => handle.write(bytes, { at: offset }));
  },
  async writeBlob({ path, blob, offset = 0 }) {
    if (offset === 0 && blob.size <= CHUNK_BYTES)
      return writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
    await writeFromOffset({ path, offset }, (handle) => copyBlob(blob, handle, offset));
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
    return computeStoredFileHash(path);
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
    const source = writtenHandles.get(sourcePath) ?? (await getFileHandle(sourcePath));
    writtenHandles.delete(sourcePath);
    while (movesByTargetPath.has(targetPath))
      await Promise.allSettled([movesByTargetPath.get(targetPath)]);
    const move = accessEntry(targetPath, (directory, name) => source.move(directory, name), {
      create: true,
    }).finally(() => movesByTargetPath.delete(targetPath));
    movesByTargetPath.set(targetPath, move);
    await move;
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
