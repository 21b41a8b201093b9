import {
  createUserFood,
  CUSTOM_INGREDIENT_ID,
  derivePer100,
  type Food,
  type Ingredient,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { FoodPickerSheet } from '../food/FoodPickerSheet';
import {
  type NamedNutrients,
  NutrientsFormSheet,
} from '../nutrition/NutrientsFormSheet';
import { IngredientSheet } from './IngredientSheet';

type Props = { isDisabled: boolean; onAdd: (ingredient: Ingredient) => void };

const INITIAL_AMOUNT = { count: 100, portion: null };

export function AddIngredientButton({ isDisabled, onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'picker' | 'custom' | null>(null);
  const [food, setFood] = useState<Food | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function selectCustomFood(values: NamedNutrients): boolean {
    setFood(
      createUserFood(
        CUSTOM_INGREDIENT_ID,
        values.name ?? '',
        derivePer100(values, 100),
      ),
    );
    return true;
  }

  return (
    <>
      <Button
        label={t('common.add')}
        accessibilityLabel={t('recipes.ingredients.add')}
        variant="text"
        isCompact
        isDisabled={isDisabled}
        onPress={() => setOpenSheet('picker')}
      />
      {openSheet === 'picker' && (
        <FoodPickerSheet
          title={t('recipes.ingredients.add')}
          onSelect={setFood}
          onClose={closeSheet}
          footer={
            <Button
              label={t('recipes.ingredients.custom')}
              icon="pencil-outline"
              variant="tonal"
              onPress={() => setOpenSheet('custom')}
            />
          }
        />
      )}
      {openSheet === 'custom' && (
        <NutrientsFormSheet
          title={t('recipes.ingredients.customTitle')}
          submitLabel={t('common.continue')}
          amount={100}
          isNameRequired
          onSubmit={selectCustomFood}
          onClose={closeSheet}
        />
      )}
      {food && (
        <IngredientSheet
          measuredFood={{ food, amount: INITIAL_AMOUNT }}
          submitLabel={t('recipes.ingredients.confirm')}
          onSubmit={onAdd}
          onClose={() => setFood(null)}
        />
      )}
    </>
  );
}
