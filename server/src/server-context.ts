import type { Receipt, Tier } from '@endleaf/contracts/api/account';
import type { ReceiptVerifier } from './billing/receipt-verifier';
import type { Mailer } from './mail/mailer';
import type { BlobStore } from './storage/blob-store';
import type { DataStore } from './storage/data-store';

export type RateLimitName =
  | 'codeRequestsByEmail'
  | 'dailyCodeRequestsByEmail'
  | 'codeRequestsByAddress'
  | 'codeAttemptsByAddress'
  | 'receiptsByAccount'
  | 'lookupsByAddress';

/** Everything that the routes depend on. An entry point passes one implementation of each. */
export interface ServerDependencies {
  dataStore: DataStore;
  blobStore: BlobStore;
  mailer: Mailer;
  /** A store without credentials has no entry. */
  receiptVerifiers: Partial<Record<Receipt['store'], ReceiptVerifier>>;
  quotaBytesByTier: Readonly<Record<Tier, number>>;
  rateLimits: Readonly<Record<RateLimitName, { maxCount: number; windowMs: number }>>;
  /** Keys the digests of sign-in codes and of rate-limited addresses. */
  hashSecret: string;
  /** Returns milliseconds since the Unix epoch. */
  getTime: () => number;
}

export interface ServerContext extends ServerDependencies {
  logError: (error: unknown, message: string) => void;
}
