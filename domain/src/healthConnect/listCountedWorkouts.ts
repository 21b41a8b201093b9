import { millisecondsInMinute } from 'date-fns/constants';
import { orderBy, partition } from 'es-toolkit';
import { addDays, type LocalDate } from '../dates/localDate.ts';
import type { Workout } from '../training/workout.ts';

function isOverlapping(first: Workout, second: Workout): boolean {
  if (first.startedAt === null || second.startedAt === null) {
    return false;
  }
  // Rounded like `durationMin`, so that back-to-back workouts do not overlap by some seconds.
  const offsetMin = Math.round(
    Math.abs(Date.parse(second.startedAt) - Date.parse(first.startedAt)) /
      millisecondsInMinute,
  );
  const earlierWorkout = first.startedAt <= second.startedAt ? first : second;
  return offsetMin < earlierWorkout.durationMin;
}

/**
 * Finished workouts, each activity once. Of overlapping records, one made in
 * Sorrel wins over an import, and the import with the most energy over other imports.
 */
export function listCountedWorkouts<Item extends Workout>(
  workouts: readonly Item[],
): Item[] {
  const finishedWorkouts = workouts.filter(workout => workout.state === 'done');
  const [importedWorkouts, countedWorkouts] = partition(
    finishedWorkouts,
    workout => workout.origin === 'health_connect',
  );
  for (const workout of orderBy(
    importedWorkouts,
    ['kcalBurned', 'startedAt'],
    ['desc', 'asc'],
  )) {
    if (!countedWorkouts.some(counted => isOverlapping(counted, workout))) {
      countedWorkouts.push(workout);
    }
  }
  return finishedWorkouts.filter(workout => countedWorkouts.includes(workout));
}

/** Also considers the adjacent dates, because two records of one activity can start on either side of midnight. */
export function listCountedWorkoutsOn(
  date: LocalDate,
  workoutsByDate: Record<LocalDate, Workout[]>,
): Workout[] {
  const workouts = [-1, 0, 1].flatMap(
    dayOffset => workoutsByDate[addDays(date, dayOffset)] ?? [],
  );
  return listCountedWorkouts(workouts).filter(workout => workout.date === date);
}
