import { addDays, getRateDirection, type LocalDate } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { useProfile } from '../../context/ProfileContext';
import { useToday } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useRecords';
import { useWeightFormat } from '../../hooks/weight/useWeightFormat';
import { useTrendEntries } from '../../hooks/weight/useWeightHistory';
import type { TrendEntry, WeightStatus } from '../../storage/weightHistory';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { SegmentedControl } from '../forms/SegmentedControl';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout/Stack';
import { WeightChart } from './WeightChart';
import { WeightFigure } from './WeightFigure';

const RANGES = ['sixWeeks', 'sixMonths', 'year', 'all'] as const;
const RANGE_DAY_COUNTS = { sixWeeks: 42, sixMonths: 183, year: 365 };
type ChartRange = (typeof RANGES)[number];

function getRangeStart(
  range: ChartRange,
  today: LocalDate,
): LocalDate | undefined {
  return range === 'all'
    ? undefined
    : addDays(today, 1 - RANGE_DAY_COUNTS[range]);
}

/** The shortest range that includes the last two entries. */
function useInitialRange(today: LocalDate): ChartRange {
  const date =
    useRecords('weight_entry', { isNewestFirst: true, limit: 2 }).at(-1)
      ?.date ?? today;
  return (
    RANGES.find(range => date >= (getRangeStart(range, today) ?? date)) ?? 'all'
  );
}

function EntryFigures({
  entry,
  children,
}: {
  entry: TrendEntry;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { formatWeight } = useWeightFormat();
  const today = useToday();
  return (
    <Column aria-live="polite">
      <Row align="flex-start" justify="space-between" isWrapping>
        <Column accessible>
          <AppText variant="caption" color="textMuted">
            {t('weight.trend')}
          </AppText>
          <WeightFigure kg={entry.trendKg} variant="display" />
        </Column>
        {children}
      </Row>
      <AppText variant="small" color="textMuted">
        {`${t('weight.scaleValue', { weight: formatWeight(entry.kg) })} · ${formatRelativeDate(entry.date, today)}`}
      </AppText>
    </Column>
  );
}

function RateBadge({ rate }: Pick<WeightStatus, 'rate'>): ReactNode {
  const { goal } = useProfile();
  const { formatRate } = useWeightFormat();
  return (
    rate && (
      <Badge
        label={formatRate(rate)}
        tone={getRateDirection(rate.kgPerWeek) === goal ? 'primary' : 'neutral'}
      />
    )
  );
}

/** `null` when `entries` is empty. */
function useChartSummary(entries: TrendEntry[]): string | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatWeight } = useWeightFormat();
  const first = entries[0];
  const last = entries.at(-1);
  if (!first || !last) {
    return null;
  }
  return t('weight.chartSummary', {
    count: entries.length,
    date: formatDate(first.date, 'withYear'),
    first: formatWeight(first.trendKg),
    last: formatWeight(last.trendKg),
  });
}

export function WeightChartCard({ latest, rate }: WeightStatus): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [range, setRange] = useState(useInitialRange(today));
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const entries = useTrendEntries({ start: getRangeStart(range, today) });
  const summary = useChartSummary(entries);
  const selectedEntry = entries.find(entry => entry.date === selectedDate);

  return (
    <Card style={styles.card}>
      <EntryFigures entry={selectedEntry ?? latest}>
        {selectedEntry ? (
          <IconButton
            icon="close"
            variant="tonal"
            size={36}
            label={t('weight.showLatest')}
            onPress={() => setSelectedDate(null)}
          />
        ) : (
          <RateBadge rate={rate} />
        )}
      </EntryFigures>
      {summary === null ? (
        <AppText color="textMuted" align="center" style={styles.emptyRange}>
          {t('weight.emptyRange')}
        </AppText>
      ) : (
        <WeightChart
          entries={entries}
          summary={summary}
          selectedDate={selectedDate}
          onSelect={setSelectedDate}
        />
      )}
      <SegmentedControl
        label={t('weight.range')}
        values={RANGES}
        selectedValue={range}
        getLabel={value => t(`weight.ranges.${value}`)}
        onSelect={setRange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  emptyRange: { paddingVertical: 98 },
});
