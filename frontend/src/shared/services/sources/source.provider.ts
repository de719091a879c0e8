import { ImportError, type ImportErrorCode } from '../../domain/import/import-job';
import { getSourceStatus, SourceError, type SourceFailure } from '../../domain/sources/source';
import { getNextPageUrl, mergePages, type SourcePage } from '../../domain/sources/source-entry';
import type { OriginProvider } from '../import/origins/origin-provider';
import { createImportEntries, decodeOriginUri } from './import-entries';
import { getSourceSession, runSourceOperation, type SourceSession } from './source-session';

const ERROR_CODES_BY_FAILURE: Partial<Record<SourceFailure, ImportErrorCode>> = {
  offline: 'waitingForNetwork',
  notFound: 'notFound',
  tooLarge: 'fileTooLarge',
  loginPage: 'loginPage',
  forbidden: 'downloadForbidden',
  certificate: 'untrustedCertificate',
};

function throwImportError(error: unknown, isOptional = false): never {
  if (!(error instanceof SourceError)) throw error;
  const { failure, message } = error;
  if (isOptional && failure !== 'offline') throw new ImportError('notFound', message);
  const defaultCode = getSourceStatus(failure) === 'auth_failed' ? 'signInFailed' : 'unavailable';
  throw new ImportError(ERROR_CODES_BY_FAILURE[failure] ?? defaultCode, message);
}

/** Files, directories and feeds on the user's servers. */
export const sourceProvider: OriginProvider = {
  fetchFile(services, { origin: { uri, sourceId = '', isOptional }, ...request }) {
    const downloadFile = ({ transport, rootUrl }: SourceSession): Promise<void> =>
      transport.downloadFile({ ...request, url: decodeOriginUri({ sourceId, rootUrl }, uri) });
    const download = isOptional
      ? getSourceSession(services, sourceId).then(downloadFile)
      : runSourceOperation(services, { sourceId, signal: request.signal }, downloadFile);
    return download.catch((error: unknown) => throwImportError(error, isOptional));
  },

  listDirectory: (services, { uri, sourceId = '' }, signal) =>
    runSourceOperation(services, { sourceId, signal }, async ({ client, transport, rootUrl }) => {
      const root = { sourceId, rootUrl };
      const pages: SourcePage[] = [];
      let url: string | undefined = decodeOriginUri(root, uri);
      for (; url !== undefined; url = getNextPageUrl(pages))
        pages.push(await client.listPage(transport, { url, signal }));
      const entries = mergePages(pages).filter(({ directoryUrl }) => directoryUrl !== rootUrl);
      return createImportEntries(root, entries);
    }).catch((error: unknown) => throwImportError(error)),
};
