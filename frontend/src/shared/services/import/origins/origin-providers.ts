import type { ImportOrigin } from '../../../domain/import/import-job';
import type { AppServices } from '../../app-services';
import { sourceProvider } from '../../sources/source.provider';
import { documentProvider } from './document.provider';
import type { DirectoryLister, OriginProvider } from './origin-provider';

export const ORIGIN_PROVIDERS: Record<ImportOrigin['type'], OriginProvider> = {
  document: documentProvider,
  source: sourceProvider,
};

export function createDirectoryLister(services: AppServices): DirectoryLister {
  return (origin, signal) => ORIGIN_PROVIDERS[origin.type].listDirectory(services, origin, signal);
}
