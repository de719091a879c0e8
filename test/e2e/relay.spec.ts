import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import {
  encodeRelayHeader,
  RELAY_PATH,
  RELAY_REQUEST_HEADER,
} from '../../dev/adapters/http/relay-protocol';
import { SAMPLE_SOURCE_PATH } from '../../dev/sample-sources/sample-source-settings';
import { expect } from '../support/preview-test';
import { test } from '../support/source-server';

test('the relay forwards only for the preview’s own pages, on a loopback host name', async ({
  previewUrl,
  server,
}) => {
  let forwardedCount = 0;
  server.interceptRequest = (_request, reply) => reply.send(String((forwardedCount += 1)));
  const target = encodeRelayHeader({ url: server.opds.address, method: 'GET', headers: {} });
  async function getRelayStatus(headers: Record<string, string>) {
    const options = { method: 'POST', headers: { [RELAY_REQUEST_HEADER]: target, ...headers } };
    const [response] = await once(request(previewUrl + RELAY_PATH, options).end(), 'response');
    return (response as IncomingMessage).resume().statusCode;
  }

  expect(await getRelayStatus({})).toBe(403);
  for (const site of ['cross-site', 'same-site', 'none'])
    expect(await getRelayStatus({ 'sec-fetch-site': site })).toBe(403);
  for (const host of ['other.example', 'localhost.example'])
    expect(await getRelayStatus({ 'sec-fetch-site': 'same-origin', host })).toBe(403);
  expect(forwardedCount).toBe(0);

  expect(await getRelayStatus({ 'sec-fetch-site': 'same-origin' })).toBe(200);
  expect(forwardedCount).toBe(1);
  expect(['127.0.0.1', 'localhost']).toContain(new URL(previewUrl).hostname);
});

test('the preview serves the sample WebDAV server behind its login', async ({ previewUrl }) => {
  const response = await fetch(`${previewUrl}${SAMPLE_SOURCE_PATH}/webdav/`, {
    method: 'PROPFIND',
  });
  expect(response.status).toBe(401);
});
