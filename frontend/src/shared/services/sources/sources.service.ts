import {
  deleteSource,
  retryDownloads,
  storeSource,
} from '../../database/repositories/source.repository';
import { ORIGIN_ERROR_CODES } from '../../domain/import/import-job';
import type { Source, SourceSecrets, SourceType } from '../../domain/sources/source';
import type { SourceAddress } from '../../domain/sources/source-address';
import { getHostName } from '../../domain/sources/source-urls';
import { findUrlKeys, redactUrlKeys, restoreUrlKeys } from '../../domain/sources/url-keys';
import type { AppServices } from '../app-services';
import { type ConnectionResult, type ConnectionSettings, testConnection } from './connection-test';
import { closeSourceSession, loadCredentials } from './source-session';
import { getThumbnailDirectory } from './thumbnail.service';

/** The content of the form. It holds secrets, so it must never be part of an action. */
export interface SourceDraft {
  type: SourceType;
  name: string;
  address: SourceAddress;
  username: string;
  /** Empty keeps the password of `savedSource`. */
  password: string;
  savedSource: Source | null;
}

/** Saved secrets stay with their host, and do not move from HTTPS to HTTP. */
export function canReuseSecrets({ baseUrl, rootUrl }: Source, { url }: SourceAddress): boolean {
  const isDowngrade = (rootUrl ?? baseUrl).startsWith('https:') && !url.startsWith('https:');
  return url === baseUrl || (getHostName(url) === getHostName(baseUrl) && !isDowngrade);
}

async function resolveSettings(
  services: AppServices,
  { type, address, savedSource, ...draft }: SourceDraft,
): Promise<ConnectionSettings> {
  const savedCredentials =
    savedSource && canReuseSecrets(savedSource, address)
      ? await loadCredentials(services, savedSource)
      : undefined;
  const url = restoreUrlKeys(address.url, savedCredentials?.urlKeys ?? []);
  const urlKeys = findUrlKeys(url);
  const username = draft.username || address.username;
  const isLoginRemoved = username === '' && savedCredentials?.username !== '';
  const savedPassword = isLoginRemoved ? '' : (savedCredentials?.password ?? '');
  const password = draft.password || address.password || savedPassword;
  const tokenKey = savedCredentials?.tokenKey ?? services.adapters.generateUuid();
  return {
    type,
    baseUrl: redactUrlKeys(url, urlKeys),
    credentials: { username, password, urlKeys, tokenKey },
  };
}

export async function testSourceDraft(
  services: AppServices,
  draft: SourceDraft,
): Promise<ConnectionResult> {
  return testConnection(services.adapters, await resolveSettings(services, draft));
}

/** Stores a draft with the result of its test, and returns the source's id. */
export async function saveSource(
  services: AppServices,
  { draft, result }: { draft: SourceDraft; result: ConnectionResult },
): Promise<string> {
  const { secureStorage, generateUuid } = services.adapters;
  const { savedSource, type } = draft;
  const { username, ...secrets } = (await resolveSettings(services, draft)).credentials;
  const id = savedSource?.id ?? generateUuid();
  const name = draft.name || getHostName(result.baseUrl);
  // A new entry, so that a failed save leaves the previous address with its own password.
  const credentialRef = `source.${generateUuid()}`;
  const value = JSON.stringify(secrets satisfies SourceSecrets);
  await secureStorage.setValue({ key: credentialRef, value });
  try {
    await services.database.write(async (context) => {
      const source = { ...result, id, type, name, username: username || null, credentialRef };
      await storeSource(context, source);
    });
  } catch (error) {
    await secureStorage.removeValue({ key: credentialRef });
    throw error;
  }
  closeSourceSession(services, id);
  if (savedSource) await secureStorage.removeValue({ key: savedSource.credentialRef });
  if (savedSource && !result.failure) {
    await services.database.write((context) =>
      retryDownloads(context, { sourceId: id, errorCodes: ORIGIN_ERROR_CODES }),
    );
  }
  return id;
}

export async function removeSource(services: AppServices, source: Source): Promise<void> {
  const { secureStorage, fileStorage } = services.adapters;
  await secureStorage.removeValue({ key: source.credentialRef });
  await services.database.write((context) => deleteSource(context, { sourceId: source.id }));
  closeSourceSession(services, source.id);
  await fileStorage.removePath({ path: getThumbnailDirectory(source.id) });
}
