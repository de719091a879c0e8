import type { ServerContext } from '../server-context';
import type { Repositories } from '../storage/data-store';
import type { RecordContent } from '../sync/record-rows';

const ROW_ID_PREFIX = 'blob/';

/** The state of a file or cover. It is a row among the records, so a pull reports its changes. */
export interface BlobRecord {
  hash: string;
  sizeBytes: number;
  /** Null once the content is removed. */
  storageKey: string | null;
}

export type StoredBlob = BlobRecord & { storageKey: string };

export function getAccountStorageKey(accountId: string): string {
  return `accounts/${accountId}`;
}

export function isBlobRow({ id }: RecordContent): boolean {
  return id.startsWith(ROW_ID_PREFIX);
}

export function encodeBlob(blob: BlobRecord): RecordContent {
  return {
    id: ROW_ID_PREFIX + blob.hash,
    json: JSON.stringify(blob),
    sizeBytes: blob.sizeBytes,
    reference: null,
  };
}

export function decodeBlob({ json }: RecordContent): BlobRecord {
  return JSON.parse(json) as BlobRecord;
}

export async function getStoredBlobs(
  { records }: Repositories,
  { accountId, hashes }: { accountId: string; hashes: string[] },
): Promise<StoredBlob[]> {
  const rows = await records.getRecords({
    accountId,
    ids: [...new Set(hashes)].map((hash) => ROW_ID_PREFIX + hash),
  });
  return rows.map(decodeBlob).filter((blob): blob is StoredBlob => blob.storageKey !== null);
}

/** Performs scheduled removals. One that fails stays scheduled for the next maintenance run. */
export async function removeBlobs(context: ServerContext, storageKeys: string[]): Promise<void> {
  for (const storageKey of storageKeys) {
    try {
      await context.blobStore.removeBlobs({ storageKey });
      await context.dataStore.blobRemovals.cancelRemoval({ storageKey });
    } catch (error) {
      context.logError(error, 'Blob removal failed');
    }
  }
}
