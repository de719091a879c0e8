import type { SourceFailure } from '../../../domain/sources/source';

/**
 * `expo/fetch` passes on only the system's message: `NSURLError` descriptions on iOS, and those of
 * Conscrypt and OkHttp on Android. Word boundaries keep host names from matching.
 */
const CERTIFICATE_PATTERN =
  /(?:^|\s)certificate(?:[\s:;,']|\.?$)|CertPath|Trust anchor|Chain validation failed|Hostname \S+ not verified|CERT_/i;
const TLS_PATTERN = /\b(?:SSL|TLS)\b|SSL\w*Exception|EPROTO|Handshake failed/;

export function classifyNetworkError(error: unknown): SourceFailure {
  // axios replaces some messages with "Network Error", and keeps the original as the cause.
  const { message, cause } = Object(error) as { message?: string; cause?: { message?: string } };
  const messages = [message ?? '', cause?.message ?? ''];
  if (messages.some((text) => text.includes('App Transport Security'))) return 'cleartextBlocked';
  if (messages.some((text) => CERTIFICATE_PATTERN.test(text))) return 'certificate';
  return messages.some((text) => TLS_PATTERN.test(text)) ? 'tlsHandshake' : 'connectionFailed';
}

export function classifyErrorStatus(status: number): SourceFailure {
  // The authenticator handles every 401 of the source's own origin.
  if (status === 401) return 'untrustedOrigin';
  if (status === 403) return 'forbidden';
  if (status === 404 || status === 410) return 'notFound';
  const isTemporary = status === 408 || status === 429 || (status >= 500 && status !== 501);
  return isTemporary ? 'serverError' : 'wrongType';
}

/** Classifies a successful response that is not the expected kind of document. */
export function classifyUnexpectedBody(text: string): SourceFailure {
  return /\stype=["']?password\b/i.test(text) ? 'loginPage' : 'wrongType';
}
