import { expect, it } from 'vitest';
import { buildWorkoutExercise, TEST_DATE } from '../../test/builders.ts';
import { getCatalogExercise } from '../training/index.ts';
import { prescribeExercise } from './prescribeExercise.ts';

function prescribeForStrength(exerciseId, previousSets = []) {
  return prescribeExercise(getCatalogExercise(exerciseId), {
    request: {
      goal: 'strength',
      equipment: [],
      minutes: 60,
      level: 'advanced',
    },
    today: TEST_DATE,
    history: [
      {
        date: '2027-01-01',
        exercises: [buildWorkoutExercise(exerciseId, previousSets)],
      },
    ],
    weightUnit: 'kg',
  });
}

function listWarmUpLoads({ sets }) {
  return sets.filter(set => set.isWarmUp).map(set => set.loadKg);
}

it.each([
  ['back-squat', 5, 180],
  ['goblet-squat', 8, 90],
  ['cable-crunch', 12, 60],
  ['pistol-squat', 5, 90],
])(
  'prescribes %s as %i reps with %i s rest',
  (exerciseId, expectedReps, expectedRestSeconds) => {
    const { sets, restSeconds } = prescribeForStrength(exerciseId);

    expect([sets.at(-1).reps, restSeconds]).toEqual([
      expectedReps,
      expectedRestSeconds,
    ]);
  },
);

it('leads up to a heavy barbell load in two warm-up sets', () => {
  expect(
    listWarmUpLoads(
      prescribeForStrength('back-squat', [{ loadKg: 120, reps: 5 }]),
    ),
  ).toEqual([60, 90]);
});

it('warms up with the empty bar when the load is unknown', () => {
  expect(listWarmUpLoads(prescribeForStrength('back-squat'))).toEqual([20]);
});

it('has no warm-up set when the load is the empty bar', () => {
  expect(
    listWarmUpLoads(
      prescribeForStrength('back-squat', [{ loadKg: 20, reps: 5 }]),
    ),
  ).toEqual([]);
});
