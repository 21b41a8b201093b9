import type { BillingClient } from '../types/billing.type';

export function createBillingClient(): BillingClient {
  return {};
}
