import {
  addSamples,
  ALL_SAMPLES,
  enableToggles,
  importSampleRecords,
  openHealthConnect,
  pressMasterSwitch,
  returnToHome,
} from './support/healthConnect.ts';
import {
  createAccount,
  expect,
  openHome,
  pressControl,
  pullRecords,
  test,
} from './support/test.ts';
import { openWorkoutsSection } from './support/training.ts';

const READ_TOGGLES = ['Read weight', 'Read workouts', 'Read nutrition'];

test('an imported workout raises the day’s target', async ({ page }) => {
  await importSampleRecords(page, await createAccount(), ['Read workouts']);
  await returnToHome(page);

  await expect(page.getByLabel('2,516 kcal left')).toBeVisible();
});

test('imports show their source in Diary and History', async ({ page }) => {
  await importSampleRecords(page, await createAccount(), READ_TOGGLES);
  await returnToHome(page);

  await pressControl(page, 'Diary', 'tab');
  await expect(page.getByLabel('Imported from Meal Log')).toBeVisible();

  await openWorkoutsSection(page, 'History');
  await expect(page.getByLabel('Imported from Sport Watch')).toBeVisible();
});

test('imports from two phones reach the server once', async ({
  page,
  browser,
}) => {
  const account = await createAccount();
  const otherPage = await browser.newPage();
  const endMs = Date.now();
  const phonePages = [page, otherPage];
  for (const phonePage of phonePages) {
    await openHome(phonePage, account);
    await phonePage.context().setOffline(true);
    await addSamples(phonePage, ALL_SAMPLES, endMs);
    await openHealthConnect(phonePage);
    await pressMasterSwitch(phonePage);
    await enableToggles(phonePage, READ_TOGGLES);
    await expect(phonePage.getByText('1 imported')).toHaveCount(3);
  }

  await Promise.all(
    phonePages.map(phonePage => phonePage.context().setOffline(false)),
  );

  await expect.poll(() => pullRecords(account, 'health_sync')).toHaveLength(2);
  for (const type of ['weight_entry', 'workout', 'diary_entry']) {
    expect(await pullRecords(account, type)).toMatchObject([
      { origin: 'health_connect' },
    ]);
  }
  await otherPage.close();
});
