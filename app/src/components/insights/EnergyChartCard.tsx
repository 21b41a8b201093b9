import {
  type LocalDate,
  type PeriodSummary,
  splitEnergy,
  summarizePeriod,
} from '@sorrel/domain';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { groupDaysIntoBars } from '../../helpers/chart.helper';
import { useToday } from '../../hooks/useClock';
import type { DatedSummary } from '../../hooks/useDaySummaries';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { BarChart, type ChartBar } from '../charts/BarChart';
import { ChartLegend, LegendItem } from '../charts/ChartLegend';
import { MacroBars } from '../nutrition/MacroBars';
import { ChartHeader } from './ChartHeader';

type Props = { days: DatedSummary[]; summary: PeriodSummary };

const OTHER_ENERGY_COLOR = 'mutedGraphic';

function buildBar(
  date: LocalDate,
  { eaten, targetKcal }: DatedSummary | PeriodSummary,
): ChartBar {
  const energy = splitEnergy(eaten);
  return {
    date,
    target: targetKcal,
    segments: [
      { color: 'proteinGraphic', value: energy.protein },
      { color: 'carbsGraphic', value: energy.carbs },
      { color: 'fatGraphic', value: energy.fat },
      { color: OTHER_ENERGY_COLOR, value: energy.other },
    ],
  };
}

function EnergyLegend({ bars }: { bars: ChartBar[] }): ReactNode {
  const { t } = useTranslation();
  const hasOtherEnergy = bars
    .flatMap(bar => bar.segments)
    .some(({ color, value }) => color === OTHER_ENERGY_COLOR && value > 0);
  return (
    <ChartLegend>
      <LegendItem
        label={t('insights.dailyTarget')}
        mark="line"
        color="textMuted"
      />
      {hasOtherEnergy && (
        <LegendItem
          label={t('insights.otherEnergy')}
          mark="dot"
          color={OTHER_ENERGY_COLOR}
        />
      )}
    </ChartLegend>
  );
}

export function EnergyChartCard({ days, summary }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, units } = useFormat();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const groups = useMemo(
    () => groupDaysIntoBars(days, barDays => summarizePeriod(barDays, today)),
    [days, today],
  );
  const bars = useMemo(
    () => groups.map(group => buildBar(group.start, group.figures)),
    [groups],
  );
  const selection = groups.find(group => group.start === selectedDate);
  const { eaten, targetKcal, targets } = selection?.figures ?? summary;
  const title = t(`insights.energyTitles.${units.energy}`);

  return (
    <Card style={styles.card}>
      <ChartHeader
        title={title}
        quantity="energy"
        value={eaten.kcal}
        target={targetKcal}
        isTodayOnly={summary.isTodayOnly}
        selection={selection}
        onClearSelection={() => setSelectedDate(null)}
      >
        {!summary.isTodayOnly && (
          <Badge
            tone={summary.onTargetDayCount > 0 ? 'primary' : 'neutral'}
            label={t('insights.onTarget', {
              onTargetCount: summary.onTargetDayCount,
              count: summary.dayCount,
            })}
          />
        )}
      </ChartHeader>
      <BarChart
        bars={bars}
        plotHeight={136}
        summary={t('insights.chartSummary', {
          title,
          average: formatQuantity('energy', summary.eaten.kcal),
          target: formatQuantity('energy', summary.targetKcal),
        })}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
      />
      <EnergyLegend bars={bars} />
      <MacroBars eaten={eaten} targets={targets} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
