import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CustomExerciseSheet } from '../../components/exercises/CustomExerciseSheet';
import { ExerciseDetails } from '../../components/exercises/ExerciseDetails';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { MissingRecordScreen } from '../../components/workouts/MissingRecordScreen';
import { useExerciseFinder } from '../../hooks/exercises/useExercises';
import { useRecord } from '../../hooks/useRecords';
import { useWriteRecords } from '../../hooks/useWriteRecords';
import type { WorkoutsScreenProps } from '../../types/routes/workouts.type';

export function ExerciseDetailScreen({
  navigation,
  route,
}: WorkoutsScreenProps<'ExerciseDetail'>): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  const findExercise = useExerciseFinder();
  const customExercise = useRecord('custom_exercise', route.params.exerciseId);
  const [isEditing, setIsEditing] = useState(false);
  const exercise = findExercise(route.params);
  if (!exercise) {
    return <MissingRecordScreen title={t('exercises.missing')} />;
  }

  const deleteExercise = (): void => {
    const undoMessage = t('workouts.deleted', { name: exercise.name });
    if (
      writeRecords([{ type: 'custom_exercise', id: exercise.id, data: null }], {
        undoMessage,
      })
    ) {
      navigation.goBack();
    }
  };

  return (
    <Screen
      header={
        <ScreenHeader title={exercise.name}>
          {customExercise && (
            <IconButton
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() => setIsEditing(true)}
            />
          )}
        </ScreenHeader>
      }
    >
      <ExerciseDetails exercise={exercise} />
      {customExercise && (
        <Button
          label={t('exercises.custom.delete')}
          variant="dangerText"
          onPress={deleteExercise}
        />
      )}
      {customExercise && isEditing && (
        <CustomExerciseSheet
          title={t('exercises.custom.editTitle')}
          initialDraft={customExercise}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
