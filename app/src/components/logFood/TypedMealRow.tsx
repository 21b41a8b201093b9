import {
  type Food,
  type FoodAmount,
  getDefaultAmount,
  type MeasuredFood,
  resolveTypedAmount,
  type TypedMatch,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmountInput } from '../../hooks/foods/useAmountInput';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FoodPickerSheet } from '../food/FoodPickerSheet';
import { FoodRow } from '../food/FoodRow';
import { FoodTile } from '../food/FoodTile';
import { IconButton } from '../IconButton';
import { ListRow } from '../layout/ListRow';
import { Tile } from '../Picture';
import { AmountSheet } from '../portion/AmountSheet';

type Props = {
  match: TypedMatch;
  onChange: (match: TypedMatch) => void;
  onRemove: () => void;
};

type AmountProps = {
  measuredFood: MeasuredFood;
  onSubmit: (amount: FoodAmount) => void;
  onChangeFood: () => void;
  onClose: () => void;
};

function TypedAmountSheet({
  measuredFood,
  onSubmit,
  onChangeFood,
  onClose,
}: AmountProps): ReactNode {
  const { t } = useTranslation();
  const input = useAmountInput(measuredFood);
  return (
    <AmountSheet
      food={measuredFood.food}
      input={input}
      submitLabel={t('common.done')}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <Button
        label={t('logFood.typedMeal.changeFood')}
        icon="swap-horizontal"
        variant="tonal"
        onPress={onChangeFood}
      />
    </AmountSheet>
  );
}

/** A row that lacks its food or its amount. */
function IncompleteRow({
  item,
  food,
  ...rowProps
}: Pick<TypedMatch, 'item' | 'food'> & {
  trailing: ReactNode;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={
        food ? (
          <FoodTile food={food} backgroundColor="warningContainer" />
        ) : (
          <Tile picture="magnifier" backgroundColor="warningContainer" />
        )
      }
      title={food?.name ?? item.text}
      subtitle={
        <AppText variant="caption" color="warning">
          {t(
            food
              ? 'logFood.typedMeal.missingAmount'
              : 'logFood.typedMeal.unmatched',
          )}
        </AppText>
      }
      {...rowProps}
    />
  );
}

export function TypedMealRow({
  match: { item, food, amount },
  onChange,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'amount' | 'picker' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const removeButton = (
    <IconButton
      icon="close"
      variant="plain"
      size={36}
      label={t('logFood.typedMeal.remove', { name: food?.name ?? item.text })}
      onPress={onRemove}
    />
  );

  function selectFood(selectedFood: Food): void {
    onChange({
      item,
      food: selectedFood,
      amount: resolveTypedAmount(item, selectedFood),
    });
  }

  function selectAmount(selectedAmount: FoodAmount): void {
    closeSheet();
    onChange({ item, food, amount: selectedAmount });
  }

  return (
    <>
      {food && amount ? (
        <FoodRow
          food={food}
          amount={amount}
          trailing={removeButton}
          onPress={() => setOpenSheet('amount')}
        />
      ) : (
        <IncompleteRow
          item={item}
          food={food}
          trailing={removeButton}
          onPress={() => setOpenSheet(food ? 'amount' : 'picker')}
        />
      )}
      {openSheet === 'picker' && (
        <FoodPickerSheet
          title={t('logFood.typedMeal.chooseFood')}
          initialQuery={item.name}
          onSelect={selectFood}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'amount' && food && (
        <TypedAmountSheet
          measuredFood={{ food, amount: amount ?? getDefaultAmount(food) }}
          onSubmit={selectAmount}
          onChangeFood={() => setOpenSheet('picker')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
