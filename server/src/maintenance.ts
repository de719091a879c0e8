import type { FastifyInstance } from 'fastify';
import { MINUTE_MS } from './durations';
import { removeBlobs } from './files/blob-records';
import type { ServerContext } from './server-context';

const MAINTENANCE_INTERVAL_MS = 10 * MINUTE_MS;

/** Removes expired rows, and the blobs that a crash left. Instances may run it concurrently. */
export async function runMaintenance(context: ServerContext): Promise<void> {
  const now = context.getTime();
  await context.dataStore.deleteExpiredRows({ now });
  await removeBlobs(context, await context.dataStore.blobRemovals.listDueRemovals({ now }));
}

export function scheduleMaintenance(server: FastifyInstance, context: ServerContext): void {
  const timer = setInterval(() => {
    runMaintenance(context).catch((error: unknown) =>
      context.logError(error, 'Maintenance failed'),
    );
  }, MAINTENANCE_INTERVAL_MS).unref();
  server.addHook('onClose', async () => clearInterval(timer));
}
