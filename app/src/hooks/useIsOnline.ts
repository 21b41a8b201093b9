import { useSyncExternalStore } from 'react';
import { useDependencies } from '../context/AppContext';

export function useIsOnline(): boolean {
  const { connectivity } = useDependencies();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
