import {
  calculateEnergyBreakdown,
  type LocalDate,
  type TargetInputs,
  type Targets,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { FigureRow } from '../layout/FigureRow';
import { ListCard } from '../layout/ListCard';
import { EnergyFloorNotice } from './EnergyFloorNotice';

type Props = {
  inputs: TargetInputs;
  targets: Targets;
  today: LocalDate;
  /** Names the difference between `targets` and the calculated target. */
  adjustmentLabel?: string;
};

/** The arithmetic behind a calorie target. */
export function TargetsBreakdown({
  inputs,
  targets,
  today,
  adjustmentLabel,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const breakdown = calculateEnergyBreakdown(inputs, today);
  const adjustmentKcal = targets.kcal - breakdown.targetKcal;
  const formatTerm = (kcal: number): string =>
    `${kcal === 0 ? '±' : ''}${formatQuantity('energy', kcal, { hasSign: true })}`;

  return (
    <>
      {adjustmentKcal === 0 && <EnergyFloorNotice breakdown={breakdown} />}
      <ListCard>
        <FigureRow
          label={t('profile.targets.resting')}
          value={formatQuantity('energy', breakdown.restingKcal)}
        />
        <FigureRow
          label={t('profile.targets.movement')}
          value={formatTerm(breakdown.movementKcal)}
        />
        <FigureRow
          label={t(`profile.targets.goals.${inputs.goal}`)}
          value={formatTerm(breakdown.goalKcal)}
        />
        {breakdown.floorKcal > 0 && (
          <FigureRow
            label={t('profile.targets.floor')}
            value={formatTerm(breakdown.floorKcal)}
          />
        )}
        {adjustmentKcal !== 0 && (
          <FigureRow
            label={adjustmentLabel ?? t('profile.targets.adjustment')}
            value={formatTerm(adjustmentKcal)}
          />
        )}
        <FigureRow
          label={t('water.title')}
          value={formatQuantity('volume', targets.waterMl)}
        />
      </ListCard>
    </>
  );
}
