import { buffers } from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  race,
  type SagaGenerator,
  select,
  take,
} from 'typed-redux-saga';
import { appForegrounded, matchDatabaseChange } from '../../store/app.actions';
import { networkChanged, selectNetworkState } from '../../store/network.slice';
import type { RootState } from '../../store/root-reducer';
import type { AppServices } from '../app-services';
import { selectIsOrganizingEnabled } from '../organizer/organizer.selectors';
import { preferencesChanged } from '../preferences/preferences.slice';
import { runNextLookup } from './lookup.service';
import type { MetadataProvider } from './metadata-provider';

/** Keeps a large queue from competing with imports and page turns, and from flooding the server. */
const REQUEST_INTERVAL_MS = 500;
export const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

function selectCanLookUp(state: RootState): boolean {
  return selectNetworkState(state).isOnline && selectIsOrganizingEnabled(state);
}

/** Works through the lookup queue while the device is online and automatic organisation is on. */
export function* runLookupSaga(
  services: AppServices,
  provider: MetadataProvider,
): SagaGenerator<void> {
  const triggers = yield* actionChannel(
    [matchDatabaseChange('lookups', 'items'), networkChanged.type, preferencesChanged.type],
    buffers.sliding(1),
  );
  for (let failureCount = 0; ;) {
    const outcome = (yield* select(selectCanLookUp))
      ? yield* call(runNextLookup, services, provider)
      : 'queueEmpty';
    if (outcome === 'queueEmpty') {
      yield* take(triggers);
    } else if (outcome === 'completed') {
      failureCount = 0;
      yield* delay(REQUEST_INTERVAL_MS);
    } else {
      const retryDelayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS);
      yield* race([delay(retryDelayMs), take([networkChanged.type, appForegrounded.type])]);
    }
  }
}
