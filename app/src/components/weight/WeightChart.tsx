import type { LocalDate } from '@sorrel/domain';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../context/ProfileContext';
import { useToday } from '../../hooks/useClock';
import type { TrendEntry } from '../../storage/weightHistory';
import { ChartLegend, LegendItem } from '../charts/ChartLegend';
import { LineChart } from '../charts/LineChart';
import { buildWeightSeries } from './weightSeries';

type Props = {
  /** At least one, oldest first. */
  entries: TrendEntry[];
  summary: string;
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate | null) => void;
};

export function WeightChart({ entries, ...chartProps }: Props): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const today = useToday();
  const series = useMemo(
    () => buildWeightSeries(entries, profile, today),
    [entries, profile, today],
  );

  return (
    <>
      <LineChart {...chartProps} series={series} />
      <ChartLegend>
        <LegendItem label={t('weight.scale')} mark="dot" color="mutedGraphic" />
        <LegendItem label={t('weight.trend')} mark="line" color="primary" />
        {series.goalValue !== undefined && (
          <LegendItem
            label={t('weight.goal.legend')}
            mark="dashes"
            color="textMuted"
          />
        )}
      </ChartLegend>
    </>
  );
}
