import { useNavigation } from '@react-navigation/native';
import { createPlannedWorkout, type WorkoutTemplate } from '@sorrel/domain';
import { v4 as createUuid } from 'uuid';
import type { WorkoutsNavigation } from '../../types/routes/workouts.type';
import { useToday } from '../useClock';

const EMPTY_TEMPLATE: WorkoutTemplate = {
  title: '',
  exercises: [],
  durationMin: 45,
};

/** Returns a function that opens the editor for a new planned workout. */
export function usePlanWorkout(): (template?: WorkoutTemplate) => void {
  const navigation = useNavigation<WorkoutsNavigation>();
  const today = useToday();
  return (template = EMPTY_TEMPLATE) =>
    navigation.navigate('WorkoutEditor', {
      mode: 'plan',
      workoutId: createUuid(),
      workout: {
        ...createPlannedWorkout(template, today),
        durationMin: template.durationMin,
      },
    });
}
