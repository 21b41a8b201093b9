import {
  addDays,
  convertFromMetric,
  countDaysBetween,
  type LocalDate,
  type NumberRange,
  type Units,
} from '@sorrel/domain';
import { range } from 'es-toolkit';
import type { TextAnchor } from 'react-native-svg';
import {
  createScale,
  getValueRange,
  listTicks,
} from '../../helpers/chart.helper';
import type { DateStyle } from '../../helpers/dateFormat.helper';
import type { TrendEntry } from '../../storage/weightHistory';

type LayoutInputs = {
  entries: TrendEntry[];
  goalWeightKg: number | null;
  unit: Units['weight'];
  today: LocalDate;
  width: number;
};

export type WeightPoint = {
  date: LocalDate;
  x: number;
  scaleY: number;
  trendY: number;
};

export type WeightLayout = {
  width: number;
  plotWidth: number;
  points: WeightPoint[];
  /** `null` without a goal, or when including it would flatten the entries. */
  goalY: number | null;
  /** Values are in the user's unit. */
  valueTicks: { value: number; y: number }[];
  dateTicks: { date: LocalDate; x: number; anchor: TextAnchor }[];
  dateStyle: DateStyle;
};

export const PLOT_HEIGHT = 168;
const PLOT_PADDING = 8;
const VALUE_AXIS_WIDTH = 26;
const MIN_SPAN_KG = 3.2;
const MAX_DATE_INTERVAL_COUNT = 3;
const MAX_DAY_LABEL_SPAN_DAY_COUNT = 200;

/** Evenly spaced days. The outer labels are anchored inward, so that they stay within the plot. */
function listDayTicks({
  min,
  max,
}: NumberRange): { day: number; anchor: TextAnchor }[] {
  const intervalCount = Math.min(max - min, MAX_DATE_INTERVAL_COUNT);
  if (intervalCount === 0) {
    return [{ day: min, anchor: 'middle' }];
  }
  return [
    { day: min, anchor: 'start' },
    ...range(1, intervalCount).map(index => ({
      day: min + Math.round(((max - min) * index) / intervalCount),
      anchor: 'middle' as const,
    })),
    { day: max, anchor: 'end' },
  ];
}

function isNearRange(value: number, { min, max }: NumberRange): boolean {
  return Math.max(min - value, value - max) <= (max - min) / 2;
}

export function calculateWeightLayout(inputs: LayoutInputs): WeightLayout {
  const { entries, goalWeightKg, unit, today, width } = inputs;
  const plotWidth = width - VALUE_AXIS_WIDTH;
  // Day 0 is today.
  const days = [0, ...entries.map(({ date }) => countDaysBetween(today, date))];
  const dayRange = getValueRange(days, 0);
  const getX = createScale(
    getValueRange(days, 1),
    PLOT_PADDING,
    plotWidth - PLOT_PADDING,
  );

  const { min, max } = getValueRange(
    entries.flatMap(entry => [entry.kg, entry.trendKg]),
    MIN_SPAN_KG,
  );
  const isGoalShown =
    goalWeightKg !== null && isNearRange(goalWeightKg, { min, max });
  const valueRange = {
    min: convertFromMetric(
      isGoalShown ? Math.min(min, goalWeightKg) : min,
      unit,
    ),
    max: convertFromMetric(
      isGoalShown ? Math.max(max, goalWeightKg) : max,
      unit,
    ),
  };
  const getY = createScale(
    valueRange,
    PLOT_HEIGHT - PLOT_PADDING,
    PLOT_PADDING,
  );

  return {
    width,
    plotWidth,
    points: entries.map(({ date, kg, trendKg }) => ({
      date,
      x: getX(countDaysBetween(today, date)),
      scaleY: getY(convertFromMetric(kg, unit)),
      trendY: getY(convertFromMetric(trendKg, unit)),
    })),
    goalY: isGoalShown ? getY(convertFromMetric(goalWeightKg, unit)) : null,
    valueTicks: listTicks(valueRange).map(value => ({ value, y: getY(value) })),
    dateTicks: listDayTicks(dayRange).map(({ day, anchor }) => ({
      date: addDays(today, day),
      x: getX(day),
      anchor,
    })),
    dateStyle:
      dayRange.max - dayRange.min > MAX_DAY_LABEL_SPAN_DAY_COUNT
        ? 'shortMonthYear'
        : 'dayShortMonth',
  };
}
