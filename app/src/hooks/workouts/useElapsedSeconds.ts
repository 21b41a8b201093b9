import { calculateElapsedMs, type Workout } from '@sorrel/domain';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { useCallback } from 'react';
import { useTimerValue } from '../useTimerValue';

export function useElapsedSeconds({ startedAt }: Workout): number {
  return useTimerValue(
    useCallback(
      nowMs => millisecondsToSeconds(calculateElapsedMs({ startedAt }, nowMs)),
      [startedAt],
    ),
  );
}
