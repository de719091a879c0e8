import { createHash, randomUUID } from 'node:crypto';
import { SYNC_LIMITS } from '@endleaf/contracts/api/sync';
import { computeItemId } from '@endleaf/contracts/item';
import { LIMITS } from '@endleaf/contracts/limits';
import { isItemDeleted } from '@endleaf/contracts/sync/merge-item';
import { listValues } from '@endleaf/contracts/sync/sync-record';
import { ApiError, createStorageFullError } from '../api-error';
import { DAY_MS } from '../durations';
import type { ServerContext } from '../server-context';
import type { AccountRow, AccountTransaction } from '../storage/data-store';
import { commitRows, decodeRecord, getItemRowId } from '../sync/record-rows';
import { encodeBlob, getAccountStorageKey, getStoredBlobs, removeBlobs } from './blob-records';

const MAX_UPLOAD_DURATION_MS = DAY_MS;

interface Upload {
  hash: string;
  sizeBytes: number;
  content: AsyncIterable<Uint8Array>;
}

/** Returns whether the account lacks the blob. Throws when the account may not store it. */
async function checkUpload(
  context: ServerContext,
  state: AccountTransaction,
  { hash, sizeBytes }: Upload,
): Promise<boolean> {
  const { account, records } = state;
  const accountId = account.id;
  if ((await getStoredBlobs(state, { accountId, hashes: [hash] })).length > 0) return false;
  if (account.usedBytes + sizeBytes > context.quotaBytesByTier[account.tier])
    throw createStorageFullError();

  const itemRows = await records.getRecords({
    accountId,
    ids: [getItemRowId(computeItemId(hash))],
  });
  const isItemFile = listValues(itemRows.map(decodeRecord), 'item').some(
    (item) => !isItemDeleted(item),
  );
  if (!isItemFile && (await records.listReferrers({ accountId, references: [hash] })).length === 0)
    throw new ApiError('blobUnreferenced', `No item has this file or cover: fileHash=${hash}`);
  const limit = isItemFile ? LIMITS.fileBytes : SYNC_LIMITS.coverBytes;
  if (sizeBytes > limit)
    throw new ApiError(
      'payloadTooLarge',
      `Content too large: sizeBytes=${sizeBytes}, limit=${limit}`,
    );
  return true;
}

async function* verifyContent({ hash, content }: Upload): AsyncIterable<Uint8Array> {
  const hasher = createHash('sha256');
  for await (const chunk of content) {
    hasher.update(chunk);
    yield chunk;
  }
  const actualHash = hasher.digest('hex');
  if (actualHash !== hash)
    throw new ApiError(
      'hashMismatch',
      `Content differs: fileHash=${hash}, actualHash=${actualHash}`,
    );
}

/**
 * Streams a file or cover into the blob store. The first check refuses early, and the second,
 * under the account lock, decides: concurrent uploads cannot pass the quota together.
 */
export async function storeUpload(
  context: ServerContext,
  account: AccountRow,
  upload: Upload,
): Promise<AccountRow> {
  const { blobStore, dataStore } = context;
  if (!(await checkUpload(context, { ...dataStore, account }, upload))) return account;

  // Each upload has a key of its own, so removing an earlier copy cannot remove this one.
  const { hash, sizeBytes } = upload;
  const storageKey = `${getAccountStorageKey(account.id)}/${hash}.${randomUUID()}`;
  const dueAt = context.getTime() + MAX_UPLOAD_DURATION_MS;
  await dataStore.blobRemovals.scheduleRemovals({ storageKeys: [storageKey], dueAt });
  // After a failed COMMIT the outcome is unknown, and only the scheduled removal can decide.
  let isCommitting = false;
  try {
    await blobStore.writeBlob({ storageKey, content: verifyContent(upload) });
    return await dataStore.runAccountTransaction(account.id, async (transaction) => {
      const now = context.getTime();
      if (now >= dueAt)
        throw new ApiError('unavailable', `Upload too slow: limitMs=${MAX_UPLOAD_DURATION_MS}`);
      if (!(await checkUpload(context, transaction, upload))) return transaction.account;
      isCommitting = true;
      await transaction.blobRemovals.cancelRemoval({ storageKey });
      return commitRows(transaction, {
        rows: [encodeBlob({ hash, sizeBytes, storageKey })],
        previousRows: [],
        now,
      });
    });
  } finally {
    if (!isCommitting) await removeBlobs(context, [storageKey]);
  }
}
