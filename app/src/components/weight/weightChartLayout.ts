import {
  addDays,
  convertFromMetric,
  countDaysBetween,
  type LocalDate,
  type Units,
} from '@sorrel/domain';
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
const VALUE_AXIS_WIDTH = 30;
const MIN_SPAN_KG = 2.6;
const MIN_SPAN_DAY_COUNT = 6;
const MAX_DAY_LABEL_SPAN_DAY_COUNT = 200;
const DATE_TICK_ANCHORS = ['start', 'middle', 'middle', 'end'] as const;

export function calculateWeightLayout({
  entries,
  goalWeightKg,
  unit,
  today,
  width,
}: LayoutInputs): WeightLayout {
  const plotWidth = width - VALUE_AXIS_WIDTH;
  // An entry can be dated tomorrow after a change of time zone.
  const lastDay = Math.max(
    0,
    countDaysBetween(today, entries.at(-1)?.date ?? today),
  );
  const firstDay = Math.min(
    lastDay - MIN_SPAN_DAY_COUNT,
    countDaysBetween(today, entries[0]?.date ?? today),
  );
  const getX = createScale(
    { min: firstDay, max: lastDay },
    PLOT_PADDING,
    plotWidth - PLOT_PADDING,
  );

  const { min, max } = getValueRange(
    entries.flatMap(entry => [entry.kg, entry.trendKg]),
    MIN_SPAN_KG,
  );
  const isGoalShown =
    goalWeightKg !== null &&
    Math.max(min - goalWeightKg, goalWeightKg - max) <= (max - min) / 2;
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
  const getValueY = createScale(
    valueRange,
    PLOT_HEIGHT - PLOT_PADDING,
    PLOT_PADDING,
  );
  const getWeightY = (kg: number): number =>
    getValueY(convertFromMetric(kg, unit));

  return {
    width,
    plotWidth,
    points: entries.map(({ date, kg, trendKg }) => ({
      date,
      x: getX(countDaysBetween(today, date)),
      scaleY: getWeightY(kg),
      trendY: getWeightY(trendKg),
    })),
    goalY: isGoalShown ? getWeightY(goalWeightKg) : null,
    valueTicks: listTicks(valueRange).map(value => ({
      value,
      y: getValueY(value),
    })),
    dateTicks: DATE_TICK_ANCHORS.map((anchor, index) => {
      const day =
        firstDay +
        Math.round(
          ((lastDay - firstDay) * index) / (DATE_TICK_ANCHORS.length - 1),
        );
      return { date: addDays(today, day), x: getX(day), anchor };
    }),
    dateStyle:
      lastDay - firstDay > MAX_DAY_LABEL_SPAN_DAY_COUNT
        ? 'shortMonthYear'
        : 'dayShortMonth',
  };
}
