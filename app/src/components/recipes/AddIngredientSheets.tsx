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

type Props = {
  isPickerOpen: boolean;
  onClosePicker: () => void;
  onAdd: (ingredient: Ingredient) => void;
};

const INITIAL_AMOUNT = { count: 100, portion: null };

/** Asks for a food, from search or typed in, and then for its amount. */
export function AddIngredientSheets({
  isPickerOpen,
  onClosePicker,
  onAdd,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [food, setFood] = useState<Food | null>(null);

  function openForm(): void {
    onClosePicker();
    setIsFormOpen(true);
  }

  function selectCustomFood({ name, ...nutrients }: NamedNutrients): boolean {
    const per100 = derivePer100(nutrients, 100);
    setFood(createUserFood(CUSTOM_INGREDIENT_ID, name ?? '', per100));
    return true;
  }

  return (
    <>
      {isPickerOpen && (
        <FoodPickerSheet
          title={t('recipes.ingredients.add')}
          onSelect={setFood}
          onClose={onClosePicker}
          footer={
            <Button
              label={t('recipes.ingredients.custom')}
              icon="pencil-outline"
              variant="tonal"
              onPress={openForm}
            />
          }
        />
      )}
      {isFormOpen && (
        <NutrientsFormSheet
          title={t('recipes.ingredients.customTitle')}
          submitLabel={t('common.continue')}
          amount={100}
          isNameRequired
          onSubmit={selectCustomFood}
          onClose={() => setIsFormOpen(false)}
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
