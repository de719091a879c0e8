import { Mutex } from 'async-mutex';

const mutexesByFileHash = new Map<string, Mutex>();

/**
 * Serialises the operations that create or remove the stored file with `fileHash`, so that the
 * cleanup of a deleted item cannot remove the file of a concurrent import. Any other string
 * that identifies a file, such as an origin key, works as a key too.
 */
export async function runWithItemFileLock<Result>(
  fileHash: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  const mutex = mutexesByFileHash.get(fileHash) ?? new Mutex();
  mutexesByFileHash.set(fileHash, mutex);
  try {
    return await mutex.runExclusive(operation);
  } finally {
    if (!mutex.isLocked() && mutexesByFileHash.get(fileHash) === mutex) {
      mutexesByFileHash.delete(fileHash);
    }
  }
}
