import { randomUUID } from 'node:crypto';
import type {
  AccountRow,
  CatalogRow,
  CounterRow,
  RecordRow,
  Repositories,
  SessionRow,
  SignInCodeRow,
  SubscriptionRow,
} from '@endleaf/server/src/storage/data-store';

export class MemoryTables {
  readonly accounts = new Map<string, AccountRow>();
  readonly blobRemovals = new Map<string, { storageKey: string; dueAt: number }>();
  readonly catalog = new Map<string, CatalogRow>();
  readonly counters = new Map<string, CounterRow>();
  /** In sequence order within each account. */
  readonly records = new Map<string, RecordRow & { accountId: string }>();
  readonly sessions = new Map<string, SessionRow>();
  readonly signInCodes = new Map<string, SignInCodeRow>();
  readonly subscriptions = new Map<string, SubscriptionRow>();
}

function selectRows<Row>(table: Map<string, Row>, isMatch: (row: Row) => boolean): Row[] {
  return [...table.values()].filter(isMatch);
}

function updateRow<Row>(table: Map<string, Row>, key: string, changes: Partial<Row>): void {
  const row = table.get(key);
  if (row) table.set(key, { ...row, ...changes });
}

export function deleteRows<Row>(tables: Map<string, Row>[], isMatch: (row: Row) => boolean): void {
  for (const table of tables) for (const [key, row] of table) if (isMatch(row)) table.delete(key);
}

function createAccountRepositories({
  accounts,
  records,
  sessions,
  subscriptions,
}: MemoryTables): Pick<Repositories, 'accounts' | 'subscriptions'> {
  return {
    accounts: {
      async findOrCreateAccount({ email }) {
        const account = selectRows(accounts, (row) => row.email === email)[0] ?? {
          id: randomUUID(),
          email,
          tier: 'free',
          tierCheckAt: null,
          usedBytes: 0,
          sequence: 0,
          lastSyncAt: null,
        };
        accounts.set(account.id, account);
        return account;
      },
      hasAccount: async ({ accountId }) => accounts.has(accountId),
      updateAccount: async ({ accountId, changes }) => updateRow(accounts, accountId, changes),
      async deleteAccount({ accountId }) {
        accounts.delete(accountId);
        deleteRows<{ accountId: string }>(
          [records, sessions, subscriptions],
          (row) => row.accountId === accountId,
        );
      },
    },
    subscriptions: {
      async saveSubscription(subscription) {
        const key = `${subscription.store}/${subscription.token}`;
        const isOwner =
          (subscriptions.get(key) ?? subscription).accountId === subscription.accountId;
        if (isOwner) subscriptions.set(key, subscription);
        return isOwner;
      },
      listSubscriptions: async ({ accountId }) =>
        selectRows(subscriptions, (row) => row.accountId === accountId),
      deleteSubscription: async ({ store, token }) =>
        void subscriptions.delete(`${store}/${token}`),
    },
  };
}

function createAuthRepositories({
  accounts,
  counters,
  sessions,
  signInCodes,
}: MemoryTables): Pick<Repositories, 'counters' | 'sessions' | 'signInCodes'> {
  return {
    counters: {
      async incrementCounter({ key, now, windowMs }) {
        const stored = counters.get(key);
        const counter =
          stored && stored.expiresAt > now
            ? { ...stored, count: stored.count + 1 }
            : { key, count: 1, expiresAt: now + windowMs };
        counters.set(key, counter);
        return counter;
      },
    },
    sessions: {
      insertSession: async (session) => void sessions.set(session.id, session),
      async findSession({ tokenDigest, now }) {
        const [session] = selectRows(
          sessions,
          (row) =>
            [row.tokenDigest, row.nextTokenDigest].includes(tokenDigest) && row.expiresAt > now,
        );
        const account = session && accounts.get(session.accountId);
        return account
          ? { sessionId: session.id, isNextToken: session.nextTokenDigest === tokenDigest, account }
          : null;
      },
      updateSession: async ({ sessionId, changes }) => updateRow(sessions, sessionId, changes),
      deleteSession: async ({ sessionId }) => void sessions.delete(sessionId),
    },
    signInCodes: {
      saveCode: async (code) => void signInCodes.set(code.emailDigest, code),
      async redeemCode({ emailDigest, codeDigest, now }) {
        const code = signInCodes.get(emailDigest);
        if (!code || code.remainingAttemptCount === 0 || code.expiresAt <= now) return false;
        const isMatch = code.codeDigest === codeDigest;
        code.remainingAttemptCount = isMatch ? 0 : code.remainingAttemptCount - 1;
        return isMatch;
      },
    },
  };
}

export function createMemoryRepositories(tables: MemoryTables): Repositories {
  const { accounts, blobRemovals, catalog, records } = tables;
  return {
    ...createAccountRepositories(tables),
    ...createAuthRepositories(tables),
    blobRemovals: {
      scheduleRemovals: async ({ storageKeys, dueAt }) =>
        storageKeys.forEach((storageKey) => blobRemovals.set(storageKey, { storageKey, dueAt })),
      cancelRemoval: async ({ storageKey }) => void blobRemovals.delete(storageKey),
      listDueRemovals: async ({ now }) =>
        selectRows(blobRemovals, (row) => row.dueAt <= now).map((row) => row.storageKey),
    },
    catalog: {
      saveEntries: async ({ rows }) => rows.forEach((row) => catalog.set(row.key, row)),
      getEntries: async ({ keys }) => keys.flatMap((key) => catalog.get(key) ?? []),
      searchEntries: async ({ searchKey, limit }) =>
        selectRows(catalog, (row) => row.searchKeys.includes(searchKey)).slice(0, limit),
    },
    records: {
      getRecords: async ({ accountId, ids }) =>
        ids.flatMap((id) => records.get(`${accountId}/${id}`) ?? []),
      listReferrers: async ({ accountId, references }) =>
        selectRows(
          records,
          (row) => row.accountId === accountId && references.includes(row.reference ?? ''),
        ),
      listChanges: async ({ accountId, cursor, limit }) =>
        selectRows(records, (row) => row.accountId === accountId && row.sequence > cursor).slice(
          0,
          limit,
        ),
      async saveRecords({ account: { id: accountId, sequence }, changes, rows }) {
        if (accounts.get(accountId)?.sequence !== sequence) return false;
        updateRow(accounts, accountId, changes);
        for (const row of rows) {
          records.delete(`${accountId}/${row.id}`);
          records.set(`${accountId}/${row.id}`, { ...row, accountId });
        }
        return true;
      },
    },
  };
}
