import { type AxiosAdapter, getAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { HttpAdapter } from '../../shared/bridge/http-adapter';

export type FetchFunction = (
  url: string,
  init: RequestInit & { redirect: 'manual' },
) => Promise<unknown>;

/** axios reads `config.env` from this second parameter, which its type declarations omit. */
const getConfiguredAdapter = getAdapter as (name: 'fetch', config: unknown) => AxiosAdapter;

/** Runs axios over `fetch`, because React Native's XMLHttpRequest always follows redirects. */
export function createFetchHttpAdapter(fetchFunction: FetchFunction): HttpAdapter {
  const env = {
    fetch: (url: string, init: RequestInit) =>
      fetchFunction(url, { ...init, redirect: 'manual', credentials: 'omit' }),
    // Null makes axios pass a URL and options, instead of the global polyfill's Request object.
    Request: null,
    Response: null,
  };
  const adapter = getConfiguredAdapter('fetch', { env });
  return (config: InternalAxiosRequestConfig) => adapter(config);
}
