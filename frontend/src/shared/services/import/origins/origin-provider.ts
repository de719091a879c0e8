import type { DocumentCopyRequest, DocumentEntry } from '../../../bridge/document-picker';
import type { ImportOrigin, ImportRequest } from '../../../domain/import/import-job';
import type { AppServices } from '../../app-services';

export interface OriginEntry extends DocumentEntry {
  /** What the origin knows about a file. It overrides what a scan derives from the directory. */
  jobFields?: Partial<ImportRequest>;
}

export type DirectoryLister = (
  origin: ImportOrigin,
  signal?: AbortSignal,
) => Promise<OriginEntry[]>;

export interface FetchRequest extends Omit<DocumentCopyRequest, 'uri'> {
  origin: ImportOrigin;
}

/**
 * Reads one type of origin. Methods reject with an `ImportError`. The code `waitingForNetwork`
 * keeps a job queued until the connection returns, and `storageFull` pauses the queue.
 */
export interface OriginProvider {
  fetchFile(services: AppServices, request: FetchRequest): Promise<void>;
  /** Each entry's `uri` replaces that of `origin` to address the entry. */
  listDirectory(
    services: AppServices,
    origin: ImportOrigin,
    signal?: AbortSignal,
  ): Promise<OriginEntry[]>;
}

export function describeDirectory({ uri, name }: Pick<DocumentEntry, 'uri' | 'name'>): OriginEntry {
  return { uri, name, isDirectory: true, mimeType: null, sizeBytes: null, modifiedAt: null };
}
