import {
  convertCustomExercise,
  createExerciseFinder,
  type Exercise,
  findCatalogExercise,
  type FindExercise,
} from '@sorrel/domain';
import { useMemo } from 'react';
import { useRecords } from '../useRecords';

export function useCustomExercises(): Exercise[] {
  const records = useRecords('custom_exercise');
  return useMemo(() => records.map(convertCustomExercise), [records]);
}

/** Looks in the catalog and then in the user's own exercises. */
export function useExerciseFinder(): FindExercise {
  const customExercises = useCustomExercises();
  return useMemo(() => {
    const findCustomExercise = createExerciseFinder(customExercises);
    return reference =>
      findCatalogExercise(reference) ?? findCustomExercise(reference);
  }, [customExercises]);
}
