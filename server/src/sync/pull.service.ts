import { type PullResponse, SYNC_LIMITS, takeBatch } from '@endleaf/contracts/api/sync';
import { serializeAccount } from '../account/account.service';
import { ApiError } from '../api-error';
import { decodeBlob, isBlobRow } from '../files/blob-records';
import type { ServerContext } from '../server-context';
import type { AccountRow } from '../storage/data-store';
import { decodeRecord } from './record-rows';

export async function pullChanges(
  context: ServerContext,
  { account, cursor }: { account: AccountRow; cursor: number },
): Promise<PullResponse> {
  // Only a database restored from a backup can be behind a device.
  if (cursor > account.sequence)
    throw new ApiError(
      'cursorInvalid',
      `cursor is ahead of the account: cursor=${cursor}, sequence=${account.sequence}`,
    );
  const rows =
    cursor === account.sequence
      ? []
      : await context.dataStore.records.listChanges({
          accountId: account.id,
          cursor,
          limit: SYNC_LIMITS.batchRecordCount,
        });
  const page = takeBatch(rows, (row) => row.json.length);
  return {
    records: page.filter((row) => !isBlobRow(row)).map(decodeRecord),
    blobs: page
      .filter(isBlobRow)
      .map(decodeBlob)
      .map(({ hash, storageKey }) => ({ hash, isStored: storageKey !== null })),
    cursor: page.at(-1)?.sequence ?? cursor,
    hasMore: page.length < rows.length || rows.length === SYNC_LIMITS.batchRecordCount,
    serverTime: context.getTime(),
    account: serializeAccount(context, account),
  };
}
