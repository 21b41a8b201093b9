import { calculatePlateLoading } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { AppText } from '../AppText';

/** Shows nothing when standard plates cannot make `loadKg`. */
export function PlateHint({ loadKg }: { loadKg: number }): ReactNode {
  const { t } = useTranslation();
  const { units, formatNumber, getDisplay } = useFormat();
  const loading = calculatePlateLoading(loadKg, units.weight);
  if (!loading || loading.remainder > 0 || loading.platesPerSide.length === 0) {
    return null;
  }
  return (
    <AppText variant="caption" color="textMuted" align="center">
      {t('workouts.log.plates', {
        bar: `${formatNumber(loading.barWeight)} ${getDisplay('load').unitLabel}`,
        plates: loading.platesPerSide
          .map(plate => formatNumber(plate, { decimalCount: 2 }))
          .join(' + '),
      })}
    </AppText>
  );
}
