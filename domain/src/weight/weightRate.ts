import { meanBy, sumBy } from 'es-toolkit';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  DAYS_PER_WEEK,
  type LocalDate,
} from '../dates/localDate.ts';
import type { Goal } from '../profile/profile.ts';
import { removeOutliers } from './removeOutliers.ts';
import type { DatedWeight } from './weightEntry.ts';

const MIN_CHANGE_KG_PER_WEEK = 0.05;
const RECENT_DAY_COUNT = 28;
/** How far back the rate looks when recent entries are too few. */
export const MAX_RATE_DAY_COUNT = 90;

export type WeightRate = {
  kgPerWeek: number;
  /** The fitted line's point on the date of the last entry. */
  endPoint: DatedWeight;
};

function fitLine(
  entries: readonly DatedWeight[],
  { start, end }: DateRange,
): WeightRate | null {
  const fittedEntries = removeOutliers(
    entries.filter(({ date }) => date >= start && date <= end),
  );
  const first = fittedEntries[0];
  const last = fittedEntries.at(-1);
  if (
    !first ||
    !last ||
    countDaysBetween(first.date, last.date) < DAYS_PER_WEEK
  ) {
    return null;
  }

  const points = fittedEntries.map(({ date, kg }) => ({
    day: countDaysBetween(last.date, date),
    kg,
  }));
  const meanDay = meanBy(points, ({ day }) => day);
  const meanKg = meanBy(points, ({ kg }) => kg);
  const kgPerDay =
    sumBy(points, ({ day, kg }) => (day - meanDay) * (kg - meanKg)) /
    sumBy(points, ({ day }) => (day - meanDay) ** 2);
  return {
    kgPerWeek: kgPerDay * DAYS_PER_WEEK,
    endPoint: { date: last.date, kg: meanKg - kgPerDay * meanDay },
  };
}

/**
 * Fits a least-squares line to the raw `entries`, which are sorted by date.
 * Returns `null` when they span less than a week or none is recent.
 */
export function calculateWeightRate(
  entries: readonly DatedWeight[],
  today: LocalDate,
): WeightRate | null {
  const recentStart = addDays(today, -RECENT_DAY_COUNT);
  const rate =
    fitLine(entries, { start: recentStart, end: today }) ??
    fitLine(entries, {
      start: addDays(today, -MAX_RATE_DAY_COUNT),
      end: today,
    });
  return rate && rate.endPoint.date >= recentStart ? rate : null;
}

/** The goal that `kgPerWeek` serves. */
export function getRateDirection(kgPerWeek: number): Goal {
  if (Math.abs(kgPerWeek) < MIN_CHANGE_KG_PER_WEEK) {
    return 'keep';
  }
  return kgPerWeek < 0 ? 'lose' : 'gain';
}
