import type { FileStorage } from '../../bridge/file-storage';
import type { PlatformAdapters } from '../../bridge/platform-adapters';
import type { WriteContext } from '../../database/database.types';
import { isCoverInUse } from '../../database/queries/cleanup.queries';
import { getItem } from '../../database/queries/item.queries';
import { getCoverPath, STORAGE_DIRECTORIES } from '../../domain/storage-paths';
import type { AppServices } from '../app-services';

/** Writes a JPEG cover to `path` and returns its SHA-256 digest. */
export async function writeTemporaryCover(
  fileStorage: FileStorage,
  { path, coverBase64 }: { path: string; coverBase64: string },
): Promise<string> {
  await fileStorage.writeFile({ path, content: coverBase64, encoding: 'base64' });
  return fileStorage.computeFileHash({ path });
}

/** Stores a JPEG cover under its SHA-256 digest and returns the digest. */
export async function storeCover(
  { fileStorage, generateUuid }: Pick<PlatformAdapters, 'fileStorage' | 'generateUuid'>,
  { coverBase64 }: { coverBase64: string },
): Promise<string> {
  const path = `${STORAGE_DIRECTORIES.incoming}/${generateUuid()}.jpg`;
  const coverHash = await writeTemporaryCover(fileStorage, { path, coverBase64 });
  await fileStorage.moveFile({ sourcePath: path, targetPath: getCoverPath(coverHash) });
  return coverHash;
}

/** Removes a cover that no item uses. The transaction keeps an item from adopting it meanwhile. */
export async function removeUnusedCover(
  { adapters }: AppServices,
  { db }: WriteContext,
  coverHash: string | null | undefined,
): Promise<void> {
  if (!coverHash || (await isCoverInUse(db, { coverHash }))) return;
  await adapters.fileStorage.removePath({ path: getCoverPath(coverHash) });
}

/**
 * Stores a cover and runs `operation`, which offers it to the item. Afterwards it removes
 * whichever of the previous and the offered cover is unused.
 */
export async function applyCover(
  services: AppServices,
  { itemId, coverBase64 }: { itemId: string; coverBase64: string | null },
  operation: (context: WriteContext, coverHash: string | undefined) => Promise<void>,
): Promise<void> {
  const { adapters, database } = services;
  if (coverBase64 === null) return database.write((context) => operation(context, undefined));
  const coverHashes = await database.write(async (context) => {
    const previous = await getItem(context.db, { itemId });
    const coverHash = await storeCover(adapters, { coverBase64 });
    await operation(context, coverHash);
    return [previous?.coverHash, coverHash];
  });
  await database.write(async (context) => {
    for (const coverHash of coverHashes) await removeUnusedCover(services, context, coverHash);
  });
}
