import type { Account } from '@endleaf/contracts/api/account';
import type { Entitlement, Plan } from '../../bridge/billing-client';
import type { AppThunk } from '../../store/app-thunk';
import { accountRefreshRequested, accountUpdated, selectAccount } from '../account/account.slice';
import { requestWithSession } from '../account/account.thunks';
import { hasErrorCode } from '../account/backend-error';
import { syncPreferences } from '../sync/sync.preferences';
import { createReceiptRequest } from './receipt-request';

export type BillingOutcome =
  | 'activated'
  | 'scheduled'
  | 'pending'
  | 'cancelled'
  | 'activationDelayed'
  | 'nothingToRestore'
  | 'managedElsewhere'
  | 'receiptInUse'
  | 'receiptRejected'
  | 'storeFailed';

function activateEntitlement(entitlement: Entitlement): AppThunk<BillingOutcome> {
  return async (dispatch) => {
    if (entitlement.tier === 'free') return 'nothingToRestore';
    try {
      dispatch(
        accountUpdated(
          await dispatch(requestWithSession(createReceiptRequest(entitlement.receipt))),
        ),
      );
      return 'activated';
    } catch (error) {
      if (hasErrorCode(error, 'receiptInUse')) return 'receiptInUse';
      if (hasErrorCode(error, 'receiptRejected')) return 'receiptRejected';
      // The store keeps the purchase, and the refresh sends it until the server has it.
      dispatch(accountRefreshRequested());
      return 'activationDelayed';
    }
  };
}

export function purchasePlan({
  plan,
  account,
}: {
  plan: Plan;
  account: Account;
}): AppThunk<BillingOutcome> {
  return async (dispatch, getState, { adapters: { billingClient } }) => {
    try {
      // Either purchase would take money for nothing: a second plan, or another account's.
      const owned = await billingClient.currentEntitlement();
      if (owned.tier === 'free' && account.tier !== 'free') return 'managedElsewhere';
      if ((await dispatch(activateEntitlement(owned))) === 'receiptInUse') return 'receiptInUse';

      const result = await billingClient.purchase(plan.planId, { userId: account.userId });
      if (result.outcome !== 'purchased') return result.outcome;
      dispatch(syncPreferences.createChangeAction({ isEnabled: true }));
      const outcome = await dispatch(activateEntitlement(result.entitlement));
      // The App Store starts a smaller plan at the next renewal.
      return outcome === 'activated' && selectAccount(getState())?.tier !== plan.tier
        ? 'scheduled'
        : outcome;
    } catch {
      return 'storeFailed';
    }
  };
}

export function restorePurchases(): AppThunk<BillingOutcome> {
  return (dispatch, _getState, { adapters }) =>
    adapters.billingClient.restore().then(
      (entitlement) => dispatch(activateEntitlement(entitlement)),
      () => 'storeFailed',
    );
}
