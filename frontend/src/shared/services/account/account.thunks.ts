import {
  type RequestCodeRequest,
  sessionSchema,
  type VerifyCodeRequest,
} from '@endleaf/contracts/api/auth';
import { z } from 'zod';
import { forgetRemoteBlobs } from '../../database/repositories/sync-blob.repository';
import { relinkLibrary } from '../../database/repositories/sync-link.repository';
import type { AppThunk } from '../../store/app-thunk';
import { sessionEnded, sessionRejected, sessionStarted } from './account.slice';
import { hasErrorCode } from './backend-error';
import { type BackendRequest, requestBackend } from './backend-request';
import { getBackendSession } from './backend-session';

/** Sends a request with the session token. A 401 ends the session and opens sign-in. */
export function requestWithSession<Result>(request: BackendRequest<Result>): AppThunk<Result> {
  return (dispatch, _getState, services) =>
    getBackendSession(services)
      .request(request)
      .catch((error: unknown) => {
        if (hasErrorCode(error, 'unauthorized')) dispatch(sessionRejected());
        throw error;
      });
}

export function requestSignInCode(body: RequestCodeRequest): AppThunk {
  return (_dispatch, _getState, services) =>
    requestBackend(services, {
      method: 'POST',
      path: '/auth/request-code',
      body,
      responseSchema: z.undefined(),
    });
}

export function signIn(body: VerifyCodeRequest): AppThunk {
  return async (dispatch, _getState, services) => {
    const session = await requestBackend(services, {
      method: 'POST',
      path: '/auth/verify-code',
      body,
      responseSchema: sessionSchema,
    });
    await services.database.write((context) => relinkLibrary(context, session.account));
    await getBackendSession(services).saveSession(session);
    dispatch(sessionStarted(session.account));
  };
}

/** Stops sync and deletes the token. After the dispatch, sync sends and stores no record. */
export function signOut(): AppThunk {
  return (dispatch, _getState, services) => {
    dispatch(sessionEnded());
    return getBackendSession(services).clearSession({ shouldRevoke: true });
  };
}

/** Deletes the account and its cloud data. The library on this device stays. */
export function deleteAccount(): AppThunk {
  return async (dispatch, _getState, services) => {
    await dispatch(
      requestWithSession({ method: 'DELETE', path: '/account', responseSchema: z.undefined() }),
    );
    dispatch(sessionEnded());
    await getBackendSession(services).clearSession({ shouldRevoke: false });
    await services.database.write(forgetRemoteBlobs);
  };
}
