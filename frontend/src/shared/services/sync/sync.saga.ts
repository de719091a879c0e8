import type { Account } from '@endleaf/contracts/api/account';
import type { SagaIterator } from 'redux-saga';
import { call, fork, put, select, take } from 'typed-redux-saga';
import { getSyncLink } from '../../database/queries/sync.queries';
import { resetInterruptedUploads } from '../../database/repositories/sync-blob.repository';
import { linkLibrary } from '../../database/repositories/sync-link.repository';
import { runAccountSaga } from '../account/account.saga';
import { selectAccount } from '../account/account.slice';
import { restartOnChange } from '../account/restart-on-change';
import type { AppServices } from '../app-services';
import { PARTIAL_DOWNLOAD_DIRECTORY } from './files/blob-transfer';
import { runSyncSession } from './sync-session.saga';
import { selectSyncUserId } from './sync.selectors';
import {
  accountSwitchConfirmed,
  IDLE_ACTIVITY,
  syncActivityChanged,
  syncLinkLoaded,
} from './sync.slice';

/** Links the library to `account`. A library that synced with another account asks first. */
function* ensureLibraryLinked({ database }: AppServices, account: Account): SagaIterator {
  const link = yield* call(getSyncLink, database.db);
  yield* put(syncLinkLoaded(link));
  if (link?.userId === account.userId) return;
  if (link) {
    yield* put(syncActivityChanged({ phase: 'awaitingConfirmation' }));
    yield* take(accountSwitchConfirmed);
  }
  yield* put(syncActivityChanged({ phase: 'syncing' }));
  yield* put(
    syncLinkLoaded(yield* call(() => database.write((context) => linkLibrary(context, account)))),
  );
}

export function* runSyncSaga(services: AppServices): SagaIterator {
  const { adapters, configuration, database } = services;
  if (configuration.backendUrl === null) return;
  const link = yield* call(getSyncLink, database.db);
  if (link) {
    yield* put(syncLinkLoaded(link));
    yield* call(() => database.write(resetInterruptedUploads));
    yield* call(() => adapters.fileStorage.removePath({ path: PARTIAL_DOWNLOAD_DIRECTORY }));
  }

  yield* fork(runAccountSaga, services);
  yield* call(() =>
    restartOnChange(selectSyncUserId, function* (userId) {
      const account = yield* select(selectAccount);
      yield* put(syncActivityChanged(IDLE_ACTIVITY));
      if (userId === null || account === null) return;
      yield* call(ensureLibraryLinked, services, account);
      yield* call(runSyncSession, services, account);
    }),
  );
}
