import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import {
  decodeRelayHeader,
  encodeRelayHeader,
  RELAY_PATH,
  RELAY_REQUEST_HEADER,
  RELAY_RESPONSE_HEADER,
  type RelayRequest,
} from '../adapters/http/relay-protocol';

function forwardRequest(
  incoming: IncomingMessage,
  outgoing: ServerResponse,
  { url, method, headers }: RelayRequest,
): void {
  const contentLength = incoming.headers['content-length'] ?? '0';
  const upstream = (url.startsWith('https:') ? https : http).request(url, {
    method,
    // Unlike a phone, Node does not retry when a server has just closed a pooled connection.
    agent: false,
    headers: contentLength === '0' ? headers : { ...headers, 'content-length': contentLength },
  });
  upstream.on('response', (response) => {
    const responseHeaders = Object.fromEntries(
      Object.entries(response.headersDistinct).map(([name, values]) => [
        name,
        values?.join(', ') ?? '',
      ]),
    );
    // The status travels in a header, so that the browser neither follows a 3xx nor prompts on a 401.
    outgoing.writeHead(200, {
      [RELAY_RESPONSE_HEADER]: encodeRelayHeader({
        status: response.statusCode ?? 502,
        headers: responseHeaders,
      }),
      'content-type': 'application/octet-stream',
    });
    outgoing.flushHeaders();
    pipeline(response, outgoing, () => incoming.resume());
  });
  upstream.on('error', (error: NodeJS.ErrnoException) => {
    incoming.resume();
    if (outgoing.headersSent) return;
    outgoing
      .writeHead(200, {
        [RELAY_RESPONSE_HEADER]: encodeRelayHeader({
          errorMessage: `${error.code}: ${error.message}`,
        }),
      })
      .end();
  });
  outgoing.on('close', () => outgoing.writableFinished || upstream.destroy());
  incoming.pipe(upstream);
}

/** Forwards the preview's requests to servers that send no CORS headers. */
export async function registerRelayRoutes(server: FastifyInstance): Promise<void> {
  server.addContentTypeParser('application/octet-stream', (_request, _payload, done) => done(null));
  server.post(RELAY_PATH, (request, reply) => {
    const relayHeader = request.headers[RELAY_REQUEST_HEADER];
    // Another site cannot set Sec-Fetch-Site, so only the preview's own pages pass.
    if (request.headers['sec-fetch-site'] !== 'same-origin' || typeof relayHeader !== 'string') {
      void reply.code(403).send('The relay serves only the preview');
      return;
    }
    forwardRequest(request.raw, reply.raw, decodeRelayHeader<RelayRequest>(relayHeader));
    reply.hijack();
  });
}
