import type { Account } from '@endleaf/contracts/api/account';
import { getAccountStorageKey, removeBlobs } from '../files/blob-records';
import type { ServerContext } from '../server-context';
import type { AccountRow } from '../storage/data-store';

export function serializeAccount(
  context: ServerContext,
  { id, email, tier, usedBytes, lastSyncAt }: AccountRow,
): Account {
  return {
    userId: id,
    email,
    tier,
    quotaBytes: context.quotaBytesByTier[tier],
    usedBytes,
    lastSyncAt,
  };
}

export async function deleteAccount(context: ServerContext, accountId: string): Promise<void> {
  const storageKeys = [getAccountStorageKey(accountId)];
  await context.dataStore.runAccountTransaction(accountId, async ({ accounts, blobRemovals }) => {
    await blobRemovals.scheduleRemovals({ storageKeys, dueAt: context.getTime() });
    await accounts.deleteAccount({ accountId });
  });
  await removeBlobs(context, storageKeys);
}
