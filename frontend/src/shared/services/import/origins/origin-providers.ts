import type { DocumentEntry } from '../../../bridge/document-picker';
import type { ImportOrigin } from '../../../domain/import/import-job';
import type { AppServices } from '../../app-services';
import { documentProvider } from './document.provider';
import type { OriginProvider } from './origin-provider';

export const ORIGIN_PROVIDERS: Record<ImportOrigin['type'], OriginProvider> = {
  document: documentProvider,
};

export function createDirectoryLister(
  services: AppServices,
): (origin: ImportOrigin) => Promise<DocumentEntry[]> {
  return (origin) => ORIGIN_PROVIDERS[origin.type].listDirectory(services, origin);
}
