import type { FileTransfer } from '@endleaf/frontend/src/shared/bridge/file-transfer';
import { getStoredFile } from '../storage/opfs';
import { storageWorker } from '../storage/storage-clients';
import { fetchThroughRelay } from './relay-fetch';

const WRITE_BUFFER_BYTES = 4 * 1024 * 1024;
const UPLOAD_HEARTBEAT_INTERVAL_MS = 5000;
const MIN_LOOPBACK_BYTES_PER_MS = 5000;

export function createBrowserFileTransfer(): FileTransfer {
  return {
    async downloadFile({ url, headers, path, signal, onProgress }) {
      const response = await fetchThroughRelay({ url, method: 'GET', headers, signal });
      const result = { status: response.status, headers: Object.fromEntries(response.headers) };
      if (!response.ok) {
        await response.body?.cancel();
        return result;
      }
      const totalBytes = Number(response.headers.get('content-length')) || null;
      const chunks: Uint8Array<ArrayBuffer>[] = [];
      let transferredBytes = 0;
      let writtenBytes = 0;
      async function flushChunks(): Promise<void> {
        await storageWorker.writeBlob({
          path,
          blob: new Blob(chunks.splice(0)),
          offset: writtenBytes,
        });
        writtenBytes = transferredBytes;
      }
      try {
        for await (const chunk of response.body ?? []) {
          chunks.push(chunk);
          transferredBytes += chunk.length;
          onProgress({ transferredBytes, totalBytes });
          if (transferredBytes - writtenBytes >= WRITE_BUFFER_BYTES) await flushChunks();
        }
        await flushChunks();
      } catch (error) {
        await storageWorker.removePath({ path });
        throw error;
      }
      return result;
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
