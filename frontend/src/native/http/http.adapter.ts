import { type AxiosAdapter, getAdapter } from 'axios';
import type { HttpAdapter, ResponseStream } from '../../shared/bridge/http-adapter';

/** React Native's own `Response` has no body stream. The one from `expo/fetch` does. */
export type StreamingResponse = Pick<Response, 'ok' | 'status' | 'headers'> & {
  body: ResponseStream | null;
};

export type FetchFunction = (url: string, init: RequestInit) => Promise<StreamingResponse>;

export const REQUEST_POLICY = { redirect: 'manual', credentials: 'omit' } as const;

/** axios reads `config.env` from this second parameter, which its type declarations omit. */
const getConfiguredAdapter = getAdapter as (name: 'fetch', config: unknown) => AxiosAdapter;

/** Runs axios over `fetch`, because React Native's XMLHttpRequest always follows redirects. */
export function createFetchHttpAdapter(fetchFunction: FetchFunction): HttpAdapter {
  const env = {
    async fetch(url: string, init: RequestInit): Promise<StreamingResponse> {
      const response = await fetchFunction(url, { ...init, ...REQUEST_POLICY });
      // Without `env.Response`, axios reads each response type through a method of that name.
      return Object.assign(response, { stream: () => response.body });
    },
    // Null makes axios pass a URL and options, instead of the global polyfill's Request object.
    Request: null,
    Response: null,
  };
  return getConfiguredAdapter('fetch', { env });
}
