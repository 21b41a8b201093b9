import {
  getLocalDate,
  getLocalTime,
  getMealForTime,
  type LocalDate,
  type LocalTime,
} from '@sorrel/domain';
import { useCallback } from 'react';
import { useDependencies } from '../context/AppContext';
import { useProfile } from '../context/ProfileContext';
import type { LogTarget } from '../types/routes/main.type';
import { useExternalValue } from './useExternalValue';

function useClockValue<Value>(
  getValue: (nowMs: number, timeZone: string) => Value,
): Value {
  const { clock } = useDependencies();
  const { timeZone } = useProfile();
  return useExternalValue(
    clock.subscribe,
    useCallback(
      () => getValue(clock.getNowMs(), timeZone),
      [clock, getValue, timeZone],
    ),
  );
}

export function getLogTarget(nowMs: number, timeZone: string): LogTarget {
  return {
    date: getLocalDate(nowMs, timeZone),
    meal: getMealForTime(getLocalTime(nowMs, timeZone)),
  };
}

/** The date in the profile's time zone. It changes at midnight and on resume. */
export function useToday(): LocalDate {
  return useClockValue(getLocalDate);
}

/** The time in the profile's time zone. It changes every minute. */
export function useLocalTime(): LocalTime {
  return useClockValue(getLocalTime);
}

/** Today, and the meal that suits the time of day. */
export function useCurrentLogTarget(): LogTarget {
  return useClockValue(getLogTarget);
}
