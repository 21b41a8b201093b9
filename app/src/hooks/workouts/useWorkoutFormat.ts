import {
  calculateVolumeKg,
  type Workout,
  type WorkoutTemplate,
} from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { joinDetails } from '../../helpers/joinDetails.helper';

type WorkoutFormatter = {
  formatVolume: (volumeKg: number) => string;
  /** "5 exercises · 45 min" for a plan, and "48 min · 4,120 kg" once done */
  describeWorkout: (
    workout: WorkoutTemplate & Partial<Pick<Workout, 'state'>>,
  ) => string;
};

export function useWorkoutFormat(): WorkoutFormatter {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const formatVolume = (volumeKg: number): string =>
    formatQuantity('load', volumeKg, { decimalCount: 0 });

  return {
    formatVolume,
    describeWorkout({ state, exercises, durationMin }) {
      const duration = formatQuantity('minutes', durationMin);
      const volumeKg = calculateVolumeKg(exercises);
      return state === 'done'
        ? joinDetails(duration, volumeKg > 0 && formatVolume(volumeKg))
        : joinDetails(
            exercises.length > 0 &&
              t('workouts.exerciseCount', { count: exercises.length }),
            duration,
          );
    },
  };
}
