import { convertCustomExercise, type Exercise } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Button } from '../Button';
import {
  type CustomExerciseDraft,
  CustomExerciseSheet,
} from './CustomExerciseSheet';

type Props = {
  label: string;
  initialName?: string;
  isCompact?: boolean;
  onCreated: (exercise: Exercise) => void;
};

export function CreateExerciseButton({
  label,
  initialName = '',
  isCompact,
  onCreated,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<CustomExerciseDraft | null>(null);

  function openSheet(): void {
    setDraft({
      id: createUuid(),
      name: initialName,
      category: 'strength',
      measure: 'load_reps',
      primaryMuscles: [],
      equipment: [],
    });
  }

  return (
    <>
      <Button
        label={label}
        icon="plus"
        variant="tonal"
        isCompact={isCompact}
        onPress={openSheet}
      />
      {draft && (
        <CustomExerciseSheet
          title={t('exercises.custom.createTitle')}
          initialDraft={draft}
          onSaved={exercise => onCreated(convertCustomExercise(exercise))}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}
