import { receiptSchema } from '@endleaf/contracts/api/account';
import type { FastifyInstance } from 'fastify';
import { redeemReceipt } from '../billing/subscription.service';
import { enforceRateLimit } from '../rate-limits';
import type { ServerContext } from '../server-context';
import { deleteAccount, serializeAccount } from './account.service';

export function registerAccountRoutes(server: FastifyInstance, context: ServerContext): void {
  server.get('/account', async ({ session }) => serializeAccount(context, session.account));

  server.post('/account/receipt', async ({ session, body }) => {
    const receipt = receiptSchema.parse(body);
    const accountId = session.account.id;
    await enforceRateLimit(context, 'receiptsByAccount', accountId);
    return serializeAccount(context, await redeemReceipt(context, { accountId, receipt }));
  });

  server.delete('/account', async ({ session }, reply) => {
    await deleteAccount(context, session.account.id);
    return reply.code(204).send();
  });
}
