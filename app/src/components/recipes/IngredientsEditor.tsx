import {
  calculateRawWeightG,
  getIngredientFood,
  type Ingredient,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useToast } from '../../context/ToastContext';
import type { RecipeDraft } from '../../hooks/recipes/useRecipeForm';
import { FormNumberField } from '../forms/FormTextField';
import { ListCard } from '../layout/ListCard';
import { AddIngredientSheets } from './AddIngredientSheets';
import { IngredientRow } from './IngredientRow';
import { IngredientSheet } from './IngredientSheet';
import { RecipeSectionHeader } from './RecipeSectionHeader';

function CookedWeightField({
  ingredients,
}: {
  ingredients: Ingredient[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, getDisplay } = useFormat();
  const { control, getValues } = useFormContext<RecipeDraft>();
  const isVisible = ingredients.length > 0 || getValues('cookedWeight') !== '';

  return (
    isVisible && (
      <FormNumberField
        control={control}
        name="cookedWeight"
        label={t('recipes.cookedWeight')}
        placeholder={t('recipes.rawWeight', {
          amount: formatQuantity('g', calculateRawWeightG(ingredients)),
        })}
        unitLabel={getDisplay('g').unitLabel}
      />
    )
  );
}

export function IngredientsEditor(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { control } = useFormContext<RecipeDraft>();
  const { fields, append, insert, update, remove } = useFieldArray({
    control,
    name: 'ingredients',
  });
  const [editedIndex, setEditedIndex] = useState(-1);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const editedIngredient = fields[editedIndex];
  const closeSheet = (): void => setEditedIndex(-1);

  function removeIngredient(ingredient: Ingredient): void {
    closeSheet();
    remove(editedIndex);
    showToast({
      message: t('diary.deleted', { name: getIngredientFood(ingredient).name }),
      action: {
        label: t('common.undo'),
        onPress: () => insert(editedIndex, ingredient),
      },
    });
  }

  return (
    <>
      <RecipeSectionHeader
        section="ingredients"
        itemCount={fields.length}
        onAdd={() => setIsPickerOpen(true)}
      />
      {fields.length > 0 && (
        <ListCard>
          {fields.map((ingredient, index) => (
            <IngredientRow
              key={ingredient.id}
              ingredient={ingredient}
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </ListCard>
      )}
      <CookedWeightField ingredients={fields} />
      <AddIngredientSheets
        isPickerOpen={isPickerOpen}
        onClosePicker={() => setIsPickerOpen(false)}
        onAdd={append}
      />
      {editedIngredient && (
        <IngredientSheet
          measuredFood={{
            food: getIngredientFood(editedIngredient),
            amount: { count: editedIngredient.grams, portion: null },
          }}
          submitLabel={t('common.done')}
          onSubmit={ingredient => update(editedIndex, ingredient)}
          onRemove={() => removeIngredient(editedIngredient)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
