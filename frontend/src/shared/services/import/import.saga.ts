import type { SagaIterator } from 'redux-saga';
import { call, fork, takeLeading } from 'typed-redux-saga';
import { enqueueImportJobs } from '../../database/repositories/import-job.repository';
import { completeFileName } from '../../domain/import/file-format';
import type { AppServices } from '../app-services';
import { runImportQueue } from './import-queue.saga';
import { pickerRequested } from './import.actions';

export function* runImportSaga(services: AppServices): SagaIterator {
  yield* fork(runImportQueue, services);
  yield* takeLeading(pickerRequested.match, function* () {
    const entries = yield* call(() => services.adapters.documentPicker.pickFiles());
    const requests = entries.map((entry) => ({
      fileName: completeFileName(entry),
      sizeBytes: entry.sizeBytes,
      origin: { type: 'document' as const, uri: entry.uri },
    }));
    yield* call(() =>
      services.database.write((context) => enqueueImportJobs(context, { requests })),
    );
  });
}
