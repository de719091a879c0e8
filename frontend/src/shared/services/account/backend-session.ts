import { type Account, accountSchema } from '@endleaf/contracts/api/account';
import { sessionSchema, type SessionResponse } from '@endleaf/contracts/api/auth';
import { Mutex } from 'async-mutex';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { BackendError, hasErrorCode, parseJsonBody } from './backend-error';
import { type BackendRequest, type BackendServices, requestBackend } from './backend-request';

const CREDENTIALS_KEY = 'session';
const ACCOUNT_KEY = 'account';

const credentialsSchema = z.object({ token: z.string(), userId: z.string(), issuedAt: z.number() });
type Credentials = z.infer<typeof credentialsSchema>;

function createHeaders({ token }: Credentials): Record<string, string> {
  return { authorization: `Bearer ${token}` };
}

/** Owns the session token, which stays in the keystore and out of the Redux state. */
export class BackendSession {
  private readonly services: BackendServices;
  private readonly refreshMutex = new Mutex();
  private credentials: Credentials | null = null;

  constructor(services: BackendServices) {
    this.services = services;
  }

  /** The keystore outlives an uninstall and settings outlive a device change, so both are required. */
  async loadAccount(): Promise<Account | null> {
    const { secureStorage, settingsStorage } = this.services.adapters;
    const accountJson = await settingsStorage.getValue({ key: ACCOUNT_KEY });
    const account = accountSchema.safeParse(parseJsonBody(accountJson ?? '')).data;
    if (!account) return null;
    const credentialsJson = await secureStorage.getValue({ key: CREDENTIALS_KEY });
    const credentials = credentialsSchema.safeParse(parseJsonBody(credentialsJson ?? '')).data;
    if (credentials?.userId !== account.userId) return null;
    this.credentials = credentials;
    return account;
  }

  async saveAccount(account: Account): Promise<void> {
    if (this.credentials?.userId !== account.userId) return;
    await this.services.adapters.settingsStorage.setValue({
      key: ACCOUNT_KEY,
      value: JSON.stringify(account),
    });
  }

  async saveSession({ token, account }: SessionResponse): Promise<void> {
    const { clock, secureStorage } = this.services.adapters;
    const credentials = { token, userId: account.userId, issuedAt: clock.getTime() };
    // The first use of a refreshed token revokes the previous one, so it is stored before any use.
    await secureStorage.setValue({ key: CREDENTIALS_KEY, value: JSON.stringify(credentials) });
    this.credentials = credentials;
    await this.saveAccount(account);
  }

  /** Deletes the token. Revocation is not awaited, so signing out works offline. */
  async clearSession({ shouldRevoke }: { shouldRevoke: boolean }): Promise<void> {
    const { secureStorage, settingsStorage } = this.services.adapters;
    if (this.credentials && shouldRevoke) {
      requestBackend(this.services, {
        method: 'POST',
        path: '/auth/sign-out',
        headers: createHeaders(this.credentials),
        responseSchema: z.undefined(),
      }).catch(() => undefined);
    }
    this.credentials = null;
    await settingsStorage.removeValue({ key: ACCOUNT_KEY });
    await secureStorage.removeValue({ key: CREDENTIALS_KEY });
  }

  /** Replaces a token that is more than a day old. */
  refreshToken(): Promise<void> {
    return this.refreshMutex.runExclusive(async () => {
      const { credentials } = this;
      const now = this.services.adapters.clock.getTime();
      if (!credentials || Math.abs(now - credentials.issuedAt) < millisecondsInDay) return;
      const session = await this.request({
        method: 'POST',
        path: '/auth/refresh',
        responseSchema: sessionSchema,
      });
      if (this.credentials === credentials) await this.saveSession(session);
    });
  }

  /** Calls `send` with the bearer header, and again if the token was refreshed meanwhile. */
  async authorizeRequest<Result>(
    send: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result> {
    const { credentials } = this;
    if (!credentials) throw new BackendError('unauthorized');
    try {
      return await send(createHeaders(credentials));
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized') || this.credentials === credentials) throw error;
      // The refusal of a session that has ended must not sign its successor out.
      if (this.credentials?.userId !== credentials.userId) throw new BackendError('unreachable');
      return this.authorizeRequest(send);
    }
  }

  request<Result>(request: BackendRequest<Result>): Promise<Result> {
    return this.authorizeRequest((headers) =>
      requestBackend(this.services, { ...request, headers }),
    );
  }
}

const sessions = new WeakMap<BackendServices, BackendSession>();

export function getBackendSession(services: BackendServices): BackendSession {
  const session = sessions.get(services) ?? new BackendSession(services);
  sessions.set(services, session);
  return session;
}
