import { fileParametersSchema } from '@endleaf/contracts/api/sync';
import type { FastifyInstance } from 'fastify';
import { serializeAccount } from '../account/account.service';
import { ApiError } from '../api-error';
import type { ServerContext } from '../server-context';
import { getStoredBlobs } from './blob-records';
import { storeUpload } from './upload.service';

/** Needs an encapsulation context of its own, because it leaves every body unparsed. */
export function registerFileRoutes(server: FastifyInstance, context: ServerContext): void {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', (_request, _payload, done) => done(null));

  server.put('/files/:fileHash', async ({ session, params, headers, raw }) => {
    const { fileHash } = fileParametersSchema.parse(params);
    if (headers['content-length'] === undefined)
      throw new ApiError('lengthRequired', 'The Content-Length header is required');
    const upload = {
      hash: fileHash,
      sizeBytes: Number(headers['content-length']),
      // Destroying the request would close the socket before the refusal is sent.
      content: raw.iterator({ destroyOnReturn: false }),
    };
    try {
      return serializeAccount(context, await storeUpload(context, session.account, upload));
    } finally {
      raw.resume();
    }
  });

  server.get('/files/:fileHash', { exposeHeadRoute: false }, async ({ session, params }, reply) => {
    const { fileHash } = fileParametersSchema.parse(params);
    const [blob] = await getStoredBlobs(context.dataStore, {
      accountId: session.account.id,
      hashes: [fileHash],
    });
    const content = blob && (await context.blobStore.openBlob(blob));
    if (!blob || !content) throw new ApiError('notFound', `File not found: fileHash=${fileHash}`);
    return reply
      .type('application/octet-stream')
      .header('content-length', blob.sizeBytes)
      .send(content);
  });
}
