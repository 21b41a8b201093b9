import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import type { Subscribe } from '../types/device.type';

type SnapshotStore<Value> = { subscribe: Subscribe; getSnapshot: () => Value };

function createSnapshotStore<Value>(
  subscribe: Subscribe,
  readValue: () => Value,
): SnapshotStore<Value> {
  let snapshot = readValue();
  function refreshSnapshot(): void {
    snapshot = replaceEqualDeep(snapshot, readValue());
  }
  return {
    getSnapshot: () => snapshot,
    subscribe(listener) {
      // The source can change between rendering and subscribing.
      refreshSnapshot();
      return subscribe(() => {
        refreshSnapshot();
        listener();
      });
    },
  };
}

/**
 * Reads a value now and after each notification. Unchanged parts keep their
 * identity, so only what changed re-renders. Both arguments must be memoized.
 */
export function useExternalValue<Value>(
  subscribe: Subscribe,
  readValue: () => Value,
): Value {
  const store = useMemo(
    () => createSnapshotStore(subscribe, readValue),
    [subscribe, readValue],
  );
  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}
