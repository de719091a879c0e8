import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../shared/bridge/billing-client';
import { useServices } from '../../shared/context/services.context';
import { useAppDispatch, useAppSelector } from '../../shared/context/store.hooks';
import {
  accountRefreshRequested,
  selectAccount,
} from '../../shared/services/account/account.slice';
import {
  type BillingOutcome,
  purchasePlan,
  restorePurchases,
} from '../../shared/services/billing/billing.thunks';
import { noticeShown } from '../../shared/services/notices/notices.slice';
import type { AppThunk } from '../../shared/store/app-thunk';

export const RESTORE_ACTION_ID = 'restore';

interface PlanActions {
  /** The plan id, or `RESTORE_ACTION_ID`, of the action in progress. */
  activeActionId: string | null;
  /** Returns the explanation of why the most recent action did not activate a plan. */
  getMessage: (actionId: string) => string | undefined;
  choosePlan: (plan: Plan) => void;
  restorePlan: () => void;
  manageSubscription: () => void;
}

/** A purchase belongs to an account, so a signed-out user is sent to sign-in first. */
export function usePlanActions(): PlanActions {
  const { t } = useTranslation('account', { keyPrefix: 'plans.outcomes' });
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { billingClient } = useServices().adapters;
  const account = useAppSelector(selectAccount);
  const [activeActionId, setActiveActionId] = useState<string | null>(null);
  const [result, setResult] = useState<{ actionId: string; message: string } | null>(null);

  useEffect(() => void dispatch(accountRefreshRequested()), [dispatch]);

  async function runAction(actionId: string, thunk: AppThunk<BillingOutcome>): Promise<void> {
    setResult(null);
    setActiveActionId(actionId);
    const outcome = await dispatch(thunk);
    setActiveActionId(null);
    if (outcome === 'activated') dispatch(noticeShown({ message: t(outcome) }));
    else if (outcome !== 'cancelled') setResult({ actionId, message: t(outcome) });
  }

  return {
    activeActionId,
    getMessage: (actionId) => (result?.actionId === actionId ? result.message : undefined),
    choosePlan: (plan) =>
      account
        ? void runAction(plan.planId, purchasePlan({ plan, account }))
        : navigation.navigate('SignIn'),
    restorePlan: () =>
      account
        ? void runAction(RESTORE_ACTION_ID, restorePurchases())
        : navigation.navigate('SignIn'),
    manageSubscription: () =>
      void billingClient
        .openSubscriptionManagement()
        .catch(() => dispatch(noticeShown({ message: t('storeFailed') }))),
  };
}
