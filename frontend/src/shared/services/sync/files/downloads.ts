import { getItemState } from '../../../database/queries/item.queries';
import { type ItemBlob, listCoversToDownload } from '../../../database/queries/sync.queries';
import {
  completeCoverDownloads,
  takeReplacedCovers,
} from '../../../database/repositories/sync-blob.repository';
import type { Item } from '../../../domain/item';
import { BackendError, hasErrorCode } from '../../account/backend-error';
import { removeUnusedCover } from '../../items/cover.service';
import { runWithItemFileLock } from '../../items/item-file-lock';
import { type TransferContext, writeUnlessAborted } from '../sync-context';
import { downloadBlob } from './blob-transfer';
import { runConcurrently } from './run-concurrently';

const COVER_CONCURRENCY = 4;
const COVER_BATCH_SIZE = 24;

/** Returns whether the cover is on this device afterwards. */
async function ensureCoverFile(
  context: TransferContext,
  { hash, path }: ItemBlob,
): Promise<boolean> {
  const { fileStorage } = context.services.adapters;
  if ((await fileStorage.getFileSize({ path })) !== null) return true;
  try {
    await downloadBlob(context, { hash }, (sourcePath) =>
      fileStorage.moveFile({ sourcePath, targetPath: path }),
    );
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'notFound', 'hashMismatch')) return false;
    throw error;
  }
}

export async function downloadPendingCovers(context: TransferContext): Promise<void> {
  const { services } = context;
  const covers = await listCoversToDownload(services.database.db);
  for (let startIndex = 0; startIndex < covers.length; startIndex += COVER_BATCH_SIZE) {
    const storedCovers: ItemBlob[] = [];
    await runConcurrently(
      covers.slice(startIndex, startIndex + COVER_BATCH_SIZE),
      COVER_CONCURRENCY,
      async (cover) => {
        // Several items can share one cover.
        if (await runWithItemFileLock(cover.hash, () => ensureCoverFile(context, cover)))
          storedCovers.push(cover);
      },
    );
    await writeUnlessAborted(context, (writeContext) =>
      completeCoverDownloads(writeContext, storedCovers),
    );
  }
  await writeUnlessAborted(context, async (writeContext) => {
    for (const coverHash of await takeReplacedCovers(writeContext))
      await removeUnusedCover(services, writeContext, coverHash);
  });
}

export function downloadItemFile(
  context: TransferContext,
  {
    item,
    onProgress,
  }: {
    item: Pick<Item, 'id' | 'fileHash' | 'fileUri'>;
    onProgress: (transferredBytes: number) => void;
  },
): Promise<void> {
  const { adapters, database } = context.services;
  return downloadBlob(context, { hash: item.fileHash, onProgress }, (sourcePath) =>
    runWithItemFileLock(item.fileHash, async () => {
      const state = await getItemState(database.db, { itemId: item.id });
      if (!state || state.deleted) throw new BackendError('notFound');
      await adapters.fileStorage.moveFile({ sourcePath, targetPath: item.fileUri });
    }),
  );
}
