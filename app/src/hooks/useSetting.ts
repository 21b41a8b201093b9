import { useCallback } from 'react';
import type { Setting, SettingsStore } from '../storage/SettingsStore';
import { useExternalValue } from './useExternalValue';

export function useSetting<Value>(
  store: SettingsStore,
  setting: Setting<Value>,
): [Value, (value: Value) => void] {
  const getValue = useCallback(() => store.getValue(setting), [store, setting]);
  const setValue = useCallback(
    (value: Value) => store.setValue(setting, value),
    [store, setting],
  );
  return [useExternalValue(store.subscribe, getValue), setValue];
}
