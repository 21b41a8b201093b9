import {
  type DateRange,
  listWaterDays,
  type LocalDate,
  summarizeWater,
} from '@sorrel/domain';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { useToday } from '../../hooks/useClock';
import type { DatedSummary } from '../../hooks/useDaySummaries';
import { useRecords } from '../../hooks/useRecords';
import { Card } from '../Card';
import { Picture } from '../Picture';
import { ChartHeader } from './ChartHeader';
import { type DailyBar, DailyChart } from './DailyChart';

type Props = { range: DateRange; days: DatedSummary[] };

/** Renders nothing when `range` has no water log. */
export function WaterChartCard({ range, days }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const today = useToday();
  const logs = useRecords('water_log', { range });
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const waterDays = useMemo(() => listWaterDays(days, logs), [days, logs]);
  const bars = useMemo(
    () =>
      waterDays.map(({ date, ml, targetMl }): DailyBar => ({
        date,
        target: targetMl,
        segments: [{ color: 'waterGraphic', value: ml }],
      })),
    [waterDays],
  );
  const summary = summarizeWater(waterDays, today);
  if (!summary) {
    return null;
  }
  const selectedDay = waterDays.find(day => day.date === selectedDate);
  const { ml, targetMl } = selectedDay ?? summary;

  return (
    <Card style={styles.card}>
      <ChartHeader
        title={t('water.title')}
        quantity="volume"
        value={ml}
        target={targetMl}
        date={selectedDay?.date ?? (summary.isTodayOnly ? today : null)}
        onClearSelection={selectedDay && (() => setSelectedDate(null))}
      >
        <Picture name="water" size={36} />
      </ChartHeader>
      <DailyChart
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
