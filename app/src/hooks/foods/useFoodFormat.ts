import { type Food, getTotalAmount, type MeasuredFood } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';

type FoodFormatter = {
  /** "slice" or "slices" */
  formatPortionName: (name: string, count: number) => string;
  /** "2 slices, 64 g" */
  formatAmount: (measuredFood: MeasuredFood) => string;
  /** "89 kcal per 100 g" */
  formatEnergyDensity: (food: Food) => string;
  /** "0.35 g" or "Unknown" */
  formatOptionalNutrient: (grams: number | null) => string;
};

export function useFoodFormat(): FoodFormatter {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();

  function formatPortionName(name: string, count: number): string {
    if (count <= 1) {
      return name;
    }
    const plurals = Object.entries(
      t('portion.plurals', { returnObjects: true }),
    );
    return plurals.find(([singular]) => singular === name)?.[1] ?? `× ${name}`;
  }

  return {
    formatPortionName,
    formatOptionalNutrient: grams =>
      grams === null
        ? t('diary.nutrients.unknown')
        : formatQuantity('g', grams, { decimalCount: grams < 1 ? 2 : 1 }),
    formatAmount({ food, amount }) {
      const { count, portion } = amount;
      const totalAmount = formatQuantity(food.unit, getTotalAmount(amount));
      return portion
        ? `${formatQuantity('count', count)} ${formatPortionName(portion.name, count)}, ${totalAmount}`
        : totalAmount;
    },
    formatEnergyDensity: ({ kcalPer100, unit }) =>
      t('portion.energyDensity', {
        energy: formatQuantity('energy', kcalPer100),
        amount: formatQuantity(unit, 100),
      }),
  };
}
