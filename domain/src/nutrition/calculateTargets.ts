import {
  calculateAge,
  DAYS_PER_WEEK,
  type LocalDate,
} from '../dates/localDate.ts';
import type { ActivityLevel, Goal, Profile } from '../profile/profile.ts';
import { KCAL_PER_GRAM } from './nutrients.ts';
import {
  DEFAULT_TARGET_WATER_ML,
  TARGET_KCAL_RANGE,
  type Targets,
} from './targets.ts';

export const KCAL_PER_KG = 7700;
const PROTEIN_G_PER_KG = 1.8;
const FAT_ENERGY_RATIO = 0.25;
const MIN_BMI_FOR_WEIGHT_LOSS = 18.5;
const ACTIVITY_FACTORS: Record<ActivityLevel, number> = {
  sedentary: 1.2,
  light: 1.375,
  active: 1.55,
  very_active: 1.725,
};
const GOAL_SIGNS: Record<Goal, number> = { lose: -1, keep: 0, gain: 1 };

export type TargetInputs = Pick<
  Profile,
  'sex' | 'birthDate' | 'heightCm' | 'activityLevel' | 'goal' | 'weeklyRateKg'
> & { weightKg: number };

/** Integers for which `restingKcal + movementKcal + goalKcal + floorKcal === targetKcal`. */
export type EnergyBreakdown = {
  restingKcal: number;
  movementKcal: number;
  goalKcal: number;
  /** What is added to reach the lowest allowed target. */
  floorKcal: number;
  targetKcal: number;
  /** The signed weekly change that `targetKcal` gives. */
  effectiveWeeklyRateKg: number;
};

/** The signed daily surplus or deficit that the goal requires. */
export function calculateGoalKcal({
  goal,
  weeklyRateKg,
}: Pick<Profile, 'goal' | 'weeklyRateKg'>): number {
  return (GOAL_SIGNS[goal] * weeklyRateKg * KCAL_PER_KG) / DAYS_PER_WEEK;
}

/** Mifflin-St Jeor. */
export function calculateRestingKcal(
  inputs: Pick<TargetInputs, 'sex' | 'birthDate' | 'heightCm' | 'weightKg'>,
  today: LocalDate,
): number {
  const sexOffsetKcal = inputs.sex === 'male' ? 5 : -161;
  return (
    10 * inputs.weightKg +
    6.25 * inputs.heightCm -
    5 * calculateAge(inputs.birthDate, today) +
    sexOffsetKcal
  );
}

export function calculateEnergyBreakdown(
  inputs: TargetInputs,
  today: LocalDate,
): EnergyBreakdown {
  const restingKcal = calculateRestingKcal(inputs, today);
  const maintenanceKcal = Math.round(
    restingKcal * ACTIVITY_FACTORS[inputs.activityLevel],
  );
  const goalKcal = Math.round(calculateGoalKcal(inputs));
  const floorKcal = Math.max(
    0,
    TARGET_KCAL_RANGE.min - (maintenanceKcal + goalKcal),
  );

  return {
    restingKcal: Math.round(restingKcal),
    movementKcal: maintenanceKcal - Math.round(restingKcal),
    goalKcal,
    floorKcal,
    targetKcal: maintenanceKcal + goalKcal + floorKcal,
    effectiveWeeklyRateKg:
      ((goalKcal + floorKcal) * DAYS_PER_WEEK) / KCAL_PER_KG,
  };
}

/** Protein is reduced when it and fat together would exceed `kcal`. */
function calculateMacroTargets(
  kcal: number,
  weightKg: number,
): Pick<Targets, 'proteinG' | 'carbsG' | 'fatG'> {
  const fatKcal = kcal * FAT_ENERGY_RATIO;
  const proteinKcal = Math.min(
    weightKg * PROTEIN_G_PER_KG * KCAL_PER_GRAM.protein,
    kcal - fatKcal,
  );
  return {
    proteinG: Math.round(proteinKcal / KCAL_PER_GRAM.protein),
    carbsG: Math.round((kcal - fatKcal - proteinKcal) / KCAL_PER_GRAM.carbs),
    fatG: Math.round(fatKcal / KCAL_PER_GRAM.fat),
  };
}

export function calculateTargets(
  inputs: TargetInputs,
  today: LocalDate,
): Targets {
  const { targetKcal } = calculateEnergyBreakdown(inputs, today);
  return {
    kcal: targetKcal,
    ...calculateMacroTargets(targetKcal, inputs.weightKg),
    waterMl: DEFAULT_TARGET_WATER_ML,
    adjustForActivity: true,
  };
}

export function isWeightLossAllowed(
  weightKg: number,
  heightCm: number,
): boolean {
  return weightKg / (heightCm / 100) ** 2 >= MIN_BMI_FOR_WEIGHT_LOSS;
}
