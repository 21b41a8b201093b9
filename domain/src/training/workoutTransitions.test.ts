import { milliseconds } from 'date-fns/milliseconds';
import { expect, it } from 'vitest';
import {
  buildWorkout,
  buildWorkoutExercise,
  TEST_DATE,
  TEST_INSTANT,
} from '../../test/builders.ts';
import {
  createPlannedWorkout,
  discardWorkout,
  finishWorkout,
  startWorkout,
  suggestDurationMin,
} from './workoutTransitions.ts';

const START_MS = Date.parse(TEST_INSTANT);
const plannedWorkout = buildWorkout({
  date: '2027-01-11',
  exercises: [buildWorkoutExercise('running', [{ seconds: 1800 }])],
});
const runningWorkout = startWorkout(plannedWorkout, START_MS, TEST_DATE);

it('moves a workout to the date on which it starts', () => {
  expect(runningWorkout).toMatchObject({
    state: 'in_progress',
    date: TEST_DATE,
    startedAt: TEST_INSTANT,
  });
});

it('returns a discarded workout to its planned date', () => {
  expect(discardWorkout(runningWorkout)).toEqual(plannedWorkout);
});

it('restores the planned exercises of a discarded workout', () => {
  expect(discardWorkout({ ...runningWorkout, exercises: [] })).toEqual(
    plannedWorkout,
  );
});

it('deletes a discarded workout that had no plan', () => {
  expect(discardWorkout({ ...runningWorkout, plan: null })).toBeNull();
});

it('gives a start time to a workout that finishes without having started', () => {
  expect(finishWorkout(plannedWorkout, START_MS)).toMatchObject({
    state: 'done',
    startedAt: TEST_INSTANT,
  });
});

it('repeats a workout without its results', () => {
  const doneWorkout = finishWorkout(
    { ...runningWorkout, kcalBurned: 300 },
    START_MS,
  );

  expect(createPlannedWorkout(doneWorkout, TEST_DATE)).toMatchObject({
    kcalBurned: 0,
    startedAt: null,
    exercises: plannedWorkout.exercises,
  });
});

it('suggests the elapsed time as the duration', () => {
  expect(
    suggestDurationMin(
      runningWorkout,
      START_MS + milliseconds({ minutes: 52 }),
    ),
  ).toBe(52);
});

it('suggests the estimate for a workout left running overnight', () => {
  expect(
    suggestDurationMin(runningWorkout, START_MS + milliseconds({ hours: 14 })),
  ).toBe(30);
});

it('suggests the planned duration for a workout without exercises left running', () => {
  expect(
    suggestDurationMin(
      { ...runningWorkout, exercises: [] },
      START_MS + milliseconds({ hours: 14 }),
    ),
  ).toBe(45);
});
