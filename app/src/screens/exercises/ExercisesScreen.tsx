import type { Exercise } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CreateExerciseButton } from '../../components/exercises/CreateExerciseButton';
import { ExerciseBrowser } from '../../components/exercises/ExerciseBrowser';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { WorkoutsScreenProps } from '../../types/routes/workouts.type';

export function ExercisesScreen({
  navigation,
}: WorkoutsScreenProps<'Exercises'>): ReactNode {
  const { t } = useTranslation();

  function openExercise({ id, name }: Exercise): void {
    navigation.navigate('ExerciseDetail', { exerciseId: id, name });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('exercises.title')}>
          <CreateExerciseButton
            label={t('exercises.custom.new')}
            isCompact
            onCreated={openExercise}
          />
        </ScreenHeader>
      }
    >
      <ExerciseBrowser onPress={openExercise} />
    </Screen>
  );
}
