import type { Workout } from '../training/workout.ts';
import { calculateDailyTargetKcal } from './dailyTarget.ts';
import { type Nutrients, sumNutrients } from './nutrients.ts';
import type { Targets } from './targets.ts';

export type DaySummary = {
  targets: Targets;
  activityKcal: number;
  /** The base target plus activity. */
  targetKcal: number;
  eaten: Nutrients;
  /** An integer, negative when the day is over its target. */
  remainingKcal: number;
};

export function summarizeDay(
  targets: Targets,
  entries: readonly Nutrients[],
  workouts: readonly Workout[],
): DaySummary {
  const targetKcal = calculateDailyTargetKcal(targets, workouts);
  const eaten = sumNutrients(entries);
  return {
    targets,
    activityKcal: targetKcal - targets.kcal,
    targetKcal,
    eaten,
    // Round before subtracting so that the displayed figures add up.
    remainingKcal: targetKcal - Math.round(eaten.kcal),
  };
}
