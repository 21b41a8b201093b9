import {
  calculateMeasuredNutrients,
  type Food,
  type FoodAmount,
} from '@sorrel/domain';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useFormat } from '../../context/FormatContext';
import { joinDetails } from '../../helpers/joinDetails.helper';
import { useFoodFormat } from '../../hooks/foods/useFoodFormat';
import { ListRow } from '../layout/ListRow';
import { FoodSourceBadge } from './FoodSourceBadge';
import { FoodTile } from './FoodTile';

type Props = {
  food: Food;
  amount?: FoodAmount;
  /** Shows the energy per 100 g or ml, as search results do. */
  hasEnergyDensity?: boolean;
  trailing?: ReactNode;
  onPress: () => void;
};

export function FoodRow({
  food,
  amount,
  hasEnergyDensity,
  trailing,
  onPress,
}: Props): ReactNode {
  const { formatQuantity } = useFormat();
  const { formatAmount, formatEnergyDensity } = useFoodFormat();
  const description = compact([
    food.brand,
    hasEnergyDensity && formatEnergyDensity(food),
  ]);
  const isSameAsDensity =
    hasEnergyDensity && amount?.portion === null && amount.count === 100;
  const amountDetails =
    amount && !isSameAsDensity
      ? [
          formatAmount({ food, amount }),
          formatQuantity(
            'energy',
            calculateMeasuredNutrients({ food, amount }).kcal,
          ),
        ]
      : [];
  const lines = hasEnergyDensity
    ? [description, amountDetails]
    : [[...description, ...amountDetails]];
  return (
    <ListRow
      leading={<FoodTile food={food} />}
      title={food.name}
      // Official names often differ only at their end.
      maxTitleLineCount={hasEnergyDensity ? 4 : 2}
      badge={<FoodSourceBadge food={food} />}
      subtitle={compact(lines.map(parts => joinDetails(...parts))).join('\n')}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
