import { secondsInMinute } from 'date-fns/constants';
import { clamp, intersection, orderBy } from 'es-toolkit';
import { getCatalogExercise } from '../training/catalog/index.ts';
import type { CatalogExercise } from '../training/exercise.ts';
import { findCatalogExercise } from '../training/exerciseFinder.ts';
import type { WorkoutExercise } from '../training/workout.ts';
import {
  estimateDurationSeconds,
  EXERCISE_SETUP_SECONDS,
} from '../training/workoutEstimates.ts';
import { createSets, createWorkoutExercise } from '../training/workoutSets.ts';
import type { CoachContext, CoachRequest } from './coach.ts';
import { listAvailableExercises } from './coachCandidates.ts';
import { GOAL_RULES } from './goalRules.data.ts';
import {
  MIN_SET_COUNT,
  prescribeExercise,
  SHORT_SESSION_MINUTES,
} from './prescribeExercise.ts';

const SESSION_MINUTES_PER_WARM_UP = 13;
const MAX_WARM_UP_COUNT = 3;
const WARM_UP_SECONDS = 60;
const MIN_CONTINUOUS_MINUTES = 5;
const STRETCH_SECONDS = { min: 30, max: 90, step: 5 };

function buildWarmUp(request: CoachRequest): WorkoutExercise[] {
  const exerciseCount = clamp(
    Math.round(request.minutes / SESSION_MINUTES_PER_WARM_UP),
    1,
    MAX_WARM_UP_COUNT,
  );
  return listAvailableExercises(request)
    .filter(exercise => exercise.pattern === 'warm_up')
    .slice(0, exerciseCount)
    .map(exercise =>
      createWorkoutExercise(
        exercise,
        createSets(1, { seconds: WARM_UP_SECONDS, isWarmUp: true }),
        0,
      ),
    );
}

/** Removes sets until `exercise` takes at most `maxSeconds`. Returns `null` when too few would remain. */
function fitExercise(
  exercise: WorkoutExercise,
  maxSeconds: number,
): WorkoutExercise | null {
  if (estimateDurationSeconds([exercise]) <= maxSeconds) {
    return exercise;
  }
  const workingSets = exercise.sets.filter(set => !set.isWarmUp);
  return workingSets.length > MIN_SET_COUNT
    ? fitExercise({ ...exercise, sets: exercise.sets.slice(0, -1) }, maxSeconds)
    : null;
}

/** Takes `exercises` in order, skipping those that no longer fit the time. */
export function buildMainBlock(
  exercises: readonly CatalogExercise[],
  context: CoachContext,
): WorkoutExercise[] {
  const { request } = context;
  const { maxExerciseCount, setTimeShare } = GOAL_RULES[request.goal];
  const share = request.minutes <= SHORT_SESSION_MINUTES ? 1 : setTimeShare;
  const budgetSeconds =
    calculateRemainingSeconds(buildWarmUp(request), request) * share;

  const block: WorkoutExercise[] = [];
  for (const exercise of exercises.slice(0, maxExerciseCount)) {
    const prescription = fitExercise(
      prescribeExercise(exercise, context),
      budgetSeconds - estimateDurationSeconds(block),
    );
    if (prescription) {
      block.push(prescription);
    }
  }
  return block;
}

function calculateRemainingSeconds(
  session: WorkoutExercise[],
  { minutes }: CoachRequest,
): number {
  return minutes * secondsInMinute - estimateDurationSeconds(session);
}

function getContinuousExerciseId({
  goal,
  equipment,
  level,
}: CoachRequest): string {
  if (goal === 'mobility') {
    return 'yoga';
  }
  if (equipment.includes('cardio_machine')) {
    return 'exercise-bike';
  }
  return goal === 'endurance' && level !== 'beginner'
    ? 'running'
    : 'brisk-walk';
}

/** One continuous exercise for the whole minutes that `session` leaves, when they are enough. */
function buildContinuousBlock(
  session: WorkoutExercise[],
  request: CoachRequest,
): WorkoutExercise[] {
  const minutes = Math.floor(
    (calculateRemainingSeconds(session, request) - EXERCISE_SETUP_SECONDS) /
      secondsInMinute,
  );
  if (minutes < MIN_CONTINUOUS_MINUTES) {
    return [];
  }
  const sets = createSets(1, { seconds: minutes * secondsInMinute });
  return [
    createWorkoutExercise(
      getCatalogExercise(getContinuousExerciseId(request)),
      sets,
    ),
  ];
}

/** Divides the time that `session` leaves between stretches for the muscles that it trains. */
function buildCoolDown(
  session: WorkoutExercise[],
  request: CoachRequest,
): WorkoutExercise[] {
  const remainingSeconds = calculateRemainingSeconds(session, request);
  const { min, max, step } = STRETCH_SECONDS;
  if (remainingSeconds < EXERCISE_SETUP_SECONDS + min) {
    return [];
  }
  const stretchCount = Math.ceil(
    remainingSeconds / (EXERCISE_SETUP_SECONDS + max),
  );
  const seconds =
    Math.round(
      (remainingSeconds / stretchCount - EXERCISE_SETUP_SECONDS) / step,
    ) * step;

  const usedExercises = session.flatMap(
    exercise => findCatalogExercise(exercise) ?? [],
  );
  const trainedMuscles = usedExercises.flatMap(exercise =>
    exercise.category === 'strength' ? exercise.primaryMuscles : [],
  );
  const stretches = listAvailableExercises(request).filter(
    exercise =>
      exercise.pattern === 'stretch' && !usedExercises.includes(exercise),
  );
  return orderBy(
    stretches,
    [stretch => intersection(trainedMuscles, stretch.primaryMuscles).length],
    ['desc'],
  )
    .slice(0, stretchCount)
    .map(stretch => createWorkoutExercise(stretch, createSets(1, { seconds })));
}

/** A warm-up, as many of `exercises` as fit, and timed exercises that fill the requested minutes. */
export function buildSessionExercises(
  exercises: readonly CatalogExercise[],
  context: CoachContext,
): WorkoutExercise[] {
  const session = [
    ...buildWarmUp(context.request),
    ...buildMainBlock(exercises, context),
  ];
  session.push(...buildContinuousBlock(session, context.request));
  session.push(...buildCoolDown(session, context.request));
  return session;
}
