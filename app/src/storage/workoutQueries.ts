import {
  type DateRange,
  type ExerciseReference,
  findCatalogExercise,
  type LocalDate,
  type Workout,
  type WorkoutExercise,
} from '@sorrel/domain';
import type { SqlDatabase } from '../types/device.type';

export type WorkoutRecord = Workout & { id: string };
export type LoggedExercise = WorkoutExercise & {
  workoutId: string;
  date: LocalDate;
};

export type WorkoutQuery = Partial<DateRange> & {
  state: Workout['state'];
  isNewestFirst?: boolean;
  limit?: number;
};

const FIRST_DATE = '0000-01-01';
const LAST_DATE = '9999-12-31';

// SQLite uses the `workouts_by_state` index only for these exact expressions.
const STATE = "json_extract(data, '$.state')";
const STARTED_AT = "json_extract(data, '$.startedAt')";

const SELECT_LOGGED_EXERCISES =
  'SELECT workout_id AS workoutId, date, started_at, data AS json FROM logged_exercises';

/** Sorted by date, then start time. The cost depends on the rows returned, not on the size of the history. */
export function listWorkouts(
  database: SqlDatabase,
  {
    state,
    start = FIRST_DATE,
    end = LAST_DATE,
    isNewestFirst,
    limit = -1,
  }: WorkoutQuery,
): WorkoutRecord[] {
  const direction = isNewestFirst ? 'DESC' : 'ASC';
  return database
    .execute<{ id: string; data: string }>(
      `SELECT id, data FROM records
       WHERE type = 'workout' AND ${STATE} = ? AND date BETWEEN ? AND ?
       ORDER BY date ${direction}, ${STARTED_AT} ${direction} LIMIT ?`,
      [state, start, end, limit],
    )
    .map(({ id, data }) => ({ ...JSON.parse(data), id }));
}

/** Two phones can each start a workout while offline; the later one is returned. */
export function findRunningWorkout(
  database: SqlDatabase,
): WorkoutRecord | undefined {
  return listWorkouts(database, {
    state: 'in_progress',
    isNewestFirst: true,
    limit: 1,
  })[0];
}

/** The exercise's entries in done workouts, newest first. Names are compared when either side has no id. */
export function listExerciseHistory(
  database: SqlDatabase,
  reference: ExerciseReference,
  { end = LAST_DATE, limit = -1 }: Pick<WorkoutQuery, 'end' | 'limit'> = {},
): LoggedExercise[] {
  const exerciseId = findCatalogExercise(reference)?.id ?? reference.exerciseId;
  // Unlike OR, UNION ALL lets SQLite read both index ranges in order.
  return database
    .execute<{ workoutId: string; date: LocalDate; json: string }>(
      `${SELECT_LOGGED_EXERCISES} WHERE exercise_id = ?1 AND date <= ?3
       UNION ALL
       ${SELECT_LOGGED_EXERCISES} WHERE exercise_id IS NULL AND date <= ?3 AND data ->> 'name' = ?2
       ORDER BY date DESC, started_at DESC LIMIT ?4`,
      [exerciseId, reference.name, end, limit],
    )
    .map(({ workoutId, date, json }) => ({
      workoutId,
      date,
      ...JSON.parse(json),
    }));
}
