import { addDays, suggestEditedDurationMin } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ExerciseCards } from '../../components/workoutLog/ExerciseCards';
import {
  WorkoutNotesField,
  WorkoutTimingFields,
  WorkoutTitleField,
} from '../../components/workouts/WorkoutFields';
import { ExerciseEditorContext } from '../../context/ExerciseEditorContext';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useDraftExercises } from '../../hooks/workouts/useDraftExercises';
import { useSaveWorkout } from '../../hooks/workouts/useSaveWorkout';
import { useSetValidation } from '../../hooks/workouts/useSetValidation';
import { useWorkoutForm } from '../../hooks/workouts/useWorkoutForm';
import type { WorkoutsScreenProps } from '../../types/routes/workouts.type';

export function WorkoutEditorScreen({
  navigation,
  route,
}: WorkoutsScreenProps<'WorkoutEditor'>): ReactNode {
  const { t } = useTranslation();
  const { mode, workoutId, workout } = route.params;
  const saveWorkout = useSaveWorkout();
  const {
    exercises,
    editor,
    isDirty: hasEditedExercises,
  } = useDraftExercises(workout.exercises, {
    historyEndDate:
      workout.state === 'done' ? addDays(workout.date, -1) : undefined,
  });
  const validateSets = useSetValidation(editor);
  const durationMin = hasEditedExercises
    ? suggestEditedDurationMin(workout, exercises)
    : workout.durationMin;
  const form = useWorkoutForm(
    { ...workout, exercises, durationMin },
    mode === 'edit' ? workout : undefined,
  );
  const leaveScreen = useLeaveGuard(form.isDirty || hasEditedExercises);

  function handleSave(): void {
    const result = form.validateForm();
    if (!result || !validateSets() || !saveWorkout(workoutId, result)) {
      return;
    }
    if (mode === 'edit') {
      leaveScreen();
    } else {
      leaveScreen(() =>
        navigation.popTo('Workouts', {
          section: mode === 'log' ? 'history' : 'planned',
        }),
      );
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t(`workouts.editor.${mode}`)} leading="close" />
      }
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <WorkoutTitleField form={form} />
      <WorkoutTimingFields form={form} />
      <ExerciseEditorContext value={editor}>
        <ExerciseCards exercises={exercises} />
      </ExerciseEditorContext>
      <WorkoutNotesField form={form} />
    </Screen>
  );
}
