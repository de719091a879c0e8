import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { DocumentContract, EventHandlers } from '@endleaf/contracts/engine/rpc';
import { test as baseTest } from '@playwright/test';
import type { FileStorage } from '../../frontend/src/shared/bridge/file-storage';
import {
  createEngineConnection,
  requireEngineAsset,
} from '../../frontend/src/shared/services/engine/engine-connection';
import { runWebKit, type WebKitBrowser } from './webkit-browser';

/** Delivers the app's messages as react-native-webview does on iOS, and takes the document's. */
const EXCHANGE_SCRIPT = `
  const outbox = (window.outbox ??= []);
  window.ReactNativeWebView ??= { postMessage: (message) => outbox.push(message) };
  for (const data of arguments) window.dispatchEvent(new MessageEvent('message', { data }));
  return new Promise((resolve) => setTimeout(() => resolve(outbox.splice(0)), 5));`;

/** Loads an engine document as the top-level page, and lets it read one file over the app's RPC. */
async function openDocument<Contract extends DocumentContract>(
  browser: WebKitBrowser,
  contract: Contract,
  fileBytes: Uint8Array,
) {
  const server = createServer((_request, response) => {
    response.setHeader('content-type', 'text/html');
    response.end(requireEngineAsset(`documents/${contract.name}.html`));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  await browser.openUrl(origin);

  const events = Object.fromEntries(
    Object.keys(contract.events).map((name) => [name, [] as unknown[]]),
  );
  const eventHandlers = Object.fromEntries(
    Object.entries(events).map(([name, payloads]) => [
      name,
      (payload: unknown) => void payloads.push(payload),
    ]),
  ) as EventHandlers<Contract>;
  const pendingMessages: string[] = [];
  const connection = createEngineConnection({
    contract,
    fileStorage: {
      readRange: async ({ offset, length }) =>
        Buffer.from(fileBytes.subarray(offset, offset + length)).toString('base64'),
    } as FileStorage,
    getEventHandlers: () => eventHandlers,
    postMessage: (message) => pendingMessages.push(message),
  });

  let isOpen = true;
  async function relayMessages() {
    while (isOpen) {
      const replies = await browser.runScript<string[]>(
        EXCHANGE_SCRIPT,
        ...pendingMessages.splice(0),
      );
      replies.forEach(connection.receiveMessage);
    }
  }
  const relay = relayMessages().finally(connection.close);

  return {
    callMethod: connection.callMethod,
    file: connection.grantFile({ path: 'input', sizeBytes: fileBytes.length }).file,
    /** The payloads received so far, by event name. */
    events: events as {
      [Name in keyof Contract['events']]: Parameters<EventHandlers<Contract>[Name]>[0][];
    },
    async close() {
      isOpen = false;
      server.close();
      await relay;
    },
  };
}

export type EngineDocument<Contract extends DocumentContract> = Awaited<
  ReturnType<typeof openDocument<Contract>>
>;

export const test = baseTest.extend<
  {
    openEngine: <Contract extends DocumentContract>(
      contract: Contract,
      fileBytes: Uint8Array,
    ) => Promise<EngineDocument<Contract>>;
  },
  { webKit: WebKitBrowser }
>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from the pattern.
  webKit: [({}, provide) => runWebKit(provide), { scope: 'worker' }],
  openEngine: async ({ webKit }, provide) => {
    let closeDocument: (() => Promise<void>) | undefined;
    await provide(async (contract, fileBytes) => {
      await closeDocument?.();
      const engineDocument = await openDocument(webKit, contract, fileBytes);
      closeDocument = engineDocument.close;
      return engineDocument;
    });
    await closeDocument?.();
  },
});
