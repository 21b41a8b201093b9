import { openSubscription, setPurchaseState } from './support/premium.ts';
import {
  createAccount,
  expect,
  openHome,
  pressControl,
  test,
} from './support/test.ts';

test.beforeEach(async ({ page }) => {
  await openHome(page, await createAccount());
  await openSubscription(page);
  await pressControl(page, 'See Premium');
  await pressControl(page, 'Subscribe for €39.99 a year');
  await pressControl(page, 'Continue');
});

test('a cancellation replaces the renewal date with the end date', async ({
  page,
}) => {
  await expect(page.getByText(/^Renews on \d+ \w+ \d{4}/)).toBeVisible();

  await setPurchaseState(page, 'canceled');

  await expect(
    page.getByText(/^You keep Premium until \d+ \w+ \d{4}/),
  ).toBeVisible();
});

test('Manage opens the subscription in Google Play', async ({ page }) => {
  await pressControl(page, /^Manage in Google Play/);

  expect(await page.evaluate(() => window.standIns.links.openedUrls)).toEqual([
    'https://play.google.com/store/account/subscriptions?sku=sorrel_premium&package=eu.sorrel.app',
  ]);
});
