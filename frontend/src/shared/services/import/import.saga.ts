import type { SagaIterator } from 'redux-saga';
import { all } from 'typed-redux-saga';

export function* runImportSaga(): SagaIterator {
  yield* all([]);
}
