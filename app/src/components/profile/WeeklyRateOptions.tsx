import {
  calculateEnergyBreakdown,
  type LocalDate,
  MAX_WEEKLY_RATE_KG,
  type TargetInputs,
} from '@sorrel/domain';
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

const RATE_OPTIONS = [
  { weeklyRateKg: 0.25, picture: 'turtle' },
  { weeklyRateKg: 0.5, picture: 'shoe' },
  { weeklyRateKg: 0.75, picture: 'rabbit' },
  { weeklyRateKg: 1, picture: 'rocket' },
] as const;

export function WeeklyRateOptions({
  inputs,
  today,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const maxRateKg =
    inputs.goal === 'keep' ? 0 : MAX_WEEKLY_RATE_KG[inputs.goal];

  return (
    <>
      {RATE_OPTIONS.filter(option => option.weeklyRateKg <= maxRateKg).map(
        ({ weeklyRateKg, picture }) => (
          <OptionCard
            key={weeklyRateKg}
            title={t('profile.weeklyRate', {
              weight: formatQuantity('weight', weeklyRateKg, {
                decimalCount: 2,
              }),
            })}
            description={t('profile.targets.perDay', {
              amount: formatQuantity(
                'energy',
                calculateEnergyBreakdown({ ...inputs, weeklyRateKg }, today)
                  .targetKcal,
              ),
            })}
            picture={picture}
            isSelected={weeklyRateKg === inputs.weeklyRateKg}
            onPress={() => onSelect(weeklyRateKg)}
          />
        ),
      )}
      <EnergyFloorNotice breakdown={calculateEnergyBreakdown(inputs, today)} />
    </>
  );
}
