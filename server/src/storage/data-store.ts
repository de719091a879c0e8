import type { Receipt, Tier } from '@endleaf/contracts/api/account';

export interface AccountRow {
  id: string;
  email: string;
  tier: Tier;
  /** When the stores are asked for the tier again. Null without a recent subscription. */
  tierCheckAt: number | null;
  usedBytes: number;
  /** The highest sequence number among the account's records. */
  sequence: number;
  lastSyncAt: number | null;
}

export interface AccountRepository {
  findOrCreateAccount(options: { email: string }): Promise<AccountRow>;
  hasAccount(options: { accountId: string }): Promise<boolean>;
  updateAccount(options: { accountId: string; changes: Partial<AccountRow> }): Promise<void>;
  /** Also deletes the account's sessions, subscriptions and records. */
  deleteAccount(options: { accountId: string }): Promise<void>;
}

export interface SignInCodeRow {
  emailDigest: string;
  codeDigest: string;
  remainingAttemptCount: number;
  expiresAt: number;
}

export interface SignInCodeRepository {
  /** Replaces the previous code of the address. */
  saveCode(code: SignInCodeRow): Promise<void>;
  /** Atomically spends one attempt, or all of them on a match. Returns whether the code matched. */
  redeemCode(options: { emailDigest: string; codeDigest: string; now: number }): Promise<boolean>;
}

export interface SessionRow {
  id: string;
  accountId: string;
  tokenDigest: string;
  /** A refreshed token. It replaces `tokenDigest` at its first use. */
  nextTokenDigest: string | null;
  expiresAt: number;
}

export interface SessionRepository {
  insertSession(session: SessionRow): Promise<void>;
  findSession(options: {
    tokenDigest: string;
    now: number;
  }): Promise<{ sessionId: string; isNextToken: boolean; account: AccountRow } | null>;
  updateSession(options: { sessionId: string; changes: Partial<SessionRow> }): Promise<void>;
  deleteSession(options: { sessionId: string }): Promise<void>;
}

export interface CounterRow {
  key: string;
  count: number;
  expiresAt: number;
}

export interface CounterRepository {
  /** Atomically increments a counter. An absent or expired one starts at 1 and lasts `windowMs`. */
  incrementCounter(options: { key: string; now: number; windowMs: number }): Promise<CounterRow>;
}

export interface SubscriptionRow extends Receipt {
  accountId: string;
  tier: Tier;
  expiresAt: number;
}

export interface SubscriptionRepository {
  /** Returns false, and changes nothing, when the receipt belongs to another account. */
  saveSubscription(subscription: SubscriptionRow): Promise<boolean>;
  listSubscriptions(options: { accountId: string }): Promise<SubscriptionRow[]>;
  deleteSubscription(receipt: Receipt): Promise<void>;
}

/** The latest version of a synced record, or the state of a file or cover. */
export interface RecordRow {
  id: string;
  sequence: number;
  json: string;
  /** What the row counts towards the quota. */
  sizeBytes: number;
  /** The item id of a live annotation, or the cover hash of a live item. */
  reference: string | null;
}

export interface RecordRepository {
  getRecords(options: { accountId: string; ids: string[] }): Promise<RecordRow[]>;
  listReferrers(options: { accountId: string; references: string[] }): Promise<RecordRow[]>;
  /** Returns rows after `cursor` in sequence order, from one snapshot. */
  listChanges(options: { accountId: string; cursor: number; limit: number }): Promise<RecordRow[]>;
  /**
   * Atomically stores `rows` and applies `changes` to the account, holding its lock until the commit.
   * Returns false, and changes nothing, when its sequence number is no longer that of `account`.
   */
  saveRecords(options: {
    account: AccountRow;
    changes: Pick<AccountRow, 'sequence' | 'usedBytes' | 'lastSyncAt'>;
    rows: RecordRow[];
  }): Promise<boolean>;
}

/** Blobs to remove, recorded first so that a crash leaves no orphan. */
export interface BlobRemovalRepository {
  scheduleRemovals(options: { storageKeys: string[]; dueAt: number }): Promise<void>;
  cancelRemoval(options: { storageKey: string }): Promise<void>;
  listDueRemovals(options: { now: number }): Promise<string[]>;
}

export interface CatalogRow {
  /** The Open Library key of an author, work or edition. */
  key: string;
  searchKeys: string[];
  json: string;
}

export interface CatalogRepository {
  /** The keys of `rows` must be distinct. */
  saveEntries(options: { rows: CatalogRow[] }): Promise<void>;
  getEntries(options: { keys: string[] }): Promise<CatalogRow[]>;
  searchEntries(options: { searchKey: string; limit: number }): Promise<CatalogRow[]>;
}

export interface Repositories {
  accounts: AccountRepository;
  blobRemovals: BlobRemovalRepository;
  catalog: CatalogRepository;
  counters: CounterRepository;
  records: RecordRepository;
  sessions: SessionRepository;
  signInCodes: SignInCodeRepository;
  subscriptions: SubscriptionRepository;
}

export interface AccountTransaction extends Repositories {
  /** The account as it was when the transaction locked it. */
  account: AccountRow;
}

/** All server state other than file content. */
export interface DataStore extends Repositories {
  /**
   * Locks the account until the commit, which serialises its writers across all instances.
   * Rejects with `unauthorized` when the account has been deleted.
   */
  runAccountTransaction<Result>(
    accountId: string,
    operation: (transaction: AccountTransaction) => Promise<Result>,
  ): Promise<Result>;
  /** Deletes expired sign-in codes, sessions and counters. */
  deleteExpiredRows(options: { now: number }): Promise<void>;
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}
