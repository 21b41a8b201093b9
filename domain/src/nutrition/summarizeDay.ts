import type { Workout } from '../training/workout.ts';
import {
  convertFromMetric,
  convertToMetric,
  type Units,
} from '../units/units.ts';
import { calculateDailyTargetKcal } from './dailyTarget.ts';
import { type Nutrients, sumNutrients } from './nutrients.ts';
import type { Targets } from './targets.ts';

export type DaySummary = {
  targets: Targets;
  activityKcal: number;
  /** The base target plus activity. */
  targetKcal: number;
  eaten: Nutrients;
  /** Negative when the day is over its target. */
  remainingKcal: number;
};

/** Each term is rounded to a whole `energyUnit`, so that the displayed figures add up. */
export function summarizeDay(
  targets: Targets,
  entries: readonly Nutrients[],
  workouts: readonly Workout[],
  energyUnit: Units['energy'] = 'kcal',
): DaySummary {
  const roundEnergy = (kcal: number): number =>
    Math.round(convertFromMetric(kcal, energyUnit));
  const activityKcal =
    calculateDailyTargetKcal(targets, workouts) - targets.kcal;
  const targetEnergy = roundEnergy(targets.kcal) + roundEnergy(activityKcal);
  const eaten = sumNutrients(entries);
  return {
    targets,
    activityKcal,
    targetKcal: convertToMetric(targetEnergy, energyUnit),
    eaten,
    remainingKcal: convertToMetric(
      targetEnergy - roundEnergy(eaten.kcal),
      energyUnit,
    ),
  };
}
