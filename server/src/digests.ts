import { createHash, createHmac } from 'node:crypto';

export function computeDigest(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** For values that are too short to survive a search of an unkeyed digest. */
export function computeKeyedDigest(
  { hashSecret }: { hashSecret: string },
  ...parts: string[]
): string {
  return createHmac('sha256', hashSecret).update(JSON.stringify(parts)).digest('base64url');
}
