import { useCallback } from 'react';
import { useDependencies } from '../context/AppContext';
import type { Subscribe } from '../types/device.type';
import { useExternalValue } from './useExternalValue';

const TICK_INTERVAL_MS = 250;

const subscribeToTicks: Subscribe = listener => {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
};

/** Re-renders when the memoized `getValue` returns a new value for the current time. */
export function useTimerValue<Value>(
  getValue: (nowMs: number) => Value,
): Value {
  const { clock } = useDependencies();
  return useExternalValue(
    subscribeToTicks,
    useCallback(() => getValue(clock.getNowMs()), [clock, getValue]),
  );
}
