import { addDays } from '@sorrel/domain';
import { buildDiaryEntry } from '@sorrel/domain/test';
import { captureScreen } from '../support/captureScreen.ts';
import {
  createAccount,
  createDemoAccount,
  expect,
  getToday,
  openHome,
  pressControl,
  setOnline,
  test,
} from '../support/test.ts';

test('home and diary', async ({ page }) => {
  await openHome(page, await createDemoAccount());
  await captureScreen(page, 'home');

  await pressControl(page, 'Diary', 'tab');
  // Yesterday is complete at any time of day.
  await page.evaluate(() => window.standIns.clock.advanceBy(-86_400_000));
  await captureScreen(page, 'diary');

  await pressControl(page, /Protein/);
  await captureScreen(page, 'diary-nutrients');

  await pressControl(page, 'Close');
  await pressControl(page, 'Options for breakfast');
  await captureScreen(page, 'diary-meal-options');

  await pressControl(page, /^Copy this meal/);
  await captureScreen(page, 'diary-copy-meal');

  await pressControl(page, 'Close');
  await pressControl(page, /^Choose a day/);
  await captureScreen(page, 'diary-calendar');

  await pressControl(page, 'Close');
  await pressControl(page, /Photo · Medium/);
  await captureScreen(page, 'diary-entry-edit');

  await pressControl(page, 'Edit name and values');
  await captureScreen(page, 'diary-entry-values');
});

test('empty day while offline', async ({ page }) => {
  const entries = [
    {
      name: 'Slow-roasted shoulder of lamb with rosemary, garlic, new potatoes and a red wine reduction',
      grams: 3200,
      kcal: 11_904,
      protein: 432,
      carbs: 1878.4,
      fat: 224,
    },
    { name: null, grams: null, per100: null, meal: 'lunch', origin: 'manual' },
  ];
  const records = entries.map(entry => ({
    type: 'diary_entry',
    data: buildDiaryEntry({ ...entry, date: addDays(getToday(), -1) }),
  }));
  await openHome(page, await createAccount({ records }));

  await setOnline(page, false);
  await pressControl(page, 'Diary', 'tab');
  await captureScreen(page, 'diary-empty-offline');

  await pressControl(page, 'Copy yesterday');
  await captureScreen(page, 'diary-long-values');

  await pressControl(page, /^Quick add/);
  await captureScreen(page, 'diary-quick-entry-edit');

  await pressControl(page, 'Close');
  await pressControl(page, /will sync later/);
  await expect(page.getByText('Not synced yet')).toHaveCount(2);
  await captureScreen(page, 'diary-sync-status');
});
