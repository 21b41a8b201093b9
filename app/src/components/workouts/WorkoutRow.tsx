import { useNavigation } from '@react-navigation/native';
import { getDayOfMonth } from '@sorrel/domain';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/layout';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import { useWorkoutFormat } from '../../hooks/workouts/useWorkoutFormat';
import type { WorkoutRecord } from '../../storage/workoutQueries';
import type { WorkoutsNavigation } from '../../types/routes/workouts.type';
import { AppText } from '../AppText';
import { ListRow } from '../layout/ListRow';

type DayTileProps = { caption: string; dayNumber: number; isMuted?: boolean };
type Props = Partial<ComponentProps<typeof ListRow>> & {
  workout: WorkoutRecord;
};

export function DayTile({
  caption,
  dayNumber,
  isMuted,
}: DayTileProps): ReactNode {
  const { colors } = useTheme();
  const color = isMuted ? 'textMuted' : 'primary';
  return (
    <View
      style={[
        styles.tile,
        {
          backgroundColor: isMuted
            ? colors.background
            : colors.primaryContainer,
        },
      ]}
    >
      <AppText variant="badge" weight="regular" color={color}>
        {caption}
      </AppText>
      <AppText
        variant="label"
        weight="bold"
        color={color}
        style={styles.dayNumber}
      >
        {dayNumber}
      </AppText>
    </View>
  );
}

/** Opens the workout's details. */
export function WorkoutRow({ workout, ...rowProps }: Props): ReactNode {
  const navigation = useNavigation<WorkoutsNavigation>();
  const { formatDate } = useFormat();
  const { describeWorkout } = useWorkoutFormat();
  return (
    <ListRow
      leading={
        <DayTile
          caption={formatDate(workout.date, 'shortWeekday')}
          dayNumber={getDayOfMonth(workout.date)}
          isMuted={workout.state === 'skipped'}
        />
      }
      title={workout.title}
      subtitle={describeWorkout(workout)}
      onPress={() =>
        navigation.navigate('WorkoutDetail', { workoutId: workout.id })
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 44,
    minHeight: 44,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dayNumber: { marginTop: -2 },
});
