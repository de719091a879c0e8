export interface StoredEntry {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
  modifiedAt: number;
}

/**
 * The app's private files. Paths are relative, because iOS moves the app's container on update.
 * Paths under `cache/` are excluded from backups, and the system may purge them. Methods that
 * write create missing parent directories and replace an existing target.
 */
export interface FileStorage {
  /** Returns a URI that image components and native libraries can load. */
  getUri(options: { path: string }): string;
  /** Returns null when no file exists at `path`. */
  getFileSize(options: { path: string }): Promise<number | null>;
  /** Returns the lower-case hexadecimal SHA-256 digest, computed in constant memory. */
  computeFileHash(options: { path: string }): Promise<string>;
  /** Returns base64. The caller clamps the range at the end of the file. */
  readRange(options: { path: string; offset: number; length: number }): Promise<string>;
  writeFile(options: { path: string; content: string; encoding: 'base64' | 'utf8' }): Promise<void>;
  moveFile(options: { sourcePath: string; targetPath: string }): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(options: { path: string }): Promise<void>;
  /** Returns an empty array for a missing directory. */
  listDirectory(options: { path: string }): Promise<StoredEntry[]>;
  getFreeBytes(): Promise<number>;
}
