import { md5 } from '@noble/hashes/legacy.js';
import { sha256, sha512_256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

type HashFunction = (message: Uint8Array) => Uint8Array;

/** Strongest first. */
const DIGEST_ALGORITHMS: [pattern: RegExp, hashFunction: HashFunction][] = [
  [/^SHA-512-256(?:-sess)?$/i, sha512_256],
  [/^SHA-256(?:-sess)?$/i, sha256],
  [/^MD5(?:-sess)?$/i, md5],
];
/** A scheme name, or a parameter with a quoted or bare value. */
const CHALLENGE_TOKEN_PATTERN = /([\w-]+)(?:\s*=\s*(?:"((?:[^"\\]|\\.)*)"|([^\s,]*)))?/g;

type ChallengeParameters = Record<string, string | undefined>;

interface DigestChallenge {
  scheme: 'digest';
  parameters: ChallengeParameters;
  hashFunction: HashFunction;
  /** The number of requests that have used the nonce. */
  nonceCount: number;
}
export type Challenge = { scheme: 'basic' } | DigestChallenge;

export interface AuthorizationRequest {
  username: string;
  password: string;
  method: string;
  /** The path and query, exactly as sent. */
  target: string;
  clientNonce: string;
}

function parseChallenges(header: string): { scheme: string; parameters: ChallengeParameters }[] {
  const challenges: ReturnType<typeof parseChallenges> = [];
  for (const [, name = '', quotedValue, bareValue] of header.matchAll(CHALLENGE_TOKEN_PATTERN)) {
    const value = quotedValue?.replace(/\\(.)/g, '$1') ?? bareValue;
    const parameters = challenges.at(-1)?.parameters;
    if (value === undefined) challenges.push({ scheme: name.toLowerCase(), parameters: {} });
    else if (parameters) parameters[name.toLowerCase()] = value;
  }
  return challenges;
}

/**
 * Returns the strongest supported challenge of a `WWW-Authenticate` header. OPDS 2 servers that
 * use Basic may omit the header.
 */
export function selectChallenge(header = 'Basic'): Challenge | undefined {
  const challenges = parseChallenges(header);
  for (const [pattern, hashFunction] of DIGEST_ALGORITHMS) {
    const digest = challenges.find(
      ({ scheme, parameters: { algorithm = 'MD5', qop = 'auth' } }) =>
        scheme === 'digest' && pattern.test(algorithm) && qop.split(/[\s,]+/).includes('auth'),
    );
    if (digest) return { ...digest, scheme: 'digest', hashFunction, nonceCount: 0 };
  }
  return challenges.some(({ scheme }) => scheme === 'basic') ? { scheme: 'basic' } : undefined;
}

/** Whether the server accepted the password, but not the age of the nonce. */
export function isStaleChallenge(challenge: Challenge): boolean {
  return challenge.scheme === 'digest' && challenge.parameters.stale?.toLowerCase() === 'true';
}

function quoteValue(value: string): string {
  return `"${value.replace(/["\\]/g, '\\$&')}"`;
}

/** RFC 7616, and RFC 2069 for a challenge without `qop`. */
function createDigestAuthorization(
  challenge: DigestChallenge,
  { username, password, method, target, clientNonce }: AuthorizationRequest,
): string {
  const { realm = '', nonce = '', algorithm, qop, opaque } = challenge.parameters;
  const hashValues = (...values: string[]): string =>
    bytesToHex(challenge.hashFunction(utf8ToBytes(values.join(':'))));
  challenge.nonceCount += 1;
  const nonceCount = challenge.nonceCount.toString(16).padStart(8, '0');
  const userHash = hashValues(username, realm, password);
  const response = hashValues(
    /-sess$/i.test(algorithm ?? '') ? hashValues(userHash, nonce, clientNonce) : userHash,
    nonce,
    ...(qop ? [nonceCount, clientNonce, 'auth'] : []),
    hashValues(method, target),
  );
  const parameters = [
    /^[ -~]*$/.test(username)
      ? `username=${quoteValue(username)}`
      : `username*=UTF-8''${encodeURIComponent(username)}`,
    `realm=${quoteValue(realm)}`,
    `nonce=${quoteValue(nonce)}`,
    `uri=${quoteValue(target)}`,
    `response="${response}"`,
    algorithm && `algorithm=${algorithm}`,
    qop && `qop=auth, nc=${nonceCount}, cnonce=${quoteValue(clientNonce)}`,
    opaque !== undefined && `opaque=${quoteValue(opaque)}`,
  ];
  return `Digest ${parameters.filter(Boolean).join(', ')}`;
}

/** Returns the value of the `Authorization` header. */
export function createAuthorization(challenge: Challenge, request: AuthorizationRequest): string {
  if (challenge.scheme === 'digest') return createDigestAuthorization(challenge, request);
  const bytes = utf8ToBytes(`${request.username}:${request.password}`);
  return `Basic ${btoa(String.fromCharCode(...bytes))}`;
}
