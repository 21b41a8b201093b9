import { patchSets, type WorkoutSet } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useExerciseEditor } from '../../context/ExerciseEditorContext';
import { useToast } from '../../context/ToastContext';
import { insertItem, removeItem } from '../../helpers/list.helper';
import { AppText } from '../AppText';
import { MenuSheet } from '../overlays/MenuSheet';
import { Touchable } from '../Touchable';
import { setTableStyles } from './SetControls';

type Props = {
  title: string;
  set: WorkoutSet;
  exerciseIndex: number;
  setIndex: number;
  onClose: () => void;
};

function SetMenu({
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

/** Shows the set's number, or the warm-up initial for `null`, and opens the set's menu. */
export function SetNumberButton({
  setNumber,
  ...menuProps
}: Omit<Props, 'onClose'> & { setNumber: number | null }): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('workouts.options', { name: menuProps.title })}
        hitSlop={7}
        onPress={() => setIsMenuOpen(true)}
        style={[setTableStyles.number, styles.button]}
      >
        <AppText
          variant="label"
          color={setNumber ? 'text' : 'warning'}
          align="center"
        >
          {setNumber ?? t('workouts.sets.warmUpInitial')}
        </AppText>
      </Touchable>
      {isMenuOpen && (
        <SetMenu {...menuProps} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 44, justifyContent: 'center' },
});
