import {
  calculateVolumeKg,
  countSets,
  filterSets,
  suggestDurationMin,
  type Workout,
} from '@sorrel/domain';
import { secondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../context/AppContext';
import { useFormat } from '../../context/FormatContext';
import { formatTimer } from '../../helpers/workoutFormat.helper';
import { useElapsedSeconds } from '../../hooks/workouts/useElapsedSeconds';
import { useKcalEstimate } from '../../hooks/workouts/useKcalEstimate';
import { useWorkoutFormat } from '../../hooks/workouts/useWorkoutFormat';
import { Card } from '../Card';
import { Figures } from '../workouts/Figures';

export function LiveFigures({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { formatValue, getDisplay } = useFormat();
  const { formatVolume } = useWorkoutFormat();
  const estimateKcal = useKcalEstimate();
  const elapsedSeconds = useElapsedSeconds(workout);
  const doneExercises = filterSets(workout.exercises, set => set.isDone);
  const kcal = estimateKcal({
    ...workout,
    durationMin: Math.min(
      elapsedSeconds / secondsInMinute,
      suggestDurationMin(workout, clock.getNowMs()),
    ),
  });

  return (
    <Card style={styles.card}>
      <Figures
        figures={[
          {
            label: t('workouts.figures.time'),
            value: formatTimer(elapsedSeconds),
          },
          {
            label: t('workouts.figures.volume'),
            value: formatVolume(calculateVolumeKg(doneExercises)),
          },
          {
            label: t('workouts.figures.sets'),
            value: t('workouts.log.setProgress', {
              done: countSets(doneExercises),
              total: countSets(workout.exercises),
            }),
          },
          {
            label: getDisplay('energy').unitLabel,
            value: formatValue('energy', kcal),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingHorizontal: 4 },
});
