import { useNavigation } from '@react-navigation/native';
import {
  createEntryContent,
  type Food,
  type FoodAmount,
  getFoodKind,
  type MeasuredFood,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddEntries, useAddEntry } from '../../hooks/diary/useAddEntries';
import { useAmountInput } from '../../hooks/foods/useAmountInput';
import type { LogTarget } from '../../types/routes/main.type';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListCard } from '../layout/ListCard';
import { Column, Row } from '../layout/Stack';
import { AmountSheet } from './AmountSheet';
import { FavoriteButton } from './FavoriteButton';
import { DayRow, MealRow } from './LogTargetRows';
import { MoreNutrientsRow } from './MoreNutrientsRow';

type Props = {
  measuredFood: MeasuredFood;
  target: LogTarget;
  origin?: 'search' | 'barcode';
  /** Set when the screen behind offers Undo, so that no toast repeats it. */
  hasOwnUndo?: boolean;
  /** Runs after `onClose` when an entry was added, with its meal and day. */
  onAdded: (target: LogTarget) => void;
  onClose: () => void;
};

function FoodSourceRow({
  food,
  onEdit,
}: {
  food: Food;
  onEdit: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const foodKind = getFoodKind(food);

  return (
    foodKind !== 'recipe' && (
      <Row>
        <Column flex={1}>
          {food.publisher && (
            <AppText variant="caption" color="textMuted">
              {t('portion.publishedBy', {
                publisher: t(`portion.publishers.${food.publisher}`),
              })}
            </AppText>
          )}
        </Column>
        <Button
          label={t(
            foodKind === 'user' ? 'portion.editFood' : 'portion.correctFood',
          )}
          variant="text"
          isCompact
          onPress={onEdit}
        />
      </Row>
    )
  );
}

/** Logs a food with the amount, meal and day that the user chooses. */
export function PortionSheet({
  measuredFood,
  target,
  origin,
  hasOwnUndo,
  onAdded,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addEntry = useAddEntry();
  const addEntries = useAddEntries();
  const { food } = measuredFood;
  const input = useAmountInput(measuredFood);
  const [meal, setMeal] = useState(target.meal);
  const [date, setDate] = useState(target.date);

  function handleSubmit(amount: FoodAmount): void {
    const content = createEntryContent({ food, amount }, origin);
    const isAdded = hasOwnUndo
      ? addEntries([{ ...content, date, meal }])
      : addEntry(content, { date, meal });
    if (isAdded) {
      onClose();
      onAdded({ date, meal });
    }
  }

  function openFoodEditor(): void {
    onClose();
    navigation.navigate('CustomFoodEditor', { target: { date, meal }, food });
  }

  return (
    <AmountSheet
      food={food}
      input={input}
      autoFocus={origin === 'barcode'}
      submitLabel={t('diary.addToMeal', {
        meal: t(`diary.mealsInSentence.${meal}`),
      })}
      headerAction={<FavoriteButton food={food} />}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <ListCard>
        <MealRow meal={meal} onSelect={setMeal} />
        <DayRow date={date} onSelect={setDate} />
        <MoreNutrientsRow
          food={food}
          amount={input.amount ?? measuredFood.amount}
        />
      </ListCard>
      <FoodSourceRow food={food} onEdit={openFoodEditor} />
    </AmountSheet>
  );
}
