import {
  BASE_PLAN_IDS,
  PREMIUM_PRODUCT_ID,
  purchaseStateSchema,
} from '@sorrel/domain';
import { addMonths } from 'date-fns/addMonths';
import { Router } from 'express';
import { z } from 'zod';
import type { PlayClient, PlayPurchase } from '../../src/billing/playClient.ts';

/** `fake.<basePlanId>.<state>.<obfuscatedAccountId>.<purchasedAtMs>`, as the app's `FakeBillingClient` issues it. */
const tokenPartsSchema = z.tuple([
  z.literal('fake'),
  z.enum(BASE_PLAN_IDS),
  purchaseStateSchema,
  z.string(),
  z.coerce.number(),
]);

/** Reads each purchase from its token, so purchases outlast a restart of the dev server. */
export class FakePlayClient implements PlayClient {
  private readonly changesByToken = new Map<string, Partial<PlayPurchase>>();
  readonly isConfigured = true;

  async findPurchase(purchaseToken: string): Promise<PlayPurchase | null> {
    const { data } = tokenPartsSchema.safeParse(purchaseToken.split('.'));
    if (!data) {
      return null;
    }
    const [, basePlanId, state, obfuscatedAccountId, purchasedAtMs] = data;
    const monthCount = basePlanId === 'yearly' ? 12 : 1;
    return {
      purchaseToken,
      state,
      productId: PREMIUM_PRODUCT_ID,
      basePlanId,
      expiresAt: addMonths(purchasedAtMs, monthCount).toISOString(),
      isAutoRenewing: true,
      isAcknowledged: false,
      obfuscatedAccountId,
      linkedPurchaseToken: null,
      ...this.changesByToken.get(purchaseToken),
    };
  }

  async acknowledgePurchase({ purchaseToken }: PlayPurchase): Promise<void> {
    this.updatePurchase(purchaseToken, { isAcknowledged: true });
  }

  updatePurchase(purchaseToken: string, changes: Partial<PlayPurchase>): void {
    this.changesByToken.set(purchaseToken, {
      ...this.changesByToken.get(purchaseToken),
      ...changes,
    });
  }
}

export function createPlayClientRouter(playClient: FakePlayClient): Router {
  return Router().put('/purchases/:purchaseToken', (request, response) => {
    const { state } = z
      .object({ state: purchaseStateSchema })
      .parse(request.body);
    playClient.updatePurchase(request.params.purchaseToken, {
      state,
      isAutoRenewing: state !== 'canceled' && state !== 'expired',
    });
    response.sendStatus(204);
  });
}
