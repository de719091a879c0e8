import type { PlatformAdapters } from '../../bridge/platform-adapters';
import { getCoverPath, STORAGE_DIRECTORIES } from '../../domain/storage-paths';

/** Stores a JPEG cover under its SHA-256 digest and returns the digest. */
export async function storeCover(
  { fileStorage, generateUuid }: Pick<PlatformAdapters, 'fileStorage' | 'generateUuid'>,
  { coverBase64 }: { coverBase64: string },
): Promise<string> {
  const path = `${STORAGE_DIRECTORIES.incoming}/${generateUuid()}.jpg`;
  await fileStorage.writeFile({ path, content: coverBase64, encoding: 'base64' });
  const coverHash = await fileStorage.computeFileHash({ path });
  await fileStorage.moveFile({ sourcePath: path, targetPath: getCoverPath(coverHash) });
  return coverHash;
}
