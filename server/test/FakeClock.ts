import { TEST_INSTANT } from '@sorrel/domain/test';
import { milliseconds } from 'date-fns/milliseconds';

export class FakeClock {
  nowMs = Date.parse(TEST_INSTANT);

  getNow() {
    return new Date(this.nowMs);
  }

  setNow(instant) {
    this.nowMs = Date.parse(instant);
  }

  /** Takes a duration such as `{ minutes: 10 }`. */
  advanceBy(duration) {
    this.nowMs += milliseconds(duration);
  }
}
