import type { FileStorage, StoredEntry } from '@endleaf/frontend/src/shared/bridge/file-storage';
import { createSHA256 } from 'hash-wasm';
import { exposeWorkerFunctions } from '../worker-rpc';
import {
  getDirectoryHandle,
  getFileHandle,
  getStoredFile,
  ignoreNotFound,
  resolveParent,
} from './opfs';

export interface StorageFunctions extends Omit<FileStorage, 'getUri'> {
  /** Replaces the file, or with `offset` keeps the bytes before that offset. */
  writeBlob(options: { path: string; blob: Blob; offset?: number }): Promise<void>;
}

const CHUNK_BYTES = 4 * 1024 * 1024;

/** Reuses one buffer, so that memory does not depend on when the garbage collector runs. */
async function forEachChunk(blob: Blob, consumeChunk: (chunk: Uint8Array) => void): Promise<void> {
  const reader = blob.stream().getReader({ mode: 'byob' });
  let buffer = new ArrayBuffer(Math.max(1, Math.min(blob.size, CHUNK_BYTES)));
  for (;;) {
    const { done, value } = await reader.read(new Uint8Array(buffer));
    if (done) return;
    consumeChunk(value);
    buffer = value.buffer;
  }
}

/** Chromium never settles `createSyncAccessHandle` if the file handle is collected meanwhile. */
const retainedHandles = new Set<FileSystemFileHandle>();

const functions: StorageFunctions = {
  async writeBlob({ path, blob, offset = 0 }) {
    const fileHandle = await getFileHandle(path, { create: true });
    retainedHandles.add(fileHandle);
    const accessHandle = await fileHandle
      .createSyncAccessHandle()
      .finally(() => retainedHandles.delete(fileHandle));
    try {
      accessHandle.truncate(offset);
      let position = offset;
      await forEachChunk(
        blob,
        (chunk) => (position += accessHandle.write(chunk, { at: position })),
      );
    } finally {
      accessHandle.close();
    }
  },
  writeFile: ({ path, content, encoding }) =>
    functions.writeBlob({
      path,
      blob: new Blob([encoding === 'base64' ? Uint8Array.fromBase64(content) : content]),
    }),
  getFileSize: async ({ path }) => (await ignoreNotFound(getStoredFile(path)))?.size ?? null,
  async computeFileHash({ path }) {
    const file = await getStoredFile(path);
    // Web Crypto is several times faster, but has no incremental interface.
    if (file.size <= CHUNK_BYTES)
      return new Uint8Array(
        await crypto.subtle.digest('SHA-256', await file.arrayBuffer()),
      ).toHex();
    const hasher = await createSHA256();
    await forEachChunk(file, (chunk) => hasher.update(chunk));
    return hasher.digest('hex');
  },
  async readRange({ path, offset, length }) {
    const file = await getStoredFile(path);
    return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()).toBase64();
  },
  async moveFile({ sourcePath, targetPath }) {
    const [source, target] = await Promise.all([
      getFileHandle(sourcePath),
      resolveParent(targetPath, { create: true }),
    ]);
    // OPFS locks the target during a move and rejects a concurrent move to it.
    await navigator.locks.request(`move/${targetPath}`, () =>
      source.move(target.directory, target.name),
    );
  },
  async removePath({ path }) {
    await ignoreNotFound(
      resolveParent(path).then(({ directory, name }) =>
        directory.removeEntry(name, { recursive: true }),
      ),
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
