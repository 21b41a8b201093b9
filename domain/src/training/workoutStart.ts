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
 * that never started is taken to end at the current time of day.
 */
export function resolveStartMs(
  workout: Pick<Workout, 'date' | 'startedAt'>,
  { date, time, durationMin }: StartEdits,
  { nowMs, timeZone }: { nowMs: number; timeZone: string },
): number {
  if (time !== null) {
    return getInstantMs(date, time, timeZone);
  }
  if (workout.startedAt === null) {
    const endMs = getInstantMs(date, getLocalTime(nowMs, timeZone), timeZone);
    return Math.max(
      endMs - durationMin * millisecondsInMinute,
      getInstantMs(date, '00:00', timeZone),
    );
  }
  const startMs = Date.parse(workout.startedAt);
  return date === workout.date
    ? startMs
    : getInstantMs(date, getLocalTime(startMs, timeZone), timeZone);
}
