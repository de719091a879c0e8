import { getImportSummary } from '@endleaf/frontend/src/shared/database/queries/import.queries';
import { enqueueImportJobs } from '@endleaf/frontend/src/shared/database/repositories/import-job.repository';
import {
  importSheetOpened,
  selectionConfirmed,
} from '@endleaf/frontend/src/shared/services/import/import.actions';
import {
  selectIsQueueRunning,
  selectSelectionStep,
} from '@endleaf/frontend/src/shared/services/import/import.slice';
import type { AppRuntime } from '@endleaf/frontend/src/shared/store/start-runtime';
import { documentProviderControls } from '../adapters/documents/document-provider.controls';
import { storeFiles } from '../adapters/documents/document-picker';
import { putDocuments, removeDocument } from '../adapters/documents/document-store';
import { type ImportReportRow, readImportReport } from './import-report';
import { waitUntil } from './wait-until';

export interface ImportAutomation {
  providerControls: typeof documentProviderControls;
  /** Changes the files of a picked directory. Paths start with the directory's name. */
  putDocuments: typeof putDocuments;
  removeDocument: typeof removeDocument;
  openSheet(): void;
  confirmSelection(): void;
  /** Queues the files without the sheet, and resolves when the queue is idle. */
  importFiles(files: File[]): Promise<void>;
  getLastJobId(): Promise<string | null>;
  /** Resolves once a job after `previousJobId` exists, or the sheet asks for a confirmation. */
  waitForSelection(previousJobId: string | null): Promise<'queued' | 'confirming'>;
  waitUntilIdle(): Promise<void>;
  readReport(): Promise<ImportReportRow[]>;
}

export function createImportAutomation({ services, store }: AppRuntime): ImportAutomation {
  const { database } = services;
  const getStepName = (): string | undefined => selectSelectionStep(store.getState())?.name;
  const isBusy = (): boolean =>
    selectIsQueueRunning(store.getState()) || getStepName() === 'confirming';

  async function getLastJobId(): Promise<string | null> {
    const job = await database.db
      .selectFrom('importJobs')
      .select('id')
      .orderBy('rowId', 'desc')
      .limit(1)
      .executeTakeFirst();
    return job?.id ?? null;
  }

  function waitUntilIdle(): Promise<void> {
    return waitUntil(
      async () =>
        !isBusy() && (await getImportSummary(database.db)).counts.pending === 0 && !isBusy(),
    );
  }

  return {
    providerControls: documentProviderControls,
    putDocuments,
    removeDocument,
    openSheet: () => void store.dispatch(importSheetOpened()),
    confirmSelection: () =>
      void store.dispatch(selectionConfirmed({ hasDirectoryTags: false, isWatched: false })),
    async importFiles(files) {
      const requests = (await storeFiles(files)).map(({ uri, sizeBytes }, index) => ({
        fileName: (files[index] as File).name,
        sizeBytes,
        origin: { type: 'document' as const, uri },
      }));
      await database.write((context) => enqueueImportJobs(context, { requests }));
      await waitUntilIdle();
    },
    getLastJobId,
    async waitForSelection(previousJobId) {
      await waitUntil(async () => {
        if (getStepName() === 'failed')
          throw new Error('Directory scan failed: selectionStep=failed');
        return getStepName() === 'confirming' || (await getLastJobId()) !== previousJobId;
      });
      return getStepName() === 'confirming' ? 'confirming' : 'queued';
    },
    waitUntilIdle,
    readReport: () => readImportReport(services),
  };
}
