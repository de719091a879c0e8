import type { BackgroundContract } from '@endleaf/contracts/engine/background';
import { EngineError } from '@endleaf/contracts/engine/engine-error';
import { WORKER_CHANNEL_OPTIONS } from '@endleaf/contracts/engine/error-codec';
import { type BirpcReturn, createBirpc } from 'birpc';
import { connectDocument } from '../host/connect-document';
import { rasterizeSvg } from '../images/rasterize-svg';
import type { RelayFunctions, WorkerFunctions } from '../jobs/job.types';

interface WorkerConnection {
  worker: Worker;
  rpc: BirpcReturn<WorkerFunctions, RelayFunctions>;
}

connectDocument<BackgroundContract>((host) => {
  const connections = new Map<string, Promise<WorkerConnection>>();
  let workerUrl: Promise<string> | undefined;

  async function spawnWorker(): Promise<WorkerConnection> {
    workerUrl ??= host.loadWorkerUrl('jobs');
    const worker = new Worker(await workerUrl);
    const rpc = createBirpc<WorkerFunctions, RelayFunctions>(
      {
        ...host.resources,
        rasterizeSvg,
        emitOutput: (output) => host.emitEvent('jobOutput', output),
      },
      {
        ...WORKER_CHANNEL_OPTIONS,
        post: (message) => worker.postMessage(message),
        on: (listener) => worker.addEventListener('message', (event) => listener(event.data)),
      },
    );
    return { worker, rpc };
  }

  function getConnection(workerId: string): Promise<WorkerConnection> {
    const connection = connections.get(workerId) ?? spawnWorker();
    connections.set(workerId, connection);
    return connection;
  }

  return {
    runJob: async ({ workerId, job }) => (await getConnection(workerId)).rpc.runJob(job),
    async startWorker({ workerId }) {
      await getConnection(workerId);
    },
    async terminateWorker({ workerId }) {
      const pendingConnection = connections.get(workerId);
      connections.delete(workerId);
      const connection = await pendingConnection;
      connection?.worker.terminate();
      await Promise.all(
        connection?.rpc.$rejectPendingCalls(({ reject }) =>
          reject(new EngineError('terminated', `Worker terminated: workerId=${workerId}`)),
        ) ?? [],
      );
    },
  };
});
