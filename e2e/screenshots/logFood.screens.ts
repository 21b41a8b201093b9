import { captureScreen } from '../support/captureScreen.ts';
import {
  CEREAL_BARCODE,
  openBarcodeScanner,
  scanCode,
  UNKNOWN_BARCODE,
  waitForCommonFoods,
} from '../support/diary.ts';
import {
  createAccount,
  createDemoAccount,
  expect,
  fillField,
  openHome,
  pressControl,
  setOnline,
  test,
} from '../support/test.ts';

const SEARCH_URL = /\/foods\?/;

test('log food', async ({ page }) => {
  await Promise.all([
    waitForCommonFoods(page),
    openHome(page, await createDemoAccount()),
  ]);
  await pressControl(page, 'Log food');
  await page.getByRole('button', { name: /^Add / }).first().click();
  await captureScreen(page, 'log-food');

  await fillField(page, 'Search foods', 'ban');
  await expect(page.getByText('Create a food')).toBeVisible();
  await captureScreen(page, 'log-food-search');

  await pressControl(page, /^Banana EU/);
  await captureScreen(page, 'log-food-portion');

  await pressControl(page, /^More nutrients/);
  await captureScreen(page, 'log-food-portion-nutrients');

  await pressControl(page, 'Close');
  await pressControl(page, 'Close');
  await fillField(
    page,
    'Search foods',
    '150 g rice, 2 eggs, dragon stew and a banana',
  );
  await expect(page.getByText('Add 3 of 4')).toBeVisible();
  await captureScreen(page, 'log-food-typed-meal');

  await pressControl(page, 'Clear search');
  await pressControl(page, 'Quick add');
  await captureScreen(page, 'log-food-quick-add');
});

test('search states', async ({ page }) => {
  await Promise.all([
    waitForCommonFoods(page),
    openHome(page, await createAccount()),
  ]);
  await page.getByRole('button', { name: 'Log food' }).click({ delay: 900 });
  await captureScreen(page, 'log-food-shortcuts');

  await pressControl(page, 'Close');
  await pressControl(page, 'Log food');
  await captureScreen(page, 'log-food-empty');

  await fillField(page, 'Search foods', 'zzyzx');
  await expect(page.getByText('No foods found')).toBeVisible();
  await captureScreen(page, 'log-food-search-empty');

  await page.route(SEARCH_URL, () => {});
  await fillField(page, 'Search foods', 'milk');
  await captureScreen(page, 'log-food-search-loading');

  await page.route(SEARCH_URL, route =>
    route.fulfill({
      status: 500,
      json: { statusCode: 500, code: 'internal_error', message: '' },
    }),
  );
  await fillField(page, 'Search foods', 'yogurt');
  await expect(page.getByText('Try again')).toBeVisible();
  await captureScreen(page, 'log-food-search-failed');

  await setOnline(page, false);
  await fillField(page, 'Search foods', 'brocoli');
  await captureScreen(page, 'log-food-search-offline');
});

test('barcode and custom food', async ({ page }) => {
  await openHome(page, await createAccount());
  await openBarcodeScanner(page);
  await captureScreen(page, 'barcode');

  await scanCode(page, CEREAL_BARCODE);
  await expect(page.getByText('Oat crunch granola')).toBeVisible();
  await captureScreen(page, 'barcode-found');

  await pressControl(page, 'Correct this food');
  await captureScreen(page, 'custom-food-correction');

  await pressControl(page, 'Back');
  await scanCode(page, UNKNOWN_BARCODE);
  await expect(page.getByText('Create this food')).toBeVisible();
  await captureScreen(page, 'barcode-unknown');

  await pressControl(page, 'Create this food');
  await pressControl(page, 'per serving', 'tab');
  await pressControl(page, 'Save');
  await captureScreen(page, 'custom-food-errors');
});

test('invalid barcodes', async ({ page }) => {
  await openHome(page, await createAccount());
  await openBarcodeScanner(page);
  // A camera reports the code for as long as it is in view.
  await page.evaluate(() =>
    setInterval(
      () => window.standIns.barcodeScanner.scanCode('text', 'other'),
      200,
    ),
  );
  await expect(page.getByText('This is not a product barcode')).toBeVisible();
  await captureScreen(page, 'barcode-qr-code');

  await pressControl(page, 'Type the number');
  await fillField(page, 'The digits under the stripes', '4006381333932');
  await pressControl(page, 'Look it up');
  await captureScreen(page, 'barcode-typed');
});

test('camera denied', async ({ page }) => {
  await openHome(page, await createAccount());
  await page.evaluate(() =>
    window.standIns.barcodeScanner.setPermission(false),
  );
  await openBarcodeScanner(page);
  await captureScreen(page, 'barcode-camera-denied');
});
