import { useNavigation } from '@react-navigation/native';
import { getProgramWorkoutId } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { joinDetails } from '../../helpers/joinDetails.helper';
import { useToday } from '../../hooks/useClock';
import { useRecord } from '../../hooks/useRecords';
import { useStartWorkout } from '../../hooks/workouts/useStartWorkout';
import type { WorkoutRecord } from '../../storage/workoutQueries';
import type { WorkoutsNavigation } from '../../types/routes/workouts.type';
import { Button } from '../Button';
import { WorkoutHero } from './WorkoutHero';

export function NextWorkoutCard({
  workout,
}: {
  workout: WorkoutRecord;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  const navigation = useNavigation<WorkoutsNavigation>();
  const { startPlannedWorkout } = useStartWorkout();
  const program = useRecord('program', workout.programId);
  const week = program?.days.find(
    day => getProgramWorkoutId(program, day) === workout.id,
  )?.week;
  const isRunning = workout.state === 'in_progress';

  return (
    <WorkoutHero
      workout={workout}
      caption={joinDetails(
        isRunning
          ? t('workouts.inProgress')
          : formatRelativeDate(workout.date, today),
        week !== undefined &&
          t('programs.weekOf', { week, weekCount: program?.weeks }),
      )}
      onPress={() =>
        navigation.navigate('WorkoutDetail', { workoutId: workout.id })
      }
    >
      <Button
        label={t(
          isRunning ? 'workouts.resumeWorkout' : 'workouts.startWorkout',
        )}
        icon="play"
        onPress={() => startPlannedWorkout(workout)}
      />
    </WorkoutHero>
  );
}
