import { groupBy, range, sumBy } from 'es-toolkit';
import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekRange,
  type LocalDate,
} from '../dates/localDate.ts';
import { listCountedWorkouts } from '../healthConnect/listCountedWorkouts.ts';
import type { Workout } from './workout.ts';
import { calculateVolumeKg } from './workoutSets.ts';

export type WeeklyTotals = {
  weekStart: LocalDate;
  workoutCount: number;
  durationMin: number;
  volumeKg: number;
};

const WEEK_COUNT = 8;

/** The dates that `listWeeklyTotals` covers. */
export function getWeeklyTotalsRange(today: LocalDate): DateRange {
  const { start, end } = getWeekRange(today);
  return { start: addDays(start, (1 - WEEK_COUNT) * DAYS_PER_WEEK), end };
}

/** Oldest first, ending with the week of `today`. */
export function listWeeklyTotals(
  workouts: readonly Workout[],
  today: LocalDate,
): WeeklyTotals[] {
  const { start } = getWeeklyTotalsRange(today);
  const workoutsByWeek = groupBy(
    listCountedWorkouts(workouts),
    workout => getWeekRange(workout.date).start,
  );
  return range(WEEK_COUNT).map(weekIndex => {
    const weekStart = addDays(start, weekIndex * DAYS_PER_WEEK);
    const weekWorkouts = workoutsByWeek[weekStart] ?? [];
    return {
      weekStart,
      workoutCount: weekWorkouts.length,
      durationMin: sumBy(weekWorkouts, workout => workout.durationMin),
      volumeKg: sumBy(weekWorkouts, workout =>
        calculateVolumeKg(workout.exercises),
      ),
    };
  });
}
