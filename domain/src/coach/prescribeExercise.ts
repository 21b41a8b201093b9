import { uniqBy } from 'es-toolkit';
import { hasStandardBar } from '../training/barbellPlates.ts';
import type { CatalogExercise } from '../training/exercise.ts';
import type { WorkoutExercise, WorkoutSet } from '../training/workout.ts';
import { createSets, createWorkoutExercise } from '../training/workoutSets.ts';
import type { CoachContext, CoachRequest } from './coach.ts';
import { isCompoundExercise } from './coachCandidates.ts';
import { GOAL_RULES } from './goalRules.data.ts';
import { roundLoadDown, suggestLoadKg } from './suggestLoadKg.ts';

/** `reps` is `null` for a timed exercise. */
type RepScheme = { reps: number | null; restSeconds: number };

export const MIN_SET_COUNT = 2;
export const SHORT_SESSION_MINUTES = 20;
const LONG_SESSION_MINUTES = 90;
const MAX_BEGINNER_SET_COUNT = 3;
const ACCESSORY_LIMITS = { minReps: 12, maxRestSeconds: 60, maxSetCount: 3 };
/** By the exercise's level: a pistol squat allows far fewer reps than a bodyweight squat. */
const MAX_BODYWEIGHT_REPS = { beginner: 15, intermediate: 8, advanced: 5 };
const WARM_UP_STEPS = [
  { loadRatio: 0.5, reps: 5 },
  { loadRatio: 0.75, reps: 3 },
];

function isBarbellLift(exercise: CatalogExercise): boolean {
  return hasStandardBar(exercise) && isCompoundExercise(exercise);
}

function getSetCount(
  exercise: CatalogExercise,
  { goal, minutes, level }: CoachRequest,
): number {
  if (minutes <= SHORT_SESSION_MINUTES) {
    return MIN_SET_COUNT;
  }
  return Math.min(
    GOAL_RULES[goal].setCount + (minutes >= LONG_SESSION_MINUTES ? 1 : 0),
    level === 'beginner' ? MAX_BEGINNER_SET_COUNT : Infinity,
    isCompoundExercise(exercise) ? Infinity : ACCESSORY_LIMITS.maxSetCount,
  );
}

function getRepScheme(
  exercise: CatalogExercise,
  { goal, minutes }: CoachRequest,
): RepScheme {
  const { barbellLift, loadedReps, bodyweightReps, restSeconds } =
    GOAL_RULES[goal];
  if (
    barbellLift &&
    isBarbellLift(exercise) &&
    minutes > SHORT_SESSION_MINUTES
  ) {
    return barbellLift;
  }
  const isCompound = isCompoundExercise(exercise);
  const repsByMeasure = {
    load_reps: isCompound
      ? loadedReps
      : Math.max(loadedReps, ACCESSORY_LIMITS.minReps),
    reps: Math.min(bodyweightReps, MAX_BODYWEIGHT_REPS[exercise.level]),
    seconds: null,
    load_seconds: null,
  };
  return {
    reps: repsByMeasure[exercise.measure],
    restSeconds: isCompound
      ? restSeconds
      : Math.min(restSeconds, ACCESSORY_LIMITS.maxRestSeconds),
  };
}

/** Lighter sets that lead up to `loadKg`, or one with the empty bar when it is unknown. */
function buildWarmUpSets(
  exercise: CatalogExercise,
  loadKg: number | null,
  { weightUnit }: CoachContext,
): WorkoutSet[] {
  const steps = WARM_UP_STEPS.map(({ loadRatio, reps }) => ({
    reps,
    loadKg: roundLoadDown((loadKg ?? 0) * loadRatio, exercise, weightUnit),
  }));
  return uniqBy(steps, step => step.loadKg)
    .filter(step => loadKg === null || step.loadKg < loadKg)
    .flatMap(step => createSets(1, { ...step, isWarmUp: true }));
}

export function prescribeExercise(
  exercise: CatalogExercise,
  context: CoachContext,
): WorkoutExercise {
  const { request } = context;
  const { reps, restSeconds } = getRepScheme(exercise, request);
  const loadKg = suggestLoadKg(exercise, reps, context);
  const warmUpSets = isBarbellLift(exercise)
    ? buildWarmUpSets(exercise, loadKg, context)
    : [];
  const workingSets = createSets(getSetCount(exercise, request), {
    reps,
    seconds: reps === null ? GOAL_RULES[request.goal].timedSetSeconds : null,
    loadKg,
  });
  return createWorkoutExercise(
    exercise,
    [...warmUpSets, ...workingSets],
    restSeconds,
  );
}
