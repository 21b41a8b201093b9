import { addDays, METRIC_UNITS } from '@sorrel/domain';
import {
  buildDiaryEntry,
  buildWaterLog,
  buildWorkout,
} from '@sorrel/domain/test';
import { captureScreen } from '../support/captureScreen.ts';
import {
  createAccount,
  createDemoAccount,
  fillField,
  getToday,
  openHome,
  pressControl,
  test,
} from '../support/test.ts';
import { buildWeightRecords, openWeight } from '../support/weight.ts';

const FOODS = [
  {
    name: 'Wholegrain spaghetti with slow-roasted cherry tomatoes, fresh basil and grated hard cheese',
    kcal: 820,
    protein: 34,
    carbs: 118,
    fat: 22,
  },
  { name: 'Grilled salmon', kcal: 640, protein: 66, carbs: 30, fat: 28 },
  { name: 'Oats', kcal: 560, protein: 28, carbs: 88, fat: 10 },
];

function buildHistory(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(getToday(), -index);
    const foods = FOODS.slice(index % 9 === 0 ? 2 : 0);
    const quickAdd = {
      name: null,
      kcal: (index % 3) * 170,
      protein: 0,
      carbs: 0,
      fat: 0,
    };
    return [
      ...[...foods, quickAdd].map(food => ({
        type: 'diary_entry',
        data: buildDiaryEntry({ date, ...food }),
      })),
      {
        type: 'water_log',
        data: buildWaterLog({ date, ml: 1250 + (index % 4) * 250 }),
      },
      {
        type: 'workout',
        data: buildWorkout({
          date,
          state: index % 3 === 2 ? 'done' : 'skipped',
          kcalBurned: 300,
        }),
      },
    ];
  }).flat();
}

function scrollToText(page, text) {
  return page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView());
}

test('weight', async ({ page }) => {
  await openHome(page, await createDemoAccount());
  await captureScreen(page, 'weight-home-card');

  await pressControl(page, /^Weight trend/);
  await captureScreen(page, 'weight');

  await pressControl(page, /^Weight chart/, 'img');
  await captureScreen(page, 'weight-selection');

  await pressControl(page, /^Goal/);
  await fillField(page, 'Goal weight', '55');
  await pressControl(page, 'Save');
  await captureScreen(page, 'weight-goal-invalid');

  await pressControl(page, 'Remove goal weight');
  await pressControl(page, 'Log weight');
  await fillField(page, 'Weight', '400');
  await pressControl(page, 'Save');
  await captureScreen(page, 'weight-log-invalid');
});

test('weight with few entries', async ({ page }) => {
  await openWeight(page);
  await captureScreen(page, 'weight-0-entries');

  await openWeight(page, { records: buildWeightRecords([80]) });
  await captureScreen(page, 'weight-1-entry');

  await pressControl(page, 'Log weight');
  await fillField(page, 'Weight', '79.4');
  await pressControl(page, 'Save');
  await captureScreen(page, 'weight-replace');

  await openWeight(page, {
    profile: {
      goal: 'lose',
      goalWeightKg: 78,
      units: { ...METRIC_UNITS, weight: 'lb' },
    },
    records: buildWeightRecords([80.4, 79.7], {
      origin: 'health_connect',
      sourceApp: 'Withings',
    }),
  });
  await captureScreen(page, 'weight-2-entries');

  await pressControl(page, /^Today/);
  await captureScreen(page, 'weight-edit');
});

test('weight with 2,000 entries', async ({ page }) => {
  const weightsKg = Array.from(
    { length: 2000 },
    (_, index) =>
      104 - index / 90 + 2.5 * Math.sin(index / 58) + Math.sin(index ** 2),
  );
  await openWeight(page, {
    profile: { goal: 'lose', goalWeightKg: 78 },
    records: buildWeightRecords(weightsKg),
  });
  await pressControl(page, 'All', 'tab');
  await captureScreen(page, 'weight-2000-entries');
});

test('insights', async ({ page }) => {
  await openHome(page, await createDemoAccount());
  await pressControl(page, 'Insights');
  await captureScreen(page, 'insights');

  await scrollToText(page, 'Logging streak');
  await captureScreen(page, 'insights-foods');
});

test('insights in kJ over three months', async ({ page }) => {
  const profile = {
    goal: 'lose',
    weeklyRateKg: 0.5,
    units: { ...METRIC_UNITS, energy: 'kj' },
  };
  const records = [
    ...buildHistory(70),
    ...buildWeightRecords(Array(70).fill(80)),
  ];
  await openHome(page, await createAccount({ profile, records }));
  await pressControl(page, 'Insights');
  await pressControl(page, /^Energy chart/, 'img');
  await captureScreen(page, 'insights-selection');

  await pressControl(page, 'Back to the average');
  await pressControl(page, /^Use/);
  await pressControl(page, 'Month', 'tab');
  await captureScreen(page, 'insights-month');

  await pressControl(page, '3 months', 'tab');
  await captureScreen(page, 'insights-three-months');

  await scrollToText(page, 'Logging streak');
  await captureScreen(page, 'insights-three-months-foods');
});

test('insights with little data', async ({ page }) => {
  await openHome(page, await createAccount());
  await pressControl(page, 'Insights');
  await captureScreen(page, 'insights-empty');

  await openHome(
    page,
    await createAccount({
      records: [...buildHistory(4), ...buildWeightRecords([80, 79.8])],
    }),
  );
  await pressControl(page, 'Insights');
  await captureScreen(page, 'insights-first-days');
});

test('reminders', async ({ page }) => {
  await openHome(page, await createAccount());
  await pressControl(page, 'Settings');
  await pressControl(page, /^Reminders/);
  await pressControl(page, 'Lunch reminder', 'switch');
  await pressControl(page, 'Water reminder', 'switch');
  await captureScreen(page, 'reminders');

  await pressControl(page, /^Water/);
  await pressControl(page, 'Sunday', 'checkbox');
  await captureScreen(page, 'reminders-schedule');

  await pressControl(page, /^From/);
  await captureScreen(page, 'reminders-time');

  await pressControl(page, 'Done');
  await page.evaluate(() =>
    window.standIns.notifications.resetPermission('deny'),
  );
  await pressControl(page, 'Save');
  await captureScreen(page, 'reminders-denied');
});
