import { sumBy } from 'es-toolkit';
import { listCountedWorkouts } from '../healthConnect/listCountedWorkouts.ts';
import type { Workout } from '../training/workout.ts';
import type { Targets } from './targets.ts';

/** `workouts` are those of one date, in any state. */
export function calculateDailyTargetKcal(
  targets: Targets,
  workouts: readonly Workout[],
): number {
  if (!targets.adjustForActivity) {
    return targets.kcal;
  }
  return (
    targets.kcal +
    sumBy(listCountedWorkouts(workouts), workout => workout.kcalBurned)
  );
}
