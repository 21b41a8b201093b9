import {
  calculateRawWeightG,
  getIngredientFood,
  type Ingredient,
  MAX_INGREDIENT_COUNT,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useToast } from '../../context/ToastContext';
import type { RecipeDraft } from '../../hooks/recipes/useRecipeForm';
import { FormNumberField } from '../forms/FormTextField';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { SectionHeader } from '../layout/SectionHeader';
import { Tile } from '../Picture';
import { AddIngredientButton } from './AddIngredientButton';
import { IngredientRow } from './IngredientRow';
import { IngredientSheet } from './IngredientSheet';

export function IngredientsEditor(): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, getDisplay } = useFormat();
  const showToast = useToast();
  const { control } = useFormContext<RecipeDraft>();
  const { fields, append, insert, update, remove } = useFieldArray({
    control,
    name: 'ingredients',
  });
  const [editedIndex, setEditedIndex] = useState(-1);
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
      <SectionHeader title={t('recipes.ingredients.title')}>
        <AddIngredientButton
          isDisabled={fields.length >= MAX_INGREDIENT_COUNT}
          onAdd={append}
        />
      </SectionHeader>
      <ListCard>
        {fields.length === 0 && (
          <ListRow
            leading={<Tile picture="carrot" />}
            title={t('recipes.ingredients.emptyTitle')}
            subtitle={t('recipes.ingredients.emptyMessage')}
          />
        )}
        {fields.map((ingredient, index) => (
          <IngredientRow
            key={ingredient.id}
            ingredient={ingredient}
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </ListCard>
      <FormNumberField
        control={control}
        name="cookedWeight"
        label={t('recipes.cookedWeight')}
        placeholder={t('recipes.rawWeight', {
          amount: formatQuantity('g', calculateRawWeightG(fields)),
        })}
        unitLabel={getDisplay('g').unitLabel}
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
