import {
  addDays,
  calculateEnergyBreakdown,
  estimateExpenditure,
  EXPENDITURE_WINDOW_DAY_COUNT,
  type ExpenditureEstimate,
  listCountedWorkouts,
} from '@sorrel/domain';
import { groupBy, sumBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useProfile } from '../../context/ProfileContext';
import { useToday } from '../useClock';
import { useDaySummaries } from '../useDaySummaries';
import { useRecords } from '../useRecords';

export function useExpenditureEstimate(weightKg: number): ExpenditureEstimate {
  const profile = useProfile();
  const today = useToday();
  const start = addDays(today, -EXPENDITURE_WINDOW_DAY_COUNT);
  const finishedRange = { start, end: addDays(today, -1) };
  const days = useDaySummaries(finishedRange);
  const workouts = useRecords('workout', { range: finishedRange });
  const weightEntries = useRecords('weight_entry', {
    range: { start, end: today },
  });

  return useMemo(() => {
    const { restingKcal, movementKcal } = calculateEnergyBreakdown(
      { ...profile, weightKg },
      today,
    );
    const workoutsByDate = groupBy(workouts, workout => workout.date);
    return estimateExpenditure({
      formulaKcal: restingKcal + movementKcal,
      days: days.map(({ date, eaten, targets }) => ({
        date,
        eatenKcal: eaten.kcal,
        // Not the summary's `activityKcal`, which is 0 when `adjustForActivity` is off.
        workoutKcal: sumBy(
          listCountedWorkouts(workoutsByDate[date] ?? []),
          workout => workout.kcalBurned,
        ),
        baseTargetKcal: targets.kcal,
      })),
      weightEntries,
      today,
    });
  }, [days, profile, today, weightEntries, weightKg, workouts]);
}
