import type { Tier } from '@endleaf/contracts/api/account';
import { createControlStore } from '../../controls/control-store';

export const BILLING_OUTCOMES = ['purchased', 'cancelled', 'pending', 'failed'] as const;

export const billingControls = createControlStore('billing', {
  /** The plan that the store account owns. */
  tier: 'free' as Tier,
  outcome: 'purchased' as (typeof BILLING_OUTCOMES)[number],
  isStoreUnreachable: false,
  delayMs: 0,
  purchaseId: '',
});
