import { clamp } from 'es-toolkit';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '../dates/localDate.ts';
import {
  calculateGoalKcal,
  isWeightLossAllowed,
} from '../nutrition/calculateTargets.ts';
import { resizeTargets } from '../nutrition/resizeTargets.ts';
import { TARGET_KCAL_RANGE, type Targets } from '../nutrition/targets.ts';
import type { Goal, Profile } from '../profile/profile.ts';
import { isGoalWeightReached } from '../weight/goalProjection.ts';
import type { ExpenditureEstimate } from './estimateExpenditure.ts';

const MIN_CHANGE_KCAL = 50;
const MAX_CHANGE_KCAL = 300;
const ROUNDING_STEP_KCAL = 10;

type SuggestionInputs = {
  estimate: ExpenditureEstimate;
  profile: Profile;
  targets: Targets;
  weightKg: number;
  today: LocalDate;
};

export type TargetSuggestion = {
  targets: Targets;
  /** The goal that the suggestion serves, which is `keep` once the profile's goal is met. */
  goal: Goal;
  /** What kept the suggestion from being the full amount that `goal` requires. */
  limit: 'floor' | 'step' | null;
};

function getEffectiveGoal(
  { goal, goalWeightKg, heightCm }: Profile,
  weightKg: number,
): Goal {
  const isReached =
    goalWeightKg !== null && isGoalWeightReached(goal, goalWeightKg, weightKg);
  const isLossUnsafe =
    goal === 'lose' && !isWeightLossAllowed(weightKg, heightCm);
  return isReached || isLossUnsafe ? 'keep' : goal;
}

/** A week after the user last answered a suggestion, or `today` once that has passed. */
export function getNextSuggestionDate(
  { suggestionAnsweredOn }: Profile,
  today: LocalDate,
): LocalDate {
  const nextDate =
    suggestionAnsweredOn && addDays(suggestionAnsweredOn, DAYS_PER_WEEK);
  return nextDate && nextDate > today ? nextDate : today;
}

/** Returns `null` when data is lacking, no suggestion is due, or `targets` already fit. */
export function suggestTargets({
  estimate,
  profile,
  targets,
  weightKg,
  today,
}: SuggestionInputs): TargetSuggestion | null {
  if (
    !estimate.hasEnoughData ||
    getNextSuggestionDate(profile, today) > today
  ) {
    return null;
  }
  const goal = getEffectiveGoal(profile, weightKg);
  // With `adjustForActivity`, each workout is added to its own day's target.
  const expenditureKcal = targets.adjustForActivity
    ? estimate.baseKcal
    : estimate.totalKcal;
  const requiredKcal =
    Math.round(
      (expenditureKcal + calculateGoalKcal({ ...profile, goal })) /
        ROUNDING_STEP_KCAL,
    ) * ROUNDING_STEP_KCAL;
  const steppedKcal = clamp(
    requiredKcal,
    targets.kcal - MAX_CHANGE_KCAL,
    targets.kcal + MAX_CHANGE_KCAL,
  );
  const kcal = clamp(steppedKcal, TARGET_KCAL_RANGE.min, TARGET_KCAL_RANGE.max);
  if (Math.abs(kcal - targets.kcal) < MIN_CHANGE_KCAL) {
    return null;
  }

  const limit = kcal === TARGET_KCAL_RANGE.min ? 'floor' : 'step';
  return {
    targets: resizeTargets(targets, kcal),
    goal,
    limit: kcal === requiredKcal ? null : limit,
  };
}
