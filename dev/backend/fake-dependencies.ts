import { randomUUID } from 'node:crypto';
import { type Tier, TIER_QUOTA_BYTES } from '@endleaf/contracts/api/account';
import { DAY_MS } from '@endleaf/server/src/durations';
import type { MailMessage } from '@endleaf/server/src/mail/mailer';
import { RATE_LIMITS } from '@endleaf/server/src/rate-limits';
import type { ServerDependencies } from '@endleaf/server/src/server-context';
import { parseFakeReceipt } from './fake-receipt';
import { createMemoryBlobStore } from './memory-blob-store';
import { createMemoryDataStore } from './memory-data-store';

const UNLIMITED_RATE = { maxCount: Infinity, windowMs: DAY_MS };

export interface FakeDependencies extends ServerDependencies {
  /** Every message sent, oldest first. */
  mailbox: MailMessage[];
  quotaBytesByTier: Record<Tier, number>;
}

/** In-memory storage and mail, and a store that accepts the fake billing client's receipts. */
export function createFakeDependencies(getTime = Date.now): FakeDependencies {
  const mailbox: MailMessage[] = [];
  return {
    mailbox,
    getTime,
    dataStore: createMemoryDataStore(),
    blobStore: createMemoryBlobStore(),
    mailer: { sendMail: async (message) => void mailbox.push(message) },
    quotaBytesByTier: { ...TIER_QUOTA_BYTES },
    // Every client of a fake has the loopback address.
    rateLimits: {
      ...RATE_LIMITS,
      codeRequestsByAddress: UNLIMITED_RATE,
      codeAttemptsByAddress: UNLIMITED_RATE,
      lookupsByAddress: UNLIMITED_RATE,
    },
    hashSecret: randomUUID(),
    receiptVerifiers: {
      googlePlay: {
        async verifyReceipt({ token }) {
          const purchase = parseFakeReceipt(token);
          return (
            purchase && {
              token,
              tier: purchase.tier,
              expiresAt: getTime() + 30 * DAY_MS,
              purchaserId: null,
              replacedToken: null,
            }
          );
        },
      },
    },
  };
}
