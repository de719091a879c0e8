import type { FileStorage } from '../../../bridge/file-storage';

/** Imports leave this much free, so that the database can still store positions and notes. */
export const RESERVED_BYTES = 50_000_000;

/** Resolves to whether a file of `sizeBytes` fits. */
export type SpaceCheck = (sizeBytes: number) => Promise<boolean>;

/** The query for free space is slow, so it is repeated only after half the reserve may be used. */
export function createSpaceCheck(fileStorage: FileStorage): SpaceCheck {
  let uncheckedBytes = Infinity;
  return async (sizeBytes) => {
    uncheckedBytes += sizeBytes;
    if (uncheckedBytes < RESERVED_BYTES / 2) return true;
    const hasSpace = (await fileStorage.getFreeBytes()) - sizeBytes >= RESERVED_BYTES;
    if (hasSpace) uncheckedBytes = 0;
    return hasSpace;
  };
}
