import { secondsInMinute } from 'date-fns/constants';
import { range, sumBy } from 'es-toolkit';
import type { Exercise, ExerciseMeasure } from './exercise.ts';
import type {
  SetField,
  Workout,
  WorkoutExercise,
  WorkoutSet,
} from './workout.ts';

export const DEFAULT_REST_SECONDS = 90;
const MAX_WARM_UP_REST_SECONDS = 60;
const DEFAULT_STRENGTH_SET_COUNT = 3;

const SET_FIELDS: SetField[] = ['loadKg', 'reps', 'seconds'];
const FIELDS_BY_MEASURE: Record<ExerciseMeasure, SetField[]> = {
  load_reps: ['loadKg', 'reps'],
  reps: ['reps'],
  seconds: ['seconds'],
  load_seconds: ['loadKg', 'seconds'],
};

export function createSets(
  setCount: number,
  values: Partial<WorkoutSet> = {},
): WorkoutSet[] {
  return range(setCount).map(() => ({
    reps: null,
    loadKg: null,
    seconds: null,
    isDone: false,
    isWarmUp: false,
    ...values,
  }));
}

export function createWorkoutExercise(
  { id, name, category }: Exercise,
  sets: WorkoutSet[] = createSets(
    category === 'strength' ? DEFAULT_STRENGTH_SET_COUNT : 1,
  ),
  restSeconds: number = category === 'strength' ? DEFAULT_REST_SECONDS : 0,
): WorkoutExercise {
  return { exerciseId: id, name, sets, restSeconds, notes: null };
}

/** The rest that follows `set`. */
export function getRestSeconds(
  exercise: WorkoutExercise,
  set: WorkoutSet,
): number {
  const restSeconds = exercise.restSeconds ?? DEFAULT_REST_SECONDS;
  return set.isWarmUp
    ? Math.min(restSeconds, MAX_WARM_UP_REST_SECONDS)
    : restSeconds;
}

/** The whole minutes of `exercises` that are a single timed set, and otherwise `null`. */
export function getActivityDurationMin(
  exercises: readonly WorkoutExercise[],
): number | null {
  const [set, ...otherSets] = exercises.flatMap(exercise => exercise.sets);
  return set?.seconds && otherSets.length === 0
    ? Math.round(set.seconds / secondsInMinute)
    : null;
}

/** A set that lasts the whole workout, such as a run, changes with it. */
export function changeDuration(workout: Workout, durationMin: number): Workout {
  const hasLinkedSet =
    durationMin !== workout.durationMin &&
    getActivityDurationMin(workout.exercises) === workout.durationMin;
  return {
    ...workout,
    durationMin,
    exercises: hasLinkedSet
      ? patchAllSets(workout.exercises, {
          seconds: durationMin * secondsInMinute,
        })
      : workout.exercises,
  };
}

/** The exercises of a workout logged by duration alone: one timed set of `activity`, if it has one. */
export function createActivityExercises(
  activity: Exercise | null,
  durationMin: number,
): WorkoutExercise[] {
  return activity?.measure === 'seconds'
    ? [
        createWorkoutExercise(
          activity,
          createSets(1, {
            seconds: durationMin * secondsInMinute,
            isDone: true,
          }),
        ),
      ]
    : [];
}

/** The fields that `measure` records, plus any that a set has a value for. */
export function listSetFields(
  sets: readonly WorkoutSet[],
  measure: ExerciseMeasure | undefined,
): SetField[] {
  const isTimed = sets.some(set => set.seconds !== null);
  const measuredFields =
    FIELDS_BY_MEASURE[measure ?? (isTimed ? 'seconds' : 'load_reps')];
  return SET_FIELDS.filter(
    field =>
      measuredFields.includes(field) || sets.some(set => set[field] !== null),
  );
}

/** For each of `sets`, its counterpart in `previousSets`. Warm-up and working sets are counted separately. */
export function matchPreviousSets(
  sets: readonly WorkoutSet[],
  previousSets: readonly WorkoutSet[],
): (WorkoutSet | undefined)[] {
  return sets.map(({ isWarmUp }, index) => {
    const isSameKind = (set: WorkoutSet): boolean => set.isWarmUp === isWarmUp;
    const counterparts = previousSets.filter(isSameKind);
    return (
      counterparts[sets.slice(0, index).filter(isSameKind).length] ??
      counterparts.at(-1)
    );
  });
}

/** Fills empty values from `previousSets` and keeps planned ones. */
export function prefillSets(
  sets: readonly WorkoutSet[],
  previousSets: readonly WorkoutSet[],
): WorkoutSet[] {
  const counterparts = matchPreviousSets(sets, previousSets);
  return sets.map((set, index) => ({
    ...set,
    loadKg: set.loadKg ?? counterparts[index]?.loadKg ?? null,
    reps: set.reps ?? counterparts[index]?.reps ?? null,
    seconds: set.seconds ?? counterparts[index]?.seconds ?? null,
  }));
}

export function patchAllSets(
  exercises: readonly WorkoutExercise[],
  patch: Partial<WorkoutSet>,
): WorkoutExercise[] {
  return exercises.map(exercise => ({
    ...exercise,
    sets: exercise.sets.map(set => ({ ...set, ...patch })),
  }));
}

/** A set can be completed once it has reps or a time; its load is optional. */
export function hasSetResult({ reps, seconds }: WorkoutSet): boolean {
  return reps !== null || seconds !== null;
}

/** Keeps the sets that satisfy `predicate`, and removes the exercises left without a set. */
export function filterSets(
  exercises: readonly WorkoutExercise[],
  predicate: (set: WorkoutSet) => boolean,
): WorkoutExercise[] {
  return exercises
    .map(exercise => ({
      ...exercise,
      sets: exercise.sets.filter(predicate),
    }))
    .filter(exercise => exercise.sets.length > 0);
}

export function countSets(exercises: readonly WorkoutExercise[]): number {
  return sumBy(exercises, exercise => exercise.sets.length);
}

/** The sum of load × reps over working sets. */
export function calculateVolumeKg(
  exercises: readonly WorkoutExercise[],
): number {
  const workingSets = exercises
    .flatMap(exercise => exercise.sets)
    .filter(set => !set.isWarmUp);
  return sumBy(workingSets, set => (set.loadKg ?? 0) * (set.reps ?? 0));
}
