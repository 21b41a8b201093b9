import { createEmitter } from '../../src/helpers/emitter.helper';
import type { BillingClient, OfferPlan } from '../../src/types/billing.type';

export const PURCHASE_RESULTS = [
  'paid',
  'pending',
  'canceled',
  'failed',
] as const;

const PLANS: OfferPlan[] = [
  {
    basePlanId: 'yearly',
    offerToken: 'yearly-offer',
    formattedPrice: '€39.99',
    priceMicros: 39_990_000,
    currencyCode: 'EUR',
  },
  {
    basePlanId: 'monthly',
    offerToken: 'monthly-offer',
    formattedPrice: '€5.99',
    priceMicros: 5_990_000,
    currencyCode: 'EUR',
  },
];

/** Issues purchase tokens that only the dev server's `FakePlayClient` accepts. */
export class FakeBillingClient implements BillingClient {
  private readonly changes = createEmitter();
  isAvailable = true;
  purchaseResult: (typeof PURCHASE_RESULTS)[number] = 'paid';
  purchaseTokens: string[] = [];

  readonly subscribeToPurchases = this.changes.subscribe;
  readonly emitPurchasesChanged = this.changes.emit;

  async getOffer(): Promise<OfferPlan[]> {
    this.assertAvailable();
    return PLANS;
  }

  async purchase(
    { basePlanId }: OfferPlan,
    obfuscatedAccountId: string,
  ): Promise<string[]> {
    this.assertAvailable();
    if (this.purchaseResult === 'failed') {
      throw new Error('purchaseResult is "failed"');
    }
    if (this.purchaseResult === 'canceled') {
      return [];
    }
    const state = this.purchaseResult === 'paid' ? 'active' : 'pending';
    this.purchaseTokens = [
      ['fake', basePlanId, state, obfuscatedAccountId, Date.now()].join('.'),
    ];
    return this.purchaseTokens;
  }

  async restore(): Promise<string[]> {
    this.assertAvailable();
    return this.purchaseTokens;
  }

  private assertAvailable(): void {
    if (!this.isAvailable) {
      throw new Error('isAvailable is false');
    }
  }
}
