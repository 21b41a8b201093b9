import {
  AMOUNT_RANGE,
  type Food,
  type FoodAmount,
  getTotalAmount,
  isValidAmount,
  listPortions,
  type MeasuredFood,
  parseDecimal,
  type Portion,
} from '@sorrel/domain';
import { compact, isEqual, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { formatRangeMessage } from '../../helpers/numberField.helper';
import { useFoodLibrary } from './useFoodLibrary';

export type AmountInput = {
  text: string;
  portion: Portion | null;
  portions: Portion[];
  /** `null` while `error` is set. */
  amount: FoodAmount | null;
  error?: string;
  isDirty: boolean;
  setText: (text: string) => void;
  stepCount: (direction: -1 | 1) => void;
  selectPortion: (portion: Portion | null) => void;
};

type AmountState = {
  text: string;
  count: number | null;
  portion: Portion | null;
};

const UNIT_STEP = 10;
const PORTION_STEP = 0.5;

/** The next multiple of the step in `direction`. */
function getSteppedCount(
  count: number,
  portion: Portion | null,
  direction: -1 | 1,
): number {
  const step = portion ? PORTION_STEP : UNIT_STEP;
  const roundToStep = direction === 1 ? Math.floor : Math.ceil;
  return (roundToStep(count / step) + direction) * step;
}

/** Adds the portions that the copy of a food in an entry, an ingredient or a scan lacks. */
function usePortions(food: Food, initialPortion: Portion | null): Portion[] {
  const currentFood = useFoodLibrary().findFood(food.id);
  const currentPortions =
    currentFood?.unit === food.unit ? listPortions(currentFood) : [];
  return uniqBy(
    compact([...listPortions(food), initialPortion, ...currentPortions]),
    ({ name }) => name,
  );
}

/** The state of an amount that is typed in the food's unit or as a count of one of its portions. */
export function useAmountInput({
  food,
  amount: initialAmount,
}: MeasuredFood): AmountInput {
  const { t } = useTranslation();
  const formatter = useFormat();
  const portions = usePortions(food, initialAmount.portion);
  // The text of a count is rounded, so the count itself is kept until the user types.
  const createState = ({ count, portion }: FoodAmount): AmountState => ({
    text: formatter.formatInput(portion ? 'count' : food.unit, count),
    count,
    portion,
  });
  const [{ text, count, portion }, setState] = useState(() =>
    createState(initialAmount),
  );
  const amount =
    count !== null && isValidAmount({ count, portion })
      ? { count, portion }
      : null;

  function getError(): string {
    return count === null && text.trim() !== ''
      ? t('common.validation.number')
      : formatRangeMessage(
          { quantity: food.unit, range: AMOUNT_RANGE },
          formatter,
          t,
        );
  }

  function stepCount(direction: -1 | 1): void {
    const nextCount = getSteppedCount(count ?? 0, portion, direction);
    if (nextCount > 0) {
      setState(createState({ count: nextCount, portion }));
    }
  }

  function selectPortion(nextPortion: Portion | null): void {
    const currentAmount = amount ?? initialAmount;
    const portionCount = currentAmount.portion ? currentAmount.count : 1;
    setState(
      createState({
        count: nextPortion ? portionCount : getTotalAmount(currentAmount),
        portion: nextPortion,
      }),
    );
  }

  return {
    text,
    portion,
    portions,
    amount,
    error: amount ? undefined : getError(),
    isDirty: !isEqual(amount, initialAmount),
    setText: nextText =>
      setState({
        text: nextText,
        count: parseDecimal(nextText, formatter.locale),
        portion,
      }),
    stepCount,
    selectPortion,
  };
}
