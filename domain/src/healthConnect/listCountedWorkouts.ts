import { millisecondsInMinute } from 'date-fns/constants';
import type { Workout } from '../training/workout.ts';

function isOverlapping(first: Workout, second: Workout): boolean {
  if (first.startedAt === null || second.startedAt === null) {
    return false;
  }
  const offsetMin =
    (Date.parse(second.startedAt) - Date.parse(first.startedAt)) /
    millisecondsInMinute;
  return offsetMin < first.durationMin && -offsetMin < second.durationMin;
}

/** Finished workouts, without imports that overlap a workout recorded in Sorrel. */
export function listCountedWorkouts<Item extends Workout>(
  workouts: readonly Item[],
): Item[] {
  const finishedWorkouts = workouts.filter(workout => workout.state === 'done');
  const ownWorkouts = finishedWorkouts.filter(
    workout => workout.origin !== 'health_connect',
  );
  return finishedWorkouts.filter(
    workout =>
      workout.origin !== 'health_connect' ||
      !ownWorkouts.some(ownWorkout => isOverlapping(ownWorkout, workout)),
  );
}
