import axios from 'axios';
import type { z } from 'zod';
import type { AppServices } from '../app-services';
import { assertSuccessStatus, BackendError, parseJsonBody } from './backend-error';

const REQUEST_TIMEOUT_MS = 15_000;

export type BackendServices = Pick<AppServices, 'adapters' | 'configuration'>;

export interface BackendRequest<Result> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  responseSchema: z.ZodType<Result>;
  query?: object;
  body?: object;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export function getBackendUrl({ configuration }: BackendServices, path: string): string {
  if (configuration.backendUrl === null) throw new BackendError('unreachable');
  return configuration.backendUrl.replace(/\/+$/, '') + path;
}

/** Sends one JSON request without credentials. Rejects only with a `BackendError`. */
export async function requestBackend<Result>(
  services: BackendServices,
  { method, path, responseSchema, query, body, headers, signal }: BackendRequest<Result>,
): Promise<Result> {
  const { status, data } = await axios
    .request<string>({
      adapter: services.adapters.httpAdapter,
      method,
      url: getBackendUrl(services, path),
      params: query,
      data: body ?? (method === 'POST' ? {} : undefined),
      headers,
      signal,
      timeout: REQUEST_TIMEOUT_MS,
      responseType: 'text',
      validateStatus: null,
    })
    .catch((cause: unknown) => {
      throw new BackendError('unreachable', { cause });
    });
  assertSuccessStatus({ status, body: data });
  // A captive portal answers 200 with a page of its own.
  const result = responseSchema.safeParse(data === '' ? undefined : (parseJsonBody(data) ?? data));
  if (!result.success) throw new BackendError('unreachable', { cause: result.error });
  return result.data;
}
