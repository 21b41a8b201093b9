import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  type LocalDate,
} from '../dates/localDate.ts';
import type { Goal } from '../profile/profile.ts';
import type { WeightRate } from './weightRate.ts';

const GOAL_TOLERANCE_KG = 0.05;
const KEEP_TOLERANCE_KG = 0.5;
const MAX_PROJECTION_DAY_COUNT = 3 * 365;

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

/** The date after `today` on which `rate` reaches the goal, or `null` if not within three years. */
export function projectGoalDate(
  { kgPerWeek, endPoint }: WeightRate,
  goalWeightKg: number,
  today: LocalDate,
): LocalDate | null {
  const dayCount = Math.round(
    ((goalWeightKg - endPoint.kg) / kgPerWeek) * DAYS_PER_WEEK,
  );
  // The fitted line can cross the goal a few days before the scale does.
  if (!(dayCount > -DAYS_PER_WEEK && dayCount <= MAX_PROJECTION_DAY_COUNT)) {
    return null;
  }
  return addDays(
    today,
    Math.max(1, dayCount - countDaysBetween(endPoint.date, today)),
  );
}
