import { useNavigation } from '@react-navigation/native';
import { addDays, type DateRange, summarizePeriod } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { ActivityTiles } from '../../components/insights/ActivityTiles';
import { EnergyChartCard } from '../../components/insights/EnergyChartCard';
import { ExpenditureCard } from '../../components/insights/ExpenditureCard';
import { PeriodPager } from '../../components/insights/PeriodPager';
import { TopFoodList } from '../../components/insights/TopFoodList';
import { WaterChartCard } from '../../components/insights/WaterChartCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { useCurrentLogTarget, useToday } from '../../hooks/useClock';
import { useDaySummaries } from '../../hooks/useDaySummaries';
import type { HomeScreenProps } from '../../types/routes/main.type';

const PERIODS = ['week', 'month', 'threeMonths'] as const;
type Period = (typeof PERIODS)[number];
const PERIOD_DAY_COUNTS: Record<Period, number> = {
  week: 7,
  month: 30,
  threeMonths: 91,
};

function EmptyPeriod({ isCurrent }: { isCurrent: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = useCurrentLogTarget();
  return (
    <Card>
      <EmptyState
        isCompact
        picture="barChart"
        title={t('insights.empty.title')}
        message={t(
          isCurrent ? 'insights.empty.current' : 'insights.empty.past',
        )}
      >
        {isCurrent && (
          <Button
            label={t('logFood.title')}
            icon="plus"
            onPress={() => navigation.navigate('LogFood', target)}
          />
        )}
      </EmptyState>
    </Card>
  );
}

function PeriodFigures({ range }: { range: DateRange }): ReactNode {
  const today = useToday();
  const days = useDaySummaries(range);
  const summary = summarizePeriod(days, today);
  return (
    <>
      {summary ? (
        <EnergyChartCard days={days} summary={summary} />
      ) : (
        <EmptyPeriod isCurrent={range.end === today} />
      )}
      <ActivityTiles range={range} />
      <WaterChartCard range={range} days={days} />
      {summary && <TopFoodList range={range} />}
    </>
  );
}

export function InsightsScreen({
  navigation,
}: HomeScreenProps<'Insights'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState<Period>('week');
  // 0 is the period that ends today, and -1 the one before it.
  const [periodOffset, setPeriodOffset] = useState(0);
  const dayCount = PERIOD_DAY_COUNTS[period];
  const end = addDays(today, periodOffset * dayCount);
  const range = { start: addDays(end, 1 - dayCount), end };

  return (
    <Screen header={<ScreenHeader title={t('home.insights')} />}>
      <SegmentedControl
        label={t('insights.period')}
        values={PERIODS}
        selectedValue={period}
        getLabel={value => t(`insights.periods.${value}`)}
        onSelect={value => {
          setPeriod(value);
          setPeriodOffset(0);
        }}
      />
      <ExpenditureCard
        onLogWeight={() =>
          navigation.navigate('Weight', { isLoggingWeight: true })
        }
      />
      <PeriodPager
        range={range}
        onStep={direction => setPeriodOffset(periodOffset + direction)}
      />
      <PeriodFigures key={period} range={range} />
    </Screen>
  );
}
