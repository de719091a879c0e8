import { randomBytes, randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { ApiError, createUnauthorizedError } from '../api-error';
import { refreshTierIfDue } from '../billing/subscription.service';
import { computeDigest } from '../digests';
import { DAY_MS } from '../durations';
import type { ServerContext } from '../server-context';
import type { AccountRow } from '../storage/data-store';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

export interface Session {
  sessionId: string;
  account: AccountRow;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that require a bearer token. */
    session: Session;
  }
}

function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export async function createSession(context: ServerContext, account: AccountRow): Promise<string> {
  const token = generateToken();
  await context.dataStore.sessions.insertSession({
    id: randomUUID(),
    accountId: account.id,
    tokenDigest: computeDigest(token),
    nextTokenDigest: null,
    expiresAt: context.getTime() + SESSION_LIFETIME_MS,
  });
  return token;
}

/** The previous token stays valid until the new one is used, so a lost response signs nobody out. */
export async function refreshSession(
  context: ServerContext,
  { sessionId }: Session,
): Promise<string> {
  const token = generateToken();
  await context.dataStore.sessions.updateSession({
    sessionId,
    changes: {
      nextTokenDigest: computeDigest(token),
      expiresAt: context.getTime() + SESSION_LIFETIME_MS,
    },
  });
  return token;
}

export async function authenticateRequest(
  context: ServerContext,
  request: FastifyRequest,
): Promise<Session> {
  const { sessions } = context.dataStore;
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw createUnauthorizedError();
  const tokenDigest = computeDigest(token);
  const session = await sessions.findSession({ tokenDigest, now: context.getTime() });
  if (!session) throw createUnauthorizedError();
  const { sessionId, isNextToken, account } = session;
  if (isNextToken)
    await sessions.updateSession({ sessionId, changes: { tokenDigest, nextTokenDigest: null } });
  return { sessionId, account: await refreshTierIfDue(context, account) };
}

export async function requireSubscription(request: FastifyRequest): Promise<void> {
  if (request.session.account.tier === 'free')
    throw new ApiError('subscriptionRequired', 'Sync requires a paid plan: tier=free');
}
