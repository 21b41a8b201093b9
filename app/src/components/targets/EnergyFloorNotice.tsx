import { type EnergyBreakdown, roundTo } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { Notice } from '../states/Notice';

const RATE_DECIMAL_COUNT = 2;

export function EnergyFloorNotice({
  breakdown: { floorKcal, targetKcal, effectiveWeeklyRateKg },
}: {
  breakdown: EnergyBreakdown;
}): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  if (floorKcal === 0) {
    return null;
  }
  const isSteady = roundTo(effectiveWeeklyRateKg, RATE_DECIMAL_COUNT) === 0;
  const direction = effectiveWeeklyRateKg < 0 ? 'lose' : 'gain';
  const message = t(
    `profile.targets.floorNotice.${isSteady ? 'keep' : direction}`,
    {
      energy: formatQuantity('energy', targetKcal),
      weight: formatQuantity('weight', Math.abs(effectiveWeeklyRateKg), {
        decimalCount: RATE_DECIMAL_COUNT,
      }),
    },
  );
  return <Notice tone="info" icon="information-outline" message={message} />;
}
