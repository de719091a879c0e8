import type { File as ExpoFile } from 'expo-file-system';
import type { FileStorage } from '../../shared/bridge/file-storage';
import type { FileTransfer } from '../../shared/bridge/file-transfer';
import { type FetchFunction, REQUEST_POLICY } from './http.adapter';
import { type FileSink, saveResponseBody } from './stream-download';

export function createNativeFileTransfer({
  File,
  fetchFunction,
  fileStorage,
}: {
  File: typeof ExpoFile;
  fetchFunction: FetchFunction;
  fileStorage: Pick<FileStorage, 'getUri' | 'removePath'>;
}): FileTransfer {
  function openSink(path: string): FileSink {
    const file = new File(fileStorage.getUri({ path }));
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open();
    return {
      writeChunk: (chunk) => handle.writeBytes(chunk),
      closeFile: () => handle.close(),
      async discardFile() {
        await fileStorage.removePath({ path });
        handle.close();
      },
    };
  }

  return {
    // expo-file-system's own download follows redirects with the request's credentials.
    async downloadFile({ url, headers, path, signal, onProgress }) {
      const response = await fetchFunction(url, { headers, signal, ...REQUEST_POLICY });
      return saveResponseBody(response, { openSink: () => openSink(path), onProgress });
    },
    async uploadFile({ url, headers, path, signal, onProgress }) {
      const response = await new File(fileStorage.getUri({ path })).upload(url, {
        httpMethod: 'PUT',
        headers,
        signal,
        // A background session waits for connectivity without reporting a failure.
        sessionType: 'foreground',
        onProgress: ({ bytesSent, totalBytes }) =>
          onProgress({ transferredBytes: bytesSent, totalBytes }),
      });
      return {
        ...response,
        headers: Object.fromEntries(
          Object.entries(response.headers).map(([name, value]) => [name.toLowerCase(), value]),
        ),
      };
    },
  };
}
