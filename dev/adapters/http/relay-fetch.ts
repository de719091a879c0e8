import { deviceControls } from '../../controls/device.controls';
import {
  decodeRelayHeader,
  encodeRelayHeader,
  RELAY_PATH,
  RELAY_REQUEST_HEADER,
  RELAY_RESPONSE_HEADER,
  type RelayRequest,
  type RelayResponse,
} from './relay-protocol';

const STATUSES_WITHOUT_BODY = [204, 205, 304];

let offlineController = new AbortController();
deviceControls.subscribe(() => {
  if (!deviceControls.getValues().isOffline) return;
  offlineController.abort(new TypeError('Network connection lost: isOffline=true'));
  offlineController = new AbortController();
});

/** Behaves like a phone's `fetch`: no CORS, no cookies, no credential prompt, manual redirects. */
export async function fetchThroughRelay({
  body,
  signal,
  ...request
}: RelayRequest & { body?: Blob; signal: AbortSignal }): Promise<Response> {
  if (deviceControls.getValues().isOffline)
    throw new TypeError('Network request failed: isOffline=true');
  const response = await fetch(RELAY_PATH, {
    method: 'POST',
    headers: {
      [RELAY_REQUEST_HEADER]: encodeRelayHeader(request),
      'content-type': 'application/octet-stream',
    },
    body,
    signal: AbortSignal.any([signal, offlineController.signal]),
  });
  const outcome = decodeRelayHeader<RelayResponse>(
    response.headers.get(RELAY_RESPONSE_HEADER) ?? '',
  );
  if ('errorMessage' in outcome)
    throw new TypeError(`Network request failed: ${outcome.errorMessage}`);
  return new Response(
    STATUSES_WITHOUT_BODY.includes(outcome.status) ? null : response.body,
    outcome,
  );
}
