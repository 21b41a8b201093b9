import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import type { UserStorage } from '../../storage/openStorage';
import {
  findRunningWorkout,
  listWorkouts,
  type WorkoutQuery,
  type WorkoutRecord,
} from '../../storage/workoutQueries';
import { useStorageQuery } from '../useRecords';

/** Follows workout changes only while its screen is focused, so that logging a set costs the screens behind it nothing. */
export function useWorkoutQuery<Value>(
  readValue: (storage: UserStorage) => Value,
): Value {
  return useStorageQuery(useIsFocused() ? ['workout'] : [], readValue);
}

export function useWorkouts({
  state,
  start,
  end,
  isNewestFirst,
  limit,
}: WorkoutQuery): WorkoutRecord[] {
  return useWorkoutQuery(
    useCallback(
      ({ database }) =>
        listWorkouts(database, { state, start, end, isNewestFirst, limit }),
      [state, start, end, isNewestFirst, limit],
    ),
  );
}

export function useRunningWorkout(): WorkoutRecord | undefined {
  return useWorkoutQuery(
    useCallback(({ database }) => findRunningWorkout(database), []),
  );
}
