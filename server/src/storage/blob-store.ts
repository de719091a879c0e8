import type { Readable } from 'node:stream';

/** File content by storage key: a relative path that the server, never a client, chooses. */
export interface BlobStore {
  /** The blob becomes visible complete or not at all. An error from `content` stores nothing. */
  writeBlob(options: { storageKey: string; content: AsyncIterable<Uint8Array> }): Promise<void>;
  /** Returns null for a missing blob. */
  openBlob(options: { storageKey: string }): Promise<Readable | null>;
  /** Removes a blob, or every blob below `storageKey`. A missing blob is not an error. */
  removeBlobs(options: { storageKey: string }): Promise<void>;
}
