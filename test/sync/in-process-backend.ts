import { randomUUID } from 'node:crypto';
import createFastify from 'fastify';
import { createFakeDependencies } from '../../dev/backend/fake-dependencies';
import { createFakeReceipt } from '../../dev/backend/fake-receipt';
import { getItemFilePath } from '../../frontend/src/shared/domain/storage-paths';
import { storeCover } from '../../frontend/src/shared/services/items/cover.service';
import { registerApiRoutes } from '../../server/src/api.routes';
import { redeemReceipt } from '../../server/src/billing/subscription.service';
import { createEmail, findSignInCode } from '../support/api-client';
import { computeHash } from '../support/sync-records';
import { createFakeClock, insertItem } from '../support/test-database';

export const configuration = { backendUrl: 'http://localhost' };

/** The in-memory backend, reached without sockets. Its clock advances with each request. */
export async function createInProcessBackend(overrides = {}) {
  const clock = createFakeClock();
  const dependencies = { ...createFakeDependencies(clock.getTime), ...overrides };
  const server = createFastify();
  await server.register(registerApiRoutes, { dependencies });
  await server.ready();

  function sendRequest(request) {
    clock.advanceTime(50);
    return server.inject(request);
  }

  return {
    clock,
    dependencies,
    sendRequest,
    close: () => server.close(),
    async createSubscriber() {
      const { id, email } = await dependencies.dataStore.accounts.findOrCreateAccount({
        email: createEmail(),
      });
      await redeemReceipt(dependencies, {
        accountId: id,
        receipt: createFakeReceipt({ tier: 'pro', purchaseId: randomUUID() }),
      });
      return email;
    },
    async requestCode(email) {
      await sendRequest({ method: 'POST', url: '/auth/request-code', payload: { email } });
      return { email, code: findSignInCode(dependencies.mailbox, email) };
    },
  };
}

/** The app's two network adapters over `sendRequest`, which takes the options of Fastify's `inject`. */
export function createNetworkAdapters(fileStorage, sendRequest) {
  return {
    async httpAdapter(config) {
      const { statusCode, body } = await sendRequest({
        method: config.method,
        url: config.url,
        headers: config.headers.toJSON(),
        payload: config.data,
      });
      return { status: statusCode, data: body, headers: {}, config };
    },
    fileTransfer: {
      async uploadFile({ url, headers, path }) {
        const { statusCode, body } = await sendRequest({
          method: 'PUT',
          url,
          headers,
          payload: fileStorage.files.get(path),
        });
        return { status: statusCode, headers: {}, body };
      },
      async downloadFile({ url, headers, path }) {
        const { statusCode, rawPayload } = await sendRequest({ method: 'GET', url, headers });
        if (statusCode === 200) fileStorage.files.set(path, rawPayload);
        return { status: statusCode, headers: {} };
      },
    },
  };
}

/** Imports a text file, with a cover, whose content is its title. */
export async function importTextFile({ adapters, database }, title) {
  const file = {
    format: 'txt',
    fileHash: computeHash(title),
    sizeBytes: title.length,
    originalFileName: 'book.txt',
  };
  await adapters.fileStorage.writeFile({
    path: getItemFilePath(file),
    content: title,
    encoding: 'utf8',
  });
  const coverHash = await storeCover(adapters, { coverBase64: btoa(`cover of ${file.fileHash}`) });
  const patches = [{ provenance: 'embedded', values: { title: title.slice(0, 40), coverHash } }];
  return database.write((context) =>
    insertItem(context, { ...file, contentInfo: { parser: 'txt', pageCount: null }, patches }),
  );
}
