import { minutesInHour, secondsInMinute } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';
import { DEFAULT_METS } from './customExercise.ts';
import type { FindExercise } from './exerciseFinder.ts';
import {
  WORKOUT_DURATION_MIN_RANGE,
  WORKOUT_KCAL_RANGE,
  type WorkoutExercise,
} from './workout.ts';
import { DEFAULT_REST_SECONDS } from './workoutSets.ts';

/** The time to get into position for an exercise. */
export const EXERCISE_SETUP_SECONDS = 20;
const SECONDS_PER_REP = 4;
const DEFAULT_REP_COUNT = 10;

export function estimateDurationSeconds(
  exercises: readonly WorkoutExercise[],
): number {
  return sumBy(exercises, ({ sets, restSeconds }) => {
    const workSeconds = sumBy(
      sets,
      set => set.seconds ?? (set.reps ?? DEFAULT_REP_COUNT) * SECONDS_PER_REP,
    );
    return (
      EXERCISE_SETUP_SECONDS +
      workSeconds +
      sets.length * (restSeconds ?? DEFAULT_REST_SECONDS)
    );
  });
}

export function estimateDurationMin(
  exercises: readonly WorkoutExercise[],
): number {
  return Math.min(
    Math.round(estimateDurationSeconds(exercises) / secondsInMinute),
    WORKOUT_DURATION_MIN_RANGE.max,
  );
}

/** The exercises' MET values, weighted by their estimated durations. */
export function calculateAverageMet(
  exercises: readonly WorkoutExercise[],
  findExercise: FindExercise,
): number {
  if (exercises.length === 0) {
    return DEFAULT_METS.strength;
  }
  const metSeconds = sumBy(
    exercises,
    exercise =>
      (findExercise(exercise)?.met ?? DEFAULT_METS.strength) *
      estimateDurationSeconds([exercise]),
  );
  return metSeconds / estimateDurationSeconds(exercises);
}

/** Net of the resting rate of 1 MET, which the daily target already includes. */
export function estimateKcalBurned(
  met: number,
  weightKg: number,
  durationMin: number,
): number {
  return Math.min(
    Math.round(((met - 1) * weightKg * durationMin) / minutesInHour),
    WORKOUT_KCAL_RANGE.max,
  );
}
