import type { TransferRequest, TransferResponse } from '../../shared/bridge/file-transfer';
import type { StreamingResponse } from './http.adapter';

/** The destination of one download. */
export interface FileSink {
  writeChunk(chunk: Uint8Array<ArrayBuffer>): void | Promise<void>;
  closeFile(): void | Promise<void>;
  discardFile(): Promise<void>;
}

/** Streams the body of a 2xx response to a sink, and discards the body of any other response. */
export async function saveResponseBody(
  response: StreamingResponse,
  { openSink, onProgress }: Pick<TransferRequest, 'onProgress'> & { openSink: () => FileSink },
): Promise<TransferResponse> {
  const headers: Record<string, string> = {};
  response.headers.forEach((value, name) => (headers[name.toLowerCase()] = value));
  const reader = response.body?.getReader();
  if (!response.ok) {
    await reader?.cancel();
    return { status: response.status, headers };
  }
  // The length of an encoded body does not describe the decoded chunks.
  const totalBytes = headers['content-encoding'] ? null : Number(headers['content-length']) || null;
  const sink = openSink();
  let transferredBytes = 0;
  try {
    for (let chunk = await reader?.read(); chunk && !chunk.done; chunk = await reader?.read()) {
      await sink.writeChunk(chunk.value);
      transferredBytes += chunk.value.length;
      onProgress({ transferredBytes, totalBytes });
    }
    if (totalBytes !== null && transferredBytes < totalBytes) {
      throw new TypeError(
        `Network connection lost: transferredBytes=${transferredBytes}, totalBytes=${totalBytes}`,
      );
    }
    await sink.closeFile();
  } catch (error) {
    await Promise.allSettled([reader?.cancel(), sink.discardFile()]);
    throw error;
  }
  return { status: response.status, headers };
}
