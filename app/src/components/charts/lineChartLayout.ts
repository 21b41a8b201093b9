import {
  addDays,
  countDaysBetween,
  type LocalDate,
  type NumberRange,
} from '@sorrel/domain';
import { range } from 'es-toolkit';
import type { TextAnchor } from 'react-native-svg';
import {
  createScale,
  getValueRange,
  listTicks,
} from '../../helpers/chart.helper';
import type { DateStyle } from '../../helpers/dateFormat.helper';

/** Values are in the unit that the axis shows. */
export type LineSeries = {
  /** At least one, oldest first. Each is a dot at `value`, and the line passes through `lineValue`. */
  points: { date: LocalDate; value: number; lineValue: number }[];
  /** The date axis extends at least to this date. */
  endDate: LocalDate;
  valueRange: NumberRange;
  goalValue?: number;
};

export type PlotPoint = {
  date: LocalDate;
  x: number;
  y: number;
  lineY: number;
};

export type LineLayout = {
  width: number;
  plotWidth: number;
  points: PlotPoint[];
  goalY: number | null;
  valueTicks: { value: number; y: number }[];
  dateTicks: { date: LocalDate; x: number; anchor: TextAnchor }[];
  dateStyle: DateStyle;
};

export const PLOT_HEIGHT = 168;
const PLOT_PADDING = 8;
const VALUE_AXIS_WIDTH = 26;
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

export function calculateLineLayout(
  { points, endDate, valueRange, goalValue }: LineSeries,
  width: number,
): LineLayout {
  const plotWidth = width - VALUE_AXIS_WIDTH;
  // Day 0 is `endDate`.
  const days = [
    0,
    ...points.map(({ date }) => countDaysBetween(endDate, date)),
  ];
  const dayRange = getValueRange(days, 0);
  const getX = createScale(
    getValueRange(days, 1),
    PLOT_PADDING,
    plotWidth - PLOT_PADDING,
  );
  const getY = createScale(
    valueRange,
    PLOT_HEIGHT - PLOT_PADDING,
    PLOT_PADDING,
  );

  return {
    width,
    plotWidth,
    points: points.map(({ date, value, lineValue }) => ({
      date,
      x: getX(countDaysBetween(endDate, date)),
      y: getY(value),
      lineY: getY(lineValue),
    })),
    goalY: goalValue === undefined ? null : getY(goalValue),
    valueTicks: listTicks(valueRange).map(value => ({ value, y: getY(value) })),
    dateTicks: listDayTicks(dayRange).map(({ day, anchor }) => ({
      date: addDays(endDate, day),
      x: getX(day),
      anchor,
    })),
    dateStyle:
      dayRange.max - dayRange.min > MAX_DAY_LABEL_SPAN_DAY_COUNT
        ? 'shortMonthYear'
        : 'dayShortMonth',
  };
}
