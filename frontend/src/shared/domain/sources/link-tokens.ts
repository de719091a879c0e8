import { aessiv } from '@noble/ciphers/aes.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { hashText } from '../text/hash-text';
import { SourceError } from './source';
import { isKeyPrefix, isRandomValue, mapUrlValues } from './url-keys';

/** Captures the token's fingerprint, which may be empty, and its ciphertext. */
const ENCRYPTED_TOKEN_PATTERN = /\(encrypted-([\da-f]*)-([\da-f]+)\)/g;
/** A hidden key, an encrypted token or the search terms. */
const PLACEHOLDER_PATTERN = /\([a-z]+-[a-z\d-]+\)/;
/** It stays readable, because it can determine the file's format. */
const EXTENSION_PATTERN = /(\.[a-z][a-z\d]{2,3})$/i;
/** Parameters that authorise a download without identifying the file. */
const AUTHORIZATION_PARAMETER_PATTERN =
  /^(?:api[-_]?key|(?:access|auth)[-_]?token|sig|signature|expires|x-amz-[\w-]+)=|=\(hidden-key-\d+\)$/i;
const FINGERPRINT_LENGTH = 24;

export interface LinkTokenCipher {
  encryptTokens(url: string): string;
  /** Throws a `SourceError` for a token that was encrypted with another key. */
  decryptTokens(url: string): string;
}

/**
 * A server may issue a token per link, too many for the keystore, so the keystore holds only
 * `tokenKey`. AES-SIV is deterministic, which keeps equal links equal for cycle detection.
 */
export function createLinkTokenCipher(tokenKey: string): LinkTokenCipher {
  const keyBytes = sha256(utf8ToBytes(tokenKey));

  function encryptValue(value: string, prefix: string): string {
    const isToken = isKeyPrefix(prefix) || isRandomValue(value);
    if (!isToken || PLACEHOLDER_PATTERN.test(value)) return value;
    const [token = '', extension = ''] = value.split(EXTENSION_PATTERN);
    // The hash of a short token, such as a password, could be reversed by guessing.
    const fingerprint = isRandomValue(token) ? hashText(token).slice(0, FINGERPRINT_LENGTH) : '';
    const ciphertext = bytesToHex(aessiv(keyBytes).encrypt(utf8ToBytes(token)));
    return `(encrypted-${fingerprint}-${ciphertext})${extension}`;
  }

  function decryptToken(_match: string, _fingerprint: string, ciphertext: string): string {
    try {
      return new TextDecoder().decode(aessiv(keyBytes).decrypt(hexToBytes(ciphertext)));
    } catch {
      throw new SourceError('notFound');
    }
  }

  return {
    encryptTokens: (url) => mapUrlValues(url, encryptValue),
    decryptTokens: (url) => url.replace(ENCRYPTED_TOKEN_PATTERN, decryptToken),
  };
}

/**
 * Origin keys sync. A fingerprint, which is the same on every device, replaces each ciphertext,
 * and the query, which may hold a token of any name, is reduced to a hash.
 */
export function createUrlOriginKey(url: string): string {
  const [path, query = ''] = url
    .replace(ENCRYPTED_TOKEN_PATTERN, (match, fingerprint: string) => fingerprint || match)
    .split(/\?(.*)/);
  const identifyingQuery = query
    .split('&')
    .filter((parameter) => !AUTHORIZATION_PARAMETER_PATTERN.test(parameter))
    .join('&');
  return identifyingQuery ? `url:${path}?${hashText(identifyingQuery)}` : `url:${path}`;
}
