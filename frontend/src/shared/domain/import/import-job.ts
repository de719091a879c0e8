import type { EmbeddedFields } from '@endleaf/contracts/engine/embedded-fields';
import type { EngineErrorCode } from '@endleaf/contracts/engine/engine-error';

/** The persisted address of a file or directory. `type` selects the provider that reads it. */
export interface ImportOrigin {
  type: 'document' | 'source';
  /** Meaningful only to the provider. It must hold no credential. */
  uri: string;
  /** The source that the origin belongs to. It becomes the item's `sourceId`. */
  sourceId?: string;
  /** The provider reports any refusal as `notFound`, so that a failed cover does not fail the job. */
  isOptional?: boolean;
}

/** Everything needed to import one file, also after a restart. */
export interface ImportRequest {
  /** Its extension decides whether the format is supported. */
  fileName: string;
  sizeBytes: number | null;
  origin: ImportOrigin;
  /** Directories between the imported root and the file, outermost first, root included. */
  directoryNames?: string[];
  tags?: string[];
  sourceFields?: EmbeddedFields;
  /** A match in `itemOrigins` makes the file a duplicate, whatever its hash. */
  originKeys?: string[];
  /** An OPF file that supplies `sourceFields`. */
  sidecarOrigin?: ImportOrigin;
  /** An image that takes precedence over the embedded cover. */
  coverOrigin?: ImportOrigin;
  /** True for a file that a rescan found. Unlike an explicit import, it restores no deleted item. */
  isRescan?: boolean;
}

export type ImportJobState = 'queued' | 'copying' | 'analysing' | 'done' | 'failed' | 'duplicate';

export type ImportErrorCode =
  | EngineErrorCode
  | 'unsupportedFormat'
  | 'unsupportedInDirectory'
  | 'fileTooLarge'
  | 'textFileTooLarge'
  | 'directoryTooDeep'
  | 'directoryUnreadable'
  | 'unpackedBook'
  | 'accessDenied'
  | 'notFound'
  | 'unavailable'
  | 'signInFailed'
  | 'loginPage'
  | 'downloadForbidden'
  | 'untrustedCertificate'
  | 'storageFull'
  /** The job stays queued until the connection returns. */
  | 'waitingForNetwork';

/** Failures to read the origin. A rescan queues such a file again. */
export const ORIGIN_ERROR_CODES: readonly ImportErrorCode[] = [
  'accessDenied',
  'notFound',
  'unavailable',
  'signInFailed',
  'loginPage',
  'downloadForbidden',
  'untrustedCertificate',
];

/** Failures that the file's content did not cause, so that another attempt may succeed. */
export const RETRYABLE_ERROR_CODES: readonly ImportErrorCode[] = [
  ...ORIGIN_ERROR_CODES,
  'timeout',
  'terminated',
  'cancelled',
  'internal',
];

export class ImportError extends Error {
  override readonly name = 'ImportError';
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** The groups that the summary counts and the list filters by. */
export const IMPORT_GROUPS = [
  'pending',
  'added',
  'duplicate',
  'failed',
  'unsupported',
  'cancelled',
] as const;
export type ImportGroup = (typeof IMPORT_GROUPS)[number];

/** A row of the queue. */
export interface ImportJob {
  id: string;
  fileName: string;
  sizeBytes: number | null;
  state: ImportJobState;
  error: ImportErrorCode | null;
  /** The added item or the one that the file duplicates, unless it has since been deleted. */
  itemId: string | null;
  itemTitle: string | null;
}

export interface ImportSummary {
  counts: Record<ImportGroup, number>;
  /** Pending jobs that wait for the network. */
  waitingCount: number;
  retryableCount: number;
  pendingBytes: number;
}
