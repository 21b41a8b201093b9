import { useNavigation } from '@react-navigation/native';
import { discardWorkout, suggestDurationMin } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ExerciseCards } from '../../components/workoutLog/ExerciseCards';
import { LiveFigures } from '../../components/workoutLog/LiveFigures';
import { RestBar } from '../../components/workoutLog/RestBar';
import { MissingRecordScreen } from '../../components/workouts/MissingRecordScreen';
import { useDependencies } from '../../context/AppContext';
import { useConfirmation } from '../../context/ConfirmationContext';
import { ExerciseEditorContext } from '../../context/ExerciseEditorContext';
import { useToast } from '../../context/ToastContext';
import { useRecord } from '../../hooks/useRecords';
import { useWriteRecords } from '../../hooks/useWriteRecords';
import { useRestTimer } from '../../hooks/workouts/useRestTimer';
import { useSetValidation } from '../../hooks/workouts/useSetValidation';
import { useWorkoutLogEditor } from '../../hooks/workouts/useWorkoutLogEditor';
import type { WorkoutRecord } from '../../storage/workoutQueries';
import type { WorkoutFlowScreenProps } from '../../types/routes/workouts.type';

function DiscardButton({ workout }: { workout: WorkoutRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const writeRecords = useWriteRecords();
  const { stopRest } = useRestTimer();

  async function handlePress(): Promise<void> {
    const data = discardWorkout(workout);
    const isConfirmed = await requestConfirmation({
      title: t('workouts.discard.title'),
      message: t(
        data ? 'workouts.discard.plannedMessage' : 'workouts.discard.message',
      ),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('workouts.discard.cancel'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      writeRecords([{ type: 'workout', id: workout.id, data }], {
        undoMessage: t('workouts.discard.done'),
      })
    ) {
      stopRest();
      navigation.goBack();
    }
  }

  return (
    <Button
      label={t('workouts.discard.label')}
      variant="dangerText"
      onPress={handlePress}
    />
  );
}

export function WorkoutLogScreen({
  navigation,
  route,
}: WorkoutFlowScreenProps<'WorkoutLog'>): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const showToast = useToast();
  const { workoutId } = route.params;
  const workout = useRecord('workout', workoutId);
  const editor = useWorkoutLogEditor(workoutId);
  const validateSets = useSetValidation(editor);
  if (workout?.state !== 'in_progress') {
    return <MissingRecordScreen title={t('workouts.log.notRunning')} />;
  }

  const openSummary = (): void => {
    if (validateSets()) {
      // The summary has its own copy of the workout, which a pending Undo would not reach.
      showToast(null);
      const durationMin = suggestDurationMin(workout, clock.getNowMs());
      navigation.navigate('WorkoutSummary', {
        workoutId,
        workout: { ...workout, durationMin },
      });
    }
  };

  return (
    <Screen
      header={
        <ScreenHeader title={workout.title} leading="minimize">
          <Button
            label={t('workouts.log.finish')}
            isCompact
            onPress={openSummary}
          />
        </ScreenHeader>
      }
      footer={<RestBar workoutId={workoutId} />}
    >
      <LiveFigures workout={workout} />
      <ExerciseEditorContext value={editor}>
        <ExerciseCards exercises={workout.exercises} />
      </ExerciseEditorContext>
      <DiscardButton workout={workout} />
    </Screen>
  );
}
