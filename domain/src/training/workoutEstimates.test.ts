import { expect, it } from 'vitest';
import { buildWorkoutExercise } from '../../test/builders.ts';
import { findCatalogExercise } from './exerciseFinder.ts';
import {
  calculateAverageMet,
  estimateDurationSeconds,
  estimateKcalBurned,
  rescaleKcalBurned,
} from './workoutEstimates.ts';

it('suggests kcal net of the resting rate', () => {
  expect(estimateKcalBurned(8.5, 80, 30)).toBe(300);
});

it('adds set-up, work and rest time', () => {
  expect(
    estimateDurationSeconds([
      buildWorkoutExercise('push-up', [{ reps: 10 }, { reps: 5 }]),
    ]),
  ).toBe(20 + 60 + 180);
});

it('weights the average MET by duration', () => {
  const exercises = [
    buildWorkoutExercise('running', [{ seconds: 580 }]),
    buildWorkoutExercise('walking', [{ seconds: 2380 }]),
  ];

  expect(calculateAverageMet(exercises, findCatalogExercise)).toBe(4.5);
});

it('rests at most 60 s after a warm-up set', () => {
  expect(
    estimateDurationSeconds([
      buildWorkoutExercise('push-up', [{ reps: 10, isWarmUp: true }]),
    ]),
  ).toBe(20 + 40 + 60);
});

it('scales suggested kcal with the estimate', () => {
  expect(rescaleKcalBurned(300, { beforeKcal: 298, afterKcal: 596 })).toBe(600);
});

it('keeps kcal that the user typed', () => {
  expect(rescaleKcalBurned(340, { beforeKcal: 298, afterKcal: 596 })).toBe(340);
});
