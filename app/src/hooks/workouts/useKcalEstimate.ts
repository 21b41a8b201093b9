import {
  calculateAverageMet,
  estimateKcalBurned,
  type Workout,
} from '@sorrel/domain';
import { useExerciseFinder } from '../exercises/useExercises';
import { useRecords } from '../useRecords';

/** Used only when the user has deleted every weight entry. */
const FALLBACK_WEIGHT_KG = 70;

/** Returns a function that suggests a workout's kcal for the user's latest weight. */
export function useKcalEstimate(): (
  workout: Pick<Workout, 'exercises' | 'durationMin'>,
) => number {
  const findExercise = useExerciseFinder();
  const [weightEntry] = useRecords('weight_entry', {
    isNewestFirst: true,
    limit: 1,
  });
  return ({ exercises, durationMin }) =>
    estimateKcalBurned(
      calculateAverageMet(exercises, findExercise),
      weightEntry?.kg ?? FALLBACK_WEIGHT_KG,
      durationMin,
    );
}
