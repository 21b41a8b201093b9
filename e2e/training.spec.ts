import { addDays } from '@sorrel/domain';
import { buildWorkout } from '@sorrel/domain/test';
import { reloadApp } from './support/reloadApp.ts';
import {
  createAccount,
  expect,
  fillField,
  getToday,
  openHome,
  pressControl,
  pullRecords,
  setOnline,
  test,
} from './support/test.ts';
import {
  completeSet,
  createTraineeAccount,
  openCoach,
  openWorkoutsSection,
} from './support/training.ts';

async function followHomeProgram(page) {
  await openWorkoutsSection(page, 'Programs');
  await pressControl(page, /^Home foundations/);
  await pressControl(page, 'Follow this program');
  await pressControl(page, /^Today /);
}

async function countWorkouts(account, state) {
  return (await pullRecords(account, 'workout')).filter(
    workout => workout.state === state,
  ).length;
}

test('keeps a workout in progress across a reload while offline', async ({
  page,
}) => {
  await openHome(page, await createTraineeAccount());
  await setOnline(page, false);
  await pressControl(page, 'Start');
  await completeSet(page, 'Bench press', 1);
  await fillField(page, 'Bench press, set 2, load', '62,5');
  await expect(page.getByText(/20 \+ 1.25/)).toBeVisible();

  await reloadApp(page);
  await pressControl(page, 'Return to Upper body');

  await expect(
    page.getByRole('checkbox', { name: 'Bench press, set 1' }),
  ).toBeChecked();
  await expect(page.getByLabel('Bench press, set 2, load')).toHaveValue('62.5');
  await expect(page.getByRole('timer')).toBeVisible();
});

test('schedules the sessions of a followed program', async ({ page }) => {
  const account = await createAccount();
  await openHome(page, account);

  await followHomeProgram(page);

  await expect(page.getByRole('heading', { name: 'This week' })).toBeVisible();
  await expect.poll(() => countWorkouts(account, 'planned')).toBe(18);
});

test('keeps a finished session when a second phone follows the same program', async ({
  page,
  browser,
}) => {
  const account = await createAccount();
  const secondPage = await browser.newPage();
  await Promise.all([openHome(page, account), openHome(secondPage, account)]);
  await setOnline(secondPage, false);
  await followHomeProgram(page);
  await pressControl(page, 'Start');
  await pressControl(page, 'Finish');
  await pressControl(page, 'Save workout');
  await expect.poll(() => countWorkouts(account, 'done')).toBe(1);

  await followHomeProgram(secondPage);
  await setOnline(secondPage, true);

  await expect(
    secondPage.getByRole('radio', { name: 'Week 1, 1 of 3 sessions done' }),
  ).toBeVisible();
  expect(await countWorkouts(account, 'planned')).toBe(17);
  await secondPage.close();
});

test('loads older workouts as the history is scrolled', async ({ page }) => {
  const records = Array.from({ length: 100 }, (_, index) => ({
    type: 'workout',
    data: buildWorkout({
      state: 'done',
      title: `Session ${index + 1}`,
      date: addDays(getToday(), -1 - index),
    }),
  }));
  await openHome(page, await createAccount({ records }));
  await openWorkoutsSection(page, 'History');
  await page.getByText('Session 1', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await page.getByText('Session 100').isVisible()).toBe(true);
  }).toPass();

  expect(await page.getByText(/^Session \d+$/).count()).toBeLessThan(50);
});

test('saves an edited coach session as a planned workout', async ({ page }) => {
  const account = await createAccount();
  await openHome(page, account);
  await openCoach(page);

  await pressControl(page, 'Dumbbells', 'checkbox');
  await pressControl(page, 'Build my session');
  await pressControl(page, 'Edit');
  await fillField(page, 'Goblet squat, set 1, load', '16');
  await pressControl(page, 'Save');

  await expect(
    page.getByRole('button', { name: 'Start workout' }),
  ).toBeVisible();
  await expect
    .poll(() => pullRecords(account, 'workout'))
    .toMatchObject([{ state: 'planned', origin: 'coach', durationMin: 40 }]);
  const [{ exercises }] = await pullRecords(account, 'workout');
  expect(
    exercises.find(({ name }) => name === 'Goblet squat').sets[0].loadKg,
  ).toBe(16);
});
