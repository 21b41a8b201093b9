import type { PurchaseState } from '@sorrel/domain';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { clamp } from 'date-fns/clamp';
import { subMinutes } from 'date-fns/subMinutes';
import { hashText } from '../database/hashText.ts';
import type { PlayPurchase } from './playClient.ts';

export const RECHECK_INTERVAL_MIN = 5;

/** These grant Premium until the purchase's expiry. */
export const ENTITLING_STATES: PurchaseState[] = [
  'active',
  'in_grace_period',
  'canceled',
];
const FINAL_STATES: PurchaseState[] = ['expired', 'pending_purchase_canceled'];
const UNPAID_STATES: PurchaseState[] = ['pending', 'pending_purchase_canceled'];

export function getObfuscatedAccountId(userId: string): string {
  return hashText(userId).toString('hex');
}

export function needsAcknowledgement(purchase: PlayPurchase): boolean {
  return ENTITLING_STATES.includes(purchase.state) && !purchase.isAcknowledged;
}

/** A purchase revokes its linked token only once it has been paid. */
export function getReplacedToken(purchase: PlayPurchase): string | null {
  return UNPAID_STATES.includes(purchase.state)
    ? null
    : purchase.linkedPurchaseToken;
}

/** When to read the purchase again, or `null` when its state cannot change. */
export function getNextCheckAt(purchase: PlayPurchase, now: Date): Date | null {
  const earliest = addMinutes(now, RECHECK_INTERVAL_MIN);
  const latest = addHours(now, 24);
  if (FINAL_STATES.includes(purchase.state)) {
    return null;
  }
  if (needsAcknowledgement(purchase)) {
    return earliest;
  }
  if (ENTITLING_STATES.includes(purchase.state) && purchase.expiresAt) {
    // Checks start before the expiry, so that a renewal is stored before Premium lapses.
    const firstCheckAt = subMinutes(
      purchase.expiresAt,
      2 * RECHECK_INTERVAL_MIN,
    );
    return clamp(firstCheckAt, { start: earliest, end: latest });
  }
  return latest;
}
