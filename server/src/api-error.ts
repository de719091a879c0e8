import { type ApiErrorCode, STORAGE_FULL_MESSAGE } from '@endleaf/contracts/api/errors';

/** A refusal that the client receives as `{code, message}`. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly headers: Record<string, string>;

  constructor(code: ApiErrorCode, message: string, headers: Record<string, string> = {}) {
    super(message);
    this.code = code;
    this.headers = headers;
  }
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'The bearer token is missing, expired or revoked', {
    'www-authenticate': 'Bearer',
  });
}

export function createStorageFullError(): ApiError {
  return new ApiError('storageFull', STORAGE_FULL_MESSAGE);
}
