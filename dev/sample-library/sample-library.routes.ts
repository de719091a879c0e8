import type { FastifyInstance } from 'fastify';
import { loadSampleFiles } from './load-sample-files';

export async function registerSampleLibraryRoutes(server: FastifyInstance): Promise<void> {
  server.get('/samples', async () => (await loadSampleFiles()).map(({ fileName }) => fileName));
  server.get<{ Params: { fileName: string } }>('/samples/:fileName', async (request, reply) => {
    const file = (await loadSampleFiles()).find(
      ({ fileName }) => fileName === request.params.fileName,
    );
    return file ? Buffer.from(file.content) : reply.callNotFound();
  });
}
