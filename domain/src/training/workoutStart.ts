import { millisecondsInMinute } from 'date-fns/constants';
import {
  getInstantMs,
  getLocalTime,
  type LocalTime,
} from '../dates/timeZone.ts';
import type { Workout } from './workout.ts';

type StartEdits = Pick<Workout, 'date' | 'durationMin'> & {
  time: LocalTime | null;
};

const TIME_PATTERN = /^([01]?\d|2[0-3])(?:[:., h-]?([0-5]\d))?$/;

/** Reads a 24-hour time as a numeric keypad can type it: "18:30", "18.30", "1830", "730" or "7". */
export function parseStartTime(text: string): LocalTime | null {
  const [, hour, minute = '00'] = TIME_PATTERN.exec(text.trim()) ?? [];
  return hour === undefined ? null : `${hour.padStart(2, '0')}:${minute}`;
}

/**
 * The start of `workout` after the edits; a `null` time was not edited. A workout
 * that never started, or was lengthened past the present, ends at the current time of day.
 */
export function resolveStartMs(
  workout: Pick<Workout, 'date' | 'startedAt' | 'durationMin'>,
  { date, time, durationMin }: StartEdits,
  { nowMs, timeZone }: { nowMs: number; timeZone: string },
): number {
  if (time !== null) {
    return getInstantMs(date, time, timeZone);
  }
  const durationMs = durationMin * millisecondsInMinute;
  if (workout.startedAt !== null) {
    const recordedMs = Date.parse(workout.startedAt);
    const startMs =
      date === workout.date
        ? recordedMs
        : getInstantMs(date, getLocalTime(recordedMs, timeZone), timeZone);
    if (durationMin <= workout.durationMin || startMs + durationMs <= nowMs) {
      return startMs;
    }
  }
  const endMs = getInstantMs(date, getLocalTime(nowMs, timeZone), timeZone);
  return Math.max(endMs - durationMs, getInstantMs(date, '00:00', timeZone));
}
