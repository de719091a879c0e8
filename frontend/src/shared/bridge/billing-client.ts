import type { PaidTier, Receipt } from '@endleaf/contracts/api/account';

export interface Plan {
  planId: string;
  tier: PaidTier;
  /** The recurring price, formatted by the store for the user's storefront. */
  displayPrice: string;
  period: { unit: 'day' | 'week' | 'month' | 'year'; count: number };
}

export type Entitlement = { tier: 'free' } | { tier: PaidTier; receipt: Receipt };

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  /** `pending`: the store awaits a parent's approval or a deferred payment. */
  | { outcome: 'cancelled' | 'pending' };

/** The app store's own subscription billing. Each method rejects when the store fails. */
export interface BillingClient {
  getPlans(): Promise<Plan[]>;
  /** The store attaches `userId` to the purchase, which lets the server bind it to that account. */
  purchase(planId: string, options: { userId: string }): Promise<PurchaseResult>;
  /** Reloads the store account's purchases. The store may ask the user to authenticate. */
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
  /** Opens the store's page for changing or cancelling a subscription. */
  openSubscriptionManagement(): Promise<void>;
}
