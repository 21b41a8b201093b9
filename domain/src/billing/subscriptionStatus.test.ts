import { expect, it } from 'vitest';
import { getSubscriptionStatus } from './subscriptionStatus.ts';

it('is free without a purchase', () => {
  expect(getSubscriptionStatus({ premium: false, purchase: null })).toBe(
    'free',
  );
});

it.each([
  ['active', true, 'renewing'],
  ['canceled', false, 'ending'],
  ['in_grace_period', true, 'gracePeriod'],
])(
  'with Premium, state %s and auto-renewal %s is %s',
  (state, isAutoRenewing, expectedStatus) => {
    expect(
      getSubscriptionStatus({
        premium: true,
        purchase: { state, isAutoRenewing },
      }),
    ).toBe(expectedStatus);
  },
);

it.each([
  ['active', 'expired'],
  ['pending', 'pending'],
  ['pending_purchase_canceled', 'free'],
  ['on_hold', 'onHold'],
])('without Premium, state %s is %s', (state, expectedStatus) => {
  expect(getSubscriptionStatus({ premium: false, purchase: { state } })).toBe(
    expectedStatus,
  );
});
