import { LIMITS } from '@endleaf/contracts/limits';
import axios, { type AxiosHeaders } from 'axios';
import type { TransferResponse } from '../../../bridge/file-transfer';
import type { ResponseStream } from '../../../bridge/http-adapter';
import type { PlatformAdapters } from '../../../bridge/platform-adapters';
import { SourceError } from '../../../domain/sources/source';
import { getImportErrorCode } from '../../import/pipeline/import-errors';
import { type ActivityMonitor, runWithInactivityTimeout } from '../../network/inactivity-timeout';
import { classifyNetworkError } from './request-failures';

export interface TextRequest {
  url: string;
  method?: string;
  headers?: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

export interface FileRequest {
  url: string;
  headers?: Record<string, string>;
  targetPath: string;
  maxBytes: number;
  signal: AbortSignal;
  onProgress?: (transferredBytes: number) => void;
}

function runRequest<Response>(
  { networkMonitor }: PlatformAdapters,
  signal: AbortSignal | undefined,
  sendRequest: (monitor: ActivityMonitor) => Promise<Response>,
): Promise<Response> {
  return runWithInactivityTimeout(signal, async (monitor) => {
    try {
      return await sendRequest(monitor);
    } catch (error) {
      if (error instanceof SourceError || getImportErrorCode(error) === 'storageFull') throw error;
      // Checked only after a failure, because a home server needs no internet connection.
      if (!(await networkMonitor.getState()).isOnline) throw new SourceError('offline');
      throw new SourceError(monitor.signal.aborted ? 'timeout' : classifyNetworkError(error));
    }
  });
}

async function readText(
  stream: ResponseStream,
  { signal, reportActivity }: ActivityMonitor,
): Promise<string> {
  const reader = stream.getReader();
  const cancelStream = (): void => void reader.cancel().catch(() => undefined);
  signal.addEventListener('abort', cancelStream);
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    reportActivity();
    byteCount += chunk.value.length;
    if (byteCount > LIMITS.feedBytes) {
      cancelStream();
      throw new SourceError('tooLarge');
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  if (signal.aborted) throw new Error(`Response aborted: byteCount=${byteCount}`);
  return text;
}

export function sendTextRequest(
  adapters: PlatformAdapters,
  { body, signal, ...request }: TextRequest,
): Promise<TransferResponse & { text: string }> {
  return runRequest(adapters, signal, async (monitor) => {
    const { status, headers, data } = await axios.request<ResponseStream | null>({
      ...request,
      adapter: adapters.httpAdapter,
      data: body,
      responseType: 'stream',
      signal: monitor.signal,
      validateStatus: null,
    });
    monitor.reportActivity();
    return {
      status,
      headers: (headers as AxiosHeaders).toJSON(true) as Record<string, string>,
      text: data ? await readText(data, monitor) : '',
    };
  });
}

export function sendFileRequest(
  adapters: PlatformAdapters,
  { url, headers = {}, targetPath, maxBytes, signal, onProgress }: FileRequest,
): Promise<TransferResponse> {
  return runRequest(adapters, signal, (monitor) =>
    adapters.fileTransfer.downloadFile({
      url,
      headers,
      path: targetPath,
      signal: monitor.signal,
      onProgress({ transferredBytes, totalBytes }) {
        if (Math.max(transferredBytes, totalBytes ?? 0) > maxBytes)
          throw new SourceError('tooLarge');
        monitor.reportActivity();
        onProgress?.(transferredBytes);
      },
    }),
  );
}
