import { captureScreen } from '../support/captureScreen.ts';
import {
  configureStandIn,
  exhaustScanQuota,
  openPhotoScan,
  takePhoto,
} from '../support/photoScan.ts';
import { openSubscription, setPurchaseState } from '../support/premium.ts';
import {
  createAccount,
  expect,
  openHome,
  pressControl,
  test,
} from '../support/test.ts';

async function captureState(page, name, expectedText) {
  await expect(page.getByText(expectedText).last()).toBeVisible();
  await captureScreen(page, name);
}

test.beforeEach(async ({ page }) => openHome(page, await createAccount()));

test('paywall', async ({ page }) => {
  await exhaustScanQuota(page);
  await openPhotoScan(page);
  await configureStandIn(page, 'billing', { isAvailable: false });
  const blockedRoutes = [];
  await page.route(
    '**/billing/subscription',
    route => blockedRoutes.push(route),
    { times: 1 },
  );
  await takePhoto(page);
  await captureState(page, 'paywall-loading', 'Sorrel Premium');

  await blockedRoutes[0].continue();
  await captureState(page, 'paywall-unavailable', /Google Play didn’t answer/);

  await configureStandIn(page, 'billing', { isAvailable: true });
  await pressControl(page, 'Try again');
  await captureState(page, 'paywall-offer', 'Yearly');

  for (const [purchaseResult, expectedText] of [
    ['canceled', /Purchase cancelled/],
    ['failed', /couldn’t complete/],
    ['pending', 'Payment pending'],
  ]) {
    await configureStandIn(page, 'billing', { purchaseResult });
    await pressControl(page, /^Subscribe/);
    await captureState(page, `paywall-${purchaseResult}`, expectedText);
  }

  await setPurchaseState(page, 'active');
  await captureState(page, 'paywall-subscribed', 'You have Premium');
});

test('subscription', async ({ page }) => {
  await openSubscription(page);
  await captureState(page, 'subscription-free', 'See Premium');

  await pressControl(page, 'See Premium');
  await pressControl(page, /^Subscribe/);
  await pressControl(page, 'Continue');
  await pressControl(page, 'Restore purchase');
  await captureState(page, 'subscription-restored', /has been restored/);

  for (const [state, expectedText] of [
    ['canceled', /You keep Premium until/],
    ['in_grace_period', 'Payment failed'],
    ['on_hold', 'On hold'],
    ['paused', 'Paused'],
    ['expired', /has ended/],
  ]) {
    await setPurchaseState(page, state);
    await captureState(
      page,
      `subscription-${state.replaceAll('_', '-')}`,
      expectedText,
    );
  }
});
