import {
  requestCodeSchema,
  type SessionResponse,
  verifyCodeSchema,
} from '@endleaf/contracts/api/auth';
import type { FastifyInstance } from 'fastify';
import { serializeAccount } from '../account/account.service';
import { enforceRateLimit, getClientNetwork } from '../rate-limits';
import type { ServerContext } from '../server-context';
import { createSession, refreshSession } from './session.service';
import { redeemSignInCode, sendSignInCode } from './sign-in.service';

export function registerSignInRoutes(server: FastifyInstance, context: ServerContext): void {
  server.post('/auth/request-code', async (request, reply) => {
    const body = requestCodeSchema.parse(request.body);
    await enforceRateLimit(context, 'codeRequestsByAddress', getClientNetwork(request.ip));
    await sendSignInCode(context, body);
    return reply.code(204).send();
  });

  server.post('/auth/verify-code', async (request): Promise<SessionResponse> => {
    const body = verifyCodeSchema.parse(request.body);
    await enforceRateLimit(context, 'codeAttemptsByAddress', getClientNetwork(request.ip));
    const account = await redeemSignInCode(context, body);
    return {
      token: await createSession(context, account),
      account: serializeAccount(context, account),
    };
  });
}

export function registerSessionRoutes(server: FastifyInstance, context: ServerContext): void {
  server.post('/auth/refresh', async ({ session }): Promise<SessionResponse> => ({
    token: await refreshSession(context, session),
    account: serializeAccount(context, session.account),
  }));

  server.post('/auth/sign-out', async ({ session }, reply) => {
    await context.dataStore.sessions.deleteSession(session);
    return reply.code(204).send();
  });
}
