import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import type { Subscribe } from '../types/device.type';

type SnapshotStore<Value> = { subscribe: Subscribe; getSnapshot: () => Value };

function createSnapshotStore<Value>(
  subscribe: Subscribe,
  readValue: () => Value,
  getChangeCount?: () => number,
): SnapshotStore<Value> {
  const initialChangeCount = getChangeCount?.();
  let snapshot = readValue();
  function refreshSnapshot(): void {
    snapshot = replaceEqualDeep(snapshot, readValue());
  }
  return {
    getSnapshot: () => snapshot,
    subscribe(listener) {
      // The source can change between rendering and subscribing.
      if (!getChangeCount || getChangeCount() !== initialChangeCount) {
        refreshSnapshot();
      }
      return subscribe(() => {
        refreshSnapshot();
        listener();
      });
    },
  };
}

/**
 * Reads a value now and after each notification. Unchanged parts keep their
 * identity, so only what changed re-renders. The arguments must be memoized.
 * With `getChangeCount`, a source that has not changed is not read again on mount.
 */
export function useExternalValue<Value>(
  subscribe: Subscribe,
  readValue: () => Value,
  getChangeCount?: () => number,
): Value {
  const store = useMemo(
    () => createSnapshotStore(subscribe, readValue, getChangeCount),
    [subscribe, readValue, getChangeCount],
  );
  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}
