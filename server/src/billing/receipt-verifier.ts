import type { Tier } from '@endleaf/contracts/api/account';

export interface VerifiedSubscription {
  /** The store's stable id of the subscription, which can differ from the submitted token. */
  token: string;
  /** `free` when the subscription has expired, was refunded or is on hold. */
  tier: Tier;
  /** The end of the paid period or of the store's grace period. */
  expiresAt: number;
  /** The account id that the app attached to the purchase. */
  purchaserId: string | null;
  /** The subscription that this one replaced in a change of plan. */
  replacedToken: string | null;
}

export interface ReceiptVerifier {
  /** Returns null when the store knows no such purchase. Rejects when the store gives no answer. */
  verifyReceipt(options: { token: string }): Promise<VerifiedSubscription | null>;
}
