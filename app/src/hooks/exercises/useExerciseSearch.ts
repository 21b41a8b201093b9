import {
  type Exercise,
  EXERCISE_CATALOG,
  type ExerciseFilters,
  searchExercises,
} from '@sorrel/domain';
import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { useWorkouts } from '../workouts/useWorkouts';
import { useCustomExercises } from './useExercises';

const RECENT_WORKOUT_COUNT = 12;

/** Without a query, the exercises of the latest workouts come first. */
export function useExerciseSearch(
  query: string,
  filters: ExerciseFilters,
): { exercises: Exercise[]; recentIds: Set<string | null> } {
  const customExercises = useCustomExercises();
  const recentWorkouts = useWorkouts({
    state: 'done',
    isNewestFirst: true,
    limit: RECENT_WORKOUT_COUNT,
  });

  return useMemo(() => {
    const recentIds = new Set(
      recentWorkouts
        .flatMap(workout => workout.exercises)
        .map(exercise => exercise.exerciseId),
    );
    const matches = searchExercises(
      [...customExercises, ...EXERCISE_CATALOG],
      query,
      filters,
    );
    return {
      recentIds,
      exercises:
        query.trim() === ''
          ? partition(matches, ({ id }) => recentIds.has(id)).flat()
          : matches,
    };
  }, [customExercises, filters, query, recentWorkouts]);
}
