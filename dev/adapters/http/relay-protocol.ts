/** The preview server's route that forwards a request to a server without CORS headers. */
export const RELAY_PATH = '/relay';

/** Request header: a percent-encoded JSON `RelayRequest`. */
export const RELAY_REQUEST_HEADER = 'x-relay-request';

/** Response header: a percent-encoded JSON `RelayResponse`. */
export const RELAY_RESPONSE_HEADER = 'x-relay-response';

export interface RelayRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
}

export type RelayResponse =
  { status: number; headers: Record<string, string> } | { errorMessage: string };

export function encodeRelayHeader(value: RelayRequest | RelayResponse): string {
  return encodeURIComponent(JSON.stringify(value));
}

export function decodeRelayHeader<Value extends RelayRequest | RelayResponse>(
  header: string,
): Value {
  return JSON.parse(decodeURIComponent(header)) as Value;
}
