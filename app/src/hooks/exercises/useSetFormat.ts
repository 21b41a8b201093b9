import { type PersonalRecord, type WorkoutSet } from '@sorrel/domain';
import { secondsInMinute } from 'date-fns/constants';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { formatTimer } from '../../helpers/workoutFormat.helper';

type SetFormatter = {
  /** "45 s", "30 min" or "2:30" */
  formatSeconds: (seconds: number) => string;
  /** "60 kg × 8", or "60 × 8" when compact */
  formatSet: (set: WorkoutSet, options?: { isCompact: boolean }) => string;
  formatRecord: (record: Pick<PersonalRecord, 'metric' | 'value'>) => string;
};

export function useSetFormat(): SetFormatter {
  const { t } = useTranslation();
  const { formatQuantity, formatValue } = useFormat();

  function formatSeconds(seconds: number): string {
    if (seconds < 2 * secondsInMinute) {
      return formatQuantity('seconds', seconds);
    }
    return seconds % secondsInMinute === 0
      ? formatQuantity('minutes', seconds / secondsInMinute)
      : formatTimer(seconds);
  }

  const formatSet: SetFormatter['formatSet'] = (
    { loadKg, reps, seconds },
    options,
  ) => {
    const formatLoad = options?.isCompact ? formatValue : formatQuantity;
    const parts = compact([
      loadKg && formatLoad('load', loadKg),
      reps !== null &&
        (loadKg ? String(reps) : t('workouts.repCount', { count: reps })),
      seconds !== null && formatSeconds(seconds),
    ]);
    return parts.join(' × ') || '–';
  };

  return {
    formatSeconds,
    formatSet,
    formatRecord({ metric, value }) {
      if (metric === 'reps') {
        return t('workouts.repCount', { count: value });
      }
      const decimalCount = metric === 'oneRepMaxKg' ? 1 : 2;
      return metric === 'seconds'
        ? formatSeconds(value)
        : formatQuantity('load', value, { decimalCount });
    },
  };
}
