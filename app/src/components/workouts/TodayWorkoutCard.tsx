import { useNavigation } from '@react-navigation/native';
import { listCountedWorkouts } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { useToday } from '../../hooks/useClock';
import { useStartWorkout } from '../../hooks/workouts/useStartWorkout';
import { useWorkoutFormat } from '../../hooks/workouts/useWorkoutFormat';
import {
  useRunningWorkout,
  useWorkouts,
} from '../../hooks/workouts/useWorkouts';
import type { WorkoutRecord } from '../../storage/workoutQueries';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../layout/Stack';
import { Touchable } from '../Touchable';

function CardFooter({ workout }: { workout?: WorkoutRecord }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { startNewWorkout, startPlannedWorkout } = useStartWorkout();

  if (workout?.state === 'done') {
    return (
      <Row gap={5}>
        <Icon name="check-circle" size={20} color="primary" />
        <AppText
          variant="small"
          weight="semibold"
          color="primary"
          style={styles.result}
        >
          {t('workouts.today.done', {
            amount: formatQuantity('energy', workout.kcalBurned),
          })}
        </AppText>
      </Row>
    );
  }
  return (
    <Button
      label={t(
        workout?.state === 'in_progress' ? 'workouts.resume' : 'workouts.start',
      )}
      icon="play"
      variant="tonal"
      isCompact
      onPress={() =>
        workout ? startPlannedWorkout(workout) : startNewWorkout()
      }
    />
  );
}

export function TodayWorkoutCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { describeWorkout } = useWorkoutFormat();
  const today = useToday();
  const runningWorkout = useRunningWorkout();
  const [nextWorkout] = useWorkouts({
    state: 'planned',
    start: today,
    limit: 1,
  });
  const doneWorkouts = useWorkouts({ state: 'done', start: today, end: today });
  const workout =
    runningWorkout ??
    (nextWorkout?.date === today
      ? nextWorkout
      : listCountedWorkouts(doneWorkouts).at(-1));

  const emptyTexts = nextWorkout
    ? {
        title: t('workouts.today.restDay'),
        detail: t('workouts.today.next', {
          date: formatDate(nextWorkout.date, 'dayShortMonth'),
        }),
      }
    : {
        title: t('workouts.today.emptyTitle'),
        detail: t('workouts.today.emptyHint'),
      };
  const section = workout?.state === 'done' ? 'history' : 'planned';

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'WorkoutsTab',
            params: { screen: 'Workouts', params: { section } },
          })
        }
        style={styles.summary}
      >
        <AppText variant="caption" color="textMuted">
          {t('workouts.today.title')}
        </AppText>
        <AppText variant="section" numberOfLines={2}>
          {workout?.title ?? emptyTexts.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {workout ? describeWorkout(workout) : emptyTexts.detail}
        </AppText>
      </Touchable>
      <CardFooter workout={workout} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 8 },
  summary: { flexGrow: 1, gap: 1 },
  result: { flex: 1 },
});
