import type { BasePlanId } from '@sorrel/domain';
import type { Subscribe } from './device.type';

export type OfferPlan = {
  basePlanId: BasePlanId;
  offerToken: string;
  /** The recurring price as Google Play writes it, such as `€39.99`. */
  formattedPrice: string;
  priceMicros: number;
  currencyCode: string;
};

/** Google Play on the phone. A purchase token grants nothing until the server has verified it. */
export type BillingClient = {
  /** The plans on sale, in the order of `BASE_PLAN_IDS`. */
  getOffer: () => Promise<OfferPlan[]>;
  /** Resolves to the tokens of paid or pending purchases, and to none when the user cancels. */
  purchase: (plan: OfferPlan, obfuscatedAccountId: string) => Promise<string[]>;
  /** Resolves to the purchase tokens that the phone's Google account owns. */
  restore: () => Promise<string[]>;
  /** Notifies when a purchase changes outside `purchase`, as when a pending payment completes. */
  subscribeToPurchases: Subscribe;
};
