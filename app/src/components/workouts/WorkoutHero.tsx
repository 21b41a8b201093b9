import { listMuscleGroups, type Workout } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useExerciseFormat } from '../../hooks/exercises/useExerciseFormat';
import { useExerciseFinder } from '../../hooks/exercises/useExercises';
import { useWorkoutFormat } from '../../hooks/workouts/useWorkoutFormat';
import { AppText } from '../AppText';
import { DarkCard } from '../Card';
import { MuscleMap } from '../exercises/MuscleMap';
import { Icon } from '../Icon';
import { Column, Row } from '../layout/Stack';
import { Picture } from '../Picture';
import { Touchable } from '../Touchable';

type Props = {
  workout: Workout;
  caption: string;
  onPress?: () => void;
  children?: ReactNode;
};

function WorkoutOverview({ workout, caption, onPress }: Props): ReactNode {
  const { describeWorkout } = useWorkoutFormat();
  const { formatMuscleGroups } = useExerciseFormat();
  const findExercise = useExerciseFinder();
  const definitions = workout.exercises.flatMap(
    exercise => findExercise(exercise) ?? [],
  );
  const strengthDefinitions = definitions.filter(
    ({ category }) => category === 'strength',
  );
  // Warm-ups and stretches would highlight muscles that a strength workout does not train.
  const mainDefinitions =
    strengthDefinitions.length > 0 ? strengthDefinitions : definitions;
  const muscleGroups = listMuscleGroups(mainDefinitions);

  return (
    <Row>
      <Column flex={1} gap={3}>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={3}
          maxFontSizeMultiplier={1.1}
        >
          {workout.title}
        </AppText>
        {workout.state !== 'done' && (
          <Row gap={0}>
            <AppText
              variant="small"
              color={onPress ? 'primary' : 'textMuted'}
              style={styles.contents}
            >
              {describeWorkout(workout)}
            </AppText>
            {onPress && <Icon name="chevron-right" size={18} color="primary" />}
          </Row>
        )}
        {muscleGroups.length > 0 && (
          <AppText variant="small" color="textMuted">
            {formatMuscleGroups(muscleGroups)}
          </AppText>
        )}
      </Column>
      {muscleGroups.length > 0 ? (
        <MuscleMap exercises={mainDefinitions} height={136} />
      ) : (
        <Picture name="stopwatch" size={64} />
      )}
    </Row>
  );
}

export function WorkoutHero({ children, ...props }: Props): ReactNode {
  const overview = <WorkoutOverview {...props} />;
  return (
    <DarkCard style={styles.card}>
      {props.onPress ? (
        <Touchable onPress={props.onPress}>{overview}</Touchable>
      ) : (
        overview
      )}
      {children}
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  contents: { flexShrink: 1 },
});
