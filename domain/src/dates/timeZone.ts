import { millisecondsInDay } from 'date-fns/constants';
import type { LocalDate } from './localDate.ts';

// Only numeric `formatToParts` fields are used here. Time zone libraries need
// `timeZoneName: 'longOffset'`, which Hermes does not implement.

/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const cacheKey = timeZone.toLowerCase();
  let formatter = formattersByTimeZone.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formattersByTimeZone.set(cacheKey, formatter);
  }
  return formatter;
}

function formatWallClock(instantMs: number, timeZone: string): string {
  const parts = getFormatter(timeZone).formatToParts(instantMs);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(part => [part.type, part.value]),
  );
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

function getOffsetMs(instantMs: number, timeZone: string): number {
  return Date.parse(`${formatWallClock(instantMs, timeZone)}:00Z`) - instantMs;
}

export function isTimeZone(name: string): boolean {
  try {
    getFormatter(name);
    return true;
  } catch {
    return false;
  }
}

export function getLocalDate(instantMs: number, timeZone: string): LocalDate {
  return formatWallClock(instantMs, timeZone).slice(0, 10);
}

export function getLocalTime(instantMs: number, timeZone: string): LocalTime {
  return formatWallClock(instantMs, timeZone).slice(11);
}

/**
 * Returns the instant at which `timeZone` shows `date` and `time`. At a clock
 * change, a repeated time is its first occurrence and a skipped time moves forward.
 */
export function getInstantMs(
  date: LocalDate,
  time: LocalTime,
  timeZone: string,
): number {
  const wallClock = `${date}T${time}`;
  const utcMs = Date.parse(`${wallClock}:00Z`);
  const beforeChangeMs =
    utcMs - getOffsetMs(utcMs - millisecondsInDay, timeZone);
  const afterChangeMs =
    utcMs - getOffsetMs(utcMs + millisecondsInDay, timeZone);
  const exactMs = [beforeChangeMs, afterChangeMs].find(
    instantMs => formatWallClock(instantMs, timeZone) === wallClock,
  );
  return exactMs ?? beforeChangeMs;
}
