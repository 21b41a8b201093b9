import { expect, it } from 'vitest';
import { buildWorkout, TEST_DATE, TEST_INSTANT } from '../../test/builders.ts';
import { listWeeklyTotals } from './weeklyTotals.ts';

it('splits weeks between Sunday and Monday', () => {
  const workouts = ['2027-01-03', '2027-01-04', TEST_DATE].map(date =>
    buildWorkout({ state: 'done', date }),
  );

  expect(
    listWeeklyTotals(workouts, TEST_DATE).map(week => week.durationMin),
  ).toEqual([0, 0, 0, 0, 0, 0, 45, 90]);
});

it('counts a workout once when a watch recorded it too', () => {
  const workouts = ['manual', 'health_connect'].map(origin =>
    buildWorkout({ state: 'done', startedAt: TEST_INSTANT, origin }),
  );

  expect(listWeeklyTotals(workouts, TEST_DATE).at(-1).workoutCount).toBe(1);
});
