import {
  type DateRange,
  DAYS_PER_WEEK,
  type LocalDate,
  type NumberRange,
  roundTo,
} from '@sorrel/domain';
import { chunk, range } from 'es-toolkit';

export type Point = { x: number; y: number };
export type Scale = (value: number) => number;

const MAX_DAILY_BAR_COUNT = 31;
const MAX_TICK_INTERVAL_COUNT = 6;
const TICK_STEP_FACTORS = [1, 2, 5];

/** Maps `min` to `start` and `max` to `end`. */
export function createScale(
  { min, max }: NumberRange,
  start: number,
  end: number,
): Scale {
  return value =>
    roundTo(start + ((value - min) / (max - min)) * (end - start), 1);
}

/** The range of `values`, widened evenly to at least `minSpan`. */
export function getValueRange(
  values: readonly number[],
  minSpan: number,
): NumberRange {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return { min: min - padding, max: max + padding };
}

/** Round values between `min` and `max`, for an axis. */
export function listTicks({ min, max }: NumberRange): number[] {
  const minStep = (max - min) / MAX_TICK_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude *
    (TICK_STEP_FACTORS.find(factor => factor * magnitude >= minStep) ?? 10);
  return range(Math.ceil(min / step), Math.floor(max / step) + 1).map(
    index => index * step,
  );
}

export function buildLinePath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

/** With round caps this draws a dot per point, as one native view however many there are. */
export function buildDotsPath(points: readonly Point[]): string {
  return points.map(({ x, y }) => `M${x} ${y}h0.01`).join('');
}

/** The dates and figures of each bar: one day, or in a long period a week's daily average. */
export function groupDaysIntoBars<Day extends { date: LocalDate }, Average>(
  days: readonly Day[],
  calculateAverage: (days: Day[]) => Average | null,
): (DateRange & { figures: Day | Average })[] {
  const daysPerBar = days.length > MAX_DAILY_BAR_COUNT ? DAYS_PER_WEEK : 1;
  return chunk(days, daysPerBar).flatMap(barDays => {
    const [first] = barDays;
    const last = barDays.at(-1);
    return first && last
      ? {
          start: first.date,
          end: last.date,
          figures: calculateAverage(barDays) ?? first,
        }
      : [];
  });
}
