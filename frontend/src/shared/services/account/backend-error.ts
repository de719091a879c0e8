import { type ApiErrorCode, apiErrorSchema } from '@endleaf/contracts/api/errors';

/** `unreachable`: no response arrived, or the response was not the server's. */
export type BackendErrorCode = ApiErrorCode | 'unreachable';

export class BackendError extends Error {
  override readonly name = 'BackendError';
  readonly code: BackendErrorCode;

  constructor(code: BackendErrorCode, options?: ErrorOptions) {
    super(`Backend request failed: code=${code}`, options);
    this.code = code;
  }
}

/** Codes for a response without a body, such as a failed download. */
const CODES_BY_STATUS: Record<number, BackendErrorCode> = {
  401: 'unauthorized',
  402: 'subscriptionRequired',
  404: 'notFound',
};

export function parseJsonBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

export function assertSuccessStatus({
  status,
  body = '',
}: {
  status: number;
  body?: string;
}): void {
  if (status >= 200 && status < 300) return;
  const code = apiErrorSchema.safeParse(parseJsonBody(body)).data?.code;
  throw new BackendError(code ?? CODES_BY_STATUS[status] ?? 'unavailable');
}

export function hasErrorCode(error: unknown, ...codes: BackendErrorCode[]): boolean {
  return error instanceof BackendError && codes.includes(error.code);
}
