import {
  type Exercise,
  MAX_EXERCISE_COUNT,
  type WorkoutExercise,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExerciseEditor } from '../../context/ExerciseEditorContext';
import { useUser } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { createPrefilledExercise } from '../../helpers/exerciseHistory.helper';
import { useExerciseFinder } from '../../hooks/exercises/useExercises';
import { Button } from '../Button';
import { ExercisePicker } from '../exercises/ExercisePicker';
import { EmptyState } from '../states/EmptyState';
import { ExerciseCard } from './ExerciseCard';

function AddExercisesButton(): ReactNode {
  const { t } = useTranslation();
  const { database } = useUser().storage;
  const { getExercises, setExercises, isTemplate } = useExerciseEditor();
  const showToast = useToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addExercises(definitions: Exercise[]): void {
    const nextExercises = [
      ...getExercises(),
      ...definitions.map(definition =>
        createPrefilledExercise(database, definition, { isTemplate }),
      ),
    ];
    if (nextExercises.length > MAX_EXERCISE_COUNT) {
      showToast({
        message: t('workouts.exercise.limit', { count: MAX_EXERCISE_COUNT }),
      });
    }
    setExercises(nextExercises.slice(0, MAX_EXERCISE_COUNT));
  }

  return (
    <>
      <Button
        label={t('workouts.exercise.add')}
        icon="plus"
        variant="tonal"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ExercisePicker
          title={t('workouts.exercise.add')}
          onSelect={addExercises}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** The editable exercises of the nearest `ExerciseEditorContext`. */
export function ExerciseCards({
  exercises,
}: {
  exercises: WorkoutExercise[];
}): ReactNode {
  const { t } = useTranslation();
  const findExercise = useExerciseFinder();

  return (
    <>
      {exercises.map((exercise, index) => (
        <ExerciseCard
          key={`${index}/${exercise.name}`}
          exercise={exercise}
          exerciseIndex={index}
          definition={findExercise(exercise)}
        />
      ))}
      {exercises.length > 0 ? (
        <AddExercisesButton />
      ) : (
        <EmptyState
          isCompact
          picture="biceps"
          title={t('workouts.exercise.emptyTitle')}
          message={t('workouts.exercise.emptyMessage')}
        >
          <AddExercisesButton />
        </EmptyState>
      )}
    </>
  );
}
