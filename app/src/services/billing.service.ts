import { type Subscription, subscriptionSchema } from '@sorrel/domain';
import type { ApiClient } from './apiClient';

export async function getSubscription(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<Subscription> {
  const response = await api.get('/billing/subscription', { signal });
  return subscriptionSchema.parse(response.data);
}

export async function verifyPurchase(
  api: ApiClient,
  purchaseToken: string,
): Promise<Subscription> {
  const response = await api.post('/billing/purchases', { purchaseToken });
  return subscriptionSchema.parse(response.data);
}
