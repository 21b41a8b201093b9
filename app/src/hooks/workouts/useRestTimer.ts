import { millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useMemo } from 'react';
import { useDependencies } from '../../context/AppContext';
import { useUser } from '../../context/SessionContext';
import {
  createRestTimer,
  CURRENT_REST,
  type RestTimer,
} from '../../notifications/restTimer';
import { useSetting } from '../useSetting';
import { useTimerValue } from '../useTimerValue';

type RestCountdown = { remainingSeconds: number; durationSeconds: number };

export function useRestTimer(): RestTimer {
  const dependencies = useDependencies();
  const { settings } = useUser().storage;
  return useMemo(
    () => createRestTimer(settings, dependencies),
    [dependencies, settings],
  );
}

/** Returns `null` unless workout `workoutId` is in a rest. */
export function useRestCountdown(workoutId: string): RestCountdown | null {
  const [rest] = useSetting(useUser().storage.settings, CURRENT_REST);
  return useTimerValue(
    useCallback(
      nowMs =>
        rest?.workoutId === workoutId && nowMs < rest.endsAtMs
          ? {
              remainingSeconds: Math.ceil(
                (rest.endsAtMs - nowMs) / millisecondsInSecond,
              ),
              durationSeconds: rest.durationSeconds,
            }
          : null,
      [rest, workoutId],
    ),
  );
}
