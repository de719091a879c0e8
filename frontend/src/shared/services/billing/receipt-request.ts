import { type Account, accountSchema, type Receipt } from '@endleaf/contracts/api/account';
import type { BackendRequest } from '../account/backend-request';

export function createReceiptRequest(receipt: Receipt): BackendRequest<Account> {
  return { method: 'POST', path: '/account/receipt', body: receipt, responseSchema: accountSchema };
}
