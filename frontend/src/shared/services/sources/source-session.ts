import { getSource } from '../../database/queries/source.queries';
import { recordSourceCheck } from '../../database/repositories/source.repository';
import {
  type Source,
  type SourceCredentials,
  SourceError,
  type SourceFailure,
  type SourceSecrets,
} from '../../domain/sources/source';
import type { AppServices } from '../app-services';
import { type ConnectionResult, testConnection } from './connection-test';
import { createSourceTransport, type SourceTransport } from './http/source-transport';
import { SOURCE_CLIENTS } from './plugins/source-clients';
import type { SourceClient } from './source-client';

/** These concern one resource or the device, so they say nothing about the server's status. */
const UNRECORDED_FAILURES: readonly SourceFailure[] = [
  'offline',
  'notFound',
  'forbidden',
  'tooLarge',
];

/** A saved source, ready for requests. It keeps the accepted challenge between them. */
export interface SourceSession extends Pick<Source, 'credentialRef' | 'failure'> {
  client: SourceClient;
  transport: SourceTransport;
  rootUrl: string;
}

const sessionsByServices = new WeakMap<AppServices, Map<string, Promise<SourceSession>>>();

/** A database that was restored on another device has no keystore entries. */
export async function loadCredentials(
  { adapters }: AppServices,
  { credentialRef, username }: Source,
): Promise<SourceCredentials> {
  const json = await adapters.secureStorage.getValue({ key: credentialRef });
  const secrets = JSON.parse(json ?? '{}') as Partial<SourceSecrets>;
  const defaults = { password: '', urlKeys: [], tokenKey: adapters.generateUuid() };
  return { ...defaults, ...secrets, username: username ?? '' };
}

/** Tests a saved source and records the result. A failure keeps the known root. */
export async function checkSource(
  services: AppServices,
  source: Source,
): Promise<ConnectionResult> {
  const credentials = await loadCredentials(services, source);
  const result = await testConnection(services.adapters, { ...source, credentials });
  await services.database.write((context) =>
    recordSourceCheck(context, {
      ...result,
      credentialRef: source.credentialRef,
      rootUrl: result.rootUrl ?? source.rootUrl,
    }),
  );
  closeSourceSession(services, source.id);
  return result;
}

async function openSession(services: AppServices, sourceId: string): Promise<SourceSession> {
  const source = await getSource(services.database.db, { sourceId });
  if (!source) throw new SourceError('notFound');
  const { rootUrl, failure } = source.rootUrl ? source : await checkSource(services, source);
  if (rootUrl === null) throw new SourceError(failure ?? 'wrongType');
  const credentials = await loadCredentials(services, source);
  return {
    client: SOURCE_CLIENTS[source.type],
    transport: createSourceTransport(services.adapters, { trustedUrl: rootUrl, credentials }),
    credentialRef: source.credentialRef,
    rootUrl,
    failure,
  };
}

export function getSourceSession(services: AppServices, sourceId: string): Promise<SourceSession> {
  const sessions = sessionsByServices.get(services) ?? new Map<string, Promise<SourceSession>>();
  sessionsByServices.set(services, sessions);
  let session = sessions.get(sourceId);
  if (!session) {
    session = openSession(services, sourceId);
    sessions.set(sourceId, session);
    session.catch(() => sessions.delete(sourceId));
  }
  return session;
}

/** Makes the next request read the source and its secrets again. */
export function closeSourceSession(services: AppServices, sourceId: string): void {
  sessionsByServices.get(services)?.delete(sourceId);
}

/** Runs requests to a source, and updates its status when their outcome changes it. */
export async function runSourceOperation<Result>(
  services: AppServices,
  { sourceId, signal }: { sourceId: string; signal?: AbortSignal },
  operation: (session: SourceSession) => Promise<Result>,
): Promise<Result> {
  const session = await getSourceSession(services, sourceId);
  async function recordOutcome(failure: SourceFailure | null): Promise<void> {
    if (session.failure === failure || signal?.aborted) return;
    session.failure = failure;
    const { credentialRef } = session;
    await services.database.write((context) =>
      recordSourceCheck(context, { credentialRef, failure }),
    );
  }
  try {
    const result = await operation(session);
    await recordOutcome(null);
    return result;
  } catch (error) {
    if (error instanceof SourceError && !UNRECORDED_FAILURES.includes(error.failure))
      await recordOutcome(error.failure);
    throw error;
  }
}
