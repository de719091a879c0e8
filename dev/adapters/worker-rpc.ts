import { type BirpcReturn, createBirpc } from 'birpc';

/** Starts the bundle of a `<name>.worker.ts` file under `adapters/` and returns its functions. */
export function connectWorker<Functions extends object>(name: string): BirpcReturn<Functions> {
  const worker = new Worker(`/preview/${name}.worker.js`, { type: 'module' });
  return createBirpc<Functions>(
    {},
    {
      post: (message) => worker.postMessage(message),
      on: (listener) => worker.addEventListener('message', (event) => listener(event.data)),
      timeout: -1,
    },
  );
}

export function exposeWorkerFunctions(functions: object): void {
  createBirpc(functions, {
    post: (message) => self.postMessage(message),
    on: (listener) => self.addEventListener('message', (event) => listener(event.data)),
  });
}
