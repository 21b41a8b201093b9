import { expect, it } from 'vitest';
import {
  buildDiaryEntry,
  buildTargets,
  buildWorkout,
} from '../../test/builders.ts';
import { summarizeDay } from './summarizeDay.ts';

const finishedWorkout = buildWorkout({ state: 'done', kcalBurned: 300 });

it('counts a finished workout once', () => {
  const summary = summarizeDay(
    buildTargets(),
    [buildDiaryEntry({ kcal: 1259 })],
    [finishedWorkout],
  );

  expect(summary).toMatchObject({
    activityKcal: 300,
    targetKcal: 2436,
    remainingKcal: 1177,
  });
});

it.each(['planned', 'in_progress', 'skipped'])(
  'adds nothing for a workout in state %s',
  state => {
    expect(
      summarizeDay(buildTargets(), [], [{ ...finishedWorkout, state }])
        .targetKcal,
    ).toBe(2136);
  },
);

it('adds nothing when adjustForActivity is off', () => {
  expect(
    summarizeDay(
      buildTargets({ adjustForActivity: false }),
      [],
      [finishedWorkout],
    ).targetKcal,
  ).toBe(2136);
});

it('subtracts the eaten energy as it is displayed', () => {
  expect(
    summarizeDay(buildTargets(), [buildDiaryEntry({ kcal: 100.5 })], [])
      .remainingKcal,
  ).toBe(2136 - 101);
});

it('subtracts whole kJ when the energy is displayed in kJ', () => {
  const { remainingKcal } = summarizeDay(
    buildTargets(),
    [buildDiaryEntry({ kcal: 105.4 })],
    [],
    'kj',
  );

  expect(remainingKcal * 4.184).toBeCloseTo(8937 - 441);
});
