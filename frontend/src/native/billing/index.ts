import { requireNativeModule } from 'expo';
import type { BillingClient } from '../../shared/bridge/billing-client';
import { createBillingClient, type StoreBillingModule } from './billing.adapter';

export function createNativeBillingClient(): BillingClient {
  return createBillingClient(requireNativeModule<StoreBillingModule>('StoreBilling'));
}
