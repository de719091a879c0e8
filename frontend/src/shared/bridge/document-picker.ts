/** A file or directory that the user owns, on the device or at a file provider. */
export interface DocumentEntry {
  /** Opaque. It stays valid after a restart, until access to its root is released or revoked. */
  uri: string;
  /** The display name. A provider may omit the extension. */
  name: string;
  isDirectory: boolean;
  mimeType: string | null;
  sizeBytes: number | null;
  modifiedAt: number | null;
}

export const DOCUMENT_ERROR_CODES = [
  'accessDenied',
  'notFound',
  /** The provider failed, for example because it lost its connection. */
  'unavailable',
  'storageFull',
  'fileTooLarge',
] as const;
export type DocumentErrorCode = (typeof DOCUMENT_ERROR_CODES)[number];

export class DocumentError extends Error {
  override readonly name = 'DocumentError';
  readonly code: DocumentErrorCode;

  constructor(code: DocumentErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export interface DocumentCopyRequest {
  uri: string;
  /** A `FileStorage` path. The caller removes it after a failure. */
  targetPath: string;
  /** The copy stops with `fileTooLarge` beyond this size, which a provider need not report. */
  maxBytes: number;
  /** Aborting rejects the copy. */
  signal: AbortSignal;
  onProgress: (copiedBytes: number) => void;
}

/** Read-only access to the user's documents. Methods reject with a `DocumentError`. */
export interface DocumentPicker {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(options?: { isSingleImage?: boolean }): Promise<DocumentEntry[]>;
  /** Resolves to null when the user cancels. */
  pickDirectory(): Promise<DocumentEntry | null>;
  listDirectory(options: { uri: string }): Promise<DocumentEntry[]>;
  /** Copies in constant memory, after the provider has downloaded a placeholder. */
  copyDocument(request: DocumentCopyRequest): Promise<void>;
  /**
   * Ends persistent access that an earlier launch acquired, except to the roots of `retainedUris`.
   * Android limits the number of grants per app.
   */
  releaseUnusedAccess(options: { retainedUris: string[] }): Promise<void>;
  /**
   * Reports files that other apps open with or share to this one, starting with those that
   * arrived before the call. Returns the unsubscribe function.
   */
  subscribeToIncomingDocuments(listener: (entries: DocumentEntry[]) => void): () => void;
}
