import { type FileSink, saveResponseBody } from '@endleaf/frontend/src/native/http/stream-download';
import type { FileTransfer } from '@endleaf/frontend/src/shared/bridge/file-transfer';
import { getStoredFile } from '../storage/opfs';
import { storageWorker } from '../storage/storage-clients';
import { fetchThroughRelay } from './relay-fetch';

const WRITE_BUFFER_BYTES = 4 * 1024 * 1024;
const UPLOAD_HEARTBEAT_INTERVAL_MS = 5000;
const MIN_LOOPBACK_BYTES_PER_MS = 5000;

function openBufferedSink(path: string): FileSink {
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  let bufferedBytes = 0;
  let offset = 0;
  async function flushChunks(): Promise<void> {
    await storageWorker.writeChunks({ path, chunks: chunks.splice(0), offset });
    offset += bufferedBytes;
    bufferedBytes = 0;
  }
  return {
    async writeChunk(chunk) {
      chunks.push(chunk);
      bufferedBytes += chunk.length;
      if (bufferedBytes >= WRITE_BUFFER_BYTES) await flushChunks();
    },
    closeFile: flushChunks,
    discardFile: () => storageWorker.removePath({ path }),
  };
}

export function createBrowserFileTransfer(): FileTransfer {
  return {
    async downloadFile({ url, headers, path, signal, onProgress }) {
      const response = await fetchThroughRelay({ url, method: 'GET', headers, signal });
      return saveResponseBody(response, { openSink: () => openBufferedSink(path), onProgress });
    },

    async uploadFile({ url, headers, path, signal, onProgress }) {
      const body = await getStoredFile(path);
      // fetch reports no upload progress, so it is estimated from a low loopback throughput.
      const startedAt = Date.now();
      const heartbeat = setInterval(() => {
        const transferredBytes = (Date.now() - startedAt) * MIN_LOOPBACK_BYTES_PER_MS;
        if (transferredBytes < body.size) onProgress({ transferredBytes, totalBytes: body.size });
      }, UPLOAD_HEARTBEAT_INTERVAL_MS);
      try {
        const response = await fetchThroughRelay({ url, method: 'PUT', headers, body, signal });
        onProgress({ transferredBytes: body.size, totalBytes: body.size });
        return {
          status: response.status,
          headers: Object.fromEntries(response.headers),
          body: await response.text(),
        };
      } finally {
        clearInterval(heartbeat);
      }
    },
  };
}
