import { act, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { buildErrorResponse } from '../../../test/FakeServer';
import { renderPhotoScan } from '../../../test/photoScan';
import { advanceClock, pressControl } from '../../../test/renderApp';

const FREE_SUBSCRIPTION = {
  premium: false,
  purchase: null,
  obfuscatedAccountId: 'account-hash',
  managementUrl: 'https://play.google.com/store/account/subscriptions',
};

function buildSubscription(state) {
  return {
    ...FREE_SUBSCRIPTION,
    premium: state === 'active',
    purchase: {
      state,
      basePlanId: 'yearly',
      expiresAt: null,
      isAutoRenewing: true,
    },
  };
}

async function renderPaywall(billingOverrides = {}) {
  const verifyPurchase = jest.fn(() => buildSubscription('active'));
  const app = await renderPhotoScan({
    handlers: {
      'GET /billing/subscription': () => FREE_SUBSCRIPTION,
      'POST /billing/purchases': verifyPurchase,
    },
  });
  Object.assign(app.billing, billingOverrides);
  await pressControl('3 of 3 left today');
  return { ...app, verifyPurchase };
}

describe('offer', () => {
  it('is a skeleton until the store answers', async () => {
    await renderPaywall({ getOffer: () => new Promise(noop) });

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  it('appears after a retry when the store was unavailable', async () => {
    const { billing } = await renderPaywall({ isAvailable: false });
    billing.isAvailable = true;
    await pressControl('Try again');

    expect(screen.getByText('Subscribe for €39.99 a year')).toBeOnTheScreen();
  });

  it('compares the yearly price with the monthly one', async () => {
    await renderPaywall();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      /Save 44%.*€3.33 a month/,
    );
  });
});

describe('purchase', () => {
  it('binds the selected plan to the account', async () => {
    const { verifyPurchase } = await renderPaywall();
    await pressControl(/^Monthly/, 'radio');
    await pressControl('Subscribe for €5.99 a month');

    expect(verifyPurchase.mock.lastCall[0].body.purchaseToken).toMatch(
      'monthly.active.account-hash',
    );
  });

  it.each([
    ['paid', 'You have Premium'],
    ['canceled', /You haven’t been charged/],
    ['failed', /couldn’t complete the purchase/],
  ])('that ends %s shows %s', async (purchaseResult, expectedText) => {
    await renderPaywall({ purchaseResult });
    await pressControl(/^Subscribe/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('that was pending completes when the store reports a change', async () => {
    const { billing, verifyPurchase } = await renderPaywall();
    verifyPurchase.mockReturnValueOnce(buildSubscription('pending'));
    await pressControl(/^Subscribe/);
    expect(screen.getByText('Payment pending')).toBeOnTheScreen();

    act(() => billing.emitPurchasesChanged());
    await advanceClock();
    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  });

  it('that the server could not verify is sent again on resume', async () => {
    const { resumeApp, verifyPurchase } = await renderPaywall();
    verifyPurchase.mockReturnValueOnce(
      buildErrorResponse(502, 'play_unavailable'),
    );
    await pressControl(/^Subscribe/);
    expect(screen.getByText(/couldn’t confirm it yet/)).toBeOnTheScreen();

    await resumeApp();
    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it.each([
    [['owned-token'], 'Your purchase has been restored.'],
    [[], /has no active subscription/],
  ])('with the tokens %j shows %s', async (purchaseTokens, expectedText) => {
    await renderPaywall({ purchaseTokens });
    await pressControl('Restore purchase');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('reports a purchase that belongs to another account', async () => {
    const { verifyPurchase } = await renderPaywall({
      purchaseTokens: ['owned-token'],
    });
    verifyPurchase.mockReturnValue(
      buildErrorResponse(409, 'purchase_of_other_account'),
    );
    await pressControl('Restore purchase');

    expect(
      screen.getByText(/belongs to another Sorrel account/),
    ).toBeOnTheScreen();
  });
});
