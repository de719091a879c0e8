import type { SagaIterator } from 'redux-saga';
import { all } from 'typed-redux-saga';

export function* runSpeechSaga(): SagaIterator {
  yield* all([]);
}
