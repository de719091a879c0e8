import type { BillingClient } from '@endleaf/frontend/src/shared/bridge/billing-client';

export function createFakeBillingClient(): BillingClient {
  return {};
}
