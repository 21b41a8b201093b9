import { createEmitter } from '../../src/helpers/emitter.helper';
import type { Clock } from '../../src/types/device.type';

/** Follows another clock, with an offset and a time zone that can be set. */
export class AdjustableClock implements Clock {
  private readonly changes = createEmitter();
  private offsetMs = 0;
  private timeZone?: string;

  constructor(private readonly baseClock: Clock) {
    baseClock.subscribe(this.changes.emit);
  }

  readonly subscribe = this.changes.subscribe;
  readonly getNowMs = (): number => this.baseClock.getNowMs() + this.offsetMs;
  readonly getTimeZone = (): string =>
    this.timeZone ?? this.baseClock.getTimeZone();

  advanceBy(durationMs: number): void {
    this.offsetMs += durationMs;
    this.changes.emit();
  }

  setTimeZone(timeZone: string): void {
    this.timeZone = timeZone;
    this.changes.emit();
  }
}
