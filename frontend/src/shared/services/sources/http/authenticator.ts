import type { TransferResponse } from '../../../bridge/file-transfer';
import { type SourceCredentials, SourceError } from '../../../domain/sources/source';
import { getOrigin } from '../../../domain/sources/source-urls';
import { restoreUrlKeys } from '../../../domain/sources/url-keys';
import {
  type Challenge,
  createAuthorization,
  isStaleChallenge,
  selectChallenge,
} from './authorization';

const MAX_RETRY_COUNT = 3;

/** Sends one request and follows no redirect. */
export type RequestSender<Response> = (
  url: string,
  headers: Record<string, string>,
) => Promise<Response>;

/** Sends a request with the source's credentials. It never resolves to status 401. */
export type Authenticator = <Response extends TransferResponse>(
  request: { url: string; method: string },
  sendRequest: RequestSender<Response>,
) => Promise<Response>;

/**
 * The first request carries no password, because Calibre answers Basic with status 400 when it
 * expects Digest. Later requests reuse the accepted challenge, which saves a round trip each.
 */
export function createAuthenticator(
  { username, password, urlKeys }: SourceCredentials,
  generateNonce: () => string,
): Authenticator {
  let acceptedChallenge: Challenge | undefined;

  return async ({ url: redactedUrl, method }, sendRequest) => {
    const url = restoreUrlKeys(redactedUrl, urlKeys);
    const request = { username, password, method, target: url.slice(getOrigin(url).length) };
    let challenge = acceptedChallenge;
    let isChallengeFresh = false;
    for (let retryCount = 0; retryCount <= MAX_RETRY_COUNT; retryCount += 1) {
      const authorization =
        challenge && createAuthorization(challenge, { ...request, clientNonce: generateNonce() });
      const response = await sendRequest(url, authorization ? { authorization } : {});
      if (response.status === 400 && challenge && !isChallengeFresh) {
        // The server may have been restarted with another scheme.
        challenge = undefined;
        continue;
      }
      if (response.status !== 401) {
        acceptedChallenge = challenge ?? acceptedChallenge;
        return response;
      }
      if (!username && !password)
        throw new SourceError(urlKeys.length > 0 ? 'credentialsRejected' : 'credentialsRequired');
      challenge = selectChallenge(response.headers['www-authenticate']);
      if (isChallengeFresh && !(challenge && isStaleChallenge(challenge))) break;
      if (!challenge) throw new SourceError('unsupportedChallenge');
      isChallengeFresh = true;
    }
    throw new SourceError('credentialsRejected');
  };
}
