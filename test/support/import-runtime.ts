import { configureStore } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import type { PlatformAdapters } from '../../frontend/src/shared/bridge/platform-adapters';
import { createAppServices } from '../../frontend/src/shared/services/app-services';
import type { EngineJobRunner } from '../../frontend/src/shared/services/engine/engine-job-runner';
import {
  entriesSelected,
  selectionConfirmed,
} from '../../frontend/src/shared/services/import/import.actions';
import { runImportSaga } from '../../frontend/src/shared/services/import/import.saga';
import { rootReducer } from '../../frontend/src/shared/store/root-reducer';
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
  const sagaMiddleware = createSagaMiddleware({
    onError: (error) => device.crashReporter.reportError(error),
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }).concat(
        sagaMiddleware,
      ),
  });
  sagaMiddleware.run(runImportSaga, services);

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
      const entry = {
        uri,
        name: uri,
        isDirectory: true,
        mimeType: null,
        sizeBytes: null,
        modifiedAt: null,
      };
      await dispatchAction(entriesSelected({ entries: [entry], originBase: { type: 'document' } }));
      await dispatchAction(selectionConfirmed({ hasDirectoryTags: false, isWatched: true }));
    },
  };
}
