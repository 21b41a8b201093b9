import {
  createIngredient,
  type FoodAmount,
  getTotalAmount,
  type Ingredient,
  type MeasuredFood,
} from '@sorrel/domain';
import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmountInput } from '../../hooks/foods/useAmountInput';
import { IconButton } from '../IconButton';
import { ListCard } from '../layout/ListCard';
import { AmountSheet } from '../portion/AmountSheet';
import { EditValuesRow } from '../portion/EditValuesRow';

type Props = {
  measuredFood: MeasuredFood;
  submitLabel: string;
  onSubmit: (ingredient: Ingredient) => void;
  onRemove?: () => void;
  onClose: () => void;
};

export function IngredientSheet({
  measuredFood,
  submitLabel,
  onSubmit,
  onRemove,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const input = useAmountInput(measuredFood);
  const [food, setFood] = useState(measuredFood.food);

  function handleSubmit(amount: FoodAmount): void {
    onClose();
    onSubmit(createIngredient(food, getTotalAmount(amount)));
  }

  return (
    <AmountSheet
      food={food}
      input={input}
      submitLabel={submitLabel}
      isDirty={!isEqual(food, measuredFood.food)}
      autoFocus
      headerAction={
        onRemove && (
          <IconButton
            icon="trash-can-outline"
            variant="dangerText"
            label={t('recipes.ingredients.remove')}
            onPress={onRemove}
          />
        )
      }
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <ListCard>
        <EditValuesRow
          food={food}
          amount={{ count: 100, portion: null }}
          onChange={setFood}
        />
      </ListCard>
    </AmountSheet>
  );
}
