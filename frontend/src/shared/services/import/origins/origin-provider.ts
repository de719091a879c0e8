import type { DocumentCopyRequest, DocumentEntry } from '../../../bridge/document-picker';
import type { ImportOrigin } from '../../../domain/import/import-job';
import type { AppServices } from '../../app-services';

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
  listDirectory(services: AppServices, origin: ImportOrigin): Promise<DocumentEntry[]>;
}
