import {
  type DateRange,
  listWaterDays,
  type LocalDate,
  summarizeWater,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { groupDaysIntoBars } from '../../helpers/chart.helper';
import { useToday } from '../../hooks/useClock';
import type { DatedSummary } from '../../hooks/useDaySummaries';
import { useRecords } from '../../hooks/useRecords';
import { Card } from '../Card';
import { BarChart, type ChartBar } from '../charts/BarChart';
import { Picture } from '../Picture';
import { ChartHeader } from './ChartHeader';

type Props = { range: DateRange; days: DatedSummary[] };

/** Renders nothing when `range` has no water log. */
export function WaterChartCard({ range, days }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const today = useToday();
  const logs = useRecords('water_log', { range });
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const waterDays = listWaterDays(days, logs);
  const summary = summarizeWater(waterDays, today);
  if (!summary) {
    return null;
  }
  const groups = groupDaysIntoBars(waterDays, barDays =>
    summarizeWater(barDays, today),
  );
  const bars = groups.map(({ start, figures }): ChartBar => ({
    date: start,
    target: figures.targetMl,
    segments: [{ color: 'waterGraphic', value: figures.ml }],
  }));
  const selection = groups.find(group => group.start === selectedDate);
  const { ml, targetMl } = selection?.figures ?? summary;

  return (
    <Card style={styles.card}>
      <ChartHeader
        title={t('water.title')}
        quantity="volume"
        value={ml}
        target={targetMl}
        isTodayOnly={summary.isTodayOnly}
        selection={selection}
        onClearSelection={() => setSelectedDate(null)}
      >
        <Picture name="water" size={36} />
      </ChartHeader>
      <BarChart
        bars={bars}
        plotHeight={72}
        summary={t('insights.chartSummary', {
          title: t('water.title'),
          average: formatQuantity('volume', summary.ml),
          target: formatQuantity('volume', summary.targetMl),
        })}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
