import { type ReactNode, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { GAP, PAGE_PADDING } from '../../constants/layout';
import { useToast } from '../../context/ToastContext';
import type { RecipeDraft } from '../../hooks/recipes/useRecipeForm';
import { RecipeSectionHeader } from './RecipeSectionHeader';
import { StepCard } from './StepCard';
import { StepSheet } from './StepSheet';

/** The reorderable list has to be the screen's scroll view, so the rest of the form is its `header`. */
export function StepsEditor({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { fields, insert, move, remove } = useFieldArray<RecipeDraft, 'steps'>({
    name: 'steps',
  });
  // One past the last index while a step is being added.
  const [editedIndex, setEditedIndex] = useState(-1);
  const editedStep = fields[editedIndex];
  const closeSheet = (): void => setEditedIndex(-1);

  function saveStep(text: string, index: number): void {
    closeSheet();
    if (editedStep) {
      remove(editedIndex);
    }
    insert(index, { text });
  }

  function removeStep(): void {
    closeSheet();
    remove(editedIndex);
    showToast({
      message: t('diary.deleted', {
        name: t('recipes.steps.step', { number: editedIndex + 1 }),
      }),
      action: {
        label: t('common.undo'),
        onPress: () => insert(editedIndex, { text: editedStep?.text ?? '' }),
      },
    });
  }

  return (
    <>
      <ReorderableList
        data={fields}
        keyExtractor={step => step.id}
        renderItem={({ item, index }) => (
          <StepCard
            index={index}
            text={item.text}
            onPress={() => setEditedIndex(index)}
          />
        )}
        onReorder={({ from, to }) => move(from, to)}
        shouldUpdateActiveItem
        cellAnimations={{ opacity: 1 }}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <RecipeSectionHeader
              section="steps"
              itemCount={fields.length}
              onAdd={() => setEditedIndex(fields.length)}
            />
          </View>
        }
      />
      {editedIndex >= 0 && (
        <StepSheet
          index={editedIndex}
          stepCount={Math.max(fields.length, editedIndex + 1)}
          initialText={editedStep?.text}
          onSubmit={saveStep}
          onRemove={removeStep}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: GAP,
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 4,
    paddingBottom: GAP,
  },
});
