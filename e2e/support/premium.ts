import { callServer, pressControl } from './test.ts';

export async function openSubscription(page) {
  await pressControl(page, 'Settings');
  await pressControl(page, /^Subscription/);
}

/** Changes the state of the latest purchase in Google Play, and notifies the app. */
export async function setPurchaseState(page, state) {
  const [purchaseToken] = await page.evaluate(
    () => window.standIns.billing.purchaseTokens,
  );
  await callServer('PUT', `/dev/play/purchases/${purchaseToken}`, {
    body: { state },
  });
  await page.evaluate(() => window.standIns.billing.emitPurchasesChanged());
}
