import {
  calculateAverageMet,
  estimateKcalBurned,
  type Workout,
} from '@sorrel/domain';
import { useExerciseFinder } from '../exercises/useExercises';
import { useLatestWeightKg } from '../settings/useLatestWeightKg';

/** Used only when the user has deleted every weight entry. */
const FALLBACK_WEIGHT_KG = 70;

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
