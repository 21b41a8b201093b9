import type { Exercise } from '@sorrel/domain';
import { xorBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ModalScreen } from '../overlays/ModalScreen';
import { CreateExerciseButton } from './CreateExerciseButton';
import { ExerciseBrowser } from './ExerciseBrowser';
import { ExerciseSheet } from './ExerciseDetails';

type Props = {
  title: string;
  /** The first tap selects and closes. */
  isSingleChoice?: boolean;
  /** Receives the exercises in the order in which they were tapped. */
  onSelect: (exercises: Exercise[]) => void;
  onClose: () => void;
};

export function ExercisePicker({
  title,
  isSingleChoice,
  onSelect,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<Exercise[]>([]);
  const [openExercise, setOpenExercise] = useState<Exercise | null>(null);

  function submitSelection(exercises: Exercise[]): void {
    onClose();
    onSelect(exercises);
  }

  function handlePress(exercise: Exercise): void {
    if (isSingleChoice) {
      submitSelection([exercise]);
    } else {
      setSelection(xorBy(selection, [exercise], ({ id }) => id));
    }
  }

  return (
    <ModalScreen
      title={title}
      isScrollable={false}
      onClose={onClose}
      headerAction={
        <CreateExerciseButton
          label={t('exercises.custom.new')}
          isCompact
          onCreated={handlePress}
        />
      }
      footer={
        selection.length > 0 && (
          <Button
            label={t('exercises.addCount', { count: selection.length })}
            onPress={() => submitSelection(selection)}
          />
        )
      }
    >
      <ExerciseBrowser
        selectedIds={selection.map(({ id }) => id)}
        onPress={handlePress}
        onOpenDetails={setOpenExercise}
      />
      {openExercise && (
        <ExerciseSheet
          exercise={openExercise}
          onClose={() => setOpenExercise(null)}
        />
      )}
    </ModalScreen>
  );
}
