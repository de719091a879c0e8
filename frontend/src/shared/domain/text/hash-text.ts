import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Returns the hexadecimal SHA-256 digest of the UTF-8 form of `text`. */
export function hashText(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}
