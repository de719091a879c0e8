import { findHighestTier, type Receipt } from '@endleaf/contracts/api/account';
import { z } from 'zod';
import { ApiError } from '../api-error';
import { DAY_MS, MINUTE_MS } from '../durations';
import type { ServerContext } from '../server-context';
import type { AccountRow, AccountTransaction, SubscriptionRow } from '../storage/data-store';
import type { VerifiedSubscription } from './receipt-verifier';

/** Bounds how long a refund goes unnoticed. */
const CHECK_INTERVAL_MS = DAY_MS;
const OUTAGE_RETRY_INTERVAL_MS = 15 * MINUTE_MS;
/** How long an expired plan lasts while its store gives no answer. */
const OUTAGE_GRACE_PERIOD_MS = 3 * DAY_MS;
/** The stores retry a failed renewal payment for up to this long. */
const BILLING_RETRY_PERIOD_MS = 60 * DAY_MS;

/** Derives the account's tier, and the time of its next check, from its subscriptions. */
async function updateTier(
  { account, accounts, subscriptions }: AccountTransaction,
  { now, isStoreUnavailable }: { now: number; isStoreUnavailable: boolean },
): Promise<AccountRow> {
  const rows = await subscriptions.listSubscriptions({ accountId: account.id });
  const gracePeriodMs = isStoreUnavailable ? OUTAGE_GRACE_PERIOD_MS : 0;
  const current = findHighestTier(rows.filter((row) => row.expiresAt + gracePeriodMs > now));
  const nextCheckAt = isStoreUnavailable
    ? now + OUTAGE_RETRY_INTERVAL_MS
    : Math.min(now + CHECK_INTERVAL_MS, current?.expiresAt ?? Infinity);
  const changes = {
    tier: current?.tier ?? 'free',
    tierCheckAt: rows.some(
      (row) => row.tier !== 'free' || row.expiresAt + BILLING_RETRY_PERIOD_MS > now,
    )
      ? nextCheckAt
      : null,
  };
  await accounts.updateAccount({ accountId: account.id, changes });
  return { ...account, ...changes };
}

async function verifyActiveReceipt(
  context: ServerContext,
  { store, token }: Receipt,
): Promise<VerifiedSubscription> {
  const verifier = context.receiptVerifiers[store];
  if (!verifier)
    throw new ApiError('receiptRejected', `No credentials are configured: store=${store}`);
  const subscription = await verifier.verifyReceipt({ token }).catch((error: unknown) => {
    context.logError(error, 'Receipt verification failed');
    throw new ApiError('unavailable', `Store request failed: store=${store}`);
  });
  if (!subscription || subscription.tier === 'free' || subscription.expiresAt <= context.getTime())
    throw new ApiError('receiptRejected', `token names no active subscription: store=${store}`);
  return subscription;
}

/** Binds a subscription to the account. It becomes free again when that account is deleted. */
export async function redeemReceipt(
  context: ServerContext,
  { accountId, receipt }: { accountId: string; receipt: Receipt },
): Promise<AccountRow> {
  const { store } = receipt;
  const { purchaserId, replacedToken, ...subscription } = await verifyActiveReceipt(
    context,
    receipt,
  );
  return context.dataStore.runAccountTransaction(accountId, async (transaction) => {
    const { accounts, subscriptions } = transaction;
    const ownerId = z.uuid().safeParse(purchaserId).data ?? accountId;
    const hasOtherOwner =
      ownerId !== accountId && (await accounts.hasAccount({ accountId: ownerId }));
    if (
      hasOtherOwner ||
      !(await subscriptions.saveSubscription({ ...subscription, store, accountId }))
    )
      throw new ApiError('receiptInUse', 'The subscription belongs to another account');
    if (replacedToken !== null)
      await subscriptions.deleteSubscription({ store, token: replacedToken });
    return updateTier(transaction, { now: context.getTime(), isStoreUnavailable: false });
  });
}

/** Returns the subscription as its store reports it now, or null when the store gives no answer. */
async function reloadSubscription(
  context: ServerContext,
  row: SubscriptionRow,
): Promise<SubscriptionRow | null> {
  const verifier = context.receiptVerifiers[row.store];
  if (!verifier) return null;
  try {
    const subscription = await verifier.verifyReceipt({ token: row.token });
    return {
      ...row,
      tier: subscription?.tier ?? 'free',
      expiresAt: subscription?.expiresAt ?? row.expiresAt,
    };
  } catch (error) {
    context.logError(error, 'Subscription check failed');
    return null;
  }
}

/** Asks the stores again at expiry, and once a day. It changes the tier and deletes nothing. */
export async function refreshTierIfDue(
  context: ServerContext,
  account: AccountRow,
): Promise<AccountRow> {
  const now = context.getTime();
  if (account.tierCheckAt === null || account.tierCheckAt > now) return account;
  const rows = await context.dataStore.subscriptions.listSubscriptions({ accountId: account.id });
  const reloadedRows = await Promise.all(rows.map((row) => reloadSubscription(context, row)));
  return context.dataStore.runAccountTransaction(account.id, async (transaction) => {
    // A concurrent check or a new receipt has stored a later answer.
    if (transaction.account.tierCheckAt !== account.tierCheckAt) return transaction.account;
    for (const row of reloadedRows) if (row) await transaction.subscriptions.saveSubscription(row);
    return updateTier(transaction, { now, isStoreUnavailable: reloadedRows.includes(null) });
  });
}
