import { buffers, type SagaIterator } from 'redux-saga';
import { actionChannel, call, select, take } from 'typed-redux-saga';
import type { LibraryDatabase } from '../../database/database.types';
import { matchDatabaseChange } from '../../store/app.actions';
import type { AppServices } from '../app-services';
import { organizeAllItems } from '../organizer/organize-items';
import { selectIsOrganizingEnabled } from '../organizer/organizer.selectors';
import { selectIsQueueRunning } from './import.slice';

/** Replaces the organiser's saga while the queue runs, so that its changes share the queue's throttle. */
export function* organizeDuringImport(
  { adapters }: AppServices,
  throttledDatabase: LibraryDatabase,
): SagaIterator {
  const triggers = yield* actionChannel(
    matchDatabaseChange('items', 'collections', 'importJobs'),
    buffers.sliding(1),
  );
  for (;;) {
    yield* take(triggers);
    if (!(yield* select(selectIsQueueRunning))) continue;
    const isOrganizingEnabled = yield* select(selectIsOrganizingEnabled);
    try {
      yield* call(organizeAllItems, throttledDatabase, { isOrganizingEnabled });
    } catch (error) {
      adapters.crashReporter.reportError(error);
    }
  }
}
