import {
  calculateVolumeKg,
  countSets,
  getLocalTime,
  listCountedWorkouts,
  type Workout,
} from '@sorrel/domain';
import { compact } from 'es-toolkit';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Notice } from '../../components/states/Notice';
import { ExerciseSummaryList } from '../../components/workouts/ExerciseSummaryList';
import { Figures } from '../../components/workouts/Figures';
import { MissingRecordScreen } from '../../components/workouts/MissingRecordScreen';
import { NewRecords } from '../../components/workouts/NewRecords';
import { WorkoutHero } from '../../components/workouts/WorkoutHero';
import { WorkoutMenu } from '../../components/workouts/WorkoutMenu';
import { useFormat } from '../../context/FormatContext';
import { useProfile } from '../../context/ProfileContext';
import { joinDetails } from '../../helpers/joinDetails.helper';
import { useToday } from '../../hooks/useClock';
import { useStartWorkout } from '../../hooks/workouts/useStartWorkout';
import { useWorkoutFormat } from '../../hooks/workouts/useWorkoutFormat';
import { useWorkoutQuery, useWorkouts } from '../../hooks/workouts/useWorkouts';
import type { WorkoutRecord } from '../../storage/workoutQueries';
import type { WorkoutsScreenProps } from '../../types/routes/workouts.type';

function DetailHero({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation();
  const {
    formatQuantity,
    formatRelativeDate,
    formatTime,
    formatValue,
    getDisplay,
  } = useFormat();
  const { formatVolume } = useWorkoutFormat();
  const { timeZone } = useProfile();
  const today = useToday();
  const volumeKg = calculateVolumeKg(workout.exercises);
  const caption = joinDetails(
    workout.state === 'skipped' && t('workouts.statuses.skipped'),
    formatRelativeDate(workout.date, today),
    workout.startedAt &&
      formatTime(getLocalTime(Date.parse(workout.startedAt), timeZone)),
  );

  return (
    <WorkoutHero workout={workout} caption={caption}>
      {workout.state === 'done' && (
        <Figures
          variant="section"
          figures={compact([
            {
              label: t('workouts.figures.time'),
              value: formatQuantity('minutes', workout.durationMin),
            },
            volumeKg > 0 && {
              label: t('workouts.figures.volume'),
              value: formatVolume(volumeKg),
            },
            countSets(workout.exercises) > 1 && {
              label: t('workouts.figures.sets'),
              value: String(countSets(workout.exercises)),
            },
            {
              label: getDisplay('energy').unitLabel,
              value: formatValue('energy', workout.kcalBurned),
            },
          ])}
        />
      )}
    </WorkoutHero>
  );
}

function ImportNotice({ workout }: { workout: WorkoutRecord }): ReactNode {
  const { t } = useTranslation();
  const dayWorkouts = useWorkouts({
    state: 'done',
    start: workout.date,
    end: workout.date,
  });
  const isCounted = listCountedWorkouts(dayWorkouts).some(
    ({ id }) => id === workout.id,
  );
  return (
    <Notice
      tone="neutral"
      icon="watch-variant"
      title={workout.sourceApp ?? undefined}
      message={t(
        isCounted ? 'workouts.detail.imported' : 'workouts.detail.duplicate',
      )}
    />
  );
}

function StartButton({ workout }: { workout: WorkoutRecord }): ReactNode {
  const { t } = useTranslation();
  const { startNewWorkout, startPlannedWorkout } = useStartWorkout();
  if (workout.state === 'done') {
    return (
      <Button
        label={t('workouts.detail.repeat')}
        icon="repeat"
        variant="tonal"
        onPress={() => startNewWorkout(workout)}
      />
    );
  }
  return (
    <Button
      label={t(
        workout.state === 'in_progress'
          ? 'workouts.resumeWorkout'
          : 'workouts.startWorkout',
      )}
      icon="play"
      onPress={() => startPlannedWorkout(workout)}
    />
  );
}

export function WorkoutDetailScreen({
  navigation,
  route,
}: WorkoutsScreenProps<'WorkoutDetail'>): ReactNode {
  const { t } = useTranslation();
  const { workoutId } = route.params;
  const workout = useWorkoutQuery(
    useCallback(
      ({ records }) => records.getRecord('workout', workoutId),
      [workoutId],
    ),
  );
  if (!workout) {
    return <MissingRecordScreen title={t('workouts.detail.missing')} />;
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('workouts.defaultTitle')}>
          {workout.state !== 'in_progress' && (
            <IconButton
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() =>
                navigation.navigate('WorkoutEditor', {
                  mode: 'edit',
                  workoutId,
                  workout,
                })
              }
            />
          )}
          <WorkoutMenu workout={workout} />
        </ScreenHeader>
      }
      footer={<StartButton workout={workout} />}
    >
      <DetailHero workout={workout} />
      {workout.origin === 'health_connect' && (
        <ImportNotice workout={workout} />
      )}
      {workout.notes ? (
        <Notice
          tone="neutral"
          icon="note-text-outline"
          message={workout.notes}
        />
      ) : null}
      {workout.state === 'done' && (
        <NewRecords workoutId={workoutId} exercises={workout.exercises} />
      )}
      {workout.exercises.length > 0 && (
        <SectionHeader title={t('exercises.title')} />
      )}
      <ExerciseSummaryList exercises={workout.exercises} />
    </Screen>
  );
}
