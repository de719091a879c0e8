import { buffers, type SagaIterator } from 'redux-saga';
import { actionChannel, call, fork, select, take } from 'typed-redux-saga';
import { matchDatabaseChange } from '../../store/app.actions';
import type { AppServices } from '../app-services';
import { queueStopped, selectIsQueueRunning } from '../import/import.slice';
import { runLookupSaga } from '../lookup/lookup.saga';
import { createBackendMetadataProvider } from '../lookup/plugins/backend/backend-metadata-provider';
import { preferencesChanged, preferencesReset } from '../preferences/preferences.slice';
import { organizeAllItems } from './organize-items';
import { selectIsOrganizingEnabled } from './organizer.selectors';

export function* runOrganizerSaga(services: AppServices): SagaIterator {
  if (services.configuration.backendUrl !== null) {
    yield* fork(runLookupSaga, services, createBackendMetadataProvider(services));
  }
  const triggers = yield* actionChannel(
    [
      matchDatabaseChange('items', 'collections'),
      preferencesChanged.type,
      preferencesReset.type,
      queueStopped.type,
    ],
    buffers.sliding(1),
  );
  for (;;) {
    const isOrganizingEnabled = yield* select(selectIsOrganizingEnabled);
    // A running import queue calls the organiser itself, with throttled change reports.
    if (!(yield* select(selectIsQueueRunning)))
      yield* call(organizeAllItems, services.database, { isOrganizingEnabled });
    yield* take(triggers);
  }
}
