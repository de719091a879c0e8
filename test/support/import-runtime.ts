import type { PlatformAdapters } from '../../frontend/src/shared/bridge/platform-adapters';
import { createAppServices } from '../../frontend/src/shared/services/app-services';
import type { EngineJobRunner } from '../../frontend/src/shared/services/engine/engine-job-runner';
import {
  entriesSelected,
  selectionConfirmed,
} from '../../frontend/src/shared/services/import/import.actions';
import { runImportSaga } from '../../frontend/src/shared/services/import/import.saga';
import { describeDirectory } from '../../frontend/src/shared/services/import/origins/origin-provider';
import { createAppStore } from '../../frontend/src/shared/store/create-store';
import { createFakeAdapters } from '../fakes/fake-adapters';
import { createMemoryDocumentPicker } from '../fakes/memory-document-picker';

/** The fakes use no timers, so all work has ended once the microtask queue is empty. */
export function flushMicrotasks() {
  return new Promise(setImmediate);
}

/** The state that outlives the app's process. */
export function createImportDevice(documents: Record<string, string>) {
  const adapters = createFakeAdapters();
  const { files } = adapters.fileStorage;
  return {
    ...adapters,
    documentPicker: createMemoryDocumentPicker(documents, files),
    /** Uses a file's text as its cover, and a sidecar's text as its JSON fields. */
    engine: {
      runJob: (async ({ name, file }) =>
        name === 'parseSidecar'
          ? JSON.parse(files.get(file.path)!.toString())
          : {
              contentInfo: { parser: 'epub', pageCount: null },
              embedded: {},
              firstPages: [],
              coverBase64: files.get(file.path)!.toString('base64'),
            }) as EngineJobRunner['runJob'],
    },
    querySql: (sql: string) =>
      adapters.databaseDriver.executeStatement({ sql, parameters: [] }) as Promise<
        Record<string, string>[]
      >,
  };
}

/** Runs only the import saga. */
export async function startImportRuntime(
  device: PlatformAdapters & { engine: Pick<EngineJobRunner, 'runJob'> },
) {
  const services = {
    ...(await createAppServices({ adapters: device, configuration: { backendUrl: null } })),
    engine: device.engine as EngineJobRunner,
  };
  const { store, runSaga } = createAppStore(services);
  runSaga(runImportSaga);

  async function dispatchAction(action: Parameters<typeof store.dispatch>[0]) {
    store.dispatch(action);
    await flushMicrotasks();
  }

  await flushMicrotasks();
  return {
    services,
    store,
    dispatchAction,
    async importDirectory(uri: string) {
      const entry = describeDirectory({ uri, name: uri });
      await dispatchAction(entriesSelected({ entries: [entry], originBase: { type: 'document' } }));
      await dispatchAction(selectionConfirmed({ hasDirectoryTags: false, isWatched: true }));
    },
  };
}
