import {
  calculateAverageMet,
  estimateKcalBurned,
  FALLBACK_WEIGHT_KG,
  type Workout,
} from '@sorrel/domain';
import { useExerciseFinder } from '../exercises/useExercises';
import { useLatestWeightKg } from '../settings/useLatestWeightKg';

/** Returns a function that suggests a workout's kcal for the user's latest weight. */
export function useKcalEstimate(): (
  workout: Pick<Workout, 'exercises' | 'durationMin'>,
) => number {
  const findExercise = useExerciseFinder();
  const weightKg = useLatestWeightKg() ?? FALLBACK_WEIGHT_KG;
  return ({ exercises, durationMin }) =>
    estimateKcalBurned(
      calculateAverageMet(exercises, findExercise),
      weightKg,
      durationMin,
    );
}
