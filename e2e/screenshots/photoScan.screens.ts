import { captureScreen } from '../support/captureScreen.ts';
import {
  configureStandIn,
  openPhotoScan,
  SLOW_MESSAGE,
  takePhoto,
} from '../support/photoScan.ts';
import {
  createAccount,
  expect,
  fillField,
  openHome,
  pressControl,
  setOnline,
  test,
} from '../support/test.ts';

const LONG_NAME =
  'Slow-roasted free-range chicken breast with lemon, garlic, rosemary and a white wine gravy';

test.beforeEach(async ({ page }) => {
  await openHome(page, await createAccount());
  await openPhotoScan(page);
  await expect(page.getByText('3 of 3 left today')).toBeVisible();
});

test('photo scan result', async ({ page }) => {
  await captureScreen(page, 'scan-start');

  await takePhoto(page);
  await expect(page.getByText('Check meal')).toBeVisible();
  await captureScreen(page, 'scan-result');

  await pressControl(page, /^Chicken breast/);
  await captureScreen(page, 'scan-item');

  await fillField(page, 'Amount', '4999.5');
  await pressControl(page, 'Edit name and values');
  await fillField(page, 'Name', LONG_NAME);
  await fillField(page, 'Fat', '6000');
  await pressControl(page, 'Done');
  await captureScreen(page, 'scan-item-invalid');

  await fillField(page, 'Fat', '400');
  await fillField(page, 'Energy', '12000');
  await pressControl(page, 'Done');
  await expect(page.getByRole('textbox', { name: 'Fat' })).toBeHidden();
  await pressControl(page, 'Done');
  await fillField(page, 'Amount of White rice', '0');
  await captureScreen(page, 'scan-result-extremes');
});

test('slow photo scan', async ({ page }) => {
  const advanceClock = durationMs =>
    page.evaluate(value => window.standIns.clock.advanceBy(value), durationMs);
  await takePhoto(page, { delayMs: 30_000 });
  await expect(page.getByText('Recognising your meal…')).toBeVisible();
  await advanceClock(8000);
  await expect(page.getByText(SLOW_MESSAGE)).toBeVisible();
  await captureScreen(page, 'scan-slow');

  await advanceClock(17_000);
  await expect(page.getByText('That took too long')).toBeVisible();
  await captureScreen(page, 'scan-timed-out');
});

test('photo scan problems', async ({ page }) => {
  await takePhoto(page, { result: 'noFood' });
  await expect(page.getByText('No food found')).toBeVisible();
  await captureScreen(page, 'scan-no-food');

  await pressControl(page, 'New photo');
  await takePhoto(page, { result: 'failure' });
  await expect(page.getByText('That didn’t work')).toBeVisible();
  await captureScreen(page, 'scan-failed');

  await pressControl(page, 'New photo');
  await configureStandIn(page, 'photoPicker', { isCameraAllowed: false });
  await takePhoto(page);
  await captureScreen(page, 'scan-camera-denied');

  await setOnline(page, false);
  await captureScreen(page, 'scan-offline');
});
