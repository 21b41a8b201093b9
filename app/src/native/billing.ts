import { BASE_PLAN_IDS, PREMIUM_PRODUCT_ID } from '@sorrel/domain';
import { z } from 'zod';
import type { BillingClient } from '../types/billing.type';
import NativeBilling from './specs/NativeBilling';

const RESPONSE_CODES = { userCanceled: '1', itemAlreadyOwned: '7' };
const nativeErrorSchema = z.object({ code: z.string() });

function listPurchaseTokens(): Promise<string[]> {
  return NativeBilling.listPurchaseTokens(PREMIUM_PRODUCT_ID);
}

export function createBillingClient(): BillingClient {
  return {
    async getOffer() {
      const offers = await NativeBilling.listOffers(PREMIUM_PRODUCT_ID);
      // The paywall states one recurring price, so trials and discounts are not sold.
      const basePlans = offers.filter(offer => offer.offerId === null);
      return BASE_PLAN_IDS.flatMap(basePlanId => {
        const plan = basePlans.find(offer => offer.basePlanId === basePlanId);
        return plan ? [{ ...plan, basePlanId }] : [];
      });
    },

    async purchase({ offerToken }, obfuscatedAccountId) {
      try {
        return await NativeBilling.launchPurchase(
          PREMIUM_PRODUCT_ID,
          offerToken,
          obfuscatedAccountId,
        );
      } catch (error) {
        switch (nativeErrorSchema.safeParse(error).data?.code) {
          case RESPONSE_CODES.userCanceled:
            return [];
          case RESPONSE_CODES.itemAlreadyOwned:
            return listPurchaseTokens();
          default:
            throw error;
        }
      }
    },

    restore: listPurchaseTokens,

    subscribeToPurchases(listener) {
      const subscription = NativeBilling.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
  };
}
