import type { AppRuntime } from '@endleaf/frontend/src/shared/store/start-runtime';
import { CompiledQuery } from 'kysely';
import { terminateEngineViews } from '../adapters/engine-view/iframe-engine-view.component';
import { setForeground } from '../adapters/lifecycle-monitor';
import { speechProbe } from '../adapters/speech/speech-synthesizer';
import { speechControls } from '../adapters/speech/speech.controls';
import { storageWorker } from '../adapters/storage/storage-clients';
import { deviceControls } from '../controls/device.controls';
import { createOrganizerAutomation } from './organizer.automation';
import { createLibraryAutomation } from './library.automation';
import { fetchSampleFiles } from './fetch-sample-files';
import { createImportAutomation } from './import.automation';
import { createBackendAutomation } from './backend.automation';

/** What tests, benchmarks and scripts reach as `window.endleaf`. */
export interface AutomationApi extends AppRuntime {
  deviceControls: typeof deviceControls;
  setForeground: typeof setForeground;
  /** Simulates the system ending the process of every WebView. */
  terminateEngineViews: typeof terminateEngineViews;
  querySql<Row>(sql: string, parameters?: unknown[]): Promise<Row[]>;
  /** Writes a blob to a `FileStorage` path. */
  writeBlob(options: { path: string; blob: Blob }): Promise<void>;
  importSampleLibrary(): Promise<void>;
  backend: ReturnType<typeof createBackendAutomation>;
  importing: ReturnType<typeof createImportAutomation>;
  library: ReturnType<typeof createLibraryAutomation>;
  organizer: ReturnType<typeof createOrganizerAutomation>;
  speechControls: typeof speechControls;
  speechProbe: typeof speechProbe;
}

declare global {
  interface Window {
    endleaf: AutomationApi;
  }
}

export function createAutomationApi(runtime: AppRuntime): AutomationApi {
  const importing = createImportAutomation(runtime);
  return {
    ...runtime,
    deviceControls,
    setForeground,
    terminateEngineViews,
    async querySql<Row>(sql: string, parameters: unknown[] = []) {
      return (
        await runtime.services.database.db.executeQuery<Row>(CompiledQuery.raw(sql, parameters))
      ).rows;
    },
    writeBlob: (options) => storageWorker.writeBlob(options),
    importSampleLibrary: async () => void (await importing.importFiles(await fetchSampleFiles())),
    backend: createBackendAutomation(runtime),
    importing,
    library: createLibraryAutomation(runtime),
    organizer: createOrganizerAutomation(runtime),
    speechControls,
    speechProbe,
  };
}
