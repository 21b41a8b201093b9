import {
  calculateDetailedNutrients,
  derivePer100,
  type Food,
  getTotalAmount,
  type MeasuredFood,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFoodFormat } from '../../hooks/foods/useFoodFormat';
import { ListRow } from '../layout/ListRow';
import {
  type NamedNutrients,
  NutrientsFormSheet,
} from '../nutrition/NutrientsFormSheet';

type Props = MeasuredFood & { onChange: (food: Food) => void };

/** Overrides the name and values of one entry's or ingredient's copy of a food. */
export function EditValuesRow({ food, amount, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFoodFormat();
  const [isOpen, setIsOpen] = useState(false);
  const totalAmount = getTotalAmount(amount);
  const nutrients = calculateDetailedNutrients(food, totalAmount);

  function handleSubmit({ name, ...values }: NamedNutrients): boolean {
    onChange({
      ...food,
      ...derivePer100({ ...nutrients, ...values }, totalAmount),
      name: name ?? food.name,
    });
    return true;
  }

  return (
    <>
      <ListRow
        title={t('portion.editValues')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NutrientsFormSheet
          title={t('portion.valuesFor', {
            amount: formatAmount({ food, amount }),
          })}
          submitLabel={t('common.done')}
          amount={totalAmount}
          initialValues={{ ...nutrients, name: food.name }}
          isNameRequired
          onSubmit={handleSubmit}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
