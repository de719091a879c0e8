import type { Account } from '@endleaf/contracts/api/account';
import type { WriteContext } from '../../database/database.types';
import { BackendError } from '../account/backend-error';
import type { AppServices } from '../app-services';

export interface TransferContext {
  services: AppServices;
  signal: AbortSignal;
}

export interface SyncContext extends TransferContext {
  /** The account when the operation began. */
  account: Account;
  onAccountChange: (account: Account) => void;
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new BackendError('unreachable');
}

/** Checks inside the transaction, so nothing is stored after a sign-out or "Delete all data". */
export function writeUnlessAborted<Result>(
  { services, signal }: TransferContext,
  operation: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  return services.database.write((context) => {
    assertNotAborted(signal);
    return operation(context);
  });
}
