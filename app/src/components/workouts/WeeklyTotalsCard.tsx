import {
  getWeeklyTotalsRange,
  listWeeklyTotals,
  type WeeklyTotals,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import { joinDetails } from '../../helpers/joinDetails.helper';
import { useToday } from '../../hooks/useClock';
import { useWorkoutFormat } from '../../hooks/workouts/useWorkoutFormat';
import { useWorkouts } from '../../hooks/workouts/useWorkouts';
import { AppText } from '../AppText';
import { DarkCard } from '../Card';
import { Column, Row } from '../layout/Stack';

const BAR_HEIGHTS = { min: 4, max: 56 };

function WeeklyBars({ weeks }: { weeks: WeeklyTotals[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const durations = weeks.map(week => week.durationMin);
  const maxDurationMin = Math.max(1, ...durations);

  return (
    <Column
      accessible
      role="img"
      aria-label={t('workouts.history.chartSummary', {
        minutes: durations.join(', '),
      })}
      gap={4}
      align="center"
    >
      <Row gap={4} align="flex-end" style={styles.bars}>
        {weeks.map(({ weekStart, durationMin }, index) => (
          <View
            key={weekStart}
            style={[
              styles.bar,
              {
                height: Math.max(
                  BAR_HEIGHTS.min,
                  (BAR_HEIGHTS.max * durationMin) / maxDurationMin,
                ),
                backgroundColor:
                  index === weeks.length - 1 ? colors.primary : colors.outline,
              },
            ]}
          />
        ))}
      </Row>
      <AppText variant="caption" color="textMuted">
        {t('workouts.history.chartCaption', { weekCount: weeks.length })}
      </AppText>
    </Column>
  );
}

export function WeeklyTotalsCard(): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { formatVolume } = useWorkoutFormat();
  const today = useToday();
  const weeks = listWeeklyTotals(
    useWorkouts({ state: 'done', ...getWeeklyTotalsRange(today) }),
    today,
  );
  const {
    workoutCount = 0,
    durationMin = 0,
    volumeKg = 0,
  } = weeks.at(-1) ?? {};

  return (
    <DarkCard>
      <Row>
        <Column flex={1} gap={2}>
          <AppText variant="caption" color="textMuted">
            {t('workouts.thisWeek')}
          </AppText>
          <AppText variant="heading">
            {t('workouts.history.workoutCount', { count: workoutCount })}
          </AppText>
          <AppText variant="small" color="textMuted">
            {joinDetails(
              formatQuantity('minutes', durationMin),
              volumeKg > 0 && formatVolume(volumeKg),
            )}
          </AppText>
        </Column>
        <WeeklyBars weeks={weeks} />
      </Row>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  bars: { height: BAR_HEIGHTS.max },
  bar: { width: 11, borderRadius: 4 },
});
