import type { AxiosAdapter } from 'axios';

/** A response body. It is the `data` of a request with `responseType: 'stream'`. */
export interface ResponseStream {
  getReader(): {
    read(): Promise<{ done: true } | { done: false; value: Uint8Array<ArrayBuffer> }>;
    cancel(): Promise<void>;
  };
}

/** An axios adapter that returns 3xx responses instead of following them, and sends no cookies. */
export type HttpAdapter = AxiosAdapter;
