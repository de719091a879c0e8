import {
  type ItemBlob,
  listCoversToUpload,
  listFilesToUpload,
} from '../../../database/queries/sync.queries';
import {
  setItemSyncState,
  storeUploadedBlob,
} from '../../../database/repositories/sync-blob.repository';
import type { SyncState } from '../../../domain/item';
import { hasErrorCode } from '../../account/backend-error';
import { assertNotAborted, type SyncContext, writeUnlessAborted } from '../sync-context';
import { uploadBlob } from './blob-transfer';
import { runConcurrently } from './run-concurrently';

const UPLOAD_CONCURRENCY = 3;

/** Why files that are on this device have not been uploaded. */
export type UploadBlocker = 'storageFull' | 'meteredNetwork' | 'fileRejected' | 'uploadFailed';

type LocalBlob = ItemBlob & { sizeBytes: number };

interface UploadOptions {
  /** False on a metered network that the user has not allowed. Covers upload regardless. */
  canUploadFiles: boolean;
  /** Blobs that the server refused for their content. The pass skips them, and adds to them. */
  rejectedHashes: Set<string>;
  /** Sizes that earlier passes measured. Null marks a file that only another device has. */
  sizesByHash: Map<string, number | null>;
  onRemainingCountChange: (remainingCount: number) => void;
}

/** One attempt to upload every cover and file that the server lacks. */
class UploadPass {
  private readonly context: SyncContext;
  private readonly options: UploadOptions;
  private availableBytes: number;
  private isStorageFull = false;

  constructor(context: SyncContext, options: UploadOptions) {
    this.context = context;
    this.options = options;
    this.availableBytes = context.account.quotaBytes - context.account.usedBytes;
  }

  async uploadBlobs(): Promise<UploadBlocker | null> {
    const { database } = this.context.services;
    const { canUploadFiles, rejectedHashes, onRemainingCountChange } = this.options;
    const files = await this.measureBlobs(await listFilesToUpload(database.db));
    await runConcurrently(
      await this.measureBlobs(await listCoversToUpload(database.db)),
      UPLOAD_CONCURRENCY,
      async (cover) => {
        if (!this.reserveSpace(cover)) return;
        if (canUploadFiles) onRemainingCountChange(files.length);
        await this.sendBlob(cover);
      },
    );

    if (!canUploadFiles) return files.length > 0 ? 'meteredNetwork' : null;
    let remainingCount = files.length;
    await runConcurrently(files, UPLOAD_CONCURRENCY, async (file) => {
      if (this.reserveSpace(file)) {
        onRemainingCountChange(remainingCount);
        await this.sendFile(file);
        onRemainingCountChange(remainingCount - 1);
      }
      remainingCount -= 1;
    });
    if (this.isStorageFull) return 'storageFull';
    return files.some(({ hash }) => rejectedHashes.has(hash)) ? 'fileRejected' : null;
  }

  /** Returns the blobs that are on this device, with their sizes. */
  private async measureBlobs(blobs: ItemBlob[]): Promise<LocalBlob[]> {
    const { services, signal } = this.context;
    const { sizesByHash } = this.options;
    const localBlobs: LocalBlob[] = [];
    for (const { itemId, hash, path } of blobs) {
      assertNotAborted(signal);
      let sizeBytes = sizesByHash.get(hash);
      if (sizeBytes === undefined)
        sizeBytes = await services.adapters.fileStorage.getFileSize({ path });
      sizesByHash.set(hash, sizeBytes);
      if (sizeBytes !== null) localBlobs.push({ itemId, hash, path, sizeBytes });
    }
    return localBlobs;
  }

  /** Applies the server's quota rule first, which spares the device a transfer that must fail. */
  private reserveSpace({ hash, sizeBytes }: LocalBlob): boolean {
    if (this.isStorageFull || this.options.rejectedHashes.has(hash)) return false;
    if (sizeBytes > this.availableBytes) {
      this.isStorageFull = true;
      return false;
    }
    this.availableBytes -= sizeBytes;
    return true;
  }

  private async sendBlob(blob: ItemBlob): Promise<SyncState> {
    try {
      this.context.onAccountChange(await uploadBlob(this.context, blob));
    } catch (error) {
      this.options.sizesByHash.delete(blob.hash);
      if (hasErrorCode(error, 'storageFull')) this.isStorageFull = true;
      if (hasErrorCode(error, 'storageFull', 'blobUnreferenced')) return 'local';
      if (!hasErrorCode(error, 'hashMismatch', 'payloadTooLarge')) throw error;
      this.options.rejectedHashes.add(blob.hash);
      return 'error';
    }
    await writeUnlessAborted(this.context, (writeContext) => storeUploadedBlob(writeContext, blob));
    return 'synced';
  }

  private async sendFile(file: ItemBlob): Promise<void> {
    const { services, signal } = this.context;
    const setSyncState = (syncState: SyncState): Promise<void> =>
      services.database.write((writeContext) =>
        setItemSyncState(writeContext, { itemId: file.itemId, syncState }),
      );
    await setSyncState('uploading');
    try {
      await setSyncState(await this.sendBlob(file));
    } catch (error) {
      await setSyncState(signal.aborted ? 'local' : 'error');
      throw error;
    }
  }
}

export function uploadPendingBlobs(
  context: SyncContext,
  options: UploadOptions,
): Promise<UploadBlocker | null> {
  return new UploadPass(context, options).uploadBlobs();
}
