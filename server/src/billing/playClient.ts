import type { PurchaseState } from '@sorrel/domain';

export type PlayPurchase = {
  purchaseToken: string;
  state: PurchaseState;
  productId: string;
  basePlanId: string | null;
  /** Null until the first payment. */
  expiresAt: string | null;
  isAutoRenewing: boolean;
  isAcknowledged: boolean;
  /** Null for a purchase made in the Play Store instead of the app. */
  obfuscatedAccountId: string | null;
  linkedPurchaseToken: string | null;
};

export type PlayClient = {
  isConfigured: boolean;
  /** Resolves to `null` when Google Play does not know the token. */
  findPurchase: (purchaseToken: string) => Promise<PlayPurchase | null>;
  acknowledgePurchase: (purchase: PlayPurchase) => Promise<void>;
};

export const PLAY_CLIENT = Symbol('PlayClient');
