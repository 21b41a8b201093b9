import NetInfo from '@react-native-community/netinfo';
import { createEmitter } from '../helpers/emitter.helper';
import type { Connectivity } from '../types/device.type';

export function createNetInfoConnectivity(): Connectivity {
  const changes = createEmitter();
  let isOnline = true;

  // NetInfo's own reachability check would call a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    isOnline = state.isConnected !== false;
    changes.emit();
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
