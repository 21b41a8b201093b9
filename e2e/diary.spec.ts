import { getInstantMs } from '@sorrel/domain';
import { buildDiaryEntry } from '@sorrel/domain/test';
import { dragBy, searchFoods, waitForCommonFoods } from './support/diary.ts';
import { TIME_ZONE } from './support/environment.ts';
import {
  createAccount,
  expect,
  getToday,
  openHome,
  pressControl,
  pullRecords,
  setOnline,
  test,
} from './support/test.ts';

test('snaps the week strip to the previous Monday–Sunday after a swipe', async ({
  page,
}) => {
  await page.clock.install({
    time: getInstantMs('2027-01-08', '12:00', TIME_ZONE),
  });
  await openHome(page, await createAccount());
  await pressControl(page, 'Diary', 'tab');
  const mondayBox = await page
    .getByRole('radio', { name: /^Monday 4/ })
    .boundingBox();

  await dragBy(page.getByRole('radio', { name: /^Tuesday 5/ }), { x: 110 });

  await expect
    .poll(() =>
      page.getByRole('radio', { name: /^Monday 28 December/ }).boundingBox(),
    )
    .toEqual(mondayBox);
  await expect(
    page.getByRole('radio', { name: /^Friday 1 January/ }),
  ).toBeChecked();
});

test('deletes an entry with a swipe', async ({ page }) => {
  const records = [
    { type: 'diary_entry', data: buildDiaryEntry({ date: getToday() }) },
  ];
  await openHome(page, await createAccount({ records }));
  await pressControl(page, 'Diary', 'tab');

  await dragBy(page.getByRole('button', { name: /^Oats/ }), { x: -150 });

  await expect(page.getByText('Nothing logged yet')).toBeVisible();
});

test('shows an entry that was logged offline on a second phone', async ({
  page,
  browser,
}) => {
  const account = await createAccount();
  await Promise.all([waitForCommonFoods(page), openHome(page, account)]);
  await setOnline(page, false);
  await searchFoods(page, 'camembert');
  await pressControl(page, 'Add Camembert');
  await setOnline(page, true);
  await expect.poll(() => pullRecords(account, 'diary_entry')).toHaveLength(1);

  const secondPage = await browser.newPage();
  await openHome(secondPage, account);
  await pressControl(secondPage, 'Diary', 'tab');

  await expect(
    secondPage.getByRole('button', { name: /^Camembert/ }),
  ).toBeVisible();
  await secondPage.close();
});
