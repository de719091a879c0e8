import { randomUUID } from 'node:crypto';
import { type IncomingMessage, request as createHttpRequest } from 'node:http';
import type { Account } from '@endleaf/contracts/api/account';
import type { PullResponse, SyncResponse } from '@endleaf/contracts/api/sync';
import type { SyncRecord } from '@endleaf/contracts/sync/sync-record';
import { parseSignInCode } from '../../dev/backend/backend-controls';
import { computeHash } from './sync-records';

type Mailbox = { to: string; text: string }[];

export function createEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export function findSignInCode(mailbox: Mailbox, email: string) {
  return parseSignInCode(mailbox.findLast(({ to }) => to === email)?.text ?? '');
}

/** Sends consecutive requests to consecutive `urls`, as a load balancer does. */
export function createApiClient(urls: string[], headers: Record<string, string> = {}) {
  let requestCount = 0;

  async function sendRequest(method: string, path: string, payload?: unknown) {
    const isJson = payload !== undefined && !Buffer.isBuffer(payload);
    const request = createHttpRequest(urls[requestCount++ % urls.length] + path, {
      method,
      headers: isJson ? { ...headers, 'content-type': 'application/json' } : headers,
    });
    const response = await new Promise<IncomingMessage>((resolve, reject) =>
      request
        .on('response', resolve)
        .on('error', reject)
        .end(isJson ? JSON.stringify(payload) : payload),
    );
    const content = Buffer.concat(await response.toArray());
    const body = response.headers['content-type']?.includes('json')
      ? JSON.parse(content.toString())
      : content;
    return { status: response.statusCode as number, headers: response.headers, body };
  }

  async function requestJson(method: string, path: string, payload?: unknown) {
    const { status, body } = await sendRequest(method, path, payload);
    if (status >= 300)
      throw new Error(`Request failed: path=${path}, status=${status}, message=${body.message}`);
    return body;
  }

  return {
    headers,
    sendRequest,
    requestJson,
    getAccount: (): Promise<Account> => requestJson('GET', '/account'),
    pushRecords: (records: SyncRecord[], cursor = 0): Promise<SyncResponse> =>
      requestJson('POST', '/sync/push', { records, cursor }),
    pullPage: (cursor = 0): Promise<PullResponse> => requestJson('POST', '/sync/pull', { cursor }),
    uploadFile: (content: Buffer) => sendRequest('PUT', `/files/${computeHash(content)}`, content),
    downloadFile: (content: Buffer) => sendRequest('GET', `/files/${computeHash(content)}`),
  };
}

export async function signInClient({
  urls,
  mailbox,
  email = createEmail(),
  headers = {},
}: {
  urls: string[];
  mailbox: Mailbox;
  email?: string;
  headers?: Record<string, string>;
}) {
  const client = createApiClient(urls, headers);
  await client.requestJson('POST', '/auth/request-code', { email });
  const { token } = await client.requestJson('POST', '/auth/verify-code', {
    email,
    code: findSignInCode(mailbox, email),
  });
  return { email, ...createApiClient(urls, { ...headers, authorization: `Bearer ${token}` }) };
}

export type SignedInClient = Awaited<ReturnType<typeof signInClient>>;
