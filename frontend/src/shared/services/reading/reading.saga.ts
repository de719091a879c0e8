import type { SagaIterator } from 'redux-saga';
import { all } from 'typed-redux-saga';

export function* runReadingSaga(): SagaIterator {
  yield* all([]);
}
