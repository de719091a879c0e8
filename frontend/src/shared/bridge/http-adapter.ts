import type { AxiosAdapter } from 'axios';

/** An axios adapter that returns 3xx responses instead of following them, and sends no cookies. */
export type HttpAdapter = AxiosAdapter;
