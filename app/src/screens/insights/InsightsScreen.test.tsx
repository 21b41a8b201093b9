import { addDays } from '@sorrel/domain';
import {
  buildDiaryEntry,
  buildTargets,
  buildWorkout,
  TEST_DATE,
} from '@sorrel/domain/test';
import { screen } from '@testing-library/react-native';
import { range, sumBy } from 'es-toolkit';
import { buildDailyRecords } from '../../../test/dailyRecords';
import { pressControl, renderApp } from '../../../test/renderApp';

async function openInsights(records) {
  const app = await renderApp({
    records,
    beforeRender: ({ connectivity }) => connectivity.setOnline(false),
  });
  await pressControl('Insights');
  return app.storage.records;
}

describe('periods', () => {
  it('averages the chosen period', async () => {
    const earlierEntry = {
      type: 'diary_entry',
      id: 'e1',
      data: buildDiaryEntry({ date: '2026-12-20', kcal: 3000 }),
    };
    await openInsights([...buildDailyRecords(1, 2000), earlierEntry]);

    await pressControl('Month', 'tab');

    expect(
      screen.getByRole('img', {
        name: /^Calories chart. Logged days average 2,500/,
      }),
    ).toBeOnTheScreen();
  });

  it('shows the empty state for an earlier week without entries', async () => {
    await openInsights(buildDailyRecords(3));

    await pressControl('Earlier');

    expect(screen.getByText('No meals in this period')).toBeOnTheScreen();
  });

  it('counts the streak back to the last unlogged day', async () => {
    await openInsights([
      ...buildDailyRecords(9),
      { type: 'diary_entry', id: '2027-01-03', data: null },
    ]);

    expect(screen.getByLabelText('Logging streak 4 days')).toBeOnTheScreen();
  });
});

describe('expenditure', () => {
  // At a constant weight, expenditure equals intake.
  const constantWeightRecords = buildDailyRecords(90, 2400);

  it('states what it still needs before 14 days', async () => {
    await openInsights(buildDailyRecords(5));

    expect(screen.getByText('9 more logged days')).toBeOnTheScreen();
  });

  it('applies an accepted target from today', async () => {
    const records = await openInsights(constantWeightRecords);

    await pressControl('Use 2,400');

    expect(records.listRecords('targets')).toMatchObject([
      { kcal: 2136 },
      { id: TEST_DATE, kcal: 2400 },
    ]);
  });

  it('keeps the target for a week when the suggestion is declined', async () => {
    await openInsights(constantWeightRecords);

    await pressControl('Keep 2,136');

    expect(
      screen.getByText(
        'Your target is 2,136 kcal. Sorrel checks it again on 15 January.',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the disclaimer with a suggestion', async () => {
    await openInsights(constantWeightRecords);

    expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
  });

  it('excludes workouts from a target that adds them', async () => {
    const workouts = range(1, 91).map(dayCount => ({
      type: 'workout',
      id: `k${dayCount}`,
      data: buildWorkout({
        date: addDays(TEST_DATE, -dayCount),
        state: 'done',
        kcalBurned: 400,
      }),
    }));
    await openInsights([...constantWeightRecords, ...workouts]);

    expect(
      screen.getByText(/a target of 2,000 kcal plus workouts/),
    ).toBeOnTheScreen();
  });
});

describe('cost', () => {
  async function countRowsRead(dayCount) {
    const weeklyTargets = range(0, dayCount, 7).map(index => ({
      type: 'targets',
      id: addDays(TEST_DATE, -index),
      data: buildTargets(),
    }));
    let executeSpy;
    await renderApp({
      records: [...buildDailyRecords(dayCount), ...weeklyTargets],
      beforeRender({ connectivity, storage }) {
        connectivity.setOnline(false);
        executeSpy = jest.spyOn(storage.database, 'execute');
      },
    });
    await pressControl(/^Weight trend/);
    await pressControl('Back');
    await pressControl('Insights');
    screen.unmount();
    return sumBy(executeSpy.mock.results, ({ value }) => value.length);
  }

  it('reads as many rows for Home, Weight and Insights with ten years of history as with one', async () => {
    expect(await countRowsRead(3650)).toBe(await countRowsRead(365));
  });
});
