// A service worker that serves stored files by URL, for image components and Skia.
import { getStoredFile, ignoreNotFound, STORAGE_URL_PREFIX } from './opfs';

interface ServiceWorkerScope {
  skipWaiting(): Promise<void>;
  clients: { claim(): Promise<void> };
  addEventListener(type: 'install' | 'message', listener: () => void): void;
  addEventListener(
    type: 'fetch',
    listener: (event: { request: Request; respondWith(response: Promise<Response>): void }) => void,
  ): void;
}

const scope = self as unknown as ServiceWorkerScope;

async function serveFile(path: string): Promise<Response> {
  const file = await ignoreNotFound(getStoredFile(path));
  return file ? new Response(file) : new Response(null, { status: 404 });
}

scope.addEventListener('install', () => void scope.skipWaiting());
scope.addEventListener('message', () => void scope.clients.claim());
scope.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== location.origin || !pathname.startsWith(STORAGE_URL_PREFIX)) return;
  event.respondWith(serveFile(decodeURIComponent(pathname.slice(STORAGE_URL_PREFIX.length))));
});
