import { range } from 'es-toolkit';
import { DAYS_PER_WEEK } from '../dates/localDate.ts';
import type { LocalTime } from '../dates/timeZone.ts';

export const HOURS_PER_DAY = 24;
export const REMINDER_KINDS = [
  'breakfast',
  'lunch',
  'dinner',
  'water',
  'weighIn',
  'workout',
] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export type ReminderSchedule = {
  isEnabled: boolean;
  time: LocalTime;
  /** 0 is Monday. */
  weekdayIndexes: number[];
  /** Repeats the reminder from `time` up to and including `endTime`. */
  repeat: { intervalHours: number; endTime: LocalTime } | null;
};

export type ReminderSettings = Record<ReminderKind, ReminderSchedule>;

function createDisabledSchedule(
  time: LocalTime,
  repeat: ReminderSchedule['repeat'] = null,
): ReminderSchedule {
  return {
    isEnabled: false,
    time,
    weekdayIndexes: range(DAYS_PER_WEEK),
    repeat,
  };
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  breakfast: createDisabledSchedule('08:30'),
  lunch: createDisabledSchedule('13:00'),
  dinner: createDisabledSchedule('19:30'),
  water: createDisabledSchedule('10:00', {
    intervalHours: 2,
    endTime: '20:00',
  }),
  weighIn: createDisabledSchedule('07:30'),
  workout: createDisabledSchedule('17:30'),
};

export function hasEnabledReminder(settings: ReminderSettings): boolean {
  return REMINDER_KINDS.some(kind => settings[kind].isEnabled);
}

/** The times of one day. Empty when `repeat.endTime` is before `time`. */
export function listReminderTimes({
  time,
  repeat,
}: ReminderSchedule): LocalTime[] {
  if (!repeat) {
    return [time];
  }
  const [startHour, minute] = time.split(':');
  return range(Number(startHour), HOURS_PER_DAY, repeat.intervalHours)
    .map(hour => `${String(hour).padStart(2, '0')}:${minute}`)
    .filter(repeatedTime => repeatedTime <= repeat.endTime);
}

/** Returns why `schedule` would never remind, or `null` when it is valid. */
export function findScheduleIssue(
  schedule: ReminderSchedule,
): 'noWeekday' | 'endBeforeStart' | null {
  if (schedule.weekdayIndexes.length === 0) {
    return 'noWeekday';
  }
  return listReminderTimes(schedule).length === 0 ? 'endBeforeStart' : null;
}
