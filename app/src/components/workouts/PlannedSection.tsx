import { useNavigation } from '@react-navigation/native';
import { addDays, type RecordWrite } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { useUser } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import { joinDetails } from '../../helpers/joinDetails.helper';
import { useToday } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useRecords';
import { useWriteRecords } from '../../hooks/useWriteRecords';
import { useKcalEstimate } from '../../hooks/workouts/useKcalEstimate';
import { usePlanWorkout } from '../../hooks/workouts/usePlanWorkout';
import { useStartWorkout } from '../../hooks/workouts/useStartWorkout';
import {
  useRunningWorkout,
  useWorkouts,
} from '../../hooks/workouts/useWorkouts';
import { listWorkouts, type WorkoutRecord } from '../../storage/workoutQueries';
import type { WorkoutsNavigation } from '../../types/routes/workouts.type';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { SectionHeader } from '../layout/SectionHeader';
import { Picture } from '../Picture';
import { EmptyState } from '../states/EmptyState';
import { NextWorkoutCard } from './NextWorkoutCard';
import { WorkoutRow } from './WorkoutRow';

const PAGE_SIZE = 8;
const MAX_MISSED_ROW_COUNT = 3;

function NothingPlannedState(): ReactNode {
  const { t } = useTranslation();
  const { startNewWorkout } = useStartWorkout();
  const planWorkout = usePlanWorkout();
  return (
    <EmptyState
      picture="lifting"
      title={t('workouts.planned.emptyTitle')}
      message={t('workouts.planned.emptyMessage')}
    >
      <Button
        label={t('workouts.startWorkout')}
        icon="play"
        onPress={startNewWorkout}
      />
      <Button
        label={t('workouts.new.plan')}
        variant="text"
        onPress={planWorkout}
      />
    </EmptyState>
  );
}

function CoachLink(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation<WorkoutsNavigation>();
  return (
    <Card
      style={[styles.coachCard, { backgroundColor: colors.primaryContainer }]}
    >
      <ListRow
        leading={<Picture name="sparkles" size={36} />}
        title={t('coach.link')}
        subtitle={t('coach.linkHint')}
        onPress={() => navigation.navigate('Coach')}
      />
    </Card>
  );
}

function PlannedList({ workouts }: { workouts: WorkoutRecord[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormat();
  const today = useToday();
  const programs = useRecords('program');
  const estimateKcal = useKcalEstimate();

  function describePlan(workout: WorkoutRecord): string {
    const program = programs.find(({ id }) => id === workout.programId);
    const isThisMonth =
      formatDate(workout.date, 'monthYear') === formatDate(today, 'monthYear');
    const details = program
      ? [
          program.name,
          t('workouts.exerciseCount', { count: workout.exercises.length }),
        ]
      : [
          formatQuantity('minutes', workout.durationMin),
          t('workouts.planned.estimate', {
            amount: formatQuantity('energy', estimateKcal(workout)),
          }),
        ];
    return joinDetails(
      !isThisMonth && formatDate(workout.date, 'dayShortMonth'),
      ...details,
    );
  }

  return (
    <ListCard>
      {workouts.map(workout => (
        <WorkoutRow
          key={workout.id}
          workout={workout}
          subtitle={describePlan(workout)}
        />
      ))}
    </ListCard>
  );
}

function MissedWorkouts(): ReactNode {
  const { t } = useTranslation();
  const { database } = useUser().storage;
  const writeRecords = useWriteRecords();
  const query = {
    state: 'planned',
    end: addDays(useToday(), -1),
    isNewestFirst: true,
  } as const;
  const workouts = useWorkouts({ ...query, limit: MAX_MISSED_ROW_COUNT });
  if (workouts.length === 0) {
    return null;
  }

  function skipAllWorkouts(): void {
    const writes = listWorkouts(database, query).map(
      (workout): RecordWrite => ({
        type: 'workout',
        id: workout.id,
        data: { ...workout, state: 'skipped' },
      }),
    );
    writeRecords(writes, {
      undoMessage: t('workouts.skippedCount', { count: writes.length }),
    });
  }

  return (
    <>
      <SectionHeader title={t('workouts.statuses.missed')}>
        <Button
          label={t('workouts.planned.skipAll')}
          variant="text"
          isCompact
          onPress={skipAllWorkouts}
        />
      </SectionHeader>
      <PlannedList workouts={workouts} />
    </>
  );
}

export function PlannedSection(): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const runningWorkout = useRunningWorkout();
  // One more for the card at the top, and one to learn whether there is another page.
  const plannedWorkouts = useWorkouts({
    state: 'planned',
    start: useToday(),
    limit: rowCount + 2,
  });
  const [nextWorkout, ...laterWorkouts] = runningWorkout
    ? [runningWorkout, ...plannedWorkouts]
    : plannedWorkouts;

  return (
    <>
      {nextWorkout ? (
        <NextWorkoutCard workout={nextWorkout} />
      ) : (
        <NothingPlannedState />
      )}
      <CoachLink />
      <MissedWorkouts />
      {laterWorkouts.length > 0 && (
        <>
          <SectionHeader title={t('workouts.planned.comingUp')} />
          <PlannedList workouts={laterWorkouts.slice(0, rowCount)} />
        </>
      )}
      {laterWorkouts.length > rowCount && (
        <Button
          label={t('workouts.showMore')}
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  coachCard: { paddingHorizontal: 0, paddingVertical: 3 },
});
