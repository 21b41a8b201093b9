import type { LocalTime } from '../dates/timeZone.ts';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snacks'] as const;
export type Meal = (typeof MEALS)[number];

const MEAL_INTERVALS: { meal: Meal; start: LocalTime; end: LocalTime }[] = [
  { meal: 'breakfast', start: '04:00', end: '11:00' },
  { meal: 'lunch', start: '11:00', end: '15:00' },
  { meal: 'dinner', start: '17:30', end: '22:00' },
];

export function getMealForTime(time: LocalTime): Meal {
  return (
    MEAL_INTERVALS.find(({ start, end }) => time >= start && time < end)
      ?.meal ?? 'snacks'
  );
}

/** The main meal that is under way or next; snacks once dinner is over. */
export function getComingMeal(time: LocalTime): Meal {
  return MEAL_INTERVALS.find(({ end }) => time < end)?.meal ?? 'snacks';
}
