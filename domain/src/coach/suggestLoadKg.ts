import { BARBELL_SETS, hasStandardBar } from '../training/barbellPlates.ts';
import type { CatalogExercise } from '../training/exercise.ts';
import { findCatalogExercise } from '../training/exerciseFinder.ts';
import {
  calculateOneRepMaxRatio,
  findBestSet,
} from '../training/personalRecords.ts';
import { SET_FIELD_RANGES } from '../training/workout.ts';
import { convertFromMetric, convertToMetric } from '../units/units.ts';
import type { CoachContext } from './coach.ts';

const MAX_LOAD_INCREASE_RATIO = 1.1;
const ROUNDING_TOLERANCE_KG = 1e-6;
const HAND_WEIGHT_STEPS = { kg: 1, lb: 2.5 };
const PLATE_STEPS = { kg: 2.5, lb: 5 };

/** Rounds down to a step in `weightUnit`, but not below an empty bar or one step. */
export function roundLoadDown(
  loadKg: number,
  exercise: CatalogExercise,
  weightUnit: CoachContext['weightUnit'],
): number {
  const isHandWeight = exercise.equipment.some(
    item => item === 'dumbbell' || item === 'kettlebell',
  );
  const step = (isHandWeight ? HAND_WEIGHT_STEPS : PLATE_STEPS)[weightUnit];
  const minLoad = hasStandardBar(exercise)
    ? BARBELL_SETS[weightUnit].barWeight
    : step;
  const stepCount = Math.floor(
    convertFromMetric(loadKg + ROUNDING_TOLERANCE_KG, weightUnit) / step,
  );
  return convertToMetric(Math.max(minLoad, stepCount * step), weightUnit);
}

/**
 * Converts the heaviest set of the exercise's latest workout to a load of equal effort
 * for `reps`, rounded down to a weight that exists. Returns `null` without such a set.
 */
export function suggestLoadKg(
  exercise: CatalogExercise,
  reps: number | null,
  { history, weightUnit }: CoachContext,
): number | null {
  const latestBest = history
    .flatMap(workout => workout.exercises)
    .filter(loggedExercise => findCatalogExercise(loggedExercise) === exercise)
    .map(({ sets }) => findBestSet(sets, 'loadKg'))
    .find(best => best !== null);
  if (!latestBest) {
    return null;
  }
  const { value: latestLoadKg, set } = latestBest;
  if (reps === null || set.reps === null || set.reps === reps) {
    return latestLoadKg;
  }

  const ratio = Math.min(
    calculateOneRepMaxRatio(set.reps) / calculateOneRepMaxRatio(reps),
    MAX_LOAD_INCREASE_RATIO,
  );
  const loadKg = Math.min(latestLoadKg * ratio, SET_FIELD_RANGES.loadKg.max);
  const roundedLoadKg = roundLoadDown(loadKg, exercise, weightUnit);
  // The lightest standard weight can be above what the user lifts.
  return roundedLoadKg > Math.max(loadKg, latestLoadKg) + ROUNDING_TOLERANCE_KG
    ? latestLoadKg
    : roundedLoadKg;
}
