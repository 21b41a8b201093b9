import type { CatalogExercise } from '../exercise.ts';
import { CARDIO_EXERCISES } from './cardio.data.ts';
import { CORE_EXERCISES } from './core.data.ts';
import { LOWER_BODY_EXERCISES } from './lowerBody.data.ts';
import { MOBILITY_EXERCISES } from './mobility.data.ts';
import { UPPER_BODY_EXERCISES } from './upperBody.data.ts';

/**
 * Workouts store these ids, so never rename or remove one. Within a movement
 * pattern the most common exercises come first, which is the coach's order of preference.
 */
export const EXERCISE_CATALOG: readonly CatalogExercise[] = [
  ...LOWER_BODY_EXERCISES,
  ...UPPER_BODY_EXERCISES,
  ...CORE_EXERCISES,
  ...CARDIO_EXERCISES,
  ...MOBILITY_EXERCISES,
];

export function getCatalogExercise(id: string): CatalogExercise {
  const exercise = EXERCISE_CATALOG.find(entry => entry.id === id);
  if (!exercise) {
    throw new Error(`id must name a catalog exercise, received ${id}`);
  }
  return exercise;
}
