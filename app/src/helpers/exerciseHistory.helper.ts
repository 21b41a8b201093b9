import {
  createWorkoutExercise,
  type Exercise,
  type ExerciseReference,
  listPersonalRecords,
  type LocalDate,
  type PersonalRecord,
  prefillSets,
  type WorkoutExercise,
} from '@sorrel/domain';
import { takeRightWhile } from 'es-toolkit';
import { listExerciseHistory } from '../storage/workoutQueries';
import type { SqlDatabase } from '../types/device.type';

export function findPreviousExercise(
  database: SqlDatabase,
  reference: ExerciseReference,
  end?: LocalDate,
): WorkoutExercise | undefined {
  return listExerciseHistory(database, reference, { end, limit: 1 })[0];
}

/** Fills the empty values of a planned exercise from the last time it was done. */
export function prefillExercise(
  database: SqlDatabase,
  exercise: WorkoutExercise,
): WorkoutExercise {
  const previousSets = findPreviousExercise(database, exercise)?.sets ?? [];
  return { ...exercise, sets: prefillSets(exercise.sets, previousSets) };
}

/** Starts with the sets and rest time of the last time `exercise` was done, or else the defaults. */
export function createPrefilledExercise(
  database: SqlDatabase,
  exercise: Exercise,
  { isTemplate }: { isTemplate?: boolean },
): WorkoutExercise {
  const previous = findPreviousExercise(database, {
    exerciseId: exercise.id,
    name: exercise.name,
  });
  return createWorkoutExercise(
    exercise,
    previous?.sets.map(set => ({
      ...set,
      isDone: false,
      loadKg: isTemplate ? null : set.loadKg,
    })),
    previous?.restSeconds ?? undefined,
  );
}

/** The records that stood before workout `workoutId`; for an unfinished workout, the current ones. */
export function listRecordsBefore(
  database: SqlDatabase,
  reference: ExerciseReference,
  workoutId: string,
): PersonalRecord[] {
  const earlierEntries = takeRightWhile(
    listExerciseHistory(database, reference),
    entry => entry.workoutId !== workoutId,
  );
  return listPersonalRecords(earlierEntries.flatMap(entry => entry.sets));
}
