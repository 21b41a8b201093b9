import { patchSets, type WorkoutSet } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExerciseEditor } from '../../context/ExerciseEditorContext';
import { useToast } from '../../context/ToastContext';
import { insertItem, removeItem } from '../../helpers/exerciseEditor.helper';
import { MenuSheet } from '../overlays/MenuSheet';

type Props = {
  title: string;
  set: WorkoutSet;
  exerciseIndex: number;
  setIndex: number;
  onClose: () => void;
};

export function SetMenu({
  title,
  set,
  exerciseIndex,
  setIndex,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { updateSets } = useExerciseEditor();
  const showToast = useToast();

  function deleteSet(): void {
    if (updateSets(exerciseIndex, sets => removeItem(sets, setIndex))) {
      showToast({
        message: t('workouts.sets.deleted'),
        action: {
          label: t('common.undo'),
          onPress: () =>
            updateSets(exerciseIndex, sets => insertItem(sets, setIndex, set)),
        },
      });
    }
  }

  return (
    <MenuSheet
      title={title}
      onClose={onClose}
      items={[
        {
          label: t('workouts.sets.warmUp'),
          description: t('workouts.sets.warmUpHint'),
          icon: 'fire',
          isSelected: set.isWarmUp,
          onPress: () =>
            updateSets(exerciseIndex, sets =>
              patchSets(sets, [setIndex], { isWarmUp: !set.isWarmUp }),
            ),
        },
        {
          label: t('workouts.sets.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: deleteSet,
        },
      ]}
    />
  );
}
