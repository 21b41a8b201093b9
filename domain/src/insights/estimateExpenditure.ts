import { dropWhile, meanBy, medianBy, takeRightWhile } from 'es-toolkit';
import { DAYS_PER_WEEK, type LocalDate } from '../dates/localDate.ts';
import { KCAL_PER_KG } from '../nutrition/calculateTargets.ts';
import { removeOutliers } from '../weight/removeOutliers.ts';
import type { DatedWeight } from '../weight/weightEntry.ts';
import {
  applyWeighIn,
  createFilterState,
  type FilterState,
  predictNextDay,
} from './expenditureFilter.ts';

export const EXPENDITURE_WINDOW_DAY_COUNT = 90;
export const REQUIRED_LOGGED_DAY_COUNT = 14;
export const REQUIRED_WEIGH_IN_COUNT = 4;

const MIN_RATIO_OF_MEDIAN_INTAKE = 0.65;
const MIN_RATIO_OF_TARGET = 0.5;
const RECENT_DAY_COUNT = 28;
const UNLOGGED_INTAKE_SD_KCAL = 450;
const MIN_DIET_CHANGE_KCAL = 200;
const WATER_SHIFT_KG = 0.5;
const WATER_SHIFT_SD_KG = 0.7;
/** The z-score of an 80% interval. */
const MARGIN_Z_SCORE = 1.28;

export type EnergyDay = {
  date: LocalDate;
  /** 0 when nothing is logged. */
  eatenKcal: number;
  workoutKcal: number;
  /** The target before workouts are added. */
  baseTargetKcal: number;
};

export type ExpenditureInputs = {
  /** The formula's daily expenditure without workouts. */
  formulaKcal: number;
  /** Consecutive days that end yesterday. */
  days: readonly EnergyDay[];
  /** Sorted by date. Each counts as taken before that day's meals. */
  weightEntries: readonly DatedWeight[];
  today: LocalDate;
};

export type ExpenditureEstimate = {
  /** Daily expenditure without workouts. */
  baseKcal: number;
  /** `baseKcal` plus the recent daily average of workouts. */
  totalKcal: number;
  /** Half the width of the 80% interval. */
  marginKcal: number;
  loggedDayCount: number;
  halfLoggedDayCount: number;
  weighInCount: number;
  hasEnoughData: boolean;
};

type ClassifiedDay = EnergyDay & { isComplete: boolean };
type WeightChange = { kg: number; variance: number };

function classifyDays(days: readonly EnergyDay[]): ClassifiedDay[] {
  const medianRatio = medianBy(
    days.filter(day => day.eatenKcal > 0),
    day => day.eatenKcal / day.baseTargetKcal,
  );
  return days.map(day => {
    const ratio = day.eatenKcal / day.baseTargetKcal;
    return {
      ...day,
      isComplete:
        ratio >= MIN_RATIO_OF_TARGET &&
        ratio >= medianRatio * MIN_RATIO_OF_MEDIAN_INTAKE,
    };
  });
}

/** Food less workouts, as body weight. An incomplete day is assumed to resemble the complete days before it. */
function estimateFoodChange(
  day: ClassifiedDay,
  previousDays: ClassifiedDay[],
): WeightChange {
  if (day.isComplete) {
    return { kg: (day.eatenKcal - day.workoutKcal) / KCAL_PER_KG, variance: 0 };
  }
  const assumedKcal = meanBy(
    previousDays
      .filter(({ isComplete }) => isComplete)
      .slice(-RECENT_DAY_COUNT),
    ({ eatenKcal }) => eatenKcal,
  );
  // Errors within one gap, such as a holiday, are correlated: n days add up to n² daily variances.
  const gapDayCount = takeRightWhile(
    previousDays,
    ({ isComplete }) => !isComplete,
  ).length;
  return {
    kg: (assumedKcal - day.workoutKcal) / KCAL_PER_KG,
    variance:
      (2 * gapDayCount + 1) * (UNLOGGED_INTAKE_SD_KCAL / KCAL_PER_KG) ** 2,
  };
}

/** Body water shifts in the first week of tracking and in the week after a change of diet. */
function estimateWaterChange(
  day: EnergyDay,
  previousDays: EnergyDay[],
  formulaKcal: number,
): WeightChange {
  const weekEarlier = previousDays.at(-DAYS_PER_WEEK);
  const changeKcal =
    day.baseTargetKcal - (weekEarlier?.baseTargetKcal ?? formulaKcal);
  const isNewDiet = Math.abs(changeKcal) >= MIN_DIET_CHANGE_KCAL;
  return {
    kg: isNewDiet
      ? (Math.sign(changeKcal) * WATER_SHIFT_KG) / DAYS_PER_WEEK
      : 0,
    variance:
      isNewDiet || !weekEarlier ? WATER_SHIFT_SD_KG ** 2 / DAYS_PER_WEEK : 0,
  };
}

function runFilter({
  formulaKcal,
  days,
  weightEntries,
  today,
}: Omit<ExpenditureInputs, 'days'> & { days: ClassifiedDay[] }): FilterState {
  const kgByDate = new Map(weightEntries.map(({ date, kg }) => [date, kg]));
  function applyEntry(state: FilterState, date: LocalDate): FilterState {
    const scaleKg = kgByDate.get(date);
    return scaleKg === undefined ? state : applyWeighIn(state, scaleKg);
  }

  let state = createFilterState(formulaKcal);
  for (const [index, day] of days.entries()) {
    const previousDays = days.slice(0, index);
    const food = estimateFoodChange(day, previousDays);
    const water = estimateWaterChange(day, previousDays, formulaKcal);
    state = predictNextDay(
      applyEntry(state, day.date),
      food.kg + water.kg,
      food.variance + water.variance,
    );
  }
  return applyEntry(state, today);
}

/** Starts from the formula and moves toward what intake and weight change imply. */
export function estimateExpenditure(
  inputs: ExpenditureInputs,
): ExpenditureEstimate {
  const classifiedDays = classifyDays(inputs.days);
  const days = dropWhile(classifiedDays, day => !day.isComplete);
  const start = days[0]?.date ?? inputs.today;
  const weightEntries = removeOutliers(inputs.weightEntries).filter(
    ({ date }) => date >= start && date <= inputs.today,
  );
  const state = runFilter({ ...inputs, days, weightEntries });

  const loggedDayCount = days.filter(day => day.isComplete).length;
  const workoutKcal =
    days.length > 0
      ? meanBy(days.slice(-RECENT_DAY_COUNT), day => day.workoutKcal)
      : 0;
  return {
    baseKcal: state.expenditureKcal,
    totalKcal: state.expenditureKcal + workoutKcal,
    marginKcal: MARGIN_Z_SCORE * Math.sqrt(state.expenditureVariance),
    loggedDayCount,
    halfLoggedDayCount: classifiedDays.filter(
      day => day.eatenKcal > 0 && !day.isComplete,
    ).length,
    weighInCount: weightEntries.length,
    hasEnoughData:
      loggedDayCount >= REQUIRED_LOGGED_DAY_COUNT &&
      weightEntries.length >= REQUIRED_WEIGH_IN_COUNT,
  };
}
