import { buffers, eventChannel, type SagaIterator } from 'redux-saga';
import { call, fork, put, take, takeEvery } from 'typed-redux-saga';
import type { DocumentEntry } from '../../bridge/document-picker';
import { listRequiredDocumentUris } from '../../database/queries/import.queries';
import type { AppServices } from '../app-services';
import { runRescanSaga } from './directories/rescan.saga';
import { runImportQueue } from './import-queue.saga';
import { entriesSelected, pickerRequested } from './import.actions';
import { pickDocuments, runSelectionSaga } from './selection.saga';

function* receiveIncomingDocuments({ adapters }: AppServices): SagaIterator {
  const deliveries = eventChannel<DocumentEntry[]>(
    (emit) => adapters.documentPicker.subscribeToIncomingDocuments(emit),
    buffers.expanding(),
  );
  try {
    for (;;) {
      const entries = yield* take(deliveries);
      yield* put(
        entriesSelected({ entries, originBase: { type: 'document' }, shouldOpenItem: true }),
      );
    }
  } finally {
    deliveries.close();
  }
}

async function releaseUnusedAccess({ adapters, database }: AppServices): Promise<void> {
  const retainedUris = await listRequiredDocumentUris(database.db);
  await adapters.documentPicker
    .releaseUnusedAccess({ retainedUris })
    .catch((error: unknown) => adapters.crashReporter.reportError(error));
}

export function* runImportSaga(services: AppServices): SagaIterator {
  yield* fork(runImportQueue, services);
  yield* fork(runSelectionSaga, services);
  yield* fork(runRescanSaga, services);
  yield* fork(receiveIncomingDocuments, services);
  yield* takeEvery(pickerRequested.match, ({ payload }) => pickDocuments(services, payload));
  yield* call(releaseUnusedAccess, services);
}
