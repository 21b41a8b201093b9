import { getInstantMs } from '@sorrel/domain';
import {
  buildDiaryEntry,
  buildRecipe,
  buildWaterLog,
} from '@sorrel/domain/test';
import {
  dragBy,
  openBarcodeScanner,
  scanCode,
  searchFoods,
  waitForCommonFoods,
} from './support/diary.ts';
import { TIME_ZONE } from './support/environment.ts';
import { addMember, createGroup, openGroup } from './support/groups.ts';
import {
  addSamples,
  countDataCalls,
  DAY_MS,
  importSampleRecords,
  pressMasterSwitch,
  returnToHome,
} from './support/healthConnect.ts';
import { answerOnboarding, signInByEmail } from './support/onboarding.ts';
import {
  exhaustScanQuota,
  openPhotoScan,
  SLOW_MESSAGE,
  startSlowScan,
  takePhoto,
} from './support/photoScan.ts';
import {
  createAccount,
  expect,
  fillField,
  openHome,
  pressControl,
  pullRecords,
  setOnline,
  test,
} from './support/test.ts';
import { completeSet, createTraineeAccount } from './support/training.ts';
import { openWeight } from './support/weight.ts';

test('1. New account', async ({ page }) => {
  await page.goto('/');
  await signInByEmail(page);

  await answerOnboarding(page);
  await pressControl(page, 'Start tracking');

  await expect(page.getByLabel('Target 2,136')).toBeVisible();
});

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

test('4. QR code', async ({ page }) => {
  await openHome(page, await createAccount());
  await openBarcodeScanner(page);

  await scanCode(page, 'https://example.com', 'other');

  await expect(page.getByText('This is not a product barcode')).toBeVisible();
  await pressControl(page, 'Close');
  await pressControl(page, 'Close');
  await pressControl(page, 'Diary', 'tab');
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
});

test('5. Activity adjustment', async ({ page }) => {
  await openHome(page, await createTraineeAccount());
  await expect(page.getByLabel('2,136 kcal left')).toBeVisible();

  await pressControl(page, 'Start');
  await completeSet(page, 'Bench press', 1);
  await pressControl(page, 'Finish');
  await fillField(page, 'Energy burned', '300');
  await pressControl(page, 'Save workout');

  await expect(page.getByLabel('Activity +300')).toBeVisible();
  await expect(page.getByLabel('2,436 kcal left')).toBeVisible();
});

test('6. Offline diary', async ({ page }) => {
  const account = await createAccount();
  await Promise.all([waitForCommonFoods(page), openHome(page, account)]);
  await setOnline(page, false);

  await searchFoods(page, 'banana');
  await pressControl(page, 'Add Banana');
  await pressControl(page, 'Done');
  await pressControl(page, 'Diary', 'tab');

  await expect(page.getByLabel('Not synced yet')).toBeVisible();
  expect(await pullRecords(account, 'diary_entry')).toEqual([]);

  await setOnline(page, true);

  await expect(page.getByLabel('Not synced yet')).toBeHidden();
  expect(await pullRecords(account, 'diary_entry')).toMatchObject([
    { name: 'Banana' },
  ]);
});

test('7. Midnight rollover', async ({ page }) => {
  const date = '2027-03-28';
  const account = await createAccount({
    records: [
      { type: 'diary_entry', data: buildDiaryEntry({ date }) },
      { type: 'water_log', data: buildWaterLog({ date }) },
    ],
  });
  await page.clock.install({ time: getInstantMs(date, '23:50', TIME_ZONE) });
  await openHome(page, account);
  await page.clock.setSystemTime(getInstantMs(date, '23:59', TIME_ZONE));
  await expect(page.getByLabel('Eaten −372')).toBeVisible();

  await page.clock.fastForward('02:00');

  await expect(page.getByText('Monday 29 March')).toBeVisible();
  await expect(page.getByLabel('Eaten 0')).toBeVisible();
  await expect(page.getByText('0 / 2,000 ml', { exact: true })).toBeVisible();
});

test('8. Recipe steps', async ({ page }) => {
  const steps = ['Boil', 'Stir', 'Rinse'].map((text, order) => ({
    order,
    text,
  }));
  await openHome(
    page,
    await createAccount({
      records: [{ type: 'recipe', data: buildRecipe({ steps }) }],
    }),
  );
  await pressControl(page, 'Log food');
  await pressControl(page, 'Recipes');
  await pressControl(page, /^Porridge/);
  await pressControl(page, 'Edit recipe');

  await dragBy(page.getByRole('button', { name: 'Move step 3' }), { y: -125 });
  await expect(page.getByRole('button', { name: '1 Rinse' })).toBeVisible();
  await pressControl(page, 'Save');
  await pressControl(page, 'Back');
  await pressControl(page, /^Porridge/);

  await expect(page.getByRole('listitem')).toHaveText([
    /Rinse/,
    /Boil/,
    /Stir/,
  ]);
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

test('10. Group sharing', async ({ page }) => {
  const { owner: userA, group } = await createGroup();
  const userB = await addMember(group, 'Mika', {
    weight: true,
    workouts: true,
    streak: true,
  });
  await openGroup(page, userA);
  await expect(page.getByText('Weight trend −0.4 kg')).toBeVisible();

  await openGroup(page, userB);
  await pressControl(page, 'Members', 'tab');
  await Promise.all([
    page.waitForResponse('**/membership'),
    pressControl(page, 'Share weight trend', 'switch'),
  ]);
  await openGroup(page, userA);

  await expect(page.getByRole('article')).toHaveText([
    /Mika.*Finished Lower body/,
  ]);
  await expect(page.getByRole('article')).not.toContainText(/weight|kg/i);
});

test('11. Health Connect off', async ({ page }) => {
  await importSampleRecords(page, await createAccount(), [
    'Read weight',
    'Write nutrition',
  ]);
  await expect(page.getByText('1 imported')).toBeVisible();

  await pressMasterSwitch(page);

  const callCount = await countDataCalls(page);
  await addSamples(page, ['weight'], Date.now() - 2 * DAY_MS);
  await returnToHome(page);
  await pressControl(page, 'Log food');
  await pressControl(page, 'Quick add');
  await fillField(page, /^Energy/, '250');
  await pressControl(page, /^Add to /);
  await pressControl(page, 'Done');
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await page.clock.fastForward('01:00');
  await pressControl(page, /Weight trend/);

  await expect(
    page.getByRole('img', { name: 'Imported from Smart Scale' }),
  ).toHaveCount(1);
  expect(await countDataCalls(page)).toBe(callCount);
});

test('12. Weight validation', async ({ page }) => {
  await openWeight(page);
  await pressControl(page, 'Log weight');

  await fillField(page, 'Weight', '400');
  await pressControl(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText('Enter 25–350 kg');
  await expect(page.getByText('No weigh-ins yet').last()).toBeVisible();
});
