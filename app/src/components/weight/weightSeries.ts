import {
  convertFromMetric,
  type LocalDate,
  type NumberRange,
  type Profile,
} from '@sorrel/domain';
import { getValueRange } from '../../helpers/chart.helper';
import type { TrendEntry } from '../../storage/weightHistory';
import type { LineSeries } from '../charts/lineChartLayout';

const MIN_SPAN_KG = 3.2;

function isNearRange(value: number, { min, max }: NumberRange): boolean {
  return Math.max(min - value, value - max) <= (max - min) / 2;
}

/** Omits the goal when including it would flatten `entries`. */
export function buildWeightSeries(
  entries: TrendEntry[],
  { goalWeightKg, units }: Profile,
  today: LocalDate,
): LineSeries {
  const convertKg = (kg: number): number => convertFromMetric(kg, units.weight);
  const rangeKg = getValueRange(
    entries.flatMap(entry => [entry.kg, entry.trendKg]),
    MIN_SPAN_KG,
  );
  const isGoalShown =
    goalWeightKg !== null && isNearRange(goalWeightKg, rangeKg);
  const limitsKg = [
    rangeKg.min,
    rangeKg.max,
    ...(isGoalShown ? [goalWeightKg] : []),
  ];

  return {
    points: entries.map(({ date, kg, trendKg }) => ({
      date,
      value: convertKg(kg),
      lineValue: convertKg(trendKg),
    })),
    endDate: today,
    valueRange: getValueRange(limitsKg.map(convertKg), 0),
    goalValue: isGoalShown ? convertKg(goalWeightKg) : undefined,
  };
}
