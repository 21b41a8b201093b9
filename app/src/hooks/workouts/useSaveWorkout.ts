import type { Workout } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useToast } from '../../context/ToastContext';
import { useWriteRecords } from '../useWriteRecords';

/** Returns a function that stores a workout, confirms it in a toast, and returns whether it was stored. */
export function useSaveWorkout(): (id: string, workout: Workout) => boolean {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormat();
  const showToast = useToast();
  const writeRecords = useWriteRecords();

  return (id, workout) => {
    const isStored = writeRecords([{ type: 'workout', id, data: workout }]);
    if (isStored) {
      const detail =
        workout.state === 'done'
          ? formatQuantity('energy', workout.kcalBurned)
          : formatDate(workout.date, 'full');
      showToast({ message: t('workouts.saved', { detail }) });
    }
    return isStored;
  };
}
