import type { LocalDate, WorkoutExercise, WorkoutSet } from '@sorrel/domain';

type ExerciseStore = {
  getExercises: () => WorkoutExercise[];
  /** Returns whether the exercises were stored. */
  setExercises: (exercises: WorkoutExercise[]) => boolean;
};

export type EditorOptions = {
  /** Present only in a workout in progress, whose sets can be completed. */
  log?: {
    workoutId: string;
    onSetCompleted: (restSeconds: number) => void;
  };
  /** The latest date that counts as "last time", when a past workout is edited. */
  historyEndDate?: LocalDate;
  /** Added exercises get no loads, so that each session of a program starts from the latest ones. */
  isTemplate?: boolean;
};

/** Reads its store on each call, so its identity never changes and memoized rows stay memoized. */
export type ExerciseEditor = ExerciseStore &
  EditorOptions & {
    patchExercise: (
      exerciseIndex: number,
      patch: Partial<WorkoutExercise>,
    ) => boolean;
    getSets: (exerciseIndex: number) => WorkoutSet[];
    updateSets: (
      exerciseIndex: number,
      getNextSets: (sets: WorkoutSet[]) => WorkoutSet[],
    ) => boolean;
    /** The rows that show text which is not a valid value. */
    invalidRowIds: Set<string>;
  };

export function createExerciseEditor({
  getExercises,
  setExercises,
}: ExerciseStore): ExerciseEditor {
  const getSets: ExerciseEditor['getSets'] = exerciseIndex =>
    getExercises()[exerciseIndex]?.sets ?? [];
  const patchExercise: ExerciseEditor['patchExercise'] = (
    exerciseIndex,
    patch,
  ) =>
    setExercises(
      getExercises().map((exercise, index) =>
        index === exerciseIndex ? { ...exercise, ...patch } : exercise,
      ),
    );

  return {
    getExercises,
    setExercises,
    patchExercise,
    getSets,
    updateSets: (exerciseIndex, getNextSets) =>
      patchExercise(exerciseIndex, {
        sets: getNextSets(getSets(exerciseIndex)),
      }),
    invalidRowIds: new Set(),
  };
}
