import type { PurchaseState, Subscription } from './subscription.ts';

export type SubscriptionStatus =
  | 'free'
  | 'pending'
  | 'renewing'
  | 'ending'
  | 'gracePeriod'
  | 'onHold'
  | 'paused'
  | 'expired';

const STATUSES_WITHOUT_PREMIUM: Record<PurchaseState, SubscriptionStatus> = {
  pending: 'pending',
  pending_purchase_canceled: 'free',
  paused: 'paused',
  on_hold: 'onHold',
  active: 'expired',
  in_grace_period: 'expired',
  canceled: 'expired',
  expired: 'expired',
};

/** The entitlement takes precedence, because a stored state can outlast its expiry. */
export function getSubscriptionStatus({
  premium,
  purchase,
}: Pick<Subscription, 'premium' | 'purchase'>): SubscriptionStatus {
  if (!premium) {
    return purchase ? STATUSES_WITHOUT_PREMIUM[purchase.state] : 'free';
  }
  if (purchase?.state === 'in_grace_period') {
    return 'gracePeriod';
  }
  return purchase?.isAutoRenewing ? 'renewing' : 'ending';
}
