import {
  calculateEnergyBreakdown,
  listWeeklyRatesKg,
  type LocalDate,
  type TargetInputs,
} from '@sorrel/domain';
import { union } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { OptionCard } from '../forms/OptionCard';
import { EnergyFloorNotice } from '../targets/EnergyFloorNotice';

type Props = {
  inputs: TargetInputs;
  today: LocalDate;
  onSelect: (weeklyRateKg: number) => void;
};

const RATE_PICTURES = [
  { maxRateKg: 0.25, picture: 'turtle' },
  { maxRateKg: 0.5, picture: 'shoe' },
  { maxRateKg: 0.75, picture: 'rabbit' },
  { maxRateKg: 1, picture: 'rocket' },
] as const;

export function WeeklyRateOptions({
  inputs,
  today,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { units, formatQuantity } = useFormat();
  // The selected rate may have been chosen in the other unit.
  const ratesKg = union(listWeeklyRatesKg(inputs.goal, units.weight), [
    inputs.weeklyRateKg,
  ]).sort((left, right) => left - right);

  function formatTarget(weeklyRateKg: number): string {
    const { targetKcal, floorKcal } = calculateEnergyBreakdown(
      { ...inputs, weeklyRateKg },
      today,
    );
    return t(
      floorKcal > 0
        ? 'profile.targets.perDayAtFloor'
        : 'profile.targets.perDay',
      {
        amount: formatQuantity('energy', targetKcal),
      },
    );
  }

  return (
    <>
      {ratesKg.map(weeklyRateKg => (
        <OptionCard
          key={weeklyRateKg}
          title={t('profile.weeklyRate', {
            weight: formatQuantity('weight', weeklyRateKg, { decimalCount: 2 }),
          })}
          description={formatTarget(weeklyRateKg)}
          picture={
            RATE_PICTURES.find(({ maxRateKg }) => weeklyRateKg <= maxRateKg)
              ?.picture
          }
          isSelected={weeklyRateKg === inputs.weeklyRateKg}
          onPress={() => onSelect(weeklyRateKg)}
        />
      ))}
      <EnergyFloorNotice breakdown={calculateEnergyBreakdown(inputs, today)} />
    </>
  );
}
