import { groupBy, meanBy, sumBy } from 'es-toolkit';
import type { LocalDate } from '../dates/localDate.ts';
import {
  type Nutrients,
  scaleNutrients,
  sumNutrients,
} from '../nutrition/nutrients.ts';
import type { DaySummary } from '../nutrition/summarizeDay.ts';
import type { Targets } from '../nutrition/targets.ts';
import type { WaterLog } from '../water/waterLog.ts';

const ON_TARGET_TOLERANCE_RATIO = 0.1;

/** Daily averages over `dayCount` logged days. */
export type PeriodSummary = {
  dayCount: number;
  onTargetDayCount: number;
  /** Set when today is the only logged day, so the figures are not final. */
  isTodayOnly: boolean;
  eaten: Nutrients;
  targetKcal: number;
  targets: Pick<Targets, 'proteinG' | 'carbsG' | 'fatG'>;
};

type WaterDay = { date: LocalDate; ml: number; targetMl: number };
type WaterSummary = Omit<WaterDay, 'date'> & Pick<PeriodSummary, 'isTodayOnly'>;

/** Today is unfinished and would lower an average, so it counts only when it is the sole logged day. */
function listAveragedDays<Day extends { date: LocalDate }>(
  loggedDays: Day[],
  today: LocalDate,
): Day[] {
  const finishedDays = loggedDays.filter(day => day.date < today);
  return finishedDays.length > 0 ? finishedDays : loggedDays;
}

/** Returns `null` when none of `days` is logged. */
export function summarizePeriod(
  days: readonly (DaySummary & { date: LocalDate })[],
  today: LocalDate,
): PeriodSummary | null {
  const loggedDays = listAveragedDays(
    days.filter(day => day.eaten.kcal > 0),
    today,
  );
  if (loggedDays.length === 0) {
    return null;
  }
  return {
    dayCount: loggedDays.length,
    onTargetDayCount: loggedDays.filter(
      day =>
        Math.abs(day.remainingKcal) <=
        day.targetKcal * ON_TARGET_TOLERANCE_RATIO,
    ).length,
    isTodayOnly: loggedDays.every(day => day.date === today),
    eaten: scaleNutrients(
      sumNutrients(loggedDays.map(day => day.eaten)),
      1 / loggedDays.length,
    ),
    targetKcal: meanBy(loggedDays, day => day.targetKcal),
    targets: {
      proteinG: Math.round(meanBy(loggedDays, day => day.targets.proteinG)),
      carbsG: Math.round(meanBy(loggedDays, day => day.targets.carbsG)),
      fatG: Math.round(meanBy(loggedDays, day => day.targets.fatG)),
    },
  };
}

export function listWaterDays(
  days: readonly { date: LocalDate; targets: Targets }[],
  logs: readonly WaterLog[],
): WaterDay[] {
  const logsByDate = groupBy(logs, log => log.date);
  return days.map(({ date, targets }) => ({
    date,
    ml: sumBy(logsByDate[date] ?? [], log => log.ml),
    targetMl: targets.waterMl,
  }));
}

/** Daily averages over the days that have a log, or `null` when none has. */
export function summarizeWater(
  days: readonly WaterDay[],
  today: LocalDate,
): WaterSummary | null {
  const loggedDays = listAveragedDays(
    days.filter(day => day.ml > 0),
    today,
  );
  if (loggedDays.length === 0) {
    return null;
  }
  return {
    ml: meanBy(loggedDays, day => day.ml),
    targetMl: meanBy(loggedDays, day => day.targetMl),
    isTodayOnly: loggedDays.every(day => day.date === today),
  };
}
