import {
  findHighestTier,
  getPlanTier,
  PAID_TIERS,
  PLAN_IDS,
  type Receipt,
} from '@endleaf/contracts/api/account';
import type { BillingClient, Entitlement, Plan } from '../../shared/bridge/billing-client';

interface StorePurchase extends Receipt {
  productId: string;
}

/** The functions of the native module in modules/store-billing. */
export interface StoreBillingModule {
  /** `billingPeriod` is an ISO 8601 duration with one unit, such as `P1M`. */
  getProducts(
    productIds: string[],
  ): Promise<{ productId: string; displayPrice: string; billingPeriod: string }[]>;
  purchaseProduct(
    productId: string,
    userId: string,
  ): Promise<
    { outcome: 'purchased'; purchase: StorePurchase } | { outcome: 'cancelled' | 'pending' }
  >;
  getActivePurchases(): Promise<StorePurchase[]>;
  restorePurchases(): Promise<StorePurchase[]>;
  openSubscriptionManagement(): Promise<void>;
}

const PERIOD_UNITS: Record<string, Plan['period']['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

function parsePeriod(billingPeriod: string): Plan['period'] {
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(billingPeriod) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (!unit) throw new Error(`Unsupported duration: billingPeriod=${billingPeriod}`);
  return { unit, count: Number(count) };
}

function getEntitlement(purchases: StorePurchase[]): Entitlement {
  const entitlements = purchases.map(({ productId, store, token }): Entitlement => {
    const tier = getPlanTier(productId);
    return tier === 'free' ? { tier } : { tier, receipt: { store, token } };
  });
  return findHighestTier(entitlements) ?? { tier: 'free' };
}

export function createBillingClient(storeBilling: StoreBillingModule): BillingClient {
  return {
    async getPlans() {
      const products = await storeBilling.getProducts(Object.values(PLAN_IDS));
      return PAID_TIERS.flatMap((tier) =>
        products
          .filter(({ productId }) => productId === PLAN_IDS[tier])
          .map(({ productId, displayPrice, billingPeriod }) => ({
            planId: productId,
            tier,
            displayPrice,
            period: parsePeriod(billingPeriod),
          })),
      );
    },
    async purchase(planId, { userId }) {
      const result = await storeBilling.purchaseProduct(planId, userId);
      return result.outcome === 'purchased'
        ? { outcome: 'purchased', entitlement: getEntitlement([result.purchase]) }
        : result;
    },
    restore: async () => getEntitlement(await storeBilling.restorePurchases()),
    currentEntitlement: async () => getEntitlement(await storeBilling.getActivePurchases()),
    openSubscriptionManagement: () => storeBilling.openSubscriptionManagement(),
  };
}
