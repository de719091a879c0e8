import type { FileStorage } from '../../bridge/file-storage';
import type { PlatformAdapters } from '../../bridge/platform-adapters';
import { getCoverPath, STORAGE_DIRECTORIES } from '../../domain/storage-paths';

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
