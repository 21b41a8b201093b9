import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatTimer } from '../../helpers/workoutFormat.helper';
import { useElapsedSeconds } from '../../hooks/workouts/useElapsedSeconds';
import { useRestCountdown } from '../../hooks/workouts/useRestTimer';
import { useRunningWorkout } from '../../hooks/workouts/useWorkouts';
import type { WorkoutRecord } from '../../storage/workoutQueries';
import { AppText } from '../AppText';
import { DarkCard } from '../Card';
import { Icon } from '../Icon';
import { Column } from '../layout/Stack';
import { Touchable } from '../Touchable';

function BarContent({ workout }: { workout: WorkoutRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const elapsedSeconds = useElapsedSeconds(workout);
  const countdown = useRestCountdown(workout.id);

  return (
    <Touchable
      aria-label={t('workouts.log.returnTo', { name: workout.title })}
      onPress={() =>
        navigation.navigate('WorkoutFlow', {
          screen: 'WorkoutLog',
          params: { workoutId: workout.id },
        })
      }
    >
      <DarkCard style={styles.bar}>
        <Icon name={countdown ? 'timer-outline' : 'dumbbell'} color="primary" />
        <Column flex={1}>
          <AppText variant="label" numberOfLines={1}>
            {workout.title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {countdown
              ? t('workouts.rest.remaining', {
                  time: formatTimer(countdown.remainingSeconds),
                })
              : t('workouts.inProgress')}
          </AppText>
        </Column>
        <AppText variant="section" color="primary">
          {formatTimer(elapsedSeconds)}
        </AppText>
        <Icon name="chevron-up" color="textMuted" />
      </DarkCard>
    </Touchable>
  );
}

export function RunningWorkoutBar(): ReactNode {
  const workout = useRunningWorkout();
  return workout && <BarContent workout={workout} />;
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: 9,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});
