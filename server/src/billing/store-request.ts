const STORE_TIMEOUT_MS = 6000;

/** The statuses with which the stores refuse a malformed, unknown or long expired purchase. */
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

class StoreResponseError extends Error {
  override readonly name = 'StoreResponseError';
  /** The HTTP status. */
  readonly code: number;

  constructor(status: number) {
    super(`Store request failed: status=${status}`);
    this.code = status;
  }
}

/** Returns the JSON body of a 2xx response, and rejects otherwise. */
export async function requestStore(url: string, init: RequestInit): Promise<unknown> {
  const response = await fetch(url, {
    ...init,
    redirect: 'error',
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  });
  const body = await response.text();
  if (!response.ok) throw new StoreResponseError(response.status);
  return JSON.parse(body || '{}');
}

/** Returns null when the store knows no such purchase. */
export async function fetchPurchase(url: string, bearerToken: string): Promise<unknown> {
  try {
    return await requestStore(url, { headers: { authorization: `Bearer ${bearerToken}` } });
  } catch (error) {
    if (error instanceof StoreResponseError && UNKNOWN_PURCHASE_STATUSES.includes(error.code))
      return null;
    throw error;
  }
}
