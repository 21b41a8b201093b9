import {
  exhaustScanQuota,
  openPhotoScan,
  SLOW_MESSAGE,
  takePhoto,
} from './support/photoScan.ts';
import {
  callServer,
  createAccount,
  expect,
  fillField,
  openHome,
  pressControl,
  pullRecords,
  test,
} from './support/test.ts';

async function startSlowScan(page, account, delayMs) {
  await page.clock.install();
  await openHome(page, account);
  await openPhotoScan(page);
  await expect(page.getByText('3 of 3 left today')).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);
  const upload = page.waitForResponse('**/scans');
  await takePhoto(page, { delayMs });
  await upload;
  await expect(page.getByText('Recognising your meal…')).toBeVisible();
}

test('2. Photo confirm', async ({ page }) => {
  const account = await createAccount();
  await openHome(page, account);
  await expect(page.getByLabel('2,136 kcal left')).toBeVisible();

  await openPhotoScan(page);
  await takePhoto(page);
  await fillField(page, 'Amount of Chicken breast', '150');
  await pressControl(page, 'Confirm 3 items');

  await expect
    .poll(() => pullRecords(account, 'diary_entry'))
    .toContainEqual(
      expect.objectContaining({
        name: 'Chicken breast',
        grams: 150,
        origin: 'photo',
        aiConfidence: 0.91,
      }),
    );
  // Chicken 225, rice 252 and broccoli 31 kcal.
  await expect(page.getByLabel('1,628 kcal left')).toBeVisible();
  await pressControl(page, 'Diary', 'tab');
  await expect(
    page.getByRole('button', { name: /^Chicken breast/ }),
  ).toContainText('Photo · High');
});

test('3. Slow recognition', async ({ page }) => {
  await startSlowScan(page, await createAccount(), 10_000);

  await page.clock.fastForward(7800);
  await expect(page.getByText(SLOW_MESSAGE)).toBeHidden();
  await page.clock.runFor(200);
  await expect(page.getByText(SLOW_MESSAGE)).toBeVisible();
});

test('9. Free quota', async ({ page }) => {
  await openHome(page, await createAccount());
  await exhaustScanQuota(page);

  await openPhotoScan(page);
  await takePhoto(page);

  await expect(
    page.getByRole('heading', { name: 'Sorrel Premium' }),
  ).toBeVisible();
});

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

  await page.reload();
  await openPhotoScan(page);

  await expect(page.getByLabel('Amount of Chicken breast')).toHaveValue('150');
});
