import {
  exhaustScanQuota,
  openPhotoScan,
  takePhoto,
} from './support/photoScan.ts';
import { reloadApp } from './support/reloadApp.ts';
import {
  callServer,
  createAccount,
  expect,
  fillField,
  openHome,
  pressControl,
  test,
} from './support/test.ts';

test('a purchase lifts the scan limit', async ({ page }) => {
  await openHome(page, await createAccount());
  await exhaustScanQuota(page);
  await openPhotoScan(page);
  await takePhoto(page);

  await pressControl(page, 'Subscribe for €39.99 a year');
  await pressControl(page, 'Continue');
  await takePhoto(page);

  await expect(page.getByText('Check meal')).toBeVisible();
});

test('Search instead opens search and releases the scan', async ({ page }) => {
  const account = await createAccount();
  await openHome(page, account);
  await openPhotoScan(page);
  await takePhoto(page, { delayMs: 30_000 });

  const cancellation = page.waitForResponse(
    response => response.request().method() === 'DELETE',
  );
  await pressControl(page, 'Search instead');
  await cancellation;

  await expect(
    page.getByRole('textbox', { name: 'Search foods' }),
  ).toBeFocused();
  expect(
    (await callServer('GET', '/me', account)).remainingQuotas.photoScans,
  ).toBe(3);
});

test('a photo from the gallery is scanned', async ({ page }) => {
  await openHome(page, await createAccount());
  await openPhotoScan(page);

  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose from gallery');
  await (await fileChooser).setFiles('app/dev/preview/sampleMeal.jpg');

  await expect(page.getByText('Check meal')).toBeVisible();
});

test('an unconfirmed result survives process death', async ({ page }) => {
  await openHome(page, await createAccount());
  await openPhotoScan(page);
  await takePhoto(page);
  await fillField(page, 'Amount of Chicken breast', '150');

  await reloadApp(page);
  await openPhotoScan(page);

  await expect(page.getByLabel('Amount of Chicken breast')).toHaveValue('150');
});
