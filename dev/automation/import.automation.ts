import { getImportSummary } from '@endleaf/frontend/src/shared/database/queries/import.queries';
import { importSheetOpened } from '@endleaf/frontend/src/shared/services/import/import.actions';
import { selectIsQueueRunning } from '@endleaf/frontend/src/shared/services/import/import.slice';
import type { AppRuntime } from '@endleaf/frontend/src/shared/store/start-runtime';
import { documentProviderControls } from '../adapters/documents/document-provider.controls';
import { putDocuments, removeDocument } from '../adapters/documents/document-store';

const POLL_INTERVAL_MS = 20;

export interface ImportAutomation {
  providerControls: typeof documentProviderControls;
  /** Changes the files of a picked directory. Paths start with the directory's name. */
  putDocuments: typeof putDocuments;
  removeDocument: typeof removeDocument;
  openSheet(): void;
  getLastJobId(): Promise<string | null>;
  /** Resolves once a job after `previousJobId` exists and every job has finished. */
  waitForNextBatch(previousJobId: string | null): Promise<void>;
}

export function createImportAutomation({ services, store }: AppRuntime): ImportAutomation {
  const { db } = services.database;

  async function getLastJobId(): Promise<string | null> {
    const job = await db
      .selectFrom('importJobs')
      .select('id')
      .orderBy('rowId', 'desc')
      .limit(1)
      .executeTakeFirst();
    return job?.id ?? null;
  }

  return {
    providerControls: documentProviderControls,
    putDocuments,
    removeDocument,
    openSheet: () => void store.dispatch(importSheetOpened()),
    getLastJobId,
    async waitForNextBatch(previousJobId) {
      while (
        selectIsQueueRunning(store.getState()) ||
        (await getLastJobId()) === previousJobId ||
        (await getImportSummary(db)).counts.pending > 0 ||
        selectIsQueueRunning(store.getState())
      ) {
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      }
    },
  };
}
