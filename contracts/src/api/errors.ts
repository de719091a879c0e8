import { z } from 'zod';

/** The HTTP status of each error code. */
export const API_ERROR_STATUSES = {
  invalidRequest: 400,
  invalidCode: 400,
  unauthorized: 401,
  subscriptionRequired: 402,
  notFound: 404,
  blobUnreferenced: 409,
  cursorInvalid: 409,
  receiptInUse: 409,
  lengthRequired: 411,
  payloadTooLarge: 413,
  storageFull: 413,
  hashMismatch: 422,
  receiptRejected: 422,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export const STORAGE_FULL_MESSAGE = 'Storage full – upgrade or remove files';

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
  message: z.string(),
});
