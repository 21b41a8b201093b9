import { describe, expect, it } from 'vitest';
import { buildWorkoutExercise } from '../../test/builders.ts';
import {
  calculateVolumeKg,
  createSets,
  filterSets,
  listSetFields,
  prefillSets,
} from './workoutSets.ts';

describe('prefillSets', () => {
  const { sets: previousSets } = buildWorkoutExercise('bench-press', [
    { loadKg: 20, reps: 12, isWarmUp: true },
    { loadKg: 60, reps: 8 },
    { loadKg: 55, reps: 7 },
  ]);

  it('takes the working sets of last time in order and repeats the last', () => {
    expect(
      prefillSets(createSets(3), previousSets).map(set => set.loadKg),
    ).toEqual([60, 55, 55]);
  });

  it('keeps planned values', () => {
    expect(prefillSets(createSets(1, { reps: 5 }), previousSets)).toMatchObject(
      [{ loadKg: 60, reps: 5 }],
    );
  });
});

it('excludes warm-up sets from the volume', () => {
  const exercise = buildWorkoutExercise('bench-press', [
    { loadKg: 20, reps: 10, isWarmUp: true },
    { loadKg: 62.5, reps: 8 },
  ]);

  expect(calculateVolumeKg([exercise])).toBe(500);
});

it('removes an exercise whose sets are all filtered out', () => {
  const doneExercise = buildWorkoutExercise('push-up', [{ isDone: true }]);

  expect(
    filterSets(
      [doneExercise, buildWorkoutExercise('plank', [{}])],
      set => set.isDone,
    ),
  ).toEqual([doneExercise]);
});

it('lists a field that has a value although the measure lacks it', () => {
  expect(listSetFields(createSets(1, { loadKg: 10 }), 'reps')).toEqual([
    'loadKg',
    'reps',
  ]);
});
