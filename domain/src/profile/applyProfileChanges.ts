import { isWeightLossAllowed } from '../nutrition/calculateTargets.ts';
import type { Profile } from './profile.ts';

/** A new goal drops the goal weight of the previous one, and `lose` becomes `keep` below the BMI limit. */
export function applyProfileChanges(
  profile: Profile,
  changes: Partial<Profile>,
  weightKg: number | undefined,
): Profile {
  const result = { ...profile, ...changes };
  if (
    result.goal === 'lose' &&
    weightKg !== undefined &&
    !isWeightLossAllowed(weightKg, result.heightCm)
  ) {
    result.goal = 'keep';
    result.weeklyRateKg = 0;
  }
  if (result.goal !== profile.goal) {
    result.goalWeightKg = null;
  }
  return result;
}
