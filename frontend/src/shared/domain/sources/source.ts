export const SOURCE_TYPES = ['opds', 'webdav', 'calibre'] as const;
export type SourceType = (typeof SOURCE_TYPES)[number];

export type SourceStatus = 'ok' | 'auth_failed' | 'unreachable';

const STATUS_BY_FAILURE = {
  credentialsRejected: 'auth_failed',
  credentialsRequired: 'auth_failed',
  unsupportedChallenge: 'auth_failed',
  /** Another origin asked for credentials. */
  untrustedOrigin: 'auth_failed',
  /** An address without a scheme leads to a public host that offers only HTTP. */
  unencrypted: 'auth_failed',
  loginPage: 'auth_failed',
  forbidden: 'auth_failed',
  offline: 'unreachable',
  connectionFailed: 'unreachable',
  timeout: 'unreachable',
  certificate: 'unreachable',
  tlsHandshake: 'unreachable',
  /** iOS permits HTTP only on the local network. */
  cleartextBlocked: 'unreachable',
  serverError: 'unreachable',
  redirectLoop: 'unreachable',
  wrongType: 'unreachable',
  notFound: 'unreachable',
  tooLarge: 'unreachable',
} as const satisfies Record<string, SourceStatus>;
export type SourceFailure = keyof typeof STATUS_BY_FAILURE;

export function getSourceStatus(failure: SourceFailure | null): SourceStatus {
  return failure ? STATUS_BY_FAILURE[failure] : 'ok';
}

/** A server. Its URLs hold placeholders instead of keys. */
export interface Source {
  id: string;
  type: SourceType;
  name: string;
  /** The address that the user typed, normalised. It lacks a scheme until one has answered. */
  baseUrl: string;
  /** The first page to list. Null until a connection test has found it. */
  rootUrl: string | null;
  username: string | null;
  /** The keystore entry that holds the `SourceSecrets`. */
  credentialRef: string;
  lastCheckedAt: number | null;
  status: SourceStatus;
  failure: SourceFailure | null;
}

export interface SourceSecrets {
  password: string;
  /** The values of the placeholders in the source's URLs. */
  urlKeys: string[];
  /** Encrypts the tokens that the server puts in its own links. */
  tokenKey: string;
}

export interface SourceCredentials extends SourceSecrets {
  username: string;
}

/** It has no `cause`, because the errors of HTTP libraries contain URLs and request headers. */
export class SourceError extends Error {
  override readonly name = 'SourceError';
  readonly failure: SourceFailure;

  constructor(failure: SourceFailure) {
    super(`Source request failed: failure=${failure}`);
    this.failure = failure;
  }
}
