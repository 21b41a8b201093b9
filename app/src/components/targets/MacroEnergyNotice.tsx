import { KCAL_PER_GRAM, MACROS, type Targets } from '@sorrel/domain';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { Notice } from '../states/Notice';

/** More than rounding the macros to whole grams can cause. */
const TOLERANCE_KCAL = 25;

/** Shown when the macro targets do not add up to the energy target. */
export function MacroEnergyNotice({
  targets,
}: {
  targets: Targets;
}): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const macroKcal = sumBy(
    MACROS,
    macro => targets[`${macro}G`] * KCAL_PER_GRAM[macro],
  );

  return (
    Math.abs(macroKcal - targets.kcal) > TOLERANCE_KCAL && (
      <Notice
        tone="info"
        icon="information-outline"
        message={t('profile.targets.macroEnergy', {
          macroEnergy: formatQuantity('energy', macroKcal),
          energy: formatQuantity('energy', targets.kcal),
        })}
      />
    )
  );
}
