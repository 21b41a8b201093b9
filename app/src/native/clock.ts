import { millisecondsInMinute } from 'date-fns/constants';
import { createEmitter } from '../helpers/emitter.helper';
import type { Clock } from '../types/device.type';
import { subscribeToResume } from './appState';

export function createSystemClock(getTimeZone: () => string): Clock {
  const ticks = createEmitter();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function emitTick(): void {
    clearTimeout(timer);
    timer = setTimeout(
      emitTick,
      millisecondsInMinute - (Date.now() % millisecondsInMinute),
    );
    ticks.emit();
  }

  emitTick();
  // Android suspends JavaScript timers in the background.
  subscribeToResume(emitTick);

  return {
    getNowMs: () => Date.now(),
    getTimeZone,
    subscribe: ticks.subscribe,
  };
}
