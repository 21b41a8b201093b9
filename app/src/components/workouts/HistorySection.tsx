import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { listCountedWorkouts } from '@sorrel/domain';
import { groupBy, orderBy } from 'es-toolkit';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PAGE_PADDING } from '../../constants/layout';
import { useFormat } from '../../context/FormatContext';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useWorkoutFormat } from '../../hooks/workouts/useWorkoutFormat';
import { useWorkouts } from '../../hooks/workouts/useWorkouts';
import type { WorkoutRecord } from '../../storage/workoutQueries';
import type { WorkoutsNavigation } from '../../types/routes/workouts.type';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { SourceBadge } from '../healthConnect/SourceBadge';
import { ListCardItem } from '../layout/ListCard';
import { Row } from '../layout/Stack';
import { EmptyState } from '../states/EmptyState';
import { WeeklyTotalsCard } from './WeeklyTotalsCard';
import { WorkoutRow } from './WorkoutRow';

/** `index` and `itemCount` are within the workout's month. */
type HistoryItem = {
  workout: WorkoutRecord;
  index: number;
  itemCount: number;
  isCounted: boolean;
};

const PAGE_SIZE = 30;

function listHistoryItems(workouts: WorkoutRecord[]): HistoryItem[] {
  const workoutsByMonth = groupBy(workouts, ({ date }) => date.slice(0, 7));
  return Object.values(workoutsByMonth).flatMap(monthWorkouts => {
    const countedWorkouts = listCountedWorkouts(monthWorkouts);
    return monthWorkouts.map((workout, index) => ({
      workout,
      index,
      itemCount: monthWorkouts.length,
      isCounted: countedWorkouts.includes(workout),
    }));
  });
}

function HistoryRow({
  workout,
  index,
  itemCount,
  isCounted,
}: HistoryItem): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormat();
  const { describeWorkout } = useWorkoutFormat();
  return (
    <>
      {index === 0 && (
        <AppText role="heading" variant="section" style={styles.month}>
          {formatDate(workout.date, 'monthYear')}
        </AppText>
      )}
      <ListCardItem index={index} itemCount={itemCount}>
        <WorkoutRow
          workout={workout}
          subtitle={
            <Row gap={5} isWrapping>
              <AppText variant="caption" color="textMuted">
                {describeWorkout(workout)}
              </AppText>
              {workout.origin === 'health_connect' && (
                <SourceBadge sourceApp={workout.sourceApp} />
              )}
            </Row>
          }
          value={
            isCounted ? (
              <AppText variant="small" weight="semibold">
                {formatQuantity('energy', workout.kcalBurned)}
              </AppText>
            ) : (
              <Badge
                tone="neutral"
                label={t(
                  workout.state === 'skipped'
                    ? 'workouts.statuses.skipped'
                    : 'workouts.history.duplicate',
                )}
              />
            )
          }
        />
      </ListCardItem>
    </>
  );
}

function renderItem({ item }: ListRenderItemInfo<HistoryItem>): ReactElement {
  return <HistoryRow {...item} />;
}

export function HistorySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<WorkoutsNavigation>();
  const refreshControl = useSyncRefreshControl();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const doneWorkouts = useWorkouts({
    state: 'done',
    isNewestFirst: true,
    limit,
  });
  const skippedWorkouts = useWorkouts({
    state: 'skipped',
    isNewestFirst: true,
    limit,
  });
  const items = useMemo(
    () =>
      listHistoryItems(
        orderBy(
          [...doneWorkouts, ...skippedWorkouts],
          ['date'],
          ['desc'],
        ).slice(0, limit),
      ),
    [doneWorkouts, limit, skippedWorkouts],
  );

  if (items.length === 0) {
    return (
      <EmptyState
        picture="medal"
        title={t('workouts.history.emptyTitle')}
        message={t('workouts.history.emptyMessage')}
      >
        <Button
          label={t('workouts.new.log')}
          icon="plus"
          onPress={() => navigation.navigate('LogActivity')}
        />
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.workout.id}
      getItemType={item => (item.index === 0 ? 'firstOfMonth' : 'row')}
      ListHeaderComponent={WeeklyTotalsCard}
      onEndReached={() => setLimit(items.length + PAGE_SIZE)}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 4,
    paddingBottom: 32,
  },
  month: { marginTop: 16, marginBottom: 10 },
});
