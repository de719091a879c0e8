import ipaddr from 'ipaddr.js';
import { ApiError } from './api-error';
import { computeKeyedDigest } from './digests';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import type { RateLimitName, ServerContext } from './server-context';

export const RATE_LIMITS: ServerContext['rateLimits'] = {
  codeRequestsByEmail: { maxCount: 5, windowMs: 15 * MINUTE_MS },
  dailyCodeRequestsByEmail: { maxCount: 20, windowMs: DAY_MS },
  codeRequestsByAddress: { maxCount: 60, windowMs: HOUR_MS },
  codeAttemptsByAddress: { maxCount: 120, windowMs: HOUR_MS },
  receiptsByAccount: { maxCount: 30, windowMs: HOUR_MS },
  lookupsByAddress: { maxCount: 600, windowMs: MINUTE_MS },
};

/** Returns an IPv4 address, or the /64 prefix that one IPv6 subscriber controls. */
export function getClientNetwork(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

export async function enforceRateLimit(
  context: ServerContext,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const { maxCount, windowMs } = context.rateLimits[name];
  const now = context.getTime();
  const { count, expiresAt } = await context.dataStore.counters.incrementCounter({
    key: computeKeyedDigest(context, name, subject),
    now,
    windowMs,
  });
  if (count <= maxCount) return;
  throw new ApiError('rateLimited', `Too many requests: limit=${name}, maxCount=${maxCount}`, {
    'retry-after': String(Math.ceil((expiresAt - now) / 1000)),
  });
}
