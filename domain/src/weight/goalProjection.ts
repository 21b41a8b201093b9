import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  type LocalDate,
} from '../dates/localDate.ts';
import { isWeightLossAllowed } from '../nutrition/calculateTargets.ts';
import type { Goal, Profile } from '../profile/profile.ts';
import type { WeightRate } from './weightRate.ts';

const GOAL_TOLERANCE_KG = 0.05;
const KEEP_TOLERANCE_KG = 0.5;
const MAX_PROJECTION_DAY_COUNT = 3 * 365;

type ProjectionInputs = {
  goal: Goal;
  goalWeightKg: number;
  latestKg: number;
  rate: WeightRate | null;
  today: LocalDate;
};

type GoalProjection =
  | { state: 'projected'; date: LocalDate }
  | { state: 'reached' | 'rateUnknown' | 'notApproaching' };

export function isGoalWeightReached(
  goal: Goal,
  goalWeightKg: number,
  weightKg: number,
): boolean {
  const excessKg = weightKg - goalWeightKg;
  switch (goal) {
    case 'lose':
      return excessKg < GOAL_TOLERANCE_KG;
    case 'gain':
      return excessKg > -GOAL_TOLERANCE_KG;
    case 'keep':
      return Math.abs(excessKg) <= KEEP_TOLERANCE_KG;
  }
}

/** Returns why `goalWeightKg` cannot be a new goal at `weightKg`, or `null` when it can. */
export function findGoalWeightIssue(
  { goal, heightCm }: Pick<Profile, 'goal' | 'heightCm'>,
  goalWeightKg: number,
  weightKg: number,
): 'notLower' | 'notHigher' | 'underweight' | null {
  if (goal !== 'keep' && isGoalWeightReached(goal, goalWeightKg, weightKg)) {
    return goal === 'lose' ? 'notLower' : 'notHigher';
  }
  return goalWeightKg < weightKg && !isWeightLossAllowed(goalWeightKg, heightCm)
    ? 'underweight'
    : null;
}

/** Extends the line of `rate` to the goal. The date is after `today` and within three years. */
export function projectGoalWeight({
  goal,
  goalWeightKg,
  latestKg,
  rate,
  today,
}: ProjectionInputs): GoalProjection {
  if (isGoalWeightReached(goal, goalWeightKg, latestKg)) {
    return { state: 'reached' };
  }
  if (!rate) {
    return { state: 'rateUnknown' };
  }
  const { kgPerWeek, endPoint } = rate;
  const dayCount =
    Math.round(((goalWeightKg - endPoint.kg) / kgPerWeek) * DAYS_PER_WEEK) -
    countDaysBetween(endPoint.date, today);
  if (
    Math.sign(kgPerWeek) !== Math.sign(goalWeightKg - latestKg) ||
    dayCount > MAX_PROJECTION_DAY_COUNT
  ) {
    return { state: 'notApproaching' };
  }
  // The fitted line can cross the goal before the scale does.
  return { state: 'projected', date: addDays(today, Math.max(1, dayCount)) };
}
