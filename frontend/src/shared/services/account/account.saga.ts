import { type Account, accountSchema, TIERS } from '@endleaf/contracts/api/account';
import { call, fork, put, takeEvery, takeLatest, type SagaGenerator } from 'typed-redux-saga';
import { appForegrounded } from '../../store/app.actions';
import { selectNetworkState } from '../../store/network.slice';
import type { RootState } from '../../store/root-reducer';
import type { AppServices } from '../app-services';
import { createReceiptRequest } from '../billing/receipt-request';
import {
  accountRefreshRequested,
  accountUpdated,
  selectAccount,
  sessionRejected,
  sessionStarted,
  subscriptionLapsed,
} from './account.slice';
import { hasErrorCode } from './backend-error';
import { getBackendSession } from './backend-session';
import { restartOnChange } from './restart-on-change';
import { retryWithBackoff } from './retry-with-backoff';

/** Also completes a purchase whose receipt has not reached the server. */
async function fetchAccount(services: AppServices): Promise<Account> {
  const session = getBackendSession(services);
  await session.refreshToken();
  const account = await session.request({
    method: 'GET',
    path: '/account',
    responseSchema: accountSchema,
  });
  // A device without a store account still syncs on a plan that was bought elsewhere.
  const entitlement = await services.adapters.billingClient.currentEntitlement().catch(() => null);
  if (
    !entitlement ||
    entitlement.tier === 'free' ||
    TIERS.indexOf(entitlement.tier) <= TIERS.indexOf(account.tier)
  )
    return account;
  return session.request(createReceiptRequest(entitlement.receipt)).catch((error: unknown) => {
    if (hasErrorCode(error, 'receiptInUse', 'receiptRejected', 'rateLimited')) return account;
    throw error;
  });
}

function selectOnlineUserId(state: RootState): string | undefined {
  return selectNetworkState(state).isOnline ? selectAccount(state)?.userId : undefined;
}

function* keepAccountCurrent(services: AppServices): SagaGenerator<void> {
  yield* takeLatest([accountRefreshRequested, appForegrounded, subscriptionLapsed], () =>
    retryWithBackoff(services, {
      *runAttempt() {
        yield* put(accountUpdated(yield* call(fetchAccount, services)));
      },
    }),
  );
  yield* put(accountRefreshRequested());
}

export function* runAccountSaga(services: AppServices): SagaGenerator<void> {
  const session = getBackendSession(services);
  const storedAccount = yield* call(() => session.loadAccount());
  if (storedAccount) yield* put(sessionStarted(storedAccount));

  yield* takeEvery(sessionRejected, () => session.clearSession({ shouldRevoke: false }));
  yield* fork(() =>
    restartOnChange(selectAccount, function* (account) {
      if (account) yield* call(() => session.saveAccount(account));
    }),
  );
  yield* call(() =>
    restartOnChange(selectOnlineUserId, function* (userId) {
      if (userId) yield* call(keepAccountCurrent, services);
    }),
  );
}
