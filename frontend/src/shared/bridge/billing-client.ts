export type BillingClient = object;
