import type { PlatformAdapters } from '../../bridge/platform-adapters';
import {
  type Source,
  type SourceCredentials,
  SourceError,
  type SourceFailure,
} from '../../domain/sources/source';
import {
  getHostName,
  getOrigin,
  isLocalHost,
  removeScheme,
  upgradeScheme,
} from '../../domain/sources/source-urls';
import { sendTextRequest } from './http/single-requests';
import { createSourceTransport } from './http/source-transport';
import { SOURCE_CLIENTS } from './plugins/source-clients';

/** How long HTTPS may take after HTTP has answered. A firewall can drop its packets silently. */
const HTTPS_GRACE_PERIOD_MS = 3000;
/** After these, another path on the same server may still be the right one. */
const PATH_FAILURES: readonly SourceFailure[] = [
  'notFound',
  'wrongType',
  'loginPage',
  'forbidden',
  'serverError',
  'redirectLoop',
  'untrustedOrigin',
];

export interface ConnectionSettings extends Pick<Source, 'type' | 'baseUrl'> {
  credentials: SourceCredentials;
}

export type ConnectionResult = Pick<Source, 'baseUrl' | 'rootUrl' | 'failure'>;

function getFailure(error: unknown): SourceFailure {
  if (error instanceof SourceError) return error.failure;
  throw error;
}

/** Tries both schemes without credentials. A bad certificate is never a reason to use HTTP. */
async function selectScheme(adapters: PlatformAdapters, host: string): Promise<'https' | 'http'> {
  const controller = new AbortController();
  const { signal } = controller;
  const probeScheme = (scheme: string): Promise<SourceFailure | null> =>
    sendTextRequest(adapters, { url: `${scheme}://${host}/`, method: 'HEAD', signal }).then(
      () => null,
      getFailure,
    );
  const [httpsProbe, httpProbe] = [probeScheme('https'), probeScheme('http')];
  const graceTimer = httpProbe.then((failure) =>
    failure ? undefined : setTimeout(() => controller.abort(), HTTPS_GRACE_PERIOD_MS),
  );
  try {
    const httpsFailure = await httpsProbe;
    if (httpsFailure === null || httpsFailure === 'certificate') return 'https';
    const httpFailure = await httpProbe;
    if (httpFailure) throw new SourceError(httpFailure);
    return 'http';
  } finally {
    controller.abort();
    clearTimeout(await graceTimer);
  }
}

async function findRootUrl(
  adapters: PlatformAdapters,
  { type, baseUrl, credentials }: ConnectionSettings,
): Promise<string> {
  const client = SOURCE_CLIENTS[type];
  const transport = createSourceTransport(adapters, { trustedUrl: baseUrl, credentials });
  const candidateUrls = client.listRootCandidates({ url: baseUrl, username: credentials.username });
  const failures: SourceFailure[] = [];
  for (const url of new Set(candidateUrls)) {
    try {
      const page = await client.listPage(transport, { url });
      return getOrigin(page.url) === getOrigin(upgradeScheme(url)) ? upgradeScheme(url) : url;
    } catch (error) {
      // A rejected password is not sent again, because servers lock accounts.
      if (!PATH_FAILURES.includes(getFailure(error))) throw error;
      failures.push(getFailure(error));
    }
  }
  const [failure = 'notFound'] = failures;
  // Many servers have a login page or refuse one path. Access is the cause only if all paths agree.
  const isIncidental =
    ['loginPage', 'forbidden'].includes(failure) && failures.some((other) => other !== failure);
  throw new SourceError(isIncidental || failure === 'notFound' ? 'wrongType' : failure);
}

async function completeBaseUrl(
  adapters: PlatformAdapters,
  { baseUrl, credentials }: ConnectionSettings,
): Promise<string> {
  if (removeScheme(baseUrl) !== baseUrl) return baseUrl;
  const scheme = await selectScheme(adapters, getOrigin(baseUrl));
  const hasSecrets = credentials.password !== '' || credentials.urlKeys.length > 0;
  // Only a typed `http://` permits a secret to cross the internet unencrypted.
  if (scheme === 'http' && hasSecrets && !isLocalHost(getHostName(baseUrl)))
    throw new SourceError('unencrypted');
  return `${scheme}://${baseUrl}`;
}

/** Finds the scheme and the first page of a server. */
export async function testConnection(
  adapters: PlatformAdapters,
  settings: ConnectionSettings,
): Promise<ConnectionResult> {
  try {
    const baseUrl = await completeBaseUrl(adapters, settings);
    const rootUrl = await findRootUrl(adapters, { ...settings, baseUrl });
    return { baseUrl, rootUrl, failure: null };
  } catch (error) {
    return { baseUrl: settings.baseUrl, rootUrl: null, failure: getFailure(error) };
  }
}
