import { getPlanTier, PLAN_IDS } from '@endleaf/contracts/api/account';
import {
  createBillingClient,
  type StoreBillingModule,
} from '@endleaf/frontend/src/native/billing/billing.adapter';
import type { BillingClient } from '@endleaf/frontend/src/shared/bridge/billing-client';
import { createFakeReceipt } from '../../backend/fake-receipt';
import { billingControls } from './billing.controls';

async function simulateStoreRequest(): Promise<void> {
  const { delayMs, isStoreUnreachable } = billingControls.getValues();
  await new Promise((resolve) => setTimeout(resolve, delayMs));
  if (isStoreUnreachable) throw new Error('Store request failed: isStoreUnreachable=true');
}

const listPurchases: StoreBillingModule['getActivePurchases'] = async () => {
  if (!billingControls.getValues().purchaseId)
    billingControls.setValues({ purchaseId: crypto.randomUUID() });
  const { tier, purchaseId } = billingControls.getValues();
  return tier === 'free'
    ? []
    : [{ productId: PLAN_IDS[tier], ...createFakeReceipt({ tier, purchaseId }) }];
};

/** The phone's adapter over a simulated store, which the control panel drives. */
export function createFakeBillingClient(): BillingClient {
  return createBillingClient({
    async getProducts() {
      await simulateStoreRequest();
      return [
        { productId: PLAN_IDS.pro, displayPrice: '£1.99', billingPeriod: 'P1M' },
        { productId: PLAN_IDS.proPlus, displayPrice: '£4.99', billingPeriod: 'P1M' },
      ];
    },
    async purchaseProduct(productId) {
      await simulateStoreRequest();
      const { outcome } = billingControls.getValues();
      if (outcome === 'failed') throw new Error('Purchase failed: outcome=failed');
      if (outcome !== 'purchased') return { outcome };
      billingControls.setValues({ tier: getPlanTier(productId) });
      const [purchase] = await listPurchases();
      if (!purchase) throw new Error(`Product not found: productId=${productId}`);
      return { outcome, purchase };
    },
    getActivePurchases: listPurchases,
    restorePurchases: () => simulateStoreRequest().then(listPurchases),
    openSubscriptionManagement: async () =>
      window.alert('On a phone, this opens the store’s subscription page.'),
  });
}
