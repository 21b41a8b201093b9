import type { EnergyBreakdown } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { Notice } from '../states/Notice';

export function EnergyFloorNotice({
  breakdown,
}: {
  breakdown: EnergyBreakdown;
}): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  if (!breakdown.isFloorApplied) {
    return null;
  }
  const message = t(
    breakdown.effectiveWeeklyRateKg < 0
      ? 'profile.targets.floorWithRate'
      : 'profile.targets.floor',
    {
      energy: formatQuantity('energy', breakdown.targetKcal),
      weight: formatQuantity('weight', -breakdown.effectiveWeeklyRateKg, {
        decimalCount: 2,
      }),
    },
  );
  return <Notice tone="info" icon="information-outline" message={message} />;
}
