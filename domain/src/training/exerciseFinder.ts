import { EXERCISE_CATALOG } from './catalog/index.ts';
import type { Exercise } from './exercise.ts';
import type { WorkoutExercise } from './workout.ts';

export type ExerciseReference = Pick<WorkoutExercise, 'exerciseId' | 'name'>;
export type FindExercise<Item = Exercise> = (
  reference: ExerciseReference,
) => Item | undefined;

/** Looks up by id, or by name for a reference that has no id. */
export function createExerciseFinder<Item extends Exercise>(
  exercises: readonly Item[],
): FindExercise<Item> {
  const exercisesById = new Map(exercises.map(item => [item.id, item]));
  const exercisesByName = new Map(
    exercises.map(item => [item.name.toLowerCase(), item]),
  );
  return ({ exerciseId, name }) =>
    exerciseId === null
      ? exercisesByName.get(name.toLowerCase())
      : exercisesById.get(exerciseId);
}

export const findCatalogExercise = createExerciseFinder(EXERCISE_CATALOG);
