import type { HttpAdapter } from '@endleaf/frontend/src/shared/bridge/http-adapter';
import { createFetchHttpAdapter } from '@endleaf/frontend/src/native/http/http.adapter';
import { fetchThroughRelay } from './relay-fetch';

export function createBrowserHttpAdapter(): HttpAdapter {
  return createFetchHttpAdapter(async (url, init) => {
    const request = new Request(url, init);
    return fetchThroughRelay({
      url,
      method: request.method,
      headers: Object.fromEntries(request.headers),
      body: init.body == null ? undefined : await request.blob(),
      signal: request.signal,
    });
  });
}
