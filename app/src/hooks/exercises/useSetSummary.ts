import {
  hasSetResult,
  type WorkoutExercise,
  type WorkoutSet,
} from '@sorrel/domain';
import { compact, partition, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../helpers/joinDetails.helper';
import { useSetFormat } from './useSetFormat';

/** Returns a function that gives "3 sets · 60 kg × 8", or each set when they differ, and then the notes. */
export function useSetSummary(): (exercise: WorkoutExercise) => string {
  const { t } = useTranslation();
  const { formatSet } = useSetFormat();

  function formatSets(sets: WorkoutSet[]): string {
    const texts = sets.map(set => formatSet(set));
    const hasResult = sets.some(hasSetResult);
    return uniq(texts).length > 1 || (sets.length === 1 && hasResult)
      ? joinDetails(...texts)
      : joinDetails(
          t('workouts.setCount', { count: sets.length }),
          hasResult && texts[0],
        );
  }

  function formatAllSets(sets: WorkoutSet[]): string {
    const [warmUpSets, workingSets] = partition(sets, set => set.isWarmUp);
    if (warmUpSets.length === 0) {
      return formatSets(workingSets);
    }
    return workingSets.length === 0
      ? t('workouts.sets.warmUpSummary', { set: formatSets(warmUpSets) })
      : joinDetails(
          formatSets(workingSets),
          t('workouts.sets.warmUpCount', { count: warmUpSets.length }),
        );
  }

  return ({ sets, notes }) => compact([formatAllSets(sets), notes]).join('\n');
}
