import {
  calculateEnergyBreakdown,
  type LocalDate,
  type TargetInputs,
  type Targets,
} from '@sorrel/domain';
import { sumBy } from 'es-toolkit';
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

type TermRowProps = { label: string; kcal: number; subtotalKcal: number };

/** Shows the difference between two rounded subtotals, so that the rows also add up in kJ. */
function TermRow({ label, kcal, subtotalKcal }: TermRowProps): ReactNode {
  const { formatQuantity, getDisplay } = useFormat();
  const { convertToDisplay, convertToStored } = getDisplay('energy');
  const difference =
    Math.round(convertToDisplay(subtotalKcal + kcal)) -
    Math.round(convertToDisplay(subtotalKcal));
  const text = formatQuantity('energy', convertToStored(difference), {
    hasSign: true,
  });
  return <FigureRow label={label} value={kcal === 0 ? `±${text}` : text} />;
}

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
  const terms = [
    { label: t('profile.targets.movement'), kcal: breakdown.movementKcal },
    {
      label: t(`profile.targets.goals.${inputs.goal}`),
      kcal: breakdown.goalKcal,
    },
  ];
  const corrections = [
    { label: t('profile.targets.floor'), kcal: breakdown.floorKcal },
    {
      label: adjustmentLabel ?? t('profile.targets.adjustment'),
      kcal: adjustmentKcal,
    },
  ].filter(({ kcal }) => kcal !== 0);

  return (
    <>
      {adjustmentKcal === 0 && <EnergyFloorNotice breakdown={breakdown} />}
      <ListCard>
        <FigureRow
          label={t('profile.targets.resting')}
          value={formatQuantity('energy', breakdown.restingKcal)}
        />
        {[...terms, ...corrections].map((term, index, allTerms) => (
          <TermRow
            key={term.label}
            {...term}
            subtotalKcal={
              breakdown.restingKcal +
              sumBy(allTerms.slice(0, index), ({ kcal }) => kcal)
            }
          />
        ))}
        <FigureRow
          label={t('water.title')}
          value={formatQuantity('volume', targets.waterMl)}
        />
      </ListCard>
    </>
  );
}
