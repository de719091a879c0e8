/** Resolves once the worker that serves `FileStorage` URIs controls this page. */
export async function registerStorageServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  const registration = serviceWorker.register('/preview/file-service.worker.js', { scope: '/' });
  if (serviceWorker.controller) return;
  const controllerChange = new Promise((resolve) =>
    serviceWorker.addEventListener('controllerchange', resolve),
  );
  await registration;
  (await serviceWorker.ready).active?.postMessage('claim');
  await controllerChange;
}
