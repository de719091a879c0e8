import { createFetchHttpAdapter } from '../../frontend/src/native/http/http.adapter';
import { saveResponseBody } from '../../frontend/src/native/http/stream-download';
import type { FileTransfer } from '../../frontend/src/shared/bridge/file-transfer';
import { createFakeAdapters } from './fake-adapters';

export interface RecordedRequest {
  url: string;
  method: string;
  authorization: string | null;
}

type RequestHandler = (request: RecordedRequest) => Response | Promise<Response>;

/** Adapters whose HTTP code is the phone's, over a `fetch` that opens no socket. */
export function createFakeNetwork(handleRequest: RequestHandler) {
  const requests: RecordedRequest[] = [];
  async function fetchResponse(url: string, { method = 'GET', headers, signal }: RequestInit) {
    const request = { url, method, authorization: new Headers(headers).get('authorization') };
    requests.push(request);
    const response = await new Promise<Response>((resolve, reject) => {
      signal!.addEventListener('abort', () => reject(new Error('fetch failed: canceled')));
      Promise.resolve(handleRequest(request)).then(resolve, reject);
    });
    const body = response.body?.pipeThrough(new TransformStream(), { signal: signal! });
    return new Response(body, response);
  }

  const downloadFile: FileTransfer['downloadFile'] = async ({ url, path, ...request }) => {
    const chunks: Uint8Array[] = [];
    return saveResponseBody(await fetchResponse(url, request), {
      onProgress: request.onProgress,
      openSink: () => ({
        writeChunk: (chunk) => void chunks.push(chunk),
        closeFile: () => void adapters.fileStorage.files.set(path, Buffer.concat(chunks)),
        discardFile: async () => undefined,
      }),
    });
  };
  const adapters = createFakeAdapters({
    httpAdapter: createFetchHttpAdapter(fetchResponse),
    fileTransfer: { downloadFile } as FileTransfer,
  });
  return { adapters, requests };
}

export function createStatusResponse(status: number, headers: Record<string, string> = {}) {
  return new Response('', { status, headers });
}
