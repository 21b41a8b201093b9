import {
  type LocalDate,
  type PeriodSummary,
  splitEnergy,
} from '@sorrel/domain';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { useToday } from '../../hooks/useClock';
import type { DatedSummary } from '../../hooks/useDaySummaries';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { ChartLegend, LegendItem } from '../charts/ChartLegend';
import { MacroBars } from '../nutrition/MacroBars';
import { ChartHeader } from './ChartHeader';
import { type DailyBar, DailyChart } from './DailyChart';

type Props = { days: DatedSummary[]; summary: PeriodSummary };

function buildBar({ date, eaten, targetKcal }: DatedSummary): DailyBar {
  const energy = splitEnergy(eaten);
  return {
    date,
    target: targetKcal,
    segments: [
      { color: 'proteinGraphic', value: energy.protein },
      { color: 'carbsGraphic', value: energy.carbs },
      { color: 'fatGraphic', value: energy.fat },
      { color: 'mutedGraphic', value: energy.other },
    ],
  };
}

export function EnergyChartCard({ days, summary }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, units } = useFormat();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const bars = useMemo(() => days.map(buildBar), [days]);
  const selectedDay = days.find(day => day.date === selectedDate);
  const { eaten, targetKcal, targets } = selectedDay ?? summary;
  const title = t(`insights.energyTitles.${units.energy}`);

  return (
    <Card style={styles.card}>
      <ChartHeader
        title={title}
        quantity="energy"
        value={eaten.kcal}
        target={targetKcal}
        date={selectedDay?.date ?? (summary.isTodayOnly ? today : null)}
        onClearSelection={selectedDay && (() => setSelectedDate(null))}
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
      <DailyChart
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
      <ChartLegend>
        <LegendItem
          label={t('insights.dailyTarget')}
          mark="line"
          color="textMuted"
        />
        {days.some(day => splitEnergy(day.eaten).other > 0) && (
          <LegendItem
            label={t('insights.otherEnergy')}
            mark="dot"
            color="mutedGraphic"
          />
        )}
      </ChartLegend>
      <MacroBars eaten={eaten} targets={targets} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
