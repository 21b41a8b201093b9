import { addDays } from '@sorrel/domain';
import { buildDiaryEntry } from '@sorrel/domain/test';
import {
  CEREAL_BARCODE,
  scanCode,
  waitForCommonFoods,
} from './support/diary.ts';
import {
  createAccount,
  expect,
  getToday,
  openHome,
  pressControl,
  pullRecords,
  test,
} from './support/test.ts';

/** Counts each tap and each typed name or amount. Text goes to the focused field, as on a phone. */
class ActionCounter {
  actionCount = 0;

  constructor(page) {
    this.page = page;
  }

  async tapControl(name, role) {
    this.actionCount += 1;
    await pressControl(this.page, name, role);
  }

  async typeText(text) {
    this.actionCount += 1;
    await this.page.waitForFunction(
      () => document.activeElement.tagName === 'INPUT',
    );
    await this.page.keyboard.type(text, { delay: 20 });
  }
}

async function startFromHome(page, records) {
  const account = await createAccount({ records });
  await Promise.all([waitForCommonFoods(page), openHome(page, account)]);
  const listTodaysEntries = async () =>
    (await pullRecords(account, 'diary_entry'))
      .filter(entry => entry.date === getToday())
      .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  return { user: new ActionCounter(page), listTodaysEntries };
}

test('logs two searched foods with their own grams in at most 7 actions', async ({
  page,
}) => {
  const { user, listTodaysEntries } = await startFromHome(page);

  await user.tapControl('Log food');
  await user.tapControl('Search foods', 'textbox');
  await user.typeText('165 g ');
  await user.typeText('chicken breast, ');
  await user.typeText('85 g ');
  await user.typeText('broccoli');
  await expect(page.getByText('Broccoli', { exact: true })).toBeVisible();
  await user.tapControl('Add all');

  await expect.poll(listTodaysEntries).toMatchObject([
    { name: expect.stringContaining('Chicken breast'), grams: 165 },
    { name: 'Broccoli', grams: 85 },
  ]);
  expect(user.actionCount).toBeLessThanOrEqual(7);
});

test('logs two recent foods in at most 3 actions', async ({ page }) => {
  const records = ['Oats', 'Skyr'].map(name => ({
    type: 'diary_entry',
    data: buildDiaryEntry({
      name,
      foodId: name,
      date: addDays(getToday(), -1),
    }),
  }));
  const { user, listTodaysEntries } = await startFromHome(page, records);

  await user.tapControl('Log food');
  await user.tapControl('Add Oats');
  await user.tapControl('Add Skyr');

  await expect
    .poll(listTodaysEntries)
    .toMatchObject([{ name: 'Oats' }, { name: 'Skyr' }]);
  expect(user.actionCount).toBeLessThanOrEqual(3);
});

test('logs a barcode with its own amount in at most 4 actions', async ({
  page,
}) => {
  const { user, listTodaysEntries } = await startFromHome(page);

  await user.tapControl('Log food');
  await user.tapControl('Barcode');
  await scanCode(page, CEREAL_BARCODE);
  await page.waitForFunction(() => getSelection().toString() === '45');
  await user.typeText('62');
  await user.tapControl(/^Add to (?!favourites)/);

  await expect
    .poll(listTodaysEntries)
    .toMatchObject([{ origin: 'barcode', grams: 62 }]);
  expect(user.actionCount).toBeLessThanOrEqual(4);
});

test('logs quick-add kcal in at most 4 actions', async ({ page }) => {
  const { user, listTodaysEntries } = await startFromHome(page);

  await user.tapControl('Log food');
  await user.tapControl('Quick add');
  await user.typeText('350');
  await user.tapControl(/^Add to /);

  await expect.poll(listTodaysEntries).toMatchObject([{ kcal: 350 }]);
  expect(user.actionCount).toBeLessThanOrEqual(4);
});
