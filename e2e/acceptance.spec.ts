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
import { answerOnboarding, signInByEmail } from './support/onboarding.ts';
import {
  createAccount,
  expect,
  openHome,
  pressControl,
  pullRecords,
  setOnline,
  test,
} from './support/test.ts';

test('1. New account', async ({ page }) => {
  await page.goto('/');
  await signInByEmail(page);

  await answerOnboarding(page);
  await pressControl(page, 'Start tracking');

  await expect(page.getByLabel('Target 2,136')).toBeVisible();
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
