import { TEST_INSTANT } from '@sorrel/domain/test';
import { getObfuscatedAccountId } from '../src/billing/purchaseRules.ts';

/** A token that `FakePlayClient` reads as `user`'s purchase at `TEST_INSTANT`. */
export function buildPurchaseToken(
  user,
  { basePlanId = 'monthly', state = 'active' } = {},
) {
  const obfuscatedAccountId = getObfuscatedAccountId(user.userId);
  return `fake.${basePlanId}.${state}.${obfuscatedAccountId}.${Date.parse(TEST_INSTANT)}`;
}

export function postPurchase(user, purchaseToken) {
  return user.api.post('/billing/purchases').send({ purchaseToken });
}

/** Buys Premium and returns the purchase token. */
export async function subscribeUser(user, options) {
  const purchaseToken = buildPurchaseToken(user, options);
  await postPurchase(user, purchaseToken).expect(200);
  return purchaseToken;
}
