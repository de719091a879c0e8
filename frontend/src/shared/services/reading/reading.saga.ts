import type { SagaIterator } from 'redux-saga';
import { call, takeEvery } from 'typed-redux-saga';
import { saveAnnotation } from '../../database/repositories/annotation.repository';
import type { AppServices } from '../app-services';
import { annotationDeletionUndone } from './reading.actions';

export function* runReadingSaga({ database }: AppServices): SagaIterator {
  yield* takeEvery(annotationDeletionUndone, function* ({ payload }) {
    yield* call(() => database.write((context) => saveAnnotation(context, payload)));
  });
}
