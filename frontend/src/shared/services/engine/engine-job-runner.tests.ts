import { backgroundContract } from '@endleaf/contracts/engine/background';
import { EngineError } from '@endleaf/contracts/engine/engine-error';
import { STRING_CHANNEL_OPTIONS } from '@endleaf/contracts/engine/error-codec';
import { createBirpc } from 'birpc';
import { createMemoryFileStorage } from '../../../../../test/fakes/memory-file-storage';
import { createEngineConnection } from './engine-connection';
import {
  DOCUMENT_RESPONSE_TIMEOUT_MS,
  EngineJobRunner,
  JOB_INACTIVITY_TIMEOUT_MS,
} from './engine-job-runner';

/** Connects a runner to a fake document in which the file `hang` blocks its whole worker. */
function startEngine({ isFirstDocumentFrozen = false } = {}) {
  const runner = new EngineJobRunner();
  const fileStorage = createMemoryFileStorage();
  const state = { loadCount: 0, app: null };

  function loadDocument() {
    const isFrozen = isFirstDocumentFrozen && state.loadCount === 0;
    const blockedWorkers = new Map();
    let deliverToDocument;
    const connection = createEngineConnection({
      contract: backgroundContract,
      fileStorage,
      getEventHandlers: () => ({}),
      postMessage: (message) => void (isFrozen || deliverToDocument(message)),
    });
    async function callMethod(name, { workerId, job }) {
      if (name === 'terminateWorker') {
        blockedWorkers
          .get(workerId)
          ?.forEach((reject) => reject(new EngineError('terminated', workerId)));
        return void blockedWorkers.delete(workerId);
      }
      if (job.file.handle === 'hang' || blockedWorkers.has(workerId)) {
        return new Promise((_resolve, reject) =>
          blockedWorkers.set(workerId, [...(blockedWorkers.get(workerId) ?? []), reject]),
        );
      }
      return JSON.parse(
        atob(await state.app.readRange({ handle: job.file.handle, offset: 0, length: 1000 })),
      );
    }
    state.app = createBirpc(
      { callMethod },
      {
        ...STRING_CHANNEL_OPTIONS,
        post: (message) => void connection.receiveMessage(message),
        on: (listener) => void (deliverToDocument = listener),
      },
    );
    state.loadCount += 1;
    const detachDocument = runner.attachDocument(connection, () => {
      detachDocument();
      connection.close();
      loadDocument();
    });
  }
  loadDocument();

  function runJob(path, result = { title: path }, options = {}) {
    fileStorage.files.set(path, Buffer.from(JSON.stringify(result)));
    const file = { path, sizeBytes: fileStorage.files.get(path).length };
    return runner
      .runJob({ name: 'parseSidecar', parameters: {}, file, lane: 'interactive', ...options })
      .catch((error) => error.code ?? error.name);
  }
  return { runJob, state };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a hung worker fails only the job that caused the hang', async () => {
  const { runJob } = startEngine();
  const results = Promise.all([runJob('hang'), runJob('healthy')]);
  await jest.advanceTimersByTimeAsync(2 * JOB_INACTIVITY_TIMEOUT_MS);
  expect(await results).toEqual(['timeout', { title: 'healthy' }]);
});

test('a frozen document is restarted and its job is retried', async () => {
  const { runJob, state } = startEngine({ isFirstDocumentFrozen: true });
  const result = runJob('healthy');
  await jest.advanceTimersByTimeAsync(JOB_INACTIVITY_TIMEOUT_MS + DOCUMENT_RESPONSE_TIMEOUT_MS);
  expect(await result).toEqual({ title: 'healthy' });
  expect(state.loadCount).toBe(2);
});

test('a file handle ends with its job', async () => {
  const { runJob, state } = startEngine();
  await runJob('book');
  await expect(state.app.readRange({ handle: 'book', offset: 0, length: 1 })).rejects.toThrow(
    'No grant',
  );
});

test('a result that violates the contract is rejected', async () => {
  expect(await startEngine().runJob('book', { title: 1 })).toBe('ZodError');
});

test('an aborted job is cancelled', async () => {
  expect(await startEngine().runJob('book', {}, { signal: AbortSignal.abort() })).toBe('cancelled');
});
