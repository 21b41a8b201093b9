import { minutesInHour, secondsInMinute } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';
import { DEFAULT_METS } from './customExercise.ts';
import type { FindExercise } from './exerciseFinder.ts';
import {
  type Workout,
  WORKOUT_DURATION_MIN_RANGE,
  WORKOUT_KCAL_RANGE,
  type WorkoutExercise,
  type WorkoutSet,
} from './workout.ts';
import { getActivityDurationMin, getRestSeconds } from './workoutSets.ts';

/** The time to get into position for an exercise. */
export const EXERCISE_SETUP_SECONDS = 20;
const SECONDS_PER_REP = 4;
const DEFAULT_REP_COUNT = 10;
/** Allows for a change of body weight since the kcal were suggested. */
const SUGGESTED_KCAL_TOLERANCE_RATIO = 0.03;

function estimateSetSeconds({ seconds, reps }: WorkoutSet): number {
  return seconds ?? (reps ?? DEFAULT_REP_COUNT) * SECONDS_PER_REP;
}

export function estimateDurationSeconds(
  exercises: readonly WorkoutExercise[],
): number {
  return sumBy(
    exercises,
    exercise =>
      EXERCISE_SETUP_SECONDS +
      sumBy(
        exercise.sets,
        set => estimateSetSeconds(set) + getRestSeconds(exercise, set),
      ),
  );
}

export function estimateDurationMin(
  exercises: readonly WorkoutExercise[],
): number {
  return Math.min(
    Math.round(estimateDurationSeconds(exercises) / secondsInMinute),
    WORKOUT_DURATION_MIN_RANGE.max,
  );
}

/** The duration of `workout` with other `exercises`. A measured duration stays. */
export function suggestEditedDurationMin(
  workout: Workout,
  exercises: readonly WorkoutExercise[],
): number {
  if (workout.state !== 'done') {
    return estimateDurationMin(exercises) || workout.durationMin;
  }
  return getActivityDurationMin(workout.exercises) === workout.durationMin
    ? (getActivityDurationMin(exercises) ?? workout.durationMin)
    : workout.durationMin;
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

/** The kcal of an edited workout. A suggested figure follows the estimate, and any other stays. */
export function rescaleKcalBurned(
  savedKcal: number,
  estimates: { beforeKcal: number; afterKcal: number },
): number {
  const { beforeKcal, afterKcal } = estimates;
  const wasSuggested =
    Math.abs(savedKcal - beforeKcal) <
    beforeKcal * SUGGESTED_KCAL_TOLERANCE_RATIO;
  return wasSuggested
    ? Math.round((savedKcal * afterKcal) / beforeKcal)
    : savedKcal;
}
