import { STRING_CHANNEL_OPTIONS } from '@endleaf/contracts/engine/error-codec';
import type {
  DocumentContract,
  DocumentFunctions,
  EngineFile,
  EventPayload,
  HostFunctions,
  HostResources,
  MethodHandlers,
} from '@endleaf/contracts/engine/rpc';
import { createBirpc } from 'birpc';
import { decodeBase64 } from './base64';
import { createRangeReader, type RangeReader } from './range-reader';

declare const ReactNativeWebView: { postMessage(message: string): void };

/** The app, as an engine document sees it. */
export interface DocumentHost<Contract extends DocumentContract> {
  resources: HostResources;
  emitEvent<Name extends keyof Contract['events'] & string>(
    name: Name,
    payload: EventPayload<Contract, Name>,
  ): Promise<void>;
  openFile(file: EngineFile): RangeReader;
  readBinaryAsset(name: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Returns a blob URL for the bundle of `entries/<name>.worker.ts`. */
  loadWorkerUrl(name: string): Promise<string>;
}

function listenToApp(listener: (message: string) => void): void {
  // The WebView dispatches a synthetic event, on `document` (Android) or `window` (iOS). A
  // capturing listener receives both. A frame's `postMessage` is trusted and has a source.
  window.addEventListener(
    'message',
    (event) => {
      if (!event.isTrusted && event.source === null && typeof event.data === 'string')
        listener(event.data);
    },
    { capture: true },
  );
}

/** Serves a document's methods to the app. Each `entries/*.document.ts` calls it once. */
export function connectDocument<Contract extends DocumentContract>(
  createHandlers: (host: DocumentHost<Contract>) => MethodHandlers<Contract>,
): void {
  const app = createBirpc<HostFunctions, DocumentFunctions>(
    {
      async callMethod(name, parameters): Promise<unknown> {
        const handler = handlers[name] as ((parameters: unknown) => unknown) | undefined;
        if (!handler) throw new Error(`Unknown engine method: name=${name}`);
        return handler(parameters);
      },
    },
    {
      ...STRING_CHANNEL_OPTIONS,
      post: (message: string) => ReactNativeWebView.postMessage(message),
      on: listenToApp,
    },
  );
  const resources: HostResources = {
    readRange: (request) => app.readRange(request),
    readAsset: (name) => app.readAsset(name),
  };
  const handlers: MethodHandlers<Contract> = createHandlers({
    resources,
    emitEvent: (name, payload) => app.emitEvent(name, payload),
    openFile: (file) => createRangeReader(resources, file),
    readBinaryAsset: async (name) => decodeBase64(await app.readAsset(name)),
    async loadWorkerUrl(name) {
      const source = await app.readAsset(`workers/${name}.js`);
      return URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
    },
  });
}
