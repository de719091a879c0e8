import { DocumentError } from '../../../bridge/document-picker';
import { ImportError } from '../../../domain/import/import-job';
import type { AppServices } from '../../app-services';
import type { OriginProvider } from './origin-provider';

async function throwImportError({ adapters }: AppServices, error: unknown): Promise<never> {
  if (!(error instanceof DocumentError)) throw error;
  const isWaiting =
    error.code === 'unavailable' && !(await adapters.networkMonitor.getState()).isOnline;
  throw new ImportError(isWaiting ? 'waitingForNetwork' : error.code, error.message);
}

/** Files on the device and at file providers, such as cloud drives. */
export const documentProvider: OriginProvider = {
  fetchFile: (services, { origin, ...request }) =>
    services.adapters.documentPicker
      .copyDocument({ uri: origin.uri, ...request })
      .catch((error: unknown) => throwImportError(services, error)),
  listDirectory: (services, { uri }) =>
    services.adapters.documentPicker
      .listDirectory({ uri })
      .catch((error: unknown) => throwImportError(services, error)),
};
