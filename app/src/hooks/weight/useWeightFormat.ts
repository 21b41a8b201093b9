import { getRateDirection, type WeightRate } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';

type WeightFormatter = {
  /** "79.0 kg" */
  formatWeight: (kg: number) => string;
  /** "−0.4 kg a week" */
  formatRate: (rate: WeightRate) => string;
};

export function useWeightFormat(): WeightFormatter {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  return {
    formatWeight: kg =>
      formatQuantity('weight', kg, { hasTrailingZeros: true }),
    formatRate: ({ kgPerWeek }) =>
      getRateDirection(kgPerWeek) === 'keep'
        ? t('weight.steady')
        : t('profile.weeklyRate', {
            weight: formatQuantity('weight', kgPerWeek, { hasSign: true }),
          }),
  };
}
