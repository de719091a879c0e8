import type { ImportOrigin } from '../../../domain/import/import-job';
import { documentProvider } from './document.provider';
import type { OriginProvider } from './origin-provider';

export const ORIGIN_PROVIDERS: Record<ImportOrigin['type'], OriginProvider> = {
  document: documentProvider,
};
