import type { UnknownAction } from '@reduxjs/toolkit';
import type { TakeableChannel } from 'redux-saga';
import { call, delay, put, race, take, type SagaGenerator } from 'typed-redux-saga';
import type { AppServices } from '../app-services';
import { sessionRejected, subscriptionLapsed } from './account.slice';
import { BackendError, hasErrorCode } from './backend-error';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

interface RetryOptions {
  runAttempt: () => SagaGenerator<void>;
  /** Dispatched after each failure. */
  failureAction?: UnknownAction;
  /** A message on this channel ends the current delay. */
  retryRequests?: TakeableChannel<unknown>;
}

/** Repeats an attempt until it succeeds. A 401 ends the session, and a 402 the plan. */
export function* retryWithBackoff(
  services: AppServices,
  { runAttempt, failureAction, retryRequests }: RetryOptions,
): SagaGenerator<void> {
  for (
    let delayMs = INITIAL_RETRY_DELAY_MS;
    ;
    delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS)
  ) {
    try {
      yield* call(runAttempt);
      return;
    } catch (error) {
      if (failureAction) yield* put(failureAction);
      if (hasErrorCode(error, 'unauthorized')) yield* put(sessionRejected());
      if (hasErrorCode(error, 'subscriptionRequired')) yield* put(subscriptionLapsed());
      if (!(error instanceof BackendError) || error.code === 'invalidRequest')
        services.adapters.crashReporter.reportError(error);
    }
    // Jitter keeps devices from returning together after an outage.
    const timeout = delay(delayMs * (0.75 + Math.random() / 2));
    yield* retryRequests ? race([timeout, take(retryRequests)]) : timeout;
  }
}
