import { getWeekRange, type LocalDate } from '../dates/localDate.ts';
import { roundTo } from '../units/roundTo.ts';
import { calculateWeightTrend } from '../weight/weightTrend.ts';

type WeeklyTrendChange = {
  weekStart: LocalDate;
  /** The date of the week's last entry. */
  date: LocalDate;
  changeKg: number;
};

/**
 * Returns the change in trend for each week that has an entry on or after `start`.
 * `entries` are sorted by date. The first has no predecessor, so it is no change.
 */
export function listWeeklyTrendChanges(
  entries: readonly { date: LocalDate; kg: number }[],
  start: LocalDate,
): WeeklyTrendChange[] {
  const changesByWeek = new Map<LocalDate, WeeklyTrendChange>();
  const points = calculateWeightTrend(entries);

  points.forEach(({ date, trendKg }, index) => {
    const previousPoint = points[index - 1];
    if (previousPoint && date >= start) {
      const weekStart = getWeekRange(date).start;
      const earlierChangeKg = changesByWeek.get(weekStart)?.changeKg ?? 0;
      const changeKg = earlierChangeKg + trendKg - previousPoint.trendKg;
      changesByWeek.set(weekStart, { weekStart, date, changeKg });
    }
  });
  return [...changesByWeek.values()].map(change => ({
    ...change,
    changeKg: roundTo(change.changeKg, 3),
  }));
}
