import type { SagaIterator } from 'redux-saga';
import { call, delay, fork } from 'typed-redux-saga';
import type { AppServices } from '../services/app-services';
import { runImportSaga } from '../services/import/import.saga';
import { runItemCleanupSaga } from '../services/items/item-cleanup.saga';
import { runOrganizerSaga } from '../services/organizer/organizer.saga';
import { runPreferencesSaga } from '../services/preferences/preferences.saga';
import { runRadarSaga } from '../services/radar/radar.saga';
import { runReadingSaga } from '../services/reading/reading.saga';
import { runSourcesSaga } from '../services/sources/sources.saga';
import { runSyncSaga } from '../services/sync/sync.saga';
import type { AppSaga } from './create-store';

const FEATURE_SAGAS: AppSaga[] = [
  runPreferencesSaga,
  runItemCleanupSaga,
  runImportSaga,
  runOrganizerSaga,
  runReadingSaga,
  runRadarSaga,
  runSourcesSaga,
  runSyncSaga,
];
const MAX_RESTART_DELAY_MS = 60_000;

/** Restarts a saga after an uncaught error, so that one feature's failure stops no other. */
function* superviseSaga(saga: AppSaga, services: AppServices): SagaIterator {
  for (let delayMs = 1000; ; delayMs = Math.min(delayMs * 2, MAX_RESTART_DELAY_MS)) {
    try {
      yield* call(saga, services);
      return;
    } catch (error) {
      services.adapters.crashReporter.reportError(error);
      yield* delay(delayMs);
    }
  }
}

export function* runRootSaga(services: AppServices): SagaIterator {
  for (const saga of FEATURE_SAGAS) yield* fork(superviseSaga, saga, services);
}
