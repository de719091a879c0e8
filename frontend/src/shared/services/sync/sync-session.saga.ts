import type { Account } from '@endleaf/contracts/api/account';
import type { UnknownAction } from '@reduxjs/toolkit';
import { buffers, channel, type Channel } from 'redux-saga';
import {
  all,
  call,
  delay,
  put,
  race,
  type SagaGenerator,
  select,
  take,
  takeEvery,
} from 'typed-redux-saga';
import { i18n } from '../../i18n/i18n';
import { appBackgrounded, appForegrounded, matchDatabaseChange } from '../../store/app.actions';
import { accountUpdated, selectAccount } from '../account/account.slice';
import { restartOnChange } from '../account/restart-on-change';
import { retryWithBackoff } from '../account/retry-with-backoff';
import type { AppServices } from '../app-services';
import { queueStopped } from '../import/import.slice';
import { noticeShown } from '../notices/notices.slice';
import { downloadPendingCovers } from './files/downloads';
import { uploadPendingBlobs } from './files/uploads';
import { RecordExchange } from './records/record-exchange';
import type { SyncContext } from './sync-context';
import { selectCanUploadFiles } from './sync.selectors';
import {
  pullSettled,
  selectSyncActivity,
  selectSyncRequestCount,
  syncActivityChanged,
  syncLinkLoaded,
  syncRequested,
} from './sync.slice';

const PUSH_DELAY_MS = 1500;
const POLL_INTERVAL_MS = 60_000;

/** The state that the loops share while sync with one account is allowed. */
interface SyncSession {
  services: AppServices;
  account: Account;
  /** Carries the actions of asynchronous operations to the store. */
  actions: Channel<UnknownAction>;
  immediateRequests: Channel<true>;
  localChanges: Channel<true>;
  uploadRequests: Channel<true>;
  coverRequests: Channel<true>;
}

/** Calls an asynchronous operation, and aborts it when the saga is cancelled. */
function* callOperation<Result>(
  session: SyncSession,
  operation: (context: SyncContext) => Promise<Result>,
): SagaGenerator<Result> {
  const controller = new AbortController();
  const context: SyncContext = {
    services: session.services,
    signal: controller.signal,
    account: (yield* select(selectAccount)) ?? session.account,
    onAccountChange: (account) => session.actions.put(accountUpdated(account)),
  };
  try {
    return (yield* call(operation, context)) as Result;
  } finally {
    controller.abort();
  }
}

function* exchangeRecords(session: SyncSession, exchange: RecordExchange): SagaGenerator<void> {
  const requestCount = yield* select(selectSyncRequestCount);
  yield* put(syncActivityChanged({ phase: 'syncing' }));
  try {
    yield* callOperation(session, (context) => exchange.pullRecords(context));
  } finally {
    yield* put(pullSettled({ requestCount }));
  }
  const { lastSyncAt, hasBlobChanges, rejectedCount } = yield* callOperation(session, (context) =>
    exchange.pushRecords(context),
  );
  const { userId, email } = session.account;
  yield* put(syncLinkLoaded({ userId, email, lastSyncAt }));
  yield* put(syncActivityChanged({ phase: 'idle', rejectedRecordCount: rejectedCount }));
  if (hasBlobChanges) {
    session.coverRequests.put(true);
    session.uploadRequests.put(true);
  }
}

function* runRecordLoop(session: SyncSession): SagaGenerator<void> {
  const exchange = new RecordExchange();
  for (;;) {
    yield* call(retryWithBackoff, session.services, {
      runAttempt: () => exchangeRecords(session, exchange),
      failureAction: syncActivityChanged({ phase: 'failed' }),
      retryRequests: session.immediateRequests,
    });
    const { hasLocalChange } = yield* race({
      isRequested: take(session.immediateRequests),
      hasLocalChange: take(session.localChanges),
      isPollDue: delay(POLL_INTERVAL_MS),
    });
    if (hasLocalChange) yield* race([delay(PUSH_DELAY_MS), take(session.immediateRequests)]);
  }
}

function* runCoverLoop(session: SyncSession): SagaGenerator<void> {
  for (;;) {
    yield* take(session.coverRequests);
    yield* call(retryWithBackoff, session.services, {
      runAttempt: () => callOperation(session, downloadPendingCovers),
      retryRequests: session.coverRequests,
    });
  }
}

function* runUploadLoop(session: SyncSession, canUploadFiles: boolean): SagaGenerator<void> {
  const options = {
    canUploadFiles,
    rejectedHashes: new Set<string>(),
    sizesByHash: new Map<string, number | null>(),
    onRemainingCountChange: (remainingUploadCount: number) =>
      session.actions.put(syncActivityChanged({ remainingUploadCount })),
  };
  // An import can supply a file that was absent or damaged.
  yield* takeEvery([matchDatabaseChange('importJobs'), queueStopped.match], () => {
    options.rejectedHashes.clear();
    options.sizesByHash.clear();
  });
  // Such an import changes no record, so no exchange requests its upload.
  yield* takeEvery(queueStopped, () => session.uploadRequests.put(true));
  function* runAttempt(): SagaGenerator<void> {
    const previous = yield* select(selectSyncActivity);
    const uploadBlocker = yield* callOperation(session, (context) =>
      uploadPendingBlobs(context, options),
    );
    yield* put(syncActivityChanged({ uploadBlocker, remainingUploadCount: 0 }));
    if (uploadBlocker === 'storageFull' && previous.uploadBlocker !== 'storageFull')
      yield* put(noticeShown({ message: i18n.t('account:status.storageFull') }));
  }
  for (;;) {
    yield* call(retryWithBackoff, session.services, {
      runAttempt,
      failureAction: syncActivityChanged({
        uploadBlocker: 'uploadFailed',
        remainingUploadCount: 0,
      }),
      retryRequests: session.uploadRequests,
    });
    yield* take(session.uploadRequests);
  }
}

/** Starts after the first exchange, which tells what the server has. */
function* runUploads(session: SyncSession): SagaGenerator<void> {
  yield* take(session.uploadRequests);
  let { quotaBytes } = session.account;
  yield* takeEvery(accountUpdated, ({ payload }) => {
    if (payload.quotaBytes > quotaBytes) session.uploadRequests.put(true);
    ({ quotaBytes } = payload);
  });
  yield* takeEvery(syncRequested, function* () {
    if ((yield* select(selectSyncActivity)).uploadBlocker !== null)
      session.uploadRequests.put(true);
  });
  yield* call(() =>
    restartOnChange(selectCanUploadFiles, (canUploadFiles) =>
      runUploadLoop(session, canUploadFiles),
    ),
  );
}

/** Syncs records, covers and files in separate loops, so a large upload delays nothing else. */
export function* runSyncSession(services: AppServices, account: Account): SagaGenerator<void> {
  const createSignal = (): Channel<true> => channel(buffers.sliding(1));
  const session: SyncSession = {
    services,
    account,
    actions: channel(),
    immediateRequests: createSignal(),
    localChanges: createSignal(),
    uploadRequests: createSignal(),
    coverRequests: createSignal(),
  };
  yield* takeEvery(session.actions, (action) => put(action));
  yield* takeEvery([syncRequested, appForegrounded, appBackgrounded], () =>
    session.immediateRequests.put(true),
  );
  yield* takeEvery(matchDatabaseChange('sync'), () => session.localChanges.put(true));
  yield* all([
    call(runRecordLoop, session),
    call(runCoverLoop, session),
    call(runUploads, session),
  ]);
}
